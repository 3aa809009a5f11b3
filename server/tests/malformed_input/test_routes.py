"""Sends malformed input to every route in openapi.json. `route_client` asserts on each response."""

import re
from urllib.parse import quote, urlencode

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.malformed_values import (
    BOUNDARY_VALUES,
    JSON_TEXTS,
    add_boundary_examples,
    list_replacements,
    render_bytes,
    render_json,
    run_seeded,
)
from tests.support.openapi import OPERATIONS_BY_ROUTE, build_example, get_body_schema

JSON_TYPE = "application/json"
JSON_ROUTES = [route for route in OPERATIONS_BY_ROUTE if get_body_schema(route, JSON_TYPE)]
PARAMETERS = [
    (route, parameter["in"], parameter["name"])
    for route, operation in OPERATIONS_BY_ROUTE.items()
    for parameter in operation.get("parameters", [])
]
HEADER_PREFIXES = [
    ("Accept-Encoding", b"gzip;q="),
    ("Authorization", b""),
    ("Content-Encoding", b""),
    ("Content-Type", b""),
    ("Content-Type", b"application/json; charset="),
    ("Content-Type", b"multipart/form-data; boundary="),
    ("Host", b""),
    ("Range", b"bytes="),
]
ANY_VALUES = st.sampled_from(BOUNDARY_VALUES) | JSON_TEXTS


def build_request_line(route, record_id):
    return re.sub(r"\{\w+\}", record_id, route).split()


@pytest.mark.parametrize("route", JSON_ROUTES)
@run_seeded(example_count=3)
@add_boundary_examples
@given(value=JSON_TEXTS)
def test_malformed_body_field_is_not_a_server_error(route_client, route, value):
    body = build_example(get_body_schema(route, JSON_TYPE), route_client.photo_id)

    for document in list_replacements(body):
        route_client.send_request(
            *build_request_line(route, route_client.photo_id),
            headers={"Content-Type": JSON_TYPE},
            content=render_json(document, value),
        )


@pytest.mark.parametrize(("route", "location", "name"), PARAMETERS)
@run_seeded(example_count=3)
@add_boundary_examples
@given(value=JSON_TEXTS)
def test_malformed_parameter_is_not_a_server_error(route_client, route, location, name, value):
    malformed_routes = {
        "path": route.replace(f"{{{name}}}", quote(render_bytes(value), safe="")),
        "query": f"{route}?{urlencode({name: render_bytes(value)})}",
    }

    route_client.send_request(*build_request_line(malformed_routes[location], route_client.photo_id))


@run_seeded(example_count=12)
@given(header=st.sampled_from(HEADER_PREFIXES), value=ANY_VALUES, content=st.binary())
def test_malformed_header_and_body_are_not_a_server_error(route_client, header, value, content):
    name, prefix = header

    for route in OPERATIONS_BY_ROUTE:
        request_line = build_request_line(route, route_client.photo_id)
        route_client.send_request(*request_line, headers={name: prefix + render_bytes(value)}, content=content)


@run_seeded(example_count=10)
@add_boundary_examples
@given(value=JSON_TEXTS)
def test_malformed_bearer_token_is_unauthenticated(api, value):
    response = api.get("/sync/pull", headers={"Authorization": b"Bearer " + render_bytes(value)})

    assert response.status_code == 401


@run_seeded(example_count=10)
@add_boundary_examples
@given(value=JSON_TEXTS)
def test_malformed_websocket_token_is_unauthenticated(api, value):
    with api.websocket_connect("/sync/live") as websocket:
        websocket.send_text(f'{{"token": {value}}}')

        assert websocket.receive()["code"] == 4401
