from datetime import timedelta

import pytest
from sqlalchemy import select

from larkline.messaging.conversations import merge_conversations
from larkline.models.messaging import Channel
from larkline.models.workspaces import Membership
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.messaging import (
    create_inbound_message,
    create_queued_email,
    create_queued_text,
)
from tests.factories.workspaces import create_workspace


@pytest.fixture
def conversation_url(session, contact):
    message = create_inbound_message(session, contact, sent_at=NOW - timedelta(hours=1))
    return f"/conversations/{message.conversation_id}"


def test_inbox_lists_the_latest_conversation_first(session, contact, conversation_url, list_inbox):
    create_inbound_message(session, contact, Channel.EMAIL)

    assert [item["channel"] for item in list_inbox()] == ["email", "sms"]


def test_preview_is_the_latest_message(session, contact, conversation_url, list_inbox):
    create_inbound_message(session, contact, body="Second")

    assert [item["lastMessage"]["body"] for item in list_inbox()] == ["Second"]


def test_channel_filter_excludes_other_channels(conversation_url, list_inbox):
    assert list_inbox(channel="email") == []


def test_automated_email_creates_no_conversation(session, workspace, contact, list_inbox):
    create_queued_email(session, workspace, contact_id=contact.id)

    assert list_inbox() == []


def test_automated_text_does_not_replace_the_preview(
    session, workspace, contact, conversation_url, list_inbox
):
    create_queued_text(session, workspace, contact_id=contact.id, body="Reminder")

    assert list_inbox()[0]["lastMessage"]["body"] == "Hello"


def test_thread_includes_automated_messages(client, session, workspace, contact, conversation_url):
    create_queued_text(session, workspace, contact_id=contact.id, body="Reminder")

    items = client.get(f"{conversation_url}/messages").json()["items"]

    assert [item["body"] for item in items] == ["Reminder", "Hello"]


def test_conversation_without_messages_is_not_listed(client, contact, list_inbox):
    client.post(
        "/conversations", json={"contactId": str(contact.id), "channel": "sms"}
    ).raise_for_status()

    assert list_inbox() == []


def test_opening_returns_the_existing_conversation(client, contact, conversation_url):
    response = client.post("/conversations", json={"contactId": str(contact.id), "channel": "sms"})

    assert conversation_url.endswith(response.json()["id"])


def test_unread_count_counts_conversations(client, session, contact, conversation_url):
    create_inbound_message(session, contact)

    assert client.get("/conversations/unread-count").json() == {"count": 1}


def test_read_conversation_leaves_the_unread_filter(client, conversation_url, list_inbox):
    client.patch(conversation_url, json={"isUnread": False})

    assert list_inbox(filter="unread") == []


def test_done_conversation_moves_to_the_done_filter(client, conversation_url, list_inbox):
    client.patch(conversation_url, json={"isDone": True})

    assert (len(list_inbox()), len(list_inbox(filter="done"))) == (0, 1)


def test_inbound_message_reopens_a_done_conversation(client, session, contact, conversation_url):
    client.patch(conversation_url, json={"isDone": True})

    create_inbound_message(session, contact)

    assert client.get(conversation_url).json()["isDone"] is False


def test_assigned_conversation_is_in_the_mine_filter(client, conversation_url, list_inbox):
    [assignee] = client.get("/conversations/assignees").json()["items"]

    client.patch(conversation_url, json={"assigneeId": assignee["id"]})

    assert [item["assignee"] for item in list_inbox(filter="mine")] == [assignee]


def test_member_of_another_workspace_cannot_be_assigned(client, session, conversation_url):
    membership_id = session.scalar(
        select(Membership.id).filter_by(workspace_id=create_workspace(session).id)
    )

    assert (
        client.patch(conversation_url, json={"assigneeId": str(membership_id)}).status_code == 404
    )


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("ann", 1), ("HELLO", 1), ("555-0143", 1), ("%", 0), ("he", 1), ("ll", 0)],
)
def test_search_matches_contact_or_text_of_done_conversations(
    client, conversation_url, list_inbox, search, expected_count
):
    client.patch(conversation_url, json={"isDone": True})

    assert len(list_inbox(search=search)) == expected_count


def test_conversation_of_a_deleted_contact_is_hidden(
    session, contact, conversation_url, list_inbox
):
    contact.deleted_at = NOW
    session.commit()

    assert list_inbox() == []


def test_conversation_of_another_workspace_is_not_found(client, session):
    message = create_inbound_message(session, create_contact(session, create_workspace(session)))

    assert client.get(f"/conversations/{message.conversation_id}/messages").status_code == 404


def test_merge_joins_conversations_of_the_same_channel(
    session, workspace, contact, conversation_url, list_inbox
):
    duplicate = create_contact(session, workspace)
    create_inbound_message(session, duplicate, body="From the duplicate")

    merge_conversations(session, duplicate, contact)
    session.commit()

    assert [(item["unread"], item["lastMessage"]["body"]) for item in list_inbox()] == [
        (2, "From the duplicate")
    ]
