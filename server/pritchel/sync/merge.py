"""Merges one edit into the stored records: which version wins, and what is kept of the one that loses."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from pritchel.schemas import Schema
from pritchel.sync.deletion_sets import find_descendants, move_to_deletion_set
from pritchel.sync.edits import Edit, OpRejectedError, dump_payload
from pritchel.sync.entities import PHOTO, Entity
from pritchel.sync.lookup import Row
from pritchel.sync.record_cache import RecordCache
from pritchel.sync.schemas import PushCode, PushStatus

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)


@dataclass(frozen=True)
class Outcome:
    status: PushStatus
    code: PushCode | None = None
    message: str | None = None
    replaced_payload: dict[str, Any] | None = None
    """The losing version, if it must be kept as a conflict."""


def merge_edit(cache: RecordCache, edit: Edit, now: datetime) -> Outcome:
    stored = cache.get_row(edit.entity, edit.record_id)
    if stored is not None and not _wins_over(cache, edit, stored):
        return Outcome("superseded", replaced_payload=_get_replaced_payload(edit, stored, has_won=False))

    code = None
    if edit.payload is not None:
        code = _apply_upsert(cache, edit, edit.payload, stored, now)
    elif stored is not None:
        move_to_deletion_set(cache, edit.entity, stored | _build_version(edit, stored), edit.op_id, now)
    replaced_payload = _get_replaced_payload(edit, stored, has_won=True) if stored else None
    return Outcome("applied", code, replaced_payload=replaced_payload)


def build_new_row(entity: Entity) -> Row:
    """Return the columns of a new live record that neither its payload nor its version supplies."""
    fields = entity.record_schema.model_fields
    defaults = {name: field.default for name, field in fields.items() if not field.is_required()}
    return defaults | {"deleted": False, "deletion_id": None, "deleted_at": None}


def _wins_over(cache: RecordCache, edit: Edit, stored: Row) -> bool:
    if edit.is_conditional:
        live_descendants = find_descendants(cache, {edit.entity: {edit.record_id}}, lambda row: not row["deleted"])
        return edit.base_version_id == stored["version_id"] and not live_descendants
    # An edit of the stored version is later by definition, whatever the clocks or the clamp say.
    if edit.base_version_id == stored["version_id"]:
        return True
    return (edit.updated_at, edit.op_id) > (stored["updated_at"], stored["version_id"])


def _get_replaced_payload(edit: Edit, stored: Row, *, has_won: bool) -> dict[str, Any] | None:
    has_seen_stored_payload = edit.base_version_id in (stored["version_id"], stored["payload_version_id"])
    if not edit.entity.keeps_conflicts or (has_won and has_seen_stored_payload):
        return None
    stored_payload = dump_payload(edit.entity, stored)
    edit_payload = edit.payload.model_dump(mode="json", by_alias=True) if edit.payload else None
    if edit_payload == stored_payload:
        return None
    return stored_payload if has_won else edit_payload


def _build_version(edit: Edit, stored: Row | None) -> Row:
    updated_at = max(edit.updated_at, stored["updated_at"] + TIMESTAMP_RESOLUTION) if stored else edit.updated_at
    return {"id": edit.record_id, "version_id": edit.op_id, "updated_at": updated_at}


def _apply_upsert(
    cache: RecordCache, edit: Edit, payload: Schema, stored: Row | None, now: datetime
) -> PushCode | None:
    entity = edit.entity
    row = (stored or build_new_row(entity)) | payload.model_dump() | _build_version(edit, stored)
    row["payload_version_id"] = edit.op_id

    code: PushCode | None = None
    parents = {column: cache.get_row(parent, row[column]) for column, parent in entity.parents.items() if row[column]}
    missing_parent = next((entity.parents[column] for column, parent in parents.items() if parent is None), None)
    deletion_id = next((parent["deletion_id"] for parent in parents.values() if parent and parent["deleted"]), None)
    if missing_parent and entity is not PHOTO:
        raise OpRejectedError("parent_missing", f"The record's {missing_parent.name} is unknown or was purged.")
    if missing_parent:
        # A photo is valid without parents: it goes to the Unassigned tray.
        row |= dict.fromkeys(entity.parents)
        code, deletion_id = "parent_missing", None
    elif deletion_id:
        code = "parent_deleted"

    cache.put_row(entity, row)
    move_to_deletion_set(cache, entity, row, deletion_id, now)
    return code
