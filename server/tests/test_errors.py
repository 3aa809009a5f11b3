import socket

import pytest
from fastapi import Request
from fastapi.testclient import TestClient
from pydantic import PostgresDsn
from sqlalchemy import text

from pritchel.app import create_app
from pritchel.body_limit import DEFAULT_MAX_BODY_BYTES, limit_body_size

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (DEFAULT_MAX_BODY_BYTES + 1)


@pytest.fixture
def api_without_database(settings, adapters):
    with socket.socket() as unlistened_socket:
        unlistened_socket.bind(("127.0.0.1", 0))
        database_url = PostgresDsn(f"postgresql://127.0.0.1:{unlistened_socket.getsockname()[1]}/pritchel")
        with TestClient(create_app(settings.model_copy(update={"database_url": database_url}), adapters)) as client:
            yield client


def test_unknown_path_has_the_error_shape(api):
    assert api.get("/nowhere").json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b'{"ops": [1]}', b'{"ops": [{"id": "7"}]}', b"[" * 100_000],
    ids=["empty", "truncated", "array", "not_utf8", "scalar_op", "invalid_op_id", "deeply_nested"],
)
def test_unreadable_body_is_a_client_error(farrier, body):
    response = farrier.request("POST", "/sync/push", content=body, headers=JSON_HEADERS)

    assert response.status_code in {400, 422}
    assert response.json().keys() == {"code", "message"}


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_5_mb_is_refused(farrier, is_chunked):
    content = iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY

    response = farrier.request("POST", "/sync/push", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_route_can_raise_its_body_limit(app, api):
    @app.post("/large")
    @limit_body_size(2 * DEFAULT_MAX_BODY_BYTES)
    async def count_bytes(request: Request) -> int:
        return len(await request.body())

    assert api.post("/large", content=OVERSIZED_BODY).json() == 5_242_881


def test_server_is_ready_with_its_database(api):
    assert api.get("/ready").json() == {"status": "ok"}


def test_server_is_not_ready_before_its_database_is_migrated(api, engine):
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE alembic_version RENAME TO renamed_version"))
    response = api.get("/ready")
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE renamed_version RENAME TO alembic_version"))

    assert (response.status_code, response.json()["code"]) == (503, "migrations_pending")


def test_server_is_alive_but_not_ready_without_its_database(api_without_database):
    assert [api_without_database.get(path).status_code for path in ("/health", "/ready")] == [200, 503]


def test_database_outage_is_503_and_does_not_sign_the_device_out(farrier, api_without_database):
    farrier.api = api_without_database

    response = farrier.request("GET", "/sync/pull")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_database_outage_closes_a_websocket_with_try_again_later(farrier, api_without_database):
    with api_without_database.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": farrier.token})

        assert websocket.receive()["code"] == 1013
