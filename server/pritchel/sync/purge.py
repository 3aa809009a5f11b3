"""Removes tombstones whose retention has ended."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, select, union

from pritchel.context import AppContext
from pritchel.sync.changes import lock_owner
from pritchel.sync.entities import ENTITIES, PHOTO, Entity

TOMBSTONE_RETENTION = timedelta(days=30)

logger = structlog.get_logger()


def purge_all_tombstones(context: AppContext) -> None:
    """Purge each owner in a separate transaction, so that a failure for one does not block the others."""
    cutoff = context.adapters.clock.now() - TOMBSTONE_RETENTION
    queries = [select(entity.model.owner_id).where(_is_expired(entity, cutoff)) for entity in ENTITIES]
    with context.database() as session:
        owner_ids = session.scalars(union(*queries)).all()
    for owner_id in owner_ids:
        try:
            purge_tombstones(context, owner_id)
        except Exception:
            logger.exception("purge_failed", owner_id=str(owner_id))


def purge_tombstones(context: AppContext, owner_id: UUID) -> None:
    """Delete the owner's expired tombstones, and expire the cursors that have not passed them."""
    cutoff = context.adapters.clock.now() - TOMBSTONE_RETENTION
    with context.database.begin() as session:
        farrier = lock_owner(session, owner_id)
        for entity in reversed(ENTITIES):
            model = entity.model
            statement = delete(model).where(model.owner_id == owner_id, _is_expired(entity, cutoff))
            purged_rows = session.execute(statement.returning(model.id, model.change_sequence)).all()
            sequences = [row.change_sequence for row in purged_rows]
            farrier.last_purged_sequence = max([farrier.last_purged_sequence, *sequences])
            if entity is PHOTO and purged_rows:
                # If this fails, the tombstones remain and the next run retries.
                context.photo_store.delete_photos(owner_id, [row.id for row in purged_rows])


def _is_expired(entity: Entity, cutoff: datetime) -> ColumnElement[bool]:
    # The first condition selects the partial index on tombstones.
    return entity.model.deletion_id.is_not(None) & (entity.model.deleted_at < cutoff)
