from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from starlette.datastructures import FormData

from larkline.core.errors import NotFoundError
from larkline.core.time_zones import get_local_date
from larkline.funnels.blocks import CheckoutBlock, FormBlock
from larkline.public_site.locations import locate_funnel
from larkline.public_site.page_cache import PageCache, RenderedPage
from larkline.public_site.page_view import Submission
from larkline.public_site.purchases import submit_checkout_block
from larkline.public_site.rendering import build_step_view, render_page_html
from larkline.public_site.responses import build_site_response
from larkline.public_site.site_route import SiteRoute, find_custom_hostname
from larkline.public_site.submissions import (
    SubmissionRefusedError,
    build_success_href,
    submit_form_block,
)
from larkline.public_site.visit_counts import increment_visit_count, is_human_visit
from larkline.public_site.visits import Visit, build_visit, read_utm_values
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress, enforce_rate_limit

SUBMISSION_RATE = "30 per 10 minutes"
HONEYPOT_INPUT_NAME = "reference"

router = APIRouter(route_class=SiteRoute, include_in_schema=False)
page_cache = PageCache()


async def read_form_data(request: Request) -> FormData:
    return await request.form(max_files=0)


@router.get("/{path:path}")
def show_published_page(request: Request, session: DatabaseSession, now: Now) -> HTMLResponse:
    funnel, slug = locate_funnel(session, find_custom_hostname(request), request.scope["path"])
    utm = read_utm_values(request.query_params)
    sent_block_id = request.query_params.get("sent")

    def render_page() -> RenderedPage:
        visit = build_visit(funnel, slug, utm, now)
        submission = Submission(sent_block_id, is_accepted=True) if sent_block_id else None
        view = build_step_view(session, visit, submission)
        return RenderedPage(
            page_id=visit.step.page_id,
            time_zone=funnel.workspace.time_zone,
            html=render_page_html(view),
            player_urls=view.list_player_urls(),
        )

    cache_key = (funnel.id, funnel.revision, slug, sent_block_id, *utm.items())
    page = page_cache.get_or_render(cache_key, now, render_page)
    if is_human_visit(request) and not sent_block_id:
        increment_visit_count(session, page.page_id, get_local_date(now, page.time_zone))
    return build_site_response(page.html, page.player_urls)


@router.post("/{path:path}")
def submit_published_block(
    request: Request,
    form_data: Annotated[FormData, Depends(read_form_data)],
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> Response:
    funnel, slug = locate_funnel(session, find_custom_hostname(request), request.scope["path"])
    visit = build_visit(funnel, slug, read_utm_values(request.query_params), now)
    block = _get_posted_block(visit, form_data)
    enforce_rate_limit(
        runtime, SUBMISSION_RATE, "funnel_submission", str(funnel.id), client_address
    )
    try:
        if form_data.get(HONEYPOT_INPUT_NAME):
            url = build_success_href(visit, block.id)
        elif isinstance(block, FormBlock):
            url = submit_form_block(session, visit, block, form_data)
        else:
            url = submit_checkout_block(session, runtime, visit, block, form_data, client_address)
    except SubmissionRefusedError as error:
        view = build_step_view(session, visit, error.submission)
        html = render_page_html(view)
        return build_site_response(html, view.list_player_urls(), HTTPStatus.UNPROCESSABLE_ENTITY)
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


def _get_posted_block(visit: Visit, form_data: FormData) -> FormBlock | CheckoutBlock:
    for block in visit.step.content.blocks:
        if block.id == form_data.get("blockId") and isinstance(block, FormBlock | CheckoutBlock):
            return block
    raise NotFoundError("blockId is not a form or checkout block of the page")
