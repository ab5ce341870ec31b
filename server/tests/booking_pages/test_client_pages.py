from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.factories.appointments import START_AT, post_public_booking
from tests.factories.booking_types import create_booking_type
from tests.factories.workspaces import create_workspace

LATER_START_AT = START_AT + timedelta(hours=2)
MOVE = {"startAt": LATER_START_AT.isoformat(), "timeZone": "Europe/London"}
PAST_CUTOFF = {"cancellation_cutoff_min": 48 * 60}


@pytest.fixture
def create_link(anonymous_client, session, workspace):
    def book_new_type(start_at=START_AT, **fields):
        booking_type = create_booking_type(session, workspace, **fields)
        return post_public_booking(anonymous_client, booking_type, start_at).json()["manageUrl"]

    return book_new_type


def test_time_is_shown_in_the_zone_of_the_client(anonymous_client, session):
    booking_type = create_booking_type(
        session, create_workspace(session, time_zone="Australia/Melbourne")
    )
    start_at = datetime(2027, 2, 17, 9, tzinfo=ZoneInfo("Australia/Melbourne"))
    booking = post_public_booking(
        anonymous_client, booking_type, start_at, timeZone="America/Los_Angeles"
    )

    page = anonymous_client.get(booking.json()["manageUrl"]).text

    assert "Tuesday, February 16<br><span>2:00 PM Los Angeles time" in page


def test_altered_link_is_not_found(anonymous_client, create_link):
    assert anonymous_client.get(create_link()[:-4] + "AAAA").status_code == 404


def test_hold_counts_down_from_its_original_expiry(anonymous_client, create_link, clock):
    link = create_link(price_minor=15_000)
    clock.advance_time(minutes=10)

    assert 'data-remaining-seconds="300.0"' in anonymous_client.get(link).text


def test_expired_hold_cannot_be_paid(anonymous_client, create_link, clock):
    link = create_link(price_minor=15_000)
    clock.advance_time(minutes=15)

    assert "Your hold has expired" in anonymous_client.post(f"{link}/pay").text


@pytest.mark.parametrize("path", ["", "/appointment.ics"])
def test_hold_does_not_reveal_the_video_link(anonymous_client, create_link, path):
    link = create_link(price_minor=15_000, location="https://meet.example.com/a")

    assert "meet.example.com" not in anonymous_client.get(link + path).text


def test_client_can_release_a_hold(anonymous_client, create_link):
    link = create_link(price_minor=15_000)

    anonymous_client.post(f"{link}/release")

    assert "This booking is cancelled" in anonymous_client.get(link).text


def test_release_does_not_cancel_a_booked_appointment(anonymous_client, create_link):
    assert "You’re booked" in anonymous_client.post(f"{create_link()}/release").text


def test_opening_the_cancel_page_does_not_cancel(anonymous_client, create_link):
    link = create_link()

    anonymous_client.get(f"{link}/cancel")

    assert "You’re booked" in anonymous_client.get(link).text


def test_repeated_cancellation_shows_the_cancelled_page(anonymous_client, create_link):
    link = create_link()
    anonymous_client.post(f"{link}/cancel")

    assert "This booking is cancelled" in anonymous_client.post(f"{link}/cancel").text


@pytest.mark.parametrize("action", ["cancel", "reschedule"])
def test_change_after_the_cutoff_is_refused(anonymous_client, create_link, action):
    response = anonymous_client.post(f"{create_link(**PAST_CUTOFF)}/{action}", data=MOVE)

    assert "You’re booked" in response.text and "too close to the start" in response.text


def test_reschedule_shows_the_new_time_in_the_chosen_zone(anonymous_client, create_link):
    assert (
        "5:00 PM London time"
        in anonymous_client.post(f"{create_link()}/reschedule", data=MOVE).text
    )


@pytest.mark.parametrize("start_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:00Z"])
def test_reschedule_to_an_out_of_range_time_is_refused(anonymous_client, create_link, start_at):
    data = MOVE | {"startAt": start_at}

    assert anonymous_client.post(f"{create_link()}/reschedule", data=data).status_code == 422


def test_reschedule_to_a_taken_slot_asks_for_another(anonymous_client, create_link):
    create_link(LATER_START_AT)

    response = anonymous_client.post(f"{create_link()}/reschedule", data=MOVE)

    assert "That time was just taken" in response.text


def test_reschedule_slots_can_overlap_the_current_time(anonymous_client, create_link):
    params = {"from": START_AT.isoformat(), "to": LATER_START_AT.isoformat()}

    response = anonymous_client.get(f"{create_link(start_interval_min=15)}/slots", params=params)

    assert response.json()["items"][0]["startAt"] == "2027-01-12T15:15:00Z"


def test_ended_appointment_offers_another_booking(anonymous_client, create_link, clock):
    link = create_link()
    clock.advance_time(days=2)

    assert "Book again" in anonymous_client.get(link).text


def test_calendar_file_has_the_start_time(anonymous_client, create_link):
    assert (
        "DTSTART:20270112T150000Z" in anonymous_client.get(f"{create_link()}/appointment.ics").text
    )


def test_reschedule_slots_fit_the_booked_duration_after_the_type_is_shortened(
    anonymous_client, session, workspace, create_link
):
    create_link(LATER_START_AT)
    booking_type = create_booking_type(session, workspace)
    link = post_public_booking(anonymous_client, booking_type).json()["manageUrl"]
    booking_type.duration_min = 30
    session.commit()
    params = {"from": START_AT.isoformat(), "to": LATER_START_AT.isoformat()}

    slots = anonymous_client.get(f"{link}/slots", params=params).json()["items"]

    assert [slot["startAt"] for slot in slots] == ["2027-01-12T15:30:00Z", "2027-01-12T16:00:00Z"]
