"""Changes that a client makes from her private link, under the policy that she booked with."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from larkline.availability.slots import is_slot_available
from larkline.bookings.cancellation import cancel_appointment
from larkline.bookings.checks import SlotUnavailableError, require_status
from larkline.bookings.locking import lock_appointment
from larkline.bookings.notifications import notify_owners_of_reschedule
from larkline.bookings.rescheduling import move_appointment
from larkline.core.errors import ConflictError
from larkline.models.bookings import Appointment, AppointmentStatus, CancellationCause


def get_change_deadline(appointment: Appointment) -> datetime:
    cutoff = timedelta(minutes=appointment.cancellation_cutoff_min)
    return appointment.start_at - cutoff


def can_client_change(appointment: Appointment, now: datetime) -> bool:
    return appointment.status == AppointmentStatus.BOOKED and now < get_change_deadline(appointment)


def compute_client_refund(appointment: Appointment) -> int:
    """Return refund_percent of the payment, rounded half up, less what was already refunded."""
    payment = appointment.payment
    # Only the owner can return money that was paid elsewhere.
    if payment is None or payment.is_paid_elsewhere:
        return 0
    policy_minor = (payment.amount_minor * appointment.refund_percent + 50) // 100
    retained_minor = payment.amount_minor - policy_minor
    return max(payment.refundable_minor - retained_minor, 0)


def reschedule_as_client(
    session: Session, appointment: Appointment, start_at: datetime, now: datetime
) -> None:
    lock_appointment(session, appointment, now)
    require_status(appointment, AppointmentStatus.BOOKED)
    previous_start_at = appointment.start_at
    if start_at == previous_start_at:
        return
    _require_before_deadline(appointment, now)
    if not is_slot_available(
        session,
        appointment.workspace,
        appointment.booking_type,
        start_at,
        now,
        moved_appointment=appointment,
    ):
        raise SlotUnavailableError(start_at)
    move_appointment(session, appointment, start_at, now)
    notify_owners_of_reschedule(session, appointment, previous_start_at, now)


def cancel_as_client(session: Session, appointment: Appointment, now: datetime) -> None:
    lock_appointment(session, appointment, now)
    if appointment.status == AppointmentStatus.BOOKED:
        _require_before_deadline(appointment, now)
    cancel_appointment(
        session,
        appointment,
        now,
        cause=CancellationCause.CLIENT,
        refund_minor=compute_client_refund(appointment),
    )


def _require_before_deadline(appointment: Appointment, now: datetime) -> None:
    if not can_client_change(appointment, now):
        raise ConflictError(
            "change_cutoff_passed",
            f"appointment_id={appointment.id} could be changed until "
            f"{get_change_deadline(appointment).isoformat()}",
        )
