from uuid import UUID

from fastapi import APIRouter

from larkline.contacts.duplicates import DuplicateMatch, DuplicateSearch, find_duplicates
from larkline.contacts.editing import add_contact, apply_contact_update
from larkline.contacts.manual_opt_outs import opt_in_contact, opt_out_contact
from larkline.contacts.note_router import router as note_router
from larkline.contacts.opt_outs import OptOutChannel
from larkline.contacts.records import get_live_contact
from larkline.contacts.schemas import (
    ContactCreate,
    ContactOptOutUpdate,
    ContactResponse,
    ContactTagsUpdate,
    ContactUpdate,
    ContactUpdateResponse,
)
from larkline.contacts.serialization import serialize_contact
from larkline.core.invalidation import Topic
from larkline.core.locks import acquire_advisory_lock
from larkline.models.contacts import Contact
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.tags.assignments import add_tags, remove_tags
from larkline.tags.names import find_tags, get_or_create_tags
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create

router = APIRouter(tags=[Topic.CONTACTS])
router.include_router(note_router)


@router.post("/contacts", status_code=201)
def create_contact(
    body: ContactCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> ContactResponse:
    # The lock makes a retry wait for the request that it repeats.
    acquire_advisory_lock(session, f"create_contact:{body.id}")
    contact = find_repeated_create(session, Contact, workspace.id, body.id)
    return serialize_contact(session, contact or add_contact(session, workspace, body, now))


@router.get("/contacts/{contact_id}")
def get_contact(
    contact_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> ContactResponse:
    return serialize_contact(session, get_live_contact(session, workspace.id, contact_id))


@router.patch("/contacts/{contact_id}")
def update_contact(
    contact_id: UUID,
    body: ContactUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> ContactUpdateResponse:
    """Apply the fields in the body. An older updatedAt changes nothing and sets conflict."""
    contact = get_live_contact(session, workspace.id, contact_id, for_update=True)
    is_applied = apply_contact_update(session, workspace, contact, body, now)
    return ContactUpdateResponse(
        record=serialize_contact(session, contact), conflict=not is_applied
    )


@router.patch("/contacts/{contact_id}/tags")
def update_contact_tags(
    contact_id: UUID,
    body: ContactTagsUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> ContactResponse:
    """Remove and add tags by name. updatedAt does not advance, so this never conflicts."""
    contact = get_live_contact(session, workspace.id, contact_id)
    remove_tags(session, [contact.id], find_tags(session, workspace.id, body.remove), now)
    add_tags(session, [contact.id], get_or_create_tags(session, workspace.id, body.add), now)
    return serialize_contact(session, contact)


@router.put("/contacts/{contact_id}/opt-outs/{channel}")
def update_contact_opt_out(
    contact_id: UUID,
    channel: OptOutChannel,
    body: ContactOptOutUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> ContactResponse:
    contact = get_live_contact(session, workspace.id, contact_id)
    if body.is_opted_out:
        opt_out_contact(session, contact, channel, now)
    else:
        opt_in_contact(session, contact, channel, now)
    return serialize_contact(session, contact)


@router.post("/contacts/duplicates")
def search_duplicate_contacts(
    body: DuplicateSearch, workspace: CurrentWorkspace, session: DatabaseSession
) -> list[DuplicateMatch]:
    return find_duplicates(session, workspace, body)
