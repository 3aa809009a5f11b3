"""Reads delimited text, detecting its encoding and delimiter."""

import csv
import math
from collections.abc import Iterator
from io import StringIO

import charset_normalizer

from pritchel.imports.schemas import ImportProblem
from pritchel.imports.sheets import Sheet, SheetRow, build_refusal, build_row, collect_rows, score_rows

MAX_NUL_FRACTION = 0.01

_DELIMITERS = ",;\t|"
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_csv(content: bytes) -> Sheet:
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=_ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    # Almost any bytes decode as cp1252, so it applies only to a file that is not valid Unicode.
    text = str(min(matches, key=lambda match: match.encoding == "cp1252", default=""))
    if not matches or text.count("\x00") > len(text) * MAX_NUL_FRACTION:
        raise build_refusal("unsupported_file", f"The file is not text in one of the encodings {_ENCODINGS}.")
    delimiter = max(_DELIMITERS, key=lambda delimiter: score_rows(_iterate_csv(text, delimiter, [])))
    problems: list[ImportProblem] = []
    return Sheet(collect_rows(_iterate_csv(text, delimiter, problems)), problems=problems)


def _iterate_csv(text: str, delimiter: str, problems: list[ImportProblem]) -> Iterator[SheetRow]:
    """Stop at malformed quoting and append it to `problems`. A lenient reader would merge the later rows silently."""
    reader = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True)
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            if any(cells):
                yield from build_row(number, cells)
    except csv.Error:
        problems.append(ImportProblem(row_number=number + 1, code="unclosed_quote"))
