import json
import logging
import warnings

import pytest
import structlog
from fastapi.testclient import TestClient

from pritchel.logs import configure_logging


@pytest.fixture
def capture_logs(capsys, monkeypatch):
    """Return a function that runs `operation` and returns its result and its log entries."""
    monkeypatch.setattr(logging.getLogger(), "handlers", [])

    def run_with_logging(operation):
        configure_logging()
        return operation(), [json.loads(line) for line in capsys.readouterr().err.splitlines()]

    yield run_with_logging
    structlog.reset_defaults()


def test_request_is_logged_by_id_and_route_without_its_query(api, capture_logs):
    response, [entry] = capture_logs(lambda: api.get("/health", params={"email": "sam@example.com"}))

    assert (entry["request_id"], entry["route"], entry["status"]) == (response.headers["X-Request-Id"], "/health", 200)
    assert "sam@example.com" not in str(entry)


def test_unhandled_exception_is_logged_without_its_message(app, capture_logs):
    @app.get("/failing/{email}")
    def raise_error(email: str) -> None:
        raise ValueError(email)

    with TestClient(app, raise_server_exceptions=False) as client:
        response, entries = capture_logs(lambda: client.get("/failing/sam@example.com"))

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert entries[0]["exception"].endswith("builtins.ValueError")
    assert "sam@example.com" not in str(entries)


def test_refused_request_is_logged_with_its_error_code(api, capture_logs):
    _response, [entry] = capture_logs(lambda: api.get("/sync/pull"))

    assert (entry["status"], entry["code"]) == (401, "unauthenticated")


def test_python_warning_is_logged_without_its_message(capture_logs):
    _result, [entry] = capture_logs(lambda: warnings.warn("Cell B2 holds 447700900123", stacklevel=1))

    assert entry["category"] == "UserWarning"
    assert "447700900123" not in str(entry)
