"""The editable wording of messages to clients, and the values of its merge fields."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.bookings.formatting import (
    describe_location_with_link,
    format_local_date,
    format_local_time,
)
from larkline.bookings.links import build_manage_url
from larkline.core.merge_fields import substitute_merge_fields
from larkline.core.settings import Settings
from larkline.models.bookings import Appointment, BookingMessageKind, BookingMessageTemplate


class BookingMergeField(StrEnum):
    FIRST_NAME = "first_name"
    SESSION = "session"
    DATE = "date"
    TIME = "time"
    LOCATION = "location"
    BUSINESS = "business"
    LINK = "link"


@dataclass(frozen=True)
class MessageText:
    subject: str
    body: str


DEFAULT_TEMPLATES = {
    BookingMessageKind.CONFIRMATION: MessageText(
        "Confirmed: {session} on {date}",
        "Hi {first_name|there},\n\nYou’re booked. I’m looking forward to our time together.",
    ),
    BookingMessageKind.REMINDER: MessageText(
        "Reminder: {session} on {date}",
        "Hi {first_name|there},\n\nA quick reminder that we meet on {date} at {time}. "
        "See you soon.",
    ),
    BookingMessageKind.REMINDER_TEXT: MessageText(
        "", "Reminder from {business}: {session} on {date} at {time}. Reply STOP to opt out."
    ),
    BookingMessageKind.RESCHEDULE: MessageText(
        "Rescheduled: {session} is now on {date}",
        "Hi {first_name|there},\n\nOur session has moved. Here is the new time.",
    ),
    BookingMessageKind.CANCELLATION: MessageText(
        "Cancelled: {session} on {date}",
        "Hi {first_name|there},\n\nThis session is cancelled. I hope to see you another time.",
    ),
    BookingMessageKind.PAYMENT_REQUEST: MessageText(
        "Payment needed: {session} on {date}",
        "Hi {first_name|there},\n\nI’ve saved this time for you. It’s yours as soon as you pay.",
    ),
}


def get_template(session: Session, workspace_id: UUID, kind: BookingMessageKind) -> MessageText:
    custom = session.scalar(
        select(BookingMessageTemplate).filter_by(workspace_id=workspace_id, kind=kind)
    )
    return MessageText(custom.subject, custom.body) if custom else DEFAULT_TEMPLATES[kind]


def render_message_text(
    settings: Settings, template: MessageText, appointment: Appointment
) -> MessageText:
    start_at, time_zone = appointment.start_at, appointment.client_time_zone
    values: dict[str, str] = {
        BookingMergeField.FIRST_NAME: appointment.client_first_name,
        BookingMergeField.SESSION: appointment.name,
        BookingMergeField.DATE: format_local_date(start_at, time_zone),
        BookingMergeField.TIME: format_local_time(start_at, time_zone),
        BookingMergeField.LOCATION: describe_location_with_link(appointment),
        BookingMergeField.BUSINESS: appointment.workspace.name,
        BookingMergeField.LINK: build_manage_url(settings, appointment.id),
    }
    return MessageText(
        subject=substitute_merge_fields(template.subject, values),
        body=substitute_merge_fields(template.body, values),
    )
