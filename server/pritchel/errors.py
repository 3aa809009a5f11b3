"""The one error type, and the handlers that give every failure the shape `{code, message}`."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pritchel.schemas import Schema

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)
ERROR_CODE_SCOPE_KEY = "pritchel.error_code"
MAX_REPORTED_ISSUES = 3

logger = structlog.get_logger()


class ErrorResponse(Schema):
    code: str
    message: str


class ApiError(HTTPException):
    """A failure that the client can act on. `code` is stable and snake_case; `message` is for developers."""

    def __init__(self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(status_code, message, headers)
        self.code = code


def build_unauthenticated_error() -> ApiError:
    message = "The session token is missing, invalid, revoked or expired."
    return ApiError(401, "unauthenticated", message, {"WWW-Authenticate": "Bearer"})


def build_payload_too_large_error(subject: str, max_bytes: int) -> ApiError:
    return ApiError(413, "payload_too_large", f"The {subject} exceeds {max_bytes} bytes.")


def log_database_error(error: Exception, **fields: str) -> None:
    """Log the driver's exception type, which tells a statement timeout or a deadlock from a lost connection."""
    logger.warning("database_unavailable", error_type=type(getattr(error, "orig", error)).__name__, **fields)


def describe_validation_issues(issues: Sequence[Mapping[str, Any]]) -> str:
    """Name the invalid fields and the rules that they break, without echoing their values."""
    return "; ".join(f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in issues[:MAX_REPORTED_ISSUES])


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def install_error_handlers(app: FastAPI) -> None:
    for error_class in (HTTPException, RequestValidationError, *DATABASE_UNAVAILABLE_ERRORS):
        app.add_exception_handler(error_class, _handle_error)


async def _handle_error(request: Request, error: Exception) -> JSONResponse:
    api_error = _convert_to_api_error(error)
    request.scope[ERROR_CODE_SCOPE_KEY] = api_error.code
    return build_error_response(api_error)


def _convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return ApiError(422, "invalid_request", describe_validation_issues(error.errors()))
    if isinstance(error, HTTPException):
        return ApiError(error.status_code, HTTPStatus(error.status_code).name.lower(), error.detail, error.headers)
    log_database_error(error)
    return ApiError(503, "database_unavailable", "The database is unavailable; retry later.", {"Retry-After": "5"})
