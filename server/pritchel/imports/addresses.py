"""Builds an address from separate columns, from one cell, or from both."""

import re
from typing import NamedTuple

from pritchel.imports.headers import ADDRESS_PREFIX, normalize_header
from pritchel.imports.rows import Cell, Row
from pritchel.imports.schemas import ImportField

_ADDRESS_FIELDS: list[ImportField] = ["addressLine1", "addressLine2", "address", "town", "postcode"]
# British, Irish and Canadian postcodes, then numeric ones with an optional state.
_TRAILING_POSTCODE = re.compile(
    r"\b(?:(?i:[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d\d [A-Z\d]{4}|[A-Z]\d[A-Z] ?\d[A-Z]\d)"
    r"|(?:[A-Z]{2,3} )?\d{4,5}(?:-\d{4})?)\.?$"
)
_COUNTRY = re.compile(r"uk|gb|united kingdom|england|scotland|wales|(?:northern )?ireland|usa?|united states", re.I)
_COUNTY = re.compile(
    r"(?:(?:north|south|east|west) )?(?:\w+shire|sussex|yorks)|co\.? \w+|county \w+|cornwall|cumbria|devon|dorset|essex"
    r"|fife|kent|norfolk|northumberland|powys|rutland|somerset|suffolk|surrey|berks|bucks|cambs|glos|hants|herts|lancs"
    r"|leics|lincs|notts|oxon|staffs|warks|wilts|worcs",
    re.IGNORECASE,
)


class Address(NamedTuple):
    line1: str = ""
    line2: str = ""
    town: str = ""
    postcode: str = ""


def read_address(row: Row, notes: list[str]) -> Address:
    texts = _read_preferred_texts(row)
    lines = [line.strip() for line in f"{texts['addressLine1']}\n{texts['addressLine2']}".split("\n")]
    lines = lines[:1] + list(filter(None, lines[1:]))
    town, postcode = texts["town"], texts["postcode"]
    # Google repeats the separate columns in a formatted one.
    is_repeated = bool(lines[0] and (town or postcode)) and lines[0] in texts["address"]
    if texts["address"] and not is_repeated:
        parts, town, postcode = _split_address(texts["address"], town, postcode)
        lines = list(dict.fromkeys(filter(None, lines + parts))) or [""]
    return Address(
        row.fit_line("addressLine1", lines[0], notes),
        row.fit_line("addressLine2", ", ".join(lines[1:]), notes),
        row.fit_line("town", town, notes),
        row.fit_line("postcode", postcode, notes),
    )


def _get_prefix(cell: Cell) -> str:
    match = re.match(ADDRESS_PREFIX, normalize_header(cell.header))
    return match[0] if match and match[0] not in ("home ", "address 1 ") else ""


def _read_preferred_texts(row: Row) -> dict[ImportField, str]:
    """Return the parts of one address: the home or first one if the contact has it, and otherwise the next."""
    cells = [(_get_prefix(cell), cell) for field in _ADDRESS_FIELDS for cell in row.list_cells(field)]
    preferred_prefix = min((prefix for prefix, _ in cells), default="")
    return {
        field: "\n".join(
            cell.text.split(":::")[0].strip()
            for prefix, cell in cells
            if cell.field == field and prefix == preferred_prefix
        )
        for field in _ADDRESS_FIELDS
    }


def _split_address(text: str, town: str, postcode: str) -> tuple[list[str], str, str]:
    """Return the street lines, town and postcode. A `town` or `postcode` that is not empty takes precedence."""
    parts = [part.strip() for part in re.split(r"[,;\n]", text) if part.strip()]
    if len(parts) > 1 and _COUNTRY.fullmatch(parts[-1]):
        parts.pop()
    if parts and (match := _TRAILING_POSTCODE.search(parts[-1])):
        postcode = postcode or match[0].rstrip(".").upper()
        parts = list(filter(None, [*parts[:-1], parts[-1][: match.start()].strip()]))
    if len(parts) > 2 and _COUNTY.fullmatch(parts[-1]):
        parts.pop()
    if len(parts) > 1 and parts[-1].casefold() == (town or parts[-1]).casefold():
        last_part = parts.pop()
        town = town or last_part
    return parts, town, postcode
