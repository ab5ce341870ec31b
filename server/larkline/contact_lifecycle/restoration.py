from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session, aliased

from larkline.contact_lifecycle.counted_rows import mark_counted_rows
from larkline.contact_lifecycle.merging import merge_into_contact
from larkline.contacts.matching import find_matching_contact, lock_contact_address
from larkline.core.errors import NotFoundError
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.contacts import Contact
from larkline.row_counts.contact_locks import match_locked_contacts

RETENTION_PERIOD = timedelta(days=30)


def match_restorable_contacts(workspace_id: UUID, now: datetime) -> ColumnElement[bool]:
    return (Contact.workspace_id == workspace_id) & (Contact.deleted_at > now - RETENTION_PERIOD)


def restore_deleted_contact(session: Session, contact: Contact, now: datetime) -> Contact:
    """Return contact live again, or the contact that it merged into if that has its email now."""
    if contact.deleted_at is None:
        return contact
    if contact.deleted_at <= now - RETENTION_PERIOD:
        raise NotFoundError(f"Contact id={contact.id} is past its retention period")
    lock_contact_address(session, contact.workspace_id, contact.email)
    mark_counted_rows(session, [contact.id], is_contact_live=True)
    email_owner = find_matching_contact(session, contact.workspace_id, contact.email, phone=None)
    if email_owner is not None:
        session.refresh(email_owner, with_for_update=True)
        merge_into_contact(session, contact, email_owner, now)
        return email_owner
    contact.deleted_at = None
    invalidate_topics(session, contact.workspace_id, *Topic)
    return contact


def restore_deleted_contacts(
    session: Session, workspace_id: UUID, deleted_at: datetime | None, now: datetime
) -> int:
    """Restore the contacts deleted at deleted_at, or all if it is None. Return their count."""
    condition = match_restorable_contacts(workspace_id, now)
    if deleted_at is not None:
        condition &= Contact.deleted_at == deleted_at
    # One statement restores the contacts that cannot collide. The few others go one at a time.
    restored_ids = session.scalars(
        update(Contact)
        .where(match_locked_contacts(condition, _match_unshared_email(workspace_id)))
        .values(deleted_at=None)
        .returning(Contact.id)
    ).all()
    mark_counted_rows(session, restored_ids, is_contact_live=True)
    remaining_contacts = session.scalars(
        select(Contact).where(condition).order_by(Contact.deleted_at.desc()).with_for_update()
    ).all()
    for contact in remaining_contacts:
        restore_deleted_contact(session, contact, now)
    invalidate_topics(session, workspace_id, *Topic)
    return len(restored_ids) + len(remaining_contacts)


def _match_unshared_email(workspace_id: UUID) -> ColumnElement[bool]:
    """Match a deleted contact if no other contact, live or deleted, has its email."""
    other = aliased(Contact)
    emails = select(other.email).where(other.workspace_id == workspace_id)
    live_match = emails.where(other.deleted_at.is_(None), other.email == Contact.email)
    repeated_deleted_emails = (
        emails.where(other.deleted_at.is_not(None))
        .group_by(other.email)
        .having(func.count(other.email) > 1)
    )
    return Contact.email.is_(None) | (
        ~live_match.exists() & Contact.email.not_in(repeated_deleted_emails)
    )
