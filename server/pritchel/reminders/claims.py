"""Claims an appointment's text before the sender is called. The owner's lock serialises concurrent claims."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pritchel.reminders.deliveries import MAX_ATTEMPT_DURATION, publish_status
from pritchel.reminders.eligibility import IneligibleAppointmentError, compose_reminder, get_sending_day
from pritchel.reminders.models import ReminderDelivery
from pritchel.reminders.schemas import ReminderResult
from pritchel.reminders.sms import SmsMessage
from pritchel.sync.changes import lock_owner

MAX_MESSAGES_PER_DAY = 100
MAX_MESSAGE_LENGTH = 612  # Four GSM-7 segments.


@dataclass(frozen=True)
class Claim:
    delivery: ReminderDelivery
    message: SmsMessage


def claim_reminder(session: Session, owner_id: UUID, appointment_id: UUID, now: datetime) -> Claim | ReminderResult:
    """Return a claim that the caller must commit before it sends, or the result if there is nothing to send."""
    settings = lock_owner(session, owner_id).settings
    day = get_sending_day(settings, now)
    try:
        reminder = compose_reminder(session, settings, day, appointment_id)
    except IneligibleAppointmentError as error:
        return ReminderResult(appointment_id=appointment_id, status="skipped", code=error.code)

    key = {"owner_id": owner_id, "appointment_id": appointment_id, "sending_date": day.date}
    delivery = session.get(ReminderDelivery, key)
    if delivery is not None and delivery.status != "failed":
        code = "already_sent" if delivery.status == "sent" else None
        return ReminderResult(appointment_id=appointment_id, status=delivery.status, code=code)

    delivery = delivery or ReminderDelivery(**key, message_id=None, message_count=0, attempt_number=0)
    limit_code = _find_exceeded_limit(session, delivery, reminder.text, now)
    delivery.attempt_number += 1
    delivery.attempted_at = now
    delivery.stated_start = reminder.start
    delivery.valid_until = day.tomorrow_start
    delivery.status = "failed" if limit_code else "queued"
    delivery.failure_code = limit_code
    delivery.next_check_at = None if limit_code else now + MAX_ATTEMPT_DURATION
    session.add(delivery)
    publish_status(session, delivery)
    if limit_code:
        return ReminderResult(appointment_id=appointment_id, status="failed", code=limit_code)

    if delivery.message_id is None:
        delivery.message_id = uuid4()
        delivery.message_count += 1
    return Claim(delivery, SmsMessage(delivery.message_id, reminder.phone, reminder.text, delivery.valid_until))


def _find_exceeded_limit(session: Session, delivery: ReminderDelivery, text: str, now: datetime) -> str | None:
    if len(text) > MAX_MESSAGE_LENGTH:
        return "message_too_long"
    # The window is 24 hours and not a local date, so that changing the account's time zone does not reset it.
    message_count = session.execute(
        select(func.coalesce(func.sum(ReminderDelivery.message_count), 0)).where(
            ReminderDelivery.owner_id == delivery.owner_id, ReminderDelivery.attempted_at > now - timedelta(days=1)
        )
    ).scalar_one()
    return "daily_limit_reached" if delivery.message_id is None and message_count >= MAX_MESSAGES_PER_DAY else None
