"""The fields of each entity that a farrier edits. A default applies when a new record omits the field."""

from functools import cache
from typing import Annotated, Any, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from pritchel.schemas import NO_NUL, CalendarDate, Instant, Name, Notes, Schema, ShortText, TimeOfDay

DEFAULT_REMINDER_TEMPLATE = "Hi {client}, I will be with you at {time} tomorrow for {horses}."
MAX_INTERVAL_WEEKS = 20
MAX_AGE_YEARS = 60

_get_time_zone_names = cache(available_timezones)


def _require_known_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("must be an IANA time zone name")
    return name


EntityName = Literal[
    "client", "horse", "shoeConfig", "appointment", "visit", "photo", "loadoutItem", "settings", "syncConflict"
]
Hoof = Literal["LF", "RF", "LH", "RH"]
HoofView = Literal["sole", "lateral", "dorsal", "other"]
HoofWork = Literal["trim", "newShoe", "reset", "removed", "none"]
IntervalWeeks = Annotated[int, Field(ge=1, le=MAX_INTERVAL_WEEKS)]
PhoneNumber = Annotated[str, StringConstraints(pattern=r"^\+[1-9][0-9]{1,18}$")]
PixelCount = Annotated[int, Field(ge=0, le=100_000)]
RegionCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
TimeZone = Annotated[str, AfterValidator(_require_known_time_zone)]
UnitCoordinate = Annotated[float, Field(ge=0, le=1)]


class ClientPayload(Schema):
    name: Name
    phone: PhoneNumber | None = None
    email: ShortText | None = None
    address_line1: ShortText = ""
    address_line2: ShortText | None = None
    town: ShortText = ""
    postcode: ShortText = ""
    notes: Notes = ""
    reminders_opt_in: bool = False


class HorsePayload(Schema):
    client_id: UUID
    name: Name
    breed: ShortText | None = None
    age_years: Annotated[int, Field(ge=0, le=MAX_AGE_YEARS)] | None = None
    age_recorded_on: CalendarDate | None = None
    colour: ShortText | None = None
    work_type: ShortText | None = None
    interval_weeks: IntervalWeeks
    handling_warning: ShortText = ""
    archived: bool = False
    added_on: CalendarDate
    notes: Notes = ""


class Shoe(Schema):
    hoof: Hoof
    type: Literal["barefoot", "trimOnly", "steel", "aluminium", "glueOn", "therapeutic"]
    size: Annotated[str, StringConstraints(max_length=20), NO_NUL] = ""
    pads: bool = False
    studs: Annotated[int, Field(ge=0, le=8)] = 0
    clips: Annotated[int, Field(ge=0, le=4)] = 0
    notes: Notes = ""


class ShoeConfigPayload(Shoe):
    horse_id: UUID


class AppointmentPayload(Schema):
    client_id: UUID
    horse_ids: Annotated[list[UUID], Field(max_length=100)]
    start: Instant
    duration_min: Annotated[int, Field(ge=15, le=480)]
    status: Literal["booked", "done", "cancelled", "noShow"] = "booked"
    notes: Notes = ""
    reminded_by_hand_for: Instant | None = None


class WorkPerHoof(Schema):
    LF: HoofWork = Field(alias="LF")
    RF: HoofWork = Field(alias="RF")
    LH: HoofWork = Field(alias="LH")
    RH: HoofWork = Field(alias="RH")


class VisitPayload(Schema):
    horse_id: UUID
    appointment_id: UUID | None = None
    date: CalendarDate
    work_per_hoof: WorkPerHoof
    shoes_used: Annotated[list[Shoe], Field(max_length=4)] = []
    notes: Notes = ""
    charge_note: ShortText = ""
    keeps_due_date: bool = False
    origin: Literal["logged", "photos", "lastShod"] = "logged"


class Point(Schema):
    x: UnitCoordinate
    y: UnitCoordinate


class Stroke(Schema):
    tool: Literal["pen", "arrow", "circle", "text"]
    colour: Literal["red", "yellow", "white"]
    points: Annotated[list[Point], Field(max_length=1000)]
    text: ShortText | None = None


class PhotoPayload(Schema):
    horse_id: UUID | None = None
    visit_id: UUID | None = None
    section: Literal[Hoof, HoofView] | None = None
    hoof_view: HoofView | None = None
    taken_at: Instant
    width: PixelCount = 0
    height: PixelCount = 0
    rotation_degrees: Literal[0, 90, 180, 270] = 0
    tags: Annotated[list[Literal["crack", "flare", "damage", "balance", "watch"]], Field(max_length=5)] = []
    markup: Annotated[list[Stroke], Field(max_length=200)] = []


class LoadoutItemPayload(Schema):
    range_key: ShortText
    label: Annotated[str, StringConstraints(max_length=250), NO_NUL]
    quantity: Annotated[int, Field(ge=0, le=1_000_000)]
    ticked: bool


class WorkingHours(Schema):
    start: TimeOfDay
    end: TimeOfDay


class SettingsPayload(Schema):
    display_name: ShortText
    default_interval_weeks: IntervalWeeks = 6
    reminder_template: Annotated[str, StringConstraints(max_length=320), NO_NUL] = DEFAULT_REMINDER_TEMPLATE
    equipment: Annotated[list[ShortText], Field(max_length=100)] = []
    time_zone: TimeZone
    region_code: RegionCode
    working_hours: WorkingHours = WorkingHours(start="08:00", end="18:00")
    auto_reminder_time: TimeOfDay | None = None
    evening_alert_time: TimeOfDay | None = "18:00"


class SyncConflictPayload(Schema):
    entity: EntityName
    entity_id: UUID
    replaced_payload: dict[str, Any]
    replaced_at: Instant
