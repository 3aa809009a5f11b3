from dataclasses import asdict, dataclass
from typing import Any, cast

from fastapi import APIRouter

from dev.message_log import MessageLog
from pritchel.clock import Clock
from pritchel.dependencies import Context
from pritchel.mail import Email
from pritchel.schemas import format_instant

router = APIRouter()


@dataclass(frozen=True)
class RecordingMailSender:
    log: MessageLog
    clock: Clock

    async def send_email(self, email: Email) -> None:
        self.log.append_message(asdict(email) | {"sentAt": format_instant(self.clock.now())})


@router.get("/emails")
def list_emails(context: Context, to: str | None = None) -> list[dict[str, Any]]:
    """Return the recorded emails as `{to, subject, text, sentAt}`, oldest first."""
    emails = cast(RecordingMailSender, context.adapters.mail_sender).log.read_messages()
    return [email for email in emails if to is None or email["to"] == to.lower()]
