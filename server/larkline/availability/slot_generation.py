"""Slot arithmetic. Nothing here reads the database or the clock."""

from collections.abc import Collection, Iterator
from datetime import date, datetime, timedelta

from larkline.availability.intervals import Interval, IntervalSet
from larkline.availability.weekly_hours import resolve_wall_clock_time
from larkline.core.time_zones import get_local_date
from larkline.models.availability import BookingType


def generate_slots(
    booking_type: BookingType,
    time_zone: str,
    window: Interval,
    blocked_time: IntervalSet,
    excluded_dates: Collection[date] = (),
    *,
    duration: timedelta | None = None,
) -> list[Interval]:
    """Return, in order, the slots that start in window and do not overlap blocked_time."""
    duration = duration or timedelta(minutes=booking_type.duration_min)
    # A set, because ranges on both sides of a DST gap can resolve to the same instants.
    start_times = {
        start_at
        for day in _iterate_dates(window, time_zone)
        if day not in excluded_dates
        for start_at in _iterate_start_times(booking_type, duration, day, time_zone)
        if window.start_at <= start_at < window.end_at
        and not blocked_time.has_overlap(start_at, start_at + duration)
    }
    return [Interval(start_at, start_at + duration) for start_at in sorted(start_times)]


def _iterate_dates(window: Interval, time_zone: str) -> Iterator[date]:
    day = get_local_date(window.start_at, time_zone)
    last_day = get_local_date(window.end_at, time_zone)
    while day <= last_day:
        yield day
        day += timedelta(days=1)


def _iterate_start_times(
    booking_type: BookingType, duration: timedelta, day: date, time_zone: str
) -> Iterator[datetime]:
    default_step_min = booking_type.duration_min + booking_type.buffer_min
    step = timedelta(minutes=booking_type.start_interval_min or default_step_min)
    day_end = resolve_wall_clock_time(day, "24:00", time_zone)
    for hours in booking_type.weekly_hours:
        if hours["day"] != day.isoweekday():
            continue
        start_at = resolve_wall_clock_time(day, hours["start"], time_zone)
        # A closing time in a DST gap just before midnight resolves to the next date.
        closing_at = min(resolve_wall_clock_time(day, hours["end"], time_zone), day_end)
        while start_at + duration <= closing_at:
            yield start_at
            start_at += step
