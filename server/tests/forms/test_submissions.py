import pytest
from sqlalchemy import select

from larkline.forms.submissions import submit_form
from larkline.models.events import Event, EventType
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.forms import build_field, create_form


def create_mapped_form(session, workspace, **field):
    return create_form(session, workspace, fields=[build_field(**field)])


@pytest.mark.parametrize(("last_name", "expected"), [(None, "Novak"), ("Lee", "Lee")])
def test_mapped_answer_fills_only_blank_field(session, workspace, last_name, expected):
    form = create_mapped_form(session, workspace, contact_field="last_name")
    contact = create_contact(session, workspace, last_name=last_name)

    submit_form(session, form, contact, {"goal": "Novak"}, NOW)

    assert contact.last_name == expected


def test_email_of_other_contact_is_not_copied(session, workspace):
    form = create_mapped_form(session, workspace, type="email", contact_field="email")
    other_contact = create_contact(session, workspace)
    contact = create_contact(session, workspace, email=None, phone="+12025550143")

    submit_form(session, form, contact, {"goal": other_contact.email}, NOW)

    assert contact.email is None


def test_custom_field_keeps_first_answer(client, session, workspace):
    field_id = client.post("/custom-fields", json={"name": "Budget", "type": "number"}).json()["id"]
    form = create_mapped_form(session, workspace, custom_field_id=field_id)
    contact = create_contact(session, workspace)
    submit_form(session, form, contact, {"goal": "500"}, NOW)

    submit_form(session, form, contact, {"goal": "900"}, NOW)

    assert contact.custom_values == {field_id: 500}


def test_submission_records_event(session, workspace):
    form = create_form(session, workspace)

    entry = submit_form(session, form, create_contact(session, workspace), {"goal": "Launch"}, NOW)

    event = session.scalars(select(Event).where(Event.type == EventType.FORM_SUBMITTED)).one()
    assert (event.subject_id, event.data["form_id"]) == (entry.id, str(form.id))
