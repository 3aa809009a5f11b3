"""Reads calendar dates as people and spreadsheets write them."""

import datetime as dt
import re
from collections import Counter
from collections.abc import Iterable
from contextlib import suppress

from babel import Locale, UnknownLocaleError
from dateutil import parser
from openpyxl.utils.datetime import WINDOWS_EPOCH

from pritchel.imports.schemas import AmbiguousDate, DateOrder

MAX_DATE_LENGTH = 60
YEAR_RANGE = range(1970, 2100)
# One date in the other order is more likely a typing error than the convention of the file.
MIN_ORDER_EVIDENCE_COUNT = 2

_NUMERIC_DATE = re.compile(r"(\d{1,2}) ?[-/. ] ?(\d{1,2})(?!\d)")
_SERIAL = re.compile(r"(\d{5})(?:[.,]\d+)?")
_WEEKDAY = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W*", re.IGNORECASE)


def get_region_date_order(region_code: str) -> DateOrder:
    try:
        pattern = Locale.parse(f"und_{region_code}").date_formats["short"].pattern
    except UnknownLocaleError:
        return "dayFirst"
    return "monthFirst" if pattern.index("M") < pattern.index("d") else "dayFirst"


def list_possible_orders(text: str) -> list[DateOrder]:
    """Return the orders in which `text` could be a date, or none if its meaning does not depend on an order."""
    match = _NUMERIC_DATE.match(_WEEKDAY.sub("", text))
    if match is None or int(match[1]) == int(match[2]):
        return []
    months: dict[DateOrder, int] = {"dayFirst": int(match[2]), "monthFirst": int(match[1])}
    return [order for order, month in months.items() if month <= 12]


def detect_date_order(texts: Iterable[str], region_code: str) -> DateOrder:
    """Return the region's order, unless several of `texts` prove the other order and none contradicts it."""
    evidence = Counter(orders[0] for orders in map(list_possible_orders, texts) if len(orders) == 1)
    if len(evidence) == 1 and evidence.total() >= MIN_ORDER_EVIDENCE_COUNT:
        return next(iter(evidence))
    return get_region_date_order(region_code)


class DateParser:
    def __init__(self, order: DateOrder, today: dt.date) -> None:
        self.order = order
        self.today = today
        self.first_ambiguous_date: AmbiguousDate | None = None
        self._cache: dict[tuple[str, dt.date], dt.date | None] = {}

    def parse_date(self, text: str, latest_date: dt.date) -> dt.date | None:
        """Return None unless `text` has a day and a month. With no year, it is the last one up to `latest_date`."""
        if (text, latest_date) not in self._cache:
            date = None
            with suppress(ValueError, ArithmeticError):
                date = self._parse_uncached(text, latest_date) if len(text) <= MAX_DATE_LENGTH else None
            self._cache[text, latest_date] = date if date and date.year in YEAR_RANGE else None
        date = self._cache[text, latest_date]
        if date and self.first_ambiguous_date is None and len(list_possible_orders(text)) == 2:
            self.first_ambiguous_date = AmbiguousDate(text=text, date=date, order=self.order)
        return date

    def _parse_uncached(self, text: str, latest_date: dt.date) -> dt.date | None:
        if serial := _SERIAL.fullmatch(text):
            return WINDOWS_EPOCH.date() + dt.timedelta(days=int(serial[1]))
        date_text = re.sub(r"(?<=\d)\.(?=\d)", "/", _WEEKDAY.sub("", text))
        is_day_first = self.order == "dayFirst" and not re.match(r"(?:19|20)\d\d(?:\D|\d{4})", date_text)
        # A component that `text` omits differs between the results for two defaults.
        first, second = (
            parser.parse(
                date_text, default=dt.datetime.combine(default, dt.time()), dayfirst=is_day_first, ignoretz=True
            )
            for default in (dt.date(2000, 1, 1), dt.date(2004, 3, 3))
        )
        if (first.month, first.day) != (second.month, second.day):
            return None
        if first.year == second.year:
            return first.date()
        is_later_in_year = (first.month, first.day) > (latest_date.month, latest_date.day)
        return first.date().replace(year=latest_date.year - is_later_in_year)
