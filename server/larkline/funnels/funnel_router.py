from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query
from sqlalchemy import select

from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.funnels.addresses import allocate_shared_prefix, set_funnel_address
from larkline.funnels.dependencies import LockedFunnel, PathFunnel, ReservedSegments
from larkline.funnels.schemas import FunnelCreate, FunnelResponse, FunnelSummary, FunnelUpdate
from larkline.funnels.serialization import serialize_funnel, serialize_summaries
from larkline.funnels.steps import insert_funnel, insert_step, instantiate_template
from larkline.funnels.templates import load_template
from larkline.models.domains import Domain
from larkline.models.funnels import Funnel, FunnelStatus
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace, OwnedWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

BLANK_FUNNEL_NAME = "New funnel"

router = APIRouter(tags=[Topic.FUNNELS])


@router.get("/funnels")
def list_funnels(
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    status: Annotated[FunnelStatus | None, Query(description="Omit for all but archived.")] = None,
    cursor: str | None = None,
) -> Page[FunnelSummary]:
    statement = select(Funnel).where(
        Funnel.workspace_id == workspace.id,
        Funnel.status == status if status else Funnel.status != FunnelStatus.ARCHIVED,
    )
    funnels, next_cursor = fetch_page(
        session, statement, [Funnel.created_at, Funnel.id], cursor, descending=True
    )
    return Page(items=serialize_summaries(session, funnels), next_cursor=next_cursor)


@router.post("/funnels", status_code=201)
def create_funnel(
    body: FunnelCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> FunnelResponse:
    funnel = find_repeated_create(session, Funnel, workspace.id, body.id)
    if funnel is None:
        template_id = body.template_id
        default_name = load_template(template_id).name if template_id else BLANK_FUNNEL_NAME
        content = instantiate_template(session, workspace.id, template_id, now)
        funnel = insert_funnel(session, workspace.id, body.id, body.name or default_name, now)
        insert_step(funnel, uuid4(), content, 0, now)
    return serialize_funnel(session, funnel)


@router.get("/funnels/{funnel_id}")
def get_funnel(funnel: PathFunnel, session: DatabaseSession) -> FunnelResponse:
    return serialize_funnel(session, funnel)


@router.put("/funnels/{funnel_id}")
def update_funnel(
    body: FunnelUpdate,
    funnel: LockedFunnel,
    reserved_segments: ReservedSegments,
    session: DatabaseSession,
) -> FunnelResponse:
    domain = None
    if body.domain_id is not None:
        domain = get_workspace_record(session, Domain, funnel.workspace_id, body.domain_id)
    set_funnel_address(session, funnel, domain, body.path_prefix, reserved_segments)
    funnel.name = body.name
    funnel.has_navigation = body.has_navigation
    funnel.footer_text = body.footer_text
    return serialize_funnel(session, funnel)


@router.delete("/funnels/{funnel_id}", status_code=204)
def delete_funnel(funnel: LockedFunnel, session: DatabaseSession) -> None:
    session.delete(funnel)


@router.delete("/domains/{domain_id}", status_code=204)
def delete_domain(domain_id: UUID, workspace: OwnedWorkspace, session: DatabaseSession) -> None:
    """The funnels on the domain move to the server's own address."""
    domain = get_workspace_record(session, Domain, workspace.id, domain_id, for_update=True)
    for funnel in session.scalars(select(Funnel).filter_by(domain=domain).with_for_update()):
        funnel.path_prefix = allocate_shared_prefix(session, funnel.path_prefix or funnel.name)
        funnel.domain = None
        funnel.revision += 1
    session.flush()
    session.delete(domain)
