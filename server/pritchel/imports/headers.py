"""Recognises column headers."""

import re
from collections.abc import Sequence
from functools import lru_cache

from pritchel.imports.schemas import ImportField

MAX_HEADER_LENGTH = 80

_CLIENT = r"(?:client|owner|customer|contact)s?"
_HORSE = r"(?:horse|pony|equine|animal|horse (?:or )?pony)s?"
_NUMBER = r"(?: (?:no|num|number))?s?(?: \d)?"
_NOTES = r"(?:notes?|comments?|remarks?|info|information|details)"
_WEEKS = r"(?:weeks?|wks?)"
_DONE = r"(?:shod|shoe|shoeing|trim|trimmed|visit|visited|seen|done|appointment|appt)"
# Outlook and Google prefix the headers of each of a contact's addresses.
ADDRESS_PREFIX = r"(?:home|business|work|other|address \d) "

# The first pattern that matches a whole normalised header wins.
_PATTERNS: dict[ImportField, str] = {
    "clientReference": rf"{_CLIENT} (?:id|ref|reference)",
    "horseReference": rf"{_HORSE} (?:id|ref|reference)",
    "clientName": rf"{_CLIENT}(?: (?:full )?name)?|(?:full |display )?names?|name of {_CLIENT}|{_CLIENT} {_CLIENT}",
    "firstName": rf"(?:{_CLIENT} )?(?:(?:first|given|christian) ?name|forename)",
    "lastName": rf"(?:{_CLIENT} )?(?:(?:last|family|second) ?name|surname)",
    "company": r"(?:company|business|organi[sz]ation(?: 1)?)(?: name)?",
    "phoneLabel": r"phone \d (?:label|type)",
    "mobile": rf"(?:{_CLIENT} )?(?:mobile|mob|cell)(?: ?phone| tel)?{_NUMBER}",
    "phone": rf"(?:(?:{_CLIENT}|home|work|business|primary|other|yard) )?(?:phone|telephone|tel|ph|landline)"
    rf"(?: mobile)?{_NUMBER}(?: value)?|contact (?:no|number)|number",
    "email": rf"(?:{_CLIENT} )?e ?mail(?: \d)?(?: address| value)?",
    "addressLine2": rf"address(?: line)? ?[23]|(?:{ADDRESS_PREFIX})?(?:street [23]|extended address)",
    "addressLine1": rf"address(?: line)? ?1|(?:{ADDRESS_PREFIX})?street(?: address)?|(?:livery )?yard(?: name)?|barn",
    "address": rf"(?:(?:{_CLIENT}|home|yard|full|postal) )?(?:address|addr)(?: \d formatted)?|location|where",
    "town": rf"(?:{ADDRESS_PREFIX})?(?:town|city|village|town city)",
    "postcode": rf"(?:{ADDRESS_PREFIX})?(?:(?:post|postal|zip) ?code|zip|eircode)",
    "remindersOptIn": r"(?:(?:send|text|sms|wants) )?reminders?(?: opt in)?|opt(?:ed)? in",
    "horseName": rf"{_HORSE}(?: s)?(?: names?)?|name of {_HORSE}|stable name",
    "intervalWeeks": rf"(?:(?:shoeing|trim|visit) )?(?:interval|cycle|frequency|freq|every|how often|schedule)"
    rf"(?: in| x)?(?: {_WEEKS}| days| months)?|{_WEEKS}(?: between(?: visits)?)?",
    "lastShodDate": rf"(?:date )?(?:of )?(?:last|previous) ?{_DONE}(?: (?:or )?{_DONE})?(?: date| on)?"
    r"|(?:date )?(?:shod|trimmed)(?: on| date)|date (?:shod|trimmed|done)|last(?: date)?|date",
    "nextDueDate": rf"(?:date )?(?:next )?due(?: date| on| next)?|next(?: {_DONE})?(?: due)?(?: date)?",
    "breed": r"breed(?: type)?",
    "ageYears": r"age(?: years| yrs)?",
    "ageRecordedOn": r"age recorded on",
    "colour": r"colou?r",
    "workType": r"work(?: type)?|type of work|discipline|use",
    "handlingWarning": r"(?:handling )?warnings?|handling|behaviou?r|temperament|vices",
    "archived": r"archived",
    "addedOn": r"added on|date added",
    "clientNotes": rf"{_CLIENT} {_NOTES}|directions|gate code",
    "horseNotes": rf"(?:{_HORSE} )?{_NOTES}|shoes?(?: type| size)?|size|fronts|hinds|price|charge|cost|height|sex|vet",
}
_COMPILED_PATTERNS = {field: re.compile(pattern) for field, pattern in _PATTERNS.items()}
_NOTES_HEADER = re.compile(rf"(?:(?:{_CLIENT}|{_HORSE}) )?{_NOTES}")


@lru_cache(maxsize=1024)
def normalize_header(header: str) -> str:
    """Return lower-case words without punctuation: "Owner's Tel. No" becomes "owners tel no"."""
    spaced_header = re.sub(r"(?<=[a-z]{2})(?=[A-Z][a-z])", " ", header)
    return " ".join(re.findall(r"[^\W_]+", re.sub(r"['’]", "", spaced_header.casefold())))


@lru_cache(maxsize=1024)
def is_notes_header(header: str) -> bool:
    return _NOTES_HEADER.fullmatch(normalize_header(header)) is not None


@lru_cache(maxsize=1024)
def _match_header(header: str) -> ImportField | None:
    for text in (normalize_header(header), normalize_header(re.sub(r"\(.*\)|\[.*\]", "", header))):
        for field, pattern in _COMPILED_PATTERNS.items():
            if pattern.fullmatch(text):
                return field
    return None


def _match_headers(headers: Sequence[str]) -> list[ImportField | None]:
    return [_match_header(header) if len(header) <= MAX_HEADER_LENGTH else None for header in headers]


def count_recognized_fields(cells: Sequence[str]) -> int:
    return len(set(_match_headers(cells)) - {None})


def detect_fields(headers: Sequence[str]) -> list[ImportField | None]:
    """Return the field of each header. Some headers depend on the others: "Name" beside "Owner" is the horse's."""
    fields = _match_headers(headers)
    headers = [header[:MAX_HEADER_LENGTH] for header in headers]
    names = [normalize_header(header) for header in headers]

    def reassign_columns(header_pattern: str, field: ImportField | None) -> None:
        for index, name in enumerate(names):
            if re.fullmatch(header_pattern, name):
                fields[index] = field

    if "horseName" not in fields and any(re.fullmatch(rf"{_CLIENT}(?: name)?", name) for name in names):
        reassign_columns("names?", "horseName")
    if not {"clientName", "firstName", "lastName"} & set(fields):
        reassign_columns(r"(?:livery )?yard(?: name)?|barn", "clientName")
    if "lastName" in fields and "firstName" not in fields:
        reassign_columns("name", "firstName")
    if fields.count("lastShodDate") > 1:
        reassign_columns("date", None)
    if "horseName" not in fields:
        return [
            "clientNotes" if is_notes_header(header) else field for header, field in zip(headers, fields, strict=True)
        ]
    return fields
