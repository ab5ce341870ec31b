from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session, selectinload

from larkline.automations.stopping import cancel_contact_runs, count_contact_runs
from larkline.bookings.cancellation import cancel_appointment
from larkline.bookings.locking import lock_calendar
from larkline.bookings.queries import select_upcoming_appointments
from larkline.contact_lifecycle.counted_rows import mark_counted_rows
from larkline.contact_lifecycle.schemas import ContactDeletionPreview
from larkline.core.id_arrays import match_ids
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.bookings import Appointment
from larkline.models.contacts import Contact
from larkline.row_counts.contact_locks import match_locked_contacts


def build_deletion_preview(
    session: Session, workspace_id: UUID, contact_ids: list[UUID], now: datetime
) -> ContactDeletionPreview:
    appointments = _list_future_appointments(session, workspace_id, contact_ids, now)
    return ContactDeletionPreview(
        contact_count=len(contact_ids),
        appointment_count=len(appointments),
        automation_run_count=count_contact_runs(session, contact_ids),
        refundable_minor=sum(_get_refundable_minor(appointment) for appointment in appointments),
    )


def soft_delete_contacts(
    session: Session, workspace_id: UUID, contact_ids: list[UUID], now: datetime, *, refund: bool
) -> None:
    """Set deleted_at on contact_ids and cancel their automation runs and future appointments."""
    cancel_contact_runs(session, workspace_id, contact_ids, now)
    lock_calendar(session, workspace_id, now)
    for appointment in _list_future_appointments(session, workspace_id, contact_ids, now):
        refund_minor = _get_refundable_minor(appointment) if refund else 0
        cancel_appointment(session, appointment, now, refund_minor=refund_minor)
    is_selected = match_locked_contacts(
        Contact.workspace_id == workspace_id, match_ids(Contact.id, contact_ids)
    )
    session.execute(update(Contact).where(is_selected).values(deleted_at=now))
    mark_counted_rows(session, contact_ids, is_contact_live=False)
    invalidate_topics(session, workspace_id, *Topic)


def _list_future_appointments(
    session: Session, workspace_id: UUID, contact_ids: list[UUID], now: datetime
) -> Sequence[Appointment]:
    return session.scalars(
        select_upcoming_appointments(workspace_id, now)
        .where(match_ids(Appointment.contact_id, contact_ids))
        .options(selectinload(Appointment.payment))
    ).all()


def _get_refundable_minor(appointment: Appointment) -> int:
    return appointment.payment.refundable_minor if appointment.payment else 0
