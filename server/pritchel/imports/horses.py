"""Reads the horses of one row."""

import datetime as dt
import re

from pritchel.imports.dates import DateParser, list_possible_orders
from pritchel.imports.headers import normalize_header
from pritchel.imports.rows import Cell, Row
from pritchel.imports.schemas import ImportedHorse, ImportField
from pritchel.imports.values import convert_to_interval_weeks, parse_age_years, parse_boolean, parse_interval_weeks

_PLURAL_HEADERS = {"horses", "horse s", "horse names", "horses names", "horse name s"}
_NAME_SEPARATOR = re.compile(r"[,;/&+\n]|\band\b")
_UNITS_BY_HEADER_WORD = {"day": "d", "days": "d", "week": "w", "weeks": "w", "wks": "w", "month": "m", "months": "m"}
# A due date with no year may be up to half a year ahead.
_DUE_DATE_LOOKAHEAD = dt.timedelta(weeks=26)


def list_horse_names(row: Row) -> list[str]:
    """Return one name for each horse column, or several for a column with a plural header."""
    names: list[str] = []
    for cell in row.list_cells("horseName"):
        is_plural = normalize_header(cell.header) in _PLURAL_HEADERS
        names += _NAME_SEPARATOR.split(cell.text) if is_plural else [cell.text]
    return [name.strip() for name in names if name.strip()]


def read_horse(row: Row, name: str, dates: DateParser, default_interval_weeks: int) -> ImportedHorse:
    notes = row.list_notes("horseNotes")

    def read_line(field: ImportField) -> str:
        return row.fit_line(field, row.get_text(field), notes)

    def read_date(field: ImportField) -> dt.date | None:
        return row.read_value(field, lambda cell: dates.parse_date(cell.text, dates.today), notes)

    interval_weeks = (
        row.read_value("intervalWeeks", _parse_interval_cell, notes)
        or _derive_interval_weeks(row, dates)
        or default_interval_weeks
    )
    age_years = row.read_value("ageYears", lambda cell: parse_age_years(cell.text), notes)
    return ImportedHorse(
        name=row.fit_line("horseName", name, notes),
        interval_weeks=interval_weeks,
        last_shod_date=_read_last_shod_date(row, dates, interval_weeks, notes),
        breed=read_line("breed") or None,
        age_years=age_years,
        age_recorded_on=None if age_years is None else read_date("ageRecordedOn") or dates.today,
        colour=read_line("colour") or None,
        work_type=read_line("workType") or None,
        handling_warning=read_line("handlingWarning"),
        archived=row.read_value("archived", lambda cell: parse_boolean(cell.text), notes) or False,
        added_on=read_date("addedOn") or dates.today,
        # Last, because the other fields append to `notes`.
        notes=row.fit_notes("horseNotes", notes),
    )


def _parse_interval_cell(cell: Cell) -> int | None:
    header_words = normalize_header(cell.header).split()
    default_unit = next((_UNITS_BY_HEADER_WORD[word] for word in header_words if word in _UNITS_BY_HEADER_WORD), "w")
    return parse_interval_weeks(cell.text, default_unit)


def _derive_interval_weeks(row: Row, dates: DateParser) -> int | None:
    """Return the weeks from the row's last-shod date to its due date, if it has both."""
    last_shod_date, due_date = (
        max(filter(None, (_parse_date_cell(cell, dates) for cell in row.list_cells(field))), default=None)
        for field in ("lastShodDate", "nextDueDate")
    )
    if last_shod_date is None or due_date is None:
        return None
    return convert_to_interval_weeks((due_date - last_shod_date).days)


def _parse_date_cell(cell: Cell, dates: DateParser) -> dt.date | None:
    return dates.parse_date(cell.text, dates.today + _DUE_DATE_LOOKAHEAD * (cell.field == "nextDueDate"))


def _read_last_shod_date(row: Row, dates: DateParser, interval_weeks: int, notes: list[str]) -> dt.date | None:
    """Return the latest past date. A row with only a due date gives the date one interval before it."""
    past_dates = []
    for cell in row.list_cells("lastShodDate") or row.list_cells("nextDueDate"):
        is_due_date = cell.field == "nextDueDate"
        date = _parse_date_cell(cell, dates)
        if date is None:
            row.reject_cell("invalid_value", cell, notes)
            continue
        last_shod_date = date - dt.timedelta(weeks=interval_weeks * is_due_date)
        if last_shod_date > dates.today:
            row.reject_cell("future_date", cell, notes)
            continue
        orders = list_possible_orders(cell.text)
        if orders and dates.order not in orders:
            row.report_problem("opposite_date_order", cell)
        past_dates.append(last_shod_date)
    return max(past_dates, default=None)
