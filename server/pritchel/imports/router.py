from zoneinfo import ZoneInfo

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter

from pritchel.auth.dependencies import EntitledFarrier
from pritchel.body_limit import limit_body_size
from pritchel.dependencies import Now
from pritchel.imports.files import MAX_FILE_BYTES
from pritchel.imports.schemas import ImportPreview, ImportRequest
from pritchel.imports.service import build_preview

MAX_OPTIONS_BYTES = 16 * 1024

router = APIRouter(prefix="/imports", tags=["imports"])

# Parsing has its own threads, so a backlog of large files cannot starve sync requests.
_parse_limiter = CapacityLimiter(2)


@router.post("/preview")
@limit_body_size(MAX_FILE_BYTES * 4 // 3 + MAX_OPTIONS_BYTES)
async def preview_import(request: ImportRequest, farrier: EntitledFarrier, now: Now) -> ImportPreview:
    """Parse a CSV or .xlsx file into clients and horses. Stores nothing."""
    settings = farrier.settings
    return await to_thread.run_sync(
        lambda: build_preview(
            request,
            region_code=settings.region_code,
            default_interval_weeks=settings.default_interval_weeks,
            today=now.astimezone(ZoneInfo(settings.time_zone)).date(),
        ),
        limiter=_parse_limiter,
    )
