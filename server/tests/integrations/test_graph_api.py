"""The Graph API adapter against documented payloads. No connection is opened."""

import hmac
import json

import httpx
import pytest

from larkline.integrations.address_guard import AddressGuard, AddressGuardSettings
from larkline.integrations.graph_api import (
    MAX_ATTACHMENT_BYTE_COUNT,
    GraphApiGateway,
    GraphApiSettings,
)
from larkline.providers.errors import DeliveryError
from larkline.providers.social import SocialAccount

SETTINGS = GraphApiSettings(
    facebook_url="https://facebook.example.com",
    instagram_url="https://instagram.example.com",
    version="v24.0",
    app_secrets=["facebook-secret", "instagram-secret"],
    verify_token="a-verify-token-of-24-characters",
)
PAGE = SocialAccount(network="fb", account_id="900", access_token="token")


def create_gateway(handle_request=None, **guard_settings):
    guard = AddressGuard(AddressGuardSettings(**guard_settings), lambda hostname: ["127.0.0.1"])
    return GraphApiGateway(
        SETTINGS, guard, httpx.Client(transport=httpx.MockTransport(handle_request))
    )


def get_send_error(handle_request):
    with pytest.raises(DeliveryError) as raised:
        create_gateway(handle_request).send_message(PAGE, "42", "Hi")
    return raised.value.code, raised.value.is_transient


def test_messenger_reply_has_the_documented_shape():
    requests = []

    def handle_request(request):
        requests.append((str(request.url), json.loads(request.content)))
        return httpx.Response(200, json={"recipient_id": "42", "message_id": "m_1"})

    create_gateway(handle_request).send_message(PAGE, "42", "Hi")

    expected_body = {
        "recipient": {"id": "42"},
        "messaging_type": "RESPONSE",
        "message": {"text": "Hi"},
    }
    assert requests == [("https://facebook.example.com/v24.0/900/messages", expected_body)]


def test_instagram_account_is_identified_by_user_id():
    gateway = create_gateway(
        lambda request: httpx.Response(200, json={"id": "1", "user_id": "178", "username": "maya"})
    )

    assert gateway.fetch_account_profile("ig", "token").id == "178"


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        ({"code": 190}, ("access_token_expired", False)),
        ({"code": 10, "error_subcode": 2018278}, ("reply_window_closed", False)),
        ({"code": 10, "error_subcode": 2534022}, ("reply_window_closed", False)),
        ({"code": 613}, ("provider_refused", True)),
        ({"code": 100}, ("provider_refused", False)),
    ],
)
def test_graph_error_is_converted(error, expected):
    assert get_send_error(lambda request: httpx.Response(400, json={"error": error})) == expected


@pytest.mark.parametrize(
    ("error_class", "expected"),
    [
        (httpx.ConnectError, ("provider_unreachable", True)),
        (httpx.ReadTimeout, ("delivery_unknown", False)),
    ],
)
def test_only_an_unsent_request_is_retried(error_class, expected):
    def handle_request(request):
        raise error_class("failed")

    assert get_send_error(handle_request) == expected


@pytest.mark.parametrize(("secret", "expected"), [(b"instagram-secret", True), (b"other", False)])
def test_signature_needs_an_app_secret(secret, expected):
    signature = f"sha256={hmac.digest(secret, b'{}', 'sha256').hex()}"

    assert create_gateway().is_signature_valid(b"{}", signature) is expected


def test_attachment_on_a_private_address_is_refused():
    gateway = create_gateway(lambda request: httpx.Response(200, content=b"image"))

    with pytest.raises(DeliveryError):
        gateway.download_attachment("https://files.example.com/1")


def test_oversized_attachment_is_refused():
    response = httpx.Response(200, content=bytes(MAX_ATTACHMENT_BYTE_COUNT + 1))
    gateway = create_gateway(lambda request: response, allowed_private_networks=["127.0.0.1/32"])

    with pytest.raises(DeliveryError, match="attachment exceeds"):
        gateway.download_attachment("https://files.example.com/1")
