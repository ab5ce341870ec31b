"""The per-workspace calendar lock. Take it before any payment, package or contact row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.bookings.holds import mark_cancelled, select_expired_holds
from larkline.core.locks import acquire_advisory_lock
from larkline.models.bookings import Appointment, CancellationCause
from larkline.workspaces.scoping import get_workspace_record


def lock_calendar(session: Session, workspace_id: UUID, now: datetime) -> None:
    """Serialize writes to the calendar, and release its expired holds.

    The exclusion constraint counts an expired hold until it is released.
    """
    acquire_advisory_lock(session, f"calendar:{workspace_id}")
    expired_holds = select_expired_holds(now).where(Appointment.workspace_id == workspace_id)
    for hold in session.scalars(expired_holds.with_for_update()):
        mark_cancelled(hold, CancellationCause.HOLD_EXPIRED, now)
    session.flush()


def lock_appointment(session: Session, appointment: Appointment, now: datetime) -> None:
    """Lock the calendar and the row of appointment, and reload appointment."""
    workspace_id = appointment.workspace_id
    lock_calendar(session, workspace_id, now)
    get_workspace_record(session, Appointment, workspace_id, appointment.id, for_update=True)
