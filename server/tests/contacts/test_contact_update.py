from datetime import datetime, timedelta

import pytest

from larkline.contacts.stages import change_stage
from larkline.models.contacts import Stage
from larkline.models.events import EventType
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.queries import list_events

EARLIER = NOW - timedelta(hours=1)


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, first_name="Ann", last_name="Lee")


def patch_contact(client, contact_id, updated_at=NOW, **changes):
    body = {**changes, "updatedAt": updated_at.isoformat()}
    return client.patch(f"/contacts/{contact_id}", json=body).json()


def test_omitted_field_keeps_its_value(client, contact):
    result = patch_contact(client, contact.id, firstName="Anna")

    assert result["record"]["displayName"] == "Anna Lee"


def test_null_clears_a_field(client, contact):
    assert patch_contact(client, contact.id, lastName=None)["record"]["lastName"] is None


def test_older_edit_returns_current_record_with_conflict(client, contact):
    result = patch_contact(client, contact.id, EARLIER, firstName="Anna")

    assert (result["conflict"], result["record"]["firstName"]) == (True, "Ann")


def test_older_edit_with_matching_values_is_not_a_conflict(client, contact):
    assert patch_contact(client, contact.id, EARLIER, firstName="Ann")["conflict"] is False


def test_version_truncated_to_milliseconds_is_not_older(client, session, workspace, clock):
    contact = create_contact(session, workspace, created_at=NOW + timedelta(microseconds=999))
    clock.advance_time(seconds=1)

    assert patch_contact(client, contact.id, NOW, firstName="Anna")["conflict"] is False


def test_future_edit_time_is_capped_at_server_time(client, contact):
    result = patch_contact(client, contact.id, NOW + timedelta(days=365), firstName="Anna")

    assert datetime.fromisoformat(result["record"]["updatedAt"]) == NOW


def test_edit_queued_behind_an_offline_create_applies(client):
    body = {"email": "ann@example.com", "updatedAt": EARLIER.isoformat()}
    contact_id = client.post("/contacts", json=body).json()["id"]

    result = patch_contact(client, contact_id, EARLIER + timedelta(minutes=1), firstName="Ann")

    assert result["record"]["firstName"] == "Ann"


def test_stage_edit_records_an_event(client, session, contact):
    patch_contact(client, contact.id, stage="qualified")

    events = list_events(session, EventType.STAGE_CHANGED)
    assert [event.data for event in events] == [{"stage": "qualified"}]


def test_renamed_contact_is_found_by_search(client, contact):
    patch_contact(client, contact.id, firstName="Zoë")

    assert client.get("/contacts?search=zoe").json()["items"][0]["id"] == str(contact.id)


def test_removing_the_last_identifier_is_rejected(client, contact):
    assert patch_contact(client, contact.id, email=None)["code"] == "identifier_required"


def test_email_of_another_contact_is_rejected(client, session, workspace, contact):
    other = create_contact(session, workspace)

    assert patch_contact(client, contact.id, email=other.email)["code"] == "duplicate_email"


def test_stage_edit_older_than_an_automatic_move_conflicts(client, session, contact, clock):
    clock.advance_time(hours=2)
    change_stage(session, contact.workspace_id, [contact.id], Stage.CUSTOMER, clock.time)
    session.commit()

    result = patch_contact(client, contact.id, NOW + timedelta(hours=1), stage="contacted")

    assert (result["conflict"], result["record"]["stage"]) == (True, "customer")


def test_second_queued_stage_edit_applies(client, contact, clock):
    clock.advance_time(hours=3)
    patch_contact(client, contact.id, NOW + timedelta(hours=1), stage="contacted")

    result = patch_contact(client, contact.id, NOW + timedelta(hours=2), stage="qualified")

    assert result["record"]["stage"] == "qualified"
