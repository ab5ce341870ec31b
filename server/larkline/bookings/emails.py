"""Renders and queues branded email about an appointment."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from larkline.bookings.calendar_files import build_invitation
from larkline.bookings.formatting import describe_location, format_local_instant, get_video_url
from larkline.bookings.links import build_manage_url
from larkline.bookings.message_templates import MessageText, render_message_text
from larkline.branding.brand import build_brand
from larkline.core.durations import format_duration
from larkline.core.settings import Settings
from larkline.core.templates import render_email
from larkline.messaging.outbox import queue_email
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.messaging import Message
from larkline.runtime.context import get_settings
from larkline.workspaces.memberships import list_owner_emails

LabeledValues = list[tuple[str, str]]


@dataclass(frozen=True)
class EmailContent:
    subject: str
    text_body: str
    html_body: str


def queue_client_email(
    session: Session,
    appointment: Appointment,
    template: MessageText,
    now: datetime,
    *,
    extra_details: LabeledValues | None = None,
    has_invitation: bool = False,
) -> Message | None:
    """Return the queued message, or None if the contact has no email address."""
    recipient = appointment.contact.email
    if recipient is None:
        return None
    settings = get_settings(session)
    content = _render_content(
        settings,
        appointment,
        render_message_text(settings, template, appointment),
        details=_list_details(appointment, appointment.client_time_zone) + (extra_details or []),
        links=_list_client_links(settings, appointment),
    )
    invitation = None
    if has_invitation:
        workspace = appointment.workspace
        organizer_email = workspace.sender_email or list_owner_emails(session, workspace.id)[0]
        invitation = build_invitation(
            settings, appointment, now, organizer_email=organizer_email, attendee_email=recipient
        )
    return queue_email(
        session,
        appointment.workspace_id,
        now,
        contact_id=appointment.contact_id,
        recipient=recipient,
        subject=content.subject,
        text_body=content.text_body,
        html_body=content.html_body,
        calendar_invitation=invitation,
    )


def queue_owner_emails(
    session: Session,
    appointment: Appointment,
    text: MessageText,
    now: datetime,
    extra_details: LabeledValues,
) -> None:
    details = _list_details(appointment, appointment.workspace.time_zone) + extra_details
    content = _render_content(get_settings(session), appointment, text, details=details, links=[])
    for recipient in list_owner_emails(session, appointment.workspace_id):
        queue_email(
            session,
            appointment.workspace_id,
            now,
            contact_id=None,
            recipient=recipient,
            subject=content.subject,
            text_body=content.text_body,
            html_body=content.html_body,
        )


def _list_details(appointment: Appointment, time_zone: str) -> LabeledValues:
    details = [("When", format_local_instant(appointment.start_at, time_zone))]
    if appointment.status != AppointmentStatus.CANCELLED:
        details.append(("Length", format_duration(appointment.duration_min)))
        details.append(("Where", describe_location(appointment)))
    return details


def _list_client_links(settings: Settings, appointment: Appointment) -> LabeledValues:
    manage_url = build_manage_url(settings, appointment.id)
    if appointment.status == AppointmentStatus.PENDING_PAYMENT:
        return [("Pay and confirm", manage_url)]
    if appointment.status == AppointmentStatus.CANCELLED:
        return [("View details", manage_url)]
    video_url = get_video_url(appointment)
    video_links = [("Join video call", video_url)] if video_url else []
    return [*video_links, ("Reschedule or cancel", manage_url)]


def _render_content(
    settings: Settings,
    appointment: Appointment,
    text: MessageText,
    *,
    details: LabeledValues,
    links: LabeledValues,
) -> EmailContent:
    lines = [f"{label}: {value}" for label, value in details + links]
    return EmailContent(
        # A client's name can contain a line break, which a mail header cannot.
        subject=" ".join(text.subject.split()),
        text_body="\n".join([text.body, "", appointment.name, *lines]),
        html_body=render_email(
            "bookings/email.html",
            brand=build_brand(settings, appointment.workspace),
            title=appointment.name,
            body=text.body,
            details=details,
            links=links,
        ),
    )
