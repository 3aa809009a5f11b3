"""Calls a store and records its answer. No transaction is open during the call."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from pritchel.billing.models import StoreSubscription, StoreTransaction
from pritchel.billing.receipts import InvalidReceiptError, Store, StoreUnavailableError
from pritchel.billing.transactions import RecordedTransaction, record_transaction
from pritchel.context import AppContext

RECHECK_INTERVAL = timedelta(hours=6)
RENEWAL_WINDOW = timedelta(hours=2)
PLAY_TOKEN_RETENTION = timedelta(days=60)
"""How long after expiry Google Play answers for a token, and a subscription on hold may recover."""

logger = structlog.get_logger()


def redeem_receipt(context: AppContext, store: Store, token: str, claimant_id: UUID | None) -> RecordedTransaction:
    verifier = context.adapters.stores.verifiers[store]
    verified = verifier.verify_receipt(token)
    with context.database.begin() as session:
        recorded = record_transaction(session, verified, context.adapters.clock.now(), claimant_id)
    if verified.needs_acknowledgement and recorded.is_current:
        try:
            verifier.acknowledge_purchase(verified)
        except (InvalidReceiptError, StoreUnavailableError) as error:
            # The entitlement stands, and the next re-check acknowledges it again.
            logger.warning("acknowledgement_failed", reason=str(error))
    return recorded


def apply_app_store_notification(context: AppContext, signed_payload: str) -> None:
    verified = context.adapters.stores.app_store_notifications.verify_notification(signed_payload)
    if verified is not None:
        with context.database.begin() as session:
            record_transaction(session, verified, context.adapters.clock.now())


def recheck_play_subscriptions(context: AppContext) -> None:
    """Pick up renewals and refunds. A token is checked on every run near its expiry, and otherwise at an interval."""
    now = context.adapters.clock.now()
    query = (
        select(StoreTransaction.id)
        .join(StoreSubscription)
        .where(
            StoreTransaction.store == "googlePlay",
            StoreSubscription.owner_id.is_not(None),
            StoreTransaction.replaced_at.is_(None),
            StoreTransaction.expires_at > now - PLAY_TOKEN_RETENTION,
            (StoreTransaction.stated_at <= now - RECHECK_INTERVAL)
            | StoreTransaction.expires_at.between(now - RENEWAL_WINDOW, now + RENEWAL_WINDOW),
        )
    )
    with context.database() as session:
        tokens = session.scalars(query).all()
    for token in tokens:
        try:
            redeem_receipt(context, "googlePlay", token, claimant_id=None)
        except (InvalidReceiptError, StoreUnavailableError) as error:
            logger.warning("recheck_failed", reason=str(error))
