"""Builds an export in two steps, so that a slow download holds no database connection.

The first step writes one snapshot to anonymous temporary files. The second streams them and the photos as a zip.
"""

import csv
import json
from collections.abc import Callable, Iterable, Iterator
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import PurePosixPath
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED

from zipstream import ZipStream  # type: ignore[import-untyped]

from pritchel.auth.models import Farrier
from pritchel.context import AppContext
from pritchel.exports import client_tables, photo_tables, work_tables
from pritchel.exports.cells import IMPORTABLE_FILE_NAME, format_cell
from pritchel.exports.markup import draw_markup
from pritchel.exports.source import ExportSource
from pritchel.photos.store import PhotoStore

CHUNK_BYTES = 256 * 1024
TABLES: dict[str, Callable[[ExportSource], client_tables.TableRows]] = {
    IMPORTABLE_FILE_NAME: client_tables.iterate_clients_with_horses,
    "clients.csv": client_tables.iterate_clients,
    "horses.csv": client_tables.iterate_horses,
    "shoes.csv": work_tables.iterate_shoes,
    "appointments.csv": work_tables.iterate_appointments,
    "visits.csv": work_tables.iterate_visits,
    "photos.csv": photo_tables.iterate_photos,
    "photo-markup.csv": photo_tables.iterate_markup,
    "loadout.csv": work_tables.iterate_loadout,
    "settings.csv": work_tables.iterate_settings,
    "replaced-edits.csv": work_tables.iterate_replaced_edits,
}


@dataclass(frozen=True)
class Snapshot:
    owner_id: UUID
    table_files: dict[str, IO[str]]
    photo_manifest: IO[str]
    """A JSON line for each photo: its id, its path without an extension, and its markup as SVG or null."""
    open_files: ExitStack


def write_snapshot(context: AppContext, farrier: Farrier, includes_photos: bool) -> Snapshot:
    with ExitStack() as stack, context.database.begin() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        source = ExportSource(session, farrier)
        table_files: dict[str, IO[str]] = {}
        for name, iterate_rows in TABLES.items():
            table_files[name] = stack.enter_context(TemporaryFile("w+", encoding="utf-8", newline=""))
            _write_table(table_files[name], iterate_rows(source))
        photo_manifest = stack.enter_context(TemporaryFile("w+", encoding="utf-8"))
        if includes_photos:
            _write_photo_manifest(photo_manifest, source)
        return Snapshot(farrier.id, table_files, photo_manifest, stack.pop_all())


def stream_archive(snapshot: Snapshot, photo_store: PhotoStore) -> Iterator[bytes]:
    """Yield chunks of about `CHUNK_BYTES`, since each costs a thread switch, and then close the snapshot's files."""
    with snapshot.open_files:
        buffer = bytearray()
        for zip_chunk in _iterate_zip_chunks(snapshot, photo_store):
            buffer += zip_chunk
            if len(buffer) >= CHUNK_BYTES:
                yield bytes(buffer)
                buffer.clear()
        yield bytes(buffer)


def _write_table(file: IO[str], rows: client_tables.TableRows) -> None:
    # Excel reads a CSV file as UTF-8 only if it has a byte-order mark.
    file.write("\ufeff")
    csv.writer(file, quoting=csv.QUOTE_ALL).writerows(map(format_cell, row) for row in rows)
    file.seek(0)


def _write_photo_manifest(file: IO[str], source: ExportSource) -> None:
    for photo, path in photo_tables.iterate_photo_paths(source):
        markup = draw_markup(photo, f"{PurePosixPath(path).name}.jpg") if photo.markup else None
        print(json.dumps([str(photo.id), path, markup]), file=file)
    file.seek(0)


def _read_chunks(file: IO[str]) -> Iterable[bytes]:
    while text := file.read(CHUNK_BYTES):
        yield text.encode()


def _iterate_zip_chunks(snapshot: Snapshot, photo_store: PhotoStore) -> Iterator[bytes]:
    archive = ZipStream(compress_type=ZIP_DEFLATED)
    for name, file in snapshot.table_files.items():
        archive.add(_read_chunks(file), name)
    yield from archive.all_files()
    for photo_id, path, markup in map(json.loads, snapshot.photo_manifest):
        original = photo_store.read(snapshot.owner_id, UUID(photo_id), "original")
        if original is None:
            continue
        archive.add(original, f"{path}.jpg", compress_type=ZIP_STORED)
        if markup:
            archive.add(markup, f"{path} markup.svg")
        yield from archive.all_files()
    yield from archive.footer()
