"""Reads one owner's rows by a list of ids, at a cost that does not grow with the owner's history."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Table, Uuid, bindparam, func, select, true
from sqlalchemy.orm import Session

Row = dict[str, Any]
"""A table row, by column name."""


def list_owned_rows(session: Session, table: Table, owner_id: UUID, column: str, values: Iterable[UUID]) -> list[Row]:
    """Return the rows whose `column` is in `values`.

    `table` needs an index on (`owner_id`, `column`), and the transaction must have called `disable_sorts`.
    """
    result = session.execute(_build_lookup(table, column), {"owner_id": owner_id, "values": list(set(values))})
    return [row._asdict() for row in result]


@cache
def _build_lookup(table: Table, column: str) -> Select[*tuple[Any, ...]]:
    """Probe the index once for each value.

    Given `column = ANY(values)`, the planner reads all the rows of an owner whom its statistics do not include yet.
    With sorts disabled, only the right index can satisfy ORDER BY. BETWEEN keeps it from dropping that clause.
    """
    values = func.unnest(bindparam("values", type_=ARRAY(Uuid))).table_valued("value").render_derived()
    is_match = table.c[column].between(values.c.value, values.c.value)
    rows = select(table).where(table.c.owner_id == bindparam("owner_id"), is_match).order_by(table.c[column]).lateral()
    return select(rows).select_from(values.join(rows, true()))
