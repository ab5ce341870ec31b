from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class IceServer:
    urls: list[str]
    username: str
    credential: str


@dataclass(frozen=True, kw_only=True)
class SipCredentials:
    websocket_url: str
    uri: str
    username: str
    password: str
    ice_servers: list[IceServer]


class TelephonyGateway(Protocol):
    def list_numbers(self) -> list[str]:
        """Return the E.164 numbers that the operator's PBX routes to the SIP proxy."""

    def create_credentials(self, number: str, now: datetime) -> SipCredentials:
        """Return short-lived credentials that register as number and call from it."""

    def check_login(self, number: str, now: datetime) -> None:
        """Raise DeliveryError unless the SIP proxy accepts the credentials of number."""

    def is_signature_valid(self, body: bytes, signature: str) -> bool:
        """Return whether signature authenticates the body of a webhook from the PBX."""
