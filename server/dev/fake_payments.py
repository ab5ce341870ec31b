"""A payment gateway that keeps its state in Redis. dev.fake_checkout is its hosted page."""

import hmac
from uuid import uuid4

from pydantic import BaseModel, TypeAdapter, ValidationError

from dev.store import DevStore
from larkline.providers.payments import (
    CheckoutRequest,
    GatewayEvent,
    GatewayStatus,
    InvalidWebhookError,
    RefundRequest,
)

WEBHOOK_SECRET = b"development-only-webhook-secret"
UNKNOWN_ACCOUNT_ID = "unknown"

event_adapter = TypeAdapter(GatewayEvent)


class FakeCheckout(BaseModel):
    request: CheckoutRequest
    status: GatewayStatus = GatewayStatus.PENDING


def sign_payment_webhook(body: bytes) -> str:
    return hmac.digest(WEBHOOK_SECRET, body, "sha512").hex()


def build_payment_webhook(payment_ref: str, status: GatewayStatus) -> bytes:
    return event_adapter.dump_json(
        GatewayEvent(
            event_id=uuid4().hex, subject="payment", provider_ref=payment_ref, status=status
        )
    )


class FakePaymentGateway:
    def __init__(self, store: DevStore) -> None:
        self._redis = store.redis
        self._public_url = store.settings.public_url
        self._checkouts_key = store.build_key("checkouts")
        self._refund_status_key = store.build_key("refund_status")

    def has_account(self, account_id: str) -> bool:
        return account_id != UNKNOWN_ACCOUNT_ID

    def create_checkout(self, request: CheckoutRequest) -> str:
        self._save_checkout(FakeCheckout(request=request))
        return f"{self._public_url}/dev/checkout/{request.payment_ref}"

    def fetch_payment_status(self, payment_ref: str) -> GatewayStatus:
        checkout = self.find_checkout(payment_ref)
        # A seeded payment has no checkout.
        return checkout.status if checkout else GatewayStatus.PENDING

    def cancel_checkout(self, payment_ref: str) -> GatewayStatus:
        return self.finish_checkout(payment_ref, GatewayStatus.FAILED)

    def submit_refund(self, request: RefundRequest) -> GatewayStatus:
        return GatewayStatus(
            str(self._redis.get(self._refund_status_key) or GatewayStatus.SUCCEEDED)
        )

    def parse_webhook(self, body: bytes, signature: str) -> GatewayEvent | None:
        if signature != sign_payment_webhook(body):
            raise InvalidWebhookError("signature does not match the body")
        try:
            return event_adapter.validate_json(body)
        except ValidationError as error:
            raise InvalidWebhookError("body is not a GatewayEvent") from error

    def find_checkout(self, payment_ref: str) -> FakeCheckout | None:
        stored_json = self._redis.hget(self._checkouts_key, payment_ref)
        return FakeCheckout.model_validate_json(stored_json) if stored_json else None

    def finish_checkout(self, payment_ref: str, status: GatewayStatus) -> GatewayStatus:
        """Move a pending checkout to status without a webhook, and return its final status."""
        checkout = self.find_checkout(payment_ref)
        if checkout is None:
            return GatewayStatus.FAILED
        if checkout.status == GatewayStatus.PENDING:
            checkout.status = status
            self._save_checkout(checkout)
        return checkout.status

    def set_refund_status(self, status: GatewayStatus) -> None:
        """Choose the result of the refunds that are submitted from now on."""
        self._redis.set(self._refund_status_key, status)

    def _save_checkout(self, checkout: FakeCheckout) -> None:
        self._redis.hset(
            self._checkouts_key, checkout.request.payment_ref, checkout.model_dump_json()
        )
