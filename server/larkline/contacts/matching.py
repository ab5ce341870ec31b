from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contacts.records import insert_contact, update_derived_columns
from larkline.core.locks import acquire_advisory_lock
from larkline.models.contacts import Contact


def match_or_create_contact(
    session: Session,
    workspace_id: UUID,
    now: datetime,
    *,
    source: str,
    email: str | None = None,
    phone: str | None = None,
    first_name: str = "",
    last_name: str | None = None,
) -> Contact:
    """Return the contact for a visitor or sender. email and phone must be normalized.

    A matched contact gains values only in its blank fields.
    """
    lock_contact_address(session, workspace_id, email or phone)
    values = {
        "email": email,
        "phone": phone,
        "first_name": first_name,
        "last_name": last_name,
        "source": source,
    }
    contact = find_matching_contact(session, workspace_id, email, phone)
    if contact is None:
        contact = Contact(workspace_id=workspace_id, **values)
        insert_contact(session, contact, now)
        return contact
    for field_name, value in values.items():
        if value and not getattr(contact, field_name):
            setattr(contact, field_name, value)
    update_derived_columns(session, contact)
    return contact


def find_matching_contact(
    session: Session, workspace_id: UUID, email: str | None, phone: str | None
) -> Contact | None:
    """Match by email. Without an email, match by phone if exactly one contact has it."""
    if email is None and phone is None:
        return None
    matches = session.scalars(
        select(Contact)
        .where(
            Contact.workspace_id == workspace_id,
            Contact.deleted_at.is_(None),
            Contact.email == email if email else Contact.phone == phone,
        )
        .limit(2)
    ).all()
    return matches[0] if len(matches) == 1 else None


def lock_contact_address(session: Session, workspace_id: UUID, address: str | None) -> None:
    """Serialize the transactions that may give address to a contact."""
    acquire_advisory_lock(session, f"contact:{workspace_id}:{address}")
