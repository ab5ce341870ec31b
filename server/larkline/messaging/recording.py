"""Adds a message or call that has already happened to its contact's conversation."""

import io
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contacts.matching import match_or_create_contact
from larkline.core.errors import AppError
from larkline.core.locks import acquire_advisory_lock
from larkline.events.recording import record_events
from larkline.media.uploads import store_media
from larkline.messaging.conversations import get_or_create_conversation
from larkline.models.contacts import Contact
from larkline.models.events import EventType
from larkline.models.media import Media
from larkline.models.messaging import Channel, Message, MessageDirection

logger = structlog.get_logger()


@dataclass(frozen=True)
class ReceivedFile:
    name: str
    content: bytes


def is_duplicate_message(
    session: Session, workspace_id: UUID, channel: Channel, provider_id: str
) -> bool:
    """Return whether provider_id is recorded. A concurrent duplicate waits for this transaction."""
    acquire_advisory_lock(session, f"message:{workspace_id}:{provider_id}")
    recorded = select(Message.id).filter_by(
        workspace_id=workspace_id, channel=channel, provider_id=provider_id
    )
    return session.scalar(recorded) is not None


def get_or_create_phone_contact(
    session: Session, workspace_id: UUID, phone: str, now: datetime, *, source: str
) -> Contact:
    """Return the contact that has phone. Of several, return the most recently active one."""
    contact = session.scalar(
        select(Contact)
        .filter_by(workspace_id=workspace_id, phone=phone, deleted_at=None)
        .order_by(Contact.last_activity_at.desc(), Contact.id)
        .limit(1)
    )
    return contact or match_or_create_contact(
        session, workspace_id, now, source=source, phone=phone
    )


def record_message(
    session: Session, contact: Contact, message: Message, *, is_unread: bool
) -> Message:
    """Store message, which has its channel, direction, status, address, body and sent_at."""
    conversation = get_or_create_conversation(session, contact, message.channel)
    conversation.last_at = max(message.sent_at, conversation.last_at or message.sent_at)
    if message.direction == MessageDirection.IN:
        conversation.is_done = False
    if is_unread:
        conversation.unread_count += 1
    message.workspace_id = contact.workspace_id
    message.contact_id = contact.id
    message.conversation_id = conversation.id
    session.add(message)
    session.flush()
    record_events(
        session,
        contact.workspace_id,
        [contact.id],
        EventType.MESSAGE,
        message.sent_at,
        subject_id=message.id,
    )
    return message


def store_attachments(
    session: Session, workspace_id: UUID, files: Iterable[ReceivedFile], now: datetime
) -> list[Media]:
    """Store files as private media. An empty or unreadable file does not lose its message."""
    attachments = []
    for file in files:
        source = io.BytesIO(file.content)
        try:
            attachments.append(
                store_media(
                    session, workspace_id, source, now, file_name=file.name, is_private=True
                )
            )
        # Pillow raises SyntaxError or ValueError for some corrupt images.
        except (AppError, SyntaxError, ValueError) as error:
            logger.warning("attachment_not_stored", error_type=type(error).__name__)
    return attachments
