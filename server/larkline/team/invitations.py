"""An invitation is a Membership whose accepted_at is NULL."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError, NotFoundError
from larkline.core.settings import Settings
from larkline.core.signed_ids import sign_id, verify_signed_id
from larkline.models.auth import User
from larkline.models.workspaces import Membership
from larkline.runtime.context import get_settings
from larkline.team.members import lock_membership
from larkline.team.schemas import MembershipStatus

INVITATION_LIFETIME = timedelta(days=14)
SIGNING_PURPOSE = "team_invitation"


def get_membership_status(membership: Membership, now: datetime) -> MembershipStatus:
    if membership.accepted_at is not None:
        return MembershipStatus.ACCEPTED
    if membership.invited_at + INVITATION_LIFETIME <= now:
        return MembershipStatus.EXPIRED
    return MembershipStatus.PENDING


def build_invitation_url(settings: Settings, membership_id: UUID) -> str:
    """Return a link that describes the invitation. Accepting needs the invited user's session."""
    token = sign_id(settings, SIGNING_PURPOSE, membership_id)
    return f"{settings.public_url}/invitation/{token}"


def get_invitation_by_token(session: Session, token: str) -> Membership:
    membership_id = verify_signed_id(get_settings(session), SIGNING_PURPOSE, token)
    membership = session.get(Membership, membership_id)
    if membership is None:
        raise NotFoundError(f"Membership id={membership_id} does not exist")
    return membership


def lock_own_invitation(session: Session, user_id: UUID, membership_id: UUID) -> Membership:
    membership = session.get(Membership, membership_id)
    if membership is None or membership.user_id != user_id:
        raise NotFoundError(f"user_id={user_id} has no Membership id={membership_id}")
    return lock_membership(session, membership.workspace_id, membership_id)


def require_uninvited_email(session: Session, workspace_id: UUID, email: str) -> None:
    membership = session.scalar(
        select(Membership)
        .join(User)
        .where(Membership.workspace_id == workspace_id, User.email == email)
    )
    if membership is not None:
        code = "already_invited" if membership.accepted_at is None else "already_a_member"
        raise ConflictError(code, f"email has Membership id={membership.id}", {"email": code})


def require_unaccepted(membership: Membership) -> None:
    if membership.accepted_at is not None:
        raise ConflictError("already_a_member", f"Membership id={membership.id} is accepted")
