from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from larkline.core.errors import ForbiddenError
from larkline.models.auth import User
from larkline.models.workspaces import Membership, Role


def select_accepted_memberships(user_id: UUID) -> Select[Membership]:
    return select(Membership).where(
        Membership.user_id == user_id, Membership.accepted_at.is_not(None)
    )


def get_membership(session: Session, workspace_id: UUID, user_id: UUID) -> Membership:
    membership = session.scalar(
        select_accepted_memberships(user_id).where(Membership.workspace_id == workspace_id)
    )
    if membership is None:
        raise ForbiddenError(
            "not_a_member", f"user_id={user_id} is not a member of workspace_id={workspace_id}"
        )
    return membership


def list_owner_emails(session: Session, workspace_id: UUID) -> list[str]:
    """Return the owners' addresses, the earliest owner first."""
    return list(
        session.scalars(
            select(User.email)
            .join(Membership)
            .where(
                Membership.workspace_id == workspace_id,
                Membership.role == Role.OWNER,
                Membership.accepted_at.is_not(None),
            )
            .order_by(Membership.accepted_at)
        )
    )
