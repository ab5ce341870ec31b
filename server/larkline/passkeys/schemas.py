"""The members of WebAuthn's JSON dictionaries that the app and the server exchange."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from webauthn import base64url_to_bytes

from larkline.core.schemas import ApiModel, Name


def _require_base64url(text: str) -> str:
    base64url_to_bytes(text)
    return text


Base64UrlText = Annotated[
    str, StringConstraints(min_length=1, max_length=16_384), AfterValidator(_require_base64url)
]


class PasskeyRelyingPartyEntity(ApiModel):
    id: str
    name: str


class PasskeyUserEntity(ApiModel):
    id: str
    name: str
    display_name: str


class PasskeyAlgorithm(ApiModel):
    type: Literal["public-key"]
    alg: int


class PasskeyDescriptor(ApiModel):
    type: Literal["public-key"]
    id: Base64UrlText


class PasskeySelectionCriteria(ApiModel):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(ApiModel):
    rp: PasskeyRelyingPartyEntity
    user: PasskeyUserEntity
    challenge: str
    pub_key_cred_params: list[PasskeyAlgorithm]
    timeout: int
    exclude_credentials: list[PasskeyDescriptor]
    authenticator_selection: PasskeySelectionCriteria
    attestation: Literal["none"]


class PasskeyRequestOptions(ApiModel):
    rp_id: str
    challenge: str
    timeout: int
    user_verification: Literal["required"]


class PasskeyRegistrationChallenge(ApiModel):
    challenge_id: UUID
    options: PasskeyCreationOptions


class PasskeySignInChallenge(ApiModel):
    challenge_id: UUID
    options: PasskeyRequestOptions


class PasskeyAttestationData(ApiModel):
    client_data_json: Base64UrlText = Field(alias="clientDataJSON")
    attestation_object: Base64UrlText


class PasskeyAssertionData(ApiModel):
    client_data_json: Base64UrlText = Field(alias="clientDataJSON")
    authenticator_data: Base64UrlText
    signature: Base64UrlText


class PasskeyAttestation(PasskeyDescriptor):
    raw_id: Base64UrlText
    response: PasskeyAttestationData


class PasskeyAssertion(PasskeyDescriptor):
    raw_id: Base64UrlText
    response: PasskeyAssertionData


class PasskeyRegistration(ApiModel):
    challenge_id: UUID
    name: Name
    credential: PasskeyAttestation


class PasskeySignIn(ApiModel):
    challenge_id: UUID
    credential: PasskeyAssertion


class PasskeyResponse(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
