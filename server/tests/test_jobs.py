from datetime import timedelta

import pytest

from pritchel.jobs import Job, run_job
from tests.support.processes import TIMEOUT_SECONDS, run_python_module, wait_until


def build_job(run):
    return Job("example", timedelta(hours=1), run)


def test_job_is_skipped_while_another_run_holds_its_lock(context):
    nested_results = []

    run_job(context, build_job(lambda _context: nested_results.append(run_job(context, build_job(pytest.fail)))))

    assert nested_results == [False]


def test_failed_job_releases_its_lock(context):
    with pytest.raises(ZeroDivisionError):
        run_job(context, build_job(lambda _context: 1 / 0))

    assert run_job(context, build_job(lambda _context: None)) is True


def test_worker_process_purges_at_start_and_stops_on_sigterm(database_url, clock, farrier):
    clock.advance(days=-31)
    farrier.delete("client", farrier.create("client"))

    with run_python_module(["dev.worker"], {"DATABASE_URL": database_url}) as worker:
        wait_until(lambda: farrier.list_records("clients") == [])
        worker.terminate()

        assert worker.wait(TIMEOUT_SECONDS) == 0
