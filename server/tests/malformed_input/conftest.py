from dataclasses import replace
from uuid import uuid4

import pytest

from pritchel.billing.app_store import AppStoreVerifier
from pritchel.billing.receipts import Stores
from pritchel.billing.settings import BillingSettings
from tests.support.app_store import AppStore
from tests.support.device import sign_up


class RouteClient:
    """Sends signed-in requests, and fails on a 5xx response or an error that is not `{code, message}`."""

    def __init__(self, api, clock):
        self.api = api
        self.clock = clock
        self.photo_id = str(uuid4())
        self._create_account()

    def send_request(self, method, url, headers=None, **options):
        # Keeps each route under its hourly rate limit.
        self.clock.advance(minutes=2)
        response = self.device.request(method, url, headers, **options)
        assert response.status_code < 500, response.text
        if response.is_error:
            assert response.json().keys() == {"code", "message"}
        if response.status_code == 401 and self.device.request("GET", "/sync/pull").status_code == 401:
            # An earlier request signed out or deleted the account.
            self._create_account()
            return self.send_request(method, url, headers, **options)
        return response

    def _create_account(self):
        self.device = sign_up(self.api, self.clock, f"{uuid4().hex}@example.com")
        self.device.push(self.device.build_create_op("photo") | {"entityId": self.photo_id})


@pytest.fixture
def adapters(adapters, clock):
    """Receipts reach the production App Store verifier."""
    verifier = AppStoreVerifier(BillingSettings(), AppStore(clock).root[1])
    return replace(adapters, stores=Stores({"appStore": verifier}, verifier))


@pytest.fixture
def route_client(api, clock, farrier):
    return RouteClient(api, clock)
