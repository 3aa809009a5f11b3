"""A clock that runs at a fixed offset from the system's, so that tests start at the same instant on any day."""

import os
from datetime import datetime, timedelta

from fastapi import APIRouter

from pritchel.clock import SystemClock

OFFSET_VARIABLE = "PRITCHEL_CLOCK_OFFSET_MS"

router = APIRouter()


class OffsetClock:
    def __init__(self, offset_ms: int) -> None:
        self._offset = timedelta(milliseconds=offset_ms)

    def now(self) -> datetime:
        return SystemClock().now() + self._offset


@router.get("/clock-offset-ms")
def get_clock_offset_ms() -> int:
    return int(os.environ.get(OFFSET_VARIABLE, "0"))
