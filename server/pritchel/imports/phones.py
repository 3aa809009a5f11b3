"""Finds the phone numbers in a row and ranks mobiles first."""

import re
from contextlib import suppress
from functools import cache
from typing import NamedTuple

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumber, PhoneNumberFormat, PhoneNumberType, ValidationResult

from pritchel.imports.rows import Cell, Row

_NUMBER_TEXT = re.compile(r"\+?\(?\d[\d \u00a0().\u2010-\u2013-]{5,32}\d")
_SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?e\+?\d+", re.IGNORECASE)
_MOBILE_LABEL = re.compile(r"mobile|cell|iphone", re.IGNORECASE)


class Phone(NamedTuple):
    number: str
    """E.164."""
    is_mobile: bool


def read_phones(row: Row, region_code: str, notes: list[str]) -> list[Phone]:
    """Return the row's numbers, and append to `notes` each cell that holds anything other than numbers."""
    phones: list[Phone] = []
    for cell in row.list_cells("mobile") + row.list_cells("phone"):
        if _SCIENTIFIC_NOTATION.fullmatch(cell.text):
            row.report_problem("rounded_phone", cell)
            continue
        numbers = _parse_numbers(cell.text, region_code)
        if not numbers:
            row.reject_cell("invalid_value", cell, notes)
        elif re.search(r"[^\W\d]", cell.text):
            notes.append(cell.format_note())
        is_labelled_mobile = cell.field == "mobile" or _has_mobile_label(row, cell)
        for number in numbers:
            e164 = phonenumbers.format_number(number, PhoneNumberFormat.E164)
            phones.append(Phone(e164, _is_mobile(number, is_labelled_mobile)))
    return phones


def format_phone(e164: str, region_code: str) -> str:
    return phonenumbers.format_out_of_country_calling_number(phonenumbers.parse(e164), region_code)


def _parse_numbers(text: str, region_code: str) -> list[PhoneNumber]:
    # A spreadsheet that stored the number as a quantity may add a fraction or digit grouping.
    ungrouped_text = text.replace(",", "") if re.fullmatch(r"\d{1,3}(?:,\d{3})+(?:\.0+)?", text) else text
    candidates = _NUMBER_TEXT.findall(re.sub(r"^(\d+)[.,]0{1,2}$", r"\1", ungrouped_text))
    return [number for candidate in candidates for number in _parse_adjacent_numbers(candidate, region_code)]


def _parse_adjacent_numbers(text: str, region_code: str) -> list[PhoneNumber]:
    """Read `text` as one number, or as two with only a space between them."""
    for parts in [[text], *([text[: space.start()], text[space.end() :]] for space in re.finditer(" ", text))]:
        with suppress(NumberParseException):
            numbers = [phonenumbers.parse(part, region_code) for part in parts]
            reasons = {phonenumbers.is_possible_number_with_reason(number) for number in numbers}
            if reasons == {ValidationResult.IS_POSSIBLE}:
                return numbers
    return []


def _has_mobile_label(row: Row, cell: Cell) -> bool:
    """Google pairs "Phone 2 - Value" with "Phone 2 - Label"."""
    return any(
        _MOBILE_LABEL.search(label.text) and re.findall(r"\d", label.header) == re.findall(r"\d", cell.header)
        for label in row.list_cells("phoneLabel")
    )


def _is_mobile(number: PhoneNumber, is_labelled_mobile: bool) -> bool:
    number_type = phonenumbers.number_type(number)
    if number_type in (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE):
        return number_type == PhoneNumberType.MOBILE
    return is_labelled_mobile or str(number.national_number)[0] == _get_mobile_leading_digit(number.country_code or 0)


@cache
def _get_mobile_leading_digit(country_code: int) -> str | None:
    """Classifies numbers in unallocated ranges. Returns None where mobiles and landlines start alike."""
    region_code = phonenumbers.region_code_for_country_code(country_code)
    mobile, landline = (
        phonenumbers.example_number_for_type(region_code, number_type)
        for number_type in (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE)
    )
    if mobile is None or landline is None:
        return None
    digit = str(mobile.national_number)[0]
    return None if digit == str(landline.national_number)[0] else digit
