from fastapi import APIRouter
from sqlalchemy import exists, select

from larkline.auth.dependencies import CurrentUser, CurrentUserId
from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic
from larkline.core.money import CURRENCY_EXPONENTS
from larkline.core.pagination import Page, fetch_page
from larkline.models.payments import Payment
from larkline.models.workspaces import Membership, Role, Workspace
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentMembership, OwnedWorkspace
from larkline.workspaces.memberships import get_membership, select_accepted_memberships
from larkline.workspaces.regions import RegionOptions, build_region_options
from larkline.workspaces.schemas import (
    WorkspaceCreate,
    WorkspaceFields,
    WorkspaceResponse,
    WorkspaceUpdate,
)

router = APIRouter(tags=[Topic.WORKSPACE])


def serialize_workspace(membership: Membership) -> WorkspaceResponse:
    fields = WorkspaceFields.model_validate(membership.workspace)
    return WorkspaceResponse(
        **dict(fields), role=membership.role, currency_exponent=CURRENCY_EXPONENTS[fields.currency]
    )


@router.get("/region-options")
def get_region_options() -> RegionOptions:
    return build_region_options()


@router.get("/workspaces")
def list_workspaces(
    user_id: CurrentUserId, session: DatabaseSession, cursor: str | None = None
) -> Page[WorkspaceResponse]:
    memberships, next_cursor = fetch_page(
        session,
        select_accepted_memberships(user_id),
        [Membership.invited_at, Membership.id],
        cursor,
    )
    return Page(items=[serialize_workspace(item) for item in memberships], next_cursor=next_cursor)


@router.post("/workspaces", status_code=201)
def create_workspace(
    body: WorkspaceCreate, user: CurrentUser, session: DatabaseSession, now: Now
) -> WorkspaceResponse:
    if session.get(Workspace, body.id) is None:
        workspace = Workspace(**body.model_dump(), created_at=now)
        session.add(
            Membership(
                workspace=workspace, user=user, role=Role.OWNER, invited_at=now, accepted_at=now
            )
        )
    return serialize_workspace(get_membership(session, body.id, user.id))


@router.get("/workspace")
def get_workspace(membership: CurrentMembership) -> WorkspaceResponse:
    """Return the workspace that X-Workspace-Id names."""
    return serialize_workspace(membership)


@router.put("/workspace")
def update_workspace(
    body: WorkspaceUpdate,
    workspace: OwnedWorkspace,
    membership: CurrentMembership,
    session: DatabaseSession,
) -> WorkspaceResponse:
    has_payments = select(exists().where(Payment.workspace_id == workspace.id))
    if body.currency != workspace.currency and session.scalar(has_payments):
        message = f"currency={workspace.currency} is fixed after the first payment"
        raise ConflictError("currency_fixed", message, {"currency": "currency_fixed"})
    for field_name, value in body:
        setattr(workspace, field_name, value)
    return serialize_workspace(membership)
