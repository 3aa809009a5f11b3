"""Validates an op against its entity's schema."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from pritchel.errors import describe_validation_issues
from pritchel.schemas import Instant, Schema
from pritchel.sync.entities import ENTITIES_BY_NAME, SETTINGS, SYNC_CONFLICT, Entity
from pritchel.sync.lookup import Row
from pritchel.sync.schemas import PushCode, PushOp


class OpRejectedError(Exception):
    """Raised before an op changes anything."""

    def __init__(self, code: PushCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class _ControlFields(Schema):
    updated_at: Instant | None = None
    only_if_empty: bool = False


@dataclass(frozen=True)
class Edit:
    """A valid op."""

    op_id: UUID
    entity: Entity
    record_id: UUID
    base_version_id: UUID | None
    updated_at: datetime
    """Clamped to the server's time."""
    payload: Schema | None
    """None for a delete."""
    is_conditional: bool
    """True for a delete that applies only to the version `base_version_id`, and only if it has no live descendant."""


def dump_payload(entity: Entity, row: Row) -> dict[str, Any]:
    """Return the payload fields of `row` in the wire format."""
    return entity.payload_schema.model_validate(row).model_dump(mode="json", by_alias=True)


def parse_edit(op: PushOp, stored: Row | None, now: datetime) -> Edit:
    """Validate `op`. A field that its payload omits keeps the value in `stored`."""
    entity = ENTITIES_BY_NAME[op.entity]
    is_upsert = op.op == "upsert"
    if entity is SYNC_CONFLICT and is_upsert:
        raise OpRejectedError("invalid_payload", "Only the server creates syncConflict records.")
    if entity is SETTINGS and (stored is None or not is_upsert):
        raise OpRejectedError("invalid_payload", "settings accepts only an upsert whose entityId is the farrier's id.")
    if is_upsert and op.payload is None:
        raise OpRejectedError("invalid_payload", "payload is required for an upsert.")
    if is_upsert and stored is None and op.base_version_id is not None:
        raise OpRejectedError("record_purged", "baseVersionId is set, but the record does not exist.")

    fields = (dump_payload(entity, stored) if stored and is_upsert else {}) | (op.payload or {})
    try:
        control = _ControlFields.model_validate(fields)
        payload = entity.payload_schema.model_validate(fields, by_name=False) if is_upsert else None
    except ValidationError as error:
        raise OpRejectedError("invalid_payload", describe_validation_issues(error.errors())) from None
    is_conditional = control.only_if_empty and not is_upsert
    # A conditional delete takes the time of the version that it deletes, so that every concurrent edit wins over it.
    updated_at = stored["updated_at"] if stored and is_conditional else control.updated_at or op.created_at
    return Edit(op.id, entity, op.entity_id, op.base_version_id, min(updated_at, now), payload, is_conditional)
