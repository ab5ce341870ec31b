from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from larkline.availability.intervals import Interval
from larkline.availability.slots import has_conflict, is_slot_available, list_available_slots
from larkline.core.time_zones import get_day_start
from larkline.models.bookings import AppointmentStatus
from tests.clock import NOW
from tests.factories.appointments import create_appointment
from tests.factories.booking_types import build_weekly_hours, create_booking_type, create_time_off
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace

NEW_YORK = ZoneInfo("America/New_York")
TUESDAY = date(2027, 1, 12)


def get_tuesday_instant(time):
    return datetime.fromisoformat(f"{TUESDAY}T{time}").replace(tzinfo=NEW_YORK)


@pytest.fixture
def list_times(session, workspace):
    """Return a function that lists the start times of one workspace date as "HH:MM"."""

    def list_start_times(booking_type, day=TUESDAY, zone=NEW_YORK, **options):
        start = get_day_start(day, workspace.time_zone)
        end = get_day_start(day + timedelta(days=1), workspace.time_zone)
        slots = list_available_slots(session, workspace, booking_type, start, end, NOW, **options)
        return [f"{slot.start_at.astimezone(zone):%H:%M}" for slot in slots]

    return list_start_times


@pytest.fixture
def create_type(session, workspace):
    def create_type_with_hours(start="09:00", end="12:00", **overrides):
        fields = {"weekly_hours": build_weekly_hours(start, end), "horizon_days": 730}
        return create_booking_type(session, workspace, **fields | overrides)

    return create_type_with_hours


@pytest.fixture
def book_time(session, workspace):
    def create_tuesday_appointment(booking_type, time, **overrides):
        start_at = get_tuesday_instant(time)
        return create_appointment(
            session,
            booking_type,
            create_contact(session, workspace),
            start_at=start_at,
            **overrides,
        )

    return create_tuesday_appointment


@pytest.mark.parametrize(
    ("day", "expected_time"), [(date(2027, 11, 5), "13:00"), (date(2027, 11, 8), "14:00")]
)
def test_hours_are_wall_clock_times_on_each_date(list_times, create_type, day, expected_time):
    assert list_times(create_type("09:00", "10:00"), day, UTC) == [expected_time]


@pytest.mark.parametrize(
    ("day", "expected_times"),
    [
        (date(2027, 3, 14), ["00:00", "01:00", "03:00"]),
        (date(2027, 11, 7), ["00:00", "01:00", "01:00", "02:00", "03:00"]),
    ],
)
def test_duration_is_elapsed_time_across_a_dst_change(list_times, create_type, day, expected_times):
    assert list_times(create_type("00:00", "04:00"), day) == expected_times


def test_hours_can_end_at_24_00(list_times, create_type):
    assert list_times(create_type("22:00", "24:00")) == ["22:00", "23:00"]


@pytest.mark.parametrize(
    ("closing_time", "expected_times"), [("11:15", ["09:00", "10:15"]), ("11:00", ["09:00"])]
)
def test_only_the_buffer_can_run_past_closing_time(
    list_times, create_type, closing_time, expected_times
):
    assert list_times(create_type("09:00", closing_time, buffer_min=15)) == expected_times


def test_buffers_apply_once_between_types(list_times, create_type, book_time):
    book_time(create_type(buffer_min=15), "10:00", buffer_min=15)

    times = list_times(create_type(duration_min=30, buffer_min=15, start_interval_min=15))

    assert times == ["09:00", "09:15", "11:15", "11:30"]


@pytest.mark.parametrize(
    ("time", "expected"),
    [("09:15", False), ("09:30", True), ("11:00", True), ("11:15", False), ("22:00", False)],
)
def test_conflict_check_applies_buffers_but_not_hours(
    session, workspace, create_type, book_time, time, expected
):
    book_time(create_type(buffer_min=15), "10:00", buffer_min=15)
    start_at = get_tuesday_instant(time)
    interval = Interval(start_at, start_at + timedelta(minutes=30))

    assert has_conflict(session, workspace.id, interval, 15, NOW) is expected


@pytest.mark.parametrize(("remaining_seconds", "is_offered"), [(1, False), (0, True)])
def test_hold_blocks_its_slot_until_it_expires(
    list_times, create_type, book_time, remaining_seconds, is_offered
):
    expires_at = NOW + timedelta(seconds=remaining_seconds)
    book_time(
        create_type(), "10:00", status=AppointmentStatus.PENDING_PAYMENT, hold_expires_at=expires_at
    )

    assert ("10:00" in list_times(create_type())) is is_offered


def test_cancelled_appointment_does_not_block(list_times, create_type, book_time):
    book_time(create_type(), "10:00", status=AppointmentStatus.CANCELLED)

    assert "10:00" in list_times(create_type())


def test_appointment_does_not_conflict_with_itself(list_times, create_type, book_time):
    booking_type = create_type(end="17:00", start_interval_min=15)
    appointment = book_time(booking_type, "11:30")

    assert "11:45" in list_times(booking_type, moved_appointment=appointment)


def test_time_off_blocks_the_slots_that_it_overlaps(session, workspace, list_times, create_type):
    create_time_off(session, workspace, get_tuesday_instant("10:00"), get_tuesday_instant("10:30"))

    assert list_times(create_type()) == ["09:00", "11:00"]


def test_time_off_of_another_workspace_does_not_block(session, list_times, create_type):
    create_time_off(session, create_workspace(session), NOW, NOW + timedelta(days=7))

    assert list_times(create_type()) == ["09:00", "10:00", "11:00"]


def test_minimum_notice_hides_the_nearest_slots(list_times, create_type):
    assert list_times(create_type(min_notice_min=120), NOW.date()) == ["11:00"]


@pytest.mark.parametrize(("day", "expected_count"), [(TUESDAY, 3), (date(2027, 1, 13), 0)])
def test_horizon_includes_the_whole_of_its_last_date(list_times, create_type, day, expected_count):
    assert len(list_times(create_type(horizon_days=1), day)) == expected_count


def test_daily_limit_closes_the_date(list_times, create_type, book_time):
    booking_type = create_type(daily_limit=1)
    book_time(booking_type, "22:00")

    assert list_times(booking_type) == []


def test_daily_limit_ignores_other_types(list_times, create_type, book_time):
    book_time(create_type(), "09:00")

    assert list_times(create_type(daily_limit=1)) == ["10:00", "11:00"]


def test_time_between_two_slots_is_not_available(session, workspace, create_type):
    assert not is_slot_available(
        session, workspace, create_type(), get_tuesday_instant("09:30"), NOW
    )
