from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import true

from dev.fake_sms import INBOUND_TOKEN
from larkline.messaging.delivery_reports import build_report_url
from larkline.messaging.leases import requeue_failed_messages
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.messaging import (
    CONTACT_NUMBER,
    SENDING_NUMBER,
    connect_number,
    create_queued_text,
)

NOW_SECONDS = int(NOW.timestamp())


@pytest.fixture
def receive_text(anonymous_client, session, workspace):
    connect_number(session, workspace)

    def call_webhook(text, **overrides):
        defaults = {
            "token": INBOUND_TOKEN,
            "id": str(uuid4()),
            "sender": CONTACT_NUMBER.lstrip("+"),
            "recipient": SENDING_NUMBER,
            "body": text.encode().hex(),
            "time": NOW_SECONDS,
        }
        return anonymous_client.get("/webhooks/sms/inbound", params=defaults | overrides)

    return call_webhook


def test_unknown_sender_becomes_a_contact(receive_text, list_inbox):
    receive_text("Hello")

    assert [item["contact"]["phone"] for item in list_inbox()] == [CONTACT_NUMBER]


def test_wrong_token_is_refused(receive_text):
    assert receive_text("Hello", token="wrong").status_code == 401


def test_duplicate_text_is_recorded_once(receive_text, list_inbox):
    receive_text("Hello", id="1")
    receive_text("Hello", id="1")

    assert list_inbox()[0]["unread"] == 1


def test_ucs2_body_is_decoded(receive_text, list_inbox):
    receive_text("", body="Merci 🙏".encode("utf-16-be").hex(), coding=2)

    assert list_inbox()[0]["lastMessage"]["body"] == "Merci 🙏"


def test_shared_number_uses_an_existing_contact(
    receive_text, session, workspace, contact, list_inbox
):
    create_contact(session, workspace, phone=CONTACT_NUMBER)

    receive_text("Hello")

    assert list_inbox()[0]["contact"]["firstName"] == "Ann"


@pytest.mark.parametrize(
    "keyword", ["STOP", " stop ", "Stop.", "StopAll", "unsubscribe", "Cancel", "END", "quit"]
)
def test_stop_keyword_opts_out_every_contact_with_the_number(
    receive_text, session, workspace, contact, keyword
):
    other_contact = create_contact(session, workspace, phone=CONTACT_NUMBER)

    receive_text(keyword)

    session.expire_all()
    assert (contact.sms_opt_out, other_contact.sms_opt_out) == (True, True)


def test_stop_inside_a_sentence_does_not_opt_out(receive_text, session, contact):
    receive_text("Please stop by on Friday")

    session.refresh(contact)
    assert not contact.sms_opt_out


def test_stop_shows_as_unread(receive_text, list_inbox):
    receive_text("STOP")

    assert list_inbox()[0]["unread"] == 1


def test_start_reverses_stop(receive_text, session, contact):
    receive_text("STOP", time=NOW_SECONDS - 60)

    receive_text("start")

    session.refresh(contact)
    assert not contact.sms_opt_out


def test_delayed_start_does_not_reverse_a_later_stop(receive_text, session, contact):
    receive_text("STOP")

    receive_text("START", time=NOW_SECONDS - 60)

    session.refresh(contact)
    assert contact.sms_opt_out


@pytest.mark.parametrize(
    ("statuses", "expected"),
    [
        ([8, 1], "delivered"),
        ([1, 8], "delivered"),
        ([1, 2], "delivered"),
        ([2, 8], "failed"),
        ([16], "failed"),
    ],
)
def test_delivery_reports_only_advance_the_status(
    anonymous_client, settings, session, workspace, statuses, expected
):
    message = create_queued_text(session, workspace)

    for status in statuses:
        anonymous_client.get(build_report_url(settings, message), params={"status": status})

    session.refresh(message)
    assert message.status == expected


def test_report_from_before_a_retry_is_ignored(anonymous_client, settings, session, workspace):
    message = create_queued_text(session, workspace)
    old_url = build_report_url(settings, message)
    message.status = "failed"
    requeue_failed_messages(session, message.workspace_id, true(), NOW + timedelta(minutes=1))
    session.commit()

    anonymous_client.get(old_url, params={"status": 2})

    session.refresh(message)
    assert message.status == "queued"


def test_report_with_an_unsigned_id_is_refused(anonymous_client):
    assert anonymous_client.get(f"/webhooks/sms/reports/{uuid4()}/1?status=1").status_code == 404
