from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from larkline.core.errors import ServiceUnavailableError
from larkline.core.schemas import ApiModel
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: DatabaseSession, runtime: CurrentRuntime) -> HealthResponse:
    session.execute(select(1))
    try:
        runtime.redis.ping()
    except RedisError as error:
        raise ServiceUnavailableError("redis_unreachable", "REDIS_URL is unreachable") from error
    return HealthResponse(status="ok")
