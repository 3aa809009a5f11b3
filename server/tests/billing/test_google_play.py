import pytest

from pritchel.billing.service import recheck_play_subscriptions
from tests.support.billing import get_error, get_plan, verify_receipt

FIRST_EXPIRY = "2027-03-31T09:00:00.000Z"


def verify_token(device, token="token-1"):
    return verify_receipt(device, token, "googlePlay")


@pytest.fixture
def subscriber(farrier, google_play):
    google_play.set_purchase("token-1")
    verify_token(farrier)
    return farrier


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_an_entitled_state_activates_the_account_until_the_expiry_time(farrier, google_play, state):
    google_play.set_purchase("token-1", state=state)

    verify_token(farrier)

    assert get_plan(farrier) == ("active", FIRST_EXPIRY)


@pytest.mark.parametrize("state", ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED", "UNSPECIFIED"])
def test_any_other_state_grants_nothing_and_is_not_acknowledged(farrier, google_play, state):
    google_play.set_purchase("token-1", state=state)

    assert get_error(verify_token(farrier)) == (422, "receipt_expired")
    assert get_plan(farrier) == ("trial", None)
    assert not google_play.is_acknowledged("token-1")


def test_a_granted_purchase_is_acknowledged(subscriber, google_play):
    assert google_play.is_acknowledged("token-1")


def test_a_failed_acknowledgement_keeps_the_entitlement_and_is_retried(farrier, google_play, context, clock):
    google_play.set_purchase("token-1")
    google_play.status_overrides["acknowledge"] = 503
    assert verify_token(farrier).status_code == 200
    google_play.status_overrides.clear()
    clock.advance(hours=6)

    recheck_play_subscriptions(context)

    assert google_play.is_acknowledged("token-1")


def test_an_unknown_token_is_invalid(farrier):
    assert get_error(verify_token(farrier)) == (422, "invalid_receipt")


def test_a_purchase_of_another_product_is_invalid(farrier, google_play):
    google_play.set_purchase("token-1", product_id="other")

    assert get_error(verify_token(farrier)) == (422, "invalid_receipt")


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a b", "a" * 2001], ids=lambda token: token[:5])
def test_a_token_that_is_not_one_path_segment_is_not_sent(farrier, google_play, token):
    assert get_error(verify_token(farrier, token)) == (422, "invalid_receipt")
    assert google_play.requested_tokens == []


@pytest.mark.parametrize(("endpoint", "status_code"), [("token", 400), ("get", 403), ("get", 500), ("get", 200)])
def test_a_failure_at_google_is_reported_as_retryable(farrier, google_play, endpoint, status_code):
    google_play.status_overrides[endpoint] = status_code

    assert get_error(verify_token(farrier)) == (503, "store_unavailable")


def test_a_replacement_token_serves_only_the_account_of_the_linked_token(subscriber, other_farrier, google_play):
    google_play.set_purchase("token-2", "2028-03-01T09:00:00Z", linkedPurchaseToken="token-1")

    assert get_error(verify_token(other_farrier, "token-2")) == (409, "receipt_in_use")
    assert get_plan(subscriber) == ("active", "2028-03-01T09:00:00.000Z")


def test_a_replaced_token_grants_nothing(farrier, other_farrier, google_play):
    google_play.set_purchase("token-1")
    google_play.set_purchase("token-2", linkedPurchaseToken="token-1")
    verify_token(farrier, "token-2")

    assert get_error(verify_token(other_farrier, "token-1")) == (422, "receipt_expired")


def test_the_job_picks_up_a_renewal(subscriber, google_play, context, clock):
    clock.advance(days=30, minutes=-20)
    recheck_play_subscriptions(context)
    google_play.set_purchase("token-1", "2027-04-30T09:00:00Z")
    clock.advance(minutes=15)

    recheck_play_subscriptions(context)

    assert get_plan(subscriber) == ("active", "2027-04-30T09:00:00.000Z")


def test_the_job_picks_up_a_refund_and_keeps_its_first_date(subscriber, google_play, context, clock):
    google_play.set_purchase("token-1", state="EXPIRED")

    for _ in range(2):
        clock.advance(days=10)
        recheck_play_subscriptions(context)

    assert get_plan(subscriber) == ("expired", "2027-03-11T09:00:00.000Z")


def test_the_job_keeps_the_entitlement_while_google_is_unavailable(subscriber, google_play, context, clock):
    google_play.status_overrides["get"] = 503
    clock.advance(days=20)

    recheck_play_subscriptions(context)

    assert get_plan(subscriber) == ("active", FIRST_EXPIRY)


@pytest.mark.parametrize("elapsed_hours", [5, 90 * 24])
def test_the_job_skips_a_token_that_was_just_checked_or_expired_long_ago(
    subscriber, google_play, context, clock, elapsed_hours
):
    clock.advance(hours=elapsed_hours)

    recheck_play_subscriptions(context)

    assert google_play.requested_tokens == ["token-1"]
