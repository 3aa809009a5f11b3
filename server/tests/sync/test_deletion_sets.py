import pytest

COLLECTIONS = {"clients", "horses", "shoeConfigs", "appointments", "visits", "photos"}


def list_tombstones(farrier):
    changes = farrier.pull()["changes"]
    return [(collection, record) for collection in changes for record in changes[collection] if record["deleted"]]


def get_deleted_collections(farrier):
    return {collection for collection, _record in list_tombstones(farrier)}


@pytest.mark.parametrize(
    ("entity", "expected_collections"),
    [
        ("client", COLLECTIONS),
        ("horse", {"horses", "shoeConfigs", "visits", "photos"}),
        ("visit", {"visits", "photos"}),
        ("appointment", {"appointments"}),
    ],
)
def test_delete_cascades_into_one_set(farrier, records, entity, expected_collections):
    tombstone = farrier.delete(entity, getattr(records, entity))

    assert get_deleted_collections(farrier) == expected_collections
    assert {record["deletionId"] for _, record in list_tombstones(farrier)} == {tombstone["versionId"]}


def test_cascade_keeps_the_content_and_version_of_descendants(farrier, records):
    deletion_id = farrier.delete("client", records.client)["deletionId"]

    deletion = {"deleted": True, "deletionId": deletion_id, "deletedAt": "2027-03-01T09:00:00.000Z"}
    assert farrier.list_records("visits") == [records.visit | deletion]


def test_cascade_reaches_a_horse_that_was_moved_in_the_same_batch(farrier, records):
    buyer = farrier.create("client")

    farrier.push(
        farrier.build_update_op("horse", records.horse, clientId=buyer["id"]), farrier.build_delete_op("client", buyer)
    )

    assert get_deleted_collections(farrier) == COLLECTIONS - {"appointments"}


def test_cascade_spares_a_horse_that_was_moved_away_in_the_same_batch(farrier, records):
    move_op = farrier.build_update_op("horse", records.horse, clientId=farrier.create("client")["id"])

    farrier.push(move_op, farrier.build_delete_op("client", records.client))

    assert get_deleted_collections(farrier) == {"clients", "appointments"}


def test_restore_leaves_a_separately_deleted_descendant_deleted(farrier, records):
    farrier.delete("visit", records.visit)

    farrier.update("client", farrier.delete("client", records.client))

    assert get_deleted_collections(farrier) == {"visits", "photos"}


def test_later_concurrent_edit_restores_the_whole_set_without_a_conflict(farrier, clock, records):
    farrier.delete("horse", records.horse)
    clock.advance(hours=1)

    farrier.update("horse", records.horse, notes="Thin soles")

    assert list_tombstones(farrier) == []
    assert farrier.list_records("syncConflicts") == []


def test_record_under_a_deleted_parent_joins_its_set_and_restarts_the_retention(farrier, clock, records):
    deletion_id = farrier.delete("client", records.client)["deletionId"]
    clock.advance(days=3)

    [result] = farrier.push(farrier.build_create_op("visit", horseId=records.horse["id"]))

    assert (result["status"], result["code"], result["record"]["deleted"]) == ("applied", "parent_deleted", True)
    assert {(record["deletionId"], record["deletedAt"]) for _, record in list_tombstones(farrier)} == {
        (deletion_id, "2027-03-04T09:00:00.000Z")
    }


def test_restore_revives_records_that_joined_the_set(farrier, records):
    tombstone = farrier.delete("client", records.client)
    visit = farrier.create("visit", horseId=records.horse["id"])
    farrier.create("photo", horseId=records.horse["id"], visitId=visit["id"])

    farrier.update("client", tombstone)

    assert list_tombstones(farrier) == []


def test_moving_a_horse_out_of_a_deleted_client_revives_only_the_horse_and_its_records(farrier, records):
    farrier.delete("client", records.client)

    farrier.update("horse", records.horse, clientId=farrier.create("client")["id"])

    assert get_deleted_collections(farrier) == {"clients", "appointments"}
