"""Turns an uploaded file into rows of text, or refuses it with a code that names the cause."""

import csv
import datetime as dt
import math
import re
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass, field
from io import BytesIO, StringIO
from itertools import islice
from typing import NamedTuple
from zipfile import ZipFile

import charset_normalizer
from openpyxl import load_workbook
from openpyxl.worksheet._read_only import ReadOnlyWorksheet

from pritchel.errors import ApiError, build_payload_too_large_error
from pritchel.exports.cells import IMPORTABLE_FILE_NAME, unescape_text
from pritchel.imports.headers import count_recognized_fields
from pritchel.imports.schemas import MAX_COLUMN_COUNT, ImportProblem

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNPACKED_BYTES = 25 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_WORKSHEET_ROW_NUMBER = 1_048_576
HEADER_SEARCH_ROW_COUNT = 20
MAX_NUL_FRACTION = 0.01

_DELIMITERS = ",;\t|"
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_REFUSED_SIGNATURES = {
    # A workbook with a password has the same container as .xls.
    "legacy_workbook": rb"\xd0\xcf\x11\xe0",
    "pdf_file": rb"%PDF",
    "image_file": rb"\xff\xd8\xff|\x89PNG|....ftyp",
    "vcard_file": rb"(?:\xef\xbb\xbf)?BEGIN:VCARD",
    "unsupported_file": rb"(?i)(?:\xef\xbb\xbf)?\s*(?:<\?xml|<!doctype|<html|<table|\{\\rtf)",
}
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\u200b\ufeff]")


class SheetRow(NamedTuple):
    number: int
    cells: list[str]


@dataclass
class Sheet:
    rows: list[SheetRow]
    """Excludes empty rows."""
    name: str | None = None
    all_names: list[str] = field(default_factory=list)
    problems: list[ImportProblem] = field(default_factory=list)


def build_refusal(code: str, message: str) -> ApiError:
    return ApiError(422, code, message)


def enforce_text_limit(character_count: int) -> None:
    """Bound the text of a small file that uses a long value many times."""
    if character_count > MAX_UNPACKED_BYTES:
        raise build_refusal("unpacked_too_large", f"The sheet expands to over {MAX_UNPACKED_BYTES} characters.")


def read_sheet(content: bytes, sheet_name: str | None) -> Sheet:
    if len(content) > MAX_FILE_BYTES:
        raise build_payload_too_large_error("file", MAX_FILE_BYTES)
    for code, signature in _REFUSED_SIGNATURES.items():
        if re.match(signature, content, re.DOTALL):
            raise build_refusal(code, "The file is neither CSV nor .xlsx.")
    if not content.startswith(b"PK\x03\x04"):
        return _read_csv(content)
    try:
        return _read_archive(content, sheet_name)
    except ApiError:
        raise
    # zipfile and openpyxl raise many unrelated exception types for a malformed file.
    except Exception as error:
        raise build_refusal("damaged_file", f"Reading the archive raised {type(error).__name__}.") from error


def _read_archive(content: bytes, sheet_name: str | None) -> Sheet:
    with ZipFile(BytesIO(content)) as archive:
        # zipfile never returns more than an entry's declared size.
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise build_refusal("unpacked_too_large", f"The archive unpacks to over {MAX_UNPACKED_BYTES} bytes.")
        if IMPORTABLE_FILE_NAME in archive.namelist():
            return _read_csv(archive.read(IMPORTABLE_FILE_NAME))
        if "xl/workbook.xml" not in archive.namelist():
            raise build_refusal("unsupported_file", "The archive is neither .xlsx nor an export.")
    return _read_workbook(content, sheet_name)


def _read_workbook(content: bytes, sheet_name: str | None) -> Sheet:
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)) as workbook:
        worksheets = {
            worksheet.title: worksheet
            for worksheet in workbook.worksheets
            if isinstance(worksheet, ReadOnlyWorksheet) and worksheet.sheet_state == "visible"
        }
        scores = {name: _score_rows(_iterate_worksheet(worksheet)) for name, worksheet in worksheets.items()}
        names = [name for name, score in scores.items() if score > (0, 0)]
        if not names:
            return Sheet([])
        name = sheet_name if sheet_name in names else max(names, key=lambda name: scores[name][0])
        return Sheet(_collect_rows(_iterate_worksheet(worksheets[name])), name, names)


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
            yield from _build_row(number, [_format_value(value) for value in values[:cell_count]])


def _format_value(value: object) -> str:
    if isinstance(value, dt.datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value).replace("_x000D_", "")


def _read_csv(content: bytes) -> Sheet:
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=_ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    # Almost any bytes decode as cp1252, so it applies only to a file that is not valid Unicode.
    text = str(min(matches, key=lambda match: match.encoding == "cp1252", default=""))
    if not matches or text.count("\x00") > len(text) * MAX_NUL_FRACTION:
        raise build_refusal("unsupported_file", f"The file is not text in one of the encodings {_ENCODINGS}.")
    delimiter = max(_DELIMITERS, key=lambda delimiter: _score_rows(_iterate_csv(text, delimiter, [])))
    problems: list[ImportProblem] = []
    return Sheet(_collect_rows(_iterate_csv(text, delimiter, problems)), problems=problems)


def _iterate_csv(text: str, delimiter: str, problems: list[ImportProblem]) -> Iterator[SheetRow]:
    """Stop at malformed quoting and append it to `problems`. A lenient reader would merge the later rows silently."""
    reader = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True)
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            if any(cells):
                yield from _build_row(number, cells)
    except csv.Error:
        problems.append(ImportProblem(row_number=number + 1, code="unclosed_quote"))


def _build_row(number: int, cells: Sequence[str]) -> list[SheetRow]:
    """Return the cleaned row, or no row if it is blank."""
    if any(cells[MAX_COLUMN_COUNT:]):
        raise build_refusal("too_many_columns", f"Row {number} has over {MAX_COLUMN_COUNT} columns.")
    cleaned_cells = [
        cell and unescape_text(_INVISIBLE_CHARACTERS.sub("", cell).replace("\r\n", "\n").strip())
        for cell in cells[:MAX_COLUMN_COUNT]
    ]
    return [SheetRow(number, cleaned_cells)] if any(cleaned_cells) else []


def _score_rows(rows: Iterable[SheetRow]) -> tuple[int, int]:
    """Return the highest count of recognised headers in one of the first rows, and the cell count of those rows."""
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    header_count = max((count_recognized_fields(row.cells) for row in first_rows), default=0)
    return header_count, sum(len(row.cells) for row in first_rows)


def _collect_rows(rows: Iterable[SheetRow]) -> list[SheetRow]:
    """Stop as soon as the count of data rows is certain to exceed `MAX_ROW_COUNT`."""
    return list(islice(rows, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))
