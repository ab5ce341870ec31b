from fastapi import APIRouter
from sqlalchemy import ColumnElement, func, select

from larkline.account_lifecycle.deletion import get_deletion_effect, purge_user, purge_workspace
from larkline.account_lifecycle.schemas import (
    AccountDeletionPreview,
    AffectedWorkspace,
    DeletionConfirmation,
    WorkspaceDeletionPreview,
)
from larkline.auth.dependencies import CurrentUser, CurrentUserId
from larkline.contacts.counts import count_filtered_contacts
from larkline.contacts.filters import ContactFilterQuery
from larkline.core.errors import InvalidInputError
from larkline.core.search_text import normalize_search_text
from larkline.models.base import WorkspaceRecord
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.funnels import Funnel, FunnelStatus
from larkline.models.workspaces import Membership
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import OwnedWorkspace
from larkline.workspaces.memberships import select_accepted_memberships

router = APIRouter(tags=["account"])


@router.get("/workspace/deletion")
def preview_workspace_deletion(
    workspace: OwnedWorkspace, user_id: CurrentUserId, session: DatabaseSession, now: Now
) -> WorkspaceDeletionPreview:
    def count_rows(model: type[WorkspaceRecord], *conditions: ColumnElement[bool]) -> int:
        statement = select(func.count()).where(model.workspace_id == workspace.id, *conditions)
        return session.scalars(statement).one()

    return WorkspaceDeletionPreview(
        contact_count=count_filtered_contacts(session, workspace, ContactFilterQuery(), now),
        upcoming_appointment_count=count_rows(
            Appointment, Appointment.status == AppointmentStatus.BOOKED, Appointment.start_at > now
        ),
        published_funnel_count=count_rows(Funnel, Funnel.status == FunnelStatus.PUBLISHED),
        other_user_count=count_rows(
            Membership, Membership.user_id != user_id, Membership.accepted_at.is_not(None)
        ),
    )


@router.post("/workspace/deletion", status_code=204)
def delete_workspace(
    body: DeletionConfirmation, workspace: OwnedWorkspace, session: DatabaseSession
) -> None:
    """Delete the workspace permanently. confirmation is its name."""
    _require_confirmation(body, workspace.name)
    purge_workspace(session, workspace.id)


@router.get("/me/deletion")
def preview_account_deletion(user: CurrentUser, session: DatabaseSession) -> AccountDeletionPreview:
    memberships = select_accepted_memberships(user.id).order_by(Membership.invited_at)
    workspaces = [
        AffectedWorkspace(
            id=membership.workspace_id,
            name=membership.workspace.name,
            effect=get_deletion_effect(session, membership),
        )
        for membership in session.scalars(memberships).all()
    ]
    return AccountDeletionPreview(email=user.email, workspaces=workspaces)


@router.post("/me/deletion", status_code=204)
def delete_account(body: DeletionConfirmation, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete the user, and each workspace with no other user. confirmation is the user's email."""
    _require_confirmation(body, user.email)
    purge_user(session, user)


def _require_confirmation(body: DeletionConfirmation, expected: str) -> None:
    """Ignore case, accents, spacing and apostrophe style, which phone keyboards change."""
    if normalize_search_text(body.confirmation).split() != normalize_search_text(expected).split():
        code = "confirmation_mismatch"
        raise InvalidInputError(
            code, f"confirmation must equal {expected!r}", {"confirmation": code}
        )
