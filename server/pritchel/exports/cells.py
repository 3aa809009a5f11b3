"""Writes values as CSV cells that a spreadsheet does not reinterpret, and reads such text back."""

import datetime as dt
import re

IMPORTABLE_FILE_NAME = "clients-and-horses.csv"

# Matches a formula, or text that would become a number, date or boolean, such as the shoe sizes "00" and "5 1/4".
# Leading apostrophes are part of the match, so that escaping is reversible.
_REINTERPRETED_TEXT = re.compile(
    r"'*(?:[\t\r]|\s*[-=+@＝＋－＠]|(?:[£$€(.]?\d[\d\s.,/:%e()+-]*|true|false)\Z)", re.IGNORECASE
)


def escape_text(text: str) -> str:
    return f"'{text}" if _REINTERPRETED_TEXT.match(text) else text


def unescape_text(text: str) -> str:
    return text[1:] if text.startswith("'") and _REINTERPRETED_TEXT.match(text) else text


def format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, str):
        return escape_text(value)
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, dt.datetime):
        return value.strftime("%Y-%m-%d %H:%M")
    return str(value)
