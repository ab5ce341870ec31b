import httpx
from pydantic import BaseModel, ValidationError

from larkline.providers.errors import (
    DELIVERY_UNKNOWN_CODE,
    ChannelError,
    DeliveryError,
)

EXPIRED_TOKEN_CODE = 190
RATE_LIMIT_CODES = {4, 613}
CLOSED_WINDOW_SUBCODES = {2018278, 2534022}


class GraphError(BaseModel):
    code: int
    error_subcode: int | None = None


class GraphErrorBody(BaseModel):
    error: GraphError


def convert_error_response(response: httpx.Response) -> DeliveryError:
    try:
        error = GraphErrorBody.model_validate_json(response.content).error
    except ValidationError:
        # A proxy answered, so the request may have been processed.
        message = f"Graph API status_code={response.status_code}"
        return DeliveryError(DELIVERY_UNKNOWN_CODE, message, is_transient=False)
    message = f"Graph API code={error.code} error_subcode={error.error_subcode}"
    if error.code == EXPIRED_TOKEN_CODE:
        return ChannelError("access_token_expired", message, is_transient=False)
    if error.error_subcode in CLOSED_WINDOW_SUBCODES:
        return DeliveryError("reply_window_closed", message, is_transient=False)
    return DeliveryError("provider_refused", message, is_transient=error.code in RATE_LIMIT_CODES)
