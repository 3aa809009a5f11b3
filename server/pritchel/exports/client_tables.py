"""The tables of clients and horses. Their headers are ones that an import recognises."""

import datetime as dt
from collections.abc import Iterator, Sequence
from itertools import groupby

import phonenumbers
from sqlalchemy import func

from pritchel.exports.source import ExportSource, Record
from pritchel.sync.models import Client, Horse

TableRows = Iterator[Sequence[object]]
"""The headers, then the values of each record."""

CLIENT_HEADERS = [
    *("Client", "Phone", "Email", "Address line 1", "Address line 2", "Town", "Postcode"),
    *("Reminders", "Client notes", "Client ID"),
]
HORSE_HEADERS = [
    *("Horse", "Interval (weeks)", "Last shod", "Next due", "Breed", "Age", "Age recorded on", "Colour", "Work type"),
    *("Handling warning", "Archived", "Added on", "Horse notes", "Horse ID"),
]


def iterate_clients(source: ExportSource) -> TableRows:
    yield CLIENT_HEADERS
    yield from map(_list_client_values, source.stream_records(Client, func.lower(Client.name)))


def iterate_horses(source: ExportSource) -> TableRows:
    yield ["Client", *HORSE_HEADERS, "Client ID"]
    for horse in source.stream_records(Horse, func.lower(Horse.name)):
        yield [source.client_names.get(horse.client_id), *_list_horse_values(source, horse), horse.client_id]


def iterate_clients_with_horses(source: ExportSource) -> TableRows:
    """Yield a row for each horse, and one for each client who has none."""
    yield CLIENT_HEADERS + HORSE_HEADERS
    horses = source.stream_records(Horse, Horse.client_id, func.lower(Horse.name))
    horses_by_client = {client_id: list(group) for client_id, group in groupby(horses, lambda horse: horse.client_id)}
    for client in source.stream_records(Client, func.lower(Client.name)):
        client_values = _list_client_values(client)
        horse_rows = [_list_horse_values(source, horse) for horse in horses_by_client.get(client.id, [])]
        for horse_values in horse_rows or [[None] * len(HORSE_HEADERS)]:
            yield [*client_values, *horse_values]


def _format_phone(e164: str) -> str:
    try:
        return phonenumbers.format_number(phonenumbers.parse(e164), phonenumbers.PhoneNumberFormat.INTERNATIONAL)
    except phonenumbers.NumberParseException:
        return e164


def _list_client_values(client: Record) -> list[object]:
    return [
        *(client.name, client.phone and _format_phone(client.phone), client.email),
        *(client.address_line1, client.address_line2, client.town, client.postcode),
        *(client.reminders_opt_in, client.notes, client.id),
    ]


def _list_horse_values(source: ExportSource, horse: Record) -> list[object]:
    last_shod_date = source.last_visit_dates.get(horse.id)
    interval = dt.timedelta(weeks=horse.interval_weeks)
    next_due_date = last_shod_date + interval if last_shod_date and not horse.archived else None
    return [
        *(horse.name, horse.interval_weeks, last_shod_date, next_due_date),
        *(horse.breed, horse.age_years, horse.age_recorded_on, horse.colour, horse.work_type),
        *(horse.handling_warning, horse.archived, horse.added_on, horse.notes, horse.id),
    ]
