import hmac
import zlib
from uuid import uuid4

from dev.outbox import DevOutbox, OutboxItem
from dev.sample_files import draw_sample_image
from larkline.providers.errors import ChannelError
from larkline.providers.receipts import Receipt
from larkline.providers.social import SocialAccount, SocialNetwork, SocialProfile

APP_SECRET = b"development-app-secret"
VERIFY_TOKEN = "development-verify-token"
EXPIRED_TOKEN = "expired"


class FakeSocialGateway:
    """Each access token except EXPIRED_TOKEN belongs to an account of its own."""

    def __init__(self, outbox: DevOutbox) -> None:
        self._outbox = outbox

    def fetch_account_profile(self, network: SocialNetwork, access_token: str) -> SocialProfile:
        _check_token(access_token)
        return SocialProfile(
            id=str(zlib.crc32(access_token.encode())),
            name="Northlight Coaching",
            handle="northlightcoaching" if network == "ig" else None,
        )

    def subscribe_to_messages(self, account: SocialAccount) -> None:
        _check_token(account.access_token)

    def refresh_access_token(self, account: SocialAccount) -> str:
        _check_token(account.access_token)
        return uuid4().hex

    def send_message(self, account: SocialAccount, recipient_id: str, text: str) -> Receipt:
        _check_token(account.access_token)
        self._outbox.add_item(OutboxItem(channel=account.network, to=recipient_id, body=text))
        return Receipt(provider_id=f"m_{uuid4().hex}", is_delivered=True)

    def fetch_contact_profile(self, account: SocialAccount, scoped_id: str) -> SocialProfile:
        _check_token(account.access_token)
        handle = f"user{scoped_id}" if account.network == "ig" else None
        return SocialProfile(id=scoped_id, name="Robin Vale", handle=handle)

    def download_attachment(self, url: str) -> bytes:
        return draw_sample_image()

    def is_verify_token_valid(self, token: str) -> bool:
        return token == VERIFY_TOKEN

    def is_signature_valid(self, body: bytes, signature: str) -> bool:
        return signature == sign_social_webhook(body)


def sign_social_webhook(body: bytes) -> str:
    return f"sha256={hmac.digest(APP_SECRET, body, 'sha256').hex()}"


def _check_token(access_token: str) -> None:
    if access_token == EXPIRED_TOKEN:
        raise ChannelError("access_token_expired", "Graph API code=190", is_transient=False)
