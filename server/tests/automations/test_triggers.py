from datetime import timedelta

import pytest
from sqlalchemy import select

from larkline.bookings.tasks import complete_ended_appointments
from larkline.enrollments.access import find_enrollment, grant_course
from larkline.enrollments.progress import set_lesson_completed
from larkline.forms.submissions import submit_form
from larkline.models.courses import EnrollmentSource
from larkline.models.events import Event
from larkline.models.payments import PaymentPurpose
from larkline.payments.records import mark_payment_succeeded
from tests.clock import NOW
from tests.factories.appointments import create_appointment, post_public_booking, submit_checkout
from tests.factories.automations import (
    ADD_TAG,
    SEND_EMAIL,
    WAIT_ONE_DAY,
    advance_runs,
    build_trigger,
    create_automation,
    list_runs,
    run_steps,
)
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.courses import create_course, create_lesson
from tests.factories.forms import create_form
from tests.factories.payments import create_payment
from tests.factories.workspaces import create_workspace


def create_triggered_automation(client, trigger_type, **filter_values):
    trigger = build_trigger(
        trigger_type, **{key: str(value) for key, value in filter_values.items()}
    )
    return create_automation(client, WAIT_ONE_DAY, trigger=trigger)


def count_runs(client, *automations):
    advance_runs(client)
    return [len(list_runs(client, automation)) for automation in automations]


def test_form_trigger_matches_its_form_only(client, session, workspace, contact):
    forms = [create_form(session, workspace), create_form(session, workspace)]
    automations = [
        create_triggered_automation(client, "form_submitted", formId=form.id) for form in forms
    ]

    submit_form(session, forms[0], contact, {"goal": "Grow"}, NOW, source="Guide")
    session.commit()

    assert count_runs(client, *automations) == [1, 0]


def test_tag_trigger_matches_its_tag_in_any_case(client, contact):
    automations = [
        create_triggered_automation(client, "tag_added", tag=tag) for tag in ("vip", "lead")
    ]

    client.patch(f"/contacts/{contact.id}/tags", json={"add": ["VIP"]})

    assert count_runs(client, *automations) == [1, 0]


def test_trigger_without_a_filter_matches_any_value(client, session, workspace):
    automation = create_triggered_automation(client, "tag_added")

    create_contact(session, workspace, tags=["podcast"])

    assert count_runs(client, automation) == [1]


def test_stage_trigger_matches_its_stage_only(client, contact):
    automations = [
        create_triggered_automation(client, "stage_changed", stage=stage)
        for stage in ("qualified", "lost")
    ]

    client.post("/contacts/bulk-stage", json={"selection": {"filter": {}}, "stage": "qualified"})

    assert count_runs(client, *automations) == [1, 0]


def test_booking_trigger_matches_its_booking_type_only(client, session, workspace):
    booking_types = [create_booking_type(session, workspace) for _ in range(2)]
    automations = [
        create_triggered_automation(client, "booking_made", bookingTypeId=item.id)
        for item in booking_types
    ]

    post_public_booking(client, booking_types[0])

    assert count_runs(client, *automations) == [1, 0]


def test_declined_then_accepted_card_starts_one_run(client, session, workspace):
    automation = create_automation(client, ADD_TAG, trigger=build_trigger("booking_made"))
    booking_type = create_booking_type(session, workspace, price_minor=15_000)
    submit_checkout(client, post_public_booking(client, booking_type).json(), "failed")
    advance_runs(client)

    submit_checkout(client, post_public_booking(client, booking_type).json())

    assert count_runs(client, automation) == [1]


def test_payment_trigger_matches_its_purpose_only(client, session, workspace, contact):
    automations = [
        create_triggered_automation(client, "payment_succeeded", purpose=purpose)
        for purpose in ("course", "booking")
    ]
    payment = create_payment(
        session, workspace, contact_id=contact.id, purpose=PaymentPurpose.COURSE
    )

    mark_payment_succeeded(session, payment, NOW)
    session.commit()

    assert count_runs(client, *automations) == [1, 0]


def test_lesson_trigger_matches_its_course_or_lesson_only(client, session, workspace, contact):
    course = create_course(session, workspace)
    lesson = create_lesson(session, course)
    filters = [
        {"courseId": course.id},
        {"lessonId": lesson.id},
        {"courseId": create_course(session, workspace).id},
        {"lessonId": create_lesson(session, course).id},
    ]
    automations = [
        create_triggered_automation(client, "lesson_completed", **item) for item in filters
    ]
    grant_course(session, course, [contact.id], EnrollmentSource.MANUAL, NOW)
    enrollment = find_enrollment(session, course.id, contact.id)

    set_lesson_completed(session, enrollment, lesson, NOW, is_completed=True)
    session.commit()

    assert count_runs(client, *automations) == [1, 1, 0, 0]


@pytest.fixture
def appointment(session, workspace, contact):
    return create_appointment(session, create_booking_type(session, workspace), contact)


def test_cancelled_appointment_starts_a_run(client, appointment):
    automation = create_triggered_automation(client, "appointment_cancelled")

    client.post(f"/appointments/{appointment.id}/cancel", json={}).raise_for_status()

    assert count_runs(client, automation) == [1]


def test_completed_appointment_starts_a_run(client, runtime, clock, appointment):
    automation = create_triggered_automation(client, "appointment_completed")
    clock.time = appointment.end_at + timedelta(minutes=1)

    complete_ended_appointments(runtime)

    assert count_runs(client, automation) == [1]


def test_no_show_starts_a_run(client, clock, appointment):
    automation = create_triggered_automation(client, "appointment_no_show")
    clock.time = appointment.end_at

    client.put(
        f"/appointments/{appointment.id}/no-show", json={"isNoShow": True}
    ).raise_for_status()

    assert count_runs(client, automation) == [1]


def test_cancellation_by_contact_deletion_starts_no_run(client, contact, appointment):
    automation = create_triggered_automation(client, "appointment_cancelled")

    client.delete(f"/contacts/{contact.id}").raise_for_status()

    assert count_runs(client, automation) == [0]


def test_event_of_another_workspace_starts_no_run(client, session):
    automation = create_triggered_automation(client, "tag_added")

    create_contact(session, create_workspace(session), tags=["vip"])

    assert count_runs(client, automation) == [0]


def test_event_from_before_enabling_starts_no_run(client, session, workspace, clock):
    create_contact(session, workspace, tags=["vip"])
    clock.advance_time(seconds=1)

    automation = create_triggered_automation(client, "tag_added")

    assert count_runs(client, automation) == [0]


def test_events_that_match_no_trigger_are_marked_processed(client, session, contact):
    run_steps(client, contact, SEND_EMAIL)

    assert set(session.scalars(select(Event.processed_at))) == {NOW}
