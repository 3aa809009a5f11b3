from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from pritchel.settings import SmtpSettings


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    text: str


class MailDeliveryError(Exception):
    """The mail server refused the message, was unreachable or timed out."""


class MailSender(Protocol):
    async def send_email(self, email: Email) -> None:
        """Hand `email` to the mail server, or raise `MailDeliveryError`."""


@dataclass(frozen=True)
class SmtpMailSender:
    settings: SmtpSettings

    async def send_email(self, email: Email) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = formataddr((settings.mail_from.name, settings.mail_from.email))
        message["To"] = email.to
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(email.text)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=settings.smtp_timeout_seconds,
            )
        except aiosmtplib.SMTPResponseException as error:
            # The text of a response may quote the recipient.
            raise MailDeliveryError(f"{type(error).__name__} {error.code}") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(type(error).__name__) from error
