from datetime import timedelta
from uuid import uuid4

import pytest

from dev.fake_mail import UNKNOWN_RECIPIENT
from dev.fake_sms import REFUSED_RECIPIENT
from larkline.messaging.tasks import send_due_messages
from larkline.models.messaging import Channel, MessagePriority
from tests.clock import NOW
from tests.factories.messaging import (
    CONTACT_NUMBER,
    connect_mailbox,
    connect_number,
    connect_social_account,
    create_inbound_message,
    create_queued_email,
)


def create_thread(session, contact, channel, **overrides):
    """Return the messages URL of a conversation that got a message an hour ago."""
    message = create_inbound_message(
        session, contact, channel, sent_at=NOW - timedelta(hours=1), **overrides
    )
    return f"/conversations/{message.conversation_id}/messages"


@pytest.fixture
def sms_url(session, workspace, contact):
    connect_number(session, workspace)
    return create_thread(session, contact, Channel.SMS)


@pytest.fixture
def email_url(session, workspace, contact):
    connect_mailbox(session, workspace)
    return create_thread(
        session, contact, Channel.EMAIL, subject="Question", provider_id="<1@example.com>"
    )


@pytest.fixture
def instagram_url(session, workspace, contact):
    contact.ig_id = "42"
    connect_social_account(session, workspace, "ig")
    return create_thread(session, contact, Channel.INSTAGRAM)


@pytest.fixture
def messenger_url(session, workspace, contact):
    contact.fb_id = "42"
    connect_social_account(session, workspace, "fb")
    return create_thread(session, contact, Channel.FACEBOOK)


@pytest.fixture
def failed_text(runtime, client, session, contact, sms_url):
    contact.phone = REFUSED_RECIPIENT
    session.commit()
    client.post(sms_url, json={"body": "Hi"})
    send_due_messages(runtime)
    return client.get(sms_url).json()["items"][0]


def test_reply_is_queued_with_its_author(client, sms_url):
    reply = client.post(sms_url, json={"body": "Hi"}).json()

    assert (reply["status"], reply["authorName"]) == ("queued", "Maya Ellison")


def test_worker_delivers_the_reply(runtime, client, sms_url):
    client.post(sms_url, json={"body": "Hi"})

    send_due_messages(runtime)

    assert client.get(sms_url).json()["items"][0]["status"] == "delivered"


def test_repeated_client_id_sends_once(runtime, client, sms_url, outbox):
    body = {"id": str(uuid4()), "body": "Hi"}
    client.post(sms_url, json=body)
    client.post(sms_url, json=body)

    send_due_messages(runtime)

    assert len(outbox.list_items()) == 1


def test_blank_reply_is_refused(client, sms_url):
    assert client.post(sms_url, json={"body": "  "}).status_code == 422


def test_reply_needs_a_connected_channel(client, session, contact):
    response = client.post(create_thread(session, contact, Channel.SMS), json={"body": "Hi"})

    assert response.json()["code"] == "channel_not_connected"


def test_text_to_an_opted_out_contact_is_refused(client, session, contact, sms_url):
    contact.sms_opt_out = True
    session.commit()

    assert client.post(sms_url, json={"body": "Hi"}).json()["code"] == "opted_out"


def test_text_needs_a_phone_number(client, session, contact, sms_url):
    contact.phone = None
    session.commit()

    assert client.post(sms_url, json={"body": "Hi"}).json()["code"] == "missing_address"


def test_email_opt_out_allows_a_personal_reply(client, session, contact, email_url):
    contact.email_opt_out = True
    session.commit()

    assert client.post(email_url, json={"body": "Hi"}).status_code == 201


def test_email_reply_continues_the_thread(runtime, client, email_url, outbox):
    client.post(email_url, json={"body": "Hi"})

    send_due_messages(runtime)

    [email] = outbox.list_items()
    assert (email.subject, email.headers["In-Reply-To"]) == ("Re: Question", "<1@example.com>")


def test_new_subject_starts_a_thread(runtime, client, email_url, outbox):
    client.post(email_url, json={"body": "Hi", "subject": "Spring group"})

    send_due_messages(runtime)

    [email] = outbox.list_items()
    assert (email.subject, email.headers.get("In-Reply-To")) == ("Spring group", None)


def test_instagram_reply_goes_to_the_scoped_id(runtime, client, instagram_url, outbox):
    client.post(instagram_url, json={"body": "Hi"})

    send_due_messages(runtime)

    assert [(item.channel, item.to) for item in outbox.list_items()] == [("ig", "42")]


def test_reply_window_closes_after_24_hours(client, instagram_url, clock):
    clock.advance_time(hours=23)

    assert client.post(instagram_url, json={"body": "Hi"}).json()["code"] == "reply_window_closed"


@pytest.mark.parametrize(("length", "expected_status"), [(1600, 201), (1601, 422)])
def test_text_limit_is_1600_characters(client, sms_url, length, expected_status):
    assert client.post(sms_url, json={"body": "é" * length}).status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(2000, 201), (2001, 422)])
def test_messenger_limit_is_2000_characters(client, messenger_url, length, expected_status):
    assert client.post(messenger_url, json={"body": "é" * length}).status_code == expected_status


def test_instagram_limit_counts_bytes(client, instagram_url):
    assert client.post(instagram_url, json={"body": "é" * 501}).json()["code"] == "message_too_long"


def test_refused_reply_shows_its_reason(failed_text):
    assert (failed_text["status"], failed_text["errorCode"]) == ("failed", "provider_refused")


def test_retry_uses_the_corrected_number(runtime, client, session, contact, failed_text, outbox):
    contact.phone = CONTACT_NUMBER
    session.commit()

    client.post(f"/messages/{failed_text['id']}/retry")
    send_due_messages(runtime)

    assert [item.to for item in outbox.list_items()] == [CONTACT_NUMBER]


def test_second_retry_request_is_refused(client, failed_text):
    client.post(f"/messages/{failed_text['id']}/retry")

    assert (
        client.post(f"/messages/{failed_text['id']}/retry").json()["code"]
        == "message_not_retryable"
    )


def test_failed_confirmation_is_retried_to_the_current_address(
    runtime, client, session, workspace, contact, outbox
):
    message = create_queued_email(
        session, workspace, contact_id=contact.id, recipient=UNKNOWN_RECIPIENT
    )
    send_due_messages(runtime)

    client.post(f"/messages/{message.id}/retry")
    send_due_messages(runtime)

    assert [item.to for item in outbox.list_items()] == [contact.email]


def test_failed_marketing_message_is_not_retryable(runtime, client, session, workspace, contact):
    message = create_queued_email(
        session,
        workspace,
        contact_id=contact.id,
        recipient=UNKNOWN_RECIPIENT,
        priority=MessagePriority.MARKETING,
    )
    send_due_messages(runtime)

    response = client.post(f"/messages/{message.id}/retry")

    assert response.json()["code"] == "message_not_retryable"
