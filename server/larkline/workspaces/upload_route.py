from collections.abc import Callable, Coroutine
from typing import Any
from uuid import UUID

from fastapi import Request, Response
from fastapi.routing import APIRoute

from larkline.auth.dependencies import authenticate_user, bearer_scheme
from larkline.core.errors import InvalidInputError
from larkline.runtime.dependencies import get_current_time, get_runtime, run_in_transaction
from larkline.workspaces.memberships import get_membership


class UploadRoute(APIRoute):
    """A route that refuses a caller outside the workspace before it reads the request body.

    A dependency cannot do this, because FastAPI parses the body before it runs dependencies.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            await _require_membership(request)
            return await handle_request(request)

        return handle_upload


async def _require_membership(request: Request) -> None:
    runtime = await get_runtime(request)
    now = await get_current_time(runtime)
    user_id = await authenticate_user(await bearer_scheme(request), runtime, now)
    try:
        workspace_id = UUID(request.headers.get("X-Workspace-Id", ""))
    except ValueError as error:
        raise InvalidInputError("validation_failed", "X-Workspace-Id is not a UUID") from error
    await run_in_transaction(
        request, lambda session: get_membership(session, workspace_id, user_id)
    )
