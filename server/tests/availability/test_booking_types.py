from uuid import uuid4

import pytest

from larkline.models.forms import Form
from tests.clock import NOW
from tests.factories.booking_types import build_weekly_hours, create_booking_type
from tests.factories.workspaces import create_workspace

NEW_TYPE = {"name": "Check-in", "durationMin": 60, "weeklyHours": build_weekly_hours(end="10:00")}
TUESDAY = {"from": "2027-01-12T05:00:00Z", "to": "2027-01-13T05:00:00Z"}


def test_created_type_offers_public_slots(client, anonymous_client):
    type_id = client.post("/booking-types", json=NEW_TYPE).json()["id"]

    response = anonymous_client.get(f"/public/booking-types/{type_id}/slots", params=TUESDAY)

    assert response.json() == {
        "items": [{"startAt": "2027-01-12T14:00:00Z", "endAt": "2027-01-12T15:00:00Z"}]
    }


def test_created_type_has_a_booking_url(client):
    created = client.post("/booking-types", json=NEW_TYPE).json()

    assert created["bookingUrl"] == f"http://testserver/book/{created['id']}"


def test_repeated_create_adds_one_type(client):
    body = NEW_TYPE | {"id": str(uuid4())}

    client.post("/booking-types", json=body)
    client.post("/booking-types", json=body)

    assert len(client.get("/booking-types").json()["items"]) == 1


def test_update_replaces_the_fields(client, session, workspace):
    path = f"/booking-types/{create_booking_type(session, workspace).id}"

    client.put(path, json=NEW_TYPE)

    assert client.get(path).json()["weeklyHours"] == NEW_TYPE["weeklyHours"]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("weeklyHours", build_weekly_hours("10:00", "09:00"), "end_not_after_start"),
        (
            "weeklyHours",
            build_weekly_hours() + build_weekly_hours("16:00", "18:00"),
            "hours_overlap",
        ),
        ("durationMin", 0, "greater_than_equal"),
        ("horizonDays", 731, "less_than_equal"),
        ("location", "javascript:alert(1)", "invalid_video_link"),
    ],
)
def test_invalid_value_is_reported_on_its_field(client, field, value, expected_code):
    response = client.post("/booking-types", json=NEW_TYPE | {field: value})

    assert response.json()["fields"] == {field: expected_code}


def test_form_of_another_workspace_is_not_found(client, session):
    form = Form(workspace_id=create_workspace(session).id, name="Intake", fields=[], created_at=NOW)
    session.add(form)
    session.commit()

    assert (
        client.post("/booking-types", json=NEW_TYPE | {"formId": str(form.id)}).status_code == 404
    )


def test_type_of_another_workspace_is_not_found(client, session):
    booking_type = create_booking_type(session, create_workspace(session))

    assert client.get(f"/booking-types/{booking_type.id}").status_code == 404


def test_archiving_removes_the_type_from_the_list(client, session, workspace):
    booking_type = create_booking_type(session, workspace)

    client.put(f"/booking-types/{booking_type.id}/archived", json={"isArchived": True})

    assert client.get("/booking-types").json()["items"] == []


def test_archived_type_has_no_public_slots(client, session, workspace):
    booking_type = create_booking_type(session, workspace, archived_at=NOW)

    response = client.get(f"/public/booking-types/{booking_type.id}/slots", params=TUESDAY)

    assert response.status_code == 404


@pytest.mark.parametrize(
    "range_end", ["2027-01-01T00:00:00Z", "9999-01-01T00:00:00Z", "2027-01-13T00:00:00"]
)
def test_reversed_oversized_or_naive_slot_range_is_refused(client, session, workspace, range_end):
    path = f"/public/booking-types/{create_booking_type(session, workspace).id}/slots"

    assert client.get(path, params=TUESDAY | {"to": range_end}).status_code == 422


def test_preview_lists_two_weeks_of_an_unsaved_schedule(client):
    assert len(client.post("/booking-types/slot-preview", json=NEW_TYPE).json()["items"]) == 14
