import pytest
from typer.testing import CliRunner

from pritchel.cli import cli


@pytest.fixture
def expire_cursors(database_url):
    def run_command():
        assert CliRunner().invoke(cli, ["expire-cursors"], env={"DATABASE_URL": database_url}).exit_code == 0

    return run_command


def test_cursor_from_before_a_restore_is_expired_although_its_sequence_is_in_range(farrier, expire_cursors):
    cursor = farrier.pull()["cursor"]
    expire_cursors()
    farrier.create("client")

    response = farrier.request("GET", "/sync/pull", params={"since": cursor})

    assert (response.status_code, response.json()["code"]) == (410, "database_restored")


def test_cursor_from_after_a_restore_is_valid(farrier, expire_cursors):
    expire_cursors()
    cursor = farrier.pull()["cursor"]
    client = farrier.create("client")

    assert farrier.pull(cursor)["changes"]["clients"] == [client]
