"""The reminders of one appointment, as its detail screen lists them."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.bookings.reminders import SKIPPED_UNTIL, find_text_recipient
from larkline.bookings.schemas import AppointmentReminder, ReminderChannel, ReminderStatus
from larkline.models.bookings import Appointment, AppointmentStatus, SentReminder
from larkline.models.messaging import Channel, MessageStatus

STATUS_BY_MESSAGE_STATUS = {
    MessageStatus.QUEUED: ReminderStatus.SENDING,
    MessageStatus.SENT: ReminderStatus.SENT,
    MessageStatus.DELIVERED: ReminderStatus.SENT,
    MessageStatus.FAILED: ReminderStatus.FAILED,
    MessageStatus.SKIPPED: ReminderStatus.SKIPPED,
}


def list_reminders(session: Session, appointment: Appointment) -> list[AppointmentReminder]:
    """Return the reminders for the current start of appointment, earliest first."""
    sent = _list_sent_reminders(session, appointment)
    sent_offsets = {reminder.offset_min for reminder in sent}
    unsent_offsets = set(appointment.booking_type.reminder_offsets_min) - sent_offsets
    reminders = sent + _list_unsent_reminders(session, appointment, unsent_offsets)
    return sorted(reminders, key=lambda reminder: (reminder.due_at, reminder.channel))


def _list_sent_reminders(session: Session, appointment: Appointment) -> list[AppointmentReminder]:
    rows = session.scalars(
        select(SentReminder).filter_by(appointment_id=appointment.id, start_at=appointment.start_at)
    )
    return [
        AppointmentReminder(
            channel="sms" if row.message.channel == Channel.SMS else "email",
            offset_min=row.offset_min,
            due_at=_get_due_time(appointment, row.offset_min),
            status=STATUS_BY_MESSAGE_STATUS[row.message.status],
        )
        for row in rows
    ]


def _list_unsent_reminders(
    session: Session, appointment: Appointment, offsets_min: set[int]
) -> list[AppointmentReminder]:
    if appointment.status != AppointmentStatus.BOOKED:
        return []
    skipped_until = session.scalars(
        select(SKIPPED_UNTIL)
        .join_from(Appointment, Appointment.booking_type)
        .where(Appointment.id == appointment.id)
    ).one()
    channels: list[ReminderChannel] = ["email"] if appointment.contact.email else []
    if find_text_recipient(session, appointment):
        channels.append("sms")
    reminders = []
    for offset_min in offsets_min:
        due_at = _get_due_time(appointment, offset_min)
        status = ReminderStatus.SCHEDULED if due_at > skipped_until else ReminderStatus.SKIPPED
        reminders += [
            AppointmentReminder(
                channel=channel, offset_min=offset_min, due_at=due_at, status=status
            )
            for channel in channels
        ]
    return reminders


def _get_due_time(appointment: Appointment, offset_min: int) -> datetime:
    return appointment.start_at - timedelta(minutes=offset_min)
