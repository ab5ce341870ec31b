from datetime import date
from uuid import uuid4

import pytest

from tests.clock import NOW
from tests.factories.contact_imports import (
    create_draft,
    import_file,
    load_contacts,
    load_only_contact,
    run_draft,
    start_import,
)
from tests.factories.workspaces import build_auth_headers, create_workspace, get_owner

AMBIGUOUS_DATES = "Email,Created\nann@example.com,01/02/2024\n"
STAGES = "Email,Status\na@example.com,Client\nb@example.com,Client\nc@example.com,Maybe\n"


def map_column(client, draft, column_index, **mapping):
    return client.put(f"/contact-imports/{draft['id']}/columns/{column_index}", json=mapping)


def test_ambiguous_date_order_must_be_given(client):
    response = start_import(client, create_draft(client, AMBIGUOUS_DATES))

    assert response.json()["fields"] == {"dateOrder": "import_date_order_required"}


@pytest.mark.parametrize(
    ("date_order", "expected"), [("day_first", date(2024, 2, 1)), ("month_first", date(2024, 1, 2))]
)
def test_given_date_order_is_applied(client, session, date_order, expected):
    import_file(client, AMBIGUOUS_DATES, dateOrder=date_order)

    assert load_only_contact(session).created_at.date() == expected


def test_other_row_proves_date_order(client, session):
    import_file(client, AMBIGUOUS_DATES + "bo@example.com,25/02/2024\n")

    assert load_contacts(session)[0].created_at.date() == date(2024, 2, 1)


def test_future_creation_date_is_capped(client, session):
    import_file(client, "Email,Created\nann@example.com,2040-01-01\n")

    assert load_only_contact(session).created_at == NOW


def test_preview_counts_stage_values(client):
    assert create_draft(client, STAGES)["preview"]["stageValues"] == [
        {"value": "Client", "rowCount": 2, "stage": "customer"},
        {"value": "Maybe", "rowCount": 1, "stage": "new"},
    ]


def test_chosen_stage_replaces_proposed_one(client, session):
    import_file(client, STAGES, stageByValue={"Maybe": "qualified"})

    assert [contact.stage for contact in load_contacts(session)] == [
        "customer",
        "customer",
        "qualified",
    ]


def test_unmapped_column_is_dropped(client, session):
    draft = create_draft(client, "Email,Name\nann@example.com,Ann\n")
    map_column(client, draft, 1, target=None)

    run_draft(client, draft)

    assert load_only_contact(session).first_name == ""


def test_changing_column_updates_preview(client):
    draft = create_draft(client, "Email,Name\nann@example.com,Ann\n")

    response = map_column(client, draft, 0, target=None)

    assert response.json()["preview"]["rejectedCount"] == 1


def test_start_requires_identifier_column(client):
    draft = create_draft(client, "Email,Name\nann@example.com,Ann\n")
    map_column(client, draft, 0, target=None)

    assert start_import(client, draft).json()["code"] == "import_identifier_required"


def test_other_address_column_is_not_proposed(client):
    draft = create_draft(client, "Referred by,Email\nbo@example.com,ann@example.com\n")

    assert [column["target"] for column in draft["columns"]] == [None, "email"]


def test_mobile_column_precedes_work_phone(client, session):
    import_file(client, "Business Phone,Mobile Phone\n2025550100,2025550143\n")

    assert load_only_contact(session).phone == "+12025550143"


@pytest.mark.parametrize(
    ("field_type", "cell", "expected"),
    [
        ("text", "Yoga", "Yoga"),
        ("number", '"$1,200.50"', 1200.5),
        ("number", "0", 0),
        ("date", "5 Jan 1990", "1990-01-05"),
        ("choice", "GOLD", "Gold"),
    ],
)
def test_column_named_as_custom_field_fills_it(client, session, field_type, cell, expected):
    body = {"name": "Detail", "type": field_type, "options": ["Gold"]}
    field = client.post("/custom-fields", json=body).json()

    import_file(client, f"Email,detail\nann@example.com,{cell}\n")

    assert load_only_contact(session).custom_values == {field["id"]: expected}


def test_unknown_custom_field_is_not_found(client):
    response = map_column(client, create_draft(client, STAGES), 1, customFieldId=str(uuid4()))

    assert response.status_code == 404


def test_import_of_other_workspace_is_not_found(client, session):
    draft = create_draft(client, STAGES)
    other_workspace = create_workspace(session)
    headers = build_auth_headers(session, get_owner(session, other_workspace), other_workspace)

    assert client.get(f"/contact-imports/{draft['id']}", headers=headers).status_code == 404
