from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from larkline.contact_lifecycle.restoration import (
    match_restorable_contacts,
    restore_deleted_contact,
    restore_deleted_contacts,
)
from larkline.contact_lifecycle.schemas import (
    ContactRestorationCreate,
    DeletedContactResponse,
)
from larkline.contacts.schemas import ContactResponse
from larkline.contacts.serialization import serialize_contact
from larkline.core.pagination import Page, fetch_page
from larkline.core.schemas import CountResponse
from larkline.models.contacts import Contact
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

router = APIRouter()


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
