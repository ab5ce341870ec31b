"""Queueing of outbound messages. They are sent only if the caller's transaction commits."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.events.recording import record_events
from larkline.models.events import EventType
from larkline.models.messaging import (
    Channel,
    Message,
    MessageDirection,
    MessagePriority,
    MessageStatus,
)
from larkline.providers.email import CalendarInvitation


def queue_email(
    session: Session,
    workspace_id: UUID,
    now: datetime,
    *,
    contact_id: UUID | None,
    recipient: str,
    subject: str,
    text_body: str,
    html_body: str | None = None,
    calendar_invitation: CalendarInvitation | None = None,
    headers: dict[str, str] | None = None,
    priority: MessagePriority = MessagePriority.TRANSACTIONAL,
) -> Message:
    message = Message(
        workspace_id=workspace_id,
        contact_id=contact_id,
        channel=Channel.EMAIL,
        address=recipient,
        subject=subject,
        body=text_body,
        html_body=html_body,
        calendar_invitation=calendar_invitation,
        headers=headers or {},
        priority=priority.value,
    )
    return queue_message(session, message, now)


def queue_text(
    session: Session,
    workspace_id: UUID,
    now: datetime,
    *,
    contact_id: UUID | None,
    recipient: str,
    body: str,
    priority: MessagePriority = MessagePriority.TRANSACTIONAL,
) -> Message:
    message = Message(
        workspace_id=workspace_id,
        contact_id=contact_id,
        channel=Channel.SMS,
        address=recipient,
        body=body,
        priority=priority.value,
    )
    return queue_message(session, message, now)


def queue_message(session: Session, message: Message, now: datetime) -> Message:
    message.direction = MessageDirection.OUT
    message.status = MessageStatus.QUEUED
    message.sent_at = message.next_attempt_at = now
    session.add(message)
    session.flush()
    if message.contact_id is not None:
        record_events(
            session,
            message.workspace_id,
            [message.contact_id],
            EventType.MESSAGE,
            now,
            subject_id=message.id,
        )
    return message
