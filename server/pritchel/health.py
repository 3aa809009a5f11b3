from typing import Literal

from fastapi import APIRouter

from pritchel.database import has_pending_migrations
from pritchel.dependencies import Context
from pritchel.errors import ApiError
from pritchel.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health() -> HealthResponse:
    """Liveness: the process answers requests."""
    return HealthResponse()


@router.get("/ready")
def check_readiness(context: Context) -> HealthResponse:
    """Readiness: the database answers and is migrated. Otherwise 503."""
    with context.database.begin() as session:
        if has_pending_migrations(session):
            raise ApiError(503, "migrations_pending", "The database schema is out of date; run `pritchel migrate`.")
    return HealthResponse()
