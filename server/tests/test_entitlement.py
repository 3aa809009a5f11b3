import pytest

from pritchel.auth.dependencies import EntitledFarrier


@pytest.fixture
def app(app):
    @app.post("/paid-action", status_code=204)
    def run_paid_action(_farrier: EntitledFarrier) -> None:
        pass

    return app


@pytest.fixture
def subscribe(api, farrier):
    def subscribe_until(expires_at):
        body = {"email": farrier.email, "trialEndsAt": "2027-01-01T00:00:00.000Z", "entitlementExpiresAt": expires_at}
        api.post("/dev/entitlement", json=body).raise_for_status()

    return subscribe_until


@pytest.mark.parametrize(("days", "expected_status"), [(13, 204), (14, 402)])
def test_paid_route_is_open_until_the_trial_ends(farrier, clock, days, expected_status):
    clock.advance(days=days)

    assert farrier.request("POST", "/paid-action").status_code == expected_status


def test_paid_route_has_no_grace_period(farrier, subscribe):
    subscribe("2027-03-01T09:00:00.000Z")

    assert farrier.request("POST", "/paid-action").json()["code"] == "subscription_required"


def test_lapsed_farrier_pushes_only_the_work_saved_during_the_trial(farrier, clock):
    op_during_trial = farrier.build_create_op("client")
    clock.advance(days=14)

    results = farrier.push(op_during_trial, farrier.build_create_op("client"))

    assert [result["code"] for result in results] == [None, "subscription_required"]


@pytest.mark.parametrize(("days", "expected_status"), [(6, "applied"), (7, "rejected")])
def test_push_accepts_work_saved_within_seven_days_of_a_subscriptions_expiry(
    farrier, clock, subscribe, days, expected_status
):
    subscribe("2027-03-01T09:00:00.000Z")
    clock.advance(days=days)

    assert farrier.push(farrier.build_create_op("client"))[0]["status"] == expected_status


def test_rejected_op_applies_after_subscribing(farrier, clock, subscribe):
    clock.advance(days=20)
    op = farrier.build_create_op("client")
    farrier.push(op)
    subscribe("2027-04-21T09:00:00.000Z")

    assert farrier.push(op)[0]["status"] == "applied"


def test_lapsed_farrier_can_pull(farrier, clock):
    clock.advance(days=14)

    assert farrier.get_record("settings", farrier.id)["entitlement"] == "expired"


def test_entitlement_change_is_pulled_with_the_same_version(farrier, subscribe):
    page = farrier.pull()
    subscribe("2027-04-01T09:00:00.000Z")

    [settings] = farrier.pull(page["cursor"])["changes"]["settings"]

    assert (settings["entitlement"], settings["versionId"]) == ("active", page["changes"]["settings"][0]["versionId"])
