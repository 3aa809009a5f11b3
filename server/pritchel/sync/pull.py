"""Pull pages. PostgreSQL renders the records as JSON, which is several times faster than building models."""

from dataclasses import replace
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.database import disable_sorts
from pritchel.sync.changes import load_owner
from pritchel.sync.cursor import resolve_cursor
from pritchel.sync.entities import ENTITIES, SETTINGS, Entity
from pritchel.sync.records import build_settings_record
from pritchel.sync.schemas import PullPosition

MAX_PAGE_RECORDS = 2000
MAX_PAGE_BYTES = 4 * 1024 * 1024
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def render_pull_page(session: Session, owner_id: UUID, since: str | None, now: datetime) -> str:
    """Return a `PullResponse` as JSON, read from one snapshot. `session` must not have run a statement yet."""
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    farrier = load_owner(session, owner_id)
    cursor = resolve_cursor(since, farrier)

    records_by_collection, page_end = _read_page(session, farrier, cursor.sequence)
    if cursor.sequence < farrier.settings.change_sequence <= page_end:
        settings_record = build_settings_record(farrier, now)
        records_by_collection[SETTINGS.collection_name] = settings_record.model_dump_json(by_alias=True)

    position = PullPosition(
        cursor=str(replace(cursor, sequence=page_end)),
        change_sequence=page_end,
        has_more=page_end < farrier.last_change_sequence,
        progress=page_end / farrier.last_change_sequence,
        server_time=now,
    )
    changes = ",".join(
        f'"{entity.collection_name}":[{records_by_collection.get(entity.collection_name, "")}]' for entity in ENTITIES
    )
    return f'{{"changes":{{{changes}}},{position.model_dump_json(by_alias=True).removeprefix("{")}'


def _read_page(session: Session, farrier: Farrier, after_sequence: int) -> tuple[dict[str, str], int]:
    """Return comma-separated JSON records by collection, and the change sequence up to which they are complete."""
    if after_sequence == farrier.last_change_sequence:
        return {}, after_sequence
    # Until its statistics include a new owner, the planner would render and sort all of their records for each page.
    disable_sorts(session)
    rows = session.execute(_PAGE_QUERY, {"owner_id": farrier.id, "after_sequence": after_sequence}).all()
    is_full = (
        sum(row.record_count for row in rows) >= MAX_PAGE_RECORDS
        or sum(row.byte_count for row in rows) >= MAX_PAGE_BYTES
    )
    page_end = max(row.last_sequence for row in rows) if is_full else farrier.last_change_sequence
    return {row.collection: row.records for row in rows}, page_end


def _build_wire_column(entity: Entity, field_name: str) -> ColumnElement[Any]:
    column = entity.table.c[field_name]
    value = func.to_char(column, INSTANT_FORMAT) if isinstance(column.type, DateTime) else column
    return value.label(entity.record_schema.model_fields[field_name].alias)


def _build_entity_query(entity: Entity) -> Select[Any, Any, Any]:
    table = entity.table
    wire_columns = [_build_wire_column(entity, field_name) for field_name in entity.record_schema.model_fields]
    wire_row = select(*wire_columns).correlate(table).lateral()
    return (
        select(
            literal(entity.collection_name).label("collection"),
            table.c.change_sequence,
            cast(func.row_to_json(wire_row.table_valued()), Text).label("record"),
        )
        .select_from(table.join(wire_row, true()))
        .where(table.c.owner_id == bindparam("owner_id"), table.c.change_sequence > bindparam("after_sequence"))
        .order_by(table.c.change_sequence)
        .limit(MAX_PAGE_RECORDS)
    )


def _build_page_query() -> Select[Any, Any, Any, Any, Any]:
    """Merge the tables in change sequence order, and cut the page by record count and by size."""
    merged = union_all(*(_build_entity_query(entity) for entity in ENTITIES if entity is not SETTINGS)).subquery()
    byte_count = func.octet_length(merged.c.record)
    preceding_bytes = func.sum(byte_count).over(order_by=merged.c.change_sequence, rows=(None, 0)) - byte_count
    page = (
        select(merged, preceding_bytes.label("preceding_bytes"))
        .order_by(merged.c.change_sequence)
        .limit(MAX_PAGE_RECORDS)
        .subquery()
    )
    return (
        select(
            page.c.collection,
            func.string_agg(page.c.record, ",").label("records"),
            func.count().label("record_count"),
            func.sum(func.octet_length(page.c.record)).label("byte_count"),
            func.max(page.c.change_sequence).label("last_sequence"),
        )
        .where(page.c.preceding_bytes < MAX_PAGE_BYTES)
        .group_by(page.c.collection)
    )


_PAGE_QUERY = _build_page_query()
