from uuid import uuid4

import pytest

from larkline.contacts.opt_outs import add_opt_out
from larkline.models.contacts import OptOutCause
from larkline.models.messaging import Channel
from tests.clock import NOW
from tests.factories.campaigns import (
    create_campaign,
    create_started_campaign,
    run_campaign_jobs,
)
from tests.factories.contacts import create_contact
from tests.factories.messaging import CONTACT_NUMBER
from tests.factories.workspaces import create_workspace, get_owner


def post_campaign(client, **overrides):
    return client.post("/campaigns", json={"name": "Spring", "channel": "email"} | overrides)


def test_name_is_optional_on_create(client):
    response = client.post("/campaigns", json={"channel": "sms", "body": "Doors open"})

    assert response.json()["name"] == "Untitled campaign"


def test_repeated_create_returns_same_campaign(client):
    campaign_id = str(uuid4())
    post_campaign(client, id=campaign_id)

    post_campaign(client, id=campaign_id)

    assert [item["id"] for item in client.get("/campaigns").json()["items"]] == [campaign_id]


def test_email_body_is_sanitized_on_write(client):
    response = post_campaign(client, body="<p>Hi<script>alert(1)</script></p>")

    assert response.json()["body"] == "<p>Hi</p>"


def test_text_body_keeps_angle_brackets(client):
    assert post_campaign(client, channel="sms", body="a <b> c").json()["body"] == "a <b> c"


def test_text_body_over_1600_characters_is_rejected(client):
    response = post_campaign(client, channel="sms", body="a" * 1601)

    assert response.json()["fields"] == {"body": "message_too_long"}


def test_unknown_segment_is_not_found(client):
    assert post_campaign(client, segmentId=str(uuid4())).status_code == 404


def test_campaign_of_other_workspace_is_not_found(client, session):
    campaign = create_campaign(session, create_workspace(session))

    assert client.post(f"/campaigns/{campaign.id}/send").status_code == 404


def test_update_of_started_campaign_is_rejected(client, session, workspace, contact):
    campaign = create_started_campaign(session, workspace)

    assert client.put(f"/campaigns/{campaign.id}", json={"name": "New"}).status_code == 409


def test_delete_of_started_campaign_is_rejected(client, session, workspace, contact):
    campaign = create_started_campaign(session, workspace)

    assert client.delete(f"/campaigns/{campaign.id}").status_code == 409


def test_audience_counts_each_skip_reason(client, session, workspace):
    for phone in (CONTACT_NUMBER, CONTACT_NUMBER, "+12025550144", None):
        create_contact(session, workspace, phone=phone)
    add_opt_out(session, workspace.id, "sms", "+12025550144", OptOutCause.MANUAL, NOW)
    session.commit()

    audience = client.get("/campaign-audience", params={"channel": "sms"}).json()

    assert audience == {
        "recipientCount": 1,
        "optedOutCount": 1,
        "noAddressCount": 1,
        "duplicateAddressCount": 1,
    }


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({}, []),
        ({"subject": ""}, ["message_incomplete"]),
        ({"body": "Hi {frist_name}"}, ["unknown_merge_field"]),
        ({"is_for_all_contacts": False}, ["audience_missing"]),
    ],
)
def test_review_lists_problems(client, session, workspace, contact, overrides, expected):
    campaign = create_campaign(session, workspace, **overrides)

    assert client.get(f"/campaigns/{campaign.id}/review").json()["problems"] == expected


@pytest.mark.parametrize(
    ("channel", "expected"),
    [(Channel.EMAIL, "postal_address_missing"), (Channel.SMS, "sending_number_missing")],
)
def test_send_requires_sender_details(client, session, workspace, contact, channel, expected):
    workspace.postal_address, workspace.sending_number = "", None
    campaign = create_campaign(session, workspace, channel=channel)

    assert client.post(f"/campaigns/{campaign.id}/send").json()["code"] == expected


def test_send_to_empty_audience_is_rejected(client, session, workspace):
    campaign = create_campaign(session, workspace)

    assert client.post(f"/campaigns/{campaign.id}/send").json()["code"] == "no_recipients"


def test_preview_uses_recipient_values(client, session, workspace, contact):
    campaign = create_campaign(session, workspace, subject="Hi {first_name}")

    assert client.get(f"/campaigns/{campaign.id}/preview").json()["subject"] == "Hi Ann"


def test_test_email_goes_only_to_caller(client, session, workspace, contact, runtime, outbox):
    campaign = create_campaign(session, workspace)

    client.post(f"/campaigns/{campaign.id}/test", json={})
    run_campaign_jobs(runtime)

    assert [(item.to, item.subject) for item in outbox.list_items()] == [
        (get_owner(session, workspace).email, "[Test] Doors open")
    ]


def test_test_text_goes_to_given_phone(client, session, workspace, runtime, outbox):
    campaign = create_campaign(session, workspace, channel=Channel.SMS)

    client.post(f"/campaigns/{campaign.id}/test", json={"phone": "(202) 555-0177"})
    run_campaign_jobs(runtime)

    assert [item.to for item in outbox.list_items()] == ["+12025550177"]
