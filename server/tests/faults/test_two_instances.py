"""Each test expects the same result from one API process and worker as from two of each."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from itertools import cycle, islice

import pytest
from websockets.sync.client import connect

from larkline.automations.tasks import run_automations
from larkline.bookings.tasks import queue_due_reminders
from larkline.campaigns.tasks import advance_started_campaigns
from larkline.contact_imports.tasks import run_started_imports
from larkline.messaging.tasks import send_due_messages
from larkline.models.automations import AutomationRun
from larkline.models.bookings import Appointment
from larkline.models.campaigns import Campaign
from larkline.models.contact_imports import ContactImport
from larkline.models.contacts import Contact
from larkline.models.messaging import Message
from tests.factories.appointments import post_public_booking
from tests.factories.booking_types import create_booking_type
from tests.faults.database_locks import build_table_lock, count_blocked_transactions, hold_locks
from tests.faults.pending_work import finish_pending_work
from tests.faults.tenant import SLOT_START_AT, create_http_client, create_tenant
from tests.loopback_programs import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.integration

CONTACT_COUNT = 20


@pytest.fixture(scope="module", params=["one_instance", "two_instances"])
def instances(request, deployment):
    if request.param == "one_instance":
        yield [deployment.first_instance]
    else:
        with deployment.run_second_instance() as second_instance:
            yield [deployment.first_instance, second_instance]


@pytest.fixture
def tenant(deployment):
    with create_tenant(deployment) as tenant:
        yield tenant
    deployment.reset_state()


@pytest.fixture
def clients(instances, tenant):
    """The owner's client for each API process."""
    with ExitStack() as exit_stack:
        yield [
            exit_stack.enter_context(create_http_client(instance.url, tenant.client.headers))
            for instance in instances
        ]


@pytest.fixture
def race_job(deployment, instances):
    """Return a function that lets every worker claim the rows of a model at the same moment."""

    def start_job_on_every_worker(job, model):
        with hold_locks(deployment, build_table_lock(model)) as list_blocked_instances:
            deployment.run_jobs_until(lambda: len(list_blocked_instances()) == len(instances), job)

    return start_job_on_every_worker


def test_overlapping_imports_create_each_contact_once(tenant, race_job):
    emails = tenant.build_emails(1000)
    tenant.start_import(emails)
    tenant.start_import(reversed(emails))

    race_job(run_started_imports, ContactImport)
    finish_pending_work(tenant.deployment)

    assert tenant.fetch_column(Contact.email) == emails
    assert tenant.fetch_column(ContactImport.status) == ["completed", "completed"]
    assert sum(tenant.fetch_column(ContactImport.imported_count)) == len(emails)


def test_campaign_reaches_each_recipient_once(tenant, race_job):
    tenant.start_campaign(CONTACT_COUNT)

    race_job(advance_started_campaigns, Campaign)
    race_job(send_due_messages, Message)
    finish_pending_work(tenant.deployment)

    assert tenant.list_recipients() == tenant.build_emails(CONTACT_COUNT)


def test_automation_runs_once_for_each_contact(tenant, race_job):
    tenant.start_automation(CONTACT_COUNT)

    race_job(run_automations, AutomationRun)
    finish_pending_work(tenant.deployment)

    assert tenant.fetch_column(AutomationRun.status) == ["done"] * CONTACT_COUNT
    assert tenant.list_recipients() == tenant.build_emails(CONTACT_COUNT)


def test_each_appointment_gets_one_reminder(tenant, race_job):
    tenant.create_due_reminders(CONTACT_COUNT)

    race_job(queue_due_reminders, Appointment)
    finish_pending_work(tenant.deployment)

    assert tenant.list_recipients() == tenant.build_emails(CONTACT_COUNT)


def test_contended_slot_is_booked_once(deployment, tenant, clients):
    booking_type = tenant.create_record(create_booking_type)

    with (
        ThreadPoolExecutor(max_workers=8) as executor,
        hold_locks(deployment, build_table_lock(Appointment)),
    ):
        futures = [
            executor.submit(post_public_booking, client, booking_type, SLOT_START_AT, email=email)
            for email, client in zip(tenant.build_emails(8), cycle(clients))
        ]
        wait_until(lambda: count_blocked_transactions(deployment) == len(futures))

    assert sorted(future.result().status_code for future in futures) == [201] + [409] * 7
    assert tenant.fetch_column(Appointment.status) == ["booked"]


def test_rate_limit_counts_the_requests_of_every_process(tenant, clients):
    [email] = tenant.build_emails(1)

    responses = [
        client.post("/auth/start", json={"email": email}) for client in islice(cycle(clients), 11)
    ]

    assert [response.status_code == 429 for response in responses] == [False] * 10 + [True]


@pytest.fixture
def receive_topics(tenant, instances):
    """Subscribe on the last API process, and return a function that reads the next update."""
    subscription = {
        "sessionToken": tenant.client.headers["Authorization"].removeprefix("Bearer "),
        "workspaceId": str(tenant.workspace.id),
    }
    url = instances[-1].url.replace("http", "ws") + "/live-updates"
    with connect(url, proxy=None) as websocket:
        websocket.send(json.dumps(subscription))
        websocket.recv(TIMEOUT_SECONDS)
        yield lambda: json.loads(websocket.recv(TIMEOUT_SECONDS))["topics"]


def test_subscriber_is_told_of_a_write_on_the_first_process(tenant, receive_topics):
    tenant.client.post("/contacts", json={"email": "ann@example.com"}).raise_for_status()

    assert receive_topics() == ["contacts", "timeline"]


def test_subscriber_is_told_of_a_write_by_a_worker(tenant, receive_topics):
    tenant.start_import(tenant.build_emails(1))

    finish_pending_work(tenant.deployment)

    assert wait_until(lambda: "contacts" in receive_topics())
