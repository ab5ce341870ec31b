"""Changes to many contacts at once. Each route returns the number of selected contacts."""

from fastapi import APIRouter
from pydantic import Field

from larkline.contacts.filters import ContactSelection, list_selected_ids
from larkline.contacts.stages import change_stage
from larkline.core.invalidation import Topic
from larkline.core.schemas import ApiModel, CountResponse
from larkline.models.contacts import Stage
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.tags.assignments import add_tags, remove_tags
from larkline.tags.names import find_tags, get_or_create_tags
from larkline.tags.schemas import TagNames
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(prefix="/contacts", tags=[Topic.CONTACTS])


class BulkTagChange(ApiModel):
    selection: ContactSelection
    add: TagNames = Field(default=[])
    remove: TagNames = Field(default=[])


class BulkStageChange(ApiModel):
    selection: ContactSelection
    stage: Stage


@router.post("/bulk-tags")
def change_tags_in_bulk(
    body: BulkTagChange, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CountResponse:
    contact_ids = list_selected_ids(session, workspace, body.selection, now)
    remove_tags(session, contact_ids, find_tags(session, workspace.id, body.remove), now)
    add_tags(session, contact_ids, get_or_create_tags(session, workspace.id, body.add), now)
    return CountResponse(count=len(contact_ids))


@router.post("/bulk-stage")
def change_stage_in_bulk(
    body: BulkStageChange, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CountResponse:
    contact_ids = list_selected_ids(session, workspace, body.selection, now)
    change_stage(session, workspace.id, contact_ids, body.stage, now)
    return CountResponse(count=len(contact_ids))
