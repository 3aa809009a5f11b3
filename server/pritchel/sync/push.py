"""Applies a batch of ops under the owner's lock: read in bulk, merge in memory, write in bulk."""

from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime
from typing import cast
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Table
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.database import disable_sorts, upsert_rows
from pritchel.entitlement import was_entitled_offline
from pritchel.sync.changes import lock_owner
from pritchel.sync.conflicts import store_conflicts
from pritchel.sync.deletion_sets import find_descendants, restart_retention
from pritchel.sync.edits import OpRejectedError, parse_edit
from pritchel.sync.entities import ENTITIES_BY_NAME, SETTINGS, Entity
from pritchel.sync.lookup import list_owned_rows
from pritchel.sync.merge import Outcome, merge_edit
from pritchel.sync.models import SettledOp
from pritchel.sync.record_cache import RecordCache
from pritchel.sync.records import AnyRecord, build_settings_record
from pritchel.sync.schemas import MalformedOp, PushOp, PushResult

SETTLED_OPS = cast(Table, SettledOp.__table__)


def push_ops(session: Session, owner_id: UUID, ops: Sequence[PushOp | MalformedOp], now: datetime) -> list[PushResult]:
    """Apply `ops` in order and return one result for each."""
    farrier = lock_owner(session, owner_id)
    disable_sorts(session)
    well_formed_ops = [op for op in ops if isinstance(op, PushOp)]
    cache = RecordCache(session, farrier)
    _prefetch_rows(cache, well_formed_ops)

    outcomes = _load_settled_outcomes(session, owner_id, well_formed_ops)
    settled_ops: list[tuple[PushOp, Outcome]] = []
    for op in well_formed_ops:
        if op.id not in outcomes:
            outcomes[op.id] = _apply_op(cache, farrier, op, now)
            if outcomes[op.id].status != "rejected":
                settled_ops.append((op, outcomes[op.id]))

    store_conflicts(cache, settled_ops, now)
    _restart_joined_deletion_sets(cache, settled_ops, now)
    cache.flush()
    upsert_rows(
        session,
        SETTLED_OPS,
        [
            {"owner_id": owner_id, "id": op.id, "status": outcome.status, "code": outcome.code}
            for op, outcome in settled_ops
        ],
    )
    return [
        _build_result(op.id, outcomes[op.id], _build_record(cache, farrier, op, now))
        if isinstance(op, PushOp)
        else _build_result(op.id, Outcome("rejected", "invalid_payload", op.message), None)
        for op in ops
    ]


def _apply_op(cache: RecordCache, farrier: Farrier, op: PushOp, now: datetime) -> Outcome:
    if not was_entitled_offline(farrier, min(op.created_at, now)):
        return Outcome("rejected", "subscription_required", "createdAt is after the end of the trial or subscription.")
    try:
        stored = cache.get_row(ENTITIES_BY_NAME[op.entity], op.entity_id)
        return merge_edit(cache, parse_edit(op, stored, now), now)
    except OpRejectedError as error:
        return Outcome("rejected", error.code, str(error))


def _prefetch_rows(cache: RecordCache, ops: list[PushOp]) -> None:
    """Load the rows that `ops` will probably need. The cache loads any others on demand."""
    record_ids: dict[Entity, set[UUID]] = defaultdict(set)
    for op in ops:
        entity = ENTITIES_BY_NAME[op.entity]
        record_ids[entity].add(op.entity_id)
        for column, parent in entity.parents.items():
            with suppress(ValueError):
                record_ids[parent].add(UUID(str((op.payload or {}).get(to_camel(column)))))
    for entity, ids in record_ids.items():
        cache.load_rows(entity, "id", ids)

    cascade_root_ids: dict[Entity, set[UUID]] = defaultdict(set)
    for op in ops:
        entity = ENTITIES_BY_NAME[op.entity]
        stored = cache.get_row(entity, op.entity_id)
        if op.op == "delete" or (stored and stored["deleted"]):
            cascade_root_ids[entity].add(op.entity_id)
    find_descendants(cache, cascade_root_ids, lambda _row: True)


def _load_settled_outcomes(session: Session, owner_id: UUID, ops: list[PushOp]) -> dict[UUID, Outcome]:
    rows = list_owned_rows(session, SETTLED_OPS, owner_id, "id", (op.id for op in ops))
    return {row["id"]: Outcome(row["status"], row["code"]) for row in rows}


def _restart_joined_deletion_sets(cache: RecordCache, settled_ops: list[tuple[PushOp, Outcome]], now: datetime) -> None:
    joined_rows = [
        cache.get_row(ENTITIES_BY_NAME[op.entity], op.entity_id)
        for op, outcome in settled_ops
        if outcome.code == "parent_deleted"
    ]
    restart_retention(cache, {row["deletion_id"] for row in joined_rows if row and row["deleted"]}, now)


def _build_record(cache: RecordCache, farrier: Farrier, op: PushOp, now: datetime) -> AnyRecord | None:
    entity = ENTITIES_BY_NAME[op.entity]
    row = cache.get_row(entity, op.entity_id)
    if row is None:
        return None
    if entity is SETTINGS:
        return build_settings_record(farrier, now)
    return cast(AnyRecord, entity.record_schema.model_validate(row))


def _build_result(op_id: UUID, outcome: Outcome, record: AnyRecord | None) -> PushResult:
    return PushResult(id=op_id, status=outcome.status, code=outcome.code, message=outcome.message, record=record)
