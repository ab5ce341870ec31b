"""The outcome of a booked appointment: completed or no-show."""

from datetime import datetime

from sqlalchemy.orm import Session

from larkline.bookings.checks import require_status
from larkline.bookings.events import delete_appointment_events, record_appointment_event
from larkline.core.errors import ConflictError
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.events import EventType


def complete_appointment(session: Session, appointment: Appointment) -> None:
    appointment.status = AppointmentStatus.COMPLETED
    record_appointment_event(
        session, appointment, EventType.APPOINTMENT_COMPLETED, appointment.end_at
    )


def mark_no_show(session: Session, appointment: Appointment, now: datetime) -> None:
    if appointment.status == AppointmentStatus.NO_SHOW:
        return
    require_status(appointment, AppointmentStatus.BOOKED, AppointmentStatus.COMPLETED)
    if now < appointment.start_at:
        raise ConflictError(
            "appointment_not_started",
            f"appointment_id={appointment.id} has start_at={appointment.start_at.isoformat()}",
        )
    appointment.status = AppointmentStatus.NO_SHOW
    delete_appointment_events(session, appointment, EventType.APPOINTMENT_COMPLETED)
    record_appointment_event(session, appointment, EventType.APPOINTMENT_NO_SHOW, now)


def undo_no_show(session: Session, appointment: Appointment, now: datetime) -> None:
    if appointment.status != AppointmentStatus.NO_SHOW:
        return
    appointment.status = AppointmentStatus.BOOKED
    delete_appointment_events(session, appointment, EventType.APPOINTMENT_NO_SHOW)
    if appointment.end_at <= now:
        complete_appointment(session, appointment)
