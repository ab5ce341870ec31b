from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from larkline.core.errors import NotFoundError
from larkline.funnels.dependencies import LockedFunnel, PathFunnel, ReservedSegments
from larkline.funnels.problems import PublishProblem, list_problems
from larkline.funnels.publishing import build_publish_error, publish_pages
from larkline.funnels.schemas import FunnelResponse
from larkline.funnels.serialization import serialize_funnel
from larkline.models.funnels import Funnel, FunnelPage, FunnelStatus
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now

PageIdQuery = Annotated[UUID | None, Query(alias="pageId", description="Omit for every page.")]

# Not a Topic: a cached list of problems would be out of date.
router = APIRouter(prefix="/funnels/{funnel_id}", tags=["publishing"])


@router.get("/problems")
def list_publish_problems(
    funnel: PathFunnel,
    reserved_segments: ReservedSegments,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    page_id: PageIdQuery = None,
) -> list[PublishProblem]:
    pages = _select_pages(funnel, page_id)
    return list_problems(session, runtime.providers, funnel, pages, reserved_segments)


@router.post("/publish")
def publish_funnel(
    funnel: LockedFunnel,
    reserved_segments: ReservedSegments,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
    page_id: PageIdQuery = None,
) -> FunnelResponse:
    pages = _select_pages(funnel, page_id)
    if problems := list_problems(session, runtime.providers, funnel, pages, reserved_segments):
        raise build_publish_error(funnel, problems)
    publish_pages(funnel, pages, now)
    return serialize_funnel(session, funnel)


@router.post("/unpublish")
def unpublish_funnel(funnel: LockedFunnel, session: DatabaseSession) -> FunnelResponse:
    """Make a published or archived funnel a draft."""
    funnel.status = FunnelStatus.DRAFT
    return serialize_funnel(session, funnel)


@router.post("/archive")
def archive_funnel(funnel: LockedFunnel, session: DatabaseSession) -> FunnelResponse:
    funnel.status = FunnelStatus.ARCHIVED
    return serialize_funnel(session, funnel)


def _select_pages(funnel: Funnel, page_id: UUID | None) -> list[FunnelPage]:
    pages = [page for page in funnel.pages if page_id in (None, page.id)]
    if not pages:
        raise NotFoundError(f"FunnelPage id={page_id} is not in funnel_id={funnel.id}")
    return pages
