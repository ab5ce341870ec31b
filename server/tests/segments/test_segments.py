from uuid import uuid4

import pytest

from larkline.tags.names import find_tags
from tests.factories.contacts import create_contact
from tests.factories.segments import build_rule, list_first_names, post_segment
from tests.factories.workspaces import build_auth_headers, create_workspace, get_owner

COACH_RULE = build_rule("tag", "is", "coach")


@pytest.fixture
def segment_id(client, session, workspace):
    create_contact(session, workspace, tags=["coach"])
    create_contact(session, workspace, first_name="Bob")
    return post_segment(client, COACH_RULE).json()["id"]


@pytest.fixture
def tag_url(session, workspace, segment_id):
    return f"/tags/{find_tags(session, workspace.id, ['coach'])[0].id}"


def test_name_is_optional_on_create(client):
    response = client.post("/segments", json={"match": "all", "rules": [COACH_RULE]})

    assert response.json()["name"] == "Untitled segment"


def test_count_is_number_of_tagged_contacts(client, session, workspace):
    for tags in [["coach"], ["coach"], ["coach"], [], []]:
        create_contact(session, workspace, tags=tags)

    response = client.post("/segments/count", json={"match": "all", "rules": [COACH_RULE]})

    assert response.json() == {"count": 3}


def test_segment_includes_contact_that_matches_later(client, session, workspace, segment_id):
    create_contact(session, workspace, first_name="Cleo", tags=["coach"])

    assert list_first_names(client, segmentId=segment_id, sort="name") == ["Ann", "Cleo"]


def test_segment_keeps_contacts_after_tag_rename(client, segment_id, tag_url):
    client.patch(tag_url, json={"name": "mentor"}).raise_for_status()

    assert list_first_names(client, segmentId=segment_id) == ["Ann"]


def test_rule_shows_new_name_after_tag_rename(client, segment_id, tag_url):
    client.patch(tag_url, json={"name": "mentor"}).raise_for_status()

    assert client.get(f"/segments/{segment_id}").json()["rules"][0]["value"] == "mentor"


def test_segment_matches_nobody_after_tag_deletion(client, segment_id, tag_url):
    client.delete(tag_url).raise_for_status()

    assert list_first_names(client, segmentId=segment_id) == []


def test_update_replaces_rules(client, segment_id):
    body = {"name": "Others", "rules": [build_rule("tag", "is_not", "coach")]}

    client.put(f"/segments/{segment_id}", json=body)

    assert list_first_names(client, segmentId=segment_id) == ["Bob"]


def test_delete_removes_segment(client, segment_id):
    client.delete(f"/segments/{segment_id}")

    assert client.get("/segments").json()["items"] == []


def test_repeated_create_stores_one_segment(client):
    client_id = str(uuid4())
    post_segment(client, COACH_RULE, id=client_id)

    post_segment(client, COACH_RULE, id=client_id)

    assert [item["id"] for item in client.get("/segments").json()["items"]] == [client_id]


def test_create_refuses_invalid_rule(client):
    assert post_segment(client, build_rule("stage", "is", "won")).json()["code"] == "invalid_rule"


@pytest.mark.parametrize("url", ["/segments/{}", "/contacts?segmentId={}"])
def test_other_workspace_cannot_use_segment(client, session, segment_id, url):
    other_workspace = create_workspace(session)
    headers = build_auth_headers(session, get_owner(session, other_workspace), other_workspace)

    assert client.get(url.format(segment_id), headers=headers).status_code == 404
