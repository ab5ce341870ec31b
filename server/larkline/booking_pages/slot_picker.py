"""The data from which the slot picker of the booking and reschedule pages starts."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from larkline.availability.slots import get_horizon_end, list_available_slots
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment
from larkline.models.workspaces import Workspace
from larkline.workspaces.regions import RegionOption, build_region_options

SEARCH_STEP = timedelta(days=31)


@dataclass(frozen=True)
class SlotPicker:
    first_slot_at: datetime
    horizon_end: datetime
    time_zones: list[RegionOption]


def build_slot_picker(
    session: Session,
    workspace: Workspace,
    booking_type: BookingType,
    now: datetime,
    moved_appointment: Appointment | None = None,
) -> SlotPicker | None:
    """Return None if booking_type has no slot before its horizon."""
    horizon_end = get_horizon_end(workspace, booking_type, now)
    range_start = now
    while range_start < horizon_end:
        slots = list_available_slots(
            session,
            workspace,
            booking_type,
            range_start,
            range_start + SEARCH_STEP,
            now,
            moved_appointment=moved_appointment,
        )
        if slots:
            return SlotPicker(slots[0].start_at, horizon_end, build_region_options().time_zones)
        range_start += SEARCH_STEP
    return None
