from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from larkline.models.events import EventType
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace
from tests.queries import list_events


def test_email_is_trimmed_and_lower_cased(client):
    response = client.post("/contacts", json={"email": " Ann@Example.COM "})

    assert response.json()["email"] == "ann@example.com"


def test_duplicate_email_is_a_field_error(client, session, workspace):
    create_contact(session, workspace, email="ann@example.com")

    response = client.post("/contacts", json={"email": " Ann@Example.COM "})

    assert (response.status_code, response.json()["fields"]) == (409, {"email": "duplicate_email"})


def test_plus_address_is_a_different_email(client, session, workspace):
    create_contact(session, workspace, email="ann@example.com")

    assert client.post("/contacts", json={"email": "ann+x@example.com"}).status_code == 201


def test_email_of_deleted_contact_is_available(client, session, workspace):
    create_contact(session, workspace, email="ann@example.com", deleted_at=NOW)

    assert client.post("/contacts", json={"email": "ann@example.com"}).status_code == 201


def test_email_of_another_workspace_is_available(client, session):
    create_contact(session, create_workspace(session), email="ann@example.com")

    assert client.post("/contacts", json={"email": "ann@example.com"}).status_code == 201


def test_parallel_creates_with_one_email_insert_one_contact(client):
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(client.post, "/contacts", json={"email": "ann@example.com"})
            for _ in range(4)
        ]

    assert sorted(future.result().status_code for future in futures) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"firstName": "Ann", "lastName": "Lee", "email": "ann@example.com"}, "Ann Lee"),
        ({"email": "ann@example.com", "phone": "+12025550143"}, "ann@example.com"),
        ({"phone": "(202) 555-0143"}, "+1 202-555-0143"),
        ({"igHandle": "@ann.lee"}, "ann.lee"),
    ],
)
def test_display_name_falls_back_to_an_identifier(client, body, expected):
    assert client.post("/contacts", json=body).json()["displayName"] == expected


def test_contact_without_identifier_is_rejected(client):
    response = client.post("/contacts", json={"firstName": "Ann", "email": " ", "igHandle": "@"})

    assert (response.status_code, response.json()["code"]) == (422, "identifier_required")


def test_national_phone_number_uses_workspace_country(client, session, workspace):
    workspace.country = "GB"
    session.commit()

    response = client.post("/contacts", json={"phone": "020 7946 0958"})

    assert response.json()["phone"] == "+442079460958"


def test_incomplete_phone_number_is_a_field_error(client):
    response = client.post("/contacts", json={"email": "ann@example.com", "phone": "555"})

    assert response.json()["fields"] == {"phone": "invalid_phone"}


def test_create_adds_each_tag_once(client):
    body = {"email": "ann@example.com", "tags": ["VIP", "vip", "coach"]}

    assert client.post("/contacts", json=body).json()["tags"] == ["coach", "VIP"]


def test_repeated_create_inserts_once(client, session):
    body = {"id": str(uuid4()), "email": "ann@example.com"}
    client.post("/contacts", json=body)

    response = client.post("/contacts", json=body)

    assert response.json()["id"] == body["id"]
    assert len(list_events(session, EventType.CONTACT_CREATED)) == 1


def test_contact_of_another_workspace_is_not_found(client, session):
    contact = create_contact(session, create_workspace(session))

    assert client.get(f"/contacts/{contact.id}").status_code == 404
