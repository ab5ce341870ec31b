"""Creates and edits made by a user, which a device may have queued offline and may repeat."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy.orm import Session

from larkline.contacts.opt_outs import add_opt_out
from larkline.contacts.records import insert_contact, update_derived_columns
from larkline.contacts.schemas import ContactCreate, ContactUpdate
from larkline.contacts.stages import change_stage
from larkline.contacts.validation import build_column_values, require_identifier, reserve_email
from larkline.models.contacts import Contact, OptOutCause
from larkline.models.workspaces import Workspace
from larkline.tags.assignments import add_tags
from larkline.tags.names import get_or_create_tags

# JavaScript dates drop the microseconds of the version that an edit is based on.
DEVICE_CLOCK_RESOLUTION = timedelta(milliseconds=1)


def add_contact(
    session: Session, workspace: Workspace, body: ContactCreate, now: datetime
) -> Contact:
    values = build_column_values(session, workspace, body, stored_custom_values={})
    contact = Contact(id=body.id, workspace_id=workspace.id, **values)
    require_identifier(contact)
    reserve_email(session, workspace.id, contact.email)
    insert_contact(session, contact, now)
    # The device's time is the version, so that an edit queued behind the create is not older.
    contact.updated_at = contact.stage_changed_at = min(body.updated_at or now, now)
    add_tags(session, [contact.id], get_or_create_tags(session, workspace.id, body.tags), now)
    if body.email_opt_out and contact.email:
        add_opt_out(session, workspace.id, "email", contact.email, OptOutCause.MANUAL, now)
    if body.sms_opt_out and contact.phone:
        add_opt_out(session, workspace.id, "sms", contact.phone, OptOutCause.MANUAL, now)
    return contact


def apply_contact_update(
    session: Session, workspace: Workspace, contact: Contact, body: ContactUpdate, now: datetime
) -> bool:
    """Apply body unless contact has a newer version. Return whether contact now matches body."""
    values = build_column_values(session, workspace, body, contact.custom_values)
    changes = {name: value for name, value in values.items() if getattr(contact, name) != value}
    if not changes:
        return True
    edited_at = min(body.updated_at, now)
    changed_at = contact.updated_at
    if "stage" in changes:
        # A payment, an automation or a bulk change moves the stage without advancing updated_at.
        changed_at = max(changed_at, contact.stage_changed_at)
    if changed_at - edited_at >= DEVICE_CLOCK_RESOLUTION:
        return False
    _write_changes(session, contact, changes, now)
    if "stage" in changes:
        contact.stage_changed_at = edited_at
    contact.updated_at = max(edited_at, contact.updated_at)
    return True


def _write_changes(
    session: Session, contact: Contact, changes: dict[str, Any], now: datetime
) -> None:
    reserve_email(session, contact.workspace_id, changes.get("email"))
    if "stage" in changes:
        change_stage(session, contact.workspace_id, [contact.id], changes["stage"], now)
    for name, value in changes.items():
        setattr(contact, name, value)
    require_identifier(contact)
    update_derived_columns(session, contact)
