from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Event
from uuid import UUID

import pytest
from sqlalchemy import text

from pritchel.auth import hashing
from pritchel.clock import SystemClock
from pritchel.sync.push import push_ops
from pritchel.sync.schemas import PushOp
from tests.support.device import PASSWORD
from tests.support.processes import is_serving, run_api_process, wait_until

WAITING_CONNECTION_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=80) as executor:
        yield executor


def begin_push(session, farrier, op):
    """Apply `op` and leave the transaction open, holding the owner's lock."""
    push_ops(session, UUID(farrier.id), [PushOp.model_validate(op)], farrier.clock.now())


def count_waiting_connections(engine):
    with engine.connect() as connection:
        return connection.scalar(WAITING_CONNECTION_QUERY)


def test_pull_between_two_overlapping_pushes_misses_neither(farrier, context, engine, executor):
    first_op, second_op = farrier.build_create_op("client"), farrier.build_create_op("client")

    with context.database.begin() as session:
        begin_push(session, farrier, first_op)
        second_push = executor.submit(farrier.push, second_op)
        wait_until(lambda: count_waiting_connections(engine) == 1)
        cursor = farrier.pull()["cursor"]
    second_push.result()

    pulled_ids = [client["id"] for client in farrier.pull(cursor)["changes"]["clients"]]
    assert pulled_ids == [first_op["entityId"], second_op["entityId"]]


def test_more_simultaneous_requests_than_threads_and_connections_all_apply(farrier, executor):
    pushes = [executor.submit(farrier.create, "client") for _ in range(80)]
    page, pulled_ids = {"cursor": None}, set()

    is_last_pull = False
    while not is_last_pull:
        is_last_pull = all(push.done() for push in pushes)
        page = farrier.pull(page["cursor"])
        pulled_ids |= {client["id"] for client in page["changes"]["clients"]}

    assert pulled_ids == {push.result()["id"] for push in pushes}


def test_sync_proceeds_while_password_hashing_is_saturated(api, farrier, engine, executor, monkeypatch):
    hashing_finished = Event()
    monkeypatch.setattr(hashing.bcrypt, "verify", lambda *_arguments: hashing_finished.wait())
    credentials = {"email": farrier.email, "password": PASSWORD}

    def count_login_attempts():
        with engine.connect() as connection:
            return connection.scalar(text("SELECT min(attempt_count) FROM rate_limit_counters"))

    logins = [executor.submit(api.post, "/auth/login", json=credentials) for _ in range(60)]
    try:
        wait_until(lambda: count_login_attempts() == 60)
        assert farrier.create("client")["deleted"] is False
    finally:
        hashing_finished.set()
    assert {login.result().status_code for login in logins} == {200}


def test_sigterm_lets_a_push_in_flight_finish(farrier, context, database_url, engine, executor):
    with run_api_process(database_url) as (process, client):
        with context.database.begin() as session:
            begin_push(session, farrier, farrier.build_create_op("client"))
            push = executor.submit(replace(farrier, api=client).create, "client", name="In flight")
            wait_until(lambda: count_waiting_connections(engine) == 1)
            process.terminate()
            wait_until(lambda: not is_serving(client))

        assert push.result()["name"] == "In flight"
        wait_until(lambda: process.poll() is not None)
