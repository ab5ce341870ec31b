from datetime import date, timedelta

import pytest
from sqlalchemy import select, update

from larkline.models.bookings import AppointmentStatus
from larkline.models.messaging import Conversation
from larkline.models.workspaces import Membership, Role
from tests.clock import NOW
from tests.factories.appointments import START_AT, create_appointment, post_public_booking
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.messaging import create_inbound_message
from tests.factories.workspaces import create_member, create_workspace


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace)


@pytest.fixture
def booking_type(session, workspace):
    return create_booking_type(session, workspace)


def list_feed_values(client, section, field):
    return [item[field] for item in client.get("/notification-feed").json()[section]]


@pytest.mark.parametrize(
    ("status", "expected_count"),
    [
        (AppointmentStatus.BOOKED, 1),
        (AppointmentStatus.PENDING_PAYMENT, 0),
        (AppointmentStatus.CANCELLED, 0),
    ],
)
def test_only_booked_appointments_are_upcoming(
    client, session, booking_type, contact, status, expected_count
):
    create_appointment(session, booking_type, contact, status=status)

    assert len(list_feed_values(client, "upcomingAppointments", "id")) == expected_count


def test_client_booking_is_recent(client, anonymous_client, booking_type):
    post_public_booking(anonymous_client, booking_type)

    assert list_feed_values(client, "recentBookings", "contactName") == ["Ann"]


def test_owner_booking_is_not_recent(client, booking_type, contact):
    body = {
        "bookingTypeId": str(booking_type.id),
        "contactId": str(contact.id),
        "startAt": START_AT.isoformat(),
        "paymentMethod": "free",
    }
    client.post("/appointments", json=body).raise_for_status()

    assert list_feed_values(client, "recentBookings", "id") == []


def test_follow_ups_are_counted_per_day(client, session, workspace):
    for day in (12, 12, 13):
        create_contact(session, workspace, follow_up_on=date(2027, 1, day))

    assert list_feed_values(client, "followUpDays", "contactCount") == [2, 1]


def test_deleted_contact_has_no_follow_up(client, session, workspace):
    create_contact(session, workspace, follow_up_on=date(2027, 1, 12), deleted_at=NOW)

    assert list_feed_values(client, "followUpDays", "day") == []


def test_conversation_contributes_its_latest_inbound_message(client, session, contact):
    create_inbound_message(session, contact, body="First", sent_at=NOW - timedelta(minutes=1))
    create_inbound_message(session, contact, body="Second")

    assert list_feed_values(client, "recentMessages", "preview") == ["Second"]


@pytest.mark.parametrize(("unread_count", "expected"), [(1, True), (0, False)])
def test_message_needs_attention_while_unread(client, session, contact, unread_count, expected):
    create_inbound_message(session, contact)
    session.execute(update(Conversation).values(unread_count=unread_count))
    session.commit()

    assert list_feed_values(client, "recentMessages", "needsAttention") == [expected]


def test_message_assigned_to_teammate_needs_no_attention(client, session, workspace, contact):
    create_inbound_message(session, contact)
    teammate = create_member(session, workspace, Role.TEAM)
    assignee_id = session.scalar(select(Membership.id).filter_by(user_id=teammate.id))
    session.execute(update(Conversation).values(assignee_id=assignee_id))
    session.commit()

    assert list_feed_values(client, "recentMessages", "needsAttention") == [False]


def test_feed_omits_other_workspaces(client, session):
    other_workspace = create_workspace(session)
    contact = create_contact(session, other_workspace, follow_up_on=date(2027, 1, 12))
    create_appointment(session, create_booking_type(session, other_workspace), contact)
    create_inbound_message(session, contact)

    feed = client.get("/notification-feed").json()

    assert [name for name, value in feed.items() if value] == ["timeZone"]
