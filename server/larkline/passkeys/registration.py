from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from webauthn import generate_registration_options, verify_registration_response
from webauthn.helpers import options_to_json_dict
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from larkline.core.errors import ConflictError, InvalidInputError
from larkline.models.auth import User
from larkline.models.passkeys import Passkey
from larkline.passkeys.challenges import CHALLENGE_LIFETIME_MS, consume_challenge, issue_challenge
from larkline.passkeys.relying_party import RelyingParty
from larkline.passkeys.schemas import (
    PasskeyCreationOptions,
    PasskeyRegistration,
    PasskeyRegistrationChallenge,
)


def create_registration_challenge(
    session: Session, relying_party: RelyingParty, user: User, now: datetime
) -> PasskeyRegistrationChallenge:
    challenge = issue_challenge(session, user.id, now)
    credential_ids = session.scalars(select(Passkey.credential_id).filter_by(user_id=user.id))
    options = generate_registration_options(
        rp_id=relying_party.id,
        rp_name="Larkline",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=challenge.value,
        timeout=CHALLENGE_LIFETIME_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=credential_id) for credential_id in credential_ids
        ],
    )
    return PasskeyRegistrationChallenge(
        challenge_id=challenge.id,
        options=PasskeyCreationOptions.model_validate(options_to_json_dict(options)),
    )


def register_passkey(
    session: Session,
    relying_party: RelyingParty,
    user: User,
    registration: PasskeyRegistration,
    now: datetime,
) -> Passkey:
    challenge = consume_challenge(session, registration.challenge_id, user.id, now)
    try:
        verified = verify_registration_response(
            credential=registration.credential.model_dump(by_alias=True),
            expected_challenge=challenge,
            expected_rp_id=relying_party.id,
            expected_origin=relying_party.origins,
            require_user_verification=True,
        )
    except (WebAuthnException, ValueError) as error:
        raise InvalidInputError("passkey_invalid", f"credential is invalid: {error}") from error
    passkey = session.scalar(
        insert(Passkey)
        .values(
            user_id=user.id,
            name=registration.name,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Passkey)
    )
    if passkey is None:
        raise ConflictError("passkey_exists", "credential.id is already registered")
    return passkey
