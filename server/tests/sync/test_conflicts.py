"""Two ops that are built from the same record stand for two devices that edited it offline."""

import pytest


def list_replaced_values(farrier, field):
    return [conflict["replacedPayload"][field] for conflict in farrier.list_records("syncConflicts")]


def build_follow_up_op(farrier, op, **fields):
    """Build the same device's next edit, made before `op` was acknowledged."""
    return farrier.build_update_op(
        op["entity"], op["payload"] | {"id": op["entityId"], "versionId": op["id"]}, **fields
    )


@pytest.fixture
def client(farrier, clock):
    client = farrier.create("client", notes="original")
    clock.advance(minutes=1)
    return client


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_later_edit_wins_and_the_earlier_is_kept(farrier, clock, client, arrival_order):
    earlier_op = farrier.build_update_op("client", client, notes="earlier")
    clock.advance(hours=1)
    ops = [earlier_op, farrier.build_update_op("client", client, notes="later")]

    for index in arrival_order:
        farrier.push(ops[index])

    assert farrier.get_record("clients", client["id"])["notes"] == "later"
    assert list_replaced_values(farrier, "notes") == ["earlier"]


def test_greater_op_id_wins_a_tie(farrier, client):
    ops = [farrier.build_update_op("client", client, notes=notes) for notes in ("a", "b")]
    lesser_op, greater_op = sorted(ops, key=lambda op: op["id"])

    assert [result["status"] for result in farrier.push(greater_op, lesser_op)] == ["applied", "superseded"]


def test_equal_concurrent_edits_make_no_conflict(farrier, client):
    farrier.push(*(farrier.build_update_op("client", client, notes="same") for _ in range(2)))

    assert farrier.list_records("syncConflicts") == []


def test_loadout_ticks_make_no_conflict(farrier):
    item = farrier.create("loadoutItem")

    farrier.push(*(farrier.build_update_op("loadoutItem", item, quantity=quantity) for quantity in (4, 12)))

    assert farrier.list_records("syncConflicts") == []


def test_future_updated_at_is_clamped_without_reordering_a_device(farrier, clock, client):
    clock.advance(days=10)
    first_op = farrier.build_update_op("client", client, notes="first")
    second_op = build_follow_up_op(farrier, first_op, notes="second")
    clock.advance(days=-10)

    [_, result] = farrier.push(first_op, second_op)

    assert (result["record"]["notes"], result["record"]["updatedAt"]) == ("second", "2027-03-01T09:01:00.001Z")


def test_edit_of_the_stored_version_wins_with_a_slow_clock(farrier, clock, client):
    clock.advance(days=-365)
    op = farrier.build_update_op("client", client, notes="slow clock")
    clock.advance(days=365)

    [result] = farrier.push(op)

    assert result["record"]["notes"] == "slow clock"
    assert farrier.list_records("syncConflicts") == []


def test_only_the_last_of_consecutive_losing_edits_is_kept(farrier, clock, client):
    first_op = farrier.build_update_op("client", client, notes="first")
    second_op = build_follow_up_op(farrier, first_op, notes="second")
    clock.advance(hours=1)
    farrier.update("client", client, notes="winner")

    farrier.push(first_op, second_op)

    assert list_replaced_values(farrier, "notes") == ["second"]


def test_replay_of_a_losing_edit_makes_no_second_conflict(farrier, clock, client):
    losing_op = farrier.build_update_op("client", client, notes="loser")
    clock.advance(hours=1)
    farrier.update("client", client, notes="winner")

    assert farrier.push(losing_op) == farrier.push(losing_op)
    assert list_replaced_values(farrier, "notes") == ["loser"]


def test_edit_that_loses_to_a_delete_is_kept(farrier, clock, client):
    edit_op = farrier.build_update_op("client", client, notes="edited")
    clock.advance(hours=1)
    farrier.delete("client", client)

    [result] = farrier.push(edit_op)

    assert (result["status"], result["record"]["deleted"]) == ("superseded", True)
    assert list_replaced_values(farrier, "notes") == ["edited"]


def test_edit_is_kept_when_a_device_that_did_not_see_it_deletes_and_restores(farrier, clock, client):
    farrier.update("client", client, notes="unseen")
    clock.advance(hours=1)
    delete_op = farrier.build_delete_op("client", client)

    farrier.push(delete_op, farrier.build_update_op("client", client | {"versionId": delete_op["id"]}))

    assert list_replaced_values(farrier, "notes") == ["unseen"]


def test_delete_that_is_older_than_a_concurrent_edit_is_superseded(farrier, clock, client):
    delete_op = farrier.build_delete_op("client", client)
    clock.advance(hours=1)
    edited_client = farrier.update("client", client, notes="edited")

    [result] = farrier.push(delete_op)

    assert (result["status"], result["record"]) == ("superseded", edited_client)


def test_device_can_dismiss_a_conflict_but_not_edit_it(farrier, client):
    farrier.push(*(farrier.build_update_op("client", client, notes=notes) for notes in ("a", "b")))
    [conflict] = farrier.list_records("syncConflicts")

    edit_result, delete_result = farrier.push(
        farrier.build_update_op("syncConflict", conflict), farrier.build_delete_op("syncConflict", conflict)
    )

    assert (edit_result["code"], delete_result["record"]["deleted"]) == ("invalid_payload", True)
