import pytest

from larkline.contacts.opt_outs import add_opt_out
from larkline.models.contacts import OptOutCause
from tests.clock import NOW
from tests.factories.contacts import create_contact

PHONE = "+12025550143"


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, phone=PHONE)


def put_opt_out(client, contact, channel, is_opted_out):
    path = f"/contacts/{contact.id}/opt-outs/{channel}"
    return client.put(path, json={"isOptedOut": is_opted_out}).json()


def test_opt_out_affects_one_channel(client, contact):
    record = put_opt_out(client, contact, "email", True)

    assert (record["emailOptOut"], record["smsOptOut"]) == (True, False)


def test_overview_names_the_cause(client, contact):
    put_opt_out(client, contact, "sms", True)

    assert client.get(f"/contacts/{contact.id}/overview").json()["smsOptOut"]["cause"] == "manual"


def test_manual_opt_out_can_be_removed(client, contact):
    put_opt_out(client, contact, "email", True)

    assert put_opt_out(client, contact, "email", False)["emailOptOut"] is False


def test_stop_reply_cannot_be_removed(client, session, workspace, contact):
    add_opt_out(session, workspace.id, "sms", PHONE, OptOutCause.STOP_KEYWORD, NOW)
    session.commit()

    assert put_opt_out(client, contact, "sms", False)["code"] == "opt_out_irreversible"


def test_opt_out_requires_an_address(client, session, workspace):
    contact = create_contact(session, workspace, phone=None)

    assert put_opt_out(client, contact, "sms", True)["code"] == "opt_out_address_missing"


def test_synced_edit_does_not_clear_an_opt_out(client, contact):
    put_opt_out(client, contact, "email", True)
    body = {"firstName": "Anna", "emailOptOut": False, "updatedAt": NOW.isoformat()}

    assert client.patch(f"/contacts/{contact.id}", json=body).json()["record"]["emailOptOut"]


def test_contact_can_be_created_opted_out(client):
    assert client.post("/contacts", json={"phone": PHONE, "smsOptOut": True}).json()["smsOptOut"]
