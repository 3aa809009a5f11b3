from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Response, UploadFile

from pritchel.auth.dependencies import CurrentFarrierId
from pritchel.body_limit import limit_body_size
from pritchel.context import run_in_transaction
from pritchel.dependencies import Context
from pritchel.errors import build_payload_too_large_error
from pritchel.photos.schemas import PhotoSize, UploadResponse
from pritchel.photos.service import build_not_found_error, save_original
from pritchel.photos.thumbnails import create_thumbnail

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 4096
CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}

router = APIRouter(prefix="/photos", tags=["photos"])

# Decoding has its own threads and holds no connection, so a backlog of uploads cannot starve sync requests.
_decode_limiter = CapacityLimiter(2)


@router.put("/{photo_id}/original")
@limit_body_size(MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES)
async def upload_original(
    photo_id: UUID, file: UploadFile, farrier_id: CurrentFarrierId, context: Context
) -> UploadResponse:
    """Needs no entitlement: sync accepted the photo's record, so the work was done while entitled."""
    original = await file.read()
    if len(original) > MAX_FILE_BYTES:
        raise build_payload_too_large_error("file", MAX_FILE_BYTES)
    thumbnail = await to_thread.run_sync(create_thumbnail, original, limiter=_decode_limiter)
    remote_path = await run_in_transaction(
        context,
        lambda session: save_original(
            session, context.photo_store, farrier_id, photo_id, original=original, thumbnail=thumbnail
        ),
    )
    return UploadResponse(remote_path=remote_path)


@router.get("/{photo_id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
def get_photo(photo_id: UUID, farrier_id: CurrentFarrierId, context: Context, size: PhotoSize = "original") -> Response:
    content = context.photo_store.read(farrier_id, photo_id, size)
    if content is None:
        raise build_not_found_error(photo_id)
    return Response(content, media_type="image/jpeg", headers=CACHE_HEADERS)
