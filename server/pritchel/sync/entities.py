"""The registry of synced entities, from which push, pull and the purge are driven."""

from dataclasses import dataclass, field
from typing import cast

from sqlalchemy import Table

from pritchel.schemas import Schema
from pritchel.sync import models, payloads, records
from pritchel.sync.payloads import EntityName


@dataclass(frozen=True, eq=False)
class Entity:
    name: EntityName
    collection_name: str
    """The key of this entity in a pull's `changes`."""
    model: type[models.SyncedModel]
    payload_schema: type[Schema]
    record_schema: type[Schema]
    parents: dict[str, "Entity"] = field(default_factory=dict)
    """The entities whose deletion cascades to this one, by referencing column, nearest first."""
    keeps_conflicts: bool = True

    @property
    def table(self) -> Table:
        return cast(Table, self.model.__table__)


CLIENT = Entity("client", "clients", models.Client, payloads.ClientPayload, records.ClientRecord)
HORSE = Entity("horse", "horses", models.Horse, payloads.HorsePayload, records.HorseRecord, {"client_id": CLIENT})
SHOE_CONFIG = Entity(
    "shoeConfig",
    "shoeConfigs",
    models.ShoeConfig,
    payloads.ShoeConfigPayload,
    records.ShoeConfigRecord,
    {"horse_id": HORSE},
)
APPOINTMENT = Entity(
    "appointment",
    "appointments",
    models.Appointment,
    payloads.AppointmentPayload,
    records.AppointmentRecord,
    {"client_id": CLIENT},
)
VISIT = Entity("visit", "visits", models.Visit, payloads.VisitPayload, records.VisitRecord, {"horse_id": HORSE})
PHOTO = Entity(
    "photo", "photos", models.Photo, payloads.PhotoPayload, records.PhotoRecord, {"visit_id": VISIT, "horse_id": HORSE}
)
LOADOUT_ITEM = Entity(
    "loadoutItem",
    "loadoutItems",
    models.LoadoutItem,
    payloads.LoadoutItemPayload,
    records.LoadoutItemRecord,
    keeps_conflicts=False,
)
SETTINGS = Entity("settings", "settings", models.FarrierSettings, payloads.SettingsPayload, records.StoredSettings)
SYNC_CONFLICT = Entity(
    "syncConflict",
    "syncConflicts",
    models.SyncConflict,
    payloads.SyncConflictPayload,
    records.SyncConflictRecord,
    keeps_conflicts=False,
)

# Parents precede their children.
ENTITIES = (CLIENT, HORSE, SHOE_CONFIG, APPOINTMENT, VISIT, PHOTO, LOADOUT_ITEM, SETTINGS, SYNC_CONFLICT)
ENTITIES_BY_NAME = {entity.name: entity for entity in ENTITIES}
