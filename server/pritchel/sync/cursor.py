import secrets
from dataclasses import dataclass

from sqlalchemy import update
from sqlalchemy.orm import Session

from pritchel.auth.models import Farrier
from pritchel.errors import ApiError

CURSOR_PATTERN = r"^[0-9]{1,18}\.[0-9]{1,18}\.[0-9]{1,18}$"


@dataclass(frozen=True)
class Cursor:
    sequence: int
    """The device has every change up to this change sequence."""
    watermark: int
    """The owner's last change sequence when the device's full pull began.

    The device never saw a live version of a tombstone at or below it, so purging one does not expire the cursor.
    """
    generation: int
    """Changes when the database is restored from a backup, after which change sequences are reused."""

    def __str__(self) -> str:
        return f"{self.sequence}.{self.watermark}.{self.generation}"


def resolve_cursor(since: str | None, farrier: Farrier) -> Cursor:
    """Parse `since`, or begin a full pull if it is None. Raise 410 if continuing from it could miss a change."""
    if since is None:
        return Cursor(sequence=0, watermark=farrier.last_change_sequence, generation=farrier.cursor_generation)
    cursor = Cursor(*map(int, since.split(".")))
    position = max(cursor.sequence, cursor.watermark)
    if cursor.generation != farrier.cursor_generation or position > farrier.last_change_sequence:
        raise ApiError(410, "database_restored", "Push recent changes again, and pull again without `since`.")
    if position < farrier.last_purged_sequence:
        raise ApiError(410, "cursor_expired", "The cursor may have missed changes; pull again without `since`.")
    return cursor


def expire_all_cursors(session: Session) -> None:
    # A counter would repeat a generation when one backup is restored twice.
    session.execute(update(Farrier).values(cursor_generation=secrets.randbits(48)))
