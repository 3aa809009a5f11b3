from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.auth.sessions import revoke_sessions
from pritchel.photos.store import PhotoStore
from pritchel.sync.changes import lock_owner


def delete_account(session: Session, photo_store: PhotoStore, farrier_id: UUID) -> None:
    """Delete the account's records, sessions and files.

    The files go before the commit: if that fails, the account still exists and the request can be repeated.
    """
    lock_owner(session, farrier_id)
    revoke_sessions(session, farrier_id)
    session.execute(delete(Farrier).where(Farrier.id == farrier_id))
    photo_store.delete_owner(farrier_id)
