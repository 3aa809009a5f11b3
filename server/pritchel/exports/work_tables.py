"""The tables of shoes, appointments, visits, the loadout, settings and replaced edits."""

from collections.abc import Mapping
from typing import Any, get_args

from pritchel.exports.client_tables import TableRows
from pritchel.exports.source import ExportSource
from pritchel.sync.models import Appointment, FarrierSettings, LoadoutItem, ShoeConfig, SyncConflict, Visit
from pritchel.sync.payloads import Hoof

HOOVES: tuple[str, ...] = get_args(Hoof)
SHOE_TYPE_NAMES = {
    "barefoot": "Barefoot",
    "trimOnly": "Trim only",
    "steel": "Steel",
    "aluminium": "Aluminium",
    "glueOn": "Glue-on",
    "therapeutic": "Therapeutic",
}
WORK_NAMES = {"trim": "Trim", "newShoe": "New shoe", "reset": "Reset", "removed": "Removed", "none": ""}
STATUS_NAMES = {"booked": "Booked", "done": "Done", "cancelled": "Cancelled", "noShow": "No-show"}
REMINDER_NAMES = {"none": "", "queued": "Sending", "sent": "Sent", "failed": "Not sent"}
ORIGIN_NAMES = {"logged": "Logged visit", "photos": "Photos", "lastShod": "Last shod date"}


def iterate_shoes(source: ExportSource) -> TableRows:
    yield ["Client", "Horse", "Hoof", "Type", "Size", "Pads", "Studs", "Clips", "Notes", "Horse ID"]
    for shoe in source.stream_records(ShoeConfig, ShoeConfig.horse_id, ShoeConfig.hoof):
        yield [
            *source.get_names(shoe.horse_id),
            *(shoe.hoof, SHOE_TYPE_NAMES[shoe.type], shoe.size, shoe.pads, shoe.studs, shoe.clips),
            *(shoe.notes, shoe.horse_id),
        ]


def iterate_appointments(source: ExportSource) -> TableRows:
    yield [
        *("Start", "Minutes", "Client", "Horses", "Status", "Notes", "Reminder", "Reminder sent", "Texted by hand"),
        *("Appointment ID", "Client ID", "Horse IDs"),
    ]
    for appointment in source.stream_records(Appointment, Appointment.start):
        horse_ids = [horse_id for horse_id in appointment.horse_ids if horse_id in source.horse_names]
        yield [
            appointment.start.astimezone(source.time_zone),
            appointment.duration_min,
            source.client_names.get(appointment.client_id),
            ", ".join(source.horse_names[horse_id] for horse_id in horse_ids),
            *(STATUS_NAMES[appointment.status], appointment.notes, REMINDER_NAMES[appointment.reminder_status]),
            appointment.reminder_sent_at and appointment.reminder_sent_at.astimezone(source.time_zone),
            appointment.reminded_by_hand_for is not None,
            *(appointment.id, appointment.client_id, " ".join(map(str, horse_ids))),
        ]


def iterate_visits(source: ExportSource) -> TableRows:
    yield [
        *("Date", "Client", "Horse"),
        *(f"{hoof} work" for hoof in HOOVES),
        *(f"{hoof} shoe" for hoof in HOOVES),
        *("Notes", "Charge", "Kept the due date", "Recorded as", "Visit ID", "Horse ID", "Appointment ID"),
    ]
    for visit in source.stream_records(Visit, Visit.date):
        shoes = {shoe["hoof"]: _describe_shoe(shoe) for shoe in visit.shoes_used}
        yield [
            *(visit.date, *source.get_names(visit.horse_id)),
            *(WORK_NAMES[visit.work_per_hoof[hoof]] for hoof in HOOVES),
            *(shoes.get(hoof) for hoof in HOOVES),
            *(visit.notes, visit.charge_note, visit.keeps_due_date, ORIGIN_NAMES[visit.origin]),
            *(visit.id, visit.horse_id, visit.appointment_id),
        ]


def iterate_loadout(source: ExportSource) -> TableRows:
    yield ["Dates", "Item", "Quantity", "Ticked"]
    for item in source.stream_records(LoadoutItem, LoadoutItem.range_key, LoadoutItem.label):
        yield [item.range_key.replace("/", " to "), item.label, item.quantity, item.ticked]


def iterate_settings(source: ExportSource) -> TableRows:
    yield ["Setting", "Value"]
    for settings in source.stream_records(FarrierSettings):
        yield from {
            "Name": settings.display_name,
            "Email": source.farrier.email,
            "Default interval (weeks)": settings.default_interval_weeks,
            "Working hours": f"{settings.working_hours['start']} to {settings.working_hours['end']}",
            "Country": settings.region_code,
            "Time zone": settings.time_zone,
            "Reminder message": settings.reminder_template,
            "Automatic reminders at": settings.auto_reminder_time,
            "Evening alert at": settings.evening_alert_time,
        }.items()
        yield from (["Equipment", item] for item in settings.equipment)


def iterate_replaced_edits(source: ExportSource) -> TableRows:
    yield ["Replaced", "Record", "Field", "Replaced value", "Record ID"]
    for conflict in source.stream_records(SyncConflict, SyncConflict.replaced_at):
        replaced_at = conflict.replaced_at.astimezone(source.time_zone)
        for field_name, value in conflict.replaced_payload.items():
            yield [replaced_at, conflict.entity, field_name, value, conflict.entity_id]


def _describe_shoe(shoe: Mapping[str, Any]) -> str:
    """Return, for example, "Steel 2, pad, 2 studs, 1 clip"."""
    parts = [
        f"{SHOE_TYPE_NAMES[shoe['type']]} {shoe['size']}".strip(),
        "pad" if shoe["pads"] else "",
        *(f"{shoe[noun]} {noun if shoe[noun] > 1 else noun[:-1]}" for noun in ("studs", "clips") if shoe[noun]),
        shoe["notes"],
    ]
    return ", ".join(filter(None, parts))
