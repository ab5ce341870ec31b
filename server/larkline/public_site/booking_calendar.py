from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from larkline.availability.slots import list_available_slots
from larkline.core.time_zones import get_local_date
from larkline.models.availability import BookingType
from larkline.models.workspaces import Workspace

CALENDAR_DAY_COUNT = 21
FRIDAY = 5


@dataclass(frozen=True)
class CalendarDay:
    day: date
    is_available: bool


def load_calendar(
    session: Session, workspace: Workspace, booking_type: BookingType, now: datetime
) -> list[CalendarDay]:
    range_end = now + timedelta(days=CALENDAR_DAY_COUNT)
    slots = list_available_slots(session, workspace, booking_type, now, range_end, now)
    available_days = {get_local_date(slot.start_at, workspace.time_zone) for slot in slots}
    days = _list_days(get_local_date(now, workspace.time_zone))
    return [CalendarDay(day, day in available_days) for day in days]


def build_sample_calendar(now: datetime) -> list[CalendarDay]:
    """Return the calendar that a preview shows for a block without a booking type."""
    return [CalendarDay(day, day.isoweekday() <= FRIDAY) for day in _list_days(now.date())]


def _list_days(first_day: date) -> list[date]:
    return [first_day + timedelta(days=offset) for offset in range(CALENDAR_DAY_COUNT)]
