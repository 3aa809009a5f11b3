import pytest
from jose import jwt
from sqlalchemy import select

from pritchel.auth.cleanup import delete_expired_auth_rows
from pritchel.auth.models import AuthSession
from tests.support.device import log_in


def get_pull_status(device):
    return device.request("GET", "/sync/pull").status_code


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}, {"Authorization": "Basic abc"}])
def test_request_without_a_valid_token_is_unauthenticated(api, headers):
    response = api.get("/sync/pull", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_token_signed_with_another_secret_is_refused(farrier):
    farrier.token = jwt.encode(jwt.get_unverified_claims(farrier.token), "another secret")

    assert get_pull_status(farrier) == 401


def test_logout_revokes_only_its_own_session(api, clock, farrier):
    other_device = log_in(api, clock, farrier.email)

    assert farrier.request("POST", "/auth/logout").status_code == 204
    assert (get_pull_status(farrier), get_pull_status(other_device)) == (401, 200)


def test_use_extends_a_session(clock, farrier):
    clock.advance(days=89)
    farrier.pull()
    clock.advance(days=89)

    assert get_pull_status(farrier) == 200


def test_session_expires_after_ninety_days_without_use(clock, farrier):
    clock.advance(days=90)

    assert get_pull_status(farrier) == 401


def test_cleanup_deletes_only_expired_sessions(context, clock, farrier, other_farrier):
    clock.advance(days=45)
    farrier.pull()
    clock.advance(days=45)

    delete_expired_auth_rows(context)

    with context.database() as session:
        assert [str(farrier_id) for farrier_id in session.scalars(select(AuthSession.farrier_id))] == [farrier.id]
