from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from larkline.core.schemas import ApiModel

MAX_RANGE_COUNT = 7 * 12

# Zero-padded, so that string order is time order.
WallClockTime = Annotated[
    str, StringConstraints(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")
]


class HoursRange(ApiModel):
    day: int = Field(ge=1, le=7, description="ISO weekday: Monday is 1 and Sunday is 7")
    start: WallClockTime
    end: WallClockTime


def resolve_wall_clock_time(day: date, wall_clock_time: str, time_zone: str) -> datetime:
    """Return the UTC instant of "HH:mm" on day. "24:00" is the start of the next day."""
    hours, minutes = wall_clock_time.split(":")
    midnight = datetime.combine(day, time.min, ZoneInfo(time_zone))
    # Adding to a zoned datetime moves the wall clock, whatever the elapsed time.
    return (midnight + timedelta(hours=int(hours), minutes=int(minutes))).astimezone(UTC)


def _sort_disjoint_ranges(ranges: list[HoursRange]) -> list[HoursRange]:
    if any(hours.end <= hours.start for hours in ranges):
        raise PydanticCustomError("end_not_after_start", "end must be later than start")
    sorted_ranges = sorted(ranges, key=lambda hours: (hours.day, hours.start))
    for earlier, later in pairwise(sorted_ranges):
        if earlier.day == later.day and later.start < earlier.end:
            raise PydanticCustomError(
                "hours_overlap", "ranges of day={day} overlap", {"day": later.day}
            )
    return sorted_ranges


WeeklyHours = Annotated[
    list[HoursRange], Field(max_length=MAX_RANGE_COUNT), AfterValidator(_sort_disjoint_ranges)
]
