"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pritchel.auth.hashing import compute_keyed_hash
from pritchel.auth.models import RateLimitCounter
from pritchel.context import AppContext
from pritchel.errors import ApiError
from pritchel.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempts: int
    window: timedelta


def enforce_rate_limits(context: AppContext, *limits: RateLimit) -> None:
    """Count one attempt against each limit, and raise 429 at the first that is exceeded.

    Each count commits at once, so it stands when the request fails.
    """
    now = context.adapters.clock.now()
    for limit in limits:
        is_expired = RateLimitCounter.expires_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(key_hash=_hash_key(context.settings, limit), attempt_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                    "expires_at": case((is_expired, now + limit.window), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        )
        with context.database.begin() as session:
            attempt_count, expires_at = session.execute(statement).one()
        if attempt_count > limit.max_attempts:
            seconds = math.ceil((expires_at - now).total_seconds())
            message = f"Too many attempts; retry in {seconds} seconds."
            raise ApiError(429, "rate_limited", message, {"Retry-After": str(seconds)})


def reset_rate_limit(session: Session, settings: Settings, limit: RateLimit) -> None:
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == _hash_key(settings, limit)))


def build_ip_sign_in_limit(settings: Settings, ip_address: str) -> RateLimit:
    return RateLimit(f"sign_in_ip:{ip_address}", settings.sign_in_limit_per_ip, timedelta(minutes=15))


def build_password_limit(settings: Settings, email: str) -> RateLimit:
    return RateLimit(f"password:{email}", settings.sign_in_limit_per_email, timedelta(minutes=15))


def build_code_request_limits(settings: Settings, email: str, ip_address: str) -> list[RateLimit]:
    return [
        RateLimit(f"code_ip:{ip_address}", settings.code_request_limit_per_ip, timedelta(hours=1)),
        RateLimit(f"code:{email}", settings.code_request_limit_per_email, timedelta(hours=1)),
        # Each code allows five guesses, so the hourly limit alone would allow 600 a day.
        RateLimit(f"daily_code:{email}", settings.code_request_daily_limit_per_email, timedelta(days=1)),
    ]


def _hash_key(settings: Settings, limit: RateLimit) -> str:
    return compute_keyed_hash(settings, "rate_limit", limit.key)
