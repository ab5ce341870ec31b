from fastapi.requests import HTTPConnection
from fastapi.routing import APIRoute
from starlette.routing import Match
from starlette.types import Scope

from larkline.domains.hostnames import parse_custom_hostname
from larkline.funnels.addresses import SHARED_PATH_ROOT


def find_custom_hostname(connection: HTTPConnection) -> str | None:
    settings = connection.app.state.runtime.settings
    return parse_custom_hostname(settings, connection.headers.get("Host", ""))


class SiteRoute(APIRoute):
    """Matches only where a funnel can be, so other API paths keep their 404 and 405 responses."""

    def matches(self, scope: Scope) -> tuple[Match, Scope]:
        is_shared_path = scope["path"].startswith(f"{SHARED_PATH_ROOT}/")
        if is_shared_path or find_custom_hostname(HTTPConnection(scope)):
            return super().matches(scope)
        return Match.NONE, {}
