from datetime import datetime

from dev.fake_sms import AVAILABLE_NUMBERS
from larkline.providers.telephony import SipCredentials

WEBHOOK_SIGNATURE = "development-signature"


class FakeTelephonyGateway:
    def list_numbers(self) -> list[str]:
        return AVAILABLE_NUMBERS

    def create_credentials(self, number: str, now: datetime) -> SipCredentials:
        return SipCredentials(
            websocket_url="wss://sip.invalid",
            uri=f"sip:{number}@sip.invalid",
            username=number,
            password=number,
            ice_servers=[],
        )

    def check_login(self, number: str, now: datetime) -> None:
        """The fake has no credentials to refuse."""

    def is_signature_valid(self, body: bytes, signature: str) -> bool:
        return signature == WEBHOOK_SIGNATURE
