"""The web portal's sign-in and sign-out."""

from typing import Annotated

from fastapi import APIRouter, Form, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from larkline.core.addresses import normalize_email
from larkline.portal.sessions import issue_member_session, list_member_contacts
from larkline.portal.sign_in_codes import consume_member_code, send_member_code
from larkline.portal.web_portal import COOKIE_NAME, CurrentPortal
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress

FormText = Annotated[str, Form(max_length=320)]

router = APIRouter()


@router.get("/link-expired")
def show_link_expired_page(portal: CurrentPortal) -> Response:
    # A signed-in member often returns through the invitation that they have already used.
    return portal.build_redirect() if portal.member else portal.render_page("expired", 410)


@router.get("/sign-in")
def show_member_sign_in_page(portal: CurrentPortal) -> HTMLResponse:
    return portal.render_page("sign_in", email="", error_code=None)


@router.post("/sign-in")
def submit_member_email(
    portal: CurrentPortal,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
    now: Now,
    email: FormText = "",
    is_resend: Annotated[bool, Form()] = False,
) -> HTMLResponse:
    recipient = normalize_email(email)
    if recipient is None:
        return portal.render_page("sign_in", 422, email=email, error_code="invalid_email")
    send_member_code(session, runtime, recipient, client_address, now, portal.brand)
    return portal.render_page(
        "code", email=recipient, code="", is_resend=is_resend, error_code=None
    )


@router.post("/sign-in/code")
def submit_member_code(
    portal: CurrentPortal,
    session: DatabaseSession,
    now: Now,
    email: FormText = "",
    code: FormText = "",
) -> Response:
    refusal = consume_member_code(session, email, code.strip(), now)
    if refusal is not None:
        return portal.render_page(
            "code", 422, email=email, code=code, is_resend=False, error_code=refusal.code
        )
    for contact in list_member_contacts(session, email):
        if contact.workspace_id == portal.workspace.id:
            session_token = issue_member_session(session, contact, email, now).token
            return portal.build_sign_in_redirect(session_token)
    return portal.render_page("sign_in", 403, email=email, error_code="not_enrolled")


@router.post("/sign-out")
def submit_member_sign_out(portal: CurrentPortal, session: DatabaseSession) -> RedirectResponse:
    response = portal.build_redirect("/sign-in")
    if portal.member is not None:
        session.delete(portal.member)
        response.delete_cookie(COOKIE_NAME, portal.path)
    return response
