from datetime import datetime
from urllib.parse import urlencode
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from larkline.availability.booking_types import build_booking_url
from larkline.branding.fonts import HEADING_AND_BODY_FONTS
from larkline.core.links import is_video_file, normalize_asset_url
from larkline.core.templates import render_template
from larkline.core.video_players import find_player_url
from larkline.funnels.addresses import build_page_url
from larkline.funnels.resources import BlockResources, load_block_resources
from larkline.funnels.templates import PageTemplate, build_template_content
from larkline.funnels.themes import THEMES, get_theme
from larkline.public_site.booking_calendar import build_sample_calendar, load_calendar
from larkline.public_site.markup import render_emphasis
from larkline.public_site.page_view import (
    BookingLink,
    NavigationLink,
    PageView,
    SiteNavigation,
    Submission,
)
from larkline.public_site.sections import group_sections
from larkline.public_site.visits import Visit
from larkline.runtime.context import get_settings


def render_page_html(view: PageView) -> str:
    return render_template(
        "public_site/page.html",
        view=view,
        sections=group_sections(view.content.blocks),
        fonts=HEADING_AND_BODY_FONTS[view.content.font_pair or view.theme.font_pair],
        sample_calendar=build_sample_calendar(view.now),
        find_player_url=find_player_url,
        is_video_file=is_video_file,
        normalize_asset_url=normalize_asset_url,
        render_emphasis=render_emphasis,
    )


def build_template_view(template: PageTemplate, url: str, now: datetime) -> PageView:
    form_id = uuid4()
    return PageView(
        content=build_template_content(template, now, form_id=form_id, booking_type_id=None),
        theme=THEMES[template.theme_id],
        resources=BlockResources({form_id: template.form.fields} if template.form else {}),
        currency="USD",
        now=now,
        is_preview=True,
        url=url,
    )


def build_step_view(
    session: Session,
    visit: Visit,
    submission: Submission | None = None,
    *,
    is_preview: bool = False,
) -> PageView:
    funnel, step, workspace = visit.funnel, visit.step, visit.funnel.workspace
    resources = load_block_resources(session, workspace.id, step.content.blocks)
    next_step = visit.find_next_step()
    return PageView(
        content=step.content,
        theme=get_theme(workspace, step.content.theme_id),
        resources=resources,
        currency=workspace.currency,
        now=visit.now,
        is_preview=is_preview,
        url=build_page_url(get_settings(session), funnel, visit.get_path_slug(step)),
        site_name=workspace.name,
        logo_url=f"/media/{workspace.logo_media_id}" if workspace.logo_media_id else None,
        navigation=_build_navigation(visit) if funnel.has_navigation else None,
        next_step_href=visit.build_href(next_step) if next_step else None,
        hrefs_by_page_id={other.page_id: visit.build_href(other) for other in visit.live_steps},
        booking_links=_load_booking_links(session, visit, resources),
        submission=submission,
    )


def _build_navigation(visit: Visit) -> SiteNavigation:
    links = [
        NavigationLink(
            label=step.content.navigation_label.strip() or step.content.title,
            href=visit.build_href(step),
            is_current=step is visit.step,
        )
        for step in visit.live_steps
        if step.content.is_in_navigation
    ]
    return SiteNavigation(visit.build_href(visit.live_steps[0]), links, visit.funnel.footer_text)


def _load_booking_links(
    session: Session, visit: Visit, resources: BlockResources
) -> dict[UUID | None, BookingLink]:
    query = urlencode({"ref": visit.step.page_id})
    return {
        booking_type.id: BookingLink(
            href=f"{build_booking_url(get_settings(session), booking_type.id)}?{query}",
            calendar=load_calendar(session, visit.funnel.workspace, booking_type, visit.now),
        )
        for booking_type in resources.booking_types.values()
    }
