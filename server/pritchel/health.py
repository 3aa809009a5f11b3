from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pritchel.auth.models import Farrier
from pritchel.dependencies import DatabaseSession
from pritchel.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health() -> HealthResponse:
    """Liveness: the process answers requests."""
    return HealthResponse()


@router.get("/ready")
def check_readiness(session: DatabaseSession) -> HealthResponse:
    """Readiness: the database answers queries. Otherwise 503 `database_unavailable`."""
    session.execute(select(Farrier.id).limit(1))
    return HealthResponse()
