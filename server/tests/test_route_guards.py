"""Walks every route in openapi.json. A route needs a session and an entitlement unless it is listed here."""

import re
from uuid import uuid4

import pytest

from tests.support.billing import get_error
from tests.support.openapi import DOCUMENT, OPERATIONS_BY_ROUTE

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /auth/code/request",
    "POST /auth/code/verify",
    "POST /auth/login",
    "POST /auth/signup",
    "POST /billing/app-store/notifications",
}
ROUTES_ALLOWED_WHEN_LAPSED = {
    "GET /exports/archive",
    "GET /exports/summary",
    "GET /photos/{photo_id}",
    "GET /sync/pull",
    "POST /account/delete",
    "POST /auth/logout",
    "POST /billing/verify",
    # Checks the entitlement for each op, at the time when the op was created.
    "POST /sync/push",
    "PUT /account/password",
    # Needs the photo's record, which a push accepts only for work done while entitled.
    "PUT /photos/{photo_id}/original",
}

ROUTES = set(OPERATIONS_BY_ROUTE)


def build_request(route):
    method, path = route.split()
    return method, re.sub(r"\{\w+\}", str(uuid4()), path)


@pytest.fixture
def lapsed_farrier(farrier, clock):
    clock.advance(days=30)
    return farrier


def test_the_document_lists_every_route_of_the_app(app):
    assert app.openapi()["paths"].keys() == DOCUMENT["paths"].keys()


def test_every_exempt_route_exists():
    assert set() == (PUBLIC_ROUTES | ROUTES_ALLOWED_WHEN_LAPSED) - ROUTES


@pytest.mark.parametrize("route", sorted(ROUTES - PUBLIC_ROUTES))
def test_a_route_requires_a_session(api, route):
    assert get_error(api.request(*build_request(route))) == (401, "unauthenticated")


@pytest.mark.parametrize("route", sorted(ROUTES - PUBLIC_ROUTES - ROUTES_ALLOWED_WHEN_LAPSED))
def test_a_route_refuses_a_lapsed_account(lapsed_farrier, route):
    assert get_error(lapsed_farrier.request(*build_request(route))) == (402, "subscription_required")


@pytest.mark.parametrize("route", sorted(ROUTES_ALLOWED_WHEN_LAPSED))
def test_an_exempt_route_admits_a_lapsed_account(lapsed_farrier, route):
    assert lapsed_farrier.request(*build_request(route)).status_code in {200, 204, 404, 422}
