"""An appointment's time and location as pages and messages show them."""

from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_datetime

from larkline.core.addresses import format_phone_number
from larkline.core.time_zones import format_time_zone
from larkline.models.availability import LocationType
from larkline.models.bookings import Appointment


def format_local_date(instant: datetime, time_zone: str) -> str:
    """Return "Tuesday, February 16"."""
    return format_datetime(instant, "EEEE, MMMM d", ZoneInfo(time_zone), locale="en_US")


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Return "2:00 PM Los Angeles time"."""
    clock_time = format_datetime(instant, "h:mm a", ZoneInfo(time_zone), locale="en_US")
    return f"{clock_time} {format_time_zone(time_zone)}"


def format_local_instant(instant: datetime, time_zone: str) -> str:
    return f"{format_local_date(instant, time_zone)} at {format_local_time(instant, time_zone)}"


def get_video_url(appointment: Appointment) -> str | None:
    booking_type = appointment.booking_type
    is_video_call = booking_type.location_type == LocationType.VIDEO
    return booking_type.location if is_video_call and booking_type.location else None


def describe_location_with_link(appointment: Appointment) -> str:
    """Return the video link if appointment was ever confirmed, and describe_location otherwise."""
    video_url = get_video_url(appointment) if appointment.booked_at else None
    return video_url or describe_location(appointment)


def describe_location(appointment: Appointment) -> str:
    booking_type = appointment.booking_type
    match booking_type.location_type:
        case LocationType.VIDEO:
            return "Video call"
        case LocationType.ADDRESS:
            return booking_type.location or "In person"
        case LocationType.PHONE:
            phone = appointment.client_phone
            return f"Phone call to {format_phone_number(phone)}" if phone else "Phone call"
