from dataclasses import dataclass, field
from typing import Literal, Protocol

from larkline.providers.receipts import Receipt

SocialNetwork = Literal["ig", "fb"]


@dataclass(frozen=True, kw_only=True)
class SocialAccount:
    network: SocialNetwork
    account_id: str
    access_token: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class SocialProfile:
    id: str
    name: str = ""
    handle: str | None = None


class SocialGateway(Protocol):
    """Instagram and Facebook messaging. A failed request raises DeliveryError."""

    def fetch_account_profile(self, network: SocialNetwork, access_token: str) -> SocialProfile:
        """Return the Page or Instagram account that access_token belongs to."""

    def subscribe_to_messages(self, account: SocialAccount) -> None:
        """Turn on the message webhooks of account."""

    def refresh_access_token(self, account: SocialAccount) -> str:
        """Exchange the token of an Instagram account for one with a later expiry."""

    def send_message(self, account: SocialAccount, recipient_id: str, text: str) -> Receipt:
        """Send text to a scoped id from a webhook."""

    def fetch_contact_profile(self, account: SocialAccount, scoped_id: str) -> SocialProfile:
        """Return the person whom account knows as scoped_id."""

    def download_attachment(self, url: str) -> bytes:
        """Return the file at a URL from a webhook."""

    def is_verify_token_valid(self, token: str) -> bool:
        """Return whether token authenticates a webhook verification request."""

    def is_signature_valid(self, body: bytes, signature: str) -> bool:
        """Return whether signature is the X-Hub-Signature-256 of body."""
