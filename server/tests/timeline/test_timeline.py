from datetime import timedelta
from uuid import uuid4

import pytest

from larkline.contacts.notes import insert_note
from larkline.forms.submissions import submit_form
from larkline.messaging.outbox import queue_text
from larkline.models.notes import Note
from tests.clock import NOW
from tests.factories.contact_history import create_cash_payment
from tests.factories.contacts import create_contact
from tests.factories.forms import build_field, create_form
from tests.factories.workspaces import create_workspace


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace)


def get_timeline(client, contact, **params):
    return client.get(f"/contacts/{contact.id}/timeline", params=params).json()


def test_second_page_continues_newest_first(client, session, workspace, contact):
    for index in range(52):
        note = Note(workspace_id=workspace.id, contact_id=contact.id, body=str(index))
        insert_note(session, note, NOW - timedelta(minutes=index))
    session.commit()
    cursor = get_timeline(client, contact, types="note_added")["nextCursor"]

    page = get_timeline(client, contact, types="note_added", cursor=cursor)

    assert [event["note"]["body"] for event in page["items"]] == ["50", "51"]


def test_message_event_has_text_and_status(client, session, workspace, contact):
    queue_text(
        session, workspace.id, NOW, contact_id=contact.id, recipient="+12025550143", body="Hi"
    )
    session.commit()

    message = get_timeline(client, contact)["items"][0]["message"]

    assert (message["body"], message["status"]) == ("Hi", "queued")


def test_form_event_has_labeled_answers(client, session, workspace, contact):
    submit_form(session, create_form(session, workspace), contact, {"goal": "Launch"}, NOW)
    session.commit()

    event = get_timeline(client, contact)["items"][0]

    assert event["answers"] == [{"label": "What is your goal?", "value": "Launch"}]


def test_payment_event_has_the_amount(client, session, workspace, contact):
    create_cash_payment(session, workspace, contact, amount_minor=9000)

    [event] = get_timeline(client, contact, types="payment_succeeded")["items"]

    assert event["data"]["amountMinor"] == 9000


def test_tags_added_together_form_one_item(client, session, workspace):
    contact = create_contact(session, workspace, tags=["coach", "vip"])

    [event] = get_timeline(client, contact, types="tag_added")["items"]

    assert event["tagNames"] == ["coach", "vip"]


def test_timeline_of_imported_contact_ends_with_the_import(client, session, workspace):
    contact = create_contact(session, workspace, import_id=uuid4())

    assert get_timeline(client, contact)["items"][-1]["data"]["isImported"] is True


def test_total_paid_is_net_of_refunds(client, session, workspace, contact):
    create_cash_payment(session, workspace, contact, amount_minor=9000).refunded_minor = 2000
    session.commit()

    assert client.get(f"/contacts/{contact.id}/overview").json()["totalPaidMinor"] == 7000


@pytest.mark.parametrize("resource", ["timeline", "overview"])
def test_contact_of_another_workspace_is_not_found(client, session, resource):
    contact = create_contact(session, create_workspace(session))

    assert client.get(f"/contacts/{contact.id}/{resource}").status_code == 404


def test_contact_details_are_the_last_answers(client, session, workspace, contact):
    fields = [build_field(key="name", contact_field="first_name"), build_field(key="goal")]
    form = create_form(session, workspace, fields=fields)
    submit_form(session, form, contact, {"name": "Ann", "goal": "Launch"}, NOW)
    session.commit()

    answers = get_timeline(client, contact)["items"][0]["answers"]

    assert [answer["value"] for answer in answers] == ["Launch", "Ann"]
