"""Records as devices receive them: the payload, the server's own fields and the sync metadata."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pritchel.auth.models import Farrier
from pritchel.entitlement import Entitlement, get_entitlement
from pritchel.schemas import Instant, Schema
from pritchel.sync import payloads

ReminderStatus = Literal["none", "queued", "sent", "failed"]


class RecordMetadata(Schema):
    id: UUID
    updated_at: Instant
    version_id: UUID
    deleted: bool
    deletion_id: UUID | None
    deleted_at: Instant | None


class ClientRecord(payloads.ClientPayload, RecordMetadata):
    pass


class HorseRecord(payloads.HorsePayload, RecordMetadata):
    pass


class ShoeConfigRecord(payloads.ShoeConfigPayload, RecordMetadata):
    pass


class AppointmentRecord(payloads.AppointmentPayload, RecordMetadata):
    reminder_status: ReminderStatus = "none"
    reminder_sent_at: Instant | None = None
    reminder_for: Instant | None = None
    reminder_failure_code: str | None = None


class VisitRecord(payloads.VisitPayload, RecordMetadata):
    pass


class PhotoRecord(payloads.PhotoPayload, RecordMetadata):
    remote_path: str | None = None


class LoadoutItemRecord(payloads.LoadoutItemPayload, RecordMetadata):
    pass


class StoredSettings(payloads.SettingsPayload, RecordMetadata):
    pass


class SettingsRecord(StoredSettings):
    email: str
    has_password: bool
    trial_ends_at: Instant
    entitlement: Entitlement
    entitlement_expires_at: Instant | None


class SyncConflictRecord(payloads.SyncConflictPayload, RecordMetadata):
    pass


AnyRecord = (
    ClientRecord
    | HorseRecord
    | ShoeConfigRecord
    | AppointmentRecord
    | VisitRecord
    | PhotoRecord
    | LoadoutItemRecord
    | SettingsRecord
    | SyncConflictRecord
)


def build_settings_record(farrier: Farrier, now: datetime) -> SettingsRecord:
    return SettingsRecord(
        **dict(StoredSettings.model_validate(farrier.settings)),
        email=farrier.email,
        has_password=farrier.password_hash is not None,
        trial_ends_at=farrier.trial_ends_at,
        entitlement=get_entitlement(farrier, now),
        entitlement_expires_at=farrier.entitlement_expires_at,
    )
