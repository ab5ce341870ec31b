import csv
import io
from uuid import uuid4

import pytest

from larkline.forms.submissions import submit_form
from tests.clock import NOW
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.forms import build_field, create_form
from tests.factories.workspaces import create_workspace


@pytest.fixture
def answered_form(session, workspace):
    form = create_form(session, workspace)
    contact = create_contact(session, workspace, email="ann@example.com")
    submit_form(session, form, contact, {"goal": "=Launch"}, NOW, utm={"utm_source": "podcast"})
    session.commit()
    return form


def replace_fields(client, form, *fields):
    client.put(f"/forms/{form.id}", json={"name": form.name, "fields": fields}).raise_for_status()


def test_repeated_create_returns_same_form(client):
    body = {"id": str(uuid4()), "name": "Intake", "fields": [build_field()]}
    client.post("/forms", json=body)

    client.post("/forms", json=body)

    assert [form["id"] for form in client.get("/forms").json()["items"]] == [body["id"]]


@pytest.mark.parametrize(
    "fields",
    [
        [],
        [build_field(), build_field()],
        [build_field(label=" ")],
        [build_field(type="choice")],
        [build_field(type="choice", options=["Yes", "Yes"])],
        [build_field(type="checkbox", contactField="email")],
    ],
)
def test_invalid_fields_are_refused(client, fields):
    assert client.post("/forms", json={"name": "Intake", "fields": fields}).status_code == 422


def test_unknown_custom_field_is_not_found(client):
    fields = [build_field(customFieldId=str(uuid4()))]

    assert client.post("/forms", json={"name": "Intake", "fields": fields}).status_code == 404


def test_form_can_be_saved_after_its_custom_field_is_deleted(client, session, workspace):
    form = create_form(session, workspace, fields=[build_field(custom_field_id=str(uuid4()))])

    response = client.put(f"/forms/{form.id}", json=client.get(f"/forms/{form.id}").json())

    assert response.status_code == 200


@pytest.mark.parametrize("suffix", ["", "/entries", "/entries.csv"])
def test_form_of_other_workspace_is_not_found(client, session, suffix):
    form = create_form(session, create_workspace(session))

    assert client.get(f"/forms/{form.id}{suffix}").status_code == 404


def test_delete_detaches_form_from_booking_types(client, session, workspace):
    form = create_form(session, workspace)
    booking_type = create_booking_type(session, workspace, form_id=form.id)

    client.delete(f"/forms/{form.id}")

    session.refresh(booking_type)
    assert booking_type.form_id is None


def test_editing_form_does_not_change_old_answers(client, answered_form):
    replace_fields(client, answered_form, build_field(label="Another question"))

    (entry,) = client.get(f"/forms/{answered_form.id}/entries").json()["items"]
    assert entry["answers"] == [{"label": "What is your goal?", "value": "=Launch"}]


def test_entry_has_its_answers_by_field_key(client, answered_form):
    (entry,) = client.get(f"/forms/{answered_form.id}/entries").json()["items"]

    assert entry["answersByKey"] == {"goal": "=Launch"}


def test_entry_count_ignores_deleted_contacts(client, session, workspace, answered_form):
    deleted_contact = create_contact(session, workspace, deleted_at=NOW)
    submit_form(session, answered_form, deleted_contact, {"goal": "Rest"}, NOW)
    session.commit()

    assert client.get(f"/forms/{answered_form.id}").json()["entryCount"] == 1


def test_export_keeps_answers_to_removed_questions(client, answered_form):
    replace_fields(client, answered_form, build_field(key="budget", label="Budget"))

    content = client.get(f"/forms/{answered_form.id}/entries.csv").content.decode("utf-8-sig")

    (row,) = csv.DictReader(io.StringIO(content))
    assert {header: cell for header, cell in row.items() if cell} == {
        "Submitted": "2027-01-11 09:00",
        "Contact": "Ann",
        "Contact email": "ann@example.com",
        "What is your goal?": "'=Launch",
        "utm_source": "podcast",
    }
