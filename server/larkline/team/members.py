from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.core.locks import acquire_advisory_lock
from larkline.models.availability import AppointmentFeed
from larkline.models.workspaces import Membership, Role
from larkline.workspaces.scoping import get_workspace_record


def lock_team(session: Session, workspace_id: UUID) -> None:
    """Serialize membership changes, so that concurrent ones cannot remove every owner."""
    acquire_advisory_lock(session, f"team:{workspace_id}")


def lock_membership(session: Session, workspace_id: UUID, membership_id: UUID) -> Membership:
    lock_team(session, workspace_id)
    return get_workspace_record(session, Membership, workspace_id, membership_id, for_update=True)


def list_other_roles(session: Session, membership: Membership) -> set[Role]:
    """Return the roles of the other users who have joined the workspace of membership."""
    return set(
        session.scalars(
            select(Membership.role).where(
                Membership.workspace_id == membership.workspace_id,
                Membership.id != membership.id,
                Membership.accepted_at.is_not(None),
            )
        )
    )


def change_role(session: Session, membership: Membership, role: Role) -> None:
    if role != Role.OWNER:
        _require_other_owner(session, membership)
    membership.role = role


def remove_membership(session: Session, membership: Membership) -> None:
    _require_other_owner(session, membership)
    session.delete(membership)
    if membership.accepted_at is not None:
        _revoke_shared_feed(session, membership.workspace_id)
    # The foreign key unassigns the user's conversations, which the ORM does not track.
    invalidate_topics(session, membership.workspace_id, Topic.INBOX)


def _revoke_shared_feed(session: Session, workspace_id: UUID) -> None:
    """The removed user may have copied its URL. Their own feed is deleted by its foreign key."""
    session.execute(
        delete(AppointmentFeed).filter_by(workspace_id=workspace_id, membership_id=None)
    )
    invalidate_topics(session, workspace_id, Topic.BOOKINGS)


def _require_other_owner(session: Session, membership: Membership) -> None:
    if Role.OWNER not in list_other_roles(session, membership):
        raise ConflictError(
            "last_owner", f"workspace_id={membership.workspace_id} would have no owner"
        )
