from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from larkline.account_lifecycle.schemas import AccountDeletionEffect
from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.account_lifecycle import DeletedWorkspace
from larkline.models.auth import SignInCode, User
from larkline.models.payments import Refund, RefundStatus
from larkline.models.workspaces import Membership, Role, Workspace
from larkline.team.members import list_other_roles, lock_team, remove_membership
from larkline.workspaces.memberships import select_accepted_memberships


def purge_workspace(session: Session, workspace_id: UUID) -> None:
    """Delete every row of the workspace, and queue the removal of its files."""
    lock_team(session, workspace_id)
    has_pending_refund = exists().where(
        Refund.workspace_id == workspace_id, Refund.status == RefundStatus.PENDING
    )
    if session.scalar(select(has_pending_refund)):
        raise ConflictError(
            "refunds_unfinished", f"workspace_id={workspace_id} has a pending refund"
        )
    session.execute(delete(Workspace).where(Workspace.id == workspace_id))
    session.merge(DeletedWorkspace(id=workspace_id))
    invalidate_topics(session, workspace_id, Topic.WORKSPACE)


def get_deletion_effect(session: Session, membership: Membership) -> AccountDeletionEffect:
    """Return what deleting the user of membership does to its workspace."""
    other_roles = list_other_roles(session, membership)
    if not other_roles:
        return AccountDeletionEffect.DELETE
    if Role.OWNER in other_roles:
        return AccountDeletionEffect.LEAVE
    return AccountDeletionEffect.NEEDS_OWNER


def purge_user(session: Session, user: User) -> None:
    # A fixed lock order prevents a deadlock between two users who share workspaces.
    memberships = select_accepted_memberships(user.id).order_by(Membership.workspace_id)
    for membership in session.scalars(memberships).all():
        lock_team(session, membership.workspace_id)
        if get_deletion_effect(session, membership) == AccountDeletionEffect.DELETE:
            purge_workspace(session, membership.workspace_id)
        else:
            remove_membership(session, membership)
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
