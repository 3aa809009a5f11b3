"""Reads the horses of one row."""

import datetime as dt
import re

from pritchel.imports.dates import DateParser, list_possible_orders
from pritchel.imports.headers import normalize_header
from pritchel.imports.rows import Cell, Row
from pritchel.imports.schemas import ImportedHorse, ImportField
from pritchel.imports.values import parse_age_years, parse_boolean, parse_interval_weeks

_PLURAL_HEADERS = {"horses", "horse s", "horse names", "horses names", "horse name s"}
_NAME_SEPARATOR = re.compile(r"[,;/&+\n]|\band\b")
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

    interval_weeks = row.read_value("intervalWeeks", _parse_interval_cell, notes) or default_interval_weeks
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
    return parse_interval_weeks(cell.text, default_unit="d" if "day" in cell.header.lower() else "w")


def _read_last_shod_date(row: Row, dates: DateParser, interval_weeks: int, notes: list[str]) -> dt.date | None:
    """Return the latest past date. A row with only a due date gives the date one interval before it."""
    past_dates = []
    for cell in row.list_cells("lastShodDate") or row.list_cells("nextDueDate"):
        is_due_date = cell.field == "nextDueDate"
        date = dates.parse_date(cell.text, dates.today + _DUE_DATE_LOOKAHEAD * is_due_date)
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
