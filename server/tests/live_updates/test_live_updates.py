import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import select

from larkline.models.workspaces import Membership
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_session_token, create_workspace, get_owner


@pytest.fixture
def websocket(anonymous_client):
    with anonymous_client.websocket_connect("/live-updates") as websocket:
        yield websocket


@pytest.fixture
def subscribed_websocket(websocket, session, workspace):
    send_subscription(websocket, session, get_owner(session, workspace), workspace)
    websocket.receive_json()
    return websocket


def send_subscription(websocket, session, user, workspace):
    websocket.send_json(
        {"sessionToken": create_session_token(session, user), "workspaceId": str(workspace.id)}
    )


def test_commit_publishes_the_changed_topics(subscribed_websocket, session, workspace):
    create_contact(session, workspace)

    assert subscribed_websocket.receive_json() == {"topics": ["contacts", "timeline"]}


def test_subscription_of_a_non_member_is_closed(websocket, session, workspace):
    send_subscription(websocket, session, get_owner(session, create_workspace(session)), workspace)

    with pytest.raises(WebSocketDisconnect):
        websocket.receive_json()


def test_removing_the_member_closes_the_subscription(subscribed_websocket, session):
    session.delete(session.scalars(select(Membership)).one())
    session.commit()

    with pytest.raises(WebSocketDisconnect):
        subscribed_websocket.receive_json()


@pytest.mark.parametrize("frame", [{"text": "[]"}, {"text": "\x00"}, {"bytes": b"{}"}])
def test_malformed_subscription_is_closed(websocket, frame):
    websocket.send({"type": "websocket.receive", **frame})

    with pytest.raises(WebSocketDisconnect):
        websocket.receive_json()
