import json

import pytest
from sqlalchemy import select

from dev.fake_social import VERIFY_TOKEN, sign_social_webhook
from larkline.inbox.pending_social import import_social_messages
from larkline.messaging.outbox import queue_message
from larkline.models.messaging import Channel, Message, MessagePriority
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.messaging import SOCIAL_ACCOUNT_ID, connect_social_account, lease_next_batch


def build_event(age_seconds=0, **message):
    participants = [{"id": "42"}, {"id": SOCIAL_ACCOUNT_ID}]
    sender, recipient = reversed(participants) if message.get("is_echo") else participants
    return {
        "sender": sender,
        "recipient": recipient,
        "timestamp": int(NOW.timestamp() - age_seconds) * 1000,
        "message": {"mid": "m_1", "text": "Hello"} | message,
    }


@pytest.fixture
def receive_events(runtime, anonymous_client, session, workspace):
    connect_social_account(session, workspace, "ig")

    def call_webhook(*events, account_id=SOCIAL_ACCOUNT_ID):
        entries = [{"id": account_id, "messaging": [event]} for event in events]
        body = json.dumps({"object": "instagram", "entry": entries}).encode()
        headers = {
            "Content-Type": "application/json",
            "X-Hub-Signature-256": sign_social_webhook(body),
        }
        anonymous_client.post("/webhooks/social", content=body, headers=headers).raise_for_status()
        import_social_messages(runtime)

    return call_webhook


def test_verification_returns_the_challenge(anonymous_client):
    query = {"hub.verify_token": VERIFY_TOKEN, "hub.challenge": "1158201444"}

    assert anonymous_client.get("/webhooks/social", params=query).text == "1158201444"


def test_verification_with_a_wrong_token_is_refused(anonymous_client):
    query = {"hub.verify_token": "wrong", "hub.challenge": "1"}

    assert anonymous_client.get("/webhooks/social", params=query).status_code == 401


def test_unsigned_notification_is_refused(anonymous_client):
    assert (
        anonymous_client.post("/webhooks/social", json={"object": "page", "entry": []}).status_code
        == 401
    )


def test_unknown_sender_becomes_a_named_contact(receive_events, list_inbox):
    receive_events(build_event())

    assert [item["contact"]["displayName"] for item in list_inbox()] == ["Robin Vale"]


def test_unstorable_characters_are_dropped_from_the_text(receive_events, session):
    receive_events(build_event(text="He\x00llo\ud83d"))

    assert session.scalars(select(Message.body)).all() == ["Hello"]


def test_sender_is_matched_by_instagram_handle(receive_events, session, workspace, list_inbox):
    contact = create_contact(session, workspace, ig_handle="User42")

    receive_events(build_event())

    assert list_inbox()[0]["contact"]["id"] == str(contact.id)


def test_duplicate_mid_is_recorded_once(receive_events, list_inbox):
    receive_events(build_event(), build_event())

    assert list_inbox()[0]["unread"] == 1


def test_late_event_does_not_replace_the_preview(receive_events, list_inbox):
    receive_events(build_event(text="Second"))

    receive_events(build_event(age_seconds=60, mid="m_0", text="First"))

    assert list_inbox()[0]["lastMessage"]["body"] == "Second"


def test_event_of_an_unknown_account_is_ignored(receive_events, list_inbox):
    receive_events(build_event(), account_id="other")

    assert list_inbox() == []


def test_image_is_served_from_a_signed_url(receive_events, anonymous_client, list_inbox):
    receive_events(
        build_event(attachments=[{"type": "image", "payload": {"url": "https://example.com/1"}}])
    )

    [attachment] = list_inbox()[0]["lastMessage"]["attachments"]
    assert anonymous_client.get(attachment["url"]).headers["Content-Type"] == "image/webp"


def test_echo_from_the_instagram_app_is_a_read_outbound_message(receive_events, list_inbox):
    receive_events(build_event(is_echo=True))

    [conversation] = list_inbox()
    assert (conversation["lastMessage"]["direction"], conversation["unread"]) == ("out", 0)


def test_echo_before_the_send_response_adds_no_message(receive_events, session, workspace):
    reply = Message(
        workspace_id=workspace.id, channel=Channel.INSTAGRAM, address="42", body="Hello"
    )
    queue_message(session, reply, NOW)
    lease_next_batch(session, MessagePriority.TRANSACTIONAL)
    session.commit()

    receive_events(build_event(is_echo=True))

    assert session.query(Message).count() == 1
