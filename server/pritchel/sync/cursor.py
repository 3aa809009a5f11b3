from dataclasses import dataclass

from pritchel.auth.models import Farrier
from pritchel.errors import ApiError

CURSOR_PATTERN = r"^[0-9]{1,18}\.[0-9]{1,18}$"


@dataclass(frozen=True)
class Cursor:
    sequence: int
    """The device has every change up to this change sequence."""
    watermark: int
    """The owner's last change sequence when the device's full pull began.

    The device never saw a live version of a tombstone at or below it, so purging one does not expire the cursor.
    """

    def __str__(self) -> str:
        return f"{self.sequence}.{self.watermark}"


def resolve_cursor(since: str | None, farrier: Farrier) -> Cursor:
    """Parse `since`, or begin a full pull if it is None. Raise 410 if continuing from it could miss a change."""
    if since is None:
        return Cursor(sequence=0, watermark=farrier.last_change_sequence)
    cursor = Cursor(*map(int, since.split(".")))
    # The upper bound fails when the database was restored from a backup that is older than the cursor.
    if not farrier.last_purged_sequence <= max(cursor.sequence, cursor.watermark) <= farrier.last_change_sequence:
        raise ApiError(410, "cursor_expired", "The cursor may have missed changes; pull again without `since`.")
    return cursor
