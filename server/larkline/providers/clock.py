from datetime import datetime
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current instant in UTC."""
