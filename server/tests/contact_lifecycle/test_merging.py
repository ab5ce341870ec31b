import pytest
from sqlalchemy import PrimaryKeyConstraint, UniqueConstraint, select

from larkline.contact_lifecycle.merging import list_contact_reference_columns
from larkline.forms.submissions import submit_form
from larkline.messaging.conversations import get_or_create_conversation
from larkline.models.contacts import Stage
from larkline.models.messaging import Channel, Conversation
from tests.clock import NOW
from tests.factories.appointments import create_appointment
from tests.factories.booking_types import create_booking_type
from tests.factories.contact_history import create_cash_payment
from tests.factories.contacts import create_contact
from tests.factories.forms import create_form
from tests.factories.workspaces import create_workspace


@pytest.fixture
def target(session, workspace):
    return create_contact(
        session, workspace, source="podcast", tags=["vip"], custom_values={"goal": "Launch"}
    )


@pytest.fixture
def source(session, workspace):
    return create_contact(
        session,
        workspace,
        first_name="Annie",
        last_name="Lee",
        source="csv",
        stage=Stage.CUSTOMER,
        tags=["vip", "coach"],
        custom_values={"goal": "Rest", "age": 41},
    )


def post_merge(client, source, target, path="/contact-merges"):
    return client.post(path, json={"sourceId": str(source.id), "targetId": str(target.id)})


def is_in_unique_key(column):
    table = column.table
    keys = [
        key for key in table.constraints if isinstance(key, PrimaryKeyConstraint | UniqueConstraint)
    ]
    keys += [index for index in table.indexes if index.unique]
    return any(column.name in key.columns for key in keys)


def test_merge_fills_only_blank_fields(client, source, target):
    merged = post_merge(client, source, target).json()

    assert (merged["displayName"], merged["source"]) == ("Ann Lee", "podcast")


def test_merge_fills_only_blank_custom_values(client, source, target):
    merged = post_merge(client, source, target).json()

    assert merged["customValues"] == {"goal": "Launch", "age": 41}


def test_merge_adds_tags(client, source, target):
    assert post_merge(client, source, target).json()["tags"] == ["coach", "vip"]


@pytest.mark.parametrize(("stage", "expected"), [(Stage.NEW, "customer"), (Stage.LOST, "lost")])
def test_only_stage_new_is_replaced(client, session, workspace, source, stage, expected):
    target = create_contact(session, workspace, stage=stage)

    assert post_merge(client, source, target).json()["stage"] == expected


def test_target_without_email_takes_the_source_email(client, session, workspace, source):
    target = create_contact(session, workspace, email=None, phone="+12025550143")

    assert post_merge(client, source, target).json()["email"] == source.email


def test_merge_deletes_the_source(client, source, target):
    post_merge(client, source, target)

    assert client.get(f"/contacts/{source.id}").status_code == 404


def test_merge_moves_appointments_payments_and_entries(client, session, workspace, source, target):
    records = [
        submit_form(session, create_form(session, workspace), source, {"goal": "Launch"}, NOW),
        create_appointment(session, create_booking_type(session, workspace), source),
        create_cash_payment(session, workspace, source),
    ]

    post_merge(client, source, target)

    session.expire_all()
    assert {record.contact_id for record in records} == {target.id}


def test_merge_moves_notes_in_the_timeline(client, source, target):
    client.post(f"/contacts/{source.id}/notes", json={"body": "Likes mornings"})

    post_merge(client, source, target)

    [event] = client.get(f"/contacts/{target.id}/timeline?types=note_added").json()["items"]
    assert event["note"]["body"] == "Likes mornings"


def test_merge_combines_conversations_of_one_channel(client, session, source, target):
    for contact in (source, target):
        conversation = get_or_create_conversation(session, contact, Channel.EMAIL)
        conversation.last_at, conversation.unread_count = NOW, 1
    session.commit()

    post_merge(client, source, target)

    assert session.scalars(select(Conversation.unread_count)).all() == [2]


@pytest.mark.parametrize("opted_out_role", ["source", "target"])
def test_merge_keeps_an_opt_out(client, source, target, opted_out_role):
    contact = {"source": source, "target": target}[opted_out_role]
    client.put(f"/contacts/{contact.id}/opt-outs/email", json={"isOptedOut": True})

    assert post_merge(client, source, target).json()["emailOptOut"] is True


def test_preview_equals_the_merged_contact(client, source, target):
    preview = post_merge(client, source, target, "/contact-merges/preview").json()

    assert post_merge(client, source, target).json() == preview


def test_contact_cannot_merge_with_itself(client, target):
    assert post_merge(client, target, target).status_code == 422


def test_source_of_another_workspace_is_not_found(client, session, target):
    source = create_contact(session, create_workspace(session))

    assert post_merge(client, source, target).status_code == 404


def test_only_handled_tables_have_a_unique_contact_column():
    """A new table in this set needs its own step in merging._move_history."""
    columns = filter(is_in_unique_key, list_contact_reference_columns())

    assert {column.table.name for column in columns} == {
        "automation_runs",
        "campaign_recipients",
        "contact_tags",
        "conversations",
        "enrollments",
    }
