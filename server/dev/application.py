from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import (
    fake_calendars,
    fake_checkout,
    fake_clock,
    fake_dns,
    inbound,
    outbox_router,
    sessions,
)
from dev.passkeys import get_preview_relying_party
from larkline.application import create_app
from larkline.passkeys.relying_party import get_relying_party
from larkline.runtime.context import Runtime
from larkline.support.router import HelpSettings, get_help_settings

DEV_ROUTERS = [
    fake_calendars.router,
    fake_checkout.router,
    fake_clock.router,
    fake_dns.router,
    inbound.router,
    outbox_router.router,
    sessions.router,
]
DEV_HELP_SETTINGS = HelpSettings(
    live_chat_url="https://example.com/live-chat", training_url="https://example.com/training"
)


def create_dev_app(runtime: Runtime) -> FastAPI:
    app = create_app(runtime, DEV_ROUTERS)
    app.dependency_overrides[get_help_settings] = lambda: DEV_HELP_SETTINGS
    app.dependency_overrides[get_relying_party] = get_preview_relying_party
    # The browser preview runs on Expo's origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
