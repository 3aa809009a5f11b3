from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return truncate_to_milliseconds(datetime.now(UTC))


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Drop the precision that the wire format lacks, so that stored and transmitted instants compare equal."""
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)
