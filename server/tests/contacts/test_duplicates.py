import pytest

from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace

IDENTITY = {
    "first_name": "Zoë",
    "last_name": "Lee",
    "email": "zoe@example.com",
    "phone": "+12025550143",
}


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({"email": " Zoe@Example.com"}, ["email"]),
        ({"phone": "(202) 555-0143"}, ["phone"]),
        ({"firstName": "zoe", "lastName": "LEE"}, ["name"]),
        ({"email": "zoe@example.com", "phone": "+12025550143"}, ["email"]),
        ({"firstName": "Zoë", "lastName": "Le"}, []),
        ({"firstName": "%", "lastName": "%"}, []),
        ({"firstName": "Zoë", "email": "zoe@", "phone": "(202"}, []),
    ],
)
def test_search_reports_the_matched_field(client, session, workspace, body, expected_fields):
    create_contact(session, workspace, **IDENTITY)

    matches = client.post("/contacts/duplicates", json=body).json()

    assert [match["matchedField"] for match in matches] == expected_fields


def test_contact_is_not_its_own_duplicate(client, session, workspace):
    contact = create_contact(session, workspace)
    body = {"email": contact.email, "excludedId": str(contact.id)}

    assert client.post("/contacts/duplicates", json=body).json() == []


def test_search_ignores_other_workspaces(client, session):
    contact = create_contact(session, create_workspace(session))

    assert client.post("/contacts/duplicates", json={"email": contact.email}).json() == []
