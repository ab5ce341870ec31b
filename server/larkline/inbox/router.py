from fastapi import APIRouter

from larkline.core.invalidation import Topic
from larkline.core.schemas import CountResponse
from larkline.messaging.conversations import count_unread_conversations
from larkline.runtime.dependencies import DatabaseSession
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(tags=[Topic.INBOX])


@router.get("/conversations/unread-count", tags=[Topic.CONTACTS])
def get_unread_count(workspace: CurrentWorkspace, session: DatabaseSession) -> CountResponse:
    return CountResponse(count=count_unread_conversations(session, workspace.id))
