"""Unguessable link tokens that can be rebuilt for every message and are never stored."""

import base64
import hmac
from datetime import datetime
from uuid import UUID

from larkline.core.cryptography import derive_key
from larkline.core.errors import NotFoundError
from larkline.core.settings import Settings

UUID_BYTE_COUNT = 16
SIGNATURE_BYTE_COUNT = 17  # 33 bytes in all, which base64 encodes without padding.


def sign_id(settings: Settings, purpose: str, record_id: UUID) -> str:
    signature = hmac.digest(derive_key(settings, purpose), record_id.bytes, "sha256")
    return base64.urlsafe_b64encode(record_id.bytes + signature[:SIGNATURE_BYTE_COUNT]).decode()


def verify_signed_id(settings: Settings, purpose: str, token: str) -> UUID:
    """Return the id in token, or raise NotFoundError if sign_id did not issue it for purpose."""
    try:
        record_id = UUID(bytes=base64.urlsafe_b64decode(token)[:UUID_BYTE_COUNT])
    except ValueError as error:
        raise NotFoundError(f"token for purpose={purpose} is malformed") from error
    if not hmac.compare_digest(token, sign_id(settings, purpose, record_id)):
        raise NotFoundError(f"token for purpose={purpose} has an invalid signature")
    return record_id


def sign_expiring_id(settings: Settings, purpose: str, record_id: UUID, expires: int) -> str:
    """Return a token that is valid only together with expires, a Unix time."""
    return sign_id(settings, f"{purpose}:{expires}", record_id)


def verify_expiring_id(
    settings: Settings, purpose: str, token: str, expires: int, now: datetime
) -> UUID:
    if expires <= now.timestamp():
        raise NotFoundError(f"token for purpose={purpose} has expired")
    return verify_signed_id(settings, f"{purpose}:{expires}", token)
