"""Periodic jobs. Their state is in PostgreSQL, so a run may be repeated or skipped safely."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import func, select

from pritchel.context import AppContext

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[AppContext], object]
    """Must be idempotent, and opens its own transactions."""


def run_job(context: AppContext, job: Job) -> bool:
    """Run `job` under its advisory lock. Return False, without running it, if another process holds the lock."""
    with structlog.contextvars.bound_contextvars(job=job.name), context.engine.begin() as lock_connection:
        if not lock_connection.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(f"job:{job.name}")))):
            return False
        job.run(context)
        logger.info("job_finished")
        return True
