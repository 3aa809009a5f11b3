import pytest

from tests.support.app_store import AppStore
from tests.support.billing import get_error, get_plan, verify_receipt

FIRST_EXPIRY = "2027-03-31T09:00:00.000Z"
FIRST_EXPIRY_MS = 1_806_483_600_000


@pytest.fixture
def receipt(farrier, app_store):
    token = app_store.sign_transaction()
    verify_receipt(farrier, token)
    return token


def post_notification(api, signed_payload):
    return api.post("/billing/app-store/notifications", json={"signedPayload": signed_payload})


def sign_renewal(app_store):
    transaction = app_store.sign_transaction(transactionId="1001")
    return app_store.sign_notification("DID_RENEW", signedTransactionInfo=transaction)


def sign_refund(app_store, **fields):
    transaction = app_store.sign_transaction(revocationDate=app_store.get_time(), **fields)
    return app_store.sign_notification("REFUND", signedTransactionInfo=transaction)


def test_a_renewal_extends_the_entitlement(farrier, receipt, app_store, api, clock):
    clock.advance(days=30)

    assert post_notification(api, sign_renewal(app_store)).status_code == 200
    assert get_plan(farrier) == ("active", "2027-04-30T09:00:00.000Z")


def test_a_refund_ends_the_entitlement(farrier, receipt, app_store, api, clock):
    clock.advance(days=20)

    post_notification(api, sign_refund(app_store))

    assert get_plan(farrier) == ("expired", "2027-03-21T09:00:00.000Z")


def test_a_receipt_signed_before_its_refund_grants_nothing(farrier, app_store, api, clock):
    token = app_store.sign_transaction()
    clock.advance(days=20)
    post_notification(api, sign_refund(app_store))

    assert get_error(verify_receipt(farrier, token)) == (422, "receipt_expired")
    assert get_plan(farrier) == ("expired", None)


def test_a_refund_of_an_earlier_period_keeps_the_current_one(farrier, receipt, app_store, api, clock):
    clock.advance(days=30)
    post_notification(api, sign_renewal(app_store))

    post_notification(api, sign_refund(app_store, expiresDate=FIRST_EXPIRY_MS))

    assert get_plan(farrier) == ("active", "2027-04-30T09:00:00.000Z")


def test_a_reversed_refund_restores_the_entitlement(farrier, receipt, app_store, api, clock):
    clock.advance(days=20)
    post_notification(api, sign_refund(app_store))
    clock.advance(days=1)
    transaction = app_store.sign_transaction(expiresDate=FIRST_EXPIRY_MS)

    post_notification(api, app_store.sign_notification("REFUND_REVERSED", signedTransactionInfo=transaction))

    assert get_plan(farrier) == ("active", FIRST_EXPIRY)


def test_a_repeated_notification_does_not_undo_a_later_one(farrier, receipt, app_store, api, clock):
    clock.advance(days=30)
    renewal = sign_renewal(app_store)
    post_notification(api, renewal)
    clock.advance(days=1)
    post_notification(api, sign_refund(app_store, transactionId="1001"))

    assert post_notification(api, renewal).status_code == 200
    assert get_plan(farrier) == ("expired", "2027-04-01T09:00:00.000Z")


def test_a_billing_grace_period_survives_a_restore(farrier, receipt, app_store, api, clock):
    clock.advance(days=30)
    renewal_info = {"originalTransactionId": "1000", "gracePeriodExpiresDate": app_store.get_time(days=16)}
    notification = app_store.sign_notification(
        "DID_FAIL_TO_RENEW", signedTransactionInfo=receipt, signedRenewalInfo=app_store.sign(renewal_info)
    )
    post_notification(api, notification)
    clock.advance(days=1)

    verify_receipt(farrier, app_store.sign_transaction(expiresDate=FIRST_EXPIRY_MS))

    assert get_plan(farrier) == ("active", "2027-04-16T09:00:00.000Z")


def test_a_purchase_that_the_app_never_reported_reaches_the_account_that_it_names(farrier, app_store, api):
    transaction = app_store.sign_transaction(appAccountToken=farrier.id)

    post_notification(api, app_store.sign_notification("SUBSCRIBED", signedTransactionInfo=transaction))

    assert get_plan(farrier) == ("active", FIRST_EXPIRY)


def test_a_notification_without_a_transaction_is_accepted(app_store, api):
    assert post_notification(api, app_store.sign_notification("TEST")).status_code == 200


def test_a_notification_from_another_root_is_invalid(receipt, api, clock):
    notification = AppStore(clock).sign_notification("DID_RENEW", signedTransactionInfo=receipt)

    assert get_error(post_notification(api, notification)) == (422, "invalid_receipt")


@pytest.mark.parametrize("field", ["signedTransactionInfo", "signedRenewalInfo"])
def test_a_nested_value_from_another_root_is_invalid(receipt, app_store, api, clock, field):
    data = {"signedTransactionInfo": receipt} | {field: AppStore(clock).sign_transaction()}

    response = post_notification(api, app_store.sign_notification("DID_RENEW", **data))

    assert get_error(response) == (422, "invalid_receipt")


def test_a_notification_for_another_app_is_invalid(receipt, app_store, api):
    notification = app_store.sign_notification("DID_RENEW", bundleId="com.example.other", signedTransactionInfo=receipt)

    assert get_error(post_notification(api, notification)) == (422, "invalid_receipt")
