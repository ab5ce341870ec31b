"""Writes one demo appointment with the history that a real one would have left."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy.orm import Session

from larkline.bookings.attendance import complete_appointment
from larkline.bookings.creation import build_appointment
from larkline.bookings.events import record_appointment_event
from larkline.bookings.owner_booking import assign_contact
from larkline.bookings.visitor_details import find_intake_form
from larkline.forms.answers import Answers
from larkline.forms.submissions import submit_form
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.contacts import Contact
from larkline.models.events import EventType
from larkline.models.packages import PackagePurchase
from larkline.models.payments import PaymentPurpose
from larkline.models.workspaces import Workspace
from larkline.payments.records import generate_provider_ref, record_external_payment

TIME_ZONE_BY_EMAIL = {"amara@example.com": "Europe/London", "sofia@example.com": "Europe/Rome"}


def insert_unconfirmed_appointment(
    session: Session,
    booking_type: BookingType,
    contact: Contact,
    start_at: datetime,
    created_at: datetime,
) -> Appointment:
    workspace = session.get_one(Workspace, contact.workspace_id)
    appointment = build_appointment(uuid4(), booking_type, start_at, created_at)
    time_zone = TIME_ZONE_BY_EMAIL.get(contact.email or "", workspace.time_zone)
    assign_contact(appointment, contact, time_zone)
    session.add(appointment)
    session.flush()
    return appointment


def insert_booked_appointment(
    session: Session,
    booking_type: BookingType,
    contact: Contact,
    start_at: datetime,
    now: datetime,
    *,
    booked_at: datetime,
    answers: Answers | None = None,
    purchase: PackagePurchase | None = None,
) -> Appointment:
    appointment = insert_unconfirmed_appointment(
        session, booking_type, contact, start_at, booked_at
    )
    if answers and (form := find_intake_form(session, booking_type)):
        appointment.form_entry = submit_form(
            session, form, contact, answers, booked_at, source=booking_type.name
        )
    if purchase:
        appointment.package_purchase_id = purchase.id
        appointment.price_minor = 0
    if appointment.price_minor:
        appointment.payment = record_external_payment(
            session,
            appointment.workspace,
            booked_at,
            contact_id=contact.id,
            purpose=PaymentPurpose.BOOKING,
            description=appointment.name,
            amount_minor=appointment.price_minor,
        )
        appointment.payment.provider_ref = generate_provider_ref()
    appointment.status = AppointmentStatus.BOOKED
    appointment.booked_at = booked_at
    record_appointment_event(session, appointment, EventType.BOOKING_MADE, booked_at)
    if appointment.end_at <= now:
        complete_appointment(session, appointment)
    return appointment
