"""Groups data rows into clients with their horses."""

import re
from collections import defaultdict

from pritchel.imports.clients import ClientDraft, build_client, is_same_client, merge_client, read_client
from pritchel.imports.dates import DateParser
from pritchel.imports.horses import list_horse_names, read_horse
from pritchel.imports.rows import Cell, Row
from pritchel.imports.schemas import ImportedClient
from pritchel.imports.sheets import MAX_ROW_COUNT, build_refusal, enforce_text_limit
from pritchel.imports.values import build_match_key

# Bounds the comparisons for a file in which thousands of rows share one name.
MAX_COMPARED_CANDIDATE_COUNT = 20

# Ditto marks and ruled lines.
_NON_NAME = re.compile(r"\W*|ditto|same|as above", re.IGNORECASE)
_TOTAL = re.compile(r"(?:grand |sub ?)?totals?(?: \w+)?:?(?:[\s,]+[£$€]?[\d.,]+)*", re.IGNORECASE)


class ClientGrouper:
    def __init__(self, region_code: str, default_interval_weeks: int, dates: DateParser) -> None:
        self._region_code = region_code
        self._default_interval_weeks = default_interval_weeks
        self._dates = dates
        self._clients: list[ClientDraft] = []
        self._clients_by_key: defaultdict[tuple[str, str], list[ClientDraft]] = defaultdict(list)
        self._previous_client: ClientDraft | None = None
        self._horse_count = 0
        self._character_count = 0

    def add_row(self, row: Row) -> None:
        if _TOTAL.fullmatch(row.summary[:100]):
            row.report_problem("total_row")
            return
        horse_names = list_horse_names(row)
        self._horse_count += len(horse_names)
        if self._horse_count > MAX_ROW_COUNT:
            raise build_refusal("too_many_rows", f"The sheet names over {MAX_ROW_COUNT} horses.")
        # Each horse copies the row's notes.
        self._character_count += len(row.summary) * len(horse_names)
        enforce_text_limit(self._character_count)
        client = self._previous_client = self._resolve_client(row, has_horse=bool(horse_names))
        if client is None:
            row.report_problem("missing_client")
            return
        for name in horse_names:
            self._add_horse(client, row, name)
        if not horse_names:
            client.notes += row.list_notes("horseNotes")
            for cell in (row.list_cells("lastShodDate") + row.list_cells("intervalWeeks"))[:1]:
                row.reject_cell("missing_horse", cell, client.notes)

    def build_clients(self) -> list[ImportedClient]:
        return [build_client(draft, self._region_code) for draft in self._clients]

    def _resolve_client(self, row: Row, has_horse: bool) -> ClientDraft | None:
        draft = read_client(row, self._region_code)
        reference = row.get_text("clientReference")
        if not draft.name or (_NON_NAME.fullmatch(draft.name) and not reference):
            # Sheets often name a client only on the first of its rows.
            if not (has_horse and self._previous_client and is_same_client(self._previous_client, draft)):
                return None
            merge_client(self._previous_client, draft)
            return self._previous_client

        candidates = self._clients_by_key[build_match_key(draft.name), reference]
        for candidate in candidates[-MAX_COMPARED_CANDIDATE_COUNT:]:
            if is_same_client(candidate, draft):
                merge_client(candidate, draft)
                return candidate
        if candidates:
            row.report_problem("duplicate_client_name", Cell("clientName", "", draft.name))
        candidates.append(draft)
        self._clients.append(draft)
        return draft

    def _add_horse(self, client: ClientDraft, row: Row, name: str) -> None:
        horse = read_horse(row, name, self._dates, self._default_interval_weeks)
        first_horse = client.horses.setdefault(f"{build_match_key(name)}/{row.get_text('horseReference')}", horse)
        if first_horse is horse:
            return
        row.report_problem("duplicate_horse", Cell("horseName", "", name))
        last_shod_dates = filter(None, [first_horse.last_shod_date, horse.last_shod_date])
        first_horse.last_shod_date = max(last_shod_dates, default=None)
        if horse.notes not in first_horse.notes:
            first_horse.notes = row.fit_notes("horseNotes", [*filter(None, [first_horse.notes]), horse.notes])
        for attribute in ("breed", "age_years", "age_recorded_on", "colour", "work_type", "handling_warning"):
            if getattr(first_horse, attribute) in (None, ""):
                setattr(first_horse, attribute, getattr(horse, attribute))
