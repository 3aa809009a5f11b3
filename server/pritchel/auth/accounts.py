"""Creating accounts and signing in with a password. The callers hash and verify passwords beforehand."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from pritchel.auth.models import AuthSession, Farrier
from pritchel.auth.rate_limits import build_password_limit, reset_rate_limit
from pritchel.auth.schemas import AuthResponse, SignUpRequest
from pritchel.auth.sessions import create_session_token, revoke_sessions
from pritchel.context import AppContext
from pritchel.entitlement import TRIAL_DURATION
from pritchel.errors import ApiError, build_unauthenticated_error
from pritchel.sync.changes import lock_owner, update_account_fields
from pritchel.sync.models import FarrierSettings
from pritchel.sync.payloads import SettingsPayload
from pritchel.sync.records import build_settings_record


def find_farrier_by_email(session: Session, email: str) -> Farrier | None:
    return session.scalar(select(Farrier).where(Farrier.email == email.lower()))


def build_invalid_credentials_error() -> ApiError:
    return ApiError(401, "invalid_credentials", "The email or password is incorrect.")


def start_session(
    session: Session, context: AppContext, farrier: Farrier, *, created_by_code: bool = False
) -> AuthResponse:
    now = context.adapters.clock.now()
    reset_rate_limit(session, context.settings, build_password_limit(context.settings, farrier.email))
    token = create_session_token(session, context.settings, farrier.id, now, created_by_code=created_by_code)
    return AuthResponse(token=token, farrier=build_settings_record(farrier, now))


def create_account(session: Session, context: AppContext, request: SignUpRequest, password_hash: str) -> AuthResponse:
    farrier = _build_farrier(request, password_hash, context.adapters.clock.now())
    session.add(farrier)
    try:
        session.flush()
    except IntegrityError:
        raise ApiError(409, "email_taken", "An account with this email already exists.") from None
    return start_session(session, context, farrier)


def start_password_session(session: Session, context: AppContext, verified_farrier: Farrier) -> AuthResponse:
    """Sign in, unless the password of `verified_farrier` was replaced while it was being verified."""
    farrier = lock_owner(session, verified_farrier.id)
    if farrier.password_hash != verified_farrier.password_hash:
        raise build_invalid_credentials_error()
    return start_session(session, context, farrier)


def replace_password(session: Session, auth_session: AuthSession, password_hash: str) -> None:
    """Store `password_hash` and revoke every session other than `auth_session`."""
    update_account_fields(session, auth_session.farrier_id, password_hash=password_hash)
    if session.get(AuthSession, auth_session.id) is None:
        # The session was revoked while the password was being hashed.
        raise build_unauthenticated_error()
    revoke_sessions(session, auth_session.farrier_id, AuthSession.id != auth_session.id)


def _build_farrier(request: SignUpRequest, password_hash: str, now: datetime) -> Farrier:
    farrier_id, version_id = uuid4(), uuid4()
    return Farrier(
        id=farrier_id,
        email=request.email,
        password_hash=password_hash,
        created_at=now,
        trial_ends_at=now + TRIAL_DURATION,
        last_change_sequence=1,
        settings=FarrierSettings(
            id=farrier_id,
            updated_at=now,
            version_id=version_id,
            payload_version_id=version_id,
            change_sequence=1,
            **SettingsPayload.model_validate(request.model_dump()).model_dump(),
        ),
    )
