from sqlalchemy import delete

from pritchel.auth.models import AuthSession, RateLimitCounter, SignInCode
from pritchel.auth.sessions import SESSION_IDLE_TIMEOUT
from pritchel.context import AppContext


def delete_expired_auth_rows(context: AppContext) -> None:
    now = context.adapters.clock.now()
    with context.database.begin() as session:
        session.execute(delete(AuthSession).where(AuthSession.last_used_at <= now - SESSION_IDLE_TIMEOUT))
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
