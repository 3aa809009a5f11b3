from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pritchel.schemas import Schema

MAX_APPOINTMENTS_PER_REQUEST = 100


class SendRemindersRequest(Schema):
    appointment_ids: Annotated[list[UUID], Field(max_length=MAX_APPOINTMENTS_PER_REQUEST)]


class ReminderResult(Schema):
    """`queued` means that the outcome is not yet known, and `skipped` that the appointment is not eligible."""

    appointment_id: UUID
    status: Literal["sent", "queued", "failed", "skipped"]
    code: str | None = None


class SendRemindersResponse(Schema):
    results: list[ReminderResult]
