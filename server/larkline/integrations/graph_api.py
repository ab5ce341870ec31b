import hmac
import os
from typing import Any

import httpx
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from larkline.integrations.address_guard import AddressGuard, ForbiddenAddressError
from larkline.integrations.graph_errors import convert_error_response
from larkline.integrations.http_delivery import convert_http_error
from larkline.providers.errors import DeliveryError
from larkline.providers.receipts import Receipt
from larkline.providers.social import SocialAccount, SocialGateway, SocialNetwork, SocialProfile

TIMEOUT_SECONDS = 10
MAX_ATTACHMENT_BYTE_COUNT = 25 * 1024**2
ACCOUNT_FIELDS = {"fb": "id,name", "ig": "user_id,name,username"}
CONTACT_FIELDS = {"fb": "name", "ig": "name,username"}
# Instagram's `messages` field includes echoes.
WEBHOOK_FIELDS = {"fb": "messages,message_echoes", "ig": "messages"}


class GraphApiSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GRAPH_", hide_input_in_errors=True)

    facebook_url: str
    instagram_url: str
    version: str
    # Facebook and Instagram sign their webhooks with different secrets.
    app_secrets: list[SecretStr] = Field(min_length=1)
    verify_token: SecretStr = Field(min_length=24)


class GraphApiGateway:
    def __init__(
        self, settings: GraphApiSettings, address_guard: AddressGuard, client: httpx.Client
    ) -> None:
        self._settings = settings
        self._address_guard = address_guard
        self._client = client

    def fetch_account_profile(self, network: SocialNetwork, access_token: str) -> SocialProfile:
        url = self._build_url(network, "me")
        fields = self._request_json("GET", url, access_token, {"fields": ACCOUNT_FIELDS[network]})
        # Instagram webhooks name the account by user_id. Its `id` is app-scoped.
        return _build_profile(str(fields["user_id" if network == "ig" else "id"]), fields)

    def subscribe_to_messages(self, account: SocialAccount) -> None:
        url = self._build_url(account.network, f"{account.account_id}/subscribed_apps")
        query = {"subscribed_fields": WEBHOOK_FIELDS[account.network]}
        self._request_json("POST", url, account.access_token, query)

    def refresh_access_token(self, account: SocialAccount) -> str:
        url = f"{self._settings.instagram_url}/refresh_access_token"
        query = {"grant_type": "ig_refresh_token", "access_token": account.access_token}
        return str(self._request_json("GET", url, account.access_token, query)["access_token"])

    def send_message(self, account: SocialAccount, recipient_id: str, text: str) -> Receipt:
        body: dict[str, object] = {"recipient": {"id": recipient_id}, "message": {"text": text}}
        if account.network == "fb":
            body["messaging_type"] = "RESPONSE"
        url = self._build_url(account.network, f"{account.account_id}/messages")
        result = self._request_json("POST", url, account.access_token, body=body)
        return Receipt(provider_id=result["message_id"], is_delivered=True)

    def fetch_contact_profile(self, account: SocialAccount, scoped_id: str) -> SocialProfile:
        url = self._build_url(account.network, scoped_id)
        query = {"fields": CONTACT_FIELDS[account.network]}
        return _build_profile(
            scoped_id, self._request_json("GET", url, account.access_token, query)
        )

    def download_attachment(self, url: str) -> bytes:
        content = bytearray()
        try:
            self._address_guard.resolve_allowed_address(httpx.URL(url).host)
            with self._client.stream("GET", url) as response:
                for chunk in response.raise_for_status().iter_bytes():
                    content += chunk
                    if len(content) > MAX_ATTACHMENT_BYTE_COUNT:
                        message = f"attachment exceeds {MAX_ATTACHMENT_BYTE_COUNT} bytes"
                        raise DeliveryError("provider_refused", message, is_transient=False)
        except (httpx.HTTPError, httpx.InvalidURL, OSError, ForbiddenAddressError) as error:
            message = f"download failed with {type(error).__name__}"
            raise DeliveryError("provider_unreachable", message, is_transient=False) from error
        return bytes(content)

    def is_verify_token_valid(self, token: str) -> bool:
        expected = self._settings.verify_token.get_secret_value()
        return hmac.compare_digest(token.encode(), expected.encode())

    def is_signature_valid(self, body: bytes, signature: str) -> bool:
        digests = (
            hmac.digest(secret.get_secret_value().encode(), body, "sha256").hex()
            for secret in self._settings.app_secrets
        )
        return any(
            hmac.compare_digest(signature.encode(), f"sha256={digest}".encode())
            for digest in digests
        )

    def _build_url(self, network: SocialNetwork, path: str) -> str:
        settings = self._settings
        base_url = settings.instagram_url if network == "ig" else settings.facebook_url
        return f"{base_url}/{settings.version}/{path}"

    def _request_json(
        self,
        method: str,
        url: str,
        access_token: str,
        query: dict[str, str] | None = None,
        body: dict[str, object] | None = None,
    ) -> dict[str, Any]:
        headers = {"Authorization": f"Bearer {access_token}"}
        try:
            response = self._client.request(method, url, params=query, json=body, headers=headers)
        except httpx.HTTPError as error:
            raise convert_http_error(error) from error
        if not response.is_success:
            raise convert_error_response(response)
        return dict(response.json())


def _build_profile(profile_id: str, fields: dict[str, Any]) -> SocialProfile:
    return SocialProfile(
        id=profile_id, name=fields.get("name") or "", handle=fields.get("username")
    )


def create_social_gateway(address_guard: AddressGuard) -> SocialGateway | None:
    """Return None without GRAPH_VERSION. With it, the other GRAPH_ settings are required."""
    if not os.environ.get("GRAPH_VERSION"):
        return None
    return GraphApiGateway(GraphApiSettings(), address_guard, httpx.Client(timeout=TIMEOUT_SECONDS))
