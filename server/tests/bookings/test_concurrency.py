import asyncio
from collections import Counter
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import func, select

from larkline.models.bookings import Appointment
from larkline.packages.links import build_purchase_token
from tests.factories.appointments import START_AT, create_appointment, post_public_booking
from tests.factories.payments import create_coupon


@pytest.fixture
def count_statuses(app, runtime):
    """Return a function that sends requests at the same time and counts their status codes."""
    # A contended asyncio.Semaphore binds to one event loop, and each test runs its own.
    app.state.database_semaphore = asyncio.Semaphore(runtime.settings.database_pool_size)

    async def send_requests(request_count, send_request):
        transport = httpx.ASGITransport(app)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
            requests = [send_request(client, index) for index in range(request_count)]
            return Counter(response.status_code for response in await asyncio.gather(*requests))

    return lambda *arguments: asyncio.run(send_requests(*arguments))


def get_distinct_start(index):
    day_offset, hour_offset = divmod(index, 5)
    return START_AT + timedelta(days=day_offset, hours=hour_offset)


def test_one_of_200_attempts_wins_a_slot(count_statuses, paid_type):
    def send_request(client, index):
        return post_public_booking(client, paid_type, email=f"{index}@example.com")

    assert count_statuses(200, send_request) == {201: 1, 409: 199}


def test_one_of_10_attempts_across_two_types_wins(count_statuses, paid_type, free_type):
    def send_request(client, index):
        booking_type = paid_type if index % 2 else free_type
        return post_public_booking(client, booking_type, email=f"{index}@example.com")

    assert count_statuses(10, send_request) == {201: 1, 409: 9}


def test_one_of_200_attempts_takes_the_last_credit(count_statuses, settings, paid_type, purchase):
    token = build_purchase_token(settings, purchase.id)

    def send_request(client, index):
        return post_public_booking(client, paid_type, get_distinct_start(index), packageToken=token)

    assert count_statuses(200, send_request) == {201: 1, 409: 199}


def test_one_of_200_attempts_takes_the_last_coupon_use(
    count_statuses, session, workspace, paid_type
):
    coupon = create_coupon(session, workspace, use_limit=1)

    def send_request(client, index):
        fields = {"email": f"{index}@example.com", "couponCode": coupon.code}
        return post_public_booking(client, paid_type, get_distinct_start(index), **fields)

    assert count_statuses(200, send_request) == {201: 1, 409: 199}


def test_double_submit_resumes_one_hold(count_statuses, session, paid_type):
    statuses = count_statuses(5, lambda client, _: post_public_booking(client, paid_type))

    assert (statuses, session.scalar(select(func.count(Appointment.id)))) == ({201: 5}, 1)


def test_one_of_5_reschedules_wins_a_slot(count_statuses, client, session, free_type, contact):
    appointments = [
        create_appointment(session, free_type, contact, start_at=get_distinct_start(index + 1))
        for index in range(5)
    ]

    def send_request(async_client, index):
        path = f"/appointments/{appointments[index].id}/reschedule"
        return async_client.post(
            path, json={"startAt": START_AT.isoformat()}, headers=dict(client.headers)
        )

    assert count_statuses(5, send_request) == {200: 1, 409: 4}
