import datetime as dt

import pytest

from tests.support.imports import build_workbook, list_problems, preview_file


def preview_cell(header, text, **options):
    return preview_file(f'Client,Horse,{header}\nJo,Ace,"{text}"\n', **options)


def get_horse(preview):
    return preview.clients[0].horses[0]


@pytest.mark.parametrize(
    "text",
    ["6", "6.0", "6w", "6 wks", "6 Weeks", "6 weekly", "6-weekly", "every 6-7 weeks", "6/52", "six weeks", "42 days"],
)
def test_an_interval_is_read_in_weeks(text):
    assert get_horse(preview_cell("Interval", text)).interval_weeks == 6


@pytest.mark.parametrize(("text", "expected_weeks"), [("1.5 months", 6), ("2,5 months", 10), ("6.5 weeks", 6)])
def test_an_interval_may_have_a_fraction(text, expected_weeks):
    assert get_horse(preview_cell("Interval", text)).interval_weeks == expected_weeks


@pytest.mark.parametrize(
    ("header", "text"),
    [
        ("Interval (months)", "2"),
        ("Cycle in months", "2"),
        ("Interval (days)", "56"),
        ("Interval (weeks or months)", "8"),
    ],
)
def test_a_header_gives_the_unit_of_a_bare_interval(header, text):
    assert get_horse(preview_cell(header, text)).interval_weeks == 8


@pytest.mark.parametrize(
    ("interval_text", "due_text", "expected_weeks"), [("", "8 March", 5), ("6", "8 March", 6), ("", "1/1/2027", 7)]
)
def test_a_missing_interval_is_the_time_from_last_shod_to_due(interval_text, due_text, expected_weeks):
    preview = preview_file(f"Client,Horse,Weeks,Last shod,Due\nJo,Ace,{interval_text},1 February,{due_text}")
    assert get_horse(preview).interval_weeks == expected_weeks


@pytest.mark.parametrize("text", ["when she rings", "0", "52", "6 years"])
def test_an_invalid_interval_is_reported_kept_in_the_notes_and_replaced_by_the_default(text):
    preview = preview_cell("Interval", text)
    assert (get_horse(preview).interval_weeks, get_horse(preview).notes) == (7, f"Interval: {text}")
    assert list_problems(preview) == [(2, "invalid_value")]


@pytest.mark.parametrize(
    "text",
    [
        *("03/04/2026", "3/4/26", "3.4.26", "03-04-2026", "2026-04-03", "2026/4/3", "20260403", "03/04/2026 00:00"),
        *("3 April 2026", "3rd Apr 26", "03-Apr-26", "April 3, 2026", "Fri 3rd April", "3/4", "46115", "46115.5"),
    ],
)
def test_a_date_is_read_however_it_is_spelled(text):
    assert get_horse(preview_cell("Last shod", text)).last_shod_date == dt.date(2026, 4, 3)


@pytest.mark.parametrize("text", ["31/02/2026", "April 2026", "6", "spring", "Monday", "1/1/1900", "9" * 30])
def test_an_invalid_date_is_reported_and_gives_no_due_date(text):
    preview = preview_cell("Last shod", text)
    assert (get_horse(preview).last_shod_date, list_problems(preview)) == (None, [(2, "invalid_value")])


def test_a_future_date_is_reported_and_kept_in_the_notes():
    preview = preview_cell("Last shod", "2 March 2027")
    assert (get_horse(preview).last_shod_date, get_horse(preview).notes) == (None, "Last shod: 2 March 2027")
    assert list_problems(preview) == [(2, "future_date")]


@pytest.mark.parametrize(("region_code", "expected_date"), [("GB", dt.date(2026, 4, 3)), ("US", dt.date(2026, 3, 4))])
def test_an_ambiguous_date_follows_the_region_and_is_spelled_out(region_code, expected_date):
    preview = preview_cell("Last shod", "03/04/2026", region_code=region_code)
    assert get_horse(preview).last_shod_date == expected_date
    assert (preview.ambiguous_date.text, preview.ambiguous_date.date) == ("03/04/2026", expected_date)


def test_the_request_overrides_the_date_order():
    preview = preview_cell("Last shod", "03/04/2026", date_order="monthFirst")
    assert get_horse(preview).last_shod_date == dt.date(2026, 3, 4)


def test_several_month_first_dates_settle_the_order_of_the_file():
    preview = preview_file("Client,Horse,Last shod\nJo,Ace,03/04/2026\nJo,Pip,12/25/2026\nJo,Rio,11/30/2026\n")
    assert get_horse(preview).last_shod_date == dt.date(2026, 3, 4)


def test_one_month_first_date_is_reported_and_leaves_the_order_alone():
    preview = preview_file("Client,Horse,Last shod\nJo,Ace,03/04/2026\nJo,Pip,12/25/2026\n")
    assert get_horse(preview).last_shod_date == dt.date(2026, 4, 3)
    assert list_problems(preview) == [(3, "opposite_date_order")]


def test_a_due_date_alone_gives_the_date_one_interval_earlier():
    assert get_horse(preview_cell("Next due", "15 March")).last_shod_date == dt.date(2027, 1, 25)


def test_a_range_that_excel_turned_into_a_date_is_not_read_as_an_interval():
    content = build_workbook(Sheet=[["Client", "Horse", "Weeks"], ["Jo", "Ace", dt.date(2026, 7, 6)]])
    assert list_problems(preview_file(content)) == [(2, "invalid_value")]


@pytest.mark.parametrize(
    "text",
    [
        *("07700 900123", "7700900123", "7700900123.0", "447700900123", "+44 (0)7700 900123", "0044 7700 900123"),
        *("'07700900123", "07700 900123 (mum)", "01632 960123 or 07700 900123", "01632 960123 07700 900123"),
    ],
)
def test_a_mobile_is_read_however_it_is_typed(text):
    assert preview_cell("Phone", text).clients[0].phone == "+447700900123"


@pytest.mark.parametrize(("text", "code"), [("7.7009E+09", "rounded_phone"), ("ask at yard", "invalid_value")])
def test_an_unusable_phone_is_reported(text, code):
    preview = preview_cell("Phone", text)
    assert (preview.clients[0].phone, list_problems(preview)) == (None, [(2, code)])


@pytest.mark.parametrize(
    ("text", "expected_parts"),
    [
        ("Orchard Yard, Church Lane, Malvern, WR14 1AA", ("Orchard Yard", "Church Lane", "Malvern", "WR14 1AA")),
        ("Orchard Yard\nMalvern wr14 1aa\nUK", ("Orchard Yard", None, "Malvern", "WR14 1AA")),
        ("Orchard Yard, Malvern, Worcs", ("Orchard Yard", None, "Malvern", "")),
        ("12 Elm Road, Ocala, FL 34470", ("12 Elm Road", None, "Ocala", "FL 34470")),
        ("Orchard Yard", ("Orchard Yard", None, "", "")),
    ],
)
def test_one_address_cell_is_split(text, expected_parts):
    [client] = preview_cell("Address", text).clients
    assert (client.address_line1, client.address_line2, client.town, client.postcode) == expected_parts


@pytest.mark.parametrize(("text", "expected"), [("Yes", (True, True)), ("n", (False, True)), ("", (False, False))])
def test_a_client_is_opted_in_only_when_the_file_says_so(text, expected):
    [client] = preview_cell("Reminders", text).clients
    assert (client.reminders_opt_in, client.has_reminder_choice) == expected


def test_long_text_is_shortened_and_kept_whole_in_the_notes():
    preview = preview_cell("Breed", "x" * 300)
    assert (get_horse(preview).breed, get_horse(preview).notes) == ("x" * 200, "x" * 300)
    assert list_problems(preview) == [(2, "text_too_long")]


def test_long_notes_are_cut_and_reported():
    preview = preview_cell("Notes", "x" * 10_001)
    assert (len(get_horse(preview).notes), list_problems(preview)) == (10_000, [(2, "text_too_long")])
