"""The steps that a visitor's booking and an owner's booking share."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.bookings.events import record_appointment_event
from larkline.bookings.links import build_manage_url
from larkline.bookings.notifications import queue_invitation
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment, AppointmentStatus, BookingMessageKind
from larkline.models.events import EventType
from larkline.models.payments import PaymentPurpose
from larkline.models.workspaces import Workspace
from larkline.payments.checkouts import Checkout, create_checkout, record_pending_payment
from larkline.runtime.context import Runtime


def build_appointment(
    appointment_id: UUID, booking_type: BookingType, start_at: datetime, now: datetime
) -> Appointment:
    """Return an unsaved appointment that has no client yet."""
    start_at = start_at.astimezone(UTC)
    return Appointment(
        id=appointment_id,
        workspace_id=booking_type.workspace_id,
        booking_type_id=booking_type.id,
        start_at=start_at,
        end_at=start_at + timedelta(minutes=booking_type.duration_min),
        status=AppointmentStatus.PENDING_PAYMENT,
        name=booking_type.name,
        buffer_min=booking_type.buffer_min,
        price_minor=booking_type.price_minor,
        cancellation_cutoff_min=booking_type.cancellation_cutoff_min,
        refund_percent=booking_type.refund_percent,
        created_at=now,
    )


def create_appointment_checkout(
    runtime: Runtime,
    workspace: Workspace,
    appointment: Appointment,
    expires_at: datetime,
    now: datetime,
) -> Checkout:
    """Call the payment gateway. The calendar lock must not be held."""
    return create_checkout(
        runtime.providers.payment_gateway,
        workspace,
        now,
        amount_minor=appointment.price_minor,
        description=appointment.name,
        return_url=build_manage_url(runtime.settings, appointment.id),
        expires_at=expires_at,
    )


def start_hold(
    session: Session, appointment: Appointment, checkout: Checkout, now: datetime
) -> None:
    appointment.hold_expires_at = checkout.expires_at
    appointment.payment = record_pending_payment(
        session,
        appointment.workspace,
        checkout,
        now,
        contact_id=appointment.contact_id,
        purpose=PaymentPurpose.BOOKING,
    )
    session.flush()


def confirm_appointment(session: Session, appointment: Appointment, now: datetime) -> None:
    """Enter `booked`, which happens once per appointment, and send the confirmation."""
    appointment.status = AppointmentStatus.BOOKED
    appointment.booked_at = now
    appointment.hold_expires_at = appointment.visitor_hash = None
    appointment.cancelled_at = appointment.cancellation_cause = None
    record_appointment_event(session, appointment, EventType.BOOKING_MADE, now)
    queue_invitation(session, appointment, BookingMessageKind.CONFIRMATION, now)
