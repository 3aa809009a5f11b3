from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, SerializeAsAny, SkipValidation, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from pritchel.errors import describe_validation_issues
from pritchel.schemas import Instant, Schema
from pritchel.sync import records
from pritchel.sync.payloads import EntityName

MAX_OPS_PER_PUSH = 500

PushStatus = Literal["applied", "superseded", "rejected"]
PushCode = Literal["invalid_payload", "subscription_required", "record_purged", "parent_missing", "parent_deleted"]


class PushOp(Schema):
    id: UUID
    entity: EntityName
    entity_id: UUID
    op: Literal["upsert", "delete"]
    payload: dict[str, Any] | None = None
    base_version_id: UUID | None = None
    created_at: Instant


class MalformedOp(Schema):
    """An op with a readable id and an otherwise invalid envelope. It is rejected alone."""

    id: UUID
    message: str


def _parse_op(value: object, validate: ValidatorFunctionWrapHandler) -> PushOp | MalformedOp:
    try:
        op: PushOp = validate(value)
    except ValidationError as error:
        if not isinstance(value, dict):
            raise
        return MalformedOp.model_validate(
            {"id": value.get("id"), "message": describe_validation_issues(error.errors())}
        )
    return op


class PushRequest(Schema):
    ops: list[Annotated[PushOp, WrapValidator(_parse_op)]] = Field(max_length=MAX_OPS_PER_PUSH)


class PushResult(Schema):
    id: UUID
    status: PushStatus
    code: PushCode | None
    message: str | None
    # Trying each member of the union in turn would double the cost of a push.
    record: SerializeAsAny[SkipValidation[records.AnyRecord | None]] = Field(
        description="The stored record after the whole batch, if there is one."
    )


class PushResponse(Schema):
    results: list[PushResult]
    server_time: Instant


class Changes(Schema):
    clients: list[records.ClientRecord]
    horses: list[records.HorseRecord]
    shoe_configs: list[records.ShoeConfigRecord]
    appointments: list[records.AppointmentRecord]
    visits: list[records.VisitRecord]
    photos: list[records.PhotoRecord]
    loadout_items: list[records.LoadoutItemRecord]
    settings: list[records.SettingsRecord]
    sync_conflicts: list[records.SyncConflictRecord]


class PullPosition(Schema):
    cursor: str
    change_sequence: int = Field(description="A live signal with this value announces nothing after `cursor`.")
    has_more: bool
    progress: float = Field(ge=0, le=1)
    server_time: Instant


class PullResponse(PullPosition):
    changes: Changes
