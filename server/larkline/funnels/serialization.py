from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from larkline.core.settings import Settings
from larkline.funnels.addresses import build_page_url
from larkline.funnels.page_content import parse_draft, parse_published_content
from larkline.funnels.schemas import (
    FunnelFields,
    FunnelPageResponse,
    FunnelResponse,
    FunnelStep,
    FunnelSummary,
)
from larkline.funnels.statistics import select_visit_count
from larkline.models.funnels import Funnel, FunnelPage, FunnelStatus
from larkline.runtime.context import get_settings


def serialize_summaries(session: Session, funnels: Sequence[Funnel]) -> list[FunnelSummary]:
    is_changed = FunnelPage.draft_content.is_distinct_from(FunnelPage.published_content)
    theme_id = FunnelPage.draft_content["theme_id"].astext
    rows = session.execute(
        select(
            Funnel.id,
            func.count().label("step_count"),
            func.bool_or(is_changed).label("is_changed"),
            func.min(theme_id).filter(FunnelPage.order == 0).label("theme_id"),
            select_visit_count().label("visits"),
        )
        .join(FunnelPage)
        .where(Funnel.id.in_([funnel.id for funnel in funnels]))
        .group_by(Funnel.id)
    )
    rows_by_id = {row.id: row for row in rows}
    return [
        FunnelSummary(
            **dict(FunnelFields.model_validate(funnel)),
            url=build_page_url(get_settings(session), funnel),
            theme_id=rows_by_id[funnel.id].theme_id,
            step_count=rows_by_id[funnel.id].step_count,
            visits=rows_by_id[funnel.id].visits,
            has_unpublished_changes=rows_by_id[funnel.id].is_changed,
        )
        for funnel in funnels
    ]


def serialize_funnel(session: Session, funnel: Funnel) -> FunnelResponse:
    [summary] = serialize_summaries(session, [funnel])
    steps = [serialize_step(get_settings(session), funnel, page) for page in funnel.pages]
    return FunnelResponse(**dict(summary), steps=steps)


def serialize_step(settings: Settings, funnel: Funnel, page: FunnelPage) -> FunnelStep:
    published_url = None
    if funnel.status == FunnelStatus.PUBLISHED and page.published_content:
        slug = page.published_content["slug"] if page.order > 0 else ""
        published_url = build_page_url(settings, funnel, slug)
    return FunnelStep(
        id=page.id,
        funnel_id=funnel.id,
        order=page.order,
        title=page.draft_content["title"],
        slug=page.draft_content["slug"],
        theme_id=page.draft_content["theme_id"],
        published_url=published_url,
        published_at=page.published_at,
        has_unpublished_changes=page.draft_content != page.published_content,
        updated_at=page.updated_at,
    )


def serialize_page(session: Session, page: FunnelPage) -> FunnelPageResponse:
    funnel = session.get_one(Funnel, page.funnel_id)
    content, published_content = parse_draft(page), parse_published_content(page)
    return FunnelPageResponse(
        **dict(serialize_step(get_settings(session), funnel, page)),
        content=content,
        blocks=content.blocks,
        published_blocks=published_content.blocks if published_content else None,
    )
