from datetime import timedelta

import pytest

from larkline.bookings.tasks import queue_due_reminders
from larkline.contacts.opt_outs import add_opt_out
from larkline.models.contacts import OptOutCause
from tests.clock import NOW
from tests.factories.appointments import START_AT, create_appointment, post_reschedule
from tests.factories.booking_types import create_booking_type

HOUR = timedelta(hours=1)
DUE_AT = START_AT - HOUR


@pytest.fixture
def free_type(session, workspace):
    workspace.sending_number = "+12025550100"
    return create_booking_type(session, workspace, reminder_offsets_min=[60])


@pytest.fixture
def run_reminder_job(runtime, clock, deliver_messages):
    """Return a function that runs the job and lists the channel of every reminder sent so far."""

    def run_at(instant):
        clock.time = instant
        queue_due_reminders(runtime)
        items = deliver_messages(recipient=None)
        return sorted(item.channel for item in items if "Reminder" in (item.subject or item.body))

    return run_at


def put_offsets(client, booking_type, offsets_min):
    path = f"/booking-types/{booking_type.id}"
    client.put(path, json=client.get(path).json() | {"reminderOffsetsMin": offsets_min})


def list_reminder_statuses(client, appointment):
    reminders = client.get(f"/appointments/{appointment.id}").json()["reminders"]
    return [(reminder["offsetMin"], reminder["status"]) for reminder in reminders]


def test_reminder_is_not_sent_early(appointment, run_reminder_job):
    assert run_reminder_job(DUE_AT - timedelta(seconds=1)) == []


def test_due_reminder_is_sent_once(appointment, run_reminder_job):
    run_reminder_job(DUE_AT)

    assert run_reminder_job(DUE_AT + timedelta(minutes=1)) == ["email"]


@pytest.mark.parametrize("status", ["pending_payment", "cancelled"])
def test_only_booked_appointments_get_reminders(
    session, free_type, contact, run_reminder_job, status
):
    create_appointment(session, free_type, contact, status=status)

    assert run_reminder_job(DUE_AT) == []


def test_offset_already_past_at_booking_is_skipped(session, free_type, contact, run_reminder_job):
    create_appointment(session, free_type, contact, booked_at=START_AT - HOUR / 2)

    assert run_reminder_job(START_AT - HOUR / 4) == []


def test_reminder_follows_a_reschedule(client, appointment, run_reminder_job):
    post_reschedule(client, appointment, START_AT + timedelta(days=2))

    assert run_reminder_job(DUE_AT) == []
    assert run_reminder_job(DUE_AT + timedelta(days=2)) == ["email"]


def test_reminder_follows_a_changed_offset(client, free_type, appointment, run_reminder_job):
    put_offsets(client, free_type, [180])

    assert run_reminder_job(START_AT - 3 * HOUR) == ["email"]


def test_added_offset_that_is_already_past_is_skipped(
    client, clock, free_type, appointment, run_reminder_job
):
    clock.time = START_AT - 2 * HOUR
    put_offsets(client, free_type, [180])

    assert run_reminder_job(clock.time) == []


def test_outage_across_two_offsets_sends_one_reminder(
    client, free_type, appointment, run_reminder_job
):
    put_offsets(client, free_type, [180, 60])

    assert run_reminder_job(DUE_AT) == ["email"]


def test_reminder_is_dropped_once_the_appointment_is_in_progress(appointment, run_reminder_job):
    assert run_reminder_job(START_AT + timedelta(minutes=5)) == []


def test_consent_adds_a_text_reminder(session, free_type, contact, run_reminder_job):
    create_appointment(session, free_type, contact, sms_consent=True)

    assert run_reminder_job(DUE_AT) == ["email", "sms"]


def test_sms_opt_out_leaves_the_email_reminder(
    session, workspace, free_type, contact, run_reminder_job
):
    add_opt_out(session, workspace.id, "sms", contact.phone, OptOutCause.STOP_KEYWORD, NOW)
    create_appointment(session, free_type, contact, sms_consent=True)

    assert run_reminder_job(DUE_AT) == ["email"]


def test_email_opt_out_does_not_block_reminders(
    session, workspace, free_type, contact, run_reminder_job
):
    add_opt_out(session, workspace.id, "email", contact.email, OptOutCause.UNSUBSCRIBED, NOW)
    create_appointment(session, free_type, contact)

    assert run_reminder_job(DUE_AT) == ["email"]


def test_detail_lists_the_status_of_each_reminder(client, free_type, appointment, run_reminder_job):
    put_offsets(client, free_type, [2880, 60, 15])

    run_reminder_job(DUE_AT)

    expected = [(2880, "skipped"), (60, "sent"), (15, "scheduled")]
    assert list_reminder_statuses(client, appointment) == expected
