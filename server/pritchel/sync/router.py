from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from isal import igzip

from pritchel.auth.dependencies import CurrentFarrier
from pritchel.dependencies import DatabaseSession, Now
from pritchel.sync.cursor import CURSOR_PATTERN
from pritchel.sync.pull import render_pull_page
from pritchel.sync.push import push_ops
from pritchel.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.post("/sync/push")
def push_changes(body: PushRequest, farrier: CurrentFarrier, session: DatabaseSession, now: Now) -> PushResponse:
    """Apply ops in order, in one transaction. An invalid op is rejected alone."""
    return PushResponse(results=push_ops(session, farrier.id, body.ops, now), server_time=now)


@router.get("/sync/pull", response_model=PullResponse)
def pull_changes(
    request: Request,
    farrier: CurrentFarrier,
    session: DatabaseSession,
    now: Now,
    since: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> Response:
    """Return the next page of changes after the cursor `since`, or 410 if it has expired."""
    body = render_pull_page(session, farrier.id, since, now).encode()
    headers = {"Cache-Control": "no-store"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        # ISA-L is several times faster than the middleware's zlib, which would take a third of a first sync.
        body = igzip.compress(body, compresslevel=1)
        headers["Content-Encoding"] = "gzip"
    return Response(body, media_type="application/json", headers=headers)
