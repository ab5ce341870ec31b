import pytest
from sqlalchemy import select

from larkline.bookings.self_service import cancel_as_client
from larkline.core.errors import ConflictError
from larkline.models.payments import Refund
from larkline.payments.refunds import request_refund
from tests.clock import NOW
from tests.factories.appointments import (
    START_AT,
    create_appointment,
    post_public_booking,
    submit_checkout,
)
from tests.factories.workspaces import get_owner


def post_cancellation(client, appointment, **body):
    return client.post(f"/appointments/{appointment.id}/cancel", json=body)


def list_refund_amounts(session):
    return sorted(session.scalars(select(Refund.amount_minor)))


def test_cancellation_frees_the_slot(client, free_type, appointment):
    post_cancellation(client, appointment)

    assert post_public_booking(client, free_type).status_code == 201


@pytest.mark.parametrize(("refund", "expected"), [(True, [15_000]), (False, [])])
def test_owner_chooses_whether_to_refund(client, session, paid_appointment, refund, expected):
    post_cancellation(client, paid_appointment, refund=refund)

    assert list_refund_amounts(session) == expected


def test_repeated_cancellation_sends_one_email(client, appointment, deliver_messages):
    post_cancellation(client, appointment)
    post_cancellation(client, appointment)

    assert len(deliver_messages()) == 1


def test_owner_can_cancel_without_notifying(client, appointment, deliver_messages):
    post_cancellation(client, appointment, notifyClient=False)

    assert deliver_messages() == []


@pytest.mark.parametrize(("percent", "expected"), [(100, [15_000]), (50, [7_500]), (0, [])])
def test_client_cancellation_applies_refund_percent(session, paid_appointment, percent, expected):
    paid_appointment.refund_percent = percent

    cancel_as_client(session, paid_appointment, NOW)

    assert list_refund_amounts(session) == expected


def test_earlier_refund_counts_towards_refund_percent(session, paid_appointment):
    paid_appointment.refund_percent = 50
    request_refund(session, paid_appointment.payment, 5_000, NOW)

    cancel_as_client(session, paid_appointment, NOW)

    assert list_refund_amounts(session) == [2_500, 5_000]


def test_client_cannot_cancel_after_the_cutoff(session, appointment):
    appointment.cancellation_cutoff_min = 48 * 60

    with pytest.raises(ConflictError, match="could be changed until"):
        cancel_as_client(session, appointment, NOW)


def test_timely_cancellation_returns_the_package_credit(session, paid_type, contact, purchase):
    appointment = create_appointment(session, paid_type, contact, package_purchase_id=purchase.id)

    cancel_as_client(session, appointment, NOW)

    assert purchase.remaining_count == 2


def test_client_cancels_under_the_policy_that_she_booked_with(anonymous_client, session, paid_type):
    paid_type.refund_percent = 50
    session.commit()
    hold = post_public_booking(anonymous_client, paid_type).json()
    submit_checkout(anonymous_client, hold)
    paid_type.refund_percent, paid_type.cancellation_cutoff_min = 0, 48 * 60
    session.commit()

    anonymous_client.post(f"{hold['manageUrl']}/cancel")

    assert list_refund_amounts(session) == [7_500]


@pytest.fixture
def cash_booking(client, paid_type, contact):
    body = {
        "bookingTypeId": str(paid_type.id),
        "contactId": str(contact.id),
        "startAt": START_AT.isoformat(),
        "paymentMethod": "paid_elsewhere",
    }
    return client.post("/appointments", json=body).json()


def test_client_cancellation_records_no_refund_of_an_external_payment(
    anonymous_client, session, cash_booking
):
    page = anonymous_client.post(f"{cash_booking['manageUrl']}/cancel")

    assert "This booking is cancelled" in page.text
    assert list_refund_amounts(session) == []


def test_owner_is_told_that_an_external_payment_was_not_refunded(
    anonymous_client, session, workspace, cash_booking, deliver_messages
):
    anonymous_client.post(f"{cash_booking['manageUrl']}/cancel")

    [email] = deliver_messages(get_owner(session, workspace).email)
    assert "Paid elsewhere: $150" in email.body
