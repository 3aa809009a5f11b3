import pytest
from fastapi.testclient import TestClient

from pritchel.app import create_app
from tests.support.device import PASSWORD


@pytest.fixture
def settings(settings):
    limits = {
        "sign_in_limit_per_email": 2,
        "sign_in_limit_per_ip": 6,
        "code_request_limit_per_email": 2,
        "code_request_daily_limit_per_email": 3,
        "code_request_limit_per_ip": 3,
    }
    return settings.model_copy(update=limits)


def post_login(api, email, password="wrong password"):
    return api.post("/auth/login", json={"email": email, "password": password})


def post_code_request(api, email):
    return api.post("/auth/code/request", json={"email": email})


@pytest.mark.parametrize("email", ["sam@example.com", "nobody@example.com"])
def test_failed_logins_are_limited_per_email(api, farrier, email):
    post_login(api, email)
    post_login(api, email)

    response = post_login(api, email, PASSWORD)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"


def test_login_limit_ends_with_its_window(api, clock, farrier):
    for _ in range(3):
        post_login(api, farrier.email)
    clock.advance(minutes=15)

    assert post_login(api, farrier.email, PASSWORD).status_code == 200


def test_successful_logins_do_not_count_against_the_email(api, farrier):
    assert [post_login(api, farrier.email, PASSWORD).status_code for _ in range(3)] == [200, 200, 200]


def test_logins_are_limited_per_ip_address(api):
    statuses = [post_login(api, f"farrier{index}@example.com").status_code for index in range(7)]

    assert statuses == [401] * 6 + [429]


def test_code_requests_are_limited_per_email(api, farrier):
    assert [post_code_request(api, farrier.email).status_code for _ in range(3)] == [204, 204, 429]


def test_code_requests_are_limited_per_ip_address(api):
    statuses = [post_code_request(api, f"farrier{index}@example.com").status_code for index in range(4)]

    assert statuses == [204, 204, 204, 429]


def test_limits_are_shared_between_app_instances(api, settings, adapters):
    post_login(api, "sam@example.com")
    post_login(api, "sam@example.com")

    with TestClient(create_app(settings, adapters)) as second_api:
        assert post_login(second_api, "sam@example.com").status_code == 429


def test_code_requests_are_limited_per_email_per_day(api, clock, farrier):
    for _ in range(3):
        post_code_request(api, farrier.email)
        clock.advance(hours=1)

    assert post_code_request(api, farrier.email).status_code == 429


@pytest.mark.parametrize(("host_prefix", "expected_status"), [("2001:db8::", 429), ("::ffff:192.0.2.", 204)])
def test_only_ipv6_addresses_in_one_network_share_a_limit(app, host_prefix, expected_status):
    clients = [TestClient(app, client=(f"{host_prefix}{index}", 50000)) for index in range(4)]

    responses = [post_code_request(client, f"farrier{index}@example.com") for index, client in enumerate(clients)]

    assert responses[-1].status_code == expected_status
