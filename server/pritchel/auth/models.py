from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pritchel.database import Base
from pritchel.sync.models import FarrierSettings


class Farrier(Base):
    """An account. Every table that holds its data cascades from this row."""

    __tablename__ = "farriers"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime]
    trial_ends_at: Mapped[datetime]
    entitlement_expires_at: Mapped[datetime | None]
    last_change_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    last_purged_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    cursor_generation: Mapped[int] = mapped_column(BigInteger, default=0)

    settings: Mapped[FarrierSettings] = relationship(
        lazy="joined", innerjoin=True, cascade="all, delete-orphan", passive_deletes=True
    )


class AuthSession(Base):
    """A signed-in device. A token is valid only while its row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    farrier_id: Mapped[UUID] = mapped_column(ForeignKey("farriers.id", ondelete="CASCADE"), index=True)
    created_by_code: Mapped[bool]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class SignInCode(Base):
    """The newest emailed code of an account."""

    __tablename__ = "sign_in_codes"

    farrier_id: Mapped[UUID] = mapped_column(ForeignKey("farriers.id", ondelete="CASCADE"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
