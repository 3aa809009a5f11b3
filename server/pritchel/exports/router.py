"""Neither route needs an entitlement: a farrier can always take their records out."""

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from pritchel.auth.dependencies import CurrentFarrier, CurrentFarrierId
from pritchel.dependencies import Context
from pritchel.exports.archive import stream_archive, write_snapshot
from pritchel.exports.summary import ExportSummary, summarize_export

ARCHIVE_HEADERS = {"Content-Disposition": 'attachment; filename="pritchel-export.zip"', "Cache-Control": "no-store"}

router = APIRouter(prefix="/exports", tags=["exports"])

# Bounds the threads and database connections that exports take from sync requests.
_snapshot_limiter = CapacityLimiter(2)


@router.get("/summary")
def get_export_summary(farrier_id: CurrentFarrierId, context: Context) -> ExportSummary:
    with context.database.begin() as session:
        return summarize_export(session, context.photo_store, farrier_id)


@router.get("/archive", response_class=StreamingResponse, responses={200: {"content": {"application/zip": {}}}})
async def download_export(farrier: CurrentFarrier, context: Context, photos: bool = False) -> StreamingResponse:
    snapshot = await to_thread.run_sync(write_snapshot, context, farrier, photos, limiter=_snapshot_limiter)
    chunks = stream_archive(snapshot, context.photo_store)
    return StreamingResponse(chunks, media_type="application/zip", headers=ARCHIVE_HEADERS)
