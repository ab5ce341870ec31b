from datetime import datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy.orm.attributes import flag_modified

from larkline.messaging.tasks import fail_interrupted_messages
from larkline.models.automations import Automation
from larkline.models.messaging import MessagePriority
from larkline.providers.errors import DeliveryError
from tests.clock import NOW
from tests.factories.automations import (
    ADD_TAG,
    IS_CUSTOMER,
    SEND_EMAIL,
    SEND_TEXT,
    advance_runs,
    build_step,
    create_automation,
    get_only_run,
    list_outcomes,
    list_runs,
    post_runs,
    run_steps,
    run_worker,
)
from tests.factories.contacts import create_contact
from tests.factories.courses import create_course
from tests.factories.messaging import CONTACT_NUMBER, connect_number, lease_next_batch


class RefusingSmsGateway:
    def __init__(self, is_transient):
        self.is_transient = is_transient
        self.call_count = 0

    def send_text(self, text):
        self.call_count += 1
        raise DeliveryError("provider_refused", "status=503", is_transient=self.is_transient)


def run_retries(client, clock):
    for minute_count in (1, 5, 30, 60):
        clock.advance_time(minutes=minute_count)
        run_worker(client)


def list_attempt_minutes(run):
    times = [datetime.fromisoformat(entry["occurredAt"]) for entry in run["entries"]]
    return [(time - NOW) // timedelta(minutes=1) for time in times]


@pytest.fixture
def failed_run(client, contact, clock):
    """The workspace has no sending number, so the text fails."""
    automation = run_steps(client, contact, SEND_TEXT)
    run_retries(client, clock)
    return get_only_run(client, automation)


def test_failed_step_logs_its_error_and_waits_one_minute(client, contact):
    run = get_only_run(client, run_steps(client, contact, SEND_TEXT))

    assert datetime.fromisoformat(run["resumeAt"]) == NOW + timedelta(minutes=1)
    assert run["log"] == [
        f"time={NOW.isoformat()} step=send_text outcome=failed attempt=1 "
        "reason=channel_not_connected"
    ]


def test_step_retries_after_1_5_and_30_minutes_then_fails(
    client, session, workspace, contact, clock
):
    course = create_course(session, workspace)
    automation = create_automation(client, build_step("grant_course", courseId=str(course.id)))
    post_runs(client, automation, contact)
    session.delete(course)
    session.commit()

    run_worker(client)
    run_retries(client, clock)

    run = get_only_run(client, automation)
    assert (run["status"], list_attempt_minutes(run)) == ("failed", [0, 1, 6, 36])


@pytest.mark.parametrize("is_transient", [True, False])
def test_send_step_makes_four_attempts_in_all(
    client, session, workspace, contact, clock, replace_providers, is_transient
):
    connect_number(session, workspace)
    gateway = RefusingSmsGateway(is_transient)
    replace_providers(sms_gateway=gateway)
    automation = run_steps(client, contact, SEND_TEXT)

    run_retries(client, clock)

    run = get_only_run(client, automation)
    assert gateway.call_count == 4
    assert (run["status"], list_attempt_minutes(run)) == ("failed", [0, 1, 6, 36])


def test_unexpected_exception_fails_only_its_own_runs(client, session, contact):
    corrupt = create_automation(client, build_step("branch", condition=IS_CUSTOMER))
    valid = create_automation(client, ADD_TAG)
    record = session.get(Automation, UUID(corrupt["id"]))
    record.definition["steps"][0]["config"]["condition"]["rules"][0]["value"] = "unknown_stage"
    flag_modified(record, "definition")
    session.commit()
    for automation in (corrupt, valid):
        post_runs(client, automation, contact)

    run_worker(client)

    assert list_outcomes(client, corrupt) == [("failed", "internal_error")]
    assert list_outcomes(client, valid) == [("completed", None)]


def test_run_stays_on_a_send_step_until_its_message_is_sent(client, contact):
    automation = create_automation(client, SEND_EMAIL, ADD_TAG)
    post_runs(client, automation, contact)

    advance_runs(client)

    run = get_only_run(client, automation)
    assert (run["status"], run["stepIndex"]) == ("running", 0)


def test_interrupted_send_is_not_retried(client, runtime, session, contact, clock):
    automation = create_automation(client, SEND_EMAIL)
    post_runs(client, automation, contact)
    advance_runs(client)
    lease_next_batch(session, MessagePriority.MARKETING)
    session.commit()
    clock.advance_time(minutes=5)

    fail_interrupted_messages(runtime)
    run_retries(client, clock)

    assert list_outcomes(client, automation) == [("failed", "delivery_unknown")]


def test_retried_run_sends_its_message_once(client, session, workspace, failed_run, outbox):
    connect_number(session, workspace)

    client.post(f"/automation-runs/{failed_run['id']}/retry").raise_for_status()
    run_worker(client)

    assert client.get(f"/automation-runs/{failed_run['id']}").json()["status"] == "done"
    assert len(outbox.list_items(CONTACT_NUMBER)) == 1


def test_retry_is_refused_while_the_contact_has_an_active_run(client, contact, failed_run):
    post_runs(client, {"id": failed_run["automationId"]}, contact)

    response = client.post(f"/automation-runs/{failed_run['id']}/retry")

    assert response.json()["code"] == "run_already_active"


def test_retry_is_refused_for_a_run_that_has_not_failed(client, contact):
    run = get_only_run(client, run_steps(client, contact, ADD_TAG))

    assert client.post(f"/automation-runs/{run['id']}/retry").json()["code"] == "run_not_failed"


def retry_all_runs(client, failed_run):
    response = client.post(f"/automations/{failed_run['automationId']}/retry")
    return response.raise_for_status().json()["count"]


def test_bulk_retry_finishes_every_failed_run(client, session, workspace, failed_run, clock):
    automation = {"id": failed_run["automationId"]}
    post_runs(client, automation, create_contact(session, workspace, phone="+12025550188"))
    run_worker(client)
    run_retries(client, clock)
    connect_number(session, workspace)

    retry_all_runs(client, failed_run)
    run_worker(client)

    assert [run["status"] for run in list_runs(client, automation)] == ["done", "done"]


def test_bulk_retry_skips_a_contact_with_an_active_run(client, contact, failed_run):
    post_runs(client, {"id": failed_run["automationId"]}, contact)

    assert retry_all_runs(client, failed_run) == 0


def test_bulk_retry_takes_only_the_latest_failed_run_of_a_contact(
    client, contact, failed_run, clock
):
    post_runs(client, {"id": failed_run["automationId"]}, contact)
    run_worker(client)
    run_retries(client, clock)

    assert retry_all_runs(client, failed_run) == 1


def test_bulk_retry_skips_a_deleted_contact(client, contact, failed_run):
    client.delete(f"/contacts/{contact.id}").raise_for_status()

    assert retry_all_runs(client, failed_run) == 0


def get_retryable_count(client, failed_run):
    response = client.get(f"/automations/{failed_run['automationId']}/retryable-count")
    return response.raise_for_status().json()["count"]


def test_retryable_count_includes_a_failed_run(client, failed_run):
    assert get_retryable_count(client, failed_run) == 1


def test_retryable_count_excludes_a_superseded_run(client, contact, failed_run):
    post_runs(client, {"id": failed_run["automationId"]}, contact)

    assert get_retryable_count(client, failed_run) == 0
