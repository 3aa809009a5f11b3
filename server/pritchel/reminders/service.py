"""Sends reminders. Each database step is its own transaction, so no lock is held while the sender is called."""

import asyncio
from collections.abc import Awaitable, Iterable
from uuid import UUID

import structlog
from anyio import CapacityLimiter
from sqlalchemy import select

from pritchel.context import AppContext, run_in_transaction
from pritchel.reminders.claims import Claim, claim_reminder
from pritchel.reminders.deliveries import Outcome, record_outcome
from pritchel.reminders.models import ReminderDelivery
from pritchel.reminders.schemas import ReminderResult
from pritchel.reminders.sms import SmsOutcomeUnknownError, SmsRefusedError, SmsState

logger = structlog.get_logger()


async def send_reminders(context: AppContext, owner_id: UUID, appointment_ids: Iterable[UUID]) -> list[ReminderResult]:
    """Send concurrently, and return one result for each distinct id, in order. The caller checks the entitlement."""
    distinct_ids = dict.fromkeys(appointment_ids)
    # Concurrent transactions would fill the connection pool while they wait for the one owner's lock.
    limiter = CapacityLimiter(1)
    return await asyncio.gather(
        *(_send_reminder(context, owner_id, appointment_id, limiter) for appointment_id in distinct_ids)
    )


async def check_delivery(
    context: AppContext, delivery: ReminderDelivery, limiter: CapacityLimiter | None = None
) -> None:
    """Ask the sender what became of the delivery's message, and record the response."""
    if delivery.message_id is not None:
        response = context.adapters.sms_sender.get_message_state(delivery.message_id)
        await _record_response(context, delivery, response, limiter)


async def _send_reminder(
    context: AppContext, owner_id: UUID, appointment_id: UUID, limiter: CapacityLimiter
) -> ReminderResult:
    # An earlier attempt that timed out or was interrupted is resolved first. Resubmitting would not resolve it: the
    # gateway reports a full queue before it reports a repeated id.
    unresolved_query = select(ReminderDelivery).where(
        ReminderDelivery.owner_id == owner_id,
        ReminderDelivery.appointment_id == appointment_id,
        ReminderDelivery.status != "sent",
        ReminderDelivery.next_check_at.is_not(None),
    )
    for delivery in await run_in_transaction(context, lambda session: session.scalars(unresolved_query).all(), limiter):
        await check_delivery(context, delivery, limiter)

    clock = context.adapters.clock
    claim = await run_in_transaction(
        context, lambda session: claim_reminder(session, owner_id, appointment_id, clock.now()), limiter
    )
    if not isinstance(claim, Claim):
        return claim
    response = context.adapters.sms_sender.send_message(claim.message)
    delivery = await _record_response(context, claim.delivery, response, limiter)
    logger.info(
        "reminder_attempted", appointment_id=str(appointment_id), status=delivery.status, code=delivery.failure_code
    )
    return ReminderResult(appointment_id=appointment_id, status=delivery.status, code=delivery.failure_code)


async def _record_response(
    context: AppContext,
    attempt: ReminderDelivery,
    response: Awaitable[SmsState | None],
    limiter: CapacityLimiter | None,
) -> ReminderDelivery:
    outcome: Outcome
    try:
        outcome = await response or "not_found"
    except SmsRefusedError as error:
        outcome = error
    except SmsOutcomeUnknownError:
        outcome = "unknown"
    now = context.adapters.clock.now()
    return await run_in_transaction(context, lambda session: record_outcome(session, attempt, outcome, now), limiter)
