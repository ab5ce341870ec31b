"""Reads busy intervals from an ICS feed."""

from collections.abc import Iterator
from datetime import UTC, date, datetime
from itertools import islice
from typing import cast
from zoneinfo import ZoneInfo

import recurring_ical_events
from icalendar import Calendar, Event, vRecur

from larkline.availability.intervals import Interval
from larkline.core.time_zones import get_day_start
from larkline.providers.calendars import CalendarFeedError

APPOINTMENT_UID_SUFFIX = "@larkline"
MAX_OCCURRENCE_COUNT = 20_000
SUB_DAILY_FREQUENCIES = {"HOURLY", "MINUTELY", "SECONDLY"}


def parse_busy_intervals(content: bytes, time_zone: str, window: Interval) -> set[Interval]:
    """Return the busy occurrences in window. Dates and floating times are read in time_zone."""
    try:
        events = list(islice(_iterate_events(content, window), MAX_OCCURRENCE_COUNT + 1))
        intervals = {
            Interval(
                _convert_to_utc(event.start, time_zone),
                _convert_to_utc(event.end, time_zone),
            )
            for event in events
            if _is_busy(event)
        }
    # The libraries report a malformed property with any of these types.
    except (AttributeError, LookupError, OverflowError, TypeError, ValueError) as error:
        raise CalendarFeedError("calendar_unreadable", "content is not valid iCalendar") from error
    if len(events) > MAX_OCCURRENCE_COUNT:
        raise CalendarFeedError(
            "calendar_too_large", f"more than {MAX_OCCURRENCE_COUNT} occurrences"
        )
    return {interval for interval in intervals if interval.start_at < interval.end_at}


def _iterate_events(content: bytes, window: Interval) -> Iterator[Event]:
    calendar = Calendar.from_ical(content)
    rules = (rule for event in calendar.events for rule in event.rrules)
    # Expansion starts at DTSTART, so one such rule could take hours to reach window.
    if any(_is_sub_daily(rule) for rule in rules):
        raise CalendarFeedError("calendar_too_large", "an RRULE repeats more than once a day")
    for series in recurring_ical_events.of(calendar).series:
        for occurrence in series.between(*window):
            yield cast(Event, occurrence.as_component(keep_recurrence_attributes=False))


def _is_busy(event: Event) -> bool:
    is_free = event.get("STATUS") == "CANCELLED" or event.get("TRANSP") == "TRANSPARENT"
    # A copy of an appointment would keep blocking its time after a reschedule.
    return not is_free and not event.uid.endswith(APPOINTMENT_UID_SUFFIX)


def _is_sub_daily(rule: vRecur) -> bool:
    has_time_list = any(len(rule.get(part, [])) > 1 for part in ("BYHOUR", "BYMINUTE", "BYSECOND"))
    return has_time_list or not SUB_DAILY_FREQUENCIES.isdisjoint(rule["FREQ"])


def _convert_to_utc(value: date, time_zone: str) -> datetime:
    if not isinstance(value, datetime):
        return get_day_start(value, time_zone)
    return value.replace(tzinfo=value.tzinfo or ZoneInfo(time_zone)).astimezone(UTC)
