from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Literal, Protocol


class GatewayStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class GatewayError(Exception):
    """A gateway call failed. After a transient error its outcome is unknown."""

    def __init__(self, message: str, *, is_transient: bool) -> None:
        super().__init__(message)
        self.is_transient = is_transient


class InvalidWebhookError(Exception):
    """A webhook's signature or body is not the gateway's."""


@dataclass(frozen=True, kw_only=True)
class CheckoutRequest:
    payment_ref: str
    account_id: str
    amount_minor: int
    currency: str
    description: str
    seller_name: str
    brand_color: str
    return_url: str
    lifetime: timedelta


@dataclass(frozen=True, kw_only=True)
class RefundRequest:
    refund_ref: str
    payment_ref: str
    amount_minor: int
    currency: str


@dataclass(frozen=True, kw_only=True)
class GatewayEvent:
    event_id: str
    subject: Literal["payment", "refund"]
    provider_ref: str
    status: GatewayStatus


class PaymentGateway(Protocol):
    """Hosted checkout and refunds. The caller's references are idempotency keys.

    Every method except parse_webhook can raise GatewayError.
    """

    def has_account(self, account_id: str) -> bool:
        """Return whether account_id exists at the gateway."""

    def create_checkout(self, request: CheckoutRequest) -> str:
        """Return the URL of the page on which the buyer pays."""

    def fetch_payment_status(self, payment_ref: str) -> GatewayStatus:
        """Return the current status of payment_ref."""

    def cancel_checkout(self, payment_ref: str) -> GatewayStatus:
        """Cancel payment_ref if that is still possible, and return its resulting status."""

    def submit_refund(self, request: RefundRequest) -> GatewayStatus:
        """Create the refund unless request.refund_ref exists, and return its current status."""

    def parse_webhook(self, body: bytes, signature: str) -> GatewayEvent | None:
        """Return None for an event about something else, or raise InvalidWebhookError."""
