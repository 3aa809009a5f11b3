"""Where photo files are kept. Every operation is scoped by owner."""

import os
import shutil
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import NamedTemporaryFile, TemporaryDirectory
from typing import Protocol, get_args
from uuid import UUID

import structlog

from pritchel.errors import ApiError
from pritchel.photos.schemas import PhotoSize

logger = structlog.get_logger()


class PhotoStore(Protocol):
    """Every method raises 503 `photo_storage_unavailable` if the storage is missing, full or failing."""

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
        with self._access_directory(owner_id) as directory, suppress(FileNotFoundError):
            return _get_path(directory, photo_id, size).read_bytes()
        return None

    def measure_originals(self, owner_id: UUID, photo_ids: Iterable[UUID]) -> int:
        byte_count = 0
        with self._access_directory(owner_id) as directory:
            for photo_id in photo_ids:
                with suppress(FileNotFoundError):
                    byte_count += _get_path(directory, photo_id, "original").stat().st_size
        return byte_count

    def create(self, owner_id: UUID, photo_id: UUID, size: PhotoSize, content: bytes) -> None:
        with self._access_directory(owner_id) as directory:
            with suppress(FileExistsError):
                directory.mkdir()
                _sync_directory(self._root_directory)
            _create_file(_get_path(directory, photo_id, size), content)

    def delete_photos(self, owner_id: UUID, photo_ids: Iterable[UUID]) -> None:
        with self._access_directory(owner_id) as directory:
            for photo_id in photo_ids:
                for size in get_args(PhotoSize):
                    _get_path(directory, photo_id, size).unlink(missing_ok=True)

    def delete_owner(self, owner_id: UUID) -> None:
        with self._access_directory(owner_id) as directory, suppress(FileNotFoundError):
            shutil.rmtree(directory)

    @contextmanager
    def _access_directory(self, owner_id: UUID) -> Iterator[Path]:
        try:
            # A missing root directory is an unmounted volume, which must not read as an absence of files.
            self._root_directory.stat()
            yield self._root_directory / str(owner_id)
        except OSError as error:
            logger.error("photo_storage_unavailable", reason=error.strerror)
            raise ApiError(503, "photo_storage_unavailable", "Photo storage is unavailable; retry later.") from error


def check_directory_is_writable(root_directory: Path) -> None:
    """Raise `OSError` unless `DirectoryPhotoStore` can create files in `root_directory`."""
    with TemporaryDirectory(dir=root_directory) as directory:
        _create_file(Path(directory) / "probe", b"")


def _get_path(owner_directory: Path, photo_id: UUID, size: PhotoSize) -> Path:
    return owner_directory / f"{photo_id}.{size}.jpg"


def _create_file(path: Path, content: bytes) -> None:
    with NamedTemporaryFile(dir=path.parent, suffix=".partial") as temporary_file:
        temporary_file.write(content)
        temporary_file.flush()
        os.fsync(temporary_file.fileno())
        # Unlike a rename, a link never replaces its target.
        with suppress(FileExistsError):
            path.hardlink_to(temporary_file.name)
    _sync_directory(path.parent)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
