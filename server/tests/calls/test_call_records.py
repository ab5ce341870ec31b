import base64
import hmac
import json
from concurrent.futures import ThreadPoolExecutor
from itertools import permutations

import pytest
from sqlalchemy import select

from dev.sample_files import synthesize_voicemail
from larkline.models.messaging import Message
from tests.factories.calls import (
    BUSINESS_NUMBER,
    WEBHOOK_SECRET,
    build_call_report,
    connect_calling_number,
    create_kamailio_gateway,
)
from tests.factories.contacts import create_contact
from tests.factories.messaging import CONTACT_NUMBER
from tests.factories.workspaces import create_workspace

AUDIO = synthesize_voicemail(2)
VOICEMAIL = {"durationSec": 2, "audio": base64.b64encode(AUDIO).decode()}


@pytest.fixture(autouse=True)
def connected_pbx(session, workspace, replace_providers):
    connect_calling_number(session, workspace)
    replace_providers(telephony_gateway=create_kamailio_gateway())


def post_webhook(client, resource, secret=WEBHOOK_SECRET, **overrides):
    body = json.dumps(build_call_report(businessNumber=BUSINESS_NUMBER) | overrides).encode()
    headers = {
        "Content-Type": "application/json",
        "X-Larkline-Signature": f"sha256={hmac.digest(secret.encode(), body, 'sha256').hex()}",
    }
    return client.post(f"/webhooks/calls/{resource}", content=body, headers=headers)


def report_from_app(client, **overrides):
    return client.put("/calls", json=build_call_report(**overrides))


def get_conversation(client):
    [conversation] = client.get("/conversations").json()["items"]
    return conversation


def list_durations(session):
    return session.scalars(select(Message.duration_sec)).all()


@pytest.mark.parametrize(
    ("direction", "duration_sec", "expected_unread"), [("in", 0, 1), ("in", 30, 0), ("out", 0, 0)]
)
def test_only_a_missed_call_is_unread(client, direction, duration_sec, expected_unread):
    post_webhook(client, "records", direction=direction, durationSec=duration_sec)

    assert get_conversation(client)["unread"] == expected_unread


@pytest.mark.parametrize("order", list(permutations(["app", "record", "voicemail"])))
def test_repeated_reports_in_any_order_make_one_unread_voicemail(client, session, order):
    senders = {
        "app": lambda: report_from_app(client),
        "record": lambda: post_webhook(client, "records", durationSec=20),
        "voicemail": lambda: post_webhook(client, "voicemails", **VOICEMAIL),
    }

    for name in order * 2:
        senders[name]().raise_for_status()

    conversation = get_conversation(client)
    assert list_durations(session) == [2]
    assert (conversation["unread"], len(conversation["lastMessage"]["attachments"])) == (1, 1)


def test_concurrent_reports_make_one_call(client, session):
    with ThreadPoolExecutor() as executor:
        executor.map(lambda seconds: report_from_app(client, durationSec=seconds), range(4))

    assert list_durations(session) == [3]


def test_call_declined_on_one_device_and_answered_on_another_is_not_unread(client):
    report_from_app(client)

    report_from_app(client, durationSec=60)

    assert get_conversation(client)["unread"] == 0


def test_voicemail_marks_a_read_missed_call_unread(client):
    post_webhook(client, "records")
    path = f"/conversations/{get_conversation(client)['id']}"
    client.patch(path, json={"isUnread": False})
    assert get_conversation(client)["unread"] == 0

    post_webhook(client, "voicemails", **VOICEMAIL)

    assert get_conversation(client)["unread"] == 1


def test_app_report_adds_the_author_to_the_pbx_record(client):
    post_webhook(client, "records", direction="out", durationSec=61)

    report_from_app(client, direction="out", durationSec=60)

    assert get_conversation(client)["lastMessage"]["authorName"] == "Maya Ellison"


def test_media_url_serves_the_first_attachment(client):
    post_webhook(client, "voicemails", **VOICEMAIL)

    assert client.get(get_conversation(client)["lastMessage"]["mediaUrl"]).content == AUDIO


def test_voicemail_url_serves_the_audio(client):
    post_webhook(client, "voicemails", **VOICEMAIL)

    [attachment] = get_conversation(client)["lastMessage"]["attachments"]

    assert client.get(attachment["url"]).content == AUDIO


def test_timeline_distinguishes_a_voicemail(client):
    post_webhook(client, "voicemails", **VOICEMAIL)

    timeline = client.get(f"/contacts/{get_conversation(client)['contact']['id']}/timeline").json()

    assert timeline["items"][0]["message"]["hasAttachment"] is True


def test_contact_id_takes_precedence_over_phone(client, session, workspace):
    create_contact(session, workspace, phone=CONTACT_NUMBER)
    called_id = str(create_contact(session, workspace).id)

    post_webhook(client, "records", direction="out", contactId=called_id)

    assert get_conversation(client)["contact"]["id"] == called_id


def test_contact_of_another_workspace_is_not_found(client, session):
    contact = create_contact(session, create_workspace(session))

    assert report_from_app(client, contactId=str(contact.id)).status_code == 404


@pytest.mark.parametrize("resource", ["records", "voicemails"])
def test_wrong_signature_is_refused(client, resource):
    assert post_webhook(client, resource, secret="wrong", **VOICEMAIL).status_code == 401


def test_unsigned_webhook_is_refused(client):
    assert client.post("/webhooks/calls/records", json=build_call_report()).status_code == 401


def test_unconnected_business_number_is_not_found(client):
    assert post_webhook(client, "records", businessNumber="+12025550199").status_code == 404


@pytest.mark.parametrize(
    "overrides",
    [
        {"audio": base64.b64encode(b"plain text").decode()},
        {"audio": ""},
        {"phone": "anonymous"},
        {"durationSec": -1},
        {"startedAt": "0001-01-01T00:00:00Z"},
    ],
)
def test_invalid_voicemail_is_refused(client, overrides):
    assert post_webhook(client, "voicemails", **VOICEMAIL | overrides).status_code == 422
