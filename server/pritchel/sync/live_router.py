"""The WebSocket that tells a device when to pull. The token is its first message, so that no URL holds it."""

from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from pritchel.auth.sessions import authenticate_token
from pritchel.context import AppContext
from pritchel.dependencies import Context
from pritchel.errors import DATABASE_UNAVAILABLE_ERRORS
from pritchel.notifications import RECORDS_CHANGED_CHANNEL, SESSIONS_REVOKED_CHANNEL
from pritchel.schemas import Schema
from pritchel.sync.live_updates import NotificationRelay

UNAUTHENTICATED_CLOSE_CODE = 4401
TOKEN_TIMEOUT_SECONDS = 10

router = APIRouter()


class TokenMessage(Schema):
    token: str


@router.websocket("/sync/live")
async def stream_live_updates(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    # A late token is not 4401, which would sign out a device that only has a poor connection.
    with anyio.move_on_after(TOKEN_TIMEOUT_SECONDS) as token_timeout:
        first_message = await websocket.receive()
    if token_timeout.cancelled_caught:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    elif first_message["type"] == "websocket.receive":
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_serve_device, websocket, context, first_message.get("text") or "")
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            tasks.cancel_scope.cancel()


async def _serve_device(websocket: WebSocket, context: AppContext, token_message: str) -> None:
    with suppress(WebSocketDisconnect):
        close_code = UNAUTHENTICATED_CLOSE_CODE
        try:
            await _send_signals_while_authenticated(websocket, context, token_message)
        except DATABASE_UNAVAILABLE_ERRORS:
            close_code = status.WS_1013_TRY_AGAIN_LATER
        await websocket.close(close_code)


async def _send_signals_while_authenticated(websocket: WebSocket, context: AppContext, token_message: str) -> None:
    try:
        token = TokenMessage.model_validate_json(token_message).token
    except ValidationError:
        return
    auth_session = await run_in_threadpool(authenticate_token, context, token)
    if auth_session is None:
        return

    relay: NotificationRelay = websocket.app.state.notification_relay
    with relay.subscribe(auth_session.farrier_id) as subscription:
        subscription.notify_all_channels()
        while True:
            channels = await subscription.wait_for_channels()
            if SESSIONS_REVOKED_CHANNEL in channels and not await run_in_threadpool(authenticate_token, context, token):
                return
            if RECORDS_CHANGED_CHANNEL in channels:
                await websocket.send_json({"type": "pull", "changeSequence": channels[RECORDS_CHANGED_CHANNEL]})
