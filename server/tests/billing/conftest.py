"""Runs the production verifiers against a generated certificate chain and a mock of Google Play."""

from dataclasses import replace

import httpx
import pytest

from pritchel.billing.app_store import AppStoreVerifier
from pritchel.billing.google_auth import create_authorized_client
from pritchel.billing.google_play import GooglePlayVerifier
from pritchel.billing.receipts import Stores
from pritchel.billing.settings import BillingSettings
from tests.support.app_store import AppStore
from tests.support.google_play import GooglePlay, generate_service_account_key


@pytest.fixture
def app_store(clock):
    return AppStore(clock)


@pytest.fixture
def google_play():
    return GooglePlay()


@pytest.fixture
def adapters(adapters, app_store, google_play, clock, tmp_path):
    key_file = tmp_path / "service-account.json"
    key_file.write_text(generate_service_account_key())
    app_store_verifier = AppStoreVerifier(BillingSettings(), app_store.root[1])
    with create_authorized_client(key_file, httpx.MockTransport(google_play.handle_request)) as client:
        verifiers = {"appStore": app_store_verifier, "googlePlay": GooglePlayVerifier(BillingSettings(), client, clock)}
        yield replace(adapters, stores=Stores(verifiers, app_store_verifier))
