from typing import Protocol


class CalendarFetcher(Protocol):
    """Downloads a private ICS feed."""
