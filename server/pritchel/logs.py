"""JSON logs with request ids. They hold route templates, ids and error types, and never personal data."""

import logging
import time
import traceback
import uuid
import warnings
from typing import TextIO

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo

from pritchel.errors import ERROR_CODE_SCOPE_KEY, ApiError, build_error_response

logger = structlog.get_logger()


def configure_logging(level: int = logging.INFO) -> None:
    """Write our own and the libraries' log records to standard error, one JSON object per line."""
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], force=True)
    # Libraries log addresses and URLs at the INFO level, so only our own loggers use `level`.
    logging.getLogger().setLevel(logging.WARNING)
    logging.getLogger("pritchel").setLevel(level)
    warnings.showwarning = _log_warning


def _log_warning(
    message: Warning | str,
    category: type[Warning],
    filename: str,
    lineno: int,
    file: TextIO | None = None,
    line: str | None = None,
) -> None:
    """Implement `warnings.showwarning`. `message` is omitted, because openpyxl's warnings quote cell values."""
    logger.warning("python_warning", category=category.__name__, location=f"{filename}:{lineno}")


def _format_exception(exc_info: ExcInfo) -> str:
    """Format the stack and the type. The message is omitted, because it may quote a user's data."""
    error_class, _error, stack = exc_info
    return "".join([*traceback.format_tb(stack), f"{error_class.__module__}.{error_class.__qualname__}"])


class RequestLogMiddleware:
    """Logs each request, returns its id as `X-Request-Id`, and answers an unhandled exception with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid.uuid4().hex
        started_at = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("unhandled_error")
                if status_code is None:
                    error = ApiError(500, "internal_error", f"Unexpected error in request {request_id}.")
                    await build_error_response(error)(scope, receive, send_with_request_id)
                raise
            finally:
                logger.info(
                    "request",
                    method=scope["method"],
                    route=getattr(scope.get("route"), "path", None),
                    status=status_code,
                    code=scope.get(ERROR_CODE_SCOPE_KEY),
                    duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
                )
