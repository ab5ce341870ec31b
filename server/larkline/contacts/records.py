"""Loading and inserting contacts, and keeping their derived columns current."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.contacts.opt_outs import find_opt_out
from larkline.core.errors import NotFoundError
from larkline.core.search_text import build_search_text
from larkline.events.recording import record_events
from larkline.models.contacts import Contact
from larkline.models.events import EventType
from larkline.workspaces.scoping import get_workspace_record


def get_live_contact(
    session: Session, workspace_id: UUID, contact_id: UUID, *, for_update: bool = False
) -> Contact:
    contact = get_workspace_record(
        session, Contact, workspace_id, contact_id, for_update=for_update
    )
    if contact.deleted_at is not None:
        raise NotFoundError(f"Contact id={contact_id} is deleted")
    return contact


def insert_contact(session: Session, contact: Contact, now: datetime) -> None:
    contact.created_at = contact.updated_at = now
    contact.stage_changed_at = contact.last_activity_at = now
    update_derived_columns(session, contact)
    session.add(contact)
    session.flush()
    data = {"source": contact.source}
    record_events(
        session, contact.workspace_id, [contact.id], EventType.CONTACT_CREATED, now, data=data
    )


def update_derived_columns(session: Session, contact: Contact) -> None:
    """Recompute search_text and the opt-out flags after a change of name or address."""
    contact.search_text = build_search_text(
        contact.first_name, contact.last_name, contact.email, contact.phone, contact.ig_handle
    )
    with session.no_autoflush:
        contact.email_opt_out = bool(find_opt_out(session, contact.workspace_id, contact.email))
        contact.sms_opt_out = bool(find_opt_out(session, contact.workspace_id, contact.phone))
