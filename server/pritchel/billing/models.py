from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from pritchel.database import Base


class StoreSubscription(Base):
    """Binds a store's subscription to one account. It outlives the account, so that its refunds are remembered."""

    __tablename__ = "store_subscriptions"

    store: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("farriers.id", ondelete="SET NULL"), index=True)


class StoreTransaction(Base):
    """The store's newest statement about an App Store transaction or a Google Play purchase token."""

    __tablename__ = "store_transactions"
    __table_args__ = (
        ForeignKeyConstraint(["store", "subscription_id"], ["store_subscriptions.store", "store_subscriptions.id"]),
        Index(None, "store", "subscription_id"),
    )

    store: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    subscription_id: Mapped[str]
    stated_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    grace_expires_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    replaced_at: Mapped[datetime | None]

    @property
    def ends_at(self) -> datetime:
        paid_until = max(self.expires_at, self.grace_expires_at or self.expires_at)
        return min(instant for instant in (paid_until, self.revoked_at, self.replaced_at) if instant is not None)

    def is_current(self, now: datetime) -> bool:
        # The store's clock may be ahead of ours, so a revocation counts even if its time has not come.
        return self.revoked_at is None and now < self.ends_at


class EntitlementGrant(Base):
    """An entitlement that the operator gave, which no store event shortens."""

    __tablename__ = "entitlement_grants"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("farriers.id", ondelete="CASCADE"), primary_key=True)
    expires_at: Mapped[datetime]
