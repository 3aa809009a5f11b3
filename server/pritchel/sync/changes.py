"""How other features change what devices pull. Each function runs in the caller's transaction."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.errors import build_unauthenticated_error
from pritchel.notifications import notify_records_changed
from pritchel.sync.models import SyncedModel

ModelT = TypeVar("ModelT", bound=SyncedModel)

_OWNER_QUERY = select(Farrier).where(Farrier.id == bindparam("owner_id")).execution_options(populate_existing=True)
_OWNER_LOCK_QUERY = select(Farrier.id).where(Farrier.id == bindparam("owner_id")).with_for_update(key_share=True)


def load_owner(session: Session, owner_id: UUID) -> Farrier:
    """Return the owner's current row, with its settings. Raise 401 if the account was deleted."""
    farrier = session.scalar(_OWNER_QUERY, {"owner_id": owner_id})
    if farrier is None:
        raise build_unauthenticated_error()
    return farrier


def lock_owner(session: Session, owner_id: UUID) -> Farrier:
    """Lock the owner's row until the transaction ends, and return it.

    Every writer of an owner's records takes this lock first, so that change sequence order is commit order.
    """
    # Lock and read are separate statements: a statement that waits for the lock sees joined rows as they were before.
    session.execute(_OWNER_LOCK_QUERY, {"owner_id": owner_id})
    return load_owner(session, owner_id)


def allocate_change_sequences(session: Session, locked_farrier: Farrier, count: int) -> range:
    """Reserve `count` change sequence numbers, and notify the owner's devices on commit."""
    first_sequence = locked_farrier.last_change_sequence + 1
    locked_farrier.last_change_sequence += count
    notify_records_changed(session, locked_farrier.id, locked_farrier.last_change_sequence)
    return range(first_sequence, first_sequence + count)


def update_server_fields(
    session: Session, model: type[ModelT], owner_id: UUID, record_id: UUID, **values: object
) -> ModelT | None:
    """Set a record's server fields and leave its version alone. Return None if the record does not exist."""
    farrier = lock_owner(session, owner_id)
    record = session.get(model, {"owner_id": owner_id, "id": record_id}, populate_existing=True)
    if record is not None:
        _assign_and_publish(session, farrier, record, record, values)
    return record


def update_account_fields(session: Session, owner_id: UUID, **values: object) -> Farrier:
    """Set columns of `Farrier`, such as `entitlement_expires_at`, and publish the settings record that shows them."""
    farrier = lock_owner(session, owner_id)
    _assign_and_publish(session, farrier, farrier, farrier.settings, values)
    return farrier


def _assign_and_publish(
    session: Session, locked_farrier: Farrier, target: object, record: SyncedModel, values: dict[str, object]
) -> None:
    changed_values = {name: value for name, value in values.items() if getattr(target, name) != value}
    if not changed_values:
        return
    for name, value in changed_values.items():
        setattr(target, name, value)
    [record.change_sequence] = allocate_change_sequences(session, locked_farrier, 1)
    session.flush()
