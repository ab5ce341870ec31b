"""Availability in the workspace's calendar. Listing and booking both go through this module."""

from collections import Counter
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from larkline.availability.busy_time import list_busy_intervals
from larkline.availability.intervals import Interval, IntervalSet
from larkline.availability.schemas import MAX_BUFFER_MIN, MAX_DURATION_MIN
from larkline.availability.slot_generation import generate_slots
from larkline.core.time_zones import get_day_start, get_local_date
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.workspaces import Workspace

# An appointment that starts further than this from a slot neither blocks it nor shares its date.
QUERY_MARGIN = timedelta(minutes=MAX_DURATION_MIN + MAX_BUFFER_MIN)


class BlockingAppointment(NamedTuple):
    booking_type_id: UUID
    start_at: datetime
    end_at: datetime
    buffer_min: int


def list_available_slots(
    session: Session,
    workspace: Workspace,
    booking_type: BookingType,
    range_start: datetime,
    range_end: datetime,
    now: datetime,
    *,
    moved_appointment: Appointment | None = None,
) -> list[Interval]:
    """Return the slots of booking_type that start in [range_start, range_end).

    moved_appointment blocks nothing, and its duration and buffer replace those of booking_type.
    """
    window = Interval(
        max(range_start, now + timedelta(minutes=booking_type.min_notice_min)),
        min(range_end, get_horizon_end(workspace, booking_type, now)),
    )
    if window.start_at >= window.end_at:
        return []
    ignored_id = moved_appointment.id if moved_appointment else None
    buffer_min = (moved_appointment or booking_type).buffer_min
    appointments = _list_appointments(session, workspace.id, window, now, ignored_id)
    return generate_slots(
        booking_type,
        workspace.time_zone,
        window,
        _load_blocked_time(session, workspace.id, window, appointments, buffer_min),
        _find_full_dates(booking_type, appointments, workspace.time_zone),
        duration=moved_appointment.duration if moved_appointment else None,
    )


def is_slot_available(
    session: Session,
    workspace: Workspace,
    booking_type: BookingType,
    start_at: datetime,
    now: datetime,
    *,
    moved_appointment: Appointment | None = None,
) -> bool:
    """Return whether list_available_slots offers a slot at start_at."""
    return now <= start_at < get_horizon_end(workspace, booking_type, now) and bool(
        list_available_slots(
            session,
            workspace,
            booking_type,
            start_at,
            start_at + timedelta.resolution,
            now,
            moved_appointment=moved_appointment,
        )
    )


def has_conflict(
    session: Session,
    workspace_id: UUID,
    interval: Interval,
    buffer_min: int,
    now: datetime,
    *,
    ignored_appointment_id: UUID | None = None,
) -> bool:
    """Return whether interval is blocked. Hours, notice, horizon and daily limit do not apply."""
    appointments = _list_appointments(session, workspace_id, interval, now, ignored_appointment_id)
    blocked_time = _load_blocked_time(session, workspace_id, interval, appointments, buffer_min)
    return blocked_time.has_overlap(*interval)


def get_horizon_end(workspace: Workspace, booking_type: BookingType, now: datetime) -> datetime:
    """Return the end of the workspace date that is horizon_days after today."""
    today = get_local_date(now, workspace.time_zone)
    return get_day_start(today + timedelta(days=booking_type.horizon_days + 1), workspace.time_zone)


def build_blocking_filter(workspace_id: UUID, now: datetime) -> ColumnElement[bool]:
    """Match the appointments that occupy time: all but the cancelled ones and expired holds."""
    return and_(
        Appointment.workspace_id == workspace_id,
        Appointment.status != AppointmentStatus.CANCELLED,
        or_(
            Appointment.status != AppointmentStatus.PENDING_PAYMENT,
            Appointment.hold_expires_at > now,
        ),
    )


def build_overlap_filter(range_start: datetime, range_end: datetime) -> ColumnElement[bool]:
    """Match the appointments that overlap [range_start, range_end)."""
    return and_(
        # Without a lower bound on start_at, the index scan reads every past appointment.
        Appointment.start_at > range_start - QUERY_MARGIN,
        Appointment.start_at < range_end,
        Appointment.end_at > range_start,
    )


def _list_appointments(
    session: Session, workspace_id: UUID, window: Interval, now: datetime, ignored_id: UUID | None
) -> list[BlockingAppointment]:
    statement = select(
        Appointment.booking_type_id,
        Appointment.start_at,
        Appointment.end_at,
        Appointment.buffer_min,
    ).where(
        build_blocking_filter(workspace_id, now),
        Appointment.id.is_distinct_from(ignored_id),
        Appointment.start_at.between(window.start_at - QUERY_MARGIN, window.end_at + QUERY_MARGIN),
    )
    return [BlockingAppointment(*row) for row in session.execute(statement).all()]


def _load_blocked_time(
    session: Session,
    workspace_id: UUID,
    window: Interval,
    appointments: list[BlockingAppointment],
    buffer_min: int,
) -> IntervalSet:
    """Return the time that a slot which starts in window, and has buffer_min, must not overlap.

    A buffer follows its appointment, so the gap between two is the buffer of the earlier one.
    """
    slot_buffer = timedelta(minutes=buffer_min)
    padded_appointments = [
        Interval(item.start_at - slot_buffer, item.end_at + timedelta(minutes=item.buffer_min))
        for item in appointments
    ]
    busy_window = Interval(window.start_at, window.end_at + QUERY_MARGIN)
    return IntervalSet(
        padded_appointments + list_busy_intervals(session, workspace_id, busy_window)
    )


def _find_full_dates(
    booking_type: BookingType, appointments: list[BlockingAppointment], time_zone: str
) -> set[date]:
    if booking_type.daily_limit is None:
        return set()
    count_by_date = Counter(
        get_local_date(appointment.start_at, time_zone)
        for appointment in appointments
        if appointment.booking_type_id == booking_type.id
    )
    return {day for day, count in count_by_date.items() if count >= booking_type.daily_limit}
