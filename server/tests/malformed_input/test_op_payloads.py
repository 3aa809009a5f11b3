from datetime import timedelta

import pytest
from hypothesis import given

from pritchel.schemas import format_instant
from tests.support.malformed_values import (
    JSON_TEXTS,
    add_boundary_examples,
    list_replacements,
    render_json,
    run_seeded,
)

SHOE = {"hoof": "LF", "type": "steel"}
STROKE = {"tool": "text", "colour": "red", "points": [{"x": 0.5, "y": 0.5}], "text": "Crack"}


@pytest.fixture
def records_by_entity(farrier, clock):
    """One record of each entity that a device can write, with an item in each of its lists."""
    client = farrier.create("client")
    horse = farrier.create("horse", clientId=client["id"])
    visit = farrier.create("visit", horseId=horse["id"], shoesUsed=[SHOE])
    start = format_instant(clock.now() + timedelta(days=1))
    return {
        "client": client,
        "horse": horse,
        "visit": visit,
        "shoeConfig": farrier.create("shoeConfig", horseId=horse["id"]),
        "appointment": farrier.create("appointment", clientId=client["id"], horseIds=[horse["id"]], start=start),
        "photo": farrier.create("photo", horseId=horse["id"], visitId=visit["id"], tags=["crack"], markup=[STROKE]),
        "loadoutItem": farrier.create("loadoutItem"),
        "settings": farrier.update("settings", farrier.list_records("settings")[0], equipment=["Anvil"]),
    }


@run_seeded(example_count=3)
@add_boundary_examples
@given(value=JSON_TEXTS)
def test_malformed_payload_field_leaves_the_account_readable(farrier, records_by_entity, value):
    # The ops are concurrent edits of one version, so each accepted value is stored in a record or in a conflict.
    ops = [
        farrier.build_update_op(entity, record) | {"payload": payload}
        for entity, record in records_by_entity.items()
        for payload in list_replacements(record)
    ]
    body = render_json({"ops": ops}, value)

    push = farrier.request("POST", "/sync/push", content=body, headers={"Content-Type": "application/json"})
    later_responses = [
        farrier.request("GET", "/sync/pull"),
        farrier.request("GET", "/exports/archive", params={"photos": True}),
        farrier.request("POST", "/reminders/send", json={"appointmentIds": [records_by_entity["appointment"]["id"]]}),
    ]

    # Only a body that the JSON parser refuses fails as a whole.
    assert push.status_code == 400 or [result["id"] for result in push.json()["results"]] == [op["id"] for op in ops]
    assert [response.status_code for response in later_responses] == [200, 200, 200]
