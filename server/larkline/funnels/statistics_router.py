from datetime import date, datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import func, select

from larkline.core.invalidation import Topic
from larkline.core.time_zones import get_local_date
from larkline.funnels.dependencies import PathFunnel
from larkline.funnels.schemas import FunnelOverview, TopFunnel
from larkline.funnels.statistics import FunnelStatistics, compute_statistics, select_visit_count
from larkline.models.funnels import Funnel, FunnelStatus
from larkline.models.workspaces import Workspace
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace

OVERVIEW_DAY_COUNT = 30

DayCountQuery = Annotated[
    int | None, Query(alias="dayCount", ge=1, le=3660, description="Omit for all time.")
]

router = APIRouter(tags=[Topic.FUNNELS, Topic.BOOKINGS, Topic.PAYMENTS])


@router.get("/funnels/{funnel_id}/statistics")
def get_funnel_statistics(
    funnel: PathFunnel, session: DatabaseSession, now: Now, day_count: DayCountQuery = None
) -> FunnelStatistics:
    if day_count is None:
        start_day = get_local_date(funnel.created_at, funnel.workspace.time_zone)
    else:
        start_day = _get_start_day(funnel.workspace, day_count, now)
    return compute_statistics(session, funnel, start_day)


@router.get("/funnel-overview")
def get_funnel_overview(
    workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> FunnelOverview:
    """topFunnel is the funnel with the most visits in the last 30 days."""
    start_day = _get_start_day(workspace, OVERVIEW_DAY_COUNT, now)
    is_in_workspace = Funnel.workspace_id == workspace.id
    funnel = session.scalar(
        select(Funnel)
        .where(is_in_workspace, Funnel.status != FunnelStatus.ARCHIVED)
        .order_by(select_visit_count(start_day).scalar_subquery().desc(), Funnel.created_at.desc())
        .limit(1)
    )
    if funnel is None:
        return FunnelOverview(live_count=0, top_funnel=None)
    figures = compute_statistics(session, funnel, start_day).total
    return FunnelOverview(
        live_count=session.scalars(
            select(func.count()).where(is_in_workspace, Funnel.status == FunnelStatus.PUBLISHED)
        ).one(),
        top_funnel=TopFunnel(id=funnel.id, name=funnel.name, status=funnel.status, figures=figures),
    )


def _get_start_day(workspace: Workspace, day_count: int, now: datetime) -> date:
    """Return the first of the day_count days that end with today."""
    return get_local_date(now, workspace.time_zone) - timedelta(days=day_count - 1)
