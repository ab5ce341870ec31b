from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.workspaces import build_auth_headers, create_workspace, get_owner


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace)


def post_note(client, contact, **overrides):
    return client.post(f"/contacts/{contact.id}/notes", json={"body": "Likes mornings"} | overrides)


def list_timeline_notes(client, contact):
    events = client.get(f"/contacts/{contact.id}/timeline?types=note_added").json()["items"]
    return [event["note"] for event in events]


def test_note_appears_in_timeline_with_its_author(client, contact):
    post_note(client, contact)

    [note] = list_timeline_notes(client, contact)
    assert (note["body"], note["authorName"]) == ("Likes mornings", "Maya Ellison")


def test_repeated_note_is_stored_once(client, contact):
    note_id = str(uuid4())
    post_note(client, contact, id=note_id)

    post_note(client, contact, id=note_id)

    assert len(list_timeline_notes(client, contact)) == 1


def test_offline_note_keeps_the_device_time(client, contact):
    written_at = NOW - timedelta(hours=3)

    response = post_note(client, contact, createdAt=written_at.isoformat())

    assert datetime.fromisoformat(response.json()["createdAt"]) == written_at


def test_blank_note_is_rejected(client, contact):
    assert post_note(client, contact, body=" \n").status_code == 422


def test_edit_changes_the_timeline(client, contact):
    note_id = post_note(client, contact).json()["id"]

    client.patch(f"/notes/{note_id}", json={"body": "Likes evenings"})

    assert list_timeline_notes(client, contact)[0]["body"] == "Likes evenings"


def test_delete_removes_the_timeline_event(client, contact):
    note_id = post_note(client, contact).json()["id"]

    client.delete(f"/notes/{note_id}")

    assert list_timeline_notes(client, contact) == []


def test_another_workspace_cannot_delete_a_note(client, session, contact):
    note_id = post_note(client, contact).json()["id"]
    other_workspace = create_workspace(session)
    headers = build_auth_headers(session, get_owner(session, other_workspace), other_workspace)

    assert client.delete(f"/notes/{note_id}", headers=headers).status_code == 404
