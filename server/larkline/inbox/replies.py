from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.inbox.restrictions import get_contact_address, require_body_length, require_sendable
from larkline.inbox.schemas import MessageCreate
from larkline.messaging.outbox import queue_message
from larkline.models.messaging import Channel, Conversation, Message
from larkline.models.workspaces import Membership, Workspace


def queue_reply(
    session: Session,
    author: Membership,
    conversation: Conversation,
    reply: MessageCreate,
    now: datetime,
) -> Message:
    require_sendable(session, author.workspace, conversation, now)
    require_body_length(conversation.channel, reply.body)
    message = Message(
        id=reply.id,
        workspace_id=conversation.workspace_id,
        contact_id=conversation.contact_id,
        conversation_id=conversation.id,
        author_id=author.user_id,
        channel=conversation.channel,
        address=get_contact_address(conversation.contact, conversation.channel),
        body=reply.body,
    )
    if conversation.channel == Channel.EMAIL:
        parent = None if reply.subject else find_parent_email(session, conversation)
        message.subject = reply.subject or build_reply_subject(author.workspace, parent)
        message.headers = _build_thread_headers(parent) if parent else {}
    conversation.last_at = now
    conversation.unread_count = 0
    conversation.is_done = False
    return queue_message(session, message, now)


def find_parent_email(session: Session, conversation: Conversation) -> Message | None:
    """Return the latest email that has a Message-ID to reply to."""
    return session.scalar(
        select(Message)
        .where(Message.conversation_id == conversation.id, Message.provider_id.is_not(None))
        .order_by(Message.sent_at.desc())
        .limit(1)
    )


def build_reply_subject(workspace: Workspace, parent: Message | None) -> str:
    if parent is None or not parent.subject:
        return f"A message from {workspace.name}"
    return parent.subject if parent.subject.lower().startswith("re:") else f"Re: {parent.subject}"


def _build_thread_headers(parent: Message) -> dict[str, str | None]:
    references = f"{parent.headers.get('References', '')} {parent.provider_id}"
    return {"In-Reply-To": parent.provider_id, "References": references.strip()}
