"""The worker's reminder jobs."""

import asyncio
from collections.abc import Awaitable, Iterable
from datetime import datetime, time, timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.context import AppContext
from pritchel.entitlement import is_entitled
from pritchel.reminders.eligibility import get_sending_day
from pritchel.reminders.models import ReminderDelivery
from pritchel.reminders.service import check_delivery, send_reminders
from pritchel.sync.models import Appointment, FarrierSettings

# Long enough to outlast a worker restart, and short enough that a booking made late at night sends no text by itself.
AUTOMATIC_SENDING_WINDOW = timedelta(hours=1)
DELIVERY_RETENTION = timedelta(days=7)
MAX_CONCURRENT_TASKS = 10

logger = structlog.get_logger()


def send_automatic_reminders(context: AppContext) -> None:
    now = context.adapters.clock.now()
    with context.database.begin() as session:
        farriers = session.scalars(
            select(Farrier).where(Farrier.settings.has(FarrierSettings.auto_reminder_time.is_not(None)))
        ).all()
        ids_by_owner = {farrier.id: _list_automatic_appointment_ids(session, farrier, now) for farrier in farriers}
    asyncio.run(_run_tasks(send_reminders(context, owner_id, ids) for owner_id, ids in ids_by_owner.items() if ids))


def check_deliveries(context: AppContext) -> None:
    """Resolve timeouts and interrupted attempts, and detect accepted messages that failed later."""
    now = context.adapters.clock.now()
    with context.database.begin() as session:
        deliveries = session.scalars(select(ReminderDelivery).where(ReminderDelivery.next_check_at <= now)).all()
    asyncio.run(_run_tasks(check_delivery(context, delivery) for delivery in deliveries))


def delete_old_deliveries(context: AppContext) -> None:
    cutoff = context.adapters.clock.now() - DELIVERY_RETENTION
    with context.database.begin() as session:
        session.execute(delete(ReminderDelivery).where(ReminderDelivery.attempted_at < cutoff))


def _list_automatic_appointment_ids(session: Session, farrier: Farrier, now: datetime) -> list[UUID]:
    sending_time = farrier.settings.auto_reminder_time
    if sending_time is None or not is_entitled(farrier, now):
        return []
    day = get_sending_day(farrier.settings, now)
    window_start = day.get_instant(time.fromisoformat(sending_time))
    if not window_start <= now < window_start + AUTOMATIC_SENDING_WINDOW:
        return []
    # A failure is left to the farrier, who may already have texted from a phone that has not synced.
    was_attempted = exists().where(
        ReminderDelivery.owner_id == Appointment.owner_id,
        ReminderDelivery.appointment_id == Appointment.id,
        ReminderDelivery.sending_date == day.date,
    )
    query = select(Appointment.id).where(
        Appointment.owner_id == farrier.id,
        Appointment.start >= day.tomorrow_start,
        Appointment.start < day.tomorrow_end,
        Appointment.status == "booked",
        ~Appointment.deleted,
        ~was_attempted,
    )
    return list(session.scalars(query))


async def _run_tasks(tasks: Iterable[Awaitable[object]]) -> None:
    """Run `tasks` concurrently. One that raises is logged and does not stop the others."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_TASKS)

    async def run_task(task: Awaitable[object]) -> None:
        async with semaphore:
            try:
                await task
            except Exception:
                logger.exception("reminder_task_failed")

    await asyncio.gather(*map(run_task, tasks))
