import asyncio
import gc
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute, APIRouter
from fastapi.staticfiles import StaticFiles

from larkline.account_lifecycle.router import router as account_lifecycle_router
from larkline.auth.router import router as auth_router
from larkline.automations.router import router as automations_router
from larkline.availability.router import router as availability_router
from larkline.booking_pages.router import router as booking_pages_router
from larkline.bookings.router import router as bookings_router
from larkline.branding.error_pages import render_error_page
from larkline.branding.router import router as branding_router
from larkline.calls.router import router as calls_router
from larkline.campaigns.router import router as campaigns_router
from larkline.channels.router import router as channels_router
from larkline.checkout.router import router as checkout_router
from larkline.contact_exports.router import router as contact_exports_router
from larkline.contact_imports.router import router as contact_imports_router
from larkline.contact_lifecycle.router import router as contact_lifecycle_router
from larkline.contacts.list_router import router as contact_list_router
from larkline.contacts.router import router as contacts_router
from larkline.core.error_handlers import register_error_handlers
from larkline.core.request_bodies import check_json_body
from larkline.core.schemas import ErrorResponse
from larkline.coupons.router import router as coupons_router
from larkline.courses.router import router as courses_router
from larkline.custom_fields.router import router as custom_fields_router
from larkline.dashboard.router import router as dashboard_router
from larkline.domains.router import router as domains_router
from larkline.forms.router import router as forms_router
from larkline.funnels.router import router as funnels_router
from larkline.inbox.router import router as inbox_router
from larkline.live_updates.router import router as live_updates_router
from larkline.media.router import router as media_router
from larkline.notifications.router import router as notifications_router
from larkline.packages.router import router as packages_router
from larkline.passkeys.router import router as passkeys_router
from larkline.payments.router import router as payments_router
from larkline.portal.router import router as portal_router
from larkline.public_site.router import router as public_site_router
from larkline.runtime.context import Runtime
from larkline.runtime.health import router as health_router
from larkline.search.router import router as search_router
from larkline.segments.router import router as segments_router
from larkline.support.router import router as support_router
from larkline.tags.router import router as tags_router
from larkline.team.router import router as team_router
from larkline.timeline.router import router as timeline_router
from larkline.webhooks.router import router as webhooks_router
from larkline.workspaces.router import router as workspaces_router

MAX_BODY_BYTE_COUNT = 2 * 1024**2

ROUTERS = [
    health_router,
    auth_router,
    workspaces_router,
    live_updates_router,
    media_router,
    branding_router,
    contact_list_router,
    contacts_router,
    custom_fields_router,
    timeline_router,
    contact_lifecycle_router,
    tags_router,
    segments_router,
    contact_imports_router,
    contact_exports_router,
    forms_router,
    availability_router,
    bookings_router,
    booking_pages_router,
    payments_router,
    packages_router,
    coupons_router,
    checkout_router,
    funnels_router,
    domains_router,
    inbox_router,
    channels_router,
    webhooks_router,
    campaigns_router,
    calls_router,
    courses_router,
    portal_router,
    automations_router,
    team_router,
    account_lifecycle_router,
    search_router,
    support_router,
    passkeys_router,
    notifications_router,
    dashboard_router,
    # Last, because a published funnel can have any path.
    public_site_router,
]


def create_app(runtime: Runtime, extra_routers: Sequence[APIRouter] = ()) -> FastAPI:
    app = FastAPI(
        title="Larkline",
        version="1.1.0",
        # Both documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        lifespan=_tune_garbage_collection,
        generate_unique_id_function=_get_operation_id,
        max_body_size=MAX_BODY_BYTE_COUNT,
        dependencies=[Depends(check_json_body)],
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
    )
    app.state.runtime = runtime
    app.state.database_semaphore = asyncio.Semaphore(runtime.settings.database_pool_size)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=3)
    register_error_handlers(app, render_error_page)
    app.mount("/static", StaticFiles(packages=[("larkline", "static")]))
    for router in (*extra_routers, *ROUTERS):
        app.include_router(router)
    return app


@asynccontextmanager
async def _tune_garbage_collection(app: FastAPI) -> AsyncIterator[None]:
    """By default one page of records starts a collection, and a full one reads every module."""
    gc.freeze()
    gc.set_threshold(50_000)
    yield


def _get_operation_id(route: APIRoute) -> str:
    return route.name
