"""Recognizes a returning visitor, and stops one visitor from holding the whole calendar."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from larkline.bookings.schemas import PublicBookingRequest
from larkline.core.errors import RateLimitError
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.contacts import Contact
from larkline.runtime.context import Runtime
from larkline.runtime.rate_limits import enforce_rate_limit

MAX_HOLD_COUNT_PER_EMAIL = 3
# An office or a mobile carrier puts many visitors behind one network address.
MAX_HOLD_COUNT_PER_ADDRESS = 10
BOOKING_RATE_PER_ADDRESS = "40 per hour"
# Bounds refused attempts too, far above what losing a race for a slot can reach.
ATTEMPT_RATE_PER_ADDRESS = "1200 per hour"


def find_resumable_hold(
    session: Session,
    booking_type: BookingType,
    request: PublicBookingRequest,
    visitor_hash: str,
    now: datetime,
) -> Appointment | None:
    """Return this visitor's hold on the slot.

    The address must match too: knowing a client's email must not reveal her private link.
    """
    return session.scalar(
        _select_public_holds(booking_type.workspace_id, now).where(
            Appointment.booking_type_id == booking_type.id,
            Appointment.start_at == request.start_at,
            Appointment.visitor_hash == visitor_hash,
            Contact.email == request.email,
        )
    )


def enforce_hold_limits(
    session: Session, workspace_id: UUID, email: str, visitor_hash: str, now: datetime
) -> None:
    email_hold_count, address_hold_count = session.execute(
        _select_public_holds(workspace_id, now).with_only_columns(
            func.count().filter(Contact.email == email),
            func.count().filter(Appointment.visitor_hash == visitor_hash),
        )
    ).one()
    if email_hold_count >= MAX_HOLD_COUNT_PER_EMAIL:
        raise RateLimitError(f"email already has hold_count={email_hold_count}")
    if address_hold_count >= MAX_HOLD_COUNT_PER_ADDRESS:
        raise RateLimitError(f"client_address already has hold_count={address_hold_count}")


def enforce_attempt_rate(runtime: Runtime, workspace_id: UUID, visitor_hash: str) -> None:
    enforce_rate_limit(
        runtime, ATTEMPT_RATE_PER_ADDRESS, "booking_attempt", str(workspace_id), visitor_hash
    )


def enforce_booking_rate(runtime: Runtime, workspace_id: UUID, visitor_hash: str) -> None:
    """Count one booking. Call it after the slot is won, so that a lost race is not counted."""
    enforce_rate_limit(
        runtime, BOOKING_RATE_PER_ADDRESS, "booking", str(workspace_id), visitor_hash
    )


def _select_public_holds(workspace_id: UUID, now: datetime) -> Select[Appointment]:
    return (
        select(Appointment)
        .join(Appointment.contact)
        .where(
            Appointment.workspace_id == workspace_id,
            Appointment.status == AppointmentStatus.PENDING_PAYMENT,
            Appointment.hold_expires_at > now,
            Appointment.visitor_hash.is_not(None),
        )
    )
