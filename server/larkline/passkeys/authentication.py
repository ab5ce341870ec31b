from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session
from webauthn import (
    base64url_to_bytes,
    generate_authentication_options,
    verify_authentication_response,
)
from webauthn.helpers import options_to_json_dict
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import UserVerificationRequirement

from larkline.core.errors import UnauthorizedError
from larkline.models.passkeys import Passkey
from larkline.passkeys.challenges import CHALLENGE_LIFETIME_MS, consume_challenge, issue_challenge
from larkline.passkeys.relying_party import RelyingParty
from larkline.passkeys.schemas import PasskeyRequestOptions, PasskeySignIn, PasskeySignInChallenge


class PasskeyRefusedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("passkey_refused", "credential is unknown or its assertion is invalid")


def create_sign_in_challenge(
    session: Session, relying_party: RelyingParty, now: datetime
) -> PasskeySignInChallenge:
    challenge = issue_challenge(session, None, now)
    options = generate_authentication_options(
        rp_id=relying_party.id,
        challenge=challenge.value,
        timeout=CHALLENGE_LIFETIME_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeySignInChallenge(
        challenge_id=challenge.id,
        options=PasskeyRequestOptions.model_validate(options_to_json_dict(options)),
    )


def authenticate_passkey(
    session: Session, relying_party: RelyingParty, sign_in: PasskeySignIn, now: datetime
) -> UUID:
    """Return the id of the user whose passkey signed the challenge of sign_in."""
    challenge = consume_challenge(session, sign_in.challenge_id, None, now)
    credential_id = base64url_to_bytes(sign_in.credential.raw_id)
    passkey = session.scalar(
        select(Passkey).filter_by(credential_id=credential_id).with_for_update()
    )
    if passkey is None:
        raise PasskeyRefusedError
    try:
        verified = verify_authentication_response(
            credential=sign_in.credential.model_dump(by_alias=True),
            expected_challenge=challenge,
            expected_rp_id=relying_party.id,
            expected_origin=relying_party.origins,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except (WebAuthnException, ValueError) as error:
        raise PasskeyRefusedError from error
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = now
    return passkey.user_id
