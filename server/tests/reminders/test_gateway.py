import asyncio
import socket
from datetime import UTC, datetime
from uuid import UUID

import pytest

from pritchel.reminders.gateway import create_sms_sender
from pritchel.reminders.sms import SmsMessage, SmsOutcomeUnknownError, SmsRefusedError, UnconfiguredSmsSender
from tests.support.sms_gateway import create_gateway_sender

MESSAGE_ID = "8d0f6c1e-52a4-4b7e-9a41-0c6a2f3d9b11"
MESSAGE = SmsMessage(UUID(MESSAGE_ID), "+447700900123", "Hi Siân", datetime(2027, 3, 2, tzinfo=UTC))


def test_submits_the_documented_body(gateway, sms_sender):
    assert asyncio.run(sms_sender.send_message(MESSAGE)) == "pending"
    assert gateway.submissions == [
        {
            "id": MESSAGE_ID,
            "deviceId": "device-1",
            "phoneNumbers": ["+447700900123"],
            "textMessage": {"text": "Hi Siân"},
            "validUntil": "2027-03-02T00:00:00.000Z",
        }
    ]


@pytest.mark.parametrize(
    ("gateway_state", "expected_state"),
    [
        ("Pending", "pending"),
        ("Processed", "pending"),
        ("Cancelling", "pending"),
        ("Sent", "sent"),
        ("Delivered", "delivered"),
        ("Failed", "failed"),
        ("Cancelled", "failed"),
    ],
)
def test_a_repeated_id_returns_the_first_submissions_state(gateway, sms_sender, gateway_state, expected_state):
    gateway.states[MESSAGE_ID] = gateway_state

    assert asyncio.run(sms_sender.send_message(MESSAGE)) == expected_state


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (400, "message_rejected"),
        (401, "gateway_unauthorized"),
        (403, "gateway_unauthorized"),
        (503, "gateway_unavailable"),
    ],
)
def test_reports_a_refusal(gateway, sms_sender, status, expected_code):
    gateway.refusal_status = status

    with pytest.raises(SmsRefusedError, match=expected_code):
        asyncio.run(sms_sender.send_message(MESSAGE))


@pytest.mark.parametrize("status", [200, 302, 500, 502, 504])
def test_a_response_with_no_state_is_an_unknown_outcome(gateway, sms_sender, status):
    gateway.refusal_status = status

    with pytest.raises(SmsOutcomeUnknownError):
        asyncio.run(sms_sender.send_message(MESSAGE))


def test_a_refused_connection_is_a_refusal():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        sender = create_gateway_sender(f"http://127.0.0.1:{bound_socket.getsockname()[1]}")

        with pytest.raises(SmsRefusedError, match="gateway_unavailable"):
            asyncio.run(sender.send_message(MESSAGE))


def test_no_url_means_no_gateway(monkeypatch):
    monkeypatch.delenv("PRITCHEL_SMS_GATEWAY_URL", raising=False)

    assert isinstance(create_sms_sender(), UnconfiguredSmsSender)


def test_a_url_without_a_device_id_stops_the_start(monkeypatch, gateway):
    monkeypatch.setenv("PRITCHEL_SMS_GATEWAY_URL", gateway.url)

    with pytest.raises(SystemExit, match="PRITCHEL_SMS_GATEWAY_DEVICE_ID"):
        create_sms_sender()
