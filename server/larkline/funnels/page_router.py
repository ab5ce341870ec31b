from uuid import UUID

from fastapi import APIRouter

from larkline.core.invalidation import Topic
from larkline.funnels.dependencies import LockedFunnel
from larkline.funnels.page_content import dump_content, parse_draft
from larkline.funnels.records import lock_step
from larkline.funnels.schemas import (
    FunnelPageResponse,
    FunnelResponse,
    PageDraftResult,
    PageDraftUpdate,
    StepCreate,
    StepDuplicate,
    StepOrder,
)
from larkline.funnels.serialization import serialize_funnel, serialize_page
from larkline.funnels.steps import delete_step, insert_step, instantiate_template, reorder_steps
from larkline.models.funnels import FunnelPage
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(tags=[Topic.FUNNELS])


@router.post("/funnels/{funnel_id}/pages", status_code=201)
def create_page(
    body: StepCreate, funnel: LockedFunnel, session: DatabaseSession, now: Now
) -> FunnelPageResponse:
    page = find_repeated_create(session, FunnelPage, funnel.workspace_id, body.id)
    if page is None:
        content = instantiate_template(session, funnel.workspace_id, body.template_id, now)
        page = insert_step(funnel, body.id, content, len(funnel.pages), now)
    return serialize_page(session, page)


@router.put("/funnels/{funnel_id}/page-order")
def reorder_pages(
    body: StepOrder, funnel: LockedFunnel, session: DatabaseSession
) -> FunnelResponse:
    reorder_steps(funnel, body.page_ids)
    return serialize_funnel(session, funnel)


@router.get("/pages/{page_id}")
def get_page(
    page_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> FunnelPageResponse:
    return serialize_page(session, get_workspace_record(session, FunnelPage, workspace.id, page_id))


@router.put("/pages/{page_id}")
def save_page_draft(
    page_id: UUID,
    body: PageDraftUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> PageDraftResult:
    """Apply the draft unless the stored one is newer."""
    page = get_workspace_record(session, FunnelPage, workspace.id, page_id, for_update=True)
    has_conflict = body.updated_at < page.updated_at
    if not has_conflict:
        page.draft_content = dump_content(body.content)
        page.updated_at = min(body.updated_at, now)
    return PageDraftResult(record=serialize_page(session, page), conflict=has_conflict)


@router.post("/pages/{page_id}/duplicate", status_code=201)
def duplicate_page(
    page_id: UUID,
    body: StepDuplicate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> FunnelPageResponse:
    funnel, original = lock_step(session, workspace.id, page_id)
    page = find_repeated_create(session, FunnelPage, workspace.id, body.id)
    if page is None:
        page = insert_step(funnel, body.id, parse_draft(original), original.order + 1, now)
    return serialize_page(session, page)


@router.delete("/pages/{page_id}", status_code=204)
def delete_page(page_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession) -> None:
    funnel, page = lock_step(session, workspace.id, page_id)
    delete_step(funnel, page)
