"""The WebSocket that tells open apps which topics to refetch."""

import asyncio
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis.asyncio import Redis

from larkline.auth.tokens import decode_session_token
from larkline.core.errors import AppError, InvalidInputError
from larkline.core.invalidation import Topic, get_invalidation_channel
from larkline.core.schemas import ApiModel
from larkline.runtime.context import Runtime
from larkline.runtime.dependencies import CurrentRuntime
from larkline.workspaces.memberships import get_membership

SUBSCRIPTION_TIMEOUT_SECONDS = 10

router = APIRouter()


class Subscription(ApiModel):
    """The client's first message. The token is not in the URL, which proxies log."""

    session_token: str
    workspace_id: UUID


class Invalidation(ApiModel):
    topics: list[Topic]


@router.websocket("/live-updates")
async def stream_invalidations(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await websocket.accept()
    try:
        async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
            subscription = Subscription.model_validate_json(await _receive_text(websocket))
        now = runtime.providers.clock.get_time()
        claims = decode_session_token(runtime.settings, subscription.session_token, now)
        remaining_seconds = (claims.expires_at - now).total_seconds()
        async with asyncio.timeout(remaining_seconds), asyncio.TaskGroup() as tasks:
            tasks.create_task(_raise_on_disconnect(websocket))
            await _forward_invalidations(
                websocket, runtime, subscription.workspace_id, claims.user_id
            )
    except* (AppError, ValidationError, TimeoutError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* WebSocketDisconnect:
        pass


async def _receive_text(websocket: WebSocket) -> str:
    try:
        return await websocket.receive_text()
    except KeyError as error:
        raise InvalidInputError("validation_failed", "frame is binary, expected text") from error


async def _raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _forward_invalidations(
    websocket: WebSocket, runtime: Runtime, workspace_id: UUID, user_id: UUID
) -> None:
    def require_membership() -> None:
        with runtime.session_factory() as session:
            get_membership(session, workspace_id, user_id)

    await run_in_threadpool(require_membership)
    async with (
        Redis.from_url(runtime.settings.redis_url, socket_timeout=None) as redis,
        redis.pubsub() as channel,
    ):
        await channel.subscribe(get_invalidation_channel(runtime.settings, workspace_id))
        async for message in channel.listen():
            if message["type"] == "subscribe":
                # Anything may have changed while the client was disconnected.
                invalidation = Invalidation(topics=list(Topic))
            else:
                invalidation = Invalidation.model_validate_json(message["data"])
            if Topic.WORKSPACE in invalidation.topics:
                await run_in_threadpool(require_membership)
            await websocket.send_text(invalidation.model_dump_json())
