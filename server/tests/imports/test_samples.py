import csv
import datetime as dt
from io import StringIO

import pytest

from tests.support.imports import SAMPLE_DIRECTORY, list_horse_names, preview_file, preview_sample

OWN_SHEET = (SAMPLE_DIRECTORY / "own-sheet.csv").read_text()
HEADER, BODY = OWN_SHEET.split("\n", 1)


def change_delimiter(delimiter):
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows(csv.reader(StringIO(OWN_SHEET)))
    return output.getvalue()


def list_contacts(preview):
    return [
        (client.name, client.phone, client.email, client.address_line1, client.town, client.postcode)
        for client in preview.clients
    ]


def test_the_rows_of_each_client_are_merged():
    preview = preview_sample("own-sheet.csv")
    assert list_horse_names(preview) == [
        ("Hannah Price", ["Bramble", "Otto", "Tilly"]),
        ("Zoë Carmichael", ["Éclair"]),
        ("Ben Ellis", ["Rio", "Dot"]),
        ("Siân O’Neill", ["Captain"]),
    ]
    assert preview.problems == []


def test_a_horse_takes_its_interval_date_and_labelled_notes():
    horse = preview_sample("own-sheet.csv").clients[0].horses[0]
    assert (horse.interval_weeks, horse.last_shod_date) == (6, dt.date(2026, 11, 3))
    assert horse.notes == "Watch the left fore\nShoes: Steel 2"


def test_a_workbook_reads_like_its_csv_file():
    assert preview_sample("own-sheet.xlsx").clients == preview_sample("own-sheet.csv").clients


VARIANTS = {
    "semicolons": change_delimiter(";"),
    "tabs": change_delimiter("\t"),
    "separator_line": "sep=;\n" + change_delimiter(";"),
    "byte_order_mark": OWN_SHEET.encode("utf-8-sig"),
    "windows_1252": OWN_SHEET.encode("cp1252"),
    "utf_16": change_delimiter("\t").encode("utf-16"),
    "stray_nul": OWN_SHEET.replace("Bramble", "Bram\0ble"),
    "crlf": OWN_SHEET.replace("\n", "\r\n"),
    "cr": OWN_SHEET.replace("\n", "\r"),
    "upper_case_headers": f"{HEADER.upper().replace('SHOES', 'Shoes')}\n{BODY}",
    "title": f"Horses\nClient list, autumn\n\n{OWN_SHEET}",
    "empty_rows": f"{HEADER}\n\n,,,,,,,\n{BODY}\n\n",
    "repeated_header": OWN_SHEET.replace("Siân", f"{HEADER}\nSiân"),
}


@pytest.mark.parametrize("name", VARIANTS)
def test_a_variant_reads_like_the_clean_file(name):
    preview = preview_file(VARIANTS[name])
    assert (preview.clients, preview.problems) == (preview_sample("own-sheet.csv").clients, [])


@pytest.mark.parametrize("name", ["google-contacts.csv", "outlook-contacts.csv"])
def test_a_contacts_export_gives_names_mobiles_and_home_addresses(name):
    preview = preview_sample(name)
    assert list_contacts(preview) == [
        ("Hannah Price", "+447700900101", "hannah@example.com", "Orchard Yard", "Malvern", "WR14 1AA"),
        ("Zoë Carmichael", "+447700900102", "zoe@example.com", "", "", ""),
        ("Moor Farm Livery", "+441632960105", None, "Moor Lane", "Ledbury", "HR8 2AB"),
    ]
    assert preview.clients[0].notes == "Two in the top field\nOther phone: 01632 960101"
    assert preview.problems == []


def test_an_older_google_export_prefers_the_number_labelled_mobile():
    content = (
        "Name,Given Name,Family Name,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value\n"
        "Dr Ann Lee,Ann,Lee,Home,(202) 555-0143,Mobile,(202) 555-0144\n"
    )
    [client] = preview_file(content, region_code="US").clients
    assert (client.name, client.phone) == ("Dr Ann Lee", "+12025550144")


def test_utf_8_that_looks_unlikely_is_still_read_as_utf_8():
    content = (SAMPLE_DIRECTORY / "google-contacts.csv").read_text().replace("Ask for Jo", "典害焕袋" * 8)
    assert preview_file(content).clients[2].notes == "典害焕袋" * 8
