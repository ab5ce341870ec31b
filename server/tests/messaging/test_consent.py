import pytest

from larkline.contacts.opt_outs import add_opt_out, find_opt_out
from larkline.messaging.tasks import send_due_messages
from larkline.messaging.unsubscribe_links import build_unsubscribe_url
from larkline.models.contacts import OptOutCause
from larkline.models.messaging import MessagePriority
from tests.clock import NOW
from tests.factories.messaging import (
    CONTACT_NUMBER,
    connect_number,
    create_queued_email,
    create_queued_text,
)

MARKETING = MessagePriority.MARKETING
TRANSACTIONAL = MessagePriority.TRANSACTIONAL


@pytest.fixture
def unsubscribe_url(settings, workspace):
    return build_unsubscribe_url(settings, workspace.id, "ann@example.com")


@pytest.fixture
def marketing_email(runtime, session, workspace, outbox):
    workspace.postal_address = "214 Harbor Street"
    create_queued_email(session, workspace, priority=MARKETING, html_body="<body><p>Hi</p></body>")
    send_due_messages(runtime)
    return outbox.list_items()[0]


@pytest.mark.parametrize(
    ("priority", "expected"), [(MARKETING, "skipped"), (TRANSACTIONAL, "delivered")]
)
def test_email_opt_out_after_queueing_stops_only_marketing(
    runtime, session, workspace, priority, expected
):
    message = create_queued_email(session, workspace, priority=priority)
    add_opt_out(session, workspace.id, "email", message.address, OptOutCause.MANUAL, NOW)
    session.commit()

    send_due_messages(runtime)

    session.refresh(message)
    assert message.status == expected


@pytest.mark.parametrize(
    ("priority", "expected"), [(MARKETING, "skipped"), (TRANSACTIONAL, "failed")]
)
def test_sms_opt_out_stops_every_text(runtime, session, workspace, priority, expected):
    connect_number(session, workspace)
    add_opt_out(session, workspace.id, "sms", CONTACT_NUMBER, OptOutCause.STOP_KEYWORD, NOW)
    message = create_queued_text(session, workspace, priority=priority)

    send_due_messages(runtime)

    session.refresh(message)
    assert (message.status, message.error_code) == (expected, "opted_out")


def test_marketing_to_a_deleted_contact_is_skipped(runtime, session, workspace, contact):
    contact.deleted_at = NOW
    message = create_queued_email(session, workspace, contact_id=contact.id, priority=MARKETING)

    send_due_messages(runtime)

    session.refresh(message)
    assert message.status == "skipped"


def test_marketing_email_has_the_unsubscribe_link_in_both_bodies(marketing_email):
    url = marketing_email.headers["List-Unsubscribe"].strip("<>")

    assert url in marketing_email.body
    assert url in marketing_email.html_body


def test_marketing_email_has_the_one_click_header(marketing_email):
    assert marketing_email.headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_marketing_email_has_the_postal_address(marketing_email):
    assert "214 Harbor Street" in marketing_email.body


def test_one_click_post_opts_the_contact_out(anonymous_client, session, contact, unsubscribe_url):
    response = anonymous_client.post(
        unsubscribe_url, data={"List-Unsubscribe": "One-Click"}, follow_redirects=False
    )

    session.refresh(contact)
    assert (response.status_code, contact.email_opt_out) == (200, True)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_following_the_link_does_not_opt_out(
    anonymous_client, session, contact, unsubscribe_url, method
):
    response = anonymous_client.request(method, unsubscribe_url)

    session.refresh(contact)
    assert (response.status_code, contact.email_opt_out) == (200, False)


def test_link_works_without_a_contact(anonymous_client, session, workspace, unsubscribe_url):
    anonymous_client.post(unsubscribe_url)

    assert find_opt_out(session, workspace.id, "ann@example.com").cause == "unsubscribed"


def test_undo_removes_the_opt_out(anonymous_client, session, workspace, unsubscribe_url):
    anonymous_client.post(unsubscribe_url)

    anonymous_client.post(f"{unsubscribe_url}/undo")

    assert find_opt_out(session, workspace.id, "ann@example.com") is None


@pytest.mark.parametrize("token", ["abc", "é", "gAAAAA" + "A" * 120])
def test_invalid_token_is_not_found(anonymous_client, token):
    assert anonymous_client.post(f"/unsubscribe/{token}").status_code == 404
