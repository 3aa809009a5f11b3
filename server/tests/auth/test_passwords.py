import pytest

from tests.support.device import PASSWORD, build_sign_up_body, log_in, sign_up


def post_login(api, email, password):
    return api.post("/auth/login", json={"email": email, "password": password})


def change_password(device, current_password, new_password="a new password"):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return device.request("PUT", "/account/password", json=body)


def test_sign_up_starts_a_fourteen_day_trial(api):
    farrier = api.post("/auth/signup", json=build_sign_up_body("sam@example.com")).json()["farrier"]

    assert (farrier["entitlement"], farrier["trialEndsAt"]) == ("trial", "2027-03-15T09:00:00.000Z")


def test_sign_up_returns_the_settings_record_that_pull_returns(api, clock):
    response = api.post("/auth/signup", json=build_sign_up_body("sam@example.com"))

    assert log_in(api, clock, "sam@example.com").list_records("settings") == [response.json()["farrier"]]


def test_sign_up_refuses_a_taken_email_in_any_case(api, farrier):
    response = api.post("/auth/signup", json=build_sign_up_body("SAM@Example.com"))

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "sam"),
        ("password", "7 chars"),
        ("password", "é" * 37),
        ("password", "with\x00nul byte"),
        ("displayName", "x" * 201),
        ("timeZone", "Europe/Ludlow"),
        ("regionCode", "Britain"),
    ],
)
def test_sign_up_names_the_invalid_field(api, field, value):
    response = api.post("/auth/signup", json=build_sign_up_body("sam@example.com") | {field: value})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"body.{field}: ")


def test_login_ignores_the_case_and_outer_spaces_of_the_email(api, clock, farrier):
    assert log_in(api, clock, " Sam@EXAMPLE.com ").id == farrier.id


def test_login_answers_alike_for_a_wrong_password_and_an_unknown_email(api, farrier):
    wrong_password = post_login(api, farrier.email, "wrong password")
    unknown_email = post_login(api, "nobody@example.com", PASSWORD)

    assert (wrong_password.status_code, wrong_password.json()["code"]) == (401, "invalid_credentials")
    assert (unknown_email.status_code, unknown_email.json()) == (401, wrong_password.json())


def test_login_refuses_a_password_that_only_starts_with_the_right_72_bytes(api, clock):
    sign_up(api, clock, "sam@example.com", password="x" * 72)

    assert post_login(api, "sam@example.com", "x" * 73).status_code == 401


def test_password_change_replaces_the_password(api, farrier):
    assert change_password(farrier, PASSWORD).status_code == 204

    assert post_login(api, farrier.email, PASSWORD).status_code == 401
    assert post_login(api, farrier.email, "a new password").status_code == 200


def test_password_change_revokes_only_the_other_sessions(api, clock, farrier):
    other_device = log_in(api, clock, farrier.email)

    change_password(farrier, PASSWORD)

    assert other_device.request("GET", "/sync/pull").status_code == 401
    assert farrier.request("GET", "/sync/pull").status_code == 200


@pytest.mark.parametrize("current_password", ["wrong password", None])
def test_password_change_requires_the_current_password(farrier, current_password):
    response = change_password(farrier, current_password)

    assert (response.status_code, response.json()["code"]) == (403, "wrong_password")
