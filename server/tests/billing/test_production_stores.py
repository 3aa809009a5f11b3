import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from dev.stores import create_fake_stores
from pritchel.billing.receipts import InvalidReceiptError, StoreUnavailableError
from pritchel.billing.settings import BillingSettings
from pritchel.billing.stores import create_stores

FAKE_RECEIPT = '{"subscriptionId": "1", "expiresAt": "2027-03-31T09:00:00.000Z"}'


@pytest.fixture
def root_path(app_store, tmp_path):
    path = tmp_path / "root.cer"
    path.write_bytes(app_store.root[1].public_bytes(Encoding.DER))
    return path


def test_the_development_stores_accept_a_fake_receipt(clock):
    assert create_fake_stores(clock).verifiers["appStore"].verify_receipt(FAKE_RECEIPT).subscription_id == "1"


def test_the_production_stores_reject_a_fake_receipt(root_path, clock):
    stores = create_stores(BillingSettings(app_store_root_certificate=root_path), clock)

    with pytest.raises(InvalidReceiptError):
        stores.verifiers["appStore"].verify_receipt(FAKE_RECEIPT)


@pytest.mark.parametrize("store", ["appStore", "googlePlay"])
def test_an_unconfigured_store_accepts_nothing(clock, store):
    with pytest.raises(StoreUnavailableError, match="is not set"):
        create_stores(BillingSettings(), clock).verifiers[store].verify_receipt(FAKE_RECEIPT)


def test_the_operator_can_allow_sandbox_transactions(root_path, app_store, clock, monkeypatch):
    monkeypatch.setenv("PRITCHEL_APP_STORE_ENVIRONMENTS", '["Production", "Sandbox"]')
    verifier = create_stores(BillingSettings(app_store_root_certificate=root_path), clock).verifiers["appStore"]

    assert verifier.verify_receipt(app_store.sign_transaction(environment="Sandbox")).transaction_id == "1000"


@pytest.mark.parametrize("setting", ["app_store_root_certificate", "play_service_account_key"])
def test_an_unreadable_credential_file_stops_the_server_and_names_the_variable(tmp_path, clock, setting):
    path = tmp_path / "credential"
    path.write_text("{}")

    with pytest.raises(SystemExit, match=f"PRITCHEL_{setting.upper()}"):
        create_stores(BillingSettings(**{setting: path}), clock)
