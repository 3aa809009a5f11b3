"""Refuses oversized request bodies with 413, before or while they are read.

FastAPI's own `max_body_size` is not used, because its response is plain text and not `{code, message}`.
"""

from collections.abc import Callable
from typing import TypeVar

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pritchel.errors import build_payload_too_large_error

DEFAULT_MAX_BODY_BYTES = 5 * 1024 * 1024
_LIMIT_ATTRIBUTE = "max_body_bytes"

EndpointT = TypeVar("EndpointT")


def limit_body_size(max_body_bytes: int) -> Callable[[EndpointT], EndpointT]:
    """Decorate an endpoint, below its route decorator, to replace `DEFAULT_MAX_BODY_BYTES` for it."""

    def set_limit(endpoint: EndpointT) -> EndpointT:
        setattr(endpoint, _LIMIT_ATTRIBUTE, max_body_bytes)
        return endpoint

    return set_limit


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _enforce_limit(scope, int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _enforce_limit(scope, received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def _enforce_limit(scope: Scope, byte_count: int) -> None:
    # The router has put the endpoint in `scope` by the time that the body is read.
    max_body_bytes = getattr(scope.get("endpoint"), _LIMIT_ATTRIBUTE, DEFAULT_MAX_BODY_BYTES)
    if byte_count > max_body_bytes:
        raise build_payload_too_large_error("request body", max_body_bytes)
