"""The PaymentGateway for a self-hosted Hyperswitch, API v1."""

import hmac
from datetime import timedelta
from decimal import Decimal
from http import HTTPStatus
from typing import Any

import httpx
import structlog
from pydantic import AliasPath, BaseModel, Field, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from larkline.core.money import CURRENCY_EXPONENTS
from larkline.providers.payments import (
    CheckoutRequest,
    GatewayError,
    GatewayEvent,
    GatewayStatus,
    InvalidWebhookError,
    PaymentGateway,
    RefundRequest,
)

logger = structlog.get_logger()

MIN_SESSION_LIFETIME = timedelta(seconds=60)
MAX_SESSION_LIFETIME = timedelta(days=90)
# Only these statuses say that Hyperswitch evaluated a request and refused it.
REFUSAL_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.UNPROCESSABLE_ENTITY}
GATEWAY_EXPONENTS = CURRENCY_EXPONENTS | {"IRR": 0, "ISK": 2, "MGA": 0}
FINAL_STATUSES = {
    "succeeded": GatewayStatus.SUCCEEDED,
    "failed": GatewayStatus.FAILED,
    "cancelled": GatewayStatus.FAILED,
    "expired": GatewayStatus.FAILED,
}


class HyperswitchAddress(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="HYPERSWITCH_", hide_input_in_errors=True)

    url: str = ""


class HyperswitchSettings(HyperswitchAddress):
    merchant_id: str
    api_key: SecretStr
    webhook_secret: SecretStr = Field(min_length=16)
    timeout_seconds: PositiveInt = 15


class HyperswitchRefusalError(GatewayError):
    def __init__(self, code: str) -> None:
        super().__init__(f"Hyperswitch refused the request with code={code}", is_transient=False)
        self.code = code


class WebhookBody(BaseModel):
    event_id: str
    content_type: str = Field(validation_alias=AliasPath("content", "type"))
    status: str = Field("", validation_alias=AliasPath("content", "object", "status"))
    payment_id: str = Field("", validation_alias=AliasPath("content", "object", "payment_id"))
    refund_id: str = Field("", validation_alias=AliasPath("content", "object", "refund_id"))


class HyperswitchGateway:
    def __init__(
        self, settings: HyperswitchSettings, transport: httpx.BaseTransport | None = None
    ) -> None:
        self._settings = settings
        self._client = httpx.Client(
            base_url=settings.url,
            headers={"api-key": settings.api_key.get_secret_value()},
            timeout=settings.timeout_seconds,
            transport=transport,
        )

    def has_account(self, account_id: str) -> bool:
        path = f"/account/{self._settings.merchant_id}/business_profile/{account_id}"
        try:
            self._send_request("GET", path)
        except HyperswitchRefusalError:
            return False
        return True

    def create_checkout(self, request: CheckoutRequest) -> str:
        lifetime = min(max(request.lifetime, MIN_SESSION_LIFETIME), MAX_SESSION_LIFETIME)
        body = {
            "payment_id": request.payment_ref,
            "profile_id": request.account_id,
            "amount": convert_amount(request.amount_minor, request.currency),
            "currency": request.currency,
            "description": request.description,
            "payment_link": True,
            "payment_link_config": {
                "seller_name": request.seller_name,
                "theme": request.brand_color,
            },
            "return_url": request.return_url,
            "session_expiry": int(lifetime.total_seconds()),
        }
        payment = self._create_object("/payments", request.payment_ref, body)
        if not payment.get("payment_link"):
            raise GatewayError(
                f"payment_id={request.payment_ref} has no payment_link", is_transient=False
            )
        return str(payment["payment_link"]["link"])

    def fetch_payment_status(self, payment_ref: str) -> GatewayStatus:
        return convert_status(self._retrieve_object("/payments", payment_ref)["status"])

    def cancel_checkout(self, payment_ref: str) -> GatewayStatus:
        body = {"cancellation_reason": "abandoned"}
        try:
            payment = self._send_request("POST", f"/payments/{payment_ref}/cancel", body)
        except HyperswitchRefusalError:
            # A payment that is processing or has finished cannot be cancelled.
            return self.fetch_payment_status(payment_ref)
        return convert_status(payment["status"])

    def submit_refund(self, request: RefundRequest) -> GatewayStatus:
        body = {
            "refund_id": request.refund_ref,
            "payment_id": request.payment_ref,
            "amount": convert_amount(request.amount_minor, request.currency),
        }
        return convert_status(self._create_object("/refunds", request.refund_ref, body)["status"])

    def parse_webhook(self, body: bytes, signature: str) -> GatewayEvent | None:
        secret = self._settings.webhook_secret.get_secret_value().encode()
        expected_signature = hmac.digest(secret, body, "sha512").hex()
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise InvalidWebhookError("signature does not match the body")
        try:
            webhook = WebhookBody.model_validate_json(body)
        except ValidationError as error:
            raise InvalidWebhookError("body is not a Hyperswitch webhook") from error
        if webhook.content_type not in {"payment_details", "refund_details"}:
            return None
        is_refund = webhook.content_type == "refund_details"
        return GatewayEvent(
            event_id=webhook.event_id,
            subject="refund" if is_refund else "payment",
            provider_ref=webhook.refund_id if is_refund else webhook.payment_id,
            status=convert_status(webhook.status),
        )

    def _create_object(self, path: str, object_id: str, body: object) -> dict[str, Any]:
        try:
            return self._send_request("POST", path, body)
        except HyperswitchRefusalError as refusal:
            # A repeated id is usually refused with HE_01, but a repeated full refund is refused
            # for its amount first. Only a retrieval tells whether the object exists.
            logger.info("hyperswitch_create_refused", path=path, code=refusal.code)
            return self._retrieve_object(path, object_id)

    def _retrieve_object(self, path: str, object_id: str) -> dict[str, Any]:
        return self._send_request("GET", f"{path}/{object_id}?force_sync=true")

    def _send_request(self, method: str, path: str, body: object = None) -> dict[str, Any]:
        try:
            response = self._client.request(method, path, json=body)
            if response.status_code in REFUSAL_STATUSES:
                raise HyperswitchRefusalError(response.json()["error"]["code"])
            return dict(response.raise_for_status().json())
        except (httpx.HTTPError, ValueError, KeyError) as error:
            message = f"{method} request to Hyperswitch failed with {type(error).__name__}"
            raise GatewayError(message, is_transient=True) from error


def convert_status(status: str) -> GatewayStatus:
    return FINAL_STATUSES.get(status, GatewayStatus.PENDING)


def convert_amount(amount_minor: int, currency: str) -> int:
    """Convert from the ISO 4217 exponent of currency to Hyperswitch's, without rounding."""
    amount = Decimal(amount_minor).scaleb(
        GATEWAY_EXPONENTS[currency] - CURRENCY_EXPONENTS[currency]
    )
    if amount != int(amount):
        message = f"amount_minor={amount_minor} is not a whole amount of currency={currency}"
        raise GatewayError(message, is_transient=False)
    return int(amount)


def create_payment_gateway() -> PaymentGateway | None:
    """Return None without HYPERSWITCH_URL. With it, a missing HYPERSWITCH_ setting raises."""
    return HyperswitchGateway(HyperswitchSettings()) if HyperswitchAddress().url else None
