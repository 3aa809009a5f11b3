"""Session tokens: a JWT that names a session row. The row, not the token, holds the sliding expiry."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from jose import JWTError, jwt
from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.orm import Session

from pritchel.auth.models import AuthSession
from pritchel.context import AppContext
from pritchel.notifications import notify_sessions_revoked
from pritchel.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_RESOLUTION = timedelta(hours=1)
JWT_ALGORITHM = "HS256"


def create_session_token(
    session: Session, settings: Settings, farrier_id: UUID, now: datetime, *, created_by_code: bool = False
) -> str:
    auth_session = AuthSession(
        id=uuid4(), farrier_id=farrier_id, created_by_code=created_by_code, created_at=now, last_used_at=now
    )
    session.add(auth_session)
    claims = {"sub": str(farrier_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def authenticate_token(context: AppContext, token: str) -> AuthSession | None:
    """Return the token's session and extend it, or None if the token is invalid, revoked or expired."""
    try:
        claims = jwt.decode(token, context.settings.secret_key.get_secret_value(), [JWT_ALGORITHM])
    except JWTError:
        return None
    now = context.adapters.clock.now()
    with context.database.begin() as session:
        auth_session = session.get(AuthSession, UUID(claims["sid"]))
        if auth_session is None or now - auth_session.last_used_at >= SESSION_IDLE_TIMEOUT:
            return None
        if now - auth_session.last_used_at >= LAST_USED_RESOLUTION:
            session.execute(update(AuthSession).where(AuthSession.id == auth_session.id).values(last_used_at=now))
        return auth_session


def revoke_sessions(session: Session, farrier_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Revoke the farrier's sessions that match `conditions` (all, by default) and close their WebSockets."""
    session.execute(delete(AuthSession).where(AuthSession.farrier_id == farrier_id, *conditions))
    notify_sessions_revoked(session, farrier_id)
