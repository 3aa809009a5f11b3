"""The job registry, and the Celery worker that runs it."""

from datetime import timedelta
from threading import Thread

import structlog
from celery import Celery
from celery.beat import Scheduler, Service

from pritchel.auth.cleanup import delete_expired_auth_rows
from pritchel.billing.service import recheck_play_subscriptions
from pritchel.context import AppContext
from pritchel.errors import DATABASE_UNAVAILABLE_ERRORS, log_database_error
from pritchel.jobs import Job, run_job
from pritchel.reminders.jobs import check_deliveries, delete_old_deliveries, send_automatic_reminders
from pritchel.sync.purge import purge_all_tombstones

JOBS = [
    Job("recheck_play_subscriptions", timedelta(minutes=15), recheck_play_subscriptions),
    Job("send_automatic_reminders", timedelta(minutes=1), send_automatic_reminders),
    Job("check_deliveries", timedelta(seconds=10), check_deliveries),
    Job("delete_old_deliveries", timedelta(days=1), delete_old_deliveries),
    Job("delete_expired_auth_rows", timedelta(hours=1), delete_expired_auth_rows),
    Job("purge_tombstones", timedelta(days=1), purge_all_tombstones),
]

logger = structlog.get_logger()


def run_worker(context: AppContext) -> None:
    """Run every job at start and then at its interval, until SIGTERM or SIGINT lets the running jobs finish."""
    # Each worker schedules for itself and `run_job` excludes the others, so no shared broker is needed.
    celery = Celery("pritchel", broker="memory://localhost")
    celery.conf.update(
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        # Shutdown waits for both of these polling loops.
        broker_transport_options={"polling_interval": 0.1},
        worker_timer_precision=0.1,
    )
    jobs_by_name = {job.name: job for job in JOBS}

    @celery.task(name="run_named_job")
    def run_named_job(name: str) -> None:
        try:
            run_job(context, jobs_by_name[name])
        except DATABASE_UNAVAILABLE_ERRORS as error:
            log_database_error(error, job=name)
        except Exception:
            # Celery's own report would include the exception's message, which may quote a user's data.
            logger.exception("job_failed", job=name)

    for job in JOBS:
        celery.add_periodic_task(job.interval.total_seconds(), run_named_job.s(job.name), name=job.name)
        run_named_job.delay(job.name)

    scheduler = Service(celery, scheduler_cls=Scheduler)
    Thread(target=scheduler.start, daemon=True).start()
    logger.info("worker_started")
    try:
        celery.Worker(pool="threads", concurrency=len(JOBS), quiet=True, redirect_stdouts=False).start()
    finally:
        scheduler.stop()
        context.engine.dispose()
        logger.info("worker_stopped")
