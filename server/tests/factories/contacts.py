from uuid import uuid4

from larkline.contacts.records import insert_contact
from larkline.models.contacts import Contact
from larkline.tags.assignments import add_tags
from larkline.tags.names import get_or_create_tags
from tests.clock import NOW


def create_contact(session, workspace, *, tags=(), created_at=NOW, **overrides):
    defaults = {"first_name": "Ann", "email": f"{uuid4().hex[:12]}@example.com"}
    contact = Contact(workspace_id=workspace.id, **defaults | overrides)
    insert_contact(session, contact, created_at)
    add_tags(session, [contact.id], get_or_create_tags(session, workspace.id, tags), created_at)
    session.commit()
    return contact
