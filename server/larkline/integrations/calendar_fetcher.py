import asyncio

import httpx

from larkline.integrations.address_guard import AddressGuard, ForbiddenAddressError
from larkline.providers.calendars import CalendarFeedError

MAX_FEED_BYTE_COUNT = 10 * 1024**2
MAX_REDIRECT_COUNT = 5
TIMEOUT_SECONDS = 12


class HttpCalendarFetcher:
    """Error messages omit the URL, because its path is a secret."""

    def __init__(
        self, address_guard: AddressGuard, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._address_guard = address_guard
        self._transport = transport

    def fetch_calendar(self, url: str) -> bytes:
        try:
            # An httpx timeout applies to each read. wait_for bounds the whole download.
            return asyncio.run(asyncio.wait_for(self._follow_redirects(url), TIMEOUT_SECONDS))
        except ForbiddenAddressError as error:
            raise CalendarFeedError("calendar_address_forbidden", str(error)) from error
        except (httpx.HTTPError, httpx.InvalidURL, OSError, UnicodeError) as error:
            message = f"download failed with {type(error).__name__}"
            raise CalendarFeedError("calendar_unreachable", message) from error

    async def _follow_redirects(self, initial_url: str) -> bytes:
        url = httpx.URL(initial_url)
        for _ in range(MAX_REDIRECT_COUNT + 1):
            address = self._address_guard.resolve_allowed_address(url.host)
            async with (
                httpx.AsyncClient(
                    transport=self._transport, timeout=None, trust_env=False
                ) as client,
                client.stream(
                    "GET",
                    url.copy_with(host=address),
                    # Without compression, MAX_FEED_BYTE_COUNT also bounds the memory used.
                    headers={"Host": url.netloc.decode(), "Accept-Encoding": "identity"},
                    extensions={"sni_hostname": url.host},
                ) as response,
            ):
                if not response.has_redirect_location:
                    return await _read_feed(response)
                url = url.join(response.headers["Location"])
        raise CalendarFeedError("calendar_unreachable", f"more than {MAX_REDIRECT_COUNT} redirects")


async def _read_feed(response: httpx.Response) -> bytes:
    if response.is_client_error and response.status_code != httpx.codes.TOO_MANY_REQUESTS:
        raise CalendarFeedError("calendar_access_denied", f"status_code={response.status_code}")
    response.raise_for_status()
    content = bytearray()
    async for chunk in response.aiter_raw():
        content += chunk
        if len(content) > MAX_FEED_BYTE_COUNT:
            raise CalendarFeedError(
                "calendar_too_large", f"feed exceeds {MAX_FEED_BYTE_COUNT} bytes"
            )
    return bytes(content)
