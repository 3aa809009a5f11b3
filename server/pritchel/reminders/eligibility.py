"""Decides from the server's own records whether an appointment gets a text, and what the text says."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import phonenumbers
from sqlalchemy import select
from sqlalchemy.orm import Session

from pritchel.database import is_any_of
from pritchel.reminders.template import render_reminder
from pritchel.sync.models import Appointment, Client, FarrierSettings, Horse


@dataclass(frozen=True)
class SendingDay:
    """Today and tomorrow in an account's time zone. A clock change makes a day 23 or 25 hours long."""

    date: date
    time_zone: ZoneInfo

    @property
    def tomorrow_start(self) -> datetime:
        return self.get_instant(time.min, day_offset=1)

    @property
    def tomorrow_end(self) -> datetime:
        return self.get_instant(time.min, day_offset=2)

    def get_instant(self, time_of_day: time, day_offset: int = 0) -> datetime:
        return datetime.combine(self.date + timedelta(days=day_offset), time_of_day, self.time_zone).astimezone(UTC)

    def is_tomorrow(self, instant: datetime | None) -> bool:
        return instant is not None and self.tomorrow_start <= instant < self.tomorrow_end


@dataclass(frozen=True)
class Reminder:
    phone: str
    text: str
    start: datetime


class IneligibleAppointmentError(Exception):
    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


def get_sending_day(settings: FarrierSettings, now: datetime) -> SendingDay:
    time_zone = ZoneInfo(settings.time_zone)
    return SendingDay(now.astimezone(time_zone).date(), time_zone)


def is_textable_number(phone: str) -> bool:
    try:
        number = phonenumbers.parse(phone)
    except phonenumbers.NumberParseException:
        return False
    # `is_possible_number` also accepts a length that can only be dialled locally.
    return phonenumbers.is_possible_number_with_reason(number) == phonenumbers.ValidationResult.IS_POSSIBLE


def compose_reminder(session: Session, settings: FarrierSettings, day: SendingDay, appointment_id: UUID) -> Reminder:
    """Raise `IneligibleAppointmentError`, whose code names the first rule that the appointment breaks."""
    owner_id = settings.owner_id
    appointment = session.get(Appointment, {"owner_id": owner_id, "id": appointment_id})
    if appointment is None or appointment.deleted:
        raise IneligibleAppointmentError("not_found")
    client = session.get_one(Client, {"owner_id": owner_id, "id": appointment.client_id})
    if appointment.status != "booked":
        raise IneligibleAppointmentError("not_booked")
    if not day.is_tomorrow(appointment.start):
        raise IneligibleAppointmentError("not_tomorrow")
    if day.is_tomorrow(appointment.reminded_by_hand_for):
        raise IneligibleAppointmentError("reminded_by_hand")
    if not client.reminders_opt_in:
        raise IneligibleAppointmentError("opted_out")
    horse_names = _list_horse_names(session, appointment)
    if not horse_names:
        raise IneligibleAppointmentError("no_horses")
    if client.phone is None or not is_textable_number(client.phone):
        raise IneligibleAppointmentError("no_valid_number")

    text = render_reminder(
        settings.reminder_template,
        client_name=client.name,
        horse_names=horse_names,
        local_start=appointment.start.astimezone(day.time_zone),
        region_code=settings.region_code,
    )
    return Reminder(client.phone, text, appointment.start)


def _list_horse_names(session: Session, appointment: Appointment) -> list[str]:
    """Return the names in booking order, without horses that were deleted, archived or moved to another client."""
    rows = session.execute(
        select(Horse.id, Horse.name).where(
            Horse.owner_id == appointment.owner_id,
            Horse.client_id == appointment.client_id,
            is_any_of(Horse.id, appointment.horse_ids),
            ~Horse.deleted,
            ~Horse.archived,
        )
    )
    names_by_id = {row.id: row.name for row in rows}
    return [names_by_id[horse_id] for horse_id in appointment.horse_ids if horse_id in names_by_id]
