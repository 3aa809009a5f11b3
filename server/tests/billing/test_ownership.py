from concurrent.futures import ThreadPoolExecutor

from tests.support.billing import get_error, get_plan, verify_receipt
from tests.support.device import PASSWORD, log_in


def test_a_second_account_cannot_use_the_same_subscription(farrier, other_farrier, app_store):
    verify_receipt(farrier, app_store.sign_transaction())

    response = verify_receipt(other_farrier, app_store.sign_transaction(transactionId="1001"))

    assert get_error(response) == (409, "receipt_in_use")
    assert get_plan(other_farrier) == ("trial", None)


def test_of_two_accounts_that_verify_at_once_only_one_succeeds(farrier, other_farrier, app_store):
    token = app_store.sign_transaction()

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda device: verify_receipt(device, token), [farrier, other_farrier])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_the_owner_can_restore_on_another_device(farrier, app_store, api, clock):
    token = app_store.sign_transaction()
    verify_receipt(farrier, token)

    assert verify_receipt(log_in(api, clock, farrier.email), token).json()["entitlement"] == "active"


def test_a_purchase_serves_the_account_that_it_names(farrier, other_farrier, app_store):
    response = verify_receipt(other_farrier, app_store.sign_transaction(appAccountToken=farrier.id))

    assert get_error(response) == (409, "receipt_in_use")
    assert get_plan(farrier) == ("active", "2027-03-31T09:00:00.000Z")


def test_a_lapsed_subscription_that_is_bought_again_from_another_account_moves(
    farrier, other_farrier, app_store, clock
):
    verify_receipt(farrier, app_store.sign_transaction(appAccountToken=farrier.id))
    clock.advance(days=40)

    verify_receipt(other_farrier, app_store.sign_transaction(transactionId="1001", appAccountToken=other_farrier.id))

    assert get_plan(farrier) == ("expired", "2027-03-31T09:00:00.000Z")
    assert get_plan(other_farrier) == ("active", "2027-05-10T09:00:00.000Z")


def test_deleting_an_account_frees_its_subscription(farrier, other_farrier, app_store):
    token = app_store.sign_transaction(appAccountToken=farrier.id)
    verify_receipt(farrier, token)
    farrier.request("POST", "/account/delete", json={"password": PASSWORD})

    assert verify_receipt(other_farrier, token).json()["entitlement"] == "active"


def test_work_that_was_refused_while_lapsed_is_applied_after_subscribing(farrier, app_store, clock):
    clock.advance(days=20)
    op = farrier.build_create_op("client")
    assert farrier.push(op)[0]["code"] == "subscription_required"

    verify_receipt(farrier, app_store.sign_transaction())

    assert farrier.push(op)[0]["status"] == "applied"
