"""The interface to whatever sends text messages."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

SmsState = Literal["pending", "sent", "delivered", "failed"]
RefusalCode = Literal["gateway_not_configured", "gateway_unavailable", "gateway_unauthorized", "message_rejected"]


@dataclass(frozen=True)
class SmsMessage:
    id: UUID
    phone: str
    text: str
    valid_until: datetime


class SmsRefusedError(Exception):
    """The sender certainly did not take the message."""

    def __init__(self, code: RefusalCode) -> None:
        super().__init__(code)
        self.code = code


class SmsOutcomeUnknownError(Exception):
    """The sender gave no usable response, so it may or may not hold the message."""


class SmsSender(Protocol):
    async def send_message(self, message: SmsMessage, /) -> SmsState:
        """Submit `message`. A repeated `message.id` sends nothing and returns the state of the first submission."""

    async def get_message_state(self, message_id: UUID, /) -> SmsState | None:
        """Return None if the sender has no such message. Raise `SmsOutcomeUnknownError` if it cannot tell."""


class UnconfiguredSmsSender:
    async def send_message(self, _message: SmsMessage, /) -> SmsState:
        raise SmsRefusedError("gateway_not_configured")

    async def get_message_state(self, _message_id: UUID, /) -> SmsState | None:
        raise SmsOutcomeUnknownError
