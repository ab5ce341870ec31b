from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.bookings.checks import is_time_free
from larkline.bookings.creation import confirm_appointment
from larkline.bookings.holds import is_hold_active
from larkline.bookings.locking import lock_appointment
from larkline.bookings.notifications import notify_of_late_payment, notify_owners_of_booking
from larkline.models.bookings import Appointment, CancellationCause
from larkline.models.payments import Payment
from larkline.payments.refunds import request_refund


def confirm_paid_appointment(session: Session, payment: Payment, now: datetime) -> None:
    """Book the appointment of a succeeded payment, or refund it if that is no longer possible.

    A repeated call changes nothing.
    """
    appointment = session.scalar(select(Appointment).where(Appointment.payment_id == payment.id))
    if appointment is None:
        return
    lock_appointment(session, appointment, now)
    if appointment.booked_at or appointment.cancellation_cause == CancellationCause.LATE_PAYMENT:
        return
    if is_hold_active(appointment, now) or _can_restore_hold(session, appointment, now):
        confirm_appointment(session, appointment, now)
        notify_owners_of_booking(session, appointment, now)
    else:
        appointment.cancellation_cause = CancellationCause.LATE_PAYMENT
        refund = request_refund(session, payment, payment.refundable_minor, now)
        notify_of_late_payment(session, appointment, refund.amount_minor, now)


def _can_restore_hold(session: Session, appointment: Appointment, now: datetime) -> bool:
    return (
        appointment.cancellation_cause == CancellationCause.HOLD_EXPIRED
        and appointment.start_at > now
        and appointment.contact.deleted_at is None
        and is_time_free(session, appointment, appointment.start_at, now)
    )
