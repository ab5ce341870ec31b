"""The domain that passkeys belong to, and the app builds that may use them."""

from dataclasses import dataclass
from functools import cache
from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends
from pydantic import StringConstraints
from pydantic_settings import BaseSettings
from webauthn.helpers import bytes_to_base64url

from larkline.runtime.dependencies import CurrentRuntime

Sha256Fingerprint = Annotated[str, StringConstraints(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class AppIdentitySettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""

    app_id: str = "app.larkline.mobile"
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[Sha256Fingerprint] = []


@cache
def load_app_identity() -> AppIdentitySettings:
    return AppIdentitySettings()


AppIdentity = Annotated[AppIdentitySettings, Depends(load_app_identity)]


@dataclass(frozen=True)
class RelyingParty:
    id: str
    origins: list[str]


def build_relying_party(url: str, identity: AppIdentitySettings) -> RelyingParty:
    """iOS reports the origin of url, and Android the hash of the app's signing certificate."""
    parts = urlsplit(url)
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in identity.android_certificate_fingerprints
    ]
    return RelyingParty(
        id=parts.hostname or "", origins=[f"{parts.scheme}://{parts.netloc}", *android_origins]
    )


async def get_relying_party(runtime: CurrentRuntime, identity: AppIdentity) -> RelyingParty:
    return build_relying_party(runtime.settings.public_url, identity)


CurrentRelyingParty = Annotated[RelyingParty, Depends(get_relying_party)]
