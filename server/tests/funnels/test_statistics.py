from datetime import timedelta

import pytest

from larkline.models.payments import Payment, PaymentPurpose, PaymentStatus
from tests.clock import NOW
from tests.factories.appointments import post_public_booking
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.funnels import (
    build_content,
    create_form_block,
    create_funnel,
    create_published_funnel,
)


@pytest.fixture
def funnel(session, workspace):
    block = create_form_block(session, workspace)
    return create_published_funnel(
        session, workspace, build_content(block), build_content(block, slug="second")
    )


def get_statistics(client, funnel, **parameters):
    return client.get(f"/funnels/{funnel.id}/statistics", params=parameters).json()


def submit_form(client, path="/p/guide"):
    client.post(path, data={"blockId": "form", "answers.email": "ann@example.com"})


def create_payment(session, contact, succeeded_at=NOW, refunded_minor=0):
    session.add(
        Payment(
            workspace_id=contact.workspace_id,
            contact_id=contact.id,
            purpose=PaymentPurpose.CHECKOUT,
            description="Workbook",
            amount_minor=5000,
            refunded_minor=refunded_minor,
            currency="USD",
            status=PaymentStatus.SUCCEEDED,
            created_at=succeeded_at,
            succeeded_at=succeeded_at,
        )
    )
    session.commit()


def test_visits_are_counted_per_step(client, funnel):
    for path in ("/p/guide", "/p/guide/sign-up", "/p/guide", "/p/guide/second"):
        client.get(path)

    figures = get_statistics(client, funnel)["figuresByPageId"]
    assert [figures[str(page.id)]["visitCount"] for page in funnel.pages] == [3, 1]


def test_list_shows_the_visits_of_all_steps(client, funnel):
    client.get("/p/guide")
    client.get("/p/guide/second")

    assert client.get("/funnels").json()["items"][0]["visits"] == 2


@pytest.mark.parametrize(
    ("method", "headers"),
    [
        ("GET", {"User-Agent": "Mozilla/5.0 (compatible; Googlebot/2.1)"}),
        ("GET", {"User-Agent": "facebookexternalhit/1.1"}),
        ("GET", {"Sec-Purpose": "prefetch"}),
        ("HEAD", {}),
    ],
)
def test_automated_request_is_not_a_visit(client, funnel, method, headers):
    client.request(method, "/p/guide", headers=headers).raise_for_status()

    assert get_statistics(client, funnel)["total"]["visitCount"] == 0


def test_preview_is_not_a_visit(client, funnel):
    client.get(f"/pages/{funnel.pages[0].id}/preview").raise_for_status()

    assert get_statistics(client, funnel)["total"]["visitCount"] == 0


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (7, 0)])
def test_period_excludes_earlier_visits(client, funnel, clock, age_days, expected_count):
    client.get("/p/guide")

    clock.advance_time(days=age_days)

    assert get_statistics(client, funnel, dayCount=7)["total"]["visitCount"] == expected_count


def test_contact_who_converts_twice_is_one_lead(client, funnel):
    submit_form(client)
    submit_form(client, "/p/guide/second")

    assert get_statistics(client, funnel)["total"]["leadCount"] == 1


def test_revenue_of_a_lead_is_counted_once_and_net_of_refunds(client, session, workspace, funnel):
    contact = create_contact(session, workspace, email="ann@example.com")
    submit_form(client)
    submit_form(client, "/p/guide/second")

    create_payment(session, contact, refunded_minor=1000)

    assert get_statistics(client, funnel)["total"]["revenueMinor"] == 4000


def test_payment_before_the_conversion_is_not_revenue(client, session, workspace, funnel):
    contact = create_contact(session, workspace, email="ann@example.com")
    create_payment(session, contact, succeeded_at=NOW - timedelta(hours=1))

    submit_form(client)

    assert get_statistics(client, funnel)["total"]["revenueMinor"] == 0


def test_booking_from_a_booking_block_is_a_lead_and_a_booking(client, session, workspace, funnel):
    booking_type = create_booking_type(session, workspace)

    post_public_booking(client, booking_type, referrerPageId=str(funnel.pages[0].id))

    total = get_statistics(client, funnel)["total"]
    assert (total["leadCount"], total["bookingCount"]) == (1, 1)


def test_top_funnel_has_the_most_visits(client, session, workspace, funnel):
    create_funnel(session, workspace, path_prefix="newer", created_at=NOW + timedelta(seconds=1))

    client.get("/p/guide")

    assert client.get("/funnel-overview").json()["topFunnel"]["id"] == str(funnel.id)
