from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.routing import iter_route_contexts

from larkline.funnels.records import lock_funnel
from larkline.models.funnels import Funnel
from larkline.runtime.dependencies import DatabaseSession
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record


def list_reserved_segments(request: Request) -> set[str]:
    """Return the first path segment of every route. These routes answer on custom domains too."""
    routes = iter_route_contexts(request.app.routes)
    return {route.path.split("/")[1] for route in routes if route.path}


def load_path_funnel(
    funnel_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> Funnel:
    return get_workspace_record(session, Funnel, workspace.id, funnel_id)


def lock_path_funnel(
    funnel_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> Funnel:
    return lock_funnel(session, workspace.id, funnel_id)


ReservedSegments = Annotated[set[str], Depends(list_reserved_segments)]
PathFunnel = Annotated[Funnel, Depends(load_path_funnel)]
LockedFunnel = Annotated[Funnel, Depends(lock_path_funnel)]
