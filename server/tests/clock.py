from datetime import UTC, datetime, timedelta

# Monday, 09:00 in New York.
NOW = datetime(2027, 1, 11, 14, 0, tzinfo=UTC)


class FixedClock:
    def __init__(self):
        self.time = NOW

    def get_time(self):
        return self.time

    def advance_time(self, **duration):
        self.time += timedelta(**duration)
