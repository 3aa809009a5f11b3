"""Renders a reminder exactly as the app previews it. One file of cases tests both implementations."""

import re
from collections.abc import Sequence
from datetime import datetime

PLACEHOLDER_PATTERN = re.compile(r"\{(client|horses|time)\}")

TWELVE_HOUR_REGIONS = frozenset(
    {"AE", "AS", "AU", "BB", "BD", "BH", "BM", "CA", "CO", "EG", "GU", "HK", "IN", "JM", "JO"}
    | {"KW", "MP", "MX", "MY", "NZ", "OM", "PH", "PK", "PR", "QA", "SA", "SG", "TT", "US", "VI"}
)

# One character outside the GSM-7 alphabet would cut a segment from 160 characters to 70.
PLAIN_PUNCTUATION = str.maketrans(
    dict.fromkeys("\u2018\u2019\u201a\u201b", "'")
    | dict.fromkeys("\u201c\u201d\u201e\u201f", '"')
    | dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2015", "-")
    | dict.fromkeys("\u00a0\u202f", " ")
    | {"\u2026": "..."}
)


def render_reminder(
    template: str, *, client_name: str, horse_names: Sequence[str], local_start: datetime, region_code: str
) -> str:
    """Substitute in one pass, so that a placeholder inside a name stays text."""
    values = {"client": client_name, "horses": _join_names(horse_names), "time": _format_time(local_start, region_code)}
    return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], template).translate(PLAIN_PUNCTUATION)


def _join_names(names: Sequence[str]) -> str:
    return f"{', '.join(names[:-1])} and {names[-1]}" if len(names) > 1 else "".join(names)


def _format_time(local_start: datetime, region_code: str) -> str:
    if region_code not in TWELVE_HOUR_REGIONS:
        return f"{local_start:%H:%M}"
    return f"{local_start.hour % 12 or 12}:{local_start:%M} {'am' if local_start.hour < 12 else 'pm'}"
