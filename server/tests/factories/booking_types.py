from larkline.models.availability import BookingType, TimeOff
from tests.clock import NOW


def build_weekly_hours(start="09:00", end="17:00", days=range(1, 8)):
    return [{"day": day, "start": start, "end": end} for day in days]


def create_booking_type(session, workspace, **overrides):
    """Create a free 60-minute type that is open from 09:00 to 17:00 every day."""
    defaults = {
        "name": "Strategy session",
        "duration_min": 60,
        "weekly_hours": build_weekly_hours(),
        "created_at": NOW,
    }
    booking_type = BookingType(workspace_id=workspace.id, **defaults | overrides)
    session.add(booking_type)
    session.commit()
    return booking_type


def create_time_off(session, workspace, start_at, end_at, label="Dentist"):
    time_off = TimeOff(workspace_id=workspace.id, label=label, start_at=start_at, end_at=end_at)
    session.add(time_off)
    session.commit()
    return time_off
