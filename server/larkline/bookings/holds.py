"""A hold is an appointment in `pending_payment`. It blocks its time until hold_expires_at."""

from datetime import datetime, timedelta

from sqlalchemy import Select, select

from larkline.models.bookings import Appointment, AppointmentStatus, CancellationCause

HOLD_DURATION = timedelta(minutes=15)
# A client who is sent a payment link may not read it until the next day.
PAYMENT_LINK_HOLD_DURATION = timedelta(hours=24)


def is_hold_active(appointment: Appointment, now: datetime) -> bool:
    return (
        appointment.status == AppointmentStatus.PENDING_PAYMENT
        and appointment.hold_expires_at is not None
        and appointment.hold_expires_at > now
    )


def select_expired_holds(now: datetime) -> Select[Appointment]:
    return select(Appointment).where(
        Appointment.status == AppointmentStatus.PENDING_PAYMENT, Appointment.hold_expires_at <= now
    )


def mark_cancelled(appointment: Appointment, cause: CancellationCause, now: datetime) -> None:
    appointment.status = AppointmentStatus.CANCELLED
    appointment.cancellation_cause = cause
    appointment.cancelled_at = now
    appointment.visitor_hash = None
