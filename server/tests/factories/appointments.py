from datetime import timedelta
from uuid import uuid4

from larkline.bookings.creation import build_appointment
from larkline.bookings.owner_booking import assign_contact
from larkline.models.bookings import AppointmentStatus
from tests.clock import NOW

# Tuesday, 10:00 in New York.
START_AT = NOW + timedelta(days=1, hours=1)


def create_appointment(session, booking_type, contact, *, start_at=START_AT, **overrides):
    """Insert a booked appointment without sending anything."""
    appointment = build_appointment(uuid4(), booking_type, start_at, NOW)
    assign_contact(appointment, contact, "America/New_York")
    is_hold = overrides.get("status") == AppointmentStatus.PENDING_PAYMENT
    defaults = {"status": AppointmentStatus.BOOKED, "booked_at": None if is_hold else NOW}
    for name, value in (defaults | overrides).items():
        setattr(appointment, name, value)
    session.add(appointment)
    session.commit()
    return appointment


def post_public_booking(client, booking_type, start_at=START_AT, **fields):
    body = {"startAt": start_at.isoformat(), "firstName": "Ann", "email": "ann@example.com"}
    return client.post(f"/public/booking-types/{booking_type.id}/appointments", json=body | fields)


def submit_checkout(client, hold, status="succeeded"):
    """Pay, or decline the card, on the fake checkout page of a post_public_booking response."""
    client.post(hold["checkoutUrl"], data={"status": status}, follow_redirects=False)


def post_reschedule(client, appointment, start_at):
    body = {"startAt": start_at.isoformat()}
    return client.post(f"/appointments/{appointment.id}/reschedule", json=body)
