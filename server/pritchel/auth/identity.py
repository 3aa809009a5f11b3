from datetime import timedelta

from fastapi.concurrency import run_in_threadpool

from pritchel.auth.hashing import verify_password
from pritchel.auth.models import AuthSession, Farrier
from pritchel.auth.rate_limits import build_password_limit, enforce_rate_limits
from pritchel.context import AppContext
from pritchel.errors import ApiError

RECENT_CODE_WINDOW = timedelta(minutes=15)


async def confirm_identity(
    context: AppContext, auth_session: AuthSession, farrier: Farrier, password: str | None
) -> None:
    """Guard a sensitive action: raise 403 unless `password` is correct or none is needed.

    None is needed if the account has no password, or if a code created `auth_session` within `RECENT_CODE_WINDOW`.
    """
    session_age = context.adapters.clock.now() - auth_session.created_at
    if farrier.password_hash is None or (auth_session.created_by_code and session_age < RECENT_CODE_WINDOW):
        return
    await run_in_threadpool(enforce_rate_limits, context, build_password_limit(context.settings, farrier.email))
    if password is None or not await verify_password(context.settings, password, farrier.password_hash):
        raise ApiError(403, "wrong_password", "The current password is missing or incorrect.")
