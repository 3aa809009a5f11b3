import pytest


@pytest.fixture
def original_page(farrier, records):
    return farrier.pull()


def test_pull_returns_no_other_accounts_records(original_page, other_farrier):
    changes = other_farrier.pull()["changes"]

    assert [record["id"] for records in changes.values() for record in records] == [other_farrier.id]


def test_reused_record_and_op_ids_create_a_separate_record(farrier, other_farrier, records, original_page):
    reused_ids = {"id": records.client["versionId"], "entityId": records.client["id"]}

    [result] = other_farrier.push(other_farrier.build_create_op("client", name="Someone else") | reused_ids)

    assert (result["status"], result["record"]["name"]) == ("applied", "Someone else")
    assert farrier.pull() == original_page


def test_edit_or_delete_of_another_accounts_record_finds_nothing(farrier, other_farrier, records, original_page):
    results = other_farrier.push(
        other_farrier.build_update_op("client", records.client, name="Someone else"),
        other_farrier.build_delete_op("client", records.client),
        other_farrier.build_update_op("settings", original_page["changes"]["settings"][0], displayName="Someone else"),
    )

    assert [result["record"] for result in results] == [None, None, None]
    assert farrier.pull() == original_page


def test_cascade_from_a_reused_id_stays_in_its_account(farrier, other_farrier, records, original_page):
    [result] = other_farrier.push(other_farrier.build_create_op("client") | {"entityId": records.client["id"]})

    other_farrier.delete("client", result["record"])

    assert farrier.pull() == original_page
    assert other_farrier.list_records("horses") == []


def test_another_accounts_record_cannot_be_a_parent(other_farrier, records):
    [result] = other_farrier.push(other_farrier.build_create_op("visit", horseId=records.horse["id"]))

    assert result["code"] == "parent_missing"
