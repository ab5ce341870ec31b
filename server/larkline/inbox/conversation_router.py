from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from larkline.contacts.records import get_live_contact
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.core.schemas import CountResponse, ShortText
from larkline.inbox.queries import fetch_last_messages, get_live_conversation, select_inbox
from larkline.inbox.responses import build_assignee, build_conversation_detail, build_list_item
from larkline.inbox.schemas import (
    Assignee,
    ConversationDetail,
    ConversationListItem,
    ConversationOpen,
    ConversationUpdate,
    InboxFilter,
)
from larkline.messaging.conversations import count_unread_conversations, get_or_create_conversation
from larkline.models.messaging import Channel, Conversation
from larkline.models.workspaces import Membership
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentMembership, CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

router = APIRouter(prefix="/conversations", tags=[Topic.INBOX, Topic.CONTACTS, Topic.WORKSPACE])


@router.get("")
def list_conversations(
    membership: CurrentMembership,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
    inbox_filter: Annotated[InboxFilter, Query(alias="filter")] = InboxFilter.OPEN,
    channel: Channel | None = None,
    search: ShortText = "",
    cursor: str | None = None,
) -> Page[ConversationListItem]:
    statement = select_inbox(membership, inbox_filter, channel, search)
    sort_keys = [Conversation.last_at, Conversation.id]
    conversations, next_cursor = fetch_page(session, statement, sort_keys, cursor, descending=True)
    last_messages = fetch_last_messages(session, conversations)
    items = [
        build_list_item(runtime.settings, conversation, last_messages.get(conversation.id), now)
        for conversation in conversations
    ]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/unread-count")
def get_unread_count(workspace: CurrentWorkspace, session: DatabaseSession) -> CountResponse:
    return CountResponse(count=count_unread_conversations(session, workspace.id))


@router.get("/assignees")
def list_assignees(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[Assignee]:
    statement = (
        select(Membership)
        .where(Membership.workspace_id == workspace.id, Membership.accepted_at.is_not(None))
        .options(joinedload(Membership.user))
    )
    memberships, next_cursor = fetch_page(
        session, statement, [Membership.accepted_at, Membership.id], cursor
    )
    return Page(items=[build_assignee(item) for item in memberships], next_cursor=next_cursor)


@router.post("")
def open_conversation(
    body: ConversationOpen, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> ConversationDetail:
    """Return the contact's conversation on the channel, and create it if there is none."""
    contact = get_live_contact(session, workspace.id, body.contact_id)
    conversation = get_or_create_conversation(session, contact, body.channel)
    return build_conversation_detail(session, workspace, conversation, now)


@router.get("/{conversation_id}")
def get_conversation(
    conversation_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> ConversationDetail:
    conversation = get_live_conversation(session, workspace.id, conversation_id)
    return build_conversation_detail(session, workspace, conversation, now)


@router.patch("/{conversation_id}")
def update_conversation(
    conversation_id: UUID,
    body: ConversationUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> ConversationDetail:
    conversation = get_live_conversation(session, workspace.id, conversation_id, for_update=True)
    # A conversation is never both done and unread, so the badge counts only visible ones.
    if body.is_done is not None:
        conversation.is_done = body.is_done
    if body.is_done or body.is_unread is False:
        conversation.unread_count = 0
    elif body.is_unread:
        conversation.unread_count = max(conversation.unread_count, 1)
        conversation.is_done = False
    if body.assignee_id is not None:
        conversation.assignee = get_workspace_record(
            session, Membership, workspace.id, body.assignee_id
        )
    elif "assignee_id" in body.model_fields_set:
        conversation.assignee = None
    return build_conversation_detail(session, workspace, conversation, now)
