"""Where photo files are kept. Every operation is scoped by owner."""

import os
import shutil
from collections.abc import Iterable
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Protocol, get_args
from uuid import UUID

from pritchel.photos.schemas import PhotoSize


class PhotoStore(Protocol):
    def read(self, owner_id: UUID, photo_id: UUID, size: PhotoSize) -> bytes | None:
        """Return None if the file does not exist."""

    def measure_originals(self, owner_id: UUID, photo_ids: Iterable[UUID]) -> int:
        """Return the total size of the originals in bytes. Missing files count as 0."""

    def create(self, owner_id: UUID, photo_id: UUID, size: PhotoSize, content: bytes) -> None:
        """Store `content` durably and atomically. An existing file is left unchanged."""

    def delete_photos(self, owner_id: UUID, photo_ids: Iterable[UUID]) -> None:
        """Delete every size of each photo. Missing files are ignored."""

    def delete_owner(self, owner_id: UUID) -> None:
        """Delete all of the owner's files."""


class DirectoryPhotoStore:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def read(self, owner_id: UUID, photo_id: UUID, size: PhotoSize) -> bytes | None:
        try:
            return self._get_path(owner_id, photo_id, size).read_bytes()
        except FileNotFoundError:
            return None

    def measure_originals(self, owner_id: UUID, photo_ids: Iterable[UUID]) -> int:
        byte_count = 0
        for photo_id in photo_ids:
            with suppress(FileNotFoundError):
                byte_count += self._get_path(owner_id, photo_id, "original").stat().st_size
        return byte_count

    def create(self, owner_id: UUID, photo_id: UUID, size: PhotoSize, content: bytes) -> None:
        path = self._get_path(owner_id, photo_id, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        with NamedTemporaryFile(dir=path.parent, suffix=".partial") as temporary_file:
            temporary_file.write(content)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
            # Unlike a rename, a link never replaces its target.
            with suppress(FileExistsError):
                path.hardlink_to(temporary_file.name)
        _sync_directory(path.parent)

    def delete_photos(self, owner_id: UUID, photo_ids: Iterable[UUID]) -> None:
        for photo_id in photo_ids:
            for size in get_args(PhotoSize):
                self._get_path(owner_id, photo_id, size).unlink(missing_ok=True)

    def delete_owner(self, owner_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._root_directory / str(owner_id))

    def _get_path(self, owner_id: UUID, photo_id: UUID, size: PhotoSize) -> Path:
        return self._root_directory / str(owner_id) / f"{photo_id}.{size}.jpg"


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
