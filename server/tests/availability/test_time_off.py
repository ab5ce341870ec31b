from datetime import timedelta

import pytest

from larkline.models.bookings import AppointmentStatus
from tests.clock import NOW
from tests.factories.appointments import create_appointment
from tests.factories.booking_types import create_booking_type, create_time_off
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace

TOMORROW = NOW + timedelta(days=1)
HOLIDAY = {"label": "Holiday", "startAt": "2027-01-12T05:00:00Z", "endAt": "2027-01-13T05:00:00Z"}


def list_labels(client):
    return [item["label"] for item in client.get("/time-off").json()["items"]]


def test_created_time_off_is_listed(client):
    client.post("/time-off", json=HOLIDAY)

    assert list_labels(client) == ["Holiday"]


def test_ended_time_off_is_not_listed(client, session, workspace):
    create_time_off(session, workspace, NOW - timedelta(days=1), NOW)

    assert list_labels(client) == []


def test_update_replaces_the_fields(client, session, workspace):
    time_off = create_time_off(session, workspace, NOW, TOMORROW)

    client.put(f"/time-off/{time_off.id}", json=HOLIDAY)

    assert client.get(f"/time-off/{time_off.id}").json() == HOLIDAY | {"id": str(time_off.id)}


def test_deleted_time_off_is_not_listed(client, session, workspace):
    client.delete(f"/time-off/{create_time_off(session, workspace, NOW, TOMORROW).id}")

    assert list_labels(client) == []


def test_time_off_of_another_workspace_is_not_found(client, session):
    time_off = create_time_off(session, create_workspace(session), NOW, TOMORROW)

    assert client.delete(f"/time-off/{time_off.id}").status_code == 404


@pytest.mark.parametrize("end_at", [HOLIDAY["startAt"], "9999-12-31T23:00:00-12:00"])
def test_empty_or_unbounded_range_is_refused(client, end_at):
    response = client.post("/time-off", json=HOLIDAY | {"endAt": end_at})

    assert list(response.json()["fields"]) == ["endAt"]


def test_only_live_appointments_in_the_range_overlap(client, session, workspace):
    booking_type, contact = (
        create_booking_type(session, workspace),
        create_contact(session, workspace),
    )
    overlapping = create_appointment(session, booking_type, contact, start_at=TOMORROW)
    create_appointment(
        session, booking_type, contact, start_at=TOMORROW, status=AppointmentStatus.CANCELLED
    )
    create_appointment(session, booking_type, contact, start_at=TOMORROW + timedelta(days=1))

    response = client.get(
        "/time-off/overlapping-appointments",
        params={"from": HOLIDAY["startAt"], "to": HOLIDAY["endAt"]},
    )

    assert [item["id"] for item in response.json()["items"]] == [str(overlapping.id)]
