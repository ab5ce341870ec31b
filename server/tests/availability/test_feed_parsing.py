from datetime import timedelta

import pytest

from larkline.availability.feed_parsing import MAX_OCCURRENCE_COUNT, parse_busy_intervals
from larkline.availability.intervals import Interval
from larkline.providers.calendars import CalendarFeedError
from tests.clock import NOW
from tests.factories.calendar_feeds import TUESDAY_MORNING_EVENT, build_feed


def parse_utc_ranges(content):
    window = Interval(NOW, NOW + timedelta(days=90))
    intervals = parse_busy_intervals(content.encode(), "America/New_York", window)
    return [
        f"{start_at:%m-%d %H:%M}/{end_at:%m-%d %H:%M}" for start_at, end_at in sorted(intervals)
    ]


def test_floating_time_is_read_in_the_workspace_zone():
    feed = build_feed("DTSTART:20270112T090000", "DURATION:PT1H")

    assert parse_utc_ranges(feed) == ["01-12 14:00/01-12 15:00"]


def test_all_day_event_covers_the_workspace_date():
    assert parse_utc_ranges(build_feed("DTSTART;VALUE=DATE:20270112")) == [
        "01-12 05:00/01-13 05:00"
    ]


def test_recurrence_keeps_its_wall_clock_time_across_a_dst_change():
    feed = build_feed(
        "DTSTART;TZID=Europe/London:20270325T090000", "DURATION:PT1H", "RRULE:FREQ=WEEKLY;COUNT=2"
    )

    assert parse_utc_ranges(feed) == ["03-25 09:00/03-25 10:00", "04-01 08:00/04-01 09:00"]


@pytest.mark.parametrize("line", ["STATUS:CANCELLED", "TRANSP:TRANSPARENT"])
def test_cancelled_or_transparent_event_is_not_busy(line):
    assert parse_utc_ranges(build_feed(*TUESDAY_MORNING_EVENT, line)) == []


def test_copy_of_an_appointment_is_not_busy():
    assert parse_utc_ranges(build_feed(*TUESDAY_MORNING_EVENT, uid="1@larkline")) == []


@pytest.mark.parametrize(
    "content", ["", "<html>Sign in</html>", build_feed("DTSTART:soon"), build_feed()]
)
def test_malformed_feed_is_refused(content):
    with pytest.raises(CalendarFeedError, match="not valid iCalendar"):
        parse_utc_ranges(content)


def test_sub_daily_recurrence_is_refused():
    with pytest.raises(CalendarFeedError, match="more than once a day"):
        parse_utc_ranges(build_feed(*TUESDAY_MORNING_EVENT, "RRULE:FREQ=SECONDLY"))


def test_feed_with_too_many_occurrences_is_refused():
    content = build_feed(*TUESDAY_MORNING_EVENT, "RRULE:FREQ=DAILY").encode()
    window = Interval(NOW, NOW + timedelta(days=MAX_OCCURRENCE_COUNT + 2))

    with pytest.raises(CalendarFeedError, match="occurrences"):
        parse_busy_intervals(content, "UTC", window)
