"""SQL for the rule fields that are true or false of a contact, and so take only is and is_not."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import SQLColumnExpression, exists, true
from sqlalchemy.orm import Session

from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.contacts import Contact
from larkline.models.forms import FormEntry
from larkline.models.payments import Payment, PaymentStatus
from larkline.models.tags import ContactTag
from larkline.segments.comparisons import Condition
from larkline.segments.rules import RuleValue
from larkline.segments.values import parse_texts
from larkline.tags.names import find_tags

CONFIRMED_STATUSES = [
    AppointmentStatus.BOOKED,
    AppointmentStatus.COMPLETED,
    AppointmentStatus.NO_SHOW,
]


def match_any_tag(session: Session, workspace_id: UUID, names: Iterable[str]) -> Condition:
    # With literal ids the planner knows each tag's size. A join on the name hides it.
    tag_ids = [tag.id for tag in find_tags(session, workspace_id, names)]
    return (
        exists()
        .where(ContactTag.contact_id == Contact.id, ContactTag.tag_id.in_(tag_ids))
        .correlate(Contact)
    )


def match_booking(booking_type_ids: RuleValue) -> Condition:
    return (
        exists()
        .where(
            Appointment.contact_id == Contact.id,
            Appointment.status.in_(CONFIRMED_STATUSES),
            _match_optional_ids(Appointment.booking_type_id, booking_type_ids),
        )
        .correlate(Contact)
    )


def match_payment() -> Condition:
    return (
        exists()
        .where(Payment.contact_id == Contact.id, Payment.status == PaymentStatus.SUCCEEDED)
        .correlate(Contact)
    )


def match_form_entry(form_ids: RuleValue) -> Condition:
    return (
        exists()
        .where(FormEntry.contact_id == Contact.id, _match_optional_ids(FormEntry.form_id, form_ids))
        .correlate(Contact)
    )


def _match_optional_ids(column: SQLColumnExpression[UUID], ids: RuleValue) -> Condition:
    if ids in (None, []):
        return true()
    return column.in_([UUID(text) for text in parse_texts(ids)])
