from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from larkline.availability.slots import build_blocking_filter
from larkline.models.bookings import Appointment, AppointmentStatus

SUMMARY_LOAD_OPTIONS = (
    selectinload(Appointment.booking_type),
    selectinload(Appointment.contact),
    selectinload(Appointment.payment),
)


def select_visible_appointments(workspace_id: UUID, now: datetime) -> Select[Appointment]:
    """Select every appointment except the holds that ended without a booking."""
    return select(Appointment).where(
        Appointment.workspace_id == workspace_id,
        Appointment.booked_at.is_not(None) | build_blocking_filter(workspace_id, now),
    )


def select_upcoming_appointments(workspace_id: UUID, now: datetime) -> Select[Appointment]:
    """Select the booked and held appointments that have not started."""
    return select(Appointment).where(
        build_blocking_filter(workspace_id, now), Appointment.start_at > now
    )


def select_past_appointments(workspace_id: UUID, now: datetime) -> Select[Appointment]:
    """Select the visible appointments that have started or were cancelled."""
    return select_visible_appointments(workspace_id, now).where(
        (Appointment.start_at <= now) | (Appointment.status == AppointmentStatus.CANCELLED)
    )
