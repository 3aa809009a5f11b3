import pytest
from hypothesis import given
from hypothesis import strategies as st

from pritchel.exports.cells import escape_text, unescape_text
from pritchel.sync.entities import ENTITIES
from pritchel.sync.payloads import ClientPayload, HorsePayload
from tests.support.exports import download_archive, download_content, pick_values, read_table
from tests.support.imports import post_preview


@pytest.fixture
def horse(farrier):
    return farrier.create("horse", clientId=farrier.create("client")["id"])


def pick_fields(record, payload_class):
    aliases = [field.alias for field in payload_class.model_fields.values()]
    return {alias: record[alias] for alias in aliases if alias != "clientId"}


def test_every_entity_has_a_table(farrier):
    table_names = {
        "client": "clients.csv",
        "horse": "horses.csv",
        "shoeConfig": "shoes.csv",
        "appointment": "appointments.csv",
        "visit": "visits.csv",
        "photo": "photos.csv",
        "loadoutItem": "loadout.csv",
        "settings": "settings.csv",
        "syncConflict": "replaced-edits.csv",
    }
    assert {table_names[entity.name] for entity in ENTITIES} <= set(download_archive(farrier).namelist())


def test_a_visit_reads_in_words(farrier, horse):
    shoe = {"hoof": "LF", "type": "steel", "size": "2", "pads": True, "studs": 2, "clips": 1}
    farrier.create("visit", horseId=horse["id"], shoesUsed=[shoe])
    [row] = read_table(download_archive(farrier), "visits.csv")
    assert pick_values(row, "Date", "Client", "Horse", "LF work", "LF shoe") == [
        *("2027-03-01", "Jo Hartley", "Ace", "New shoe", "Steel 2, pad, 2 studs, 1 clip")
    ]


def test_an_appointment_is_in_local_time(farrier, horse):
    farrier.create("appointment", clientId=horse["clientId"], horseIds=[horse["id"]], start="2027-06-01T09:00:00.000Z")
    [row] = read_table(download_archive(farrier), "appointments.csv")
    assert pick_values(row, "Start", "Horses", "Status") == ["2027-06-01 10:00", "Ace", "Booked"]


def test_the_due_date_ignores_a_visit_that_keeps_it(farrier, horse):
    farrier.create("visit", horseId=horse["id"], date="2027-02-01")
    farrier.create("visit", horseId=horse["id"], date="2027-02-10", keepsDueDate=True)
    [row] = read_table(download_archive(farrier), "horses.csv")
    assert pick_values(row, "Last shod", "Next due") == ["2027-02-01", "2027-03-15"]


def test_a_replaced_edit_is_exported(farrier, horse, clock):
    farrier.update("horse", horse, notes="Sore on stones")
    clock.advance(minutes=1)
    farrier.update("horse", horse, intervalWeeks=5)
    rows = read_table(download_archive(farrier), "replaced-edits.csv")
    assert ["notes", "Sore on stones"] in [pick_values(row, "Field", "Replaced value") for row in rows]


def test_deleted_records_and_other_accounts_are_left_out(farrier, other_farrier):
    farrier.create("client", name="Kept")
    farrier.delete("client", farrier.create("client", name="Deleted"))
    other_farrier.create("client", name="Other account")
    assert [row["Client"] for row in read_table(download_archive(farrier), "clients.csv")] == ["Kept"]


def test_a_lapsed_farrier_can_export(farrier, horse, clock):
    clock.advance(days=30)
    assert [row["Horse"] for row in read_table(download_archive(farrier), "horses.csv")] == ["Ace"]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-A1", "@SUM(A1)", " =1", "\t=1", "00", "5 1/4", "1e5", "TRUE"])
def test_text_that_a_spreadsheet_would_reinterpret_is_escaped(farrier, horse, text):
    farrier.create("shoeConfig", horseId=horse["id"], size=text)
    assert read_table(download_archive(farrier), "shoes.csv")[0]["Size"] == f"'{text}"


@given(st.text("'=+-0 1a\n"))
def test_escaping_is_reversible(text):
    assert unescape_text(escape_text(text)) == text


def test_exported_clients_and_horses_import_again_unchanged(farrier, other_farrier):
    awkward_fields = {
        "name": '=Zoë, "Z"; O\'Neill',
        "phone": "+12025550143",
        "email": "zoe@example.com",
        "addressLine1": "12",
        "addressLine2": "Moor Lane, Kent",
        "town": "None",
        "postcode": "01234",
        "notes": "- gate code 0042\n'quoted'\n\n🐴",
        "remindersOptIn": False,
    }
    namesake_fields = {"name": "Jo Hartley"}
    clients = [farrier.create("client", **fields) for fields in (awkward_fields, namesake_fields, namesake_fields)]
    horse_fields = {"breed": "Cob", "colour": "Bay", "workType": "Hack", "handlingWarning": "-kicks", "notes": "@home"}
    aged_fields = {"ageYears": 0, "ageRecordedOn": "2025-04-03", "archived": True, "intervalWeeks": 20}
    horses = [
        farrier.create("horse", clientId=clients[0]["id"], name="Salt & Pepper", **fields)
        for fields in (horse_fields, aged_fields)
    ]
    farrier.create("visit", horseId=horses[0]["id"], date="2027-02-03")

    preview = post_preview(other_farrier, download_content(farrier)).json()

    assert preview["problems"] == []
    assert sorted(str(pick_fields(client, ClientPayload)) for client in preview["clients"]) == sorted(
        str(pick_fields(client, ClientPayload)) for client in clients
    )
    assert {
        horse["lastShodDate"]: pick_fields(horse, HorsePayload)
        for client in preview["clients"]
        for horse in client["horses"]
    } == {"2027-02-03": pick_fields(horses[0], HorsePayload), None: pick_fields(horses[1], HorsePayload)}
