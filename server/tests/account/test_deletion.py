import pytest
from sqlalchemy import func, select

from pritchel.database import Base
from tests.support.billing import get_error
from tests.support.device import PASSWORD, log_in, sign_up


def delete_account(device, password=PASSWORD):
    return device.request("POST", "/account/delete", json={"password": password})


def create_practice(device):
    client = device.create("client")
    horse = device.create("horse", clientId=client["id"])
    device.create("shoeConfig", horseId=horse["id"])
    device.create("appointment", clientId=client["id"], horseIds=[horse["id"]])
    device.delete("visit", device.create("visit", horseId=horse["id"]))
    device.create("photo")
    device.create("loadoutItem")


def write_photo_file(settings, device):
    path = settings.photo_directory / device.id / "photo.jpg"
    path.parent.mkdir(parents=True)
    path.write_bytes(b"photo")
    return path


def test_deletion_leaves_no_rows_other_than_hashed_rate_limit_counters(farrier, engine):
    create_practice(farrier)

    assert delete_account(farrier).status_code == 204

    with engine.connect() as connection:
        row_counts = {
            name: connection.scalar(select(func.count()).select_from(table))
            for name, table in Base.metadata.tables.items()
        }
    assert [name for name, row_count in row_counts.items() if row_count] == ["rate_limit_counters"]


def test_every_table_of_account_data_cascades_from_the_account():
    independent_tables = [
        name
        for name, table in Base.metadata.tables.items()
        if not any(key.ondelete == "CASCADE" for key in table.foreign_keys)
    ]

    assert sorted(independent_tables) == [
        "farriers",
        "rate_limit_counters",
        "store_subscriptions",
        "store_transactions",
    ]


def test_deletion_removes_the_photo_files(farrier, settings):
    path = write_photo_file(settings, farrier)

    delete_account(farrier)

    assert not path.parent.exists()


def test_deletion_ends_every_session(farrier, api, clock):
    second_device = log_in(api, clock, farrier.email)

    delete_account(farrier)

    assert [device.request("GET", "/sync/pull").status_code for device in (farrier, second_device)] == [401, 401]


def test_deletion_leaves_other_accounts_alone(farrier, other_farrier, settings):
    create_practice(other_farrier)
    path = write_photo_file(settings, other_farrier)
    expected_changes = other_farrier.pull()["changes"]

    delete_account(farrier)

    assert other_farrier.pull()["changes"] == expected_changes
    assert path.exists()


@pytest.mark.parametrize("password", [None, "not the password"])
def test_deletion_requires_the_password(farrier, password):
    farrier.create("client")

    assert get_error(delete_account(farrier, password)) == (403, "wrong_password")
    assert len(farrier.list_records("clients")) == 1


def test_the_email_can_start_an_empty_account_afterwards(farrier, api, clock):
    create_practice(farrier)
    delete_account(farrier)

    assert sign_up(api, clock, farrier.email).list_records("clients") == []
