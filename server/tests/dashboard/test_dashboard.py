from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

from larkline.models.bookings import AppointmentStatus
from tests.clock import NOW
from tests.factories.appointments import create_appointment
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.payments import create_payment

# 00:00 on the Monday of NOW, in New York.
WEEK_START = datetime(2027, 1, 11, 5, 0, tzinfo=UTC)


def get_dashboard(client):
    return client.get("/dashboard").json()


def test_new_workspace_has_no_contacts(client):
    assert get_dashboard(client)["setup"]["hasContacts"] is False


def test_week_starts_on_monday_in_the_workspace_zone(client, session, workspace):
    create_contact(session, workspace, created_at=WEEK_START - timedelta(minutes=1))
    create_contact(session, workspace, created_at=WEEK_START)

    assert get_dashboard(client)["newLeadCount"] == 1


def test_imported_contact_is_not_a_new_lead(client, session, workspace):
    create_contact(session, workspace, import_id=uuid4())

    assert get_dashboard(client)["newLeadCount"] == 0


def test_today_ends_at_midnight_in_the_workspace_zone(client, session, workspace):
    booking_type, contact = (
        create_booking_type(session, workspace),
        create_contact(session, workspace),
    )
    tonight = create_appointment(
        session, booking_type, contact, start_at=WEEK_START + timedelta(hours=23)
    )
    create_appointment(session, booking_type, contact, start_at=WEEK_START + timedelta(hours=24))

    assert [item["id"] for item in get_dashboard(client)["todayAppointments"]] == [str(tonight.id)]


def test_upcoming_appointments_are_the_first_three_after_today(client, session, workspace):
    booking_type = create_booking_type(session, workspace)
    contact = create_contact(session, workspace)
    appointments = [
        create_appointment(session, booking_type, contact, start_at=WEEK_START + timedelta(days))
        for days in range(5)
    ]

    upcoming_ids = [item["id"] for item in get_dashboard(client)["upcomingAppointments"]]

    assert upcoming_ids == [str(appointment.id) for appointment in appointments[1:4]]


def test_cancelled_appointment_is_not_upcoming(client, session, workspace):
    create_appointment(
        session,
        create_booking_type(session, workspace),
        create_contact(session, workspace),
        start_at=NOW + timedelta(days=2),
        status=AppointmentStatus.CANCELLED,
    )

    assert get_dashboard(client)["upcomingAppointments"] == []


def test_revenue_is_split_after_30_days(client, session, workspace):
    create_payment(session, workspace, amount_minor=100, succeeded_at=NOW - timedelta(days=29))
    create_payment(session, workspace, amount_minor=20, succeeded_at=NOW - timedelta(days=30))

    revenue = get_dashboard(client)["revenue"]

    assert (revenue["totalMinor"], revenue["previousTotalMinor"]) == (100, 20)


def test_follow_up_is_due_on_its_date(client, session, workspace):
    create_contact(session, workspace, first_name="Priya", follow_up_on=date(2027, 1, 11))
    create_contact(session, workspace, first_name="Tom", follow_up_on=date(2027, 1, 12))

    assert get_dashboard(client)["followUps"] == {"count": 1, "oldestNames": ["Priya"]}
