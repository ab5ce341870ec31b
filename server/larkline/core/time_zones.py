from datetime import UTC, date, datetime, time
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

TIME_ZONE_NAMES = frozenset(available_timezones() - {"Factory", "localtime"})


def format_time_zone(time_zone: str) -> str:
    """Return "New York time" for America/New_York."""
    return f"{time_zone.rpartition('/')[2].replace('_', ' ')} time"


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(day: date, time_zone: str) -> datetime:
    """Return the UTC instant at which day begins in time_zone."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def _require_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise PydanticCustomError("invalid_time_zone", "value is not an IANA time zone name")
    return name


TimeZoneName = Annotated[str, AfterValidator(_require_time_zone)]
