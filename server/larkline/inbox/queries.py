from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select, union_all
from sqlalchemy.orm import (
    InstrumentedAttribute,
    Session,
    defer,
    joinedload,
    selectinload,
)

from larkline.contacts.records import get_live_contact
from larkline.inbox.schemas import InboxFilter
from larkline.messaging.conversations import select_listed_conversations
from larkline.models.messaging import Channel, Conversation, Message, MessageStatus
from larkline.models.workspaces import Membership
from larkline.segments.search import TRIGRAM_LENGTH, match_search
from larkline.workspaces.scoping import get_workspace_record

MESSAGE_LOAD_OPTIONS = (
    defer(Message.html_body),
    joinedload(Message.author),
    selectinload(Message.attachments),
)


def get_live_conversation(
    session: Session, workspace_id: UUID, conversation_id: UUID, *, for_update: bool = False
) -> Conversation:
    """The conversation of a deleted contact is not found."""
    conversation = get_workspace_record(
        session, Conversation, workspace_id, conversation_id, for_update=for_update
    )
    get_live_contact(session, workspace_id, conversation.contact_id)
    return conversation


def select_inbox(
    viewer: Membership, inbox_filter: InboxFilter, channel: Channel | None, search: str
) -> Select[Conversation]:
    conditions = {
        InboxFilter.OPEN: ~Conversation.is_done,
        InboxFilter.UNREAD: Conversation.unread_count > 0,
        InboxFilter.MINE: and_(Conversation.assignee_id == viewer.id, ~Conversation.is_done),
        InboxFilter.DONE: Conversation.is_done.is_(True),
    }
    statement = select_listed_conversations(viewer.workspace_id).options(
        selectinload(Conversation.contact),
        joinedload(Conversation.assignee).joinedload(Membership.user),
    )
    # A search of the default view also finds conversations that are done.
    if not (search and inbox_filter == InboxFilter.OPEN):
        statement = statement.where(conditions[inbox_filter])
    if channel is not None:
        statement = statement.where(Conversation.channel == channel)
    if search:
        statement = statement.where(_build_search_condition(viewer.workspace_id, search))
    return statement


def select_thread_messages(conversation: Conversation) -> Select[Message]:
    """Automated messages are included, because a contact may be answering one."""
    return (
        select(Message)
        .where(
            Message.contact_id == conversation.contact_id,
            Message.channel == conversation.channel,
            Message.status != MessageStatus.SKIPPED,
        )
        .options(*MESSAGE_LOAD_OPTIONS)
    )


def fetch_last_messages(
    session: Session, conversations: Sequence[Conversation]
) -> dict[UUID | None, Message]:
    """Return the latest message of each conversation, by conversation id."""
    last_message_id = (
        select(Message.id)
        .where(Message.conversation_id == Conversation.id)
        .order_by(Message.sent_at.desc(), Message.id.desc())
        .limit(1)
        .correlate(Conversation)
        .scalar_subquery()
    )
    last_message_ids = select(last_message_id).where(
        Conversation.id.in_(conversation.id for conversation in conversations)
    )
    messages = session.scalars(
        select(Message).where(Message.id.in_(last_message_ids)).options(*MESSAGE_LOAD_OPTIONS)
    )
    return {message.conversation_id: message for message in messages}


def _build_search_condition(workspace_id: UUID, search: str) -> ColumnElement[bool]:
    """A union lets each side use its trigram index. An OR reads every conversation."""
    ids_by_contact = (
        select(Conversation.id)
        .join(Conversation.contact)
        .where(Conversation.workspace_id == workspace_id, match_search(search))
        .correlate(None)
    )
    ids_by_text = select(Message.conversation_id).where(
        Message.workspace_id == workspace_id,
        Message.conversation_id.is_not(None),
        or_(_match_text(Message.body, search), _match_text(Message.subject, search)),
    )
    return Conversation.id.in_(union_all(ids_by_contact, ids_by_text))


def _match_text(column: InstrumentedAttribute[str | None], search: str) -> ColumnElement[bool]:
    # The trigram index serves a shorter term only at the start of a word. Scripts other than Latin
    # may have no spaces between words.
    if len(search) < TRIGRAM_LENGTH and search.isascii() and search.isalnum():
        return or_(column.istartswith(search), column.icontains(f" {search}"))
    return column.icontains(search, autoescape=True)
