from dataclasses import dataclass
from typing import Protocol

from larkline.providers.receipts import Receipt


@dataclass(frozen=True, kw_only=True)
class OutgoingText:
    sender: str
    recipient: str
    body: str
    # The URL that receives the delivery reports of this text.
    report_url: str


class SmsGateway(Protocol):
    def list_numbers(self) -> list[str]:
        """Return the E.164 numbers that the operator's carrier routes to this server."""

    def send_text(self, text: OutgoingText) -> Receipt:
        """Submit text to the carrier, or raise DeliveryError."""

    def check_login(self) -> None:
        """Raise DeliveryError unless the gateway accepts its credentials."""

    def is_inbound_token_valid(self, token: str) -> bool:
        """Return whether token authenticates an inbound text."""
