from typing import Annotated

import limits
import structlog
from fastapi import Depends, Request
from redis import RedisError

from larkline.core.errors import RateLimitError
from larkline.runtime.context import Runtime

logger = structlog.get_logger()


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


def enforce_rate_limit(runtime: Runtime, rate: str, *key_parts: str) -> None:
    """Count one request for key_parts, and raise RateLimitError above rate ("5 per minute")."""
    try:
        is_allowed = runtime.rate_limiter.hit(limits.parse(rate), *key_parts)
    except RedisError:
        # Clients can still sign in and book while Redis is down.
        logger.warning("rate_limit_not_checked", limit_name=key_parts[0])
        return
    if not is_allowed:
        raise RateLimitError(f"{key_parts[0]} exceeded rate={rate}")
