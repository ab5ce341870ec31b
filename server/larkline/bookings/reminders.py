"""Reminders have no schedule of their own.

Their due times are derived from the current start and offsets, so they follow every change.
"""

from datetime import datetime, timedelta

from sqlalchemy import Integer, func, literal, select
from sqlalchemy.orm import Session

from larkline.bookings.emails import queue_client_email
from larkline.bookings.message_templates import get_template, render_message_text
from larkline.contacts.opt_outs import find_opt_out
from larkline.messaging.outbox import queue_text
from larkline.models.availability import BookingType
from larkline.models.bookings import (
    Appointment,
    AppointmentStatus,
    BookingMessageKind,
    SentReminder,
)
from larkline.models.messaging import Message
from larkline.runtime.context import get_settings

# Lets a reminder with an offset of 0 be sent.
MAX_DELAY_AFTER_START = timedelta(minutes=1)
# A reminder is not sent if it was already past at the latest of these changes.
SKIPPED_UNTIL = func.greatest(
    Appointment.booked_at,
    Appointment.reminders_processed_at,
    BookingType.reminder_offsets_changed_at,
)


def claim_due_reminder(session: Session, now: datetime) -> tuple[Appointment, int] | None:
    """Lock an appointment that has a reminder due, and return it with the offset in minutes.

    Of several overdue offsets the smallest is returned, so an outage causes a single reminder.
    """
    offset_min = func.unnest(BookingType.reminder_offsets_min, type_=Integer).column_valued(
        joins_implicitly=True
    )
    due_at = Appointment.start_at - offset_min * literal(timedelta(minutes=1))
    row = session.execute(
        select(Appointment, offset_min)
        .join(Appointment.booking_type)
        .where(
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.start_at > now - MAX_DELAY_AFTER_START,
            due_at <= now,
            due_at > SKIPPED_UNTIL,
        )
        .order_by(offset_min)
        .limit(1)
        .with_for_update(of=Appointment, skip_locked=True)
    ).first()
    return (row[0], row[1]) if row else None


def queue_reminder(
    session: Session, appointment: Appointment, offset_min: int, now: datetime
) -> None:
    appointment.reminders_processed_at = now
    template = get_template(session, appointment.workspace_id, BookingMessageKind.REMINDER)
    messages = [
        queue_client_email(session, appointment, template, now),
        _queue_reminder_text(session, appointment, now),
    ]
    session.add_all(
        SentReminder(
            workspace_id=appointment.workspace_id,
            appointment_id=appointment.id,
            message_id=message.id,
            start_at=appointment.start_at,
            offset_min=offset_min,
        )
        for message in messages
        if message is not None
    )


def find_text_recipient(session: Session, appointment: Appointment) -> str | None:
    """Return the number that gets text reminders, or None if no text may be sent."""
    if not appointment.sms_consent or appointment.workspace.sending_number is None:
        return None
    if find_opt_out(session, appointment.workspace_id, appointment.client_phone):
        return None
    return appointment.client_phone


def _queue_reminder_text(
    session: Session, appointment: Appointment, now: datetime
) -> Message | None:
    recipient = find_text_recipient(session, appointment)
    if recipient is None:
        return None
    template = get_template(session, appointment.workspace_id, BookingMessageKind.REMINDER_TEXT)
    return queue_text(
        session,
        appointment.workspace_id,
        now,
        contact_id=appointment.contact_id,
        recipient=recipient,
        body=render_message_text(get_settings(session), template, appointment).body,
    )
