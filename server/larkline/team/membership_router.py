"""Routes with which the users of a workspace manage its team."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from larkline.auth.dependencies import CurrentUserId
from larkline.auth.users import get_or_create_user
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.models.workspaces import Membership
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.team.invitation_email import get_inviter_name, send_invitation_email
from larkline.team.invitations import (
    get_membership_status,
    require_unaccepted,
    require_uninvited_email,
)
from larkline.team.members import change_role, lock_membership, lock_team, remove_membership
from larkline.team.schemas import MembershipResponse, MembershipUpdate, TeamInvitationCreate
from larkline.workspaces.dependencies import CurrentMembership, CurrentWorkspace, OwnedWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(prefix="/workspace", tags=[Topic.WORKSPACE])


def serialize_membership(
    membership: Membership, current_user_id: UUID, now: datetime
) -> MembershipResponse:
    return MembershipResponse(
        id=membership.id,
        workspace_id=membership.workspace_id,
        email=membership.user.email,
        # Inviting an address must not reveal whether it has an account, or whose it is.
        user_id=membership.user_id if membership.accepted_at else None,
        display_name=membership.user.display_name if membership.accepted_at else "",
        role=membership.role,
        status=get_membership_status(membership, now),
        is_current_user=membership.user_id == current_user_id,
        invited_at=membership.invited_at,
        accepted_at=membership.accepted_at,
    )


@router.get("/memberships")
def list_memberships(
    workspace: CurrentWorkspace,
    user_id: CurrentUserId,
    session: DatabaseSession,
    now: Now,
    cursor: str | None = None,
) -> Page[MembershipResponse]:
    """List the users who have joined, then the invitations."""
    statement = (
        select(Membership)
        .where(Membership.workspace_id == workspace.id)
        .options(joinedload(Membership.user))
    )
    memberships, next_cursor = fetch_page(
        session,
        statement,
        [Membership.accepted_at.is_(None), Membership.invited_at, Membership.id],
        cursor,
    )
    items = [serialize_membership(membership, user_id, now) for membership in memberships]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/memberships", status_code=201)
def invite_user(
    body: TeamInvitationCreate,
    workspace: OwnedWorkspace,
    inviter: CurrentMembership,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> MembershipResponse:
    if repeated := find_repeated_create(session, Membership, workspace.id, body.id):
        return serialize_membership(repeated, inviter.user_id, now)
    require_uninvited_email(session, workspace.id, body.email)
    send_invitation_email(runtime, inviter, body.id, body.email)
    # No lock is held during the SMTP call, so the check is repeated after it.
    lock_team(session, workspace.id)
    require_uninvited_email(session, workspace.id, body.email)
    invitation = Membership(
        id=body.id,
        workspace=workspace,
        user=get_or_create_user(session, body.email, now),
        role=body.role,
        invited_at=now,
        inviter_name=get_inviter_name(inviter.user),
    )
    session.add(invitation)
    session.flush()
    return serialize_membership(invitation, inviter.user_id, now)


@router.post("/memberships/{membership_id}/resend")
def resend_team_invitation(
    membership_id: UUID,
    workspace: OwnedWorkspace,
    inviter: CurrentMembership,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> MembershipResponse:
    """Send the same link again and restart its lifetime."""
    invitation = get_workspace_record(session, Membership, workspace.id, membership_id)
    require_unaccepted(invitation)
    send_invitation_email(runtime, inviter, invitation.id, invitation.user.email)
    invitation = lock_membership(session, workspace.id, membership_id)
    invitation.invited_at = now
    invitation.inviter_name = get_inviter_name(inviter.user)
    return serialize_membership(invitation, inviter.user_id, now)


@router.patch("/memberships/{membership_id}")
def update_membership(
    membership_id: UUID,
    body: MembershipUpdate,
    workspace: OwnedWorkspace,
    user_id: CurrentUserId,
    session: DatabaseSession,
    now: Now,
) -> MembershipResponse:
    membership = lock_membership(session, workspace.id, membership_id)
    change_role(session, membership, body.role)
    return serialize_membership(membership, user_id, now)


@router.delete("/memberships/{membership_id}", status_code=204)
def delete_membership(
    membership_id: UUID, workspace: OwnedWorkspace, session: DatabaseSession
) -> None:
    """Remove a user, or revoke an invitation."""
    remove_membership(session, lock_membership(session, workspace.id, membership_id))


@router.post("/leave", status_code=204)
def leave_workspace(membership: CurrentMembership, session: DatabaseSession) -> None:
    remove_membership(session, lock_membership(session, membership.workspace_id, membership.id))
