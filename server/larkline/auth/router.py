from fastapi import APIRouter, Response

from larkline.auth.code_email import enforce_code_rate_limits, send_code_email
from larkline.auth.codes import consume_code, issue_code
from larkline.auth.dependencies import CurrentUser
from larkline.auth.schemas import (
    RefreshRequest,
    SignInStart,
    SignInVerification,
    TokenPair,
    UserResponse,
    UserUpdate,
)
from larkline.auth.tokens import issue_tokens, revoke_refresh_token, rotate_tokens
from larkline.auth.users import get_or_create_user
from larkline.core.error_handlers import build_error_response
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress

router = APIRouter(tags=["account"])


@router.post("/auth/start", status_code=204)
def start_sign_in(
    body: SignInStart,
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> None:
    """Email a sign-in code. The response is the same for known and unknown addresses."""
    enforce_code_rate_limits(runtime, body.email, client_address)
    code = issue_code(session, body.email, now)
    send_code_email(runtime.providers.email_sender, body.email, code)


@router.post("/auth/verify", response_model=TokenPair)
def verify_sign_in(
    body: SignInVerification, session: DatabaseSession, now: Now
) -> TokenPair | Response:
    """Exchange a code for tokens. The first sign-in of an address creates its user."""
    refusal = consume_code(session, body.email, body.code, now)
    if refusal is not None:
        return build_error_response(refusal)
    return issue_tokens(session, get_or_create_user(session, body.email, now).id, now)


@router.post("/auth/refresh")
def refresh_session(body: RefreshRequest, session: DatabaseSession, now: Now) -> TokenPair:
    return rotate_tokens(session, body.refresh_token, now)


@router.post("/auth/sign-out", status_code=204)
def end_session(body: RefreshRequest, session: DatabaseSession) -> None:
    revoke_refresh_token(session, body.refresh_token)


@router.get("/me")
def get_current_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
def update_current_user(body: UserUpdate, user: CurrentUser) -> UserResponse:
    user.display_name = body.display_name
    return UserResponse.model_validate(user)
