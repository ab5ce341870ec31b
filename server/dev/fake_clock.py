from datetime import UTC, datetime, timedelta

from fastapi import APIRouter

from dev.store import DevStore
from larkline.core.schemas import ApiModel
from larkline.runtime.dependencies import CurrentRuntime

router = APIRouter(prefix="/dev")


class AdjustableClock:
    """The system time plus an offset."""

    def __init__(self, store: DevStore) -> None:
        self._redis = store.redis
        self._offset_key = store.build_key("clock_offset_seconds")

    def get_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=int(self._redis.get(self._offset_key) or 0))

    def advance_time(self, seconds: int) -> None:
        self._redis.incrby(self._offset_key, seconds)


class ClockChange(ApiModel):
    advance_seconds: int


class ClockResponse(ApiModel):
    now: datetime


@router.post("/clock")
def advance_clock(body: ClockChange, runtime: CurrentRuntime) -> ClockResponse:
    clock = AdjustableClock(DevStore(runtime.settings))
    clock.advance_time(body.advance_seconds)
    return ClockResponse(now=clock.get_time())
