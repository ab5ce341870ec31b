from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import select, update

from larkline.models.messaging import Conversation
from larkline.models.workspaces import Role
from tests.factories.contacts import create_contact
from tests.factories.messaging import create_inbound_message
from tests.factories.team import create_membership, create_team_invitation, create_user_client
from tests.factories.workspaces import create_session_token, create_workspace


@pytest.fixture
def assistant(session, workspace):
    return create_membership(session, workspace)


@pytest.fixture
def assistant_client(app, session, assistant):
    return create_user_client(app, session, assistant)


def test_removal_refuses_the_next_request(client, assistant, assistant_client):
    client.delete(f"/workspace/memberships/{assistant.id}")

    assert assistant_client.get("/contacts").json()["code"] == "not_a_member"


def test_removal_closes_the_websocket(client, anonymous_client, session, assistant):
    token = create_session_token(session, assistant.user)
    with anonymous_client.websocket_connect("/live-updates") as websocket:
        websocket.send_json({"sessionToken": token, "workspaceId": str(assistant.workspace_id)})
        websocket.receive_json()

        client.delete(f"/workspace/memberships/{assistant.id}")

        with pytest.raises(WebSocketDisconnect):
            websocket.receive_json()


def test_removal_unassigns_conversations(client, session, workspace, assistant):
    create_inbound_message(session, create_contact(session, workspace))
    session.execute(update(Conversation).values(assignee_id=assistant.id))
    session.commit()

    client.delete(f"/workspace/memberships/{assistant.id}")

    assert session.scalars(select(Conversation.assignee_id)).all() == [None]


def test_role_change_applies_to_the_next_request(client, assistant, assistant_client):
    client.patch(f"/workspace/memberships/{assistant.id}", json={"role": "owner"})

    assert assistant_client.get("/workspace").json()["role"] == "owner"


def test_team_member_can_leave(assistant_client):
    assistant_client.post("/workspace/leave")

    assert assistant_client.get("/workspaces").json()["items"] == []


def test_last_owner_cannot_leave(client, assistant):
    assert client.post("/workspace/leave").json()["code"] == "last_owner"


def test_invited_owner_does_not_count_as_an_owner(client, session, workspace):
    create_team_invitation(session, workspace, Role.OWNER)

    assert client.post("/workspace/leave").json()["code"] == "last_owner"


def test_last_owner_cannot_become_a_team_member(client):
    [owner] = client.get("/workspace/memberships").json()["items"]

    response = client.patch(f"/workspace/memberships/{owner['id']}", json={"role": "team"})

    assert response.json()["code"] == "last_owner"


def test_one_of_two_owners_leaving_concurrently_is_refused(app, client, session, workspace):
    other_client = create_user_client(
        app, session, create_membership(session, workspace, Role.OWNER)
    )

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda caller: caller.post("/workspace/leave"), [client, other_client]
        )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_membership_of_another_workspace_is_not_found(client, session):
    membership = create_membership(session, create_workspace(session))

    assert client.delete(f"/workspace/memberships/{membership.id}").status_code == 404


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/workspace/memberships", {"email": "new@example.com"}),
        ("POST", "/workspace/memberships/{id}/resend", None),
        ("PATCH", "/workspace/memberships/{id}", {"role": "owner"}),
        ("DELETE", "/workspace/memberships/{id}", None),
        ("POST", "/workspace/exports", None),
        ("GET", "/workspace/exports/latest", None),
        ("POST", "/workspace/exports/{id}/link", None),
        ("POST", "/workspace/deletion", {"confirmation": "Northlight Coaching"}),
    ],
)
def test_team_member_cannot_call_owner_routes(assistant, assistant_client, method, path, body):
    response = assistant_client.request(method, path.format(id=assistant.id), json=body)

    assert response.json()["code"] == "owner_only"
