from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from larkline.contact_lifecycle.deletion import build_deletion_preview, soft_delete_contacts
from larkline.contact_lifecycle.merge_router import router as merge_router
from larkline.contact_lifecycle.restoration import (
    match_restorable_contacts,
    restore_deleted_contact,
    restore_deleted_contacts,
)
from larkline.contact_lifecycle.schemas import (
    ContactDeletionCreate,
    ContactDeletionPreview,
    ContactDeletionResponse,
    ContactRestorationCreate,
    DeletedContactResponse,
)
from larkline.contacts.filters import ContactSelection, list_selected_ids
from larkline.contacts.records import get_live_contact
from larkline.contacts.schemas import ContactResponse
from larkline.contacts.serialization import serialize_contact
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.core.schemas import CountResponse
from larkline.models.contacts import Contact
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

router = APIRouter(tags=[Topic.CONTACTS])
router.include_router(merge_router)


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


@router.get("/deleted-contacts")
def list_deleted_contacts(
    workspace: CurrentWorkspace, session: DatabaseSession, now: Now, cursor: str | None = None
) -> Page[DeletedContactResponse]:
    statement = select(Contact).where(match_restorable_contacts(workspace.id, now))
    contacts, next_cursor = fetch_page(
        session, statement, [Contact.deleted_at, Contact.id], cursor, descending=True
    )
    items = [DeletedContactResponse.model_validate(contact) for contact in contacts]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/contacts/{contact_id}/restore")
def restore_contact(
    contact_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> ContactResponse:
    """Restore a contact. If another has its email by now, they merge and that one is returned."""
    contact = get_workspace_record(session, Contact, workspace.id, contact_id, for_update=True)
    return serialize_contact(session, restore_deleted_contact(session, contact, now))


@router.post("/contact-restorations")
def restore_contacts(
    body: ContactRestorationCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CountResponse:
    count = restore_deleted_contacts(session, workspace.id, body.deleted_at, now)
    return CountResponse(count=count)
