"""Signing in with an emailed six-digit code."""

import hmac
import secrets
from datetime import timedelta

import structlog
from sqlalchemy.orm import Session

from pritchel.auth.accounts import find_farrier_by_email, start_session
from pritchel.auth.hashing import compute_keyed_hash
from pritchel.auth.models import Farrier, SignInCode
from pritchel.auth.schemas import AuthResponse
from pritchel.auth.sessions import revoke_sessions
from pritchel.context import AppContext
from pritchel.mail import Email, MailDeliveryError
from pritchel.sync.changes import lock_owner, update_account_fields

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5

logger = structlog.get_logger()


def issue_code(session: Session, context: AppContext, email: str) -> str | None:
    """Replace the account's code with a new one. Return None if no account has `email`."""
    farrier = _lock_farrier_by_email(session, email)
    if farrier is None:
        return None
    code = f"{secrets.randbelow(1_000_000):06d}"
    session.merge(
        SignInCode(
            farrier_id=farrier.id,
            code_hash=_hash_code(context, farrier, code),
            expires_at=context.adapters.clock.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            failed_attempt_count=0,
        )
    )
    return code


async def send_code(context: AppContext, email: str, code: str) -> None:
    text = (
        f"Your Pritchel sign-in code is {code}.\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
        "If you did not ask for it, you can ignore this email.\n"
    )
    try:
        await context.adapters.mail_sender.send_email(Email(email, "Your Pritchel sign-in code", text))
    except MailDeliveryError as error:
        logger.error("sign_in_code_not_sent", reason=str(error))


def redeem_code(session: Session, context: AppContext, email: str, code: str) -> AuthResponse | None:
    """Sign in with `code`. A refusal returns None and does not raise, so that the failed attempt is committed."""
    now = context.adapters.clock.now()
    farrier = _lock_farrier_by_email(session, email)
    stored_code = session.get(SignInCode, farrier.id) if farrier else None
    if farrier is None or stored_code is None:
        return None
    if now >= stored_code.expires_at or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        return None
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(context, farrier, code.strip())):
        stored_code.failed_attempt_count += 1
        return None

    session.delete(stored_code)
    if farrier.email_verified_at is None:
        # Whoever signed up with this address never proved that it was theirs.
        revoke_sessions(session, farrier.id)
        update_account_fields(session, farrier.id, email_verified_at=now, password_hash=None)
    return start_session(session, context, farrier, created_by_code=True)


def _lock_farrier_by_email(session: Session, email: str) -> Farrier | None:
    farrier = find_farrier_by_email(session, email)
    return lock_owner(session, farrier.id) if farrier else None


def _hash_code(context: AppContext, farrier: Farrier, code: str) -> str:
    return compute_keyed_hash(context.settings, "sign_in_code", f"{farrier.id}:{code}")
