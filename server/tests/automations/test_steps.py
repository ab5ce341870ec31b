from datetime import datetime, timedelta

import pytest

from larkline.enrollments.access import find_enrollment
from tests.clock import NOW
from tests.factories.automations import (
    ADD_TAG,
    IS_CUSTOMER,
    SEND_EMAIL,
    SEND_TEXT,
    WAIT_ONE_DAY,
    build_step,
    create_automation,
    get_automation,
    get_contact,
    get_only_run,
    list_outcomes,
    post_runs,
    run_steps,
    run_worker,
)
from tests.factories.contacts import create_contact
from tests.factories.courses import create_course
from tests.factories.messaging import CONTACT_NUMBER, connect_number


def test_wait_sets_resume_at(client, contact):
    run = get_only_run(client, run_steps(client, contact, WAIT_ONE_DAY, SEND_EMAIL))

    assert (run["status"], run["stepIndex"]) == ("waiting", 0)
    assert datetime.fromisoformat(run["resumeAt"]) == NOW + timedelta(days=1)


@pytest.mark.parametrize(("minute_count", "expected_status"), [(1439, "waiting"), (1440, "done")])
def test_run_resumes_when_its_wait_ends(client, contact, clock, minute_count, expected_status):
    automation = run_steps(client, contact, WAIT_ONE_DAY, SEND_EMAIL)

    clock.advance_time(minutes=minute_count)
    run_worker(client)

    assert get_only_run(client, automation)["status"] == expected_status


def test_consecutive_waits_add_up(client, contact, clock):
    automation = run_steps(client, contact, WAIT_ONE_DAY, WAIT_ONE_DAY)

    clock.advance_time(days=1)
    run_worker(client)

    resume_at = datetime.fromisoformat(get_only_run(client, automation)["resumeAt"])
    assert resume_at == NOW + timedelta(days=2)


def test_email_step_sends_a_personalized_email(client, contact, outbox):
    run_steps(client, contact, SEND_EMAIL)

    assert [item.subject for item in outbox.list_items(contact.email)] == ["Welcome, Ann"]


def test_text_step_sends_a_personalized_text(client, session, workspace, contact, outbox):
    connect_number(session, workspace)

    run_steps(client, contact, SEND_TEXT)

    assert [item.body for item in outbox.list_items(contact.phone)] == ["Hi Ann"]


@pytest.mark.parametrize(
    ("step", "contact_values", "expected_reason"),
    [
        (SEND_EMAIL, {"email_opt_out": True}, "opted_out"),
        (SEND_TEXT, {"phone": CONTACT_NUMBER, "sms_opt_out": True}, "opted_out"),
        (SEND_EMAIL, {"email": None}, "no_address"),
        (SEND_TEXT, {"phone": None}, "no_address"),
    ],
)
def test_send_step_is_skipped_and_the_run_continues(
    client, session, contact, step, contact_values, expected_reason
):
    for name, value in contact_values.items():
        setattr(contact, name, value)
    session.commit()

    automation = run_steps(client, contact, step, ADD_TAG)

    assert list_outcomes(client, automation) == [("skipped", expected_reason), ("completed", None)]


def test_add_tag_step_adds_its_tag(client, contact):
    run_steps(client, contact, ADD_TAG)

    assert get_contact(client, contact)["tags"] == ["welcomed"]


def test_remove_tag_step_ignores_letter_case(client, session, workspace):
    contact = create_contact(session, workspace, tags=["lead", "vip"])

    run_steps(client, contact, build_step("remove_tag", tag="Lead"))

    assert get_contact(client, contact)["tags"] == ["vip"]


def test_move_stage_step_sets_its_stage(client, contact):
    run_steps(client, contact, build_step("move_stage", stage="qualified"))

    assert get_contact(client, contact)["stage"] == "qualified"


def test_grant_course_step_enrolls_the_contact(client, session, workspace, contact):
    course = create_course(session, workspace)

    run_steps(client, contact, build_step("grant_course", courseId=str(course.id)))

    assert find_enrollment(session, course.id, contact.id).sources == ["automation"]


@pytest.mark.parametrize(("stage", "expected_tag"), [("customer", "buyer"), ("new", "lead")])
def test_branch_takes_one_path_and_rejoins(client, session, workspace, stage, expected_tag):
    contact = create_contact(session, workspace, stage=stage)
    branch = build_step(
        "branch",
        condition=IS_CUSTOMER,
        yesSteps=[build_step("add_tag", tag="buyer")],
        noSteps=[build_step("add_tag", tag="lead")],
    )

    run_steps(client, contact, branch, ADD_TAG)

    assert get_contact(client, contact)["tags"] == [expected_tag, "welcomed"]


def test_empty_path_of_a_nested_branch_continues_after_the_outer_branch(client, contact):
    inner = build_step("branch", condition=IS_CUSTOMER, yesSteps=[WAIT_ONE_DAY])

    run_steps(
        client, contact, build_step("branch", condition=IS_CUSTOMER, noSteps=[inner]), ADD_TAG
    )

    assert get_contact(client, contact)["tags"] == ["welcomed"]


def test_branch_splits_one_batch_by_contact(client, session, workspace, contact, outbox):
    customer = create_contact(session, workspace, stage="customer")
    automation = create_automation(
        client, build_step("branch", condition=IS_CUSTOMER, yesSteps=[SEND_EMAIL])
    )
    post_runs(client, automation, contact, customer)

    run_worker(client)

    assert [item.to for item in outbox.list_items()] == [customer.email]


def test_exit_condition_ends_the_run_of_a_buyer(client, session, contact, clock):
    automation = run_steps(client, contact, WAIT_ONE_DAY, SEND_EMAIL, exitCondition=IS_CUSTOMER)
    contact.stage = "customer"
    session.commit()

    clock.advance_time(days=1)
    run_worker(client)

    assert list_outcomes(client, automation) == [("completed", None), ("exited", None)]


def test_exit_condition_without_rules_ends_no_run(client, contact):
    automation = run_steps(client, contact, SEND_EMAIL, exitCondition={"rules": []})

    assert list_outcomes(client, automation) == [("sent", None)]


def test_automation_counts_contacts_at_each_step(client, contact):
    steps = [SEND_EMAIL | {"id": "email"}, WAIT_ONE_DAY | {"id": "wait"}]

    automation = get_automation(client, run_steps(client, contact, *steps))

    assert (automation["sentCounts"], automation["activeCounts"]) == ({"email": 1}, {"wait": 1})
