from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from larkline.core.schemas import ApiModel
from larkline.funnels.templates import load_template
from larkline.models.funnels import Funnel, FunnelPage
from larkline.public_site.rendering import build_step_view, build_template_view, render_page_html
from larkline.public_site.responses import build_site_response
from larkline.public_site.visits import build_preview_visit
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

router = APIRouter(tags=["previews"])


class PagePreview(ApiModel):
    html: str


@router.get("/pages/{page_id}/preview")
def get_page_preview(
    page_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> PagePreview:
    """Render the saved draft."""
    page = get_workspace_record(session, FunnelPage, workspace.id, page_id)
    visit = build_preview_visit(session.get_one(Funnel, page.funnel_id), page, now)
    return PagePreview(html=render_page_html(build_step_view(session, visit, is_preview=True)))


@router.get("/templates/{template_id}/preview", include_in_schema=False)
def show_template_preview(template_id: str, request: Request, now: Now) -> HTMLResponse:
    view = build_template_view(load_template(template_id), str(request.url), now)
    return build_site_response(render_page_html(view), view.list_player_urls())
