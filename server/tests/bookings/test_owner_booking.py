from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.appointments import START_AT, create_appointment
from tests.factories.booking_types import create_time_off
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace


@pytest.fixture
def post_booking(client, paid_type, contact):
    defaults = {
        "bookingTypeId": str(paid_type.id),
        "contactId": str(contact.id),
        "startAt": START_AT.isoformat(),
    }
    return lambda **fields: client.post("/appointments", json=defaults | fields)


def test_owner_books_outside_the_hours(post_booking):
    assert post_booking(startAt="2027-01-12T21:10:00-05:00").json()["status"] == "booked"


def test_owner_cannot_double_book(post_booking, appointment):
    assert post_booking().status_code == 409


def test_owner_cannot_book_during_time_off(post_booking, session, workspace):
    create_time_off(session, workspace, START_AT, START_AT + timedelta(hours=1))

    assert post_booking().status_code == 409


def test_repeated_create_returns_the_same_appointment(post_booking):
    expected = post_booking(id=str(uuid4()), paymentMethod="paid_elsewhere").json()

    assert post_booking(id=expected["id"], paymentMethod="paid_elsewhere").json() == expected


def test_free_booking_has_no_payment(post_booking):
    assert post_booking(paymentMethod="free").json()["payment"] is None


def test_paid_elsewhere_counts_as_revenue(client, post_booking):
    post_booking(paymentMethod="paid_elsewhere")

    assert client.get("/payments/summary").json()["revenueMinor"] == 15_000


def test_payment_link_holds_the_time_for_24_hours(post_booking):
    body = post_booking(paymentMethod="payment_link").json()

    assert (body["status"], body["holdExpiresAt"]) == ("pending_payment", "2027-01-12T14:00:00Z")


def test_payment_link_is_emailed(post_booking, deliver_messages):
    body = post_booking(paymentMethod="payment_link").json()

    assert f"Pay and confirm: {body['manageUrl']}" in deliver_messages()[0].body


def test_payment_link_requires_an_email_address(post_booking, session, workspace):
    contact = create_contact(session, workspace, email=None, phone="+12025550177")

    response = post_booking(contactId=str(contact.id), paymentMethod="payment_link")

    assert response.json()["code"] == "payment_link_needs_email"


def test_package_booking_takes_a_credit(post_booking, session, purchase):
    post_booking(paymentMethod="package")

    session.refresh(purchase)
    assert purchase.remaining_count == 0


def test_package_booking_requires_a_credit(post_booking):
    assert post_booking(paymentMethod="package").json()["code"] == "no_package_credit"


def test_booking_reuses_the_last_time_zone_of_the_contact(
    post_booking, session, free_type, contact
):
    start_at = START_AT + timedelta(days=1)
    create_appointment(
        session, free_type, contact, start_at=start_at, client_time_zone="Asia/Tokyo"
    )

    assert post_booking().json()["clientTimeZone"] == "Asia/Tokyo"


def test_contact_of_another_workspace_is_not_found(post_booking, session):
    contact = create_contact(session, create_workspace(session))

    assert post_booking(contactId=str(contact.id)).status_code == 404


def test_location_field_of_a_payment_request_omits_the_video_link(
    client, session, paid_type, post_booking, deliver_messages
):
    paid_type.location = "https://meet.example.com/a"
    session.commit()
    client.put("/booking-messages/payment_request", json={"subject": "{location}", "body": "Pay"})

    post_booking(paymentMethod="payment_link")

    assert deliver_messages()[0].subject == "Video call"
