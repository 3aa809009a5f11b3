from uuid import UUID, uuid4

import pytest
from sqlalchemy import event

from pritchel.sync.changes import update_server_fields
from pritchel.sync.models import Appointment


def test_replay_changes_nothing(farrier):
    op = farrier.build_create_op("client")
    [first_result] = farrier.push(op)
    edited_client = farrier.update("client", first_result["record"], town="Hereford")
    cursor = farrier.pull()["cursor"]

    [result] = farrier.push(op)

    assert (result["status"], result["record"]) == ("applied", edited_client)
    assert farrier.pull()["cursor"] == cursor


def test_op_repeated_within_a_batch_applies_once(farrier):
    op = farrier.build_create_op("client")

    first_result, second_result = farrier.push(op, op)

    assert first_result == second_result
    assert len(farrier.list_records("clients")) == 1


def test_one_invalid_op_among_500_is_rejected_alone(farrier):
    ops = [farrier.build_create_op("client", name="" if index == 250 else "Jo") for index in range(500)]

    results = farrier.push(*ops)

    assert [index for index, result in enumerate(results) if result["status"] != "applied"] == [250]
    assert len(farrier.list_records("clients")) == 499


@pytest.mark.parametrize(
    "override", [{"entity": "saddle"}, {"op": "merge"}, {"entityId": "7"}, {"createdAt": "today"}, {"payload": None}]
)
def test_op_with_an_invalid_envelope_is_rejected_alone(farrier, override):
    results = farrier.push(farrier.build_create_op("client") | override, farrier.build_create_op("client"))

    assert [(result["status"], result["code"]) for result in results] == [
        ("rejected", "invalid_payload"),
        ("applied", None),
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", None), ("notes", "a\x00b"), ("notes", "x" * 10_001), ("phone", "07700 900123")],
    ids=["blank", "null", "nul", "too_long", "not_e164"],
)
def test_rejection_names_the_field_and_returns_the_stored_record(farrier, field, value):
    client = farrier.create("client")

    [result] = farrier.push(farrier.build_update_op("client", client, **{field: value}))

    assert (result["code"], result["record"]) == ("invalid_payload", client)
    assert result["message"].startswith(f"{field}: ")


def test_push_of_501_ops_is_refused(farrier):
    response = farrier.request("POST", "/sync/push", json={"ops": [farrier.build_create_op("client")] * 501})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_omitted_field_keeps_its_stored_value_and_unknown_field_is_ignored(farrier):
    client = farrier.create("client", notes="Gate code 1234")
    op = farrier.build_update_op("client", client) | {"payload": {"town": "Hereford", "starSign": "Leo"}}

    [result] = farrier.push(op)

    assert (result["record"]["town"], result["record"]["notes"]) == ("Hereford", "Gate code 1234")


def test_record_with_an_unknown_parent_is_rejected_and_can_be_retried(farrier):
    client_op = farrier.build_create_op("client")
    horse_op = farrier.build_create_op("horse", clientId=client_op["entityId"])

    [rejection] = farrier.push(horse_op)
    [_, retry] = farrier.push(client_op, horse_op)

    assert (rejection["status"], rejection["code"], retry["status"]) == ("rejected", "parent_missing", "applied")


def test_photo_with_an_unknown_parent_becomes_unassigned(farrier, records):
    [result] = farrier.push(farrier.build_create_op("photo", horseId=records.horse["id"], visitId=str(uuid4())))

    assert (result["status"], result["code"]) == ("applied", "parent_missing")
    assert (result["record"]["horseId"], result["record"]["visitId"]) == (None, None)


def test_delete_of_an_unknown_record_is_applied(farrier):
    [result] = farrier.push(farrier.build_delete_op("client", {"id": str(uuid4()), "versionId": None}))

    assert (result["status"], result["record"]) == ("applied", None)


def test_settings_cannot_be_deleted_or_duplicated(farrier):
    settings = farrier.get_record("settings", farrier.id)
    duplicate_op = farrier.build_update_op("settings", settings | {"id": str(uuid4()), "versionId": None})

    results = farrier.push(farrier.build_delete_op("settings", settings), duplicate_op)

    assert [result["code"] for result in results] == ["invalid_payload", "invalid_payload"]


def test_payload_cannot_set_the_entitlement(farrier):
    settings = farrier.get_record("settings", farrier.id)

    record = farrier.update("settings", settings, entitlement="active", entitlementExpiresAt="2099-01-01T00:00:00.000Z")

    assert (record["entitlement"], record["entitlementExpiresAt"]) == ("trial", None)


def test_server_field_is_pulled_and_survives_an_edit_that_did_not_see_it(farrier, context, records):
    cursor = farrier.pull()["cursor"]
    with context.database.begin() as session:
        appointment_id = UUID(records.appointment["id"])
        update_server_fields(session, Appointment, UUID(farrier.id), appointment_id, reminder_status="sent")

    assert farrier.pull(cursor)["changes"]["appointments"] == [records.appointment | {"reminderStatus": "sent"}]
    assert farrier.update("appointment", records.appointment, notes="Bring pads")["reminderStatus"] == "sent"
    assert farrier.list_records("syncConflicts") == []


def test_statement_count_does_not_grow_with_the_batch(farrier, context):
    statements = []
    event.listen(context.engine, "before_cursor_execute", lambda *arguments: statements.append(arguments[2]))

    def count_push_statements(client_count):
        clients = [
            result["record"]
            for result in farrier.push(*(farrier.build_create_op("client") for _ in range(client_count)))
        ]
        statements.clear()
        horse_results = farrier.push(*(farrier.build_create_op("horse", clientId=client["id"]) for client in clients))
        farrier.push(*(farrier.build_delete_op("client", client) for client in clients))
        assert len(horse_results) == client_count
        return len(statements)

    assert count_push_statements(100) == count_push_statements(1)
