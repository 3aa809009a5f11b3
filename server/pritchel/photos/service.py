from uuid import UUID

from sqlalchemy.orm import Session

from pritchel.errors import ApiError
from pritchel.photos.store import PhotoStore
from pritchel.sync.changes import update_server_fields
from pritchel.sync.models import Photo


def build_not_found_error(photo_id: UUID) -> ApiError:
    return ApiError(404, "photo_not_found", f"This account has no photo {photo_id}.")


def save_original(
    session: Session, store: PhotoStore, owner_id: UUID, photo_id: UUID, *, original: bytes, thumbnail: bytes
) -> str:
    """Store both files, publish the record's `remote_path` and return it. A deleted record accepts its file too."""
    remote_path = f"/photos/{photo_id}"
    # This takes the owner's lock, so neither a purge nor an account deletion can leave the files orphaned.
    if update_server_fields(session, Photo, owner_id, photo_id, remote_path=remote_path) is None:
        raise build_not_found_error(photo_id)
    if store.read(owner_id, photo_id, "original") not in (None, original):
        raise ApiError(409, "original_differs", f"Photo {photo_id} already has a different original.")
    store.create(owner_id, photo_id, "original", original)
    store.create(owner_id, photo_id, "thumbnail", thumbnail)
    return remote_path
