from datetime import datetime

import pytest

from larkline.models.events import EventType
from larkline.tags.names import find_tags
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace
from tests.queries import list_events


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, tags=["VIP"])


@pytest.fixture
def tag(session, workspace, contact):
    return find_tags(session, workspace.id, ["VIP"])[0]


def patch_tags(client, contact, **body):
    return client.patch(f"/contacts/{contact.id}/tags", json=body).json()


def get_tag_counts(client, **params):
    tags = client.get("/tags", params=params).json()["items"]
    return {tag["name"]: tag["contactCount"] for tag in tags}


def test_adding_a_present_tag_records_no_event(client, session, contact):
    patch_tags(client, contact, add=["vip"])

    assert len(list_events(session, EventType.TAG_ADDED)) == 1


def test_remove_ignores_case(client, contact):
    assert patch_tags(client, contact, remove=["vIp"])["tags"] == []


def test_tagging_does_not_advance_updated_at(client, contact, clock):
    clock.advance_time(hours=1)

    record = patch_tags(client, contact, add=["coach"])

    assert datetime.fromisoformat(record["updatedAt"]) == NOW


def test_count_excludes_deleted_contacts(client, session, workspace, contact):
    create_contact(session, workspace, tags=["vip"], deleted_at=NOW)

    assert get_tag_counts(client) == {"VIP": 1}


def test_list_excludes_other_workspaces(client, session):
    create_contact(session, create_workspace(session), tags=["vip"])

    assert get_tag_counts(client) == {}


def test_search_treats_wildcards_as_text(client, session, workspace):
    create_contact(session, workspace, tags=["50% off", "500 club"])

    assert get_tag_counts(client, search="50%") == {"50% off": 1}


def test_creating_an_existing_name_returns_that_tag(client, tag):
    assert client.post("/tags", json={"name": " vip "}).json()["id"] == str(tag.id)


def test_rename_applies_to_contacts(client, contact, tag):
    client.patch(f"/tags/{tag.id}", json={"name": "Inner circle"})

    assert client.get(f"/contacts/{contact.id}").json()["tags"] == ["Inner circle"]


def test_rename_to_a_used_name_is_a_field_error(client, tag):
    client.post("/tags", json={"name": "coach"})

    response = client.patch(f"/tags/{tag.id}", json={"name": "Coach"})

    assert response.json()["fields"] == {"name": "tag_name_taken"}


def test_delete_removes_the_tag_from_contacts(client, contact, tag):
    client.delete(f"/tags/{tag.id}")

    assert client.get(f"/contacts/{contact.id}").json()["tags"] == []
