from datetime import date, timedelta

from hypothesis import HealthCheck, assume, given, settings
from hypothesis import strategies as st

from larkline.availability.intervals import Interval, IntervalSet
from larkline.availability.slot_generation import generate_slots
from larkline.availability.slots import list_available_slots
from larkline.core.time_zones import get_day_start
from larkline.models.availability import BookingType
from tests.clock import NOW
from tests.factories.appointments import create_appointment, post_public_booking
from tests.factories.booking_types import build_weekly_hours, create_booking_type, create_time_off
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace

# Dates of DST changes, including ones at midnight and one of 30 minutes, then two odd offsets.
ZONE_AND_DATE_PAIRS = [
    ("America/New_York", date(2027, 3, 14)),
    ("America/New_York", date(2027, 11, 7)),
    ("Europe/London", date(2027, 10, 31)),
    ("America/Santiago", date(2027, 4, 4)),
    ("America/Santiago", date(2027, 9, 5)),
    ("America/Nuuk", date(2027, 3, 28)),
    ("Australia/Lord_Howe", date(2027, 10, 3)),
    ("Asia/Kathmandu", date(2027, 6, 1)),
    ("Pacific/Kiritimati", date(2027, 12, 31)),
]
WINDOW_MINUTES = 48 * 60

zones_and_dates = st.sampled_from(ZONE_AND_DATE_PAIRS)
buffers = st.sampled_from([0, 5, 15, 45])
offsets = st.integers(0, WINDOW_MINUTES).map(lambda minutes: timedelta(minutes=minutes))
lengths = st.integers(1, 240).map(lambda minutes: timedelta(minutes=minutes))
intervals = st.builds(
    lambda offset, length: Interval(NOW + offset, NOW + offset + length), offsets, lengths
)
# Each example creates its own workspace, so examples can share the fixtures.
database_settings = settings(
    max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


@st.composite
def generate_schedules(draw):
    half_hours = sorted(draw(st.sets(st.integers(0, 48), min_size=2, max_size=6)))
    times = [f"{index // 2:02}:{index % 2 * 30:02}" for index in half_hours]
    ranges = zip(times[::2], times[1::2], strict=False)
    return {
        "weekly_hours": [
            hours for start, end in ranges for hours in build_weekly_hours(start, end)
        ],
        "duration_min": draw(st.sampled_from([15, 30, 50, 120])),
        "buffer_min": draw(buffers),
        "start_interval_min": draw(st.sampled_from([None, 15, 60])),
        "horizon_days": 730,
    }


def build_window(time_zone, day):
    start_at = get_day_start(day - timedelta(days=1), time_zone)
    return Interval(start_at, start_at + timedelta(minutes=WINDOW_MINUTES))


def has_overlap(first, second):
    return first.start_at < second.end_at and second.start_at < first.end_at


def add_buffer(interval, buffer_min):
    return Interval(interval.start_at, interval.end_at + timedelta(minutes=buffer_min))


@given(st.lists(intervals, max_size=20), intervals)
def test_interval_set_agrees_with_pairwise_comparison(members, candidate):
    expected = any(has_overlap(member, candidate) for member in members)

    assert IntervalSet(members).has_overlap(*candidate) is expected


@settings(max_examples=300)
@given(zones_and_dates, generate_schedules())
def test_every_slot_is_also_generated_for_a_window_of_its_own(zone_and_date, schedule):
    def generate_in_window(window):
        return generate_slots(BookingType(**schedule), zone_and_date[0], window, IntervalSet([]))

    for slot in generate_in_window(build_window(*zone_and_date)):
        assert generate_in_window(
            Interval(slot.start_at, slot.start_at + timedelta.resolution)
        ) == [slot]


@given(zones_and_dates, st.sampled_from([15, 30]))
def test_open_days_are_covered_without_gaps(zone_and_date, duration_min):
    hours = build_weekly_hours("00:00", "24:00")
    booking_type = BookingType(duration_min=duration_min, buffer_min=0, weekly_hours=hours)

    slots = generate_slots(
        booking_type, zone_and_date[0], build_window(*zone_and_date), IntervalSet([])
    )

    assert len(slots) == WINDOW_MINUTES // duration_min


@database_settings
@given(zones_and_dates, generate_schedules(), offsets, buffers, offsets, lengths)
def test_exactly_the_slots_that_overlap_nothing_are_listed(
    session,
    zone_and_date,
    schedule,
    appointment_offset,
    other_buffer_min,
    time_off_offset,
    time_off_length,
):
    workspace = create_workspace(session, time_zone=zone_and_date[0])
    window = build_window(*zone_and_date)
    booking_type = create_booking_type(session, workspace, **schedule)
    all_slots = list_available_slots(session, workspace, booking_type, *window, NOW)
    other_type = create_booking_type(session, workspace, buffer_min=other_buffer_min)
    appointment = create_appointment(
        session,
        other_type,
        create_contact(session, workspace),
        start_at=window.start_at + appointment_offset,
    )
    time_off_start = window.start_at + time_off_offset
    time_off = create_time_off(session, workspace, time_off_start, time_off_start + time_off_length)

    slots = list_available_slots(session, workspace, booking_type, *window, NOW)

    occupied = add_buffer(appointment, other_buffer_min)
    assert slots == [
        slot
        for slot in all_slots
        if not has_overlap(add_buffer(slot, booking_type.buffer_min), occupied)
        and not has_overlap(slot, time_off)
    ]


@database_settings
@given(zones_and_dates, generate_schedules(), st.lists(st.integers(0, 200), min_size=3, max_size=3))
def test_listed_slot_can_be_booked_after_any_earlier_bookings(
    session, anonymous_client, zone_and_date, schedule, indexes
):
    workspace = create_workspace(session, time_zone=zone_and_date[0])
    window = build_window(*zone_and_date)
    booking_type = create_booking_type(session, workspace, **schedule)

    for index in indexes:
        slots = list_available_slots(session, workspace, booking_type, *window, NOW)
        assume(slots)
        start_at = slots[index % len(slots)].start_at
        assert post_public_booking(anonymous_client, booking_type, start_at).status_code == 201


def test_range_that_ends_in_a_gap_before_midnight_stays_on_its_date():
    # In Nuuk, 23:00 on this Saturday becomes 00:00 on Sunday.
    hours = build_weekly_hours("22:30", "23:30", days=[6])
    booking_type = BookingType(duration_min=30, buffer_min=0, weekly_hours=hours)
    window = build_window("America/Nuuk", date(2027, 3, 28))

    assert len(generate_slots(booking_type, "America/Nuuk", window, IntervalSet([]))) == 1
