from datetime import timedelta

import pytest

from tests.clock import NOW
from tests.factories.appointments import START_AT, create_appointment, post_public_booking
from tests.factories.booking_types import create_booking_type, create_time_off
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace


def get_agenda(client, range_start=NOW):
    range_end = range_start + timedelta(days=7)
    return client.get(
        "/agenda", params={"from": range_start.isoformat(), "to": range_end.isoformat()}
    ).json()


def test_agenda_includes_an_appointment_that_started_before_the_range(client, appointment):
    agenda = get_agenda(client, START_AT + timedelta(minutes=30))

    assert [item["id"] for item in agenda["appointments"]] == [str(appointment.id)]


@pytest.mark.parametrize(("elapsed_min", "expected_count"), [(14, 1), (15, 0)])
def test_agenda_includes_a_hold_until_it_expires(
    client, clock, paid_type, elapsed_min, expected_count
):
    post_public_booking(client, paid_type)
    clock.advance_time(minutes=elapsed_min)

    assert len(get_agenda(client)["appointments"]) == expected_count


def test_agenda_includes_time_off(client, session, workspace):
    create_time_off(session, workspace, START_AT, START_AT + timedelta(hours=1), "Dentist")

    assert [item["label"] for item in get_agenda(client)["busyTimes"]] == ["Dentist"]


@pytest.mark.parametrize(
    ("period", "expected"), [("upcoming", ["booked"]), ("past", ["cancelled", "completed"])]
)
def test_list_filters_by_period(client, session, free_type, contact, appointment, period, expected):
    create_appointment(session, free_type, contact, status="cancelled")
    create_appointment(
        session, free_type, contact, start_at=NOW - timedelta(days=1), status="completed"
    )

    response = client.get("/appointments", params={"period": period, "contactId": str(contact.id)})

    assert [item["status"] for item in response.json()["items"]] == expected


def test_note_is_saved(client, appointment):
    client.put(f"/appointments/{appointment.id}/note", json={"note": "Ask about pricing"})

    assert client.get(f"/appointments/{appointment.id}").json()["note"] == "Ask about pricing"


def test_appointment_of_another_workspace_is_not_found(client, session):
    other = create_workspace(session)
    appointment = create_appointment(
        session, create_booking_type(session, other), create_contact(session, other)
    )

    assert client.get(f"/appointments/{appointment.id}").status_code == 404
