from datetime import UTC, datetime

import pytest
from jose import jws

from tests.support.app_store import UNRELATED_OID, AppStore
from tests.support.billing import get_error, get_plan, verify_receipt


def assert_invalid(farrier, token):
    assert get_error(verify_receipt(farrier, token)) == (422, "invalid_receipt")
    assert get_plan(farrier) == ("trial", None)


def test_a_signed_transaction_activates_the_account_until_its_expiry(farrier, app_store):
    response = verify_receipt(farrier, app_store.sign_transaction())

    assert response.json()["entitlement"] == "active"
    assert get_plan(farrier) == ("active", "2027-03-31T09:00:00.000Z")


def test_other_devices_pull_the_new_entitlement(farrier, app_store):
    cursor = farrier.pull()["cursor"]

    verify_receipt(farrier, app_store.sign_transaction())

    assert [settings["entitlement"] for settings in farrier.pull(cursor)["changes"]["settings"]] == ["active"]


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "com.pritchel.app.other"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"expiresDate": None},
        {"expiresDate": "soon"},
        {"signedDate": None},
    ],
    ids=str,
)
def test_a_transaction_with_an_unexpected_field_is_invalid(farrier, app_store, fields):
    assert_invalid(farrier, app_store.sign_transaction(**fields))


@pytest.mark.parametrize(
    "chain_options",
    [
        {"leaf_oid": UNRELATED_OID},
        {"intermediate_oid": UNRELATED_OID},
        {"is_ca": False},
        {"valid_until": datetime(2027, 2, 28, tzinfo=UTC)},
    ],
    ids=str,
)
def test_a_transaction_with_an_unsuitable_certificate_is_invalid(farrier, app_store, chain_options):
    app_store.issue_chain(**chain_options)

    assert_invalid(farrier, app_store.sign_transaction())


def test_a_certificate_that_expired_after_the_signed_date_is_accepted(farrier, app_store, clock):
    app_store.issue_chain(valid_until=datetime(2027, 3, 2, tzinfo=UTC))
    token = app_store.sign_transaction()
    clock.advance(days=5)

    assert verify_receipt(farrier, token).status_code == 200


def test_a_chain_from_another_root_is_invalid(farrier, clock):
    assert_invalid(farrier, AppStore(clock).sign_transaction())


def test_a_leaf_that_the_intermediate_did_not_issue_is_invalid(farrier, app_store, clock):
    other_store = AppStore(clock)
    other_store.chain[1:] = app_store.chain[1:]

    assert_invalid(farrier, other_store.sign_transaction())


@pytest.mark.parametrize("certificate_count", [0, 2, 4])
def test_a_chain_without_exactly_three_certificates_is_invalid(farrier, app_store, certificate_count):
    app_store.chain = (app_store.chain * 2)[:certificate_count]

    assert_invalid(farrier, app_store.sign_transaction())


def test_a_payload_that_changed_after_signing_is_invalid(farrier, app_store):
    header, _, signature = app_store.sign_transaction().split(".")
    _, payload, _ = app_store.sign_transaction(expiresDate=app_store.get_time(days=999)).split(".")

    assert_invalid(farrier, f"{header}.{payload}.{signature}")


def test_an_algorithm_other_than_es256_is_invalid(farrier, app_store):
    token = app_store.sign_transaction()
    headers = {"x5c": jws.get_unverified_header(token)["x5c"]}

    assert_invalid(farrier, jws.sign(jws.get_unverified_claims(token), "secret", headers, "HS256"))


@pytest.mark.parametrize("token", ["receipt", "a.b.c", "e30.e30.", "W10.W10.W10", "é\x00"])
def test_a_malformed_token_is_invalid(farrier, token):
    assert_invalid(farrier, token)


def test_a_transaction_that_expires_now_grants_nothing(farrier, app_store):
    response = verify_receipt(farrier, app_store.sign_transaction(expiresDate=app_store.get_time()))

    assert get_error(response) == (422, "receipt_expired")
    assert get_plan(farrier) == ("trial", None)


def test_a_refunded_transaction_grants_nothing(farrier, app_store):
    response = verify_receipt(farrier, app_store.sign_transaction(revocationDate=app_store.get_time(seconds=2)))

    assert get_error(response) == (422, "receipt_expired")
    assert get_plan(farrier) == ("trial", None)


def test_verification_is_rate_limited(farrier):
    status_codes = [verify_receipt(farrier, "receipt").status_code for _ in range(61)]

    assert status_codes[-2:] == [422, 429]
