from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True, kw_only=True)
class OutgoingText:
    message_id: UUID
    sender: str
    recipient: str
    body: str


class SmsGateway(Protocol):
    def send_text(self, text: OutgoingText) -> None:
        """Submit text to the carrier, or raise DeliveryError."""
