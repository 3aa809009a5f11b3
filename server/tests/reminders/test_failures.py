import logging

import pytest
import structlog

from pritchel.reminders.jobs import check_deliveries
from pritchel.reminders.sms import UnconfiguredSmsSender
from tests.support.reminders import book_appointment, get_reminder_status, send_reminders


@pytest.fixture
def appointment(farrier):
    return book_appointment(farrier)


@pytest.fixture
def check_after(context, clock):
    def advance_and_check(**duration):
        clock.advance(**duration)
        check_deliveries(context)

    return advance_and_check


@pytest.mark.parametrize("sms_sender", [UnconfiguredSmsSender()])
def test_nothing_claims_to_be_sent_without_a_gateway(farrier, appointment):
    assert send_reminders(farrier, appointment) == [("failed", "gateway_not_configured")]
    assert get_reminder_status(farrier, appointment) == ("failed", "gateway_not_configured")


def test_a_refused_text_is_retried_with_the_same_id(farrier, gateway, appointment):
    gateway.refusal_status = 503
    assert send_reminders(farrier, appointment) == [("failed", "gateway_unavailable")]
    gateway.refusal_status = None

    assert send_reminders(farrier, appointment) == [("sent", None)]
    assert len(set(gateway.list_submitted_ids())) == 1


def test_an_accepted_text_that_later_fails_turns_to_failed(farrier, gateway, appointment, check_after):
    send_reminders(farrier, appointment)
    gateway.set_all_states("Sent")
    check_after(minutes=1)
    gateway.set_all_states("Failed")

    check_after(minutes=1)

    assert get_reminder_status(farrier, appointment) == ("failed", "delivery_failed")


def test_a_confirmed_failure_is_retried_with_a_new_id(farrier, gateway, appointment, check_after):
    send_reminders(farrier, appointment)
    gateway.set_all_states("Failed")
    check_after(minutes=1)

    assert send_reminders(farrier, appointment) == [("sent", None)]
    assert len(set(gateway.list_submitted_ids())) == 2


def test_a_text_pending_for_10_minutes_no_longer_reads_as_sent(farrier, appointment, check_after):
    send_reminders(farrier, appointment)

    check_after(minutes=10)

    assert get_reminder_status(farrier, appointment) == ("queued", None)


def test_a_text_still_pending_at_midnight_fails(farrier, appointment, check_after):
    send_reminders(farrier, appointment)

    check_after(hours=15)

    assert get_reminder_status(farrier, appointment) == ("failed", "expired")


def test_a_sent_text_stays_sent_while_the_gateway_is_down(farrier, gateway, appointment, check_after):
    send_reminders(farrier, appointment)
    gateway.lookup_status = 500

    check_after(hours=1)

    assert get_reminder_status(farrier, appointment) == ("sent", None)


def test_yesterdays_failure_does_not_overwrite_a_moved_appointments_status(
    farrier, gateway, appointment, clock, context
):
    send_reminders(farrier, appointment)
    gateway.set_all_states("Failed")
    farrier.update("appointment", appointment, start="2027-03-03T10:00:00.000Z")
    clock.advance(days=1)
    send_reminders(farrier, appointment)

    check_deliveries(context)

    assert get_reminder_status(farrier, appointment) == ("sent", None)


def test_logs_hold_no_text_or_phone_number(farrier, gateway, appointment, caplog):
    gateway.refusal_status = 400

    with caplog.at_level(logging.INFO), structlog.testing.capture_logs() as events:
        send_reminders(farrier, appointment)

    log_text = repr(events) + caplog.text
    assert "reminder_attempted" in log_text
    assert "7700900123" not in log_text
    assert "Hartley" not in log_text
