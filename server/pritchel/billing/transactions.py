"""Stores verified transactions. Receipts, notifications and re-checks may arrive repeatedly and in any order."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.billing.entitlements import refresh_entitlement
from pritchel.billing.models import StoreSubscription, StoreTransaction
from pritchel.billing.receipts import VerifiedTransaction


@dataclass(frozen=True)
class RecordedTransaction:
    is_current: bool
    owner_id: UUID | None


def record_transaction(
    session: Session, verified: VerifiedTransaction, now: datetime, claimant_id: UUID | None = None
) -> RecordedTransaction:
    """Store `verified` and update its owner's entitlement. `claimant_id` is the account that presented it."""
    subscription = _lock_subscription(session, verified)
    had_lapsed = not any(transaction.is_current(now) for transaction in _list_transactions(session, subscription))
    is_current = _merge_transaction(session, subscription, verified).is_current(now)
    if verified.replaced_transaction_id is not None:
        _mark_replaced(session, subscription, verified.replaced_transaction_id, now)

    # The App Store keeps a subscription's id when a lapsed subscriber pays again, even from another account.
    if is_current and (subscription.owner_id is None or had_lapsed):
        buyer_id = session.scalar(select(Farrier.id).where(Farrier.id == verified.buyer_id))
        subscription.owner_id = buyer_id or subscription.owner_id or claimant_id
    if subscription.owner_id is not None:
        refresh_entitlement(session, subscription.owner_id)
    return RecordedTransaction(is_current, subscription.owner_id)


def _lock_subscription(session: Session, verified: VerifiedTransaction) -> StoreSubscription:
    """A token that replaces another continues the other's subscription, and so serves the same account."""
    related_ids = [verified.transaction_id, verified.replaced_transaction_id or verified.transaction_id]
    related_transactions = (session.get(StoreTransaction, (verified.store, related_id)) for related_id in related_ids)
    known_transaction = next(filter(None, related_transactions), None)
    subscription_id = known_transaction.subscription_id if known_transaction else verified.subscription_id

    session.execute(insert(StoreSubscription).values(store=verified.store, id=subscription_id).on_conflict_do_nothing())
    subscription = session.get_one(StoreSubscription, (verified.store, subscription_id), with_for_update=True)
    # Rows that were read before the lock was acquired may be stale.
    session.expire_all()
    return subscription


def _list_transactions(session: Session, subscription: StoreSubscription) -> list[StoreTransaction]:
    query = select(StoreTransaction).filter_by(store=subscription.store, subscription_id=subscription.id)
    return list(session.scalars(query))


def _merge_transaction(
    session: Session, subscription: StoreSubscription, verified: VerifiedTransaction
) -> StoreTransaction:
    """Keep the newest statement, so that a receipt signed before a refund does not undo the refund."""
    transaction = _get_or_add_transaction(session, subscription, verified.transaction_id, verified.stated_at)
    if verified.stated_at >= transaction.stated_at:
        transaction.stated_at = verified.stated_at
        transaction.expires_at = verified.expires_at
        transaction.revoked_at = verified.revoked_at and (transaction.revoked_at or verified.revoked_at)
    # Only notifications carry a grace period, so a newer receipt from a device must not clear it.
    transaction.grace_expires_at = verified.grace_expires_at or transaction.grace_expires_at
    return transaction


def _mark_replaced(session: Session, subscription: StoreSubscription, transaction_id: str, now: datetime) -> None:
    """Google Play may still report a replaced token as active, so it is stored even if it was never presented."""
    transaction = _get_or_add_transaction(session, subscription, transaction_id, now)
    transaction.replaced_at = transaction.replaced_at or now


def _get_or_add_transaction(
    session: Session, subscription: StoreSubscription, transaction_id: str, stated_at: datetime
) -> StoreTransaction:
    transaction = session.get(StoreTransaction, (subscription.store, transaction_id)) or StoreTransaction(
        store=subscription.store,
        id=transaction_id,
        subscription_id=subscription.id,
        stated_at=stated_at,
        expires_at=stated_at,
    )
    session.add(transaction)
    return transaction
