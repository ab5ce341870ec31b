"""A booking that a user makes for a contact. Hours, notice and daily limits do not apply."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.bookings.checks import SlotUnavailableError, is_time_free, require_future_start
from larkline.bookings.creation import (
    build_appointment,
    confirm_appointment,
    create_appointment_checkout,
    start_hold,
)
from larkline.bookings.holds import HOLD_DURATION, PAYMENT_LINK_HOLD_DURATION
from larkline.bookings.locking import lock_calendar
from larkline.bookings.notifications import queue_payment_request
from larkline.bookings.schemas import AppointmentCreate, BookingPaymentMethod
from larkline.contacts.records import get_live_contact
from larkline.core.errors import ConflictError, InvalidInputError
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment
from larkline.models.contacts import Contact
from larkline.models.payments import PaymentPurpose
from larkline.models.workspaces import Workspace
from larkline.packages.credits import consume_credit, list_usable_purchases
from larkline.payments.checkouts import Checkout
from larkline.payments.records import record_external_payment
from larkline.runtime.context import Runtime
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record


def book_for_contact(
    session: Session,
    runtime: Runtime,
    workspace: Workspace,
    request: AppointmentCreate,
    now: datetime,
) -> Appointment:
    booking_type = get_workspace_record(session, BookingType, workspace.id, request.booking_type_id)
    contact = get_live_contact(session, workspace.id, request.contact_id)
    require_future_start(request.start_at, now)
    appointment = build_appointment(request.id, booking_type, request.start_at, now)
    assign_contact(appointment, contact, _find_time_zone(session, contact) or workspace.time_zone)
    appointment.sms_consent = request.sms_consent
    appointment.is_owner_booking = True
    method = request.payment_method if booking_type.price_minor else BookingPaymentMethod.FREE
    checkout = None
    if method == BookingPaymentMethod.PAYMENT_LINK:
        checkout = _create_link_checkout(runtime, workspace, appointment, contact, now)

    lock_calendar(session, workspace.id, now)
    if existing := find_repeated_create(session, Appointment, workspace.id, request.id):
        return existing
    if not is_time_free(session, appointment, appointment.start_at, now):
        raise SlotUnavailableError(appointment.start_at)
    session.add(appointment)
    session.flush()
    if checkout:
        start_hold(session, appointment, checkout, now)
        queue_payment_request(session, appointment, checkout.expires_at, now)
    else:
        _apply_payment_method(session, appointment, method, now)
        confirm_appointment(session, appointment, now)
    return appointment


def assign_contact(appointment: Appointment, contact: Contact, time_zone: str) -> None:
    appointment.contact_id = contact.id
    appointment.client_name = contact.display_name
    appointment.client_first_name = contact.first_name
    appointment.client_phone = contact.phone
    appointment.client_time_zone = time_zone


def _find_time_zone(session: Session, contact: Contact) -> str | None:
    """Return the zone of the latest booking of contact."""
    return session.scalar(
        select(Appointment.client_time_zone)
        .where(Appointment.contact_id == contact.id)
        .order_by(Appointment.created_at.desc())
        .limit(1)
    )


def _create_link_checkout(
    runtime: Runtime,
    workspace: Workspace,
    appointment: Appointment,
    contact: Contact,
    now: datetime,
) -> Checkout:
    if contact.email is None:
        raise InvalidInputError(
            "payment_link_needs_email",
            f"contact_id={contact.id} has no email to send the payment link to",
            {"paymentMethod": "payment_link_needs_email"},
        )
    deadline = min(now + PAYMENT_LINK_HOLD_DURATION, appointment.start_at)
    expires_at = max(deadline, now + HOLD_DURATION)
    return create_appointment_checkout(runtime, workspace, appointment, expires_at, now)


def _apply_payment_method(
    session: Session, appointment: Appointment, method: BookingPaymentMethod, now: datetime
) -> None:
    if method == BookingPaymentMethod.PAID_ELSEWHERE:
        appointment.payment = record_external_payment(
            session,
            appointment.workspace,
            now,
            contact_id=appointment.contact_id,
            purpose=PaymentPurpose.BOOKING,
            description=appointment.name,
            amount_minor=appointment.price_minor,
        )
        return
    appointment.price_minor = 0
    if method == BookingPaymentMethod.PACKAGE:
        _consume_oldest_credit(session, appointment)


def _consume_oldest_credit(session: Session, appointment: Appointment) -> None:
    for purchase in list_usable_purchases(session, appointment.contact_id):
        if purchase.booking_type_id == appointment.booking_type_id:
            consume_credit(session, purchase.workspace_id, purchase.id, purchase.booking_type_id)
            appointment.package_purchase_id = purchase.id
            return
    raise ConflictError(
        "no_package_credit",
        f"contact_id={appointment.contact_id} has no credit for "
        f"booking_type_id={appointment.booking_type_id}",
        {"paymentMethod": "no_package_credit"},
    )
