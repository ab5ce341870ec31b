import pytest
from sqlalchemy import select

from larkline.checkout.tasks import submit_pending_refunds
from larkline.messaging.tasks import send_due_messages
from larkline.models.messaging import Message
from larkline.models.payments import Payment, Refund
from tests.factories.contacts import create_contact
from tests.factories.payments import create_payment, post_refund
from tests.faults.deployment import Deployment
from tests.loopback_programs import wait_until

pytestmark = [pytest.mark.integration, pytest.mark.usefixtures("pending_refund")]

BUYER_EMAIL = "ann@example.com"
AMOUNT_MINOR = 500


@pytest.fixture
def pending_refund(client, session, workspace):
    contact = create_contact(session, workspace, email=BUYER_EMAIL)
    payment = create_payment(session, workspace, contact_id=contact.id)
    post_refund(client, payment, AMOUNT_MINOR).raise_for_status()


def complete_refund(deployment):
    deployment.expire_times(Refund.next_sync_at)
    deployment.start_job(submit_pending_refunds)
    wait_until(lambda: deployment.fetch_values(select(Refund.status)) == ["succeeded"])


@pytest.mark.parametrize(
    "inject_fault",
    [
        Deployment.kill_worker,
        Deployment.flush_redis,
        Deployment.restart_postgresql,
        Deployment.exceed_gateway_timeout,
    ],
)
def test_fault_before_the_gateways_reply_refunds_once(deployment, empty_outbox, inject_fault):
    with deployment.gateway.withhold_replies():
        deployment.start_job(submit_pending_refunds)
        wait_until(lambda: deployment.gateway.list_objects("refunds"))
        inject_fault(deployment)
    complete_refund(deployment)
    empty_outbox()

    assert len(deployment.gateway.list_objects("refunds")) == 1
    assert deployment.fetch_values(select(Payment.refunded_minor)) == [AMOUNT_MINOR]
    assert deployment.mail.count_emails(BUYER_EMAIL) == 1


def test_receipt_is_retried_after_an_smtp_timeout_before_its_content(deployment, empty_outbox):
    complete_refund(deployment)
    deployment.mail.stalled_command = "RCPT"

    deployment.start_job(send_due_messages)
    wait_until(lambda: deployment.fetch_values(select(Message.error_code)) == ["smtp_unreachable"])
    deployment.expire_times(Message.next_attempt_at)
    empty_outbox()

    assert deployment.mail.count_emails(BUYER_EMAIL) == 1


def test_receipt_is_not_resent_after_an_smtp_timeout_after_its_content(deployment, empty_outbox):
    complete_refund(deployment)
    deployment.mail.stalled_command = "DATA"

    empty_outbox()

    assert deployment.fetch_values(select(Message.error_code)) == ["delivery_unknown"]
    assert deployment.mail.count_emails(BUYER_EMAIL) == 1
