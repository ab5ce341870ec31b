from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from larkline.bookings.tasks import release_expired_holds
from larkline.bookings.visitor_limits import (
    MAX_HOLD_COUNT_PER_ADDRESS,
    MAX_HOLD_COUNT_PER_EMAIL,
    enforce_attempt_rate,
    enforce_booking_rate,
)
from larkline.core.cryptography import hash_secret
from larkline.models.bookings import Appointment
from larkline.models.contacts import Contact
from larkline.models.messaging import Message
from larkline.providers.payments import GatewayError
from tests.factories.appointments import START_AT, post_public_booking
from tests.factories.booking_types import create_booking_type
from tests.factories.forms import build_field, create_form


class UnreachableGateway:
    def create_checkout(self, request):
        raise GatewayError("unreachable", is_transient=True)


def test_free_booking_is_booked_without_checkout(anonymous_client, free_type):
    body = post_public_booking(anonymous_client, free_type).json()

    assert (body["status"], body["checkoutUrl"]) == ("booked", None)


def test_paid_booking_is_held_for_15_minutes(anonymous_client, paid_type):
    body = post_public_booking(anonymous_client, paid_type).json()

    assert (body["status"], body["holdExpiresAt"]) == ("pending_payment", "2027-01-11T14:15:00Z")


@pytest.mark.parametrize(
    "start_at",
    [
        "2027-01-12T15:10:00Z",
        "2027-01-10T15:00:00Z",
        "2199-12-30T23:59:59-12:00",
        "1970-01-02T00:00:00+14:00",
    ],
)
def test_unlisted_start_is_refused(anonymous_client, free_type, start_at):
    assert post_public_booking(anonymous_client, free_type, startAt=start_at).status_code == 409


def test_active_hold_blocks_another_booking_type(anonymous_client, paid_type, free_type):
    post_public_booking(anonymous_client, paid_type)

    response = post_public_booking(anonymous_client, free_type, email="bob@example.com")

    assert response.json()["code"] == "slot_unavailable"


def test_expired_hold_frees_its_slot_without_a_worker(anonymous_client, paid_type, clock):
    post_public_booking(anonymous_client, paid_type)
    clock.advance_time(minutes=15)

    response = post_public_booking(anonymous_client, paid_type, email="bob@example.com")

    assert response.status_code == 201


def test_returning_visitor_resumes_hold_with_original_expiry(anonymous_client, paid_type, clock):
    expected = post_public_booking(anonymous_client, paid_type).json()
    clock.advance_time(minutes=10)

    assert post_public_booking(anonymous_client, paid_type).json() == expected


def test_hold_is_not_resumed_from_another_address(app, anonymous_client, paid_type):
    post_public_booking(anonymous_client, paid_type)

    response = post_public_booking(TestClient(app, client=("other-client", 1)), paid_type)

    assert response.status_code == 409


def test_failed_checkout_creation_leaves_no_hold(
    anonymous_client, session, paid_type, replace_providers
):
    replace_providers(payment_gateway=UnreachableGateway())

    response = post_public_booking(anonymous_client, paid_type)

    assert (response.status_code, session.scalar(select(Appointment))) == (503, None)


@pytest.fixture
def expired_hold(anonymous_client, paid_type, clock):
    post_public_booking(anonymous_client, paid_type)
    clock.advance_time(minutes=15)


def test_job_releases_an_expired_hold(runtime, session, expired_hold):
    release_expired_holds(runtime)

    assert session.scalar(select(Appointment.status)) == "cancelled"


def test_released_hold_sends_nothing(runtime, session, expired_hold):
    release_expired_holds(runtime)

    assert session.scalar(select(Message)) is None


def test_released_hold_keeps_the_lead(runtime, session, expired_hold):
    release_expired_holds(runtime)

    assert session.scalar(select(Contact.email)) == "ann@example.com"


def test_hold_count_is_limited_per_email(anonymous_client, paid_type):
    for day_index in range(1, MAX_HOLD_COUNT_PER_EMAIL + 1):
        post_public_booking(anonymous_client, paid_type, START_AT + timedelta(days=day_index))

    assert post_public_booking(anonymous_client, paid_type).status_code == 429


def test_hold_count_is_limited_per_address(anonymous_client, paid_type):
    for day_index in range(1, MAX_HOLD_COUNT_PER_ADDRESS + 1):
        start_at = START_AT + timedelta(days=day_index)
        post_public_booking(anonymous_client, paid_type, start_at, email=f"{day_index}@example.com")

    assert post_public_booking(anonymous_client, paid_type).status_code == 429


@pytest.mark.parametrize(
    ("count_request", "hourly_limit"), [(enforce_booking_rate, 40), (enforce_attempt_rate, 1200)]
)
def test_request_above_the_hourly_limit_books_nothing(
    anonymous_client, runtime, session, free_type, count_request, hourly_limit
):
    visitor_hash = hash_secret(runtime.settings, "testclient")
    for _ in range(hourly_limit - 1):
        count_request(runtime, free_type.workspace_id, visitor_hash)
    post_public_booking(anonymous_client, free_type)

    response = post_public_booking(anonymous_client, free_type, START_AT + timedelta(days=1))

    assert response.status_code == 429
    assert session.scalars(select(Appointment.start_at)).all() == [START_AT]


@pytest.mark.parametrize("fields", [{"phone": "12"}, {"smsConsent": True}])
def test_unusable_phone_is_refused(anonymous_client, free_type, fields):
    response = post_public_booking(anonymous_client, free_type, **fields)

    assert response.json()["fields"] == {"phone": "invalid_phone"}


def test_missing_required_answer_is_refused(anonymous_client, session, workspace):
    booking_type = create_booking_type(
        session, workspace, form_id=create_form(session, workspace).id
    )

    response = post_public_booking(anonymous_client, booking_type)

    assert response.json()["fields"] == {"answers.goal": "required"}


def test_editing_the_form_keeps_old_answers(client, session, workspace):
    form = create_form(session, workspace)
    booking_type = create_booking_type(session, workspace, form_id=form.id)
    booking = post_public_booking(client, booking_type, answers={"goal": "Launch"}).json()

    form.fields = [build_field(label="Another question")]
    session.commit()

    answers = client.get(f"/appointments/{booking['id']}").json()["answers"]
    assert answers == [{"label": "What is your goal?", "value": "Launch"}]


def test_booking_keeps_entered_phone_without_overwriting_contact(client, free_type, contact):
    booking = post_public_booking(client, free_type, phone="(202) 555-0199").json()

    detail = client.get(f"/appointments/{booking['id']}").json()
    assert (detail["clientPhone"], detail["contact"]["phone"]) == ("+12025550199", contact.phone)
