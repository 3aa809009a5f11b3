import shutil
from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.auth.sessions import revoke_sessions
from pritchel.settings import Settings
from pritchel.sync.changes import lock_owner


def delete_account(session: Session, settings: Settings, farrier_id: UUID) -> None:
    """Delete the account's records, sessions and files.

    The files go before the commit: if that fails, the account still exists and the request can be repeated.
    """
    lock_owner(session, farrier_id)
    revoke_sessions(session, farrier_id)
    session.execute(delete(Farrier).where(Farrier.id == farrier_id))
    with suppress(FileNotFoundError):
        shutil.rmtree(settings.photo_directory / str(farrier_id))
