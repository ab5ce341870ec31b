"""Each fault is injected once, while every activity is paused in a workspace of its own."""

from contextlib import ExitStack
from dataclasses import dataclass

import pytest

from larkline.models.automations import AutomationRun
from larkline.models.bookings import Appointment
from larkline.models.contact_imports import ContactImport
from larkline.models.contacts import Contact
from larkline.models.messaging import Message
from larkline.models.payments import Payment
from tests.faults import activities
from tests.faults.deployment import SMTP_CONNECTION_COUNT, Deployment
from tests.faults.pending_work import finish_pending_work
from tests.faults.tenant import Tenant, create_tenant

pytestmark = pytest.mark.integration

FAULTS = [
    Deployment.kill_api,
    Deployment.kill_worker,
    Deployment.flush_redis,
    Deployment.restart_postgresql,
    Deployment.exceed_provider_timeouts,
    Deployment.stall_smtp_before_content,
    Deployment.stall_smtp_after_content,
]
ACTIVITIES = [
    activities.pause_import_in_second_batch,
    activities.pause_automation_step,
    activities.pause_reminder,
    activities.pause_campaign_queueing,
    activities.pause_repeated_webhook,
    activities.pause_unrepeated_webhook,
    activities.pause_refund_request,
    # These wait for a provider, so they are last: the fault must precede their timeouts.
    activities.pause_refund_submission,
    activities.pause_checkout_creation,
    activities.pause_campaign_sending,
]


@dataclass(frozen=True)
class ActivityRun:
    tenant: Tenant
    yielded_value: object


@pytest.fixture(scope="module", params=FAULTS)
def inject_fault(request):
    return request.param


@pytest.fixture(scope="module")
def runs(deployment, inject_fault):
    """The run of each activity, after the fault and the recovery from it."""
    runs = {}
    with ExitStack() as tenant_stack:
        tenant_stack.callback(deployment.reset_state)
        with ExitStack() as pause_stack:
            for activity in ACTIVITIES:
                tenant = tenant_stack.enter_context(create_tenant(deployment))
                runs[activity] = ActivityRun(tenant, pause_stack.enter_context(activity(tenant)))
            inject_fault(deployment)
        finish_pending_work(deployment)
        yield runs


def test_import_stores_each_row_once(runs):
    tenant = runs[activities.pause_import_in_second_batch].tenant

    assert tenant.fetch_column(Contact.email) == tenant.build_emails(activities.IMPORT_ROW_COUNT)


def test_import_counts_each_row_once(runs):
    tenant = runs[activities.pause_import_in_second_batch].tenant

    assert tenant.fetch_column(ContactImport.status) == ["completed"]
    assert tenant.fetch_column(ContactImport.imported_count) == [activities.IMPORT_ROW_COUNT]
    assert tenant.fetch_column(ContactImport.merged_count) == [0]
    assert tenant.fetch_column(ContactImport.rejected_count) == [0]


@pytest.mark.parametrize(
    ("activity", "recipient_count"),
    [
        (activities.pause_automation_step, activities.RECIPIENT_COUNT),
        (activities.pause_campaign_queueing, activities.RECIPIENT_COUNT),
        (activities.pause_reminder, 1),
        (activities.pause_refund_request, 1),
        (activities.pause_refund_submission, 1),
    ],
)
def test_each_recipient_gets_one_email(runs, activity, recipient_count):
    tenant = runs[activity].tenant

    assert tenant.list_recipients() == tenant.build_emails(recipient_count)


def test_email_is_retried_only_if_its_content_was_not_sent(runs, inject_fault):
    tenant = runs[activities.pause_refund_submission].tenant

    outcome = tenant.fetch_column(Message.attempt_count) + tenant.fetch_column(Message.error_code)

    outcome_by_fault = {
        Deployment.stall_smtp_before_content: [2, None],
        Deployment.stall_smtp_after_content: [1, "delivery_unknown"],
    }
    assert outcome == outcome_by_fault.get(inject_fault, [1, None])


def test_automation_logs_its_first_step_once(runs):
    tenant = runs[activities.pause_automation_step].tenant

    for run_id in tenant.fetch_column(AutomationRun.id):
        entries = tenant.client.get(f"/automation-runs/{run_id}").json()["entries"]
        assert [entry["step"]["type"] for entry in entries].count("add_tag") == 1


def test_campaign_sends_no_email_twice(runs):
    recipients = runs[activities.pause_campaign_sending].tenant.list_recipients()

    assert recipients == sorted(set(recipients))


def test_campaign_email_is_sent_or_reported_as_unknown(runs):
    tenant = runs[activities.pause_campaign_sending].tenant

    unknown = tenant.fetch_column(Message.address, Message.error_code == "delivery_unknown")

    expected = tenant.build_emails(activities.LARGE_RECIPIENT_COUNT)
    assert sorted({*tenant.list_recipients(), *unknown}) == expected


def test_campaign_fails_only_the_emails_in_flight(runs):
    tenant = runs[activities.pause_campaign_sending].tenant

    assert len(tenant.fetch_column(Message.id, Message.status != "sent")) <= SMTP_CONNECTION_COUNT


@pytest.mark.parametrize(
    "activity",
    [
        activities.pause_checkout_creation,
        activities.pause_repeated_webhook,
        activities.pause_unrepeated_webhook,
    ],
)
def test_checkout_is_settled_once(runs, activity):
    tenant = runs[activity].tenant

    assert tenant.fetch_column(Appointment.status) == ["booked"]
    assert tenant.fetch_column(Payment.status) == ["succeeded"]
    # A receipt and a confirmation.
    assert tenant.list_recipients() == tenant.build_emails(1) * 2


def test_webhook_is_acknowledged_only_if_it_was_committed(runs, inject_fault):
    future = runs[activities.pause_repeated_webhook].yielded_value

    status_code = None if future.exception() else future.result().status_code

    status_code_by_fault = {Deployment.kill_api: None, Deployment.restart_postgresql: 503}
    assert status_code == status_code_by_fault.get(inject_fault, 200)


@pytest.mark.parametrize(
    "activity", [activities.pause_refund_request, activities.pause_refund_submission]
)
def test_refund_is_paid_once(deployment, runs, activity):
    tenant = runs[activity].tenant

    [payment_ref] = tenant.fetch_column(Payment.provider_ref)

    assert len(deployment.gateway.list_refunds(payment_ref)) == 1
    assert tenant.fetch_column(Payment.refunded_minor) == [activities.REFUND_AMOUNT_MINOR]
