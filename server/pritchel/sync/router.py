from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from isal import igzip

from pritchel.auth.dependencies import CurrentFarrierId
from pritchel.context import run_in_transaction
from pritchel.dependencies import Context, Now
from pritchel.sync.cursor import CURSOR_PATTERN
from pritchel.sync.pull import render_pull_page
from pritchel.sync.push import push_ops
from pritchel.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.post("/sync/push")
async def push_changes(body: PushRequest, farrier_id: CurrentFarrierId, context: Context, now: Now) -> PushResponse:
    """Apply ops in order, in one transaction. An invalid op is rejected alone."""
    results = await run_in_transaction(context, lambda session: push_ops(session, farrier_id, body.ops, now))
    return PushResponse(results=results, server_time=now)


@router.get("/sync/pull", response_model=PullResponse)
def pull_changes(
    request: Request,
    farrier_id: CurrentFarrierId,
    context: Context,
    now: Now,
    since: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> Response:
    """Return the next page of changes after the cursor `since`, or 410 if it has expired."""
    with context.database.begin() as session:
        body = render_pull_page(session, farrier_id, since, now).encode()
    headers = {"Cache-Control": "no-store"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        # ISA-L is several times faster than the middleware's zlib, which would take a third of a first sync.
        body = igzip.compress(body, compresslevel=1)
        headers["Content-Encoding"] = "gzip"
    return Response(body, media_type="application/json", headers=headers)
