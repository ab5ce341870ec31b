from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from larkline.availability.slots import build_blocking_filter
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.payments import Payment

SUMMARY_LOAD_OPTIONS = (
    joinedload(Appointment.booking_type),
    joinedload(Appointment.contact),
    joinedload(Appointment.payment).lazyload(Payment.refunds),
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
