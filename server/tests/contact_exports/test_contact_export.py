import csv
import io
from datetime import date, timedelta

import pytest
from sqlalchemy import delete

from larkline.contacts.opt_outs import add_opt_out
from larkline.models.contacts import Contact, OptOutCause, Stage
from tests.clock import NOW
from tests.factories.contact_imports import (
    get_counts,
    import_file,
)
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace


def export_contacts(client, **selection):
    response = client.post("/contact-exports", json=selection or {"filter": {}})
    return response.raise_for_status().content


def parse_rows(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


@pytest.fixture
def varied_contacts(client, session, workspace):
    field_types = {"Budget": "number", "Status": "text", "Mobile": "text"}
    field_ids = [
        client.post("/custom-fields", json={"name": name, "type": field_type}).json()["id"]
        for name, field_type in field_types.items()
    ]
    contact = create_contact(
        session,
        workspace,
        first_name="=Zoë|1",
        last_name='O"Neil, Jr',
        phone="+442079460958",
        stage=Stage.CUSTOMER,
        source="@podcast",
        follow_up_on=date(2027, 2, 1),
        tags=["Spring, 2026", "a;b", "vip"],
        custom_values=dict(zip(field_ids, [-1.25, "Paused", "iPhone"], strict=True)),
    )
    add_opt_out(session, workspace.id, "sms", contact.phone, OptOutCause.MANUAL, NOW)
    create_contact(
        session, workspace, email=None, ig_id="178414", created_at=NOW - timedelta(days=400)
    )


@pytest.mark.usefixtures("varied_contacts")
def test_export_imports_into_empty_workspace_unchanged(client, session):
    exported = export_contacts(client)
    session.execute(delete(Contact))
    session.commit()

    import_file(client, exported)

    assert parse_rows(export_contacts(client)) == parse_rows(exported)


@pytest.mark.usefixtures("varied_contacts")
def test_export_imports_into_same_workspace_without_duplicates(client):
    assert get_counts(import_file(client, export_contacts(client))) == (0, 2, 0)


@pytest.mark.parametrize("formula", ["=1+1", "+SUM(A1)", "-A1", "@SUM(A1)"])
def test_formula_is_exported_as_text(client, session, workspace, formula):
    create_contact(session, workspace, first_name=formula)

    assert parse_rows(export_contacts(client))[0]["First name"] == f"'{formula}"


def test_export_has_only_selected_live_contacts_of_workspace(client, session, workspace):
    create_contact(session, workspace)
    selected = create_contact(session, workspace)
    deleted = create_contact(session, workspace, deleted_at=NOW)
    foreign = create_contact(session, create_workspace(session))

    content = export_contacts(client, ids=[str(item.id) for item in (selected, deleted, foreign)])

    assert [row["Email"] for row in parse_rows(content)] == [selected.email]
