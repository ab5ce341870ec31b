import hmac
import json
from datetime import timedelta

import httpx
import pytest

from larkline.integrations.hyperswitch import (
    HyperswitchGateway,
    HyperswitchSettings,
    convert_amount,
    create_payment_gateway,
)
from larkline.providers.payments import (
    CheckoutRequest,
    GatewayError,
    GatewayEvent,
    GatewayStatus,
    InvalidWebhookError,
    RefundRequest,
)

SIGNING_KEY = "0123456789abcdef"
SETTINGS = HyperswitchSettings(
    url="http://hyperswitch.test",
    merchant_id="merchant_1",
    api_key="key_1",
    webhook_secret=SIGNING_KEY,
)
CHECKOUT_REQUEST = CheckoutRequest(
    payment_ref="pay_1",
    account_id="pro_1",
    amount_minor=1999,
    currency="USD",
    description="Strategy session",
    seller_name="Northlight",
    brand_color="#9A3F1E",
    return_url="https://example.com/return",
    lifetime=timedelta(seconds=20),
)
REFUND_REQUEST = RefundRequest(
    refund_ref="ref_1", payment_ref="pay_1", amount_minor=500, currency="USD"
)
PAYMENT_WITH_LINK = {"payment_link": {"link": "https://pay.example.com/1"}}


def create_gateway(*responses):
    """Return a gateway that receives responses in order, and the list of its requests."""
    requests = []

    def handle_request(request):
        requests.append(request)
        return responses[len(requests) - 1]

    return HyperswitchGateway(SETTINGS, httpx.MockTransport(handle_request)), requests


def build_refusal(code, status_code=400):
    return httpx.Response(status_code, json={"error": {"code": code}})


def parse_signed_webhook(content):
    body = json.dumps({"event_id": "evt_1", "content": content}).encode()
    gateway, _ = create_gateway()
    return gateway.parse_webhook(body, hmac.digest(SIGNING_KEY.encode(), body, "sha512").hex())


def test_checkout_request_has_documented_fields():
    gateway, requests = create_gateway(httpx.Response(200, json=PAYMENT_WITH_LINK))

    gateway.create_checkout(CHECKOUT_REQUEST)

    assert requests[0].headers["api-key"] == "key_1"
    assert json.loads(requests[0].content) == {
        "payment_id": "pay_1",
        "profile_id": "pro_1",
        "amount": 1999,
        "currency": "USD",
        "description": "Strategy session",
        "payment_link": True,
        "payment_link_config": {"seller_name": "Northlight", "theme": "#9A3F1E"},
        "return_url": "https://example.com/return",
        "session_expiry": 60,
    }


def test_repeated_checkout_retrieves_existing_link():
    gateway, _ = create_gateway(build_refusal("HE_01"), httpx.Response(200, json=PAYMENT_WITH_LINK))

    assert gateway.create_checkout(CHECKOUT_REQUEST) == "https://pay.example.com/1"


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("succeeded", "succeeded"),
        ("failed", "failed"),
        ("cancelled", "failed"),
        ("expired", "failed"),
        ("processing", "pending"),
        ("requires_payment_method", "pending"),
    ],
)
def test_payment_status_is_mapped(status, expected):
    gateway, _ = create_gateway(httpx.Response(200, json={"status": status}))

    assert gateway.fetch_payment_status("pay_1") == expected


def test_processing_payment_stays_pending_when_cancelled():
    gateway, _ = create_gateway(
        build_refusal("IR_16"), httpx.Response(200, json={"status": "processing"})
    )

    assert gateway.cancel_checkout("pay_1") == GatewayStatus.PENDING


@pytest.mark.parametrize("code", ["HE_01", "IR_13"])
def test_repeated_refund_returns_existing_status(code):
    gateway, _ = create_gateway(
        build_refusal(code), httpx.Response(200, json={"status": "succeeded"})
    )

    assert gateway.submit_refund(REFUND_REQUEST) == GatewayStatus.SUCCEEDED


def test_refused_refund_is_permanent_error():
    gateway, _ = create_gateway(build_refusal("IR_13"), build_refusal("HE_02", 404))

    with pytest.raises(GatewayError) as raised:
        gateway.submit_refund(REFUND_REQUEST)

    assert not raised.value.is_transient


@pytest.mark.parametrize("status_code", [401, 429, 502])
def test_refund_with_unknown_outcome_is_transient_error(status_code):
    gateway, _ = create_gateway(httpx.Response(status_code))

    with pytest.raises(GatewayError) as raised:
        gateway.submit_refund(REFUND_REQUEST)

    assert raised.value.is_transient


def test_unknown_profile_is_not_an_account():
    gateway, _ = create_gateway(build_refusal("HE_02", 404))

    assert not gateway.has_account("pro_2")


@pytest.mark.parametrize(
    ("amount_minor", "currency", "expected"),
    [(5000, "JPY", 5000), (1250, "KWD", 1250), (500, "ISK", 50_000), (50_000, "MGA", 500)],
)
def test_amount_uses_gateway_exponent(amount_minor, currency, expected):
    assert convert_amount(amount_minor, currency) == expected


def test_amount_is_never_rounded():
    with pytest.raises(GatewayError):
        convert_amount(150, "IRR")


def test_refund_webhook_names_refund():
    refund = {"payment_id": "pay_1", "refund_id": "ref_1", "status": "failed"}

    event = parse_signed_webhook({"type": "refund_details", "object": refund})

    assert event == GatewayEvent(
        event_id="evt_1", subject="refund", provider_ref="ref_1", status=GatewayStatus.FAILED
    )


def test_dispute_webhook_is_ignored():
    assert (
        parse_signed_webhook({"type": "dispute_details", "object": {"payment_id": "pay_1"}}) is None
    )


@pytest.mark.parametrize(
    "content",
    [None, [], "text", {"type": 1}, {"type": "payment_details", "object": {"status": []}}],
)
def test_webhook_with_the_wrong_shape_is_refused(content):
    with pytest.raises(InvalidWebhookError):
        parse_signed_webhook(content)


def test_wrong_signature_is_refused():
    gateway, _ = create_gateway()

    with pytest.raises(InvalidWebhookError):
        gateway.parse_webhook(b"{}", "é")


def test_server_without_url_has_no_gateway(monkeypatch):
    monkeypatch.delenv("HYPERSWITCH_URL", raising=False)

    assert create_payment_gateway() is None
