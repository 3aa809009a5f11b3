from datetime import UTC, datetime, timedelta


class FakeClock:
    """Starts on Monday 1 March 2027 at 09:00 UTC, and moves only when told to."""

    def __init__(self):
        self.instant = datetime(2027, 3, 1, 9, tzinfo=UTC)

    def now(self):
        return self.instant

    def advance(self, **duration):
        self.instant += timedelta(**duration)
