from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from icalendar import Calendar

from tests.factories.appointments import START_AT, post_public_booking, post_reschedule
from tests.factories.booking_types import create_booking_type
from tests.factories.forms import build_field, create_form
from tests.factories.workspaces import create_workspace, get_owner


def test_confirmation_uses_the_client_time_zone(anonymous_client, session, deliver_messages):
    workspace = create_workspace(session, time_zone="Australia/Melbourne")
    start_at = datetime(2027, 2, 17, 9, tzinfo=ZoneInfo(workspace.time_zone))

    post_public_booking(
        anonymous_client,
        create_booking_type(session, workspace),
        start_at,
        timeZone="America/Los_Angeles",
    )

    assert "Tuesday, February 16 at 2:00 PM Los Angeles time" in deliver_messages()[0].body


def test_confirmation_contains_the_private_link(anonymous_client, free_type, deliver_messages):
    booking = post_public_booking(anonymous_client, free_type).json()

    assert booking["manageUrl"] in deliver_messages()[0].html_body


def test_invitation_keeps_its_uid_and_increments_sequence(
    client, paid_appointment, deliver_messages
):
    post_reschedule(client, paid_appointment, START_AT + timedelta(days=1))
    post_reschedule(client, paid_appointment, START_AT + timedelta(days=2))
    client.post(f"/appointments/{paid_appointment.id}/cancel", json={})

    invitations = [item.calendar_invitation for item in deliver_messages()]
    calendars = [Calendar.from_ical(item["content"]) for item in invitations if item]
    versions = sorted((item.events[0]["SEQUENCE"], item["METHOD"]) for item in calendars)
    assert versions == [(0, "REQUEST"), (1, "REQUEST"), (2, "REQUEST"), (3, "CANCEL")]
    assert len({calendar.events[0].uid for calendar in calendars}) == 1


def test_owner_email_contains_the_answers(client, session, workspace, deliver_messages):
    booking_type = create_booking_type(
        session, workspace, form_id=create_form(session, workspace).id
    )

    post_public_booking(client, booking_type, answers={"goal": "Launch"})

    [email] = deliver_messages(get_owner(session, workspace).email)
    assert "What is your goal?: Launch" in email.body


def test_client_name_is_escaped_in_html(anonymous_client, free_type, deliver_messages):
    post_public_booking(anonymous_client, free_type, firstName="<b>Ann</b>")

    assert "&lt;b&gt;Ann" in deliver_messages()[0].html_body


def test_line_break_in_a_name_does_not_reach_the_subject(
    client, session, workspace, free_type, deliver_messages
):
    post_public_booking(client, free_type, firstName="Ann\r\nLee")

    [email] = deliver_messages(get_owner(session, workspace).email)
    assert email.subject == "New booking: Strategy session with Ann Lee"


def test_edited_wording_is_sent(client, free_type, deliver_messages):
    client.put("/booking-messages/confirmation", json={"subject": "Hi {first_name}", "body": "Yay"})

    post_public_booking(client, free_type)

    assert deliver_messages()[0].subject == "Hi Ann"


@pytest.mark.parametrize(
    ("kind", "text", "expected"),
    [
        ("reminder", {"subject": "Hi", "body": "{frist_name}"}, {"body": "unknown_merge_field"}),
        ("reminder", {"subject": "", "body": "Hi"}, {"subject": "missing"}),
        ("reminder_text", {"subject": "", "body": "a" * 321}, {"body": "string_too_long"}),
    ],
)
def test_invalid_wording_is_refused(client, kind, text, expected):
    assert client.put(f"/booking-messages/{kind}", json=text).json()["fields"] == expected


def test_owner_email_formats_phone_numbers(client, session, workspace, deliver_messages):
    form = create_form(session, workspace, fields=[build_field(type="phone")])
    booking_type = create_booking_type(session, workspace, form_id=form.id, location_type="phone")

    post_public_booking(client, booking_type, phone="2025550143", answers={"goal": "2025550143"})

    [email] = deliver_messages(get_owner(session, workspace).email)
    assert email.body.count("+1 202-555-0143") == 3
