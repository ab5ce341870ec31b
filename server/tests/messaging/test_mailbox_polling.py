import pytest

from dev.fake_mail import REFUSED_PASSWORD
from dev.sample_files import draw_sample_image
from larkline.inbox.mailbox_polling import poll_mailboxes
from larkline.messaging.tasks import send_due_messages
from tests.factories.messaging import (
    MAILBOX_ADDRESS,
    build_delivery_report,
    build_mime_email,
    connect_mailbox,
    create_queued_email,
)


@pytest.fixture
def receive_emails(runtime, session, workspace):
    connect_mailbox(session, workspace)

    def add_and_poll(*emails):
        for email in emails:
            runtime.providers.mailbox_reader.add_email(MAILBOX_ADDRESS, str(email))
        poll_mailboxes(runtime)
        session.expire_all()

    return add_and_poll


@pytest.fixture
def sent_email(runtime, session, workspace, contact):
    message = create_queued_email(session, workspace, contact_id=contact.id)
    send_due_messages(runtime)
    session.refresh(message)
    return message


def test_unknown_sender_becomes_a_named_contact(receive_emails, list_inbox):
    receive_emails(build_mime_email())

    assert [item["contact"]["displayName"] for item in list_inbox()] == ["Ann Lee"]


def test_sender_is_matched_without_regard_to_case(receive_emails, contact, list_inbox):
    receive_emails(build_mime_email())

    assert list_inbox()[0]["contact"]["id"] == str(contact.id)


def test_duplicate_message_id_is_recorded_once(receive_emails, list_inbox):
    email = build_mime_email()

    receive_emails(email, email)

    assert list_inbox()[0]["unread"] == 1


def test_email_from_the_mailbox_itself_is_ignored(receive_emails, list_inbox):
    receive_emails(build_mime_email(headers={"From": MAILBOX_ADDRESS}))

    assert list_inbox() == []


def test_malformed_email_does_not_block_the_next(receive_emails, list_inbox):
    receive_emails('From: "\nMessage-ID: <[>\n\n', build_mime_email())

    assert len(list_inbox()) == 1


def test_corrupt_image_is_dropped_and_valid_image_is_kept(receive_emails, list_inbox):
    email = build_mime_email()
    email.add_attachment(draw_sample_image()[:50], "image", "png", filename="corrupt.png")
    email.add_attachment(draw_sample_image(), "image", "png", filename="valid.png")

    receive_emails(email)

    assert [item["fileName"] for item in list_inbox()[0]["lastMessage"]["attachments"]] == [
        "valid.png"
    ]


def test_bounce_fails_the_sent_email(receive_emails, sent_email):
    receive_emails(build_delivery_report(sent_email.provider_id, "5.2.2"))

    assert (sent_email.status, sent_email.error_code) == ("failed", "undelivered")


@pytest.mark.parametrize(
    ("status", "expected"), [("5.1.1", True), ("5.2.2", False), ("5.1.8", False)]
)
def test_only_a_hard_bounce_suppresses_the_address(
    receive_emails, sent_email, contact, status, expected
):
    receive_emails(build_delivery_report(sent_email.provider_id, status))

    assert contact.email_opt_out is expected


def test_bounce_of_an_unknown_email_suppresses_nothing(receive_emails, contact):
    receive_emails(build_delivery_report("<other@example.com>", "5.1.1"))

    assert not contact.email_opt_out


def test_failed_login_is_shown_on_the_channel(runtime, client, session, workspace):
    connect_mailbox(session, workspace, REFUSED_PASSWORD)

    poll_mailboxes(runtime)

    assert client.get("/channels/email").json()["lastErrorCode"] == "imap_login_failed"
