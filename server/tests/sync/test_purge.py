import pytest

from pritchel.sync.purge import purge_all_tombstones


@pytest.fixture
def purge_after(api, context, clock, farrier):
    body = {"email": farrier.email, "trialEndsAt": "2030-01-01T00:00:00.000Z"}
    api.post("/dev/entitlement", json=body).raise_for_status()

    def advance_and_purge(days):
        clock.advance(days=days)
        purge_all_tombstones(context)

    return advance_and_purge


@pytest.mark.parametrize(("days", "expected_count"), [(30, 1), (31, 0)])
def test_tombstones_are_kept_for_thirty_days(farrier, records, purge_after, days, expected_count):
    farrier.delete("horse", records.horse)

    purge_after(days)

    assert len(farrier.list_records("visits")) == expected_count
    assert farrier.list_records("clients") == [records.client]


def test_photo_storage_failure_keeps_only_that_owners_tombstones(farrier, other_farrier, settings, purge_after):
    farrier.delete("photo", farrier.create("photo"))
    other_farrier.delete("client", other_farrier.create("client"))
    settings.photo_directory.rmdir()

    purge_after(31)

    assert (len(farrier.list_records("photos")), other_farrier.list_records("clients")) == (1, [])


def test_cursor_that_missed_a_purged_tombstone_is_expired(farrier, records, purge_after):
    cursor = farrier.pull()["cursor"]
    farrier.delete("visit", records.visit)
    purge_after(31)

    response = farrier.request("GET", "/sync/pull", params={"since": cursor})

    assert (response.status_code, response.json()["code"]) == (410, "cursor_expired")


def test_cursor_that_passed_a_purged_tombstone_stays_valid(farrier, records, purge_after):
    first_cursor = farrier.pull()["cursor"]
    farrier.delete("visit", records.visit)
    cursor = farrier.pull(first_cursor)["cursor"]
    purge_after(31)

    assert farrier.pull(cursor)["cursor"] == cursor


def test_full_pull_finishes_when_a_purge_runs_between_its_pages(farrier, purge_after):
    for _ in range(5):
        farrier.push(*(farrier.build_create_op("client") for _ in range(500)))
    farrier.delete("client", farrier.create("client"))
    first_page = farrier.pull()
    purge_after(31)

    last_page = farrier.pull(first_page["cursor"])

    assert (len(last_page["changes"]["clients"]), last_page["hasMore"]) == (500, False)


def test_edit_of_a_purged_record_is_rejected(farrier, records, purge_after):
    farrier.delete("client", records.client)
    purge_after(31)

    [result] = farrier.push(farrier.build_update_op("client", records.client))

    assert (result["status"], result["code"], result["record"]) == ("rejected", "record_purged", None)


def test_replayed_create_does_not_resurrect_a_purged_record(farrier, purge_after):
    op = farrier.build_create_op("client")
    farrier.delete("client", farrier.push(op)[0]["record"])
    purge_after(31)

    farrier.push(op)

    assert farrier.list_records("clients") == []


def test_dev_route_ages_and_purges_tombstones(api, farrier, records):
    farrier.delete("client", records.client)

    api.post("/dev/purge", json={"email": farrier.email, "days": 31})

    assert farrier.list_records("clients") == []
