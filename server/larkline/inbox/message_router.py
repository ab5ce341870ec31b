from uuid import UUID

from fastapi import APIRouter

from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.inbox.queries import get_live_conversation, select_thread_messages
from larkline.inbox.replies import queue_reply
from larkline.inbox.responses import build_message_response
from larkline.inbox.retrying import resend_message
from larkline.inbox.schemas import MessageCreate, MessageResponse
from larkline.models.messaging import Message
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentMembership, CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(tags=[Topic.INBOX])


@router.get("/conversations/{conversation_id}/messages")
def list_messages(
    conversation_id: UUID,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
    cursor: str | None = None,
) -> Page[MessageResponse]:
    """List the newest message first."""
    statement = select_thread_messages(
        get_live_conversation(session, workspace.id, conversation_id)
    )
    messages, next_cursor = fetch_page(
        session, statement, [Message.sent_at, Message.id], cursor, descending=True
    )
    items = [build_message_response(runtime.settings, message, now) for message in messages]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/conversations/{conversation_id}/messages", status_code=201)
def send_message(
    conversation_id: UUID,
    body: MessageCreate,
    membership: CurrentMembership,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> MessageResponse:
    workspace_id = membership.workspace_id
    conversation = get_live_conversation(session, workspace_id, conversation_id, for_update=True)
    message = find_repeated_create(session, Message, workspace_id, body.id)
    message = message or queue_reply(session, membership, conversation, body, now)
    return build_message_response(runtime.settings, message, now)


@router.post("/messages/{message_id}/retry")
def retry_message(
    message_id: UUID,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> MessageResponse:
    message = get_workspace_record(session, Message, workspace.id, message_id, for_update=True)
    resend_message(session, workspace, message, now)
    return build_message_response(runtime.settings, message, now)
