"""Applies the sender's responses to a delivery, and publishes its status on the appointment."""

from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pritchel.reminders.models import DeliveryStatus, ReminderDelivery
from pritchel.reminders.sms import SmsRefusedError, SmsState
from pritchel.sync.changes import lock_owner, update_server_fields
from pritchel.sync.models import Appointment

# After this long no process is still submitting the message, so a sender that lacks it never received it.
MAX_ATTEMPT_DURATION = timedelta(seconds=30)
# An accepted message reads as sent, unless the gateway's phone leaves it pending for this long.
MAX_PENDING_DURATION = timedelta(minutes=10)
MIN_CHECK_INTERVAL = timedelta(seconds=10)
MAX_CHECK_INTERVAL = timedelta(minutes=10)

Outcome = SmsState | Literal["not_found", "unknown"] | SmsRefusedError


def record_outcome(session: Session, attempt: ReminderDelivery, outcome: Outcome, now: datetime) -> ReminderDelivery:
    """Apply `outcome` unless the delivery became final or was retried since `attempt` was read. Return the delivery."""
    lock_owner(session, attempt.owner_id)
    delivery = session.get_one(ReminderDelivery, (attempt.owner_id, attempt.appointment_id, attempt.sending_date))
    if delivery.attempt_number != attempt.attempt_number or delivery.next_check_at is None:
        return delivery

    delivery.status, delivery.failure_code = _derive_status(delivery, outcome, now)
    if outcome == "failed":
        delivery.message_id = None
    is_expired = now >= delivery.valid_until and outcome != "unknown"
    is_final = is_expired or outcome in ("delivered", "failed") or isinstance(outcome, SmsRefusedError)
    check_interval = min(max((now - delivery.attempted_at) / 2, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
    delivery.next_check_at = None if is_final else now + check_interval
    publish_status(session, delivery)
    return delivery


def _derive_status(delivery: ReminderDelivery, outcome: Outcome, now: datetime) -> tuple[DeliveryStatus, str | None]:
    attempt_age = now - delivery.attempted_at
    match outcome:
        case SmsRefusedError(code=code):
            return "failed", code
        case "sent" | "delivered":
            return "sent", None
        case "failed":
            return "failed", "delivery_failed"
        case "pending" if now >= delivery.valid_until:
            return "failed", "expired"
        case "pending":
            return ("sent" if attempt_age < MAX_PENDING_DURATION else "queued"), None
        case "not_found" if delivery.status == "queued" and attempt_age >= MAX_ATTEMPT_DURATION:
            return "failed", "interrupted"
        case _:
            return delivery.status, delivery.failure_code


def publish_status(session: Session, delivery: ReminderDelivery) -> None:
    """Copy the status to the appointment, unless it has moved and has a later delivery."""
    latest_sending_date = session.scalar(
        select(func.max(ReminderDelivery.sending_date)).where(
            ReminderDelivery.owner_id == delivery.owner_id, ReminderDelivery.appointment_id == delivery.appointment_id
        )
    )
    if delivery.sending_date != latest_sending_date:
        return
    update_server_fields(
        session,
        Appointment,
        delivery.owner_id,
        delivery.appointment_id,
        reminder_status=delivery.status,
        reminder_sent_at=delivery.attempted_at if delivery.status == "sent" else None,
        reminder_for=delivery.stated_start,
        reminder_failure_code=delivery.failure_code,
    )
