"""iCalendar (RFC 5545) files for invitations, add-to-calendar downloads and the owner's feed."""

from collections.abc import Iterable
from datetime import UTC, datetime

from icalendar import Calendar, Event, vText

from larkline.availability.feed_parsing import APPOINTMENT_UID_SUFFIX
from larkline.bookings.formatting import describe_location_with_link
from larkline.bookings.links import build_manage_url
from larkline.core.settings import Settings
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.workspaces import Workspace
from larkline.providers.email import CalendarInvitation


def build_invitation(
    settings: Settings,
    appointment: Appointment,
    now: datetime,
    *,
    organizer_email: str,
    attendee_email: str,
) -> CalendarInvitation:
    method = "CANCEL" if appointment.status == AppointmentStatus.CANCELLED else "REQUEST"
    event = _build_client_event(settings, appointment, now)
    event.add("organizer", f"mailto:{organizer_email}", {"CN": appointment.workspace.name})
    event.add("attendee", f"mailto:{attendee_email}", {"PARTSTAT": "ACCEPTED", "RSVP": "FALSE"})
    return CalendarInvitation(method=method, content=_serialize_calendar(method, [event]))


def build_client_calendar(settings: Settings, appointment: Appointment) -> str:
    event = _build_client_event(settings, appointment, appointment.created_at)
    return _serialize_calendar("PUBLISH", [event])


def build_owner_calendar(workspace: Workspace, appointments: Iterable[Appointment]) -> str:
    events = [
        _build_event(appointment, appointment.client_name, appointment.created_at)
        for appointment in appointments
    ]
    return _serialize_calendar("PUBLISH", events, calendar_name=workspace.name)


def _build_client_event(settings: Settings, appointment: Appointment, timestamp: datetime) -> Event:
    event = _build_event(appointment, appointment.workspace.name, timestamp)
    event.add("description", f"Reschedule or cancel: {build_manage_url(settings, appointment.id)}")
    return event


def _build_event(appointment: Appointment, other_party_name: str, timestamp: datetime) -> Event:
    is_cancelled = appointment.status == AppointmentStatus.CANCELLED
    event = Event()
    event.add("uid", f"{appointment.id}{APPOINTMENT_UID_SUFFIX}")
    event.add("sequence", appointment.calendar_sequence)
    event.add("dtstamp", timestamp.astimezone(UTC))
    event.add("dtstart", appointment.start_at.astimezone(UTC))
    event.add("dtend", appointment.end_at.astimezone(UTC))
    event.add("summary", f"{appointment.name} with {other_party_name}")
    event.add("location", describe_location_with_link(appointment))
    event.add("status", "CANCELLED" if is_cancelled else "CONFIRMED")
    return event


def _serialize_calendar(method: str, events: list[Event], calendar_name: str | None = None) -> str:
    calendar = Calendar()
    calendar.add("prodid", "-//Larkline//Appointments//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    if calendar_name is not None:
        # icalendar does not escape the value of an X- property unless it is typed.
        calendar.add("x-wr-calname", vText(calendar_name))
    for event in events:
        calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content.decode()
