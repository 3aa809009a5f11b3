from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from typer.testing import CliRunner

from pritchel.billing.entitlements import grant_entitlement
from pritchel.cli import cli
from tests.support.billing import get_plan, verify_receipt


@pytest.fixture
def grant_days(context, farrier, clock):
    def grant_days(day_count):
        with context.database.begin() as session:
            grant_entitlement(session, UUID(farrier.id), timedelta(days=day_count), clock.now())

    return grant_days


def test_a_grant_to_a_lapsed_account_starts_now(farrier, grant_days, clock):
    clock.advance(days=20)

    grant_days(10)

    assert get_plan(farrier) == ("active", "2027-03-31T09:00:00.000Z")


def test_grants_extend_the_trial_and_each_other(farrier, grant_days):
    grant_days(10)
    grant_days(5)

    assert get_plan(farrier) == ("active", "2027-03-30T09:00:00.000Z")


def test_a_shorter_purchase_does_not_shorten_a_grant(farrier, grant_days, app_store):
    grant_days(47)

    verify_receipt(farrier, app_store.sign_transaction())

    assert get_plan(farrier) == ("active", "2027-05-01T09:00:00.000Z")


def test_the_command_grants_by_email(farrier, database_url):
    result = CliRunner().invoke(cli, ["grant", "Sam@example.com", "--days", "30"], env={"DATABASE_URL": database_url})

    entitlement, expires_at = get_plan(farrier)
    assert entitlement == "active"
    assert datetime.fromisoformat(expires_at) > datetime.now(UTC) + timedelta(days=29)
    assert result.output == f"Sam@example.com is entitled until {expires_at}.\n"


def test_the_command_names_an_unknown_email(settings, database_url):
    result = CliRunner().invoke(cli, ["grant", "jo@example.com", "--days", "30"], env={"DATABASE_URL": database_url})

    assert (result.exit_code, result.output) == (1, "No account has the email jo@example.com.\n")
