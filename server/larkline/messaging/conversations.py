from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.contacts.live_references import match_live_contact_id
from larkline.models.contacts import Contact
from larkline.models.messaging import Channel, Conversation, Message


def select_listed_conversations(workspace_id: UUID) -> Select[Conversation]:
    """Select the conversations that have a message and a live contact."""
    return select(Conversation).where(
        Conversation.workspace_id == workspace_id,
        Conversation.last_at.is_not(None),
        match_live_contact_id(Conversation.contact_id, workspace_id),
    )


def count_unread_conversations(session: Session, workspace_id: UUID) -> int:
    unread = select_listed_conversations(workspace_id).where(Conversation.unread_count > 0)
    return session.scalars(select(func.count()).select_from(unread.subquery())).one()


def get_or_create_conversation(
    session: Session, contact: Contact, channel: Channel
) -> Conversation:
    """Return the conversation of contact on channel, locked for update."""
    session.execute(
        insert(Conversation)
        .values(workspace_id=contact.workspace_id, contact_id=contact.id, channel=channel)
        .on_conflict_do_nothing()
    )
    return session.scalars(
        select(Conversation)
        .where(Conversation.contact_id == contact.id, Conversation.channel == channel)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).one()


def merge_conversations(session: Session, source: Contact, target: Contact) -> None:
    """Move every conversation and message of source to target, one conversation per channel."""
    conversations = session.scalars(
        select(Conversation).where(Conversation.contact_id == source.id).with_for_update()
    ).all()
    for conversation in conversations:
        if conversation.last_at is not None:
            merged = get_or_create_conversation(session, target, conversation.channel)
            merged.is_done = conversation.is_done and (merged.is_done or merged.last_at is None)
            merged.last_at = max(conversation.last_at, merged.last_at or conversation.last_at)
            merged.unread_count += conversation.unread_count
            merged.assignee_id = merged.assignee_id or conversation.assignee_id
            session.execute(
                update(Message)
                .where(Message.conversation_id == conversation.id)
                .values(conversation_id=merged.id)
            )
        session.delete(conversation)
    session.execute(
        update(Message).where(Message.contact_id == source.id).values(contact_id=target.id)
    )
    session.flush()
