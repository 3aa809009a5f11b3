import csv
import datetime as dt
from io import StringIO
from typing import get_args

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pritchel.imports.headers import detect_fields
from pritchel.imports.schemas import ImportField
from pritchel.sync.payloads import HorsePayload
from tests.support.imports import build_workbook, list_horse_names, list_problems, preview_file


@pytest.mark.parametrize(
    ("headers", "expected_fields"),
    [
        (["Owner's Name", "Tel. No", "HORSE NAME"], ["clientName", "phone", "horseName"]),
        (["customer_name", "lastShod", "Cycle (wks)"], ["clientName", "lastShodDate", "intervalWeeks"]),
        (["Name", "Owner", "Last shod/trimmed"], ["horseName", "clientName", "lastShodDate"]),
        (["Name", "Horse/Pony", "Yard"], ["clientName", "horseName", "addressLine1"]),
        (["Yard", "Pony", "Paid"], ["clientName", "horseName", None]),
        (["Name", "Surname", "Notes"], ["firstName", "lastName", "clientNotes"]),
    ],
)
def test_headers_are_recognised(headers, expected_fields):
    assert detect_fields(headers) == expected_fields


def test_chosen_fields_replace_the_detected_ones():
    preview = preview_file("Client,Horse\nAce,Jo\n", fields=["horseName", "clientName"])
    assert list_horse_names(preview) == [("Jo", ["Ace"])]


def test_a_file_with_no_headers_offers_its_columns_and_keeps_its_first_row():
    preview = preview_file("Jo,Ace\nSam,Pip\n")
    assert [(column.header, column.field, column.samples) for column in preview.columns] == [
        ("Column A", None, ["Jo", "Sam"]),
        ("Column B", None, ["Ace", "Pip"]),
    ]


def test_the_sheet_with_the_most_headers_is_read_unless_another_is_chosen():
    content = build_workbook(
        Prices=[["Item", "Price"], ["Trim", 35]],
        North=[["Client", "Horse", "Phone"], ["Jo", "Ace"]],
        South=[["Client", "Horse"], ["Sam", "Pip"]],
        Blank=[],
    )
    assert (preview_file(content).sheet_name, preview_file(content).sheet_names) == (
        "North",
        ["Prices", "North", "South"],
    )
    assert list_horse_names(preview_file(content, sheet_name="South")) == [("Sam", ["Pip"])]


def test_rows_merge_whatever_their_case_and_order():
    preview = preview_file("Client,Horse\nJo O'Hara,Ace\nSam,Pip\nJO  O’HARA,Rio\nditto,Dot\n")
    assert list_horse_names(preview) == [("Jo O'Hara", ["Ace", "Rio", "Dot"]), ("Sam", ["Pip"])]


def test_a_plural_header_splits_its_cell_into_horses():
    assert list_horse_names(preview_file('Client,Horses\nJo,"Ace, Pip & Rio"\n')) == [("Jo", ["Ace", "Pip", "Rio"])]


def test_namesakes_with_different_mobiles_stay_separate():
    preview = preview_file("Client,Phone,Horse\nJo,07700 900001,Ace\nJo,07700 900002,Pip\n")
    assert list_horse_names(preview) == [("Jo", ["Ace"]), ("Jo", ["Pip"])]
    assert list_problems(preview) == [(3, "duplicate_client_name")]


def test_a_mobile_on_a_later_row_replaces_a_landline():
    [client] = preview_file("Client,Phone,Horse\nJo,01632 960001,Ace\nJo,07700 900002,Pip\n").clients
    assert (client.phone, client.notes) == ("+447700900002", "Other phone: 01632 960001")


def test_a_second_address_is_reported_and_kept_in_the_notes():
    preview = preview_file("Client,Address,Horse\nJo,Hill Top,Ace\nJo,Moor Farm,Pip\n")
    assert (preview.clients[0].address_line1, preview.clients[0].notes) == ("Hill Top", "Other address: Moor Farm")
    assert list_problems(preview) == [(3, "conflicting_value")]


def test_a_repeated_horse_keeps_its_latest_date():
    preview = preview_file("Client,Horse,Last shod\nJo,Ace,2026-11-01\nJo,ace,2026-12-13\n")
    assert [horse.last_shod_date for horse in preview.clients[0].horses] == [dt.date(2026, 12, 13)]
    assert list_problems(preview) == [(3, "duplicate_horse")]


@pytest.mark.parametrize(
    ("row", "code"),
    [
        (",07700 900002,Pip,", "missing_client"),
        ("-----,,,", "missing_client"),
        ("Total,,12,", "total_row"),
        ("Sam,,,6", "missing_horse"),
        ("Price, Sam,,Pip,6", "extra_cells"),
        ('Sam,,"Pip,6\nAl,,Rio,6', "unclosed_quote"),
    ],
)
def test_a_doubtful_row_is_reported_with_its_spreadsheet_row_number(row, code):
    preview = preview_file(f'My list\nClient,Phone,Horse,Weeks\n\nJo,07700 900001,"Ace\nof Spades",6\n{row}\n')
    assert list_problems(preview)[0] == (5, code)


@settings(max_examples=60, deadline=None)
@given(
    fields=st.lists(st.sampled_from(get_args(ImportField)), min_size=5, max_size=5),
    rows=st.lists(
        st.lists(st.text(st.characters(codec="utf-8", exclude_characters="\0")), min_size=7, max_size=7), max_size=4
    ),
)
def test_arbitrary_cells_give_records_that_sync_accepts(fields, rows):
    output = StringIO()
    csv.writer(output).writerows([["Client", "Horse"], ["Jo", "Ace"], *rows])
    preview = preview_file(output.getvalue().encode("utf-8-sig"), fields=["clientName", "horseName", *fields])
    for horse in (horse for client in preview.clients for horse in client.horses):
        assert HorsePayload(client_id="0" * 32, **horse.model_dump()).name == horse.name
