from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header

from larkline.auth.dependencies import CurrentUserId
from larkline.core.errors import ForbiddenError
from larkline.models.workspaces import Membership, Role, Workspace
from larkline.runtime.dependencies import DatabaseSession
from larkline.workspaces.memberships import get_membership

# The header is left out of each operation because the app's HTTP client adds it to every request.
WorkspaceIdHeader = Annotated[UUID, Header(alias="X-Workspace-Id", include_in_schema=False)]


def load_current_membership(
    user_id: CurrentUserId, workspace_id: WorkspaceIdHeader, session: DatabaseSession
) -> Membership:
    return get_membership(session, workspace_id, user_id)


CurrentMembership = Annotated[Membership, Depends(load_current_membership)]


async def get_current_workspace(membership: CurrentMembership) -> Workspace:
    return membership.workspace


CurrentWorkspace = Annotated[Workspace, Depends(get_current_workspace)]


def require_owner(membership: Membership) -> None:
    if membership.role != Role.OWNER:
        raise ForbiddenError("owner_only", f"role={membership.role} cannot make this request")


async def get_owned_workspace(membership: CurrentMembership) -> Workspace:
    require_owner(membership)
    return membership.workspace


OwnedWorkspace = Annotated[Workspace, Depends(get_owned_workspace)]
