"""Instagram and Facebook messages, including echoes of what the workspace's account sent."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from larkline.contacts.records import insert_contact, update_derived_columns
from larkline.core.locks import acquire_advisory_lock
from larkline.messaging.recording import (
    ReceivedFile,
    is_duplicate_message,
    record_message,
    store_attachments,
)
from larkline.models.contacts import Contact
from larkline.models.messaging import Channel, Message, MessageDirection, MessageStatus
from larkline.providers.social import SocialProfile

SCOPED_ID_COLUMNS = {Channel.INSTAGRAM: Contact.ig_id, Channel.FACEBOOK: Contact.fb_id}
CONTACT_SOURCES = {Channel.INSTAGRAM: "Instagram", Channel.FACEBOOK: "Facebook"}


class SocialMessage(BaseModel):
    channel: Channel
    provider_id: str
    # The contact's id, whichever side wrote the message.
    scoped_id: str
    text: str
    attachment_urls: list[str] = []
    is_echo: bool = False
    sent_at: datetime


def receive_social_message(
    session: Session,
    workspace_id: UUID,
    incoming: SocialMessage,
    profile: SocialProfile,
    files: Sequence[ReceivedFile],
) -> None:
    # In this order: a send that finishes between the two checks has stored its provider_id.
    if incoming.is_echo and _is_being_sent(session, workspace_id, incoming):
        return
    if is_duplicate_message(session, workspace_id, incoming.channel, incoming.provider_id):
        return
    contact = _get_or_create_contact(session, workspace_id, incoming, profile)
    message = Message(
        channel=incoming.channel,
        direction=MessageDirection.OUT if incoming.is_echo else MessageDirection.IN,
        status=MessageStatus.DELIVERED if incoming.is_echo else MessageStatus.RECEIVED,
        address=incoming.scoped_id,
        body=incoming.text,
        provider_id=incoming.provider_id,
        attachments=store_attachments(session, workspace_id, files, incoming.sent_at),
        sent_at=incoming.sent_at,
    )
    record_message(session, contact, message, is_unread=not incoming.is_echo)


def _is_being_sent(session: Session, workspace_id: UUID, echo: SocialMessage) -> bool:
    """An echo can arrive before the response that gives our message its provider_id."""
    leased = (
        select(Message.id)
        .filter_by(
            workspace_id=workspace_id,
            status=MessageStatus.QUEUED,
            channel=echo.channel,
            address=echo.scoped_id,
            body=echo.text,
        )
        .where(Message.lease_expires_at.is_not(None))
    )
    return session.scalar(leased) is not None


def _get_or_create_contact(
    session: Session, workspace_id: UUID, incoming: SocialMessage, profile: SocialProfile
) -> Contact:
    acquire_advisory_lock(session, f"contact:{workspace_id}:{profile.id}")
    id_column = SCOPED_ID_COLUMNS[incoming.channel]
    live_contacts = select(Contact).filter_by(workspace_id=workspace_id, deleted_at=None).limit(1)
    existing = session.scalar(live_contacts.where(id_column == profile.id))
    if existing is None and profile.handle:
        has_handle = func.lower(func.ltrim(Contact.ig_handle, "@")) == profile.handle.lower()
        existing = session.scalar(live_contacts.where(has_handle))
    contact = existing or Contact(
        workspace_id=workspace_id, source=CONTACT_SOURCES[incoming.channel]
    )
    setattr(contact, id_column.key, profile.id)
    contact.ig_handle = contact.ig_handle or profile.handle
    if not contact.first_name and not contact.last_name:
        contact.first_name, _, last_name = profile.name.partition(" ")
        contact.last_name = last_name or None
    if existing is None:
        insert_contact(session, contact, incoming.sent_at)
    else:
        update_derived_columns(session, contact)
    return contact
