"""These tests use an API process of their own, while `farrier` writes through the in-process app."""

import json
from contextlib import contextmanager

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from pritchel.clock import SystemClock
from tests.support.device import log_in
from tests.support.processes import TIMEOUT_SECONDS, run_api_process

UNCONDITIONAL_SIGNAL = {"type": "pull", "changeSequence": None}


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture(scope="module")
def live_url(database_url):
    with run_api_process(database_url) as (_process, client):
        yield str(client.base_url.copy_with(scheme="ws", path="/sync/live"))


@contextmanager
def open_live_socket(live_url, device):
    with connect(live_url, proxy=None) as websocket:
        websocket.send(json.dumps({"token": device.token}))
        assert receive_message(websocket) == UNCONDITIONAL_SIGNAL
        yield websocket


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def build_latest_signal(device):
    return {"type": "pull", "changeSequence": device.pull()["changeSequence"]}


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(websocket)
    return closure.value.rcvd.code


def test_push_to_another_process_signals_a_pull(live_url, farrier):
    with open_live_socket(live_url, farrier) as websocket:
        farrier.create("client")

        assert receive_message(websocket) == build_latest_signal(farrier)


def test_logout_closes_the_socket(live_url, farrier):
    with open_live_socket(live_url, farrier) as websocket:
        farrier.request("POST", "/auth/logout")

        assert receive_close_code(websocket) == 4401


def test_logout_on_another_device_leaves_the_socket_open(live_url, api, clock, farrier):
    with open_live_socket(live_url, farrier) as websocket:
        log_in(api, clock, farrier.email).request("POST", "/auth/logout")
        farrier.create("client")

        assert receive_message(websocket) == build_latest_signal(farrier)


def test_push_by_another_account_sends_no_signal(live_url, farrier, other_farrier):
    with open_live_socket(live_url, farrier) as websocket, open_live_socket(live_url, other_farrier) as other_websocket:
        other_farrier.create("client")
        receive_message(other_websocket)
        farrier.request("POST", "/auth/logout")

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ['{"token": "expired"}', "{}", "not json", b"\x00"])
def test_first_message_without_a_valid_token_closes_the_socket(live_url, message):
    with connect(live_url, proxy=None) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_signals_resume_after_the_database_drops_every_connection(live_url, farrier, engine):
    with open_live_socket(live_url, farrier) as websocket:
        with engine.connect() as connection:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND pid <> pg_backend_pid()"
                )
            )
        signal_after_reconnect = receive_message(websocket)
        farrier.create("client")

        assert [signal_after_reconnect, receive_message(websocket)] == [
            UNCONDITIONAL_SIGNAL,
            build_latest_signal(farrier),
        ]
