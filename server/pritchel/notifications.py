"""Signals between processes. PostgreSQL delivers them when, and only if, the transaction commits."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

RECORDS_CHANGED_CHANNEL = "records_changed"
SESSIONS_REVOKED_CHANNEL = "sessions_revoked"

_NOTIFY_QUERY = select(func.pg_notify(bindparam("channel"), bindparam("payload")))


class NotificationPayload(BaseModel):
    owner_id: UUID
    change_sequence: int | None = None


def notify_records_changed(session: Session, owner_id: UUID, change_sequence: int) -> None:
    """Tell the owner's connected devices to pull, unless they have already pulled up to `change_sequence`."""
    _notify(session, RECORDS_CHANGED_CHANNEL, NotificationPayload(owner_id=owner_id, change_sequence=change_sequence))


def notify_sessions_revoked(session: Session, owner_id: UUID) -> None:
    """Make the owner's WebSockets check their sessions, and close if theirs is gone."""
    _notify(session, SESSIONS_REVOKED_CHANNEL, NotificationPayload(owner_id=owner_id))


def _notify(session: Session, channel: str, payload: NotificationPayload) -> None:
    session.execute(_NOTIFY_QUERY, {"channel": channel, "payload": payload.model_dump_json()})
