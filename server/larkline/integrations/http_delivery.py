import httpx

from larkline.providers.errors import (
    DELIVERY_UNKNOWN_CODE,
    ChannelError,
    DeliveryError,
)


def convert_http_error(error: httpx.HTTPError) -> DeliveryError:
    """Allow a retry only if the request cannot have reached the provider."""
    message = f"request failed with {type(error).__name__}"
    if isinstance(error, httpx.ConnectError | httpx.ConnectTimeout | httpx.PoolTimeout):
        return ChannelError("provider_unreachable", message, is_transient=True)
    return DeliveryError(DELIVERY_UNKNOWN_CODE, message, is_transient=False)
