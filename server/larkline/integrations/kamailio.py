import base64
import hmac
import os
from datetime import datetime, timedelta

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from larkline.integrations.sip_login import check_sip_login
from larkline.providers.telephony import IceServer, SipCredentials, TelephonyGateway

# Issued credentials cannot be revoked, so this bounds the access of a removed user.
SIP_CREDENTIAL_LIFETIME = timedelta(minutes=2)
# A TURN allocation is refreshed with the same credential until the call ends.
TURN_CREDENTIAL_LIFETIME = timedelta(hours=6)


class SipSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SIP_", hide_input_in_errors=True)

    websocket_url: str = Field(pattern=r"^wss?://")
    domain: str
    secret: SecretStr = Field(min_length=24)
    webhook_secret: SecretStr = Field(min_length=24)
    numbers: list[str]
    ice_urls: list[str]
    turn_secret: SecretStr


class KamailioGateway:
    def __init__(self, settings: SipSettings) -> None:
        self._settings = settings

    def list_numbers(self) -> list[str]:
        return self._settings.numbers

    def create_credentials(self, number: str, now: datetime) -> SipCredentials:
        settings = self._settings
        address = f"{number}@{settings.domain}"
        username = _build_username(address, now + SIP_CREDENTIAL_LIFETIME)
        turn_username = _build_username(number, now + TURN_CREDENTIAL_LIFETIME)
        turn_password = _derive_password(settings.turn_secret, turn_username, "sha1")
        return SipCredentials(
            websocket_url=settings.websocket_url,
            uri=f"sip:{address}",
            username=username,
            password=_derive_password(settings.secret, username, "sha256"),
            ice_servers=[
                IceServer(urls=[url], username=turn_username, credential=turn_password)
                for url in settings.ice_urls
            ],
        )

    def check_login(self, number: str, now: datetime) -> None:
        check_sip_login(self.create_credentials(number, now), self._settings.domain)

    def is_signature_valid(self, body: bytes, signature: str) -> bool:
        key = self._settings.webhook_secret.get_secret_value().encode()
        expected = f"sha256={hmac.digest(key, body, 'sha256').hex()}"
        return hmac.compare_digest(signature.encode(), expected.encode())


def _build_username(user: str, expires_at: datetime) -> str:
    return f"{int(expires_at.timestamp())}:{user}"


def _derive_password(secret: SecretStr, username: str, algorithm: str) -> str:
    digest = hmac.digest(secret.get_secret_value().encode(), username.encode(), algorithm)
    return base64.b64encode(digest).decode()


def create_telephony_gateway() -> TelephonyGateway | None:
    """Return None without SIP_WEBSOCKET_URL. With it, the other SIP_ settings are required."""
    return KamailioGateway(SipSettings()) if os.environ.get("SIP_WEBSOCKET_URL") else None
