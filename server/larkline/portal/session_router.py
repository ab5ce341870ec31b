from fastapi import APIRouter, Response

from larkline.auth.schemas import SignInStart, SignInVerification
from larkline.core.error_handlers import build_error_response
from larkline.core.errors import ForbiddenError
from larkline.courses.invitations import find_valid_invitation
from larkline.portal.dependencies import CurrentMember
from larkline.portal.schemas import (
    AcceptedCourseInvitation,
    CourseInvitationAcceptance,
    PortalSessionList,
)
from larkline.portal.sessions import (
    consume_invitation,
    issue_member_session,
    list_member_contacts,
)
from larkline.portal.sign_in_codes import consume_member_code, send_member_code
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress

router = APIRouter(prefix="/portal/auth", tags=["portal"])


@router.post("/invitation")
def accept_course_invitation(
    body: CourseInvitationAcceptance, session: DatabaseSession, now: Now
) -> AcceptedCourseInvitation:
    invitation = find_valid_invitation(session, body.token, now)
    if invitation is None:
        raise ForbiddenError("course_invitation_expired", "token is unknown, used or expired")
    return AcceptedCourseInvitation(
        session=consume_invitation(session, invitation, now), course_id=invitation.course_id
    )


@router.post("/start", status_code=204)
def start_member_sign_in(
    body: SignInStart,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
    now: Now,
) -> None:
    send_member_code(session, runtime, body.email, client_address, now)


@router.post("/verify", response_model=PortalSessionList)
def verify_member_sign_in(
    body: SignInVerification, session: DatabaseSession, now: Now
) -> PortalSessionList | Response:
    """Exchange a code for one session per workspace in which the email is a member."""
    refusal = consume_member_code(session, body.email, body.code, now)
    if refusal is not None:
        return build_error_response(refusal)
    contacts = list_member_contacts(session, body.email)
    return PortalSessionList(
        items=[issue_member_session(session, contact, body.email, now) for contact in contacts]
    )


@router.post("/sign-out", status_code=204)
def end_member_session(member: CurrentMember, session: DatabaseSession) -> None:
    session.delete(member)
