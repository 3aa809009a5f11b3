"""A data row addressed by field, which reports its own problems."""

import re
from collections.abc import Callable, Sequence
from typing import NamedTuple, TypeVar

from pritchel.imports.headers import is_notes_header
from pritchel.imports.schemas import ImportColumn, ImportField, ImportProblem, ProblemCode
from pritchel.imports.sheets import SheetRow
from pritchel.imports.values import collapse_whitespace
from pritchel.schemas import MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH

MAX_QUOTED_LENGTH = 60

_PLACEHOLDER = re.compile(r"[-–—?]+|n/?a|#n/a|none|null|never|unknown|tb[ac]", re.IGNORECASE)
# Free text is imported as it is, so that an export reads back unchanged.
_PARSED_FIELDS = {"mobile", "phone", "email", "address", "intervalWeeks", "lastShodDate", "nextDueDate", "ageYears"}

ValueT = TypeVar("ValueT")


class Cell(NamedTuple):
    field: ImportField
    header: str
    text: str

    def format_note(self) -> str:
        return self.text if is_notes_header(self.header) else f"{self.header}: {self.text}"


def abbreviate_text(text: str) -> str:
    line = collapse_whitespace(text)
    return line if len(line) <= MAX_QUOTED_LENGTH else f"{line[:MAX_QUOTED_LENGTH].rstrip()}…"


def truncate_text(text: str, max_length: int) -> str:
    """Count UTF-16 code units, as the app's forms do."""
    return text.encode("utf-16-le")[: max_length * 2].decode("utf-16-le", errors="ignore")


class Row:
    def __init__(self, sheet_row: SheetRow, columns: Sequence[ImportColumn], problems: list[ImportProblem]) -> None:
        self.number = sheet_row.number
        self.summary = ", ".join(filter(None, sheet_row.cells))
        self._problems = problems
        self._cells: dict[ImportField, list[Cell]] = {}
        for column, text in zip(columns, sheet_row.cells, strict=False):
            if text and column.field and not (column.field in _PARSED_FIELDS and _PLACEHOLDER.fullmatch(text)):
                self._cells.setdefault(column.field, []).append(Cell(column.field, column.header, text))

    def list_cells(self, field: ImportField) -> list[Cell]:
        """Return the cells that have a value, in column order."""
        return self._cells.get(field, [])

    def list_notes(self, field: ImportField) -> list[str]:
        """Return the farrier's own notes first, then the other cells labelled with their headers."""
        cells = sorted(self.list_cells(field), key=lambda cell: not is_notes_header(cell.header))
        return [cell.format_note() for cell in cells]

    def get_text(self, field: ImportField) -> str:
        return " ".join(cell.text for cell in self.list_cells(field))

    def read_value(self, field: ImportField, parse: Callable[[Cell], ValueT | None], notes: list[str]) -> ValueT | None:
        """Return the first value that `parse` accepts. The cells that it rejects before that go to `notes`."""
        for cell in self.list_cells(field):
            if (value := parse(cell)) is not None:
                return value
            self.reject_cell("invalid_value", cell, notes)
        return None

    def fit_line(self, field: ImportField, text: str, notes: list[str]) -> str:
        """Return `text` as one line of short text. If that truncates it, the whole text goes to `notes`."""
        line = collapse_whitespace(text) if re.search(r"[\n\t\u00a0]", text) else text
        fitted_line = truncate_text(line, MAX_SHORT_TEXT_LENGTH)
        if fitted_line != line:
            self.report_problem("text_too_long", Cell(field, "", line))
            notes.append(line)
        return fitted_line

    def fit_notes(self, field: ImportField, notes: Sequence[str]) -> str:
        text = "\n".join(dict.fromkeys(notes))
        fitted_text = truncate_text(text, MAX_NOTES_LENGTH)
        if fitted_text != text:
            self.report_problem("text_too_long", Cell(field, "", text))
        return fitted_text

    def report_problem(self, code: ProblemCode, cell: Cell | None = None) -> None:
        field, text = (cell.field, cell.text) if cell else (None, self.summary)
        self._problems.append(
            ImportProblem(row_number=self.number, code=code, field=field, value=abbreviate_text(text))
        )

    def reject_cell(self, code: ProblemCode, cell: Cell, notes: list[str]) -> None:
        """Report `cell` and keep its text in `notes`."""
        self.report_problem(code, cell)
        notes.append(cell.format_note())
