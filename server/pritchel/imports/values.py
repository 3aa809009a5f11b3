"""Parsers for single cells. Each returns None for text that it cannot read."""

import re

from pritchel.sync.payloads import MAX_AGE_YEARS, MAX_INTERVAL_WEEKS

_NUMBER_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven", "twelve"]
_DAYS_PER_UNIT = {"d": 1, "w": 7, "fortnight": 14, "m": 28}
_INTERVAL = re.compile(
    r"(?:(?:every|each|approx\.?|about|c\.?|~) ?)*"
    r"(?:(?P<count>\d{1,3}(?:[.,]\d+)?)(?:/52| ?(?:-|–|/|to|or) ?\d{1,3})?)?[ -]?"
    r"(?:(?P<unit>d|w|fortnight|m)(?:ays?|eeks?|eekly|ks?|kly|onths?|onthly|ths?|o|s|ly)?\.?)?(?: ?ish| cycle)?"
)
_AGE = re.compile(r"(\d{1,2})(?:[.,]\d+)? ?(?:y|yo|y/o|yrs?|years?)?\.?(?: old)?", re.IGNORECASE)
_EMAIL = re.compile(r"(?<![^\s<>,;:])[^\s<>,;:@]{1,64}@[^\s<>,;:@]{1,130}\.[^\W_]{2,}")
_BOOLEANS = dict.fromkeys(["yes", "y", "true", "1", "on", "ok", "✓", "✔"], True) | dict.fromkeys(
    ["no", "n", "false", "0", "off"], False
)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def build_match_key(text: str) -> str:
    """Return a key that ignores case, spacing, full stops and apostrophes."""
    return re.sub(r"[\s.'’‘]", "", text.casefold())


def parse_interval_weeks(text: str, default_unit: str = "w") -> int | None:
    """Read "6", "6 wks", "42 days" or "monthly". A range such as "every 6-7 weeks" gives its lower bound."""
    words = [str(_NUMBER_WORDS.index(word) + 1) if word in _NUMBER_WORDS else word for word in text.lower().split()]
    match = _INTERVAL.fullmatch(" ".join(words))
    if match is None or not (match["count"] or match["unit"]):
        return None
    unit_count = float((match["count"] or "1").replace(",", "."))
    return convert_to_interval_weeks(int(unit_count * _DAYS_PER_UNIT[match["unit"] or default_unit]))


def convert_to_interval_weeks(day_count: int) -> int | None:
    week_count = round(day_count / 7)
    return week_count if 1 <= week_count <= MAX_INTERVAL_WEEKS else None


def parse_age_years(text: str) -> int | None:
    match = _AGE.fullmatch(text)
    return int(match[1]) if match and int(match[1]) <= MAX_AGE_YEARS else None


def parse_boolean(text: str) -> bool | None:
    return _BOOLEANS.get(text.casefold())


def parse_email(text: str) -> str | None:
    match = _EMAIL.search(text)
    return match[0] if match else None
