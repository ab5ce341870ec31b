"""Routes for the invited user, who has no access to the workspace yet."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from larkline.auth.dependencies import CurrentUserId
from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.core.errors import ConflictError
from larkline.core.pagination import Page, fetch_page
from larkline.models.workspaces import Membership
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.team.invitations import (
    INVITATION_LIFETIME,
    get_invitation_by_token,
    get_membership_status,
    lock_own_invitation,
    require_unaccepted,
)
from larkline.team.schemas import MembershipStatus, TeamInvitation

router = APIRouter(tags=["account"])


def serialize_invitation(membership: Membership, now: datetime) -> TeamInvitation:
    return TeamInvitation(
        id=membership.id,
        workspace_id=membership.workspace_id,
        workspace_name=membership.workspace.name,
        inviter_name=membership.inviter_name,
        email=membership.user.email,
        role=membership.role,
        status=get_membership_status(membership, now),
    )


@router.get("/invitation/{token}", include_in_schema=False)
def show_invitation_page(
    token: str, session: DatabaseSession, runtime: CurrentRuntime, now: Now
) -> HTMLResponse:
    membership = get_invitation_by_token(session, token)
    return render_page(
        "team/invitation.html",
        build_brand(runtime.settings, membership.workspace),
        invitation=serialize_invitation(membership, now),
        app_url=f"larkline://invitation/{token}",
    )


@router.get("/public/team-invitations/{token}")
def get_team_invitation(token: str, session: DatabaseSession, now: Now) -> TeamInvitation:
    return serialize_invitation(get_invitation_by_token(session, token), now)


@router.get("/me/invitations")
def list_team_invitations(
    user_id: CurrentUserId, session: DatabaseSession, now: Now, cursor: str | None = None
) -> Page[TeamInvitation]:
    """List the invitations that the current user can accept."""
    statement = select(Membership).where(
        Membership.user_id == user_id,
        Membership.accepted_at.is_(None),
        Membership.invited_at > now - INVITATION_LIFETIME,
    )
    memberships, next_cursor = fetch_page(
        session, statement, [Membership.invited_at, Membership.id], cursor
    )
    items = [serialize_invitation(membership, now) for membership in memberships]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/me/invitations/{invitation_id}/accept", status_code=204)
def accept_team_invitation(
    invitation_id: UUID, user_id: CurrentUserId, session: DatabaseSession, now: Now
) -> None:
    membership = lock_own_invitation(session, user_id, invitation_id)
    status = get_membership_status(membership, now)
    if status == MembershipStatus.EXPIRED:
        raise ConflictError("invitation_expired", f"invitation_id={invitation_id} has expired")
    if status == MembershipStatus.PENDING:
        membership.accepted_at = now


@router.delete("/me/invitations/{invitation_id}", status_code=204)
def decline_team_invitation(
    invitation_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> None:
    membership = lock_own_invitation(session, user_id, invitation_id)
    require_unaccepted(membership)
    session.delete(membership)
