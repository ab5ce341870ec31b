from collections.abc import Mapping, Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from larkline.contacts.matching import find_matching_contact
from larkline.contacts.records import update_derived_columns
from larkline.custom_fields.values import parse_custom_value
from larkline.events.recording import record_events
from larkline.forms.answers import Answers, format_answer
from larkline.forms.fields import FormField, parse_fields
from larkline.models.contacts import Contact
from larkline.models.custom_fields import CustomField
from larkline.models.events import EventType
from larkline.models.forms import Form, FormEntry
from larkline.row_counts.contact_locks import select_contact_liveness


def submit_form(
    session: Session,
    form: Form,
    contact: Contact,
    answers: Answers,
    now: datetime,
    *,
    source: str = "",
    utm: Mapping[str, str] | None = None,
) -> FormEntry:
    """Store answers, which validate_answers returned, and fill the blank fields of contact."""
    liveness = session.execute(select_contact_liveness([contact.id])).one()
    entry = FormEntry(
        workspace_id=form.workspace_id,
        form_id=form.id,
        contact_id=contact.id,
        is_contact_live=liveness.is_contact_live,
        fields=form.fields,
        answers=answers,
        source=source,
        utm=dict(utm or {}),
        created_at=now,
    )
    session.add(entry)
    fields = parse_fields(form)
    _fill_contact_fields(session, contact, get_contact_values(fields, answers))
    _fill_custom_values(session, contact, fields, answers)
    session.flush()
    record_events(
        session,
        form.workspace_id,
        [contact.id],
        EventType.FORM_SUBMITTED,
        now,
        subject_id=entry.id,
        data={"form_id": form.id, "name": form.name},
    )
    return entry


def get_contact_values(fields: Sequence[FormField], answers: Answers) -> dict[str, str]:
    """Return the mapped answers by Contact attribute, as match_or_create_contact takes them."""
    return {
        field.contact_field.value: format_answer(answers[field.key])
        for field in fields
        if field.contact_field and field.key in answers
    }


def _fill_contact_fields(session: Session, contact: Contact, values: dict[str, str]) -> None:
    for attribute, value in values.items():
        if getattr(contact, attribute):
            continue
        if attribute == "email" and find_matching_contact(
            session, contact.workspace_id, value, None
        ):
            continue
        setattr(contact, attribute, value)
    update_derived_columns(session, contact)


def _fill_custom_values(
    session: Session, contact: Contact, fields: Sequence[FormField], answers: Answers
) -> None:
    for field in fields:
        if field.custom_field_id is None or field.key not in answers:
            continue
        # None if the custom field was deleted after the form was saved.
        custom_field = session.get(CustomField, field.custom_field_id)
        if custom_field is None:
            continue
        value = parse_custom_value(custom_field, format_answer(answers[field.key]))
        if value is not None:
            contact.custom_values = {str(custom_field.id): value} | contact.custom_values
