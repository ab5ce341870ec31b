from datetime import UTC, datetime

from sqlalchemy.orm import Session

from larkline.availability.intervals import Interval
from larkline.availability.slots import list_available_slots
from larkline.bookings.checks import (
    SlotUnavailableError,
    is_time_free,
    require_future_start,
    require_status,
)
from larkline.bookings.events import record_appointment_event
from larkline.bookings.locking import lock_appointment
from larkline.bookings.notifications import queue_invitation
from larkline.models.bookings import Appointment, AppointmentStatus, BookingMessageKind
from larkline.models.events import EventType


def list_alternative_slots(
    session: Session, appointment: Appointment, slot_range: Interval, now: datetime
) -> list[Interval]:
    """Return the slots to which appointment can move. They can overlap its current time."""
    workspace, booking_type = appointment.workspace, appointment.booking_type
    slots = list_available_slots(
        session, workspace, booking_type, *slot_range, now, moved_appointment=appointment
    )
    return [slot for slot in slots if slot.start_at != appointment.start_at]


def move_appointment(
    session: Session, appointment: Appointment, start_at: datetime, now: datetime
) -> None:
    """Move appointment to any free time. Its duration, payment, answers and link are kept."""
    lock_appointment(session, appointment, now)
    require_status(appointment, AppointmentStatus.BOOKED)
    if start_at == appointment.start_at:
        return
    require_future_start(start_at, now)
    if not is_time_free(session, appointment, start_at, now):
        raise SlotUnavailableError(start_at)
    appointment.end_at += start_at - appointment.start_at
    appointment.start_at = start_at.astimezone(UTC)
    appointment.calendar_sequence += 1
    appointment.reminders_processed_at = now
    record_appointment_event(session, appointment, EventType.APPOINTMENT_RESCHEDULED, now)
    queue_invitation(session, appointment, BookingMessageKind.RESCHEDULE, now)
