from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from dev.fake_payments import build_payment_webhook, event_adapter
from larkline.checkout.tasks import reconcile_pending_payments
from larkline.models.contacts import Contact, Stage
from larkline.models.messaging import Message
from larkline.models.payments import Payment, PaymentStatus, Refund
from larkline.payments.checkouts import resume_checkout
from larkline.providers.payments import GatewayEvent, GatewayStatus
from tests.clock import NOW
from tests.factories.appointments import post_public_booking
from tests.factories.booking_types import create_booking_type
from tests.factories.payments import (
    RETURN_URL,
    create_pending_payment,
    post_payment_webhook,
    post_webhook,
)


@pytest.fixture
def gateway(runtime):
    return runtime.providers.payment_gateway


@pytest.fixture
def payment(session, gateway, workspace):
    return create_pending_payment(session, gateway, workspace)


def retry_after_decline(client, session, gateway, payment):
    post_payment_webhook(client, payment.provider_ref, GatewayStatus.FAILED)
    session.refresh(payment)
    resume_checkout(session, gateway, payment, NOW)
    session.commit()


def load_status(session, payment):
    return session.scalar(select(Payment.status).where(Payment.id == payment.id))


@pytest.mark.parametrize(
    "statuses",
    [["succeeded"], ["failed", "succeeded"], ["succeeded", "failed"], ["succeeded", "pending"]],
)
def test_success_wins_in_any_webhook_order(anonymous_client, session, payment, statuses):
    for status in statuses:
        post_payment_webhook(anonymous_client, payment.provider_ref, GatewayStatus(status))

    assert load_status(session, payment) == PaymentStatus.SUCCEEDED


def test_success_moves_contact_to_customer(anonymous_client, session, payment):
    post_payment_webhook(anonymous_client, payment.provider_ref, GatewayStatus.SUCCEEDED)

    assert session.scalar(select(Contact.stage)) == Stage.CUSTOMER


def test_concurrent_success_webhooks_send_one_receipt(anonymous_client, session, payment):
    bodies = [
        build_payment_webhook(payment.provider_ref, GatewayStatus.SUCCEEDED) for _ in range(8)
    ]

    with ThreadPoolExecutor(len(bodies)) as executor:
        list(executor.map(lambda body: post_webhook(anonymous_client, body), bodies))

    assert session.scalars(select(Message.subject)).all() == [
        "Your receipt from Northlight Coaching"
    ]


def test_repeated_event_id_is_ignored(anonymous_client, session, payment):
    for status in (GatewayStatus.PENDING, GatewayStatus.SUCCEEDED):
        event = GatewayEvent(
            event_id="event-1", subject="payment", provider_ref=payment.provider_ref, status=status
        )
        post_webhook(anonymous_client, event_adapter.dump_json(event))

    assert load_status(session, payment) == PaymentStatus.PENDING


def test_unsigned_webhook_is_refused(anonymous_client, payment):
    body = build_payment_webhook(payment.provider_ref, GatewayStatus.SUCCEEDED)

    assert anonymous_client.post("/webhooks/payments", content=body).status_code == 401


def test_webhook_for_unknown_payment_is_acknowledged(anonymous_client):
    assert (
        post_payment_webhook(anonymous_client, "unknown", GatewayStatus.SUCCEEDED).status_code
        == 200
    )


def test_failure_of_replaced_attempt_keeps_retry_pending(
    anonymous_client, session, gateway, payment
):
    first_ref = payment.provider_ref
    retry_after_decline(anonymous_client, session, gateway, payment)

    post_payment_webhook(anonymous_client, first_ref, GatewayStatus.FAILED)

    assert load_status(session, payment) == PaymentStatus.PENDING


def test_second_successful_attempt_is_refunded_once(anonymous_client, session, gateway, payment):
    first_ref = payment.provider_ref
    retry_after_decline(anonymous_client, session, gateway, payment)

    for payment_ref in (payment.provider_ref, first_ref, first_ref):
        post_payment_webhook(anonymous_client, payment_ref, GatewayStatus.SUCCEEDED)

    assert session.scalars(select(Payment.provider_ref).join(Refund)).all() == [first_ref]


def test_returning_buyer_settles_payment_without_webhook(
    anonymous_client, session, gateway, payment
):
    gateway.finish_checkout(payment.provider_ref, GatewayStatus.SUCCEEDED)

    response = anonymous_client.get(
        f"/checkout/return/{payment.provider_ref}", follow_redirects=False
    )

    assert response.headers["Location"] == RETURN_URL
    assert load_status(session, payment) == PaymentStatus.SUCCEEDED


def test_status_in_return_url_is_not_trusted(anonymous_client, session, payment):
    anonymous_client.get(f"/checkout/return/{payment.provider_ref}?status=succeeded")

    assert load_status(session, payment) == PaymentStatus.PENDING


def test_reconcile_settles_payment_with_lost_webhook(runtime, session, clock, gateway, payment):
    gateway.finish_checkout(payment.provider_ref, GatewayStatus.SUCCEEDED)
    clock.advance_time(minutes=1)

    reconcile_pending_payments(runtime)

    assert load_status(session, payment) == PaymentStatus.SUCCEEDED


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected"), [(14, GatewayStatus.PENDING), (15, GatewayStatus.FAILED)]
)
def test_reconcile_cancels_checkout_only_after_expiry(
    runtime, clock, gateway, payment, elapsed_minutes, expected
):
    clock.advance_time(minutes=elapsed_minutes)

    reconcile_pending_payments(runtime)

    assert gateway.fetch_payment_status(payment.provider_ref) == expected


def test_late_success_for_taken_slot_is_refunded_once(anonymous_client, session, workspace, clock):
    booking_type = create_booking_type(session, workspace, price_minor=15_000)
    post_public_booking(anonymous_client, booking_type)
    late_ref = session.scalar(select(Payment.provider_ref))
    clock.advance_time(minutes=16)
    post_public_booking(anonymous_client, booking_type, email="ben@example.com")

    for _ in range(2):
        post_payment_webhook(anonymous_client, late_ref, GatewayStatus.SUCCEEDED)

    assert session.scalars(select(Refund.amount_minor)).all() == [15_000]
