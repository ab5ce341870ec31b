import hmac
import os

import httpx
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from larkline.integrations.http_delivery import convert_http_error
from larkline.providers.errors import ChannelError, DeliveryError
from larkline.providers.receipts import Receipt
from larkline.providers.sms import OutgoingText, SmsGateway

TIMEOUT_SECONDS = 10
GSM_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
    "\f^{}\\[~]|€"
)
GSM_CODING = "0"
UCS2_CODING = "2"
ALL_REPORTS_MASK = "31"


class KannelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_", hide_input_in_errors=True)

    url: str
    username: str
    password: SecretStr
    inbound_token: SecretStr = Field(min_length=24)
    numbers: list[str]


class KannelSmsGateway:
    def __init__(self, settings: KannelSettings) -> None:
        self._settings = settings
        self._client = httpx.Client(base_url=settings.url, timeout=TIMEOUT_SECONDS)

    def list_numbers(self) -> list[str]:
        return self._settings.numbers

    def send_text(self, text: OutgoingText) -> Receipt:
        response = self._request_sendsms(
            {
                "from": text.sender,
                "to": text.recipient,
                "text": text.body,
                "charset": "UTF-8",
                # With the wrong coding, Kannel replaces characters and still answers 202.
                "coding": GSM_CODING if GSM_CHARACTERS.issuperset(text.body) else UCS2_CODING,
                "dlr-mask": ALL_REPORTS_MASK,
                "dlr-url": f"{text.report_url}?status=%d",
            }
        )
        if not response.is_success:
            message = f"sendsms status_code={response.status_code}"
            raise DeliveryError("provider_refused", message, is_transient=response.is_server_error)
        return Receipt()

    def check_login(self) -> None:
        # Kannel checks the credentials before it notices that there is no recipient.
        self._request_sendsms({})

    def is_inbound_token_valid(self, token: str) -> bool:
        expected = self._settings.inbound_token.get_secret_value()
        return hmac.compare_digest(token.encode(), expected.encode())

    def _request_sendsms(self, parameters: dict[str, str]) -> httpx.Response:
        settings = self._settings
        credentials = {
            "username": settings.username,
            "password": settings.password.get_secret_value(),
        }
        try:
            response = self._client.get("/cgi-bin/sendsms", params=credentials | parameters)
        except httpx.HTTPError as error:
            raise convert_http_error(error) from error
        if response.status_code == httpx.codes.FORBIDDEN:
            raise ChannelError("sms_login_failed", "sendsms status_code=403", is_transient=False)
        return response


def create_sms_gateway() -> SmsGateway | None:
    """Return None without KANNEL_URL. With it, the other KANNEL_ settings are required."""
    return KannelSmsGateway(KannelSettings()) if os.environ.get("KANNEL_URL") else None
