"""Signals between processes. PostgreSQL delivers them when, and only if, the transaction commits."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

RECORDS_CHANGED_CHANNEL = "records_changed"
SESSIONS_REVOKED_CHANNEL = "sessions_revoked"


def notify_records_changed(session: Session, owner_id: UUID) -> None:
    """Tell the owner's connected devices to pull."""
    session.execute(select(func.pg_notify(RECORDS_CHANGED_CHANNEL, str(owner_id))))


def notify_sessions_revoked(session: Session, owner_id: UUID) -> None:
    """Make the owner's WebSockets check their sessions, and close if theirs is gone."""
    session.execute(select(func.pg_notify(SESSIONS_REVOKED_CHANNEL, str(owner_id))))
