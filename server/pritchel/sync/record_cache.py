"""The rows that one push reads and writes, held in memory so that a batch costs a few statements in all."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.database import upsert_rows
from pritchel.sync.changes import allocate_change_sequences
from pritchel.sync.entities import ENTITIES, Entity
from pritchel.sync.lookup import Row, list_owned_rows


class RecordCache:
    """A write-back cache of one owner's rows. It is valid only while the owner's lock is held."""

    def __init__(self, session: Session, locked_farrier: Farrier) -> None:
        self._session = session
        self._farrier = locked_farrier
        self._rows: dict[Entity, dict[UUID, Row]] = defaultdict(dict)
        self._changed_rows: dict[Entity, dict[UUID, Row]] = defaultdict(dict)
        self._loaded_values: dict[tuple[Entity, str], set[UUID]] = defaultdict(set)
        # Ids by (entity, column, value). An entry may be stale, so `find_rows` checks each row.
        self._index: dict[tuple[Entity, str, UUID | None], set[UUID]] = defaultdict(set)

    def load_rows(self, entity: Entity, column: str, values: Iterable[UUID]) -> None:
        """Cache the rows whose `column` is in `values`, with at most one query."""
        missing_values = set(values) - self._loaded_values[entity, column]
        if not missing_values:
            return
        for row in list_owned_rows(self._session, entity.table, self._farrier.id, column, missing_values):
            if row["id"] not in self._rows[entity]:
                self._cache_row(entity, row)
        self._loaded_values[entity, column] |= missing_values

    def get_row(self, entity: Entity, record_id: UUID) -> Row | None:
        if record_id not in self._rows[entity]:
            self.load_rows(entity, "id", [record_id])
        return self._rows[entity].get(record_id)

    def find_rows(self, entity: Entity, column: str, values: set[UUID]) -> list[Row]:
        """Return the rows whose `column`, a parent reference or `deletion_id`, is in `values`."""
        self.load_rows(entity, column, values)
        record_ids = {record_id for value in values for record_id in self._index[entity, column, value]}
        return [row for record_id in record_ids if (row := self._rows[entity][record_id])[column] in values]

    def put_row(self, entity: Entity, row: Row) -> None:
        self._cache_row(entity, row)
        self._changed_rows[entity][row["id"]] = row

    def flush(self) -> None:
        """Write the changed rows, parents first, each with a new change sequence."""
        row_count = sum(len(rows) for rows in self._changed_rows.values())
        if row_count == 0:
            return
        sequences = iter(allocate_change_sequences(self._session, self._farrier, row_count))
        for entity in ENTITIES:
            rows = [
                row | {"owner_id": self._farrier.id, "change_sequence": next(sequences)}
                for row in self._changed_rows[entity].values()
            ]
            upsert_rows(self._session, entity.table, rows)
        self._changed_rows.clear()
        self._session.expire(self._farrier.settings)

    def _cache_row(self, entity: Entity, row: Row) -> None:
        self._rows[entity][row["id"]] = row
        for column in (*entity.parents, "deletion_id"):
            self._index[entity, column, row[column]].add(row["id"])
