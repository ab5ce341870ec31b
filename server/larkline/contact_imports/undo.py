from datetime import datetime

from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import Session

from larkline.automations.stopping import cancel_import_runs
from larkline.contact_imports.batch_writer import lock_workspace_imports
from larkline.contact_imports.course_access import revoke_imported_courses
from larkline.contact_imports.tags import remove_imported_tags
from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.bookings import Appointment
from larkline.models.contact_imports import ContactImport, ImportStatus
from larkline.models.contacts import Contact
from larkline.models.events import Event
from larkline.models.messaging import Message
from larkline.models.payments import Payment
from larkline.models.tags import ContactTag


def request_undo(contact_import: ContactImport) -> None:
    if contact_import.status in (ImportStatus.DRAFT, ImportStatus.RUNNING):
        raise ConflictError(
            "import_not_finished",
            f"ContactImport id={contact_import.id} has status={contact_import.status}",
        )
    if contact_import.status != ImportStatus.UNDONE:
        contact_import.status = ImportStatus.UNDOING


def undo_import(session: Session, contact_import: ContactImport, now: datetime) -> None:
    """Remove the tags that the import added, and its contacts that have had no activity since.

    Opt-outs stay, and so do the values and notes that it gave to other contacts.
    """
    lock_workspace_imports(session, contact_import.workspace_id)
    cancel_import_runs(session, contact_import, now)
    revoke_imported_courses(session, contact_import, now)
    remove_imported_tags(session, contact_import)
    contact_import.removed_count = _delete_inactive_contacts(session, contact_import)
    contact_import.status = ImportStatus.UNDONE
    invalidate_topics(session, contact_import.workspace_id, Topic.CONTACTS, Topic.TIMELINE)


def _delete_inactive_contacts(session: Session, contact_import: ContactImport) -> int:
    is_other_event = Event.data["import_id"].astext.is_distinct_from(str(contact_import.id))
    deleted = (
        delete(Contact)
        .where(
            Contact.workspace_id == contact_import.workspace_id,
            Contact.import_id == contact_import.id,
            Contact.updated_at <= contact_import.started_at,
            Contact.last_activity_at <= contact_import.started_at,
            ~exists().where(Event.contact_id == Contact.id, is_other_event),
            # A later import's tag, a hold, an open checkout and a queued message have no event.
            ~exists().where(ContactTag.contact_id == Contact.id),
            ~exists().where(Appointment.contact_id == Contact.id),
            ~exists().where(Payment.contact_id == Contact.id),
            ~exists().where(Message.contact_id == Contact.id),
        )
        .returning(Contact.id)
        .cte()
    )
    return session.scalars(select(func.count()).select_from(deleted)).one()
