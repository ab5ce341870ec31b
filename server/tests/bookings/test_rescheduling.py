from datetime import timedelta

import pytest

from larkline.bookings.self_service import reschedule_as_client
from larkline.core.errors import ConflictError
from tests.clock import NOW
from tests.factories.appointments import (
    START_AT,
    create_appointment,
    post_public_booking,
    post_reschedule,
)
from tests.factories.workspaces import get_owner

NEXT_DAY = START_AT + timedelta(days=1)


def test_appointment_does_not_conflict_with_itself(client, session, free_type, contact):
    start_at = START_AT + timedelta(minutes=90)
    appointment = create_appointment(session, free_type, contact, start_at=start_at)

    response = post_reschedule(client, appointment, start_at + timedelta(minutes=15))

    assert response.json()["endAt"] == "2027-01-12T17:45:00Z"


def test_reschedule_after_a_price_rise_changes_only_the_time(
    client, session, paid_type, paid_appointment
):
    before = client.get(f"/appointments/{paid_appointment.id}").json()
    paid_type.price_minor, paid_type.name = 20_000, "Renamed"
    session.commit()

    after = post_reschedule(client, paid_appointment, NEXT_DAY).json()

    assert {key for key in before if before[key] != after[key]} == {"startAt", "endAt"}


def test_reschedule_frees_the_old_slot(client, free_type, appointment):
    post_reschedule(client, appointment, NEXT_DAY)

    assert post_public_booking(client, free_type).status_code == 201


def test_reschedule_onto_another_appointment_is_refused(
    client, session, free_type, contact, appointment
):
    create_appointment(session, free_type, contact, start_at=NEXT_DAY)

    assert post_reschedule(client, appointment, NEXT_DAY).json()["code"] == "slot_unavailable"


def test_reschedule_into_the_past_is_refused(client, appointment):
    assert post_reschedule(client, appointment, NOW - timedelta(hours=1)).status_code == 422


def test_cancelled_appointment_cannot_be_rescheduled(client, appointment):
    client.post(f"/appointments/{appointment.id}/cancel", json={})

    assert post_reschedule(client, appointment, NEXT_DAY).status_code == 409


def test_client_cannot_reschedule_outside_the_hours(session, appointment):
    with pytest.raises(ConflictError, match="is not available"):
        reschedule_as_client(session, appointment, START_AT + timedelta(hours=10), NOW)


def test_client_cannot_reschedule_after_the_cutoff(session, appointment):
    appointment.cancellation_cutoff_min = 48 * 60

    with pytest.raises(ConflictError, match="could be changed until"):
        reschedule_as_client(session, appointment, NEXT_DAY, NOW)


def test_client_reschedule_notifies_the_owner(session, workspace, appointment, deliver_messages):
    reschedule_as_client(session, appointment, NEXT_DAY, NOW)
    session.commit()

    [email] = deliver_messages(get_owner(session, workspace).email)
    assert "Was: Tuesday, January 12 at 10:00 AM New York time" in email.body


def test_reschedule_slots_omit_the_current_start(client, appointment):
    params = {"from": START_AT.isoformat(), "to": (START_AT + timedelta(hours=2)).isoformat()}

    slots = client.get(f"/appointments/{appointment.id}/slots", params=params).json()["items"]

    assert [slot["startAt"] for slot in slots] == ["2027-01-12T16:00:00Z"]
