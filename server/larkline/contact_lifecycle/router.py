from uuid import UUID

from fastapi import APIRouter

from larkline.contact_lifecycle.deletion import build_deletion_preview, soft_delete_contacts
from larkline.contact_lifecycle.merge_router import router as merge_router
from larkline.contact_lifecycle.restoration_router import router as restoration_router
from larkline.contact_lifecycle.schemas import (
    ContactDeletionCreate,
    ContactDeletionPreview,
    ContactDeletionResponse,
)
from larkline.contacts.filters import ContactSelection, list_selected_ids
from larkline.contacts.records import get_live_contact
from larkline.core.invalidation import Topic
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(tags=[Topic.CONTACTS])
router.include_router(merge_router)
router.include_router(restoration_router)


@router.delete("/contacts/{contact_id}", status_code=204)
def delete_contact(
    contact_id: UUID,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
    refund: bool = False,
) -> None:
    contact = get_live_contact(session, workspace.id, contact_id)
    soft_delete_contacts(session, workspace.id, [contact.id], now, refund=refund)


@router.post("/contact-deletions/preview", tags=[Topic.BOOKINGS])
def preview_contact_deletion(
    body: ContactSelection, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> ContactDeletionPreview:
    contact_ids = list_selected_ids(session, workspace, body, now)
    return build_deletion_preview(session, workspace.id, contact_ids, now)


@router.post("/contact-deletions")
def delete_contacts(
    body: ContactDeletionCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> ContactDeletionResponse:
    contact_ids = list_selected_ids(session, workspace, body.selection, now)
    soft_delete_contacts(session, workspace.id, contact_ids, now, refund=body.refund)
    return ContactDeletionResponse(count=len(contact_ids), deleted_at=now)
