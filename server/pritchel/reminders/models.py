from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from pritchel.database import Base

DeliveryStatus = Literal["queued", "sent", "failed"]


class ReminderDelivery(Base):
    """The claim on one appointment's text for one local date. It holds no message text and no phone number."""

    __tablename__ = "reminder_deliveries"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("farriers.id", ondelete="CASCADE"), primary_key=True)
    appointment_id: Mapped[UUID] = mapped_column(primary_key=True)
    sending_date: Mapped[date] = mapped_column(primary_key=True)
    status: Mapped[DeliveryStatus] = mapped_column(Text)
    failure_code: Mapped[str | None]
    # Every attempt reuses the id until the sender confirms that its message failed, which clears it.
    message_id: Mapped[UUID | None]
    # How many message ids were issued. It counts towards the daily cap.
    message_count: Mapped[int]
    attempt_number: Mapped[int]
    attempted_at: Mapped[datetime]
    stated_start: Mapped[datetime]
    valid_until: Mapped[datetime]
    # None once the status is final.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
