"""The rows of text that every file format is read into, and their limits."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import NamedTuple

from pritchel.errors import ApiError
from pritchel.exports.cells import unescape_text
from pritchel.imports.headers import count_recognized_fields
from pritchel.imports.schemas import MAX_COLUMN_COUNT, ImportProblem

MAX_UNPACKED_BYTES = 25 * 1024 * 1024
MAX_ROW_COUNT = 10_000
HEADER_SEARCH_ROW_COUNT = 20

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


def build_row(number: int, cells: Sequence[str]) -> list[SheetRow]:
    """Return the cleaned row, or no row if it is blank."""
    if any(cells[MAX_COLUMN_COUNT:]):
        raise build_refusal("too_many_columns", f"Row {number} has over {MAX_COLUMN_COUNT} columns.")
    cleaned_cells = [
        cell and unescape_text(_INVISIBLE_CHARACTERS.sub("", cell).replace("\r\n", "\n").strip())
        for cell in cells[:MAX_COLUMN_COUNT]
    ]
    return [SheetRow(number, cleaned_cells)] if any(cleaned_cells) else []


def score_rows(rows: Iterable[SheetRow]) -> tuple[int, int]:
    """Return the highest count of recognised headers in one of the first rows, and the cell count of those rows."""
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    header_count = max((count_recognized_fields(row.cells) for row in first_rows), default=0)
    return header_count, sum(len(row.cells) for row in first_rows)


def collect_rows(rows: Iterable[SheetRow]) -> list[SheetRow]:
    """Stop as soon as the count of data rows is certain to exceed `MAX_ROW_COUNT`."""
    return list(islice(rows, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))
