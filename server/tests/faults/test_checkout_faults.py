from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, time, timedelta
from urllib.parse import urlsplit

import pytest
from sqlalchemy import select, text

from larkline.checkout.tasks import reconcile_pending_payments
from larkline.models.bookings import Appointment
from larkline.models.payments import Payment
from tests.factories.appointments import post_public_booking
from tests.factories.booking_types import create_booking_type
from tests.faults.deployment import Deployment
from tests.faults.gateway_server import post_payment_webhook
from tests.loopback_programs import wait_until

pytestmark = pytest.mark.integration

BUYER_EMAIL = "ann@example.com"
# The emails are a receipt and a confirmation.
EXPECTED_OUTCOME = {"appointments": ["booked"], "payments": ["succeeded"], "email_count": 2}
# Settlement queues its emails after it has changed the payment.
LOCK_MESSAGES = text("LOCK TABLE messages IN SHARE MODE")


@pytest.fixture
def post_booking(client, session, workspace):
    booking_type = create_booking_type(session, workspace, price_minor=15_000)
    # The production processes read the system clock.
    start_at = datetime.combine(datetime.now(UTC).date() + timedelta(days=7), time(15), UTC)
    return lambda: post_public_booking(client, booking_type, start_at, email=BUYER_EMAIL)


@pytest.fixture
def fetch_outcome(deployment, empty_outbox):
    def fetch_after_sending():
        empty_outbox()
        return {
            "appointments": deployment.fetch_values(select(Appointment.status)),
            "payments": deployment.fetch_values(select(Payment.status)),
            "email_count": deployment.mail.count_emails(BUYER_EMAIL),
        }

    return fetch_after_sending


def pay_checkout(deployment, booking_response):
    checkout_url = booking_response.raise_for_status().json()["checkoutUrl"]
    payment = deployment.gateway.objects_by_path[urlsplit(checkout_url).path]
    payment["status"] = "succeeded"
    return payment


def interrupt_webhook(deployment, client, payment, inject_fault):
    """Return the future of a webhook request whose transaction was open during the fault."""
    with ThreadPoolExecutor() as executor, deployment.hold_locks(LOCK_MESSAGES):
        future = executor.submit(post_payment_webhook, client, payment)
        deployment.wait_for_blocked_transaction()
        inject_fault(deployment)
    return future


@pytest.mark.parametrize(
    "inject_fault",
    [
        Deployment.kill_api,
        Deployment.flush_redis,
        Deployment.restart_postgresql,
        Deployment.exceed_gateway_timeout,
    ],
)
def test_booking_repeated_after_a_fault_is_booked_and_charged_once(
    deployment, client, post_booking, fetch_outcome, inject_fault
):
    with ThreadPoolExecutor() as executor, deployment.gateway.withhold_replies():
        executor.submit(post_booking)
        wait_until(lambda: deployment.gateway.list_objects("payments"))
        inject_fault(deployment)

    post_payment_webhook(client, pay_checkout(deployment, post_booking())).raise_for_status()

    assert fetch_outcome() == EXPECTED_OUTCOME


def test_webhook_lost_with_the_api_is_settled_by_the_worker(
    deployment, client, post_booking, fetch_outcome
):
    payment = pay_checkout(deployment, post_booking())
    interrupt_webhook(deployment, client, payment, Deployment.kill_api)

    deployment.expire_times(Payment.next_sync_at)
    deployment.start_job(reconcile_pending_payments)
    wait_until(lambda: deployment.fetch_values(select(Payment.status)) != ["pending"])

    assert fetch_outcome() == EXPECTED_OUTCOME


def test_webhook_refused_during_a_postgresql_restart_settles_when_repeated(
    deployment, client, post_booking, fetch_outcome
):
    payment = pay_checkout(deployment, post_booking())
    interrupted = interrupt_webhook(deployment, client, payment, Deployment.restart_postgresql)

    post_payment_webhook(client, payment).raise_for_status()

    assert interrupted.result().status_code == 503
    assert fetch_outcome() == EXPECTED_OUTCOME
