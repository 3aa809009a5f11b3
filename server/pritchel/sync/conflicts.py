from datetime import datetime

from pritchel.sync.entities import SYNC_CONFLICT
from pritchel.sync.merge import Outcome, build_new_row
from pritchel.sync.record_cache import RecordCache
from pritchel.sync.schemas import PushOp


def store_conflicts(cache: RecordCache, settled_ops: list[tuple[PushOp, Outcome]], now: datetime) -> None:
    """Keep each losing version as a `syncConflict` record, whose id is that of the op that revealed the conflict."""
    # A losing op that its own device went on to edit is obsolete: the later op either won or is kept itself.
    edited_op_ids = {op.base_version_id for op, _outcome in settled_ops if op.op == "upsert"}
    for op, outcome in settled_ops:
        if outcome.replaced_payload is None or (outcome.status == "superseded" and op.id in edited_op_ids):
            continue
        conflict = {
            "id": op.id,
            "updated_at": now,
            "version_id": op.id,
            "payload_version_id": op.id,
            "entity": op.entity,
            "entity_id": op.entity_id,
            "replaced_payload": outcome.replaced_payload,
            "replaced_at": now,
        }
        cache.put_row(SYNC_CONFLICT, build_new_row(SYNC_CONFLICT) | conflict)
