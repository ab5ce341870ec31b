from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from larkline.auth.dependencies import CurrentUser, CurrentUserId
from larkline.auth.schemas import TokenPair
from larkline.auth.tokens import issue_tokens
from larkline.core.errors import NotFoundError
from larkline.core.pagination import Page, fetch_page
from larkline.models.passkeys import Passkey
from larkline.passkeys.authentication import authenticate_passkey, create_sign_in_challenge
from larkline.passkeys.registration import create_registration_challenge, register_passkey
from larkline.passkeys.relying_party import CurrentRelyingParty
from larkline.passkeys.schemas import (
    PasskeyRegistration,
    PasskeyRegistrationChallenge,
    PasskeyResponse,
    PasskeySignIn,
    PasskeySignInChallenge,
)
from larkline.passkeys.well_known_router import router as well_known_router
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress, enforce_rate_limit

CHALLENGE_RATE = "120 per 10 minutes"

router = APIRouter(tags=["account"])
router.include_router(well_known_router)


@router.post("/auth/passkey/register/start")
def start_passkey_registration(
    user: CurrentUser,
    relying_party: CurrentRelyingParty,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> PasskeyRegistrationChallenge:
    enforce_rate_limit(runtime, CHALLENGE_RATE, "passkey_user", str(user.id))
    return create_registration_challenge(session, relying_party, user, now)


@router.post("/auth/passkey/register/verify", status_code=201)
def verify_passkey_registration(
    body: PasskeyRegistration,
    user: CurrentUser,
    relying_party: CurrentRelyingParty,
    session: DatabaseSession,
    now: Now,
) -> PasskeyResponse:
    return PasskeyResponse.model_validate(register_passkey(session, relying_party, user, body, now))


@router.post("/auth/passkey/start")
def start_passkey_sign_in(
    client_address: ClientAddress,
    relying_party: CurrentRelyingParty,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> PasskeySignInChallenge:
    """Take no email address, so that the response cannot reveal whether one has an account."""
    enforce_rate_limit(runtime, CHALLENGE_RATE, "passkey_client", client_address)
    return create_sign_in_challenge(session, relying_party, now)


@router.post("/auth/passkey/verify")
def verify_passkey_sign_in(
    body: PasskeySignIn, relying_party: CurrentRelyingParty, session: DatabaseSession, now: Now
) -> TokenPair:
    return issue_tokens(session, authenticate_passkey(session, relying_party, body, now), now)


@router.get("/auth/passkey/credentials")
def list_passkeys(
    user_id: CurrentUserId, session: DatabaseSession, cursor: str | None = None
) -> Page[PasskeyResponse]:
    statement = select(Passkey).filter_by(user_id=user_id)
    passkeys, next_cursor = fetch_page(
        session, statement, [Passkey.created_at, Passkey.id], cursor, descending=True
    )
    items = [PasskeyResponse.model_validate(passkey) for passkey in passkeys]
    return Page(items=items, next_cursor=next_cursor)


@router.delete("/auth/passkey/credentials/{passkey_id}", status_code=204)
def delete_passkey(passkey_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> None:
    passkey = session.scalar(select(Passkey).filter_by(id=passkey_id, user_id=user_id))
    if passkey is None:
        raise NotFoundError(f"passkey_id={passkey_id} does not exist")
    session.delete(passkey)
