"""One account's live records, read from one snapshot."""

import datetime as dt
from collections.abc import Iterable
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.sync.models import Client, Horse, SyncedModel, Visit

FETCH_ROW_COUNT = 500

Record = Row[*tuple[Any, ...]]


class ExportSource:
    """Keeps names and dates for joins in memory, and streams every record from a server-side cursor."""

    def __init__(self, session: Session, farrier: Farrier) -> None:
        self.farrier = farrier
        self._session = session
        self.time_zone = ZoneInfo(farrier.settings.time_zone)
        self.client_names: dict[UUID, str] = {row.id: row.name for row in self.stream_records(Client, Client.id)}
        self.horse_names: dict[UUID, str] = {}
        self.horse_client_ids: dict[UUID, UUID] = {}
        for horse in self.stream_records(Horse, Horse.id):
            self.horse_names[horse.id] = horse.name
            self.horse_client_ids[horse.id] = horse.client_id
        last_visits = (
            select(Visit.horse_id, func.max(Visit.date))
            .where(Visit.owner_id == farrier.id, ~Visit.deleted, ~Visit.keeps_due_date)
            .group_by(Visit.horse_id)
        )
        self.last_visit_dates: dict[UUID, dt.date] = {row[0]: row[1] for row in session.execute(last_visits)}

    def stream_records(
        self,
        model: type[SyncedModel],
        *order_by: SQLColumnExpression[Any],
        extra_columns: Iterable[SQLColumnExpression[Any]] = (),
    ) -> Iterable[Record]:
        statement = (
            select(model.__table__, *extra_columns)
            .where(model.owner_id == self.farrier.id, ~model.deleted)
            .order_by(*order_by, model.id)
        )
        return self._session.execute(statement.execution_options(yield_per=FETCH_ROW_COUNT))

    def get_names(self, horse_id: UUID) -> list[str | None]:
        """Return the names of the horse's client and of the horse."""
        client_id = self.horse_client_ids.get(horse_id)
        return [self.client_names.get(client_id) if client_id else None, self.horse_names.get(horse_id)]
