from datetime import timedelta

import pytest

from larkline.bookings.tasks import complete_ended_appointments
from larkline.models.events import EventType
from tests.queries import list_events


def put_no_show(client, appointment, is_no_show=True):
    return client.put(f"/appointments/{appointment.id}/no-show", json={"isNoShow": is_no_show})


@pytest.mark.parametrize(("elapsed_min", "expected"), [(59, "booked"), (60, "completed")])
def test_appointment_completes_at_its_end(
    runtime, session, clock, appointment, elapsed_min, expected
):
    clock.time = appointment.start_at + timedelta(minutes=elapsed_min)

    complete_ended_appointments(runtime)

    session.refresh(appointment)
    assert appointment.status == expected


def test_no_show_is_refused_before_the_start(client, appointment):
    assert put_no_show(client, appointment).json()["code"] == "appointment_not_started"


def test_no_show_is_available_from_the_start(client, clock, appointment):
    clock.time = appointment.start_at

    assert put_no_show(client, appointment).json()["status"] == "no_show"


@pytest.mark.parametrize(("elapsed_min", "expected"), [(10, "booked"), (90, "completed")])
def test_undoing_no_show_restores_the_status(client, clock, appointment, elapsed_min, expected):
    clock.time = appointment.start_at + timedelta(minutes=elapsed_min)
    put_no_show(client, appointment)

    assert put_no_show(client, appointment, is_no_show=False).json()["status"] == expected


def test_undoing_no_show_removes_its_event(client, session, clock, appointment):
    clock.time = appointment.start_at
    put_no_show(client, appointment)

    put_no_show(client, appointment, is_no_show=False)

    assert list_events(session, EventType.APPOINTMENT_NO_SHOW) == []
