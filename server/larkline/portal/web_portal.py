"""The workspace, session cookie and responses of a request to the web portal."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Cookie, Depends
from fastapi.responses import HTMLResponse, RedirectResponse

from larkline.branding.brand import Brand, build_brand
from larkline.branding.pages import render_page
from larkline.core.errors import NotFoundError, UnauthorizedError
from larkline.core.settings import Settings
from larkline.courses.links import build_portal_path
from larkline.models.courses import MemberSession
from larkline.models.workspaces import Workspace
from larkline.portal.sessions import SESSION_LIFETIME, find_member_session
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import DatabaseSession, Now

COOKIE_NAME = "member_session"


@dataclass(frozen=True)
class WebPortal:
    settings: Settings
    workspace: Workspace
    member: MemberSession | None

    @property
    def path(self) -> str:
        return build_portal_path(self.workspace.id)

    @property
    def brand(self) -> Brand:
        return build_brand(self.settings, self.workspace)

    def get_member(self) -> MemberSession:
        if self.member is None:
            raise UnauthorizedError(
                "session_expired", f"cookie {COOKIE_NAME} is missing or invalid"
            )
        return self.member

    def render_page(self, name: str, status_code: int = 200, **context: object) -> HTMLResponse:
        return render_page(
            f"portal/{name}.html",
            self.brand,
            status_code=status_code,
            portal_path=self.path,
            **context,
        )

    def build_redirect(self, subpath: str = "") -> RedirectResponse:
        return RedirectResponse(self.path + subpath, 303)

    def build_sign_in_redirect(self, token: str, subpath: str = "") -> RedirectResponse:
        response = self.build_redirect(subpath)
        # The path gives each workspace its own cookie. SameSite keeps it off cross-site POSTs.
        response.set_cookie(
            COOKIE_NAME,
            token,
            max_age=int(SESSION_LIFETIME.total_seconds()),
            path=self.path,
            secure=self.settings.public_url.startswith("https:"),
            httponly=True,
            samesite="lax",
        )
        return response


def load_web_portal(
    workspace_id: UUID,
    session: DatabaseSession,
    now: Now,
    session_token: Annotated[str, Cookie(alias=COOKIE_NAME)] = "",
) -> WebPortal:
    workspace = session.get(Workspace, workspace_id)
    if workspace is None:
        raise NotFoundError(f"Workspace id={workspace_id} does not exist")
    member = find_member_session(session, session_token, now)
    is_local_member = member is not None and member.contact.workspace_id == workspace.id
    return WebPortal(get_settings(session), workspace, member if is_local_member else None)


CurrentPortal = Annotated[WebPortal, Depends(load_web_portal)]
