from dataclasses import dataclass
from typing import Any, Literal, cast
from uuid import UUID

from fastapi import APIRouter

from dev.message_log import MessageLog
from pritchel.clock import Clock
from pritchel.dependencies import Context
from pritchel.reminders.sms import SmsMessage, SmsOutcomeUnknownError, SmsRefusedError, SmsState
from pritchel.schemas import Schema, format_instant

router = APIRouter()

# `timeout` takes the message and withholds every response until the mode changes.
SmsMode = Literal["deliver", "refuse", "fail_later", "timeout", "unconfigured"]


class SmsModeChange(Schema):
    mode: SmsMode
    to: str | None = None
    """Limits the mode to one E.164 number, so that parallel tests do not affect each other."""


@dataclass(frozen=True)
class RecordingSmsSender:
    """Records every submission, even one with a repeated id, so that a duplicate is visible."""

    log: MessageLog
    mode_log: MessageLog
    clock: Clock

    def get_mode(self, phone: str | None) -> SmsMode:
        modes: list[SmsMode] = [
            change["mode"] for change in self.mode_log.read_messages() if change["to"] in (None, phone)
        ]
        return modes[-1] if modes else "deliver"

    async def send_message(self, message: SmsMessage) -> SmsState:
        mode = self.get_mode(message.phone)
        if mode in ("refuse", "unconfigured"):
            raise SmsRefusedError("gateway_unavailable" if mode == "refuse" else "gateway_not_configured")
        self.log.append_message(
            {
                "id": str(message.id),
                "to": message.phone,
                "text": message.text,
                "sentAt": format_instant(self.clock.now()),
                "finalState": "failed" if mode == "fail_later" else "delivered",
            }
        )
        if mode == "timeout":
            raise SmsOutcomeUnknownError
        return "pending"

    async def get_message_state(self, message_id: UUID) -> SmsState | None:
        message = next((message for message in self.log.read_messages() if message["id"] == str(message_id)), None)
        if message is None:
            return None
        if self.get_mode(message["to"]) == "timeout":
            raise SmsOutcomeUnknownError
        return cast(SmsState, message["finalState"])


def _get_sender(context: Context) -> RecordingSmsSender:
    return cast(RecordingSmsSender, context.adapters.sms_sender)


@router.get("/texts")
def list_texts(context: Context, to: str | None = None) -> list[dict[str, Any]]:
    """Return the recorded texts as `{id, to, text, sentAt, finalState}`, oldest first."""
    return [text for text in _get_sender(context).log.read_messages() if to in (None, text["to"])]


@router.get("/texts/mode")
def get_sms_mode(context: Context) -> SmsModeChange:
    return SmsModeChange(mode=_get_sender(context).get_mode(None))


@router.put("/texts/mode", status_code=204)
def set_sms_mode(context: Context, change: SmsModeChange) -> None:
    _get_sender(context).mode_log.append_message(change.model_dump())
