import re

import pytest
from sqlalchemy import select

from pritchel.auth.models import SignInCode
from tests.support.device import PASSWORD, create_device, log_in

EMAIL = "sam@example.com"

pytestmark = pytest.mark.usefixtures("farrier")


def request_code(api):
    assert api.post("/auth/code/request", json={"email": EMAIL}).status_code == 204
    return re.search(r"\b\d{6}\b", api.get("/dev/emails", params={"to": EMAIL}).json()[-1]["text"])[0]


def verify_code(api, code, email=EMAIL):
    return api.post("/auth/code/verify", json={"email": email, "code": code})


def sign_in_with_code(api, clock):
    return create_device(api, clock, verify_code(api, request_code(api)))


def set_password_without_current(device):
    return device.request("PUT", "/account/password", json={"currentPassword": None, "newPassword": PASSWORD})


def test_emailed_code_signs_in(api, clock, farrier):
    assert sign_in_with_code(api, clock).id == farrier.id


def test_unknown_email_gets_the_same_response_and_no_email(api):
    response = api.post("/auth/code/request", json={"email": "nobody@example.com"})

    assert response.status_code == 204
    assert api.get("/dev/emails").json() == []


def test_code_is_stored_as_a_hash(api, context):
    request_code(api)

    with context.database() as session:
        assert re.fullmatch("[0-9a-f]{64}", session.scalar(select(SignInCode.code_hash)))


def test_code_works_once(api):
    code = request_code(api)
    verify_code(api, code)

    response = verify_code(api, code)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_code_does_not_sign_in_to_another_account(api, other_farrier):
    assert verify_code(api, request_code(api), other_farrier.email).status_code == 401


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(api, clock, seconds, expected_status):
    code = request_code(api)
    clock.advance(seconds=seconds)

    assert verify_code(api, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_void_after_five_wrong_attempts(api, failure_count, expected_status):
    code = request_code(api)
    for _ in range(failure_count):
        verify_code(api, "wrong")

    assert verify_code(api, code).status_code == expected_status


def test_first_code_sign_in_revokes_the_earlier_sessions_and_password(api, clock, farrier):
    device = sign_in_with_code(api, clock)

    assert farrier.request("GET", "/sync/pull").status_code == 401
    assert api.post("/auth/login", json={"email": EMAIL, "password": PASSWORD}).status_code == 401
    assert device.get_record("settings", farrier.id)["hasPassword"] is False


def test_later_code_sign_in_keeps_the_sessions_and_password(api, clock, farrier):
    first_device = sign_in_with_code(api, clock)
    set_password_without_current(first_device)

    sign_in_with_code(api, clock)

    assert first_device.request("GET", "/sync/pull").status_code == 200
    assert log_in(api, clock, EMAIL).id == farrier.id


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 204), (15, 403)])
def test_code_replaces_a_forgotten_password_for_fifteen_minutes(api, clock, minutes, expected_status):
    set_password_without_current(sign_in_with_code(api, clock))
    device = sign_in_with_code(api, clock)
    clock.advance(minutes=minutes)

    assert set_password_without_current(device).status_code == expected_status
