"""The resolver and the transport are fakes. No test here opens a connection."""

import httpx
import pytest

from larkline.integrations.address_guard import AddressGuard, AddressGuardSettings
from larkline.integrations.calendar_fetcher import MAX_FEED_BYTE_COUNT, HttpCalendarFetcher
from larkline.providers.calendars import CalendarFeedError

FEED_URL = "https://calendar.example/secret.ics"
# Documentation addresses (RFC 5737) are not public, so the first one's network is allowlisted.
ADDRESSES_BY_HOSTNAME = {"calendar.example": ["192.0.2.10"], "internal.example": ["198.51.100.10"]}
GUARD_SETTINGS = AddressGuardSettings(allowed_private_networks=["192.0.2.0/24"])


def fetch_calendar(handle_request, url=FEED_URL):
    guard = AddressGuard(GUARD_SETTINGS, ADDRESSES_BY_HOSTNAME.__getitem__)
    return HttpCalendarFetcher(guard, httpx.MockTransport(handle_request)).fetch_calendar(url)


def get_error_code(handle_request, url=FEED_URL):
    with pytest.raises(CalendarFeedError) as error:
        fetch_calendar(handle_request, url)
    return error.value.code


def build_response(text):
    return httpx.Response(200, stream=httpx.ByteStream(text.encode()))


def build_redirect(location):
    return httpx.Response(302, headers={"Location": location})


def test_request_goes_to_the_checked_address_under_the_original_hostname():
    def echo_target(request):
        return build_response(
            f"{request.url.host} {request.headers['Host']} {request.extensions['sni_hostname']}"
        )

    assert fetch_calendar(echo_target) == b"192.0.2.10 calendar.example calendar.example"


def test_relative_redirect_is_followed():
    responses = {"/secret.ics": build_redirect("/moved.ics"), "/moved.ics": build_response("feed")}

    assert fetch_calendar(lambda request: responses[request.url.path]) == b"feed"


def test_non_public_host_is_refused():
    code = get_error_code(lambda request: build_response("feed"), "https://internal.example/")

    assert code == "calendar_address_forbidden"


def test_redirect_to_a_non_public_host_is_refused():
    code = get_error_code(lambda request: build_redirect("https://internal.example/"))

    assert code == "calendar_address_forbidden"


def test_redirect_loop_is_stopped():
    assert get_error_code(lambda request: build_redirect(FEED_URL)) == "calendar_unreachable"


def test_oversized_feed_is_refused():
    code = get_error_code(lambda request: build_response("a" * (MAX_FEED_BYTE_COUNT + 1)))

    assert code == "calendar_too_large"


@pytest.mark.parametrize(
    ("status_code", "expected_code"),
    [(404, "calendar_access_denied"), (503, "calendar_unreachable")],
)
def test_error_status_is_reported(status_code, expected_code):
    assert get_error_code(lambda request: httpx.Response(status_code)) == expected_code


def test_timeout_is_reported_as_unreachable():
    def raise_timeout(request):
        raise TimeoutError

    assert get_error_code(raise_timeout) == "calendar_unreachable"
