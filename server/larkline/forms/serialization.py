from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from larkline.contacts.summary import ContactSummary
from larkline.forms.answers import list_labeled_answers
from larkline.forms.fields import parse_fields
from larkline.forms.schemas import FormEntryResponse, FormResponse
from larkline.models.availability import BookingType
from larkline.models.forms import Form, FormEntry
from larkline.row_counts.queries import load_row_counts


def serialize_forms(session: Session, forms: Sequence[Form]) -> list[FormResponse]:
    form_ids = [form.id for form in forms]
    entry_counts = load_row_counts(session, FormEntry, form_ids)
    last_entry_at = (
        select(func.max(FormEntry.created_at))
        .where(FormEntry.form_id == Form.id, FormEntry.is_contact_live)
        .scalar_subquery()
    )
    last_entry_times = dict(
        session.execute(select(Form.id, last_entry_at).where(Form.id.in_(form_ids))).all()
    )
    booking_types = session.execute(
        select(BookingType.form_id, BookingType.name)
        .where(BookingType.form_id.in_(form_ids), BookingType.archived_at.is_(None))
        .order_by(BookingType.name)
    ).all()
    return [
        FormResponse(
            id=form.id,
            workspace_id=form.workspace_id,
            name=form.name,
            fields=parse_fields(form),
            entry_count=entry_counts[form.id],
            last_entry_at=last_entry_times[form.id],
            booking_type_names=[name for form_id, name in booking_types if form_id == form.id],
            created_at=form.created_at,
        )
        for form in forms
    ]


def serialize_entry(entry: FormEntry) -> FormEntryResponse:
    return FormEntryResponse(
        id=entry.id,
        form_id=entry.form_id,
        contact_id=entry.contact_id,
        contact=ContactSummary.model_validate(entry.contact),
        answers=list_labeled_answers(entry),
        answers_by_key=entry.answers,
        source=entry.source,
        utm=entry.utm,
        created_at=entry.created_at,
    )
