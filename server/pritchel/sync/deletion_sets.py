"""Deletion sets: the tombstones that share a `deletion_id`, and are restored and purged together."""

from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from pritchel.sync.entities import ENTITIES, Entity
from pritchel.sync.lookup import Row
from pritchel.sync.record_cache import RecordCache


def find_descendants(
    cache: RecordCache, root_ids: dict[Entity, set[UUID]], is_included: Callable[[Row], bool]
) -> list[tuple[Entity, Row]]:
    """Return the rows under `root_ids`, without descending into rows that fail `is_included`."""
    reached_ids = {entity: set(root_ids.get(entity, ())) for entity in ENTITIES}
    descendants = []
    for entity in ENTITIES:
        for column, parent in entity.parents.items():
            for row in cache.find_rows(entity, column, reached_ids[parent]):
                if is_included(row) and row["id"] not in reached_ids[entity]:
                    reached_ids[entity].add(row["id"])
                    descendants.append((entity, row))
    return descendants


def move_to_deletion_set(cache: RecordCache, entity: Entity, row: Row, deletion_id: UUID | None, now: datetime) -> None:
    """Put `row`, and the descendants that share its present set, in the set `deletion_id`. None means live.

    A delete, a restore and an arrival under a deleted parent are all this one operation. A descendant that was
    deleted separately is in another set, and stays there.
    """
    previous_deletion_id = row["deletion_id"]
    if previous_deletion_id == deletion_id:
        return
    descendants = find_descendants(
        cache, {entity: {row["id"]}}, lambda descendant: descendant["deletion_id"] == previous_deletion_id
    )
    is_deleted = deletion_id is not None
    state = {"deleted": is_deleted, "deletion_id": deletion_id, "deleted_at": now if is_deleted else None}
    for member_entity, member in [(entity, row), *descendants]:
        cache.put_row(member_entity, member | state)


def restart_retention(cache: RecordCache, deletion_ids: set[UUID], now: datetime) -> None:
    for entity in ENTITIES:
        for row in cache.find_rows(entity, "deletion_id", deletion_ids):
            cache.put_row(entity, row | {"deleted_at": now})
