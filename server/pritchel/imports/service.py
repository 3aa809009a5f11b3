"""Builds the preview of a file. It reads and writes no records: the device matches and saves them."""

import datetime as dt
from collections.abc import Sequence
from itertools import zip_longest

from openpyxl.utils import get_column_letter

from pritchel.imports.dates import DateParser, detect_date_order
from pritchel.imports.files import read_sheet
from pritchel.imports.grouping import ClientGrouper
from pritchel.imports.headers import count_recognized_fields, detect_fields
from pritchel.imports.rows import Row, abbreviate_text
from pritchel.imports.schemas import ImportColumn, ImportField, ImportPreview, ImportRequest
from pritchel.imports.sheets import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, SheetRow, build_refusal

SAMPLE_COUNT = 3
_NAME_FIELDS = {"clientName", "firstName", "lastName", "company"}


def build_preview(
    request: ImportRequest, *, region_code: str, default_interval_weeks: int, today: dt.date
) -> ImportPreview:
    sheet = read_sheet(request.content, request.sheet_name)
    header_row = _find_header_row(sheet.rows)
    sheet_rows = [row for row in sheet.rows if header_row is None or row.number > header_row.number]
    if len(sheet_rows) > MAX_ROW_COUNT:
        raise build_refusal("too_many_rows", f"The sheet has over {MAX_ROW_COUNT} data rows.")
    if not sheet_rows and not sheet.problems and len(sheet.all_names) < 2:
        raise build_refusal("empty_file", "The file has no data rows.")
    headers = header_row.cells if header_row else []
    # A printed list repeats its headers on each page.
    sheet_rows = [row for row in sheet_rows if row.cells != headers]
    columns = _build_columns(headers, sheet_rows, request.fields)

    problems = list(sheet.problems)
    has_name_column = any(column.field in _NAME_FIELDS for column in columns)
    rows = [Row(sheet_row, columns, problems) for sheet_row in sheet_rows] if has_name_column else []
    date_texts = (cell.text for row in rows for cell in row.list_cells("lastShodDate") + row.list_cells("nextDueDate"))
    dates = DateParser(request.date_order or detect_date_order(date_texts, region_code), today)
    grouper = ClientGrouper(region_code, default_interval_weeks, dates)
    for row, sheet_row in zip(rows, sheet_rows, strict=False):
        # In a CSV file, an unquoted delimiter moves the later cells out of their columns.
        if sheet.name is None and headers and any(sheet_row.cells[len(headers) :]):
            row.report_problem("extra_cells")
        grouper.add_row(row)
    clients = grouper.build_clients()

    return ImportPreview(
        sheet_names=sheet.all_names,
        sheet_name=sheet.name,
        header_row_number=header_row.number if header_row else None,
        row_count=len(sheet_rows),
        columns=columns,
        ambiguous_date=dates.first_ambiguous_date,
        clients=clients,
        problems=sorted(problems, key=lambda problem: problem.row_number),
    )


def _find_header_row(rows: Sequence[SheetRow]) -> SheetRow | None:
    """Return the early row with the most recognised headers. One alone counts only in the first row."""
    best_row = max(rows[:HEADER_SEARCH_ROW_COUNT], key=lambda row: count_recognized_fields(row.cells), default=None)
    if best_row is None:
        return None
    return best_row if count_recognized_fields(best_row.cells) >= (1 if best_row is rows[0] else 2) else None


def _build_columns(
    headers: list[str], rows: Sequence[SheetRow], chosen_fields: list[ImportField | None] | None
) -> list[ImportColumn]:
    fields = detect_fields(headers) if chosen_fields is None else chosen_fields
    columns = []
    for index, (header, *texts) in enumerate(zip_longest(headers, *(row.cells for row in rows), fillvalue="")):
        samples = list(dict.fromkeys(filter(None, texts)))[:SAMPLE_COUNT]
        columns.append(
            ImportColumn(
                header=abbreviate_text(header) or f"Column {get_column_letter(index + 1)}",
                field=fields[index] if index < len(fields) else None,
                samples=[abbreviate_text(sample) for sample in samples],
            )
        )
    return columns
