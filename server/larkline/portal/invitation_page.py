"""The page of an invitation link. The app has a route with the same path."""

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from larkline.courses.invitations import find_valid_invitation
from larkline.courses.links import build_cover_url, build_invitation_path
from larkline.portal.sessions import consume_invitation
from larkline.portal.web_portal import CurrentPortal
from larkline.runtime.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/portal/invitations/{workspace_id}/{token}", include_in_schema=False)


@router.api_route("", methods=["GET", "HEAD"])
def show_course_invitation(
    token: str, portal: CurrentPortal, session: DatabaseSession, now: Now
) -> Response:
    """Consumes nothing, because mail scanners follow links."""
    invitation = find_valid_invitation(session, token, now)
    if invitation is None or invitation.course.workspace_id != portal.workspace.id:
        return portal.build_redirect("/link-expired")
    return portal.render_page(
        "invitation",
        course=invitation.course,
        cover_url=build_cover_url(portal.settings, invitation.course),
        app_url=f"larkline:/{build_invitation_path(portal.workspace.id, token)}",
    )


@router.post("")
def submit_course_invitation(
    token: str, portal: CurrentPortal, session: DatabaseSession, now: Now
) -> RedirectResponse:
    invitation = find_valid_invitation(session, token, now)
    if invitation is None or invitation.course.workspace_id != portal.workspace.id:
        return portal.build_redirect("/link-expired")
    session_token = consume_invitation(session, invitation, now).token
    return portal.build_sign_in_redirect(session_token, f"/courses/{invitation.course_id}")
