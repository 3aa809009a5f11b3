"""The synced tables. A `JSON` column holds its value in the wire format."""

import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, JSON, BigInteger, ForeignKey, Index, PrimaryKeyConstraint, Text, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from pritchel.database import Base


class SyncedModel(Base):
    """The metadata of a synced record. Only `pritchel.sync` writes these rows; see `changes.py`."""

    __abstract__ = True

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("farriers.id", ondelete="CASCADE"), sort_order=-1)
    id: Mapped[UUID] = mapped_column(sort_order=-1)
    change_sequence: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[dt.datetime]
    version_id: Mapped[UUID]
    # The upsert that wrote the payload. It differs from `version_id` after a delete.
    payload_version_id: Mapped[UUID]
    deleted: Mapped[bool] = mapped_column(default=False)
    deletion_id: Mapped[UUID | None]
    deleted_at: Mapped[dt.datetime | None]


def _build_table_args(*indexed_columns: str) -> tuple[PrimaryKeyConstraint | Index, ...]:
    return (
        PrimaryKeyConstraint("owner_id", "id"),
        Index(None, "owner_id", "change_sequence"),
        Index(None, "owner_id", "deletion_id", postgresql_where=text("deletion_id IS NOT NULL")),
        *(Index(None, "owner_id", column) for column in indexed_columns),
    )


class Client(SyncedModel):
    __tablename__ = "clients"
    __table_args__ = _build_table_args()

    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    address_line1: Mapped[str]
    address_line2: Mapped[str | None]
    town: Mapped[str]
    postcode: Mapped[str]
    notes: Mapped[str]
    reminders_opt_in: Mapped[bool]


class Horse(SyncedModel):
    __tablename__ = "horses"
    __table_args__ = _build_table_args("client_id")

    client_id: Mapped[UUID]
    name: Mapped[str]
    breed: Mapped[str | None]
    age_years: Mapped[int | None]
    age_recorded_on: Mapped[dt.date | None]
    colour: Mapped[str | None]
    work_type: Mapped[str | None]
    interval_weeks: Mapped[int]
    handling_warning: Mapped[str]
    archived: Mapped[bool]
    added_on: Mapped[dt.date]
    notes: Mapped[str]


class ShoeConfig(SyncedModel):
    __tablename__ = "shoe_configs"
    __table_args__ = _build_table_args("horse_id")

    horse_id: Mapped[UUID]
    hoof: Mapped[str]
    type: Mapped[str]
    size: Mapped[str]
    pads: Mapped[bool]
    studs: Mapped[int]
    clips: Mapped[int]
    notes: Mapped[str]


class Appointment(SyncedModel):
    __tablename__ = "appointments"
    __table_args__ = _build_table_args("client_id", "start")

    client_id: Mapped[UUID]
    horse_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    start: Mapped[dt.datetime]
    duration_min: Mapped[int]
    status: Mapped[str]
    notes: Mapped[str]
    reminded_by_hand_for: Mapped[dt.datetime | None]
    reminder_status: Mapped[str]
    reminder_sent_at: Mapped[dt.datetime | None]
    reminder_for: Mapped[dt.datetime | None]
    reminder_failure_code: Mapped[str | None]


class Visit(SyncedModel):
    __tablename__ = "visits"
    __table_args__ = _build_table_args("horse_id")

    horse_id: Mapped[UUID]
    appointment_id: Mapped[UUID | None]
    date: Mapped[dt.date]
    work_per_hoof: Mapped[dict[str, str]] = mapped_column(JSON)
    shoes_used: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    notes: Mapped[str]
    charge_note: Mapped[str]
    keeps_due_date: Mapped[bool]
    origin: Mapped[str]


class Photo(SyncedModel):
    __tablename__ = "photos"
    __table_args__ = _build_table_args("horse_id", "visit_id")

    horse_id: Mapped[UUID | None]
    visit_id: Mapped[UUID | None]
    section: Mapped[str | None]
    hoof_view: Mapped[str | None]
    taken_at: Mapped[dt.datetime]
    width: Mapped[int]
    height: Mapped[int]
    rotation_degrees: Mapped[int]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    markup: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    remote_path: Mapped[str | None]


class LoadoutItem(SyncedModel):
    __tablename__ = "loadout_items"
    __table_args__ = _build_table_args()

    range_key: Mapped[str]
    label: Mapped[str]
    quantity: Mapped[int]
    ticked: Mapped[bool]


class FarrierSettings(SyncedModel):
    """The `settings` record, whose id is its owner's. Its server fields are columns of `Farrier`."""

    __tablename__ = "farrier_settings"
    __table_args__ = _build_table_args()

    display_name: Mapped[str]
    default_interval_weeks: Mapped[int]
    reminder_template: Mapped[str]
    equipment: Mapped[list[str]] = mapped_column(ARRAY(Text))
    time_zone: Mapped[str]
    region_code: Mapped[str]
    working_hours: Mapped[dict[str, str]] = mapped_column(JSON)
    auto_reminder_time: Mapped[str | None]
    evening_alert_time: Mapped[str | None]


class SyncConflict(SyncedModel):
    __tablename__ = "sync_conflicts"
    __table_args__ = _build_table_args()

    entity: Mapped[str]
    entity_id: Mapped[UUID]
    replaced_payload: Mapped[dict[str, Any]] = mapped_column(JSON)
    replaced_at: Mapped[dt.datetime]


class SettledOp(Base):
    """The outcome of an applied or superseded op, kept so that a replay changes nothing."""

    __tablename__ = "settled_ops"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("farriers.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[str]
    code: Mapped[str | None]
