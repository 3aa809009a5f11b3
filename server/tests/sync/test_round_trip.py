import pytest

from pritchel.sync.entities import ENTITIES_BY_NAME

TEXT = 'Zoë\'s "cob" 🐴\n\\ %s; DROP TABLE horses'


@pytest.mark.parametrize(
    ("entity", "parent_field", "fields"),
    [
        ("client", None, {"notes": TEXT, "addressLine1": "1 Forge Lane"}),
        ("horse", "clientId", {"ageYears": 9, "ageRecordedOn": "2026-05-01"}),
        ("shoeConfig", "horseId", {"size": '5 1/4"'}),
        ("appointment", "clientId", {"horseIds": ["0b9f3c52-6f0e-4c58-9d0a-3d1f6f1f2a10"]}),
        (
            "visit",
            "horseId",
            {
                "shoesUsed": [
                    {"hoof": "LF", "type": "steel", "size": "2", "pads": True, "studs": 2, "clips": 1, "notes": TEXT}
                ]
            },
        ),
        (
            "photo",
            "horseId",
            {
                "tags": ["crack"],
                "markup": [{"tool": "text", "colour": "red", "points": [{"x": 0.25, "y": 1}], "text": TEXT}],
            },
        ),
        ("loadoutItem", None, {"label": "Steel 2 × 8"}),
    ],
)
def test_pull_returns_the_record_that_push_acknowledged(farrier, entity, parent_field, fields):
    client = farrier.create("client")
    parent_ids = {"clientId": client["id"], "horseId": farrier.create("horse", clientId=client["id"])["id"]}
    parent = {parent_field: parent_ids[parent_field]} if parent_field else {}

    record = farrier.create(entity, **fields, **parent)

    assert fields.items() <= record.items()
    assert farrier.get_record(ENTITIES_BY_NAME[entity].collection_name, record["id"]) == record


def test_settings_edit_is_returned_with_the_account_fields(farrier):
    record = farrier.update("settings", farrier.get_record("settings", farrier.id), equipment=["Anvil"])

    assert (record["equipment"], record["email"]) == (["Anvil"], "sam@example.com")
    assert farrier.list_records("settings") == [record]


def test_instants_are_normalised_to_utc_milliseconds(farrier):
    photo = farrier.create("photo", takenAt="2027-03-01T09:30:00.123456+01:00")

    assert farrier.get_record("photos", photo["id"])["takenAt"] == "2027-03-01T08:30:00.123Z"
