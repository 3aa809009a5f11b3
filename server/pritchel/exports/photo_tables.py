"""The tables of photos and their markup, and the path of each photo in the archive."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select

from pritchel.exports.client_tables import TableRows
from pritchel.exports.paths import PathAllocator
from pritchel.exports.source import ExportSource, Record
from pritchel.sync.models import Photo, Visit

PHOTO_DIRECTORY = "photos"


def iterate_photo_paths(source: ExportSource) -> Iterator[tuple[Record, str]]:
    """Yield each photo with its path, which has no extension: photos/CLIENT/HORSE/DATE/TIME SECTION."""
    paths = PathAllocator()
    unassigned_directory = paths.allocate_path(PHOTO_DIRECTORY, "Unassigned")
    client_directories = {
        client_id: paths.allocate_path(PHOTO_DIRECTORY, name) for client_id, name in source.client_names.items()
    }
    horse_directories: dict[UUID, str] = {
        horse_id: paths.allocate_path(
            client_directories.get(client_id, unassigned_directory), source.horse_names[horse_id]
        )
        for horse_id, client_id in source.horse_client_ids.items()
    }
    visit_date = select(Visit.date).where(Visit.owner_id == Photo.owner_id, Visit.id == Photo.visit_id)
    for photo in source.stream_records(Photo, Photo.taken_at, extra_columns=[visit_date.label("visit_date")]):
        taken_at = photo.taken_at.astimezone(source.time_zone)
        directory = (
            f"{horse_directories.get(photo.horse_id, unassigned_directory)}/{photo.visit_date or taken_at.date()}"
        )
        name = " ".join(filter(None, [f"{taken_at:%H%M%S}", photo.section, photo.hoof_view]))
        yield photo, paths.allocate_path(directory, name)


def iterate_photos(source: ExportSource) -> TableRows:
    yield [
        *("Taken", "Client", "Horse", "Visit date", "Section", "View", "Tags", "Turned (degrees)", "Marked up"),
        *("File", "Photo ID", "Horse ID", "Visit ID"),
    ]
    for photo, path in iterate_photo_paths(source):
        yield [
            *(photo.taken_at.astimezone(source.time_zone), *source.get_names(photo.horse_id), photo.visit_date),
            *(photo.section, photo.hoof_view, ", ".join(photo.tags), photo.rotation_degrees, bool(photo.markup)),
            f"{path}.jpg" if photo.remote_path else "Not uploaded yet",
            *(photo.id, photo.horse_id, photo.visit_id),
        ]


def iterate_markup(source: ExportSource) -> TableRows:
    yield ["Taken", "Client", "Horse", "Tool", "Colour", "Text", "Points (x and y, from 0 to 1)", "Photo ID"]
    for photo in source.stream_records(Photo, Photo.taken_at):
        for stroke in photo.markup:
            yield [
                *(photo.taken_at.astimezone(source.time_zone), *source.get_names(photo.horse_id)),
                *(stroke["tool"], stroke["colour"], stroke["text"]),
                " ".join(f"[{point['x']:.4f} {point['y']:.4f}]" for point in stroke["points"]),
                photo.id,
            ]
