import pytest
from sqlalchemy import select

from larkline.bookings.settlement import confirm_paid_appointment
from larkline.models.bookings import Appointment
from larkline.models.events import EventType
from larkline.models.payments import Payment, Refund
from larkline.payments.records import mark_payment_succeeded
from tests.factories.appointments import post_public_booking, submit_checkout
from tests.factories.workspaces import get_owner
from tests.queries import list_events


@pytest.fixture
def hold(anonymous_client, paid_type):
    return post_public_booking(anonymous_client, paid_type).json()


@pytest.fixture
def displaced_hold(anonymous_client, hold, free_type, clock):
    clock.advance_time(minutes=16)
    post_public_booking(anonymous_client, free_type, email="bob@example.com")
    clock.advance_time(minutes=1)
    return hold


def settle_hold(session, hold, now):
    payment = session.get(Payment, hold["paymentId"])
    mark_payment_succeeded(session, payment, now)
    confirm_paid_appointment(session, payment, now)
    session.commit()


def test_payment_books_the_hold(paid_appointment):
    assert paid_appointment.status == "booked"


def test_declined_then_accepted_card_records_one_booking(
    anonymous_client, session, paid_type, hold
):
    submit_checkout(anonymous_client, hold, "failed")

    submit_checkout(anonymous_client, post_public_booking(anonymous_client, paid_type).json())

    assert len(list_events(session, EventType.BOOKING_MADE)) == 1


def test_late_payment_books_a_free_slot(session, hold, clock):
    clock.advance_time(minutes=17)

    settle_hold(session, hold, clock.time)

    assert session.get(Appointment, hold["id"]).status == "booked"


def test_repeated_late_payment_for_a_taken_slot_is_refunded_once(session, displaced_hold, clock):
    settle_hold(session, displaced_hold, clock.time)
    settle_hold(session, displaced_hold, clock.time)

    assert session.scalars(select(Refund.amount_minor)).all() == [15_000]


def test_late_payment_refund_notifies_both_parties(
    session, workspace, displaced_hold, clock, deliver_messages
):
    settle_hold(session, displaced_hold, clock.time)

    assert "refunded" in deliver_messages()[-1].subject
    assert "refunded" in deliver_messages(get_owner(session, workspace).email)[-1].subject


def test_payment_for_a_hold_that_the_owner_released_is_refunded(client, session, hold, clock):
    client.post(f"/appointments/{hold['id']}/cancel", json={})

    settle_hold(session, hold, clock.time)

    assert session.scalars(select(Refund.amount_minor)).all() == [15_000]


def test_late_payment_page_explains_the_refund(anonymous_client, session, displaced_hold, clock):
    settle_hold(session, displaced_hold, clock.time)

    assert "being refunded in full" in anonymous_client.get(displaced_hold["manageUrl"]).text


def test_payment_names_its_appointment(client, hold):
    assert client.get(f"/payments/{hold['paymentId']}").json()["appointmentId"] == hold["id"]
