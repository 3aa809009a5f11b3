"""Reads one sheet of an .xlsx workbook."""

import datetime as dt
from collections.abc import Iterator
from contextlib import closing
from io import BytesIO

from openpyxl import load_workbook
from openpyxl.worksheet._read_only import ReadOnlyWorksheet

from pritchel.imports.schemas import MAX_COLUMN_COUNT
from pritchel.imports.sheets import (
    Sheet,
    SheetRow,
    build_refusal,
    build_row,
    collect_rows,
    enforce_text_limit,
    score_rows,
)

MAX_WORKSHEET_ROW_NUMBER = 1_048_576


def read_workbook(content: bytes, sheet_name: str | None) -> Sheet:
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)) as workbook:
        worksheets = {
            worksheet.title: worksheet
            for worksheet in workbook.worksheets
            if isinstance(worksheet, ReadOnlyWorksheet) and worksheet.sheet_state == "visible"
        }
        scores = {name: score_rows(_iterate_worksheet(worksheet)) for name, worksheet in worksheets.items()}
        names = [name for name, score in scores.items() if score > (0, 0)]
        if not names:
            return Sheet([])
        name = sheet_name if sheet_name in names else max(names, key=lambda name: scores[name][0])
        return Sheet(collect_rows(_iterate_worksheet(worksheets[name])), name, names)


def _iterate_worksheet(worksheet: ReadOnlyWorksheet) -> Iterator[SheetRow]:
    # Some programs store dimensions that are smaller than the data.
    worksheet.reset_dimensions()
    character_count = 0
    for number, values in enumerate(worksheet.iter_rows(max_col=MAX_COLUMN_COUNT + 1, values_only=True), start=1):
        # openpyxl yields an empty row for each number that the file skips.
        if number > MAX_WORKSHEET_ROW_NUMBER:
            raise build_refusal("damaged_file", f"A row number exceeds the .xlsx maximum, {MAX_WORKSHEET_ROW_NUMBER}.")
        if values.count(None) < len(values):
            character_count += sum(len(value) for value in values if isinstance(value, str))
            enforce_text_limit(character_count)
            cell_count = max(index for index, value in enumerate(values) if value is not None) + 1
            yield from build_row(number, [_format_value(value) for value in values[:cell_count]])


def _format_value(value: object) -> str:
    if isinstance(value, dt.datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value).replace("_x000D_", "")
