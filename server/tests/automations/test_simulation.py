from datetime import datetime, timedelta

from tests.clock import NOW
from tests.factories.automations import (
    ADD_TAG,
    IS_CUSTOMER,
    SEND_EMAIL,
    SEND_TEXT,
    WAIT_ONE_DAY,
    build_step,
    create_automation,
    get_contact,
    run_worker,
)
from tests.factories.contacts import create_contact


def post_test_run(client, contact, *steps, **overrides):
    automation = create_automation(client, *steps, enabled=False, **overrides)
    return client.post(
        f"/automations/{automation['id']}/test-runs", json={"contactId": str(contact.id)}
    )


def simulate_steps(client, contact, *steps, **overrides):
    return post_test_run(client, contact, *steps, **overrides).raise_for_status().json()["entries"]


def test_message_is_rendered_for_the_contact(client, contact):
    (entry,) = simulate_steps(client, contact, SEND_EMAIL)

    assert entry["message"] == {"subject": "Welcome, Ann", "body": "From Northlight Coaching"}


def test_wait_delays_the_following_step(client, contact):
    entries = simulate_steps(client, contact, WAIT_ONE_DAY, SEND_EMAIL)

    assert datetime.fromisoformat(entries[1]["occurredAt"]) == NOW + timedelta(days=1)


def test_branch_sees_the_effect_of_an_earlier_step(client, contact):
    branch = build_step("branch", condition=IS_CUSTOMER, yesSteps=[SEND_TEXT], noSteps=[ADD_TAG])

    entries = simulate_steps(client, contact, build_step("move_stage", stage="customer"), branch)

    assert [entry["outcome"] for entry in entries] == ["completed", "matched", "queued"]


def test_exit_condition_ends_the_path(client, session, workspace):
    customer = create_contact(session, workspace, stage="customer")

    entries = simulate_steps(client, customer, SEND_EMAIL, ADD_TAG, exitCondition=IS_CUSTOMER)

    assert [entry["outcome"] for entry in entries] == ["exited"]


def test_nothing_is_sent_or_changed(client, contact, outbox):
    expected_contact = get_contact(client, contact)

    simulate_steps(client, contact, SEND_EMAIL, ADD_TAG, build_step("move_stage", stage="lost"))
    run_worker(client)

    assert (get_contact(client, contact), outbox.list_items()) == (expected_contact, [])


def test_incomplete_automation_is_refused(client, contact):
    response = post_test_run(client, contact, build_step("grant_course"))

    assert response.json()["code"] == "automation_incomplete"
