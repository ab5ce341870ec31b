"""Preconditions that booking, rescheduling and cancelling share."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from larkline.availability.intervals import Interval
from larkline.availability.slots import has_conflict
from larkline.core.errors import ConflictError, InvalidInputError
from larkline.models.bookings import Appointment, AppointmentStatus

MAX_LEAD_TIME = timedelta(days=3 * 365)


class SlotUnavailableError(ConflictError):
    def __init__(self, start_at: datetime) -> None:
        super().__init__(
            "slot_unavailable",
            f"start_at={start_at.isoformat()} is not available",
            {"startAt": "slot_unavailable"},
        )


def require_status(appointment: Appointment, *statuses: AppointmentStatus) -> None:
    if appointment.status not in statuses:
        raise ConflictError(
            "appointment_not_changeable",
            f"appointment_id={appointment.id} has status={appointment.status}, "
            f"expected {' or '.join(statuses)}",
        )


def require_future_start(start_at: datetime, now: datetime) -> None:
    if not now < start_at <= now + MAX_LEAD_TIME:
        raise InvalidInputError(
            "start_out_of_range",
            f"start_at={start_at.isoformat()} is not within the next {MAX_LEAD_TIME.days} days",
            {"startAt": "start_out_of_range"},
        )


def is_time_free(
    session: Session, appointment: Appointment, start_at: datetime, now: datetime
) -> bool:
    """Return whether appointment, with its own duration and buffer, fits at start_at."""
    end_at = start_at + appointment.duration
    return not has_conflict(
        session,
        appointment.workspace_id,
        Interval(start_at, end_at),
        appointment.buffer_min,
        now,
        ignored_appointment_id=appointment.id,
    )
