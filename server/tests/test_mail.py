import asyncio
import socket
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller

from pritchel.mail import Email, MailDeliveryError, SmtpMailSender
from pritchel.settings import SmtpSettings
from tests.support.processes import find_free_port


class Inbox:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def send_email(port, **options):
    settings = SmtpSettings(smtp_host="127.0.0.1", smtp_port=port, mail_from="Pritchel <codes@example.com>", **options)
    asyncio.run(SmtpMailSender(settings).send_email(Email("sam@example.com", "Your code", "It is 123456.")))


def test_email_is_delivered_over_smtp(smtp_server):
    send_email(smtp_server.port, smtp_security="none")

    [envelope] = smtp_server.handler.envelopes
    message = message_from_bytes(envelope.content)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@example.com", ["sam@example.com"])
    assert (message["Subject"], message.get_payload().strip()) == ("Your code", "It is 123456.")


def test_email_is_not_sent_unencrypted_by_default(smtp_server):
    with pytest.raises(MailDeliveryError):
        send_email(smtp_server.port)

    assert smtp_server.handler.envelopes == []


def test_silent_server_times_out():
    with socket.create_server(("127.0.0.1", 0)) as server, pytest.raises(MailDeliveryError, match="Timeout"):
        send_email(server.getsockname()[1], smtp_timeout_seconds=0.1)
