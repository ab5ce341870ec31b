from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.fake_payments import event_adapter
from larkline.checkout.tasks import submit_pending_refunds
from larkline.models.messaging import Message
from larkline.models.payments import PaymentStatus, Refund
from larkline.providers.payments import GatewayError, GatewayEvent, GatewayStatus
from tests.factories.contacts import create_contact
from tests.factories.payments import create_payment, post_refund, post_webhook
from tests.factories.workspaces import create_workspace


class UnreachableGateway:
    def submit_refund(self, request):
        raise GatewayError("timeout", is_transient=True)


@pytest.fixture
def payment(session, workspace):
    return create_payment(session, workspace, contact_id=create_contact(session, workspace).id)


@pytest.fixture
def failed_refund_id(client, runtime, payment):
    gateway = runtime.providers.payment_gateway
    gateway.set_refund_status(GatewayStatus.FAILED)
    refund_id = post_refund(client, payment, 2000).json()["id"]
    submit_pending_refunds(runtime)
    gateway.set_refund_status(GatewayStatus.SUCCEEDED)
    return refund_id


def fetch_payment(client, payment):
    return client.get(f"/payments/{payment.id}").json()


def list_refund_statuses(client, payment):
    return [refund["status"] for refund in fetch_payment(client, payment)["refunds"]]


@pytest.mark.parametrize(
    ("amounts", "expected"),
    [([2000], ("refunded", 0)), ([500], ("succeeded", 1500)), ([500, 1500], ("refunded", 0))],
)
def test_payment_is_refunded_once_nothing_is_left(client, runtime, payment, amounts, expected):
    for amount_minor in amounts:
        post_refund(client, payment, amount_minor)

    submit_pending_refunds(runtime)

    body = fetch_payment(client, payment)
    assert (body["status"], body["refundableMinor"]) == expected


def test_concurrent_refunds_cannot_exceed_payment(client, payment):
    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(lambda _: post_refund(client, payment, 1500), range(6))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 5}


def test_repeated_request_creates_one_refund(client, payment):
    refund_id = str(uuid4())

    for _ in range(2):
        post_refund(client, payment, 500, id=refund_id)

    assert list_refund_statuses(client, payment) == ["pending"]


def test_unpaid_payment_cannot_be_refunded(client, session, workspace):
    payment = create_payment(session, workspace, status=PaymentStatus.PENDING, succeeded_at=None)

    assert post_refund(client, payment, 1).json()["code"] == "refund_exceeds_payment"


def test_payment_of_another_workspace_cannot_be_refunded(client, session):
    payment = create_payment(session, create_workspace(session))

    assert post_refund(client, payment, 1).status_code == 404


def test_failed_refund_stays_visible(client, failed_refund_id):
    [listed] = client.get("/payments", params={"filter": "refund_failed"}).json()["items"]

    assert listed["refunds"][0]["id"] == failed_refund_id


def test_failed_refund_succeeds_on_retry(client, runtime, payment, failed_refund_id):
    client.post(f"/refunds/{failed_refund_id}/retry")

    submit_pending_refunds(runtime)

    assert list_refund_statuses(client, payment) == ["succeeded"]


@pytest.mark.usefixtures("failed_refund_id")
def test_failed_refund_is_not_counted_after_another_covers_it(client, payment):
    post_refund(client, payment, 2000)

    assert client.get("/payments/summary").json()["failedRefundCount"] == 0


def test_refund_stays_pending_after_timeout(client, replace_providers, payment):
    post_refund(client, payment, 2000)

    submit_pending_refunds(replace_providers(payment_gateway=UnreachableGateway()))

    assert list_refund_statuses(client, payment) == ["pending"]


def test_repeated_refund_webhooks_count_once(client, session, payment):
    post_refund(client, payment, 500)
    refund_ref = session.scalar(select(Refund.provider_ref))

    for event_id in ("event-1", "event-2"):
        event = GatewayEvent(
            event_id=event_id,
            subject="refund",
            provider_ref=refund_ref,
            status=GatewayStatus.SUCCEEDED,
        )
        post_webhook(client, event_adapter.dump_json(event))

    assert fetch_payment(client, payment)["refundedMinor"] == 500


def test_refund_emails_contact(client, runtime, session, payment):
    post_refund(client, payment, 550)

    submit_pending_refunds(runtime)

    assert "Refunded: $5.50" in session.scalar(select(Message.body))


def test_refund_of_external_payment_needs_no_gateway(client, session, workspace, replace_providers):
    payment = create_payment(session, workspace, provider_ref=None)
    post_refund(client, payment, 2000)

    submit_pending_refunds(replace_providers(payment_gateway=None))

    assert list_refund_statuses(client, payment) == ["succeeded"]
