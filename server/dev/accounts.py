"""Routes that put an account in a state that would otherwise take weeks to reach."""

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import update
from sqlalchemy.orm import Session

from pritchel.auth.accounts import find_farrier_by_email
from pritchel.auth.models import Farrier
from pritchel.dependencies import Context, Now
from pritchel.errors import ApiError
from pritchel.schemas import Instant, Schema
from pritchel.sync.changes import lock_owner, update_account_fields
from pritchel.sync.entities import ENTITIES
from pritchel.sync.purge import purge_tombstones
from pritchel.sync.records import SettingsRecord, build_settings_record

router = APIRouter()


class EntitlementRequest(Schema):
    email: str
    trial_ends_at: Instant
    entitlement_expires_at: Instant | None = None


class PurgeRequest(Schema):
    email: str
    days: Annotated[int, Field(ge=0, le=36_500)]


def get_farrier(session: Session, email: str) -> Farrier:
    farrier = find_farrier_by_email(session, email)
    if farrier is None:
        raise ApiError(404, "not_found", f"No account has the email {email}.")
    return farrier


@router.post("/entitlement")
def set_entitlement(body: EntitlementRequest, context: Context, now: Now) -> SettingsRecord:
    with context.database.begin() as session:
        farrier_id = get_farrier(session, body.email).id
        farrier = update_account_fields(session, farrier_id, **body.model_dump(exclude={"email"}))
        return build_settings_record(farrier, now)


@router.post("/purge", status_code=204)
def age_and_purge_tombstones(body: PurgeRequest, context: Context) -> None:
    """Make the account's tombstones `days` older, then run the purge for it."""
    with context.database.begin() as session:
        farrier = lock_owner(session, get_farrier(session, body.email).id)
        for entity in ENTITIES:
            model = entity.model
            session.execute(
                update(model)
                .where(model.owner_id == farrier.id, model.deleted)
                .values(deleted_at=model.deleted_at - timedelta(days=body.days))
            )
    purge_tombstones(context, farrier.id)
