from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.inbox.schemas import SavedReplyCreate, SavedReplyResponse, SavedReplyUpdate
from larkline.models.messaging import SavedReply
from larkline.runtime.dependencies import DatabaseSession
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(prefix="/saved-replies", tags=[Topic.INBOX])


@router.get("")
def list_saved_replies(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[SavedReplyResponse]:
    statement = select(SavedReply).where(SavedReply.workspace_id == workspace.id)
    replies, next_cursor = fetch_page(session, statement, [SavedReply.title, SavedReply.id], cursor)
    return Page(
        items=[SavedReplyResponse.model_validate(reply) for reply in replies],
        next_cursor=next_cursor,
    )


@router.post("", status_code=201)
def create_saved_reply(
    body: SavedReplyCreate, workspace: CurrentWorkspace, session: DatabaseSession
) -> SavedReplyResponse:
    reply = find_repeated_create(session, SavedReply, workspace.id, body.id)
    if reply is None:
        reply = SavedReply(id=body.id, workspace_id=workspace.id, title=body.title, body=body.body)
        session.add(reply)
    return SavedReplyResponse.model_validate(reply)


@router.get("/{reply_id}")
def get_saved_reply(
    reply_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> SavedReplyResponse:
    return SavedReplyResponse.model_validate(
        get_workspace_record(session, SavedReply, workspace.id, reply_id)
    )


@router.put("/{reply_id}")
def update_saved_reply(
    reply_id: UUID, body: SavedReplyUpdate, workspace: CurrentWorkspace, session: DatabaseSession
) -> SavedReplyResponse:
    reply = get_workspace_record(session, SavedReply, workspace.id, reply_id)
    reply.title, reply.body = body.title, body.body
    return SavedReplyResponse.model_validate(reply)


@router.delete("/{reply_id}", status_code=204)
def delete_saved_reply(
    reply_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> None:
    session.delete(get_workspace_record(session, SavedReply, workspace.id, reply_id))
