from typing import Protocol

from larkline.core.errors import InvalidInputError


class CalendarFeedError(InvalidInputError):
    """A feed cannot be downloaded or parsed. `code` is stored as ExternalCalendar.error_code."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, {"url": code})


class CalendarFetcher(Protocol):
    def fetch_calendar(self, url: str) -> bytes:
        """Return the content of the private ICS feed at url, or raise CalendarFeedError."""
