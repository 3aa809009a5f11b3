"""Derives `Farrier.entitlement_expires_at` from store transactions and operator grants."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.billing.models import EntitlementGrant, StoreSubscription, StoreTransaction
from pritchel.sync.changes import lock_owner, update_account_fields


def refresh_entitlement(session: Session, owner_id: UUID) -> Farrier:
    lock_owner(session, owner_id)
    transactions = session.scalars(
        select(StoreTransaction).join(StoreSubscription).where(StoreSubscription.owner_id == owner_id)
    )
    end_times = [transaction.ends_at for transaction in transactions]
    end_times += session.scalars(select(EntitlementGrant.expires_at).where(EntitlementGrant.owner_id == owner_id))
    return update_account_fields(session, owner_id, entitlement_expires_at=max(end_times, default=None))


def grant_entitlement(session: Session, owner_id: UUID, duration: timedelta, now: datetime) -> datetime:
    """Add `duration` after whatever the account already has, and return the new expiry."""
    farrier = lock_owner(session, owner_id)
    expires_at = max(now, farrier.trial_ends_at, farrier.entitlement_expires_at or now) + duration
    session.merge(EntitlementGrant(owner_id=owner_id, expires_at=expires_at))
    refresh_entitlement(session, owner_id)
    return expires_at
