import pytest
from sqlalchemy import select

from larkline.models.payments import Order, Payment
from tests.factories.booking_types import create_booking_type
from tests.factories.funnels import (
    build_checkout_block,
    build_content,
    create_published_funnel,
)


@pytest.fixture
def publish_checkout(session, workspace):
    def publish_block(**props):
        content = build_content(build_checkout_block(**props))
        create_published_funnel(session, workspace, content, build_content(slug="thanks"))

    return publish_block


def submit_order(client, **inputs):
    data = {"blockId": "checkout", "name": "Ann Lee", "email": "ann@example.com"} | inputs
    return client.post("/p/guide", data=data, follow_redirects=False)


def create_half_price_coupon(client):
    client.post("/coupons", json={"code": "HALF", "percentOff": 50}).raise_for_status()


def test_published_price_is_charged(client, session, publish_checkout):
    publish_checkout()

    submit_order(client, priceMinor="1")

    assert session.scalars(select(Payment.amount_minor)).one() == 4900


def test_package_is_sold_at_its_own_price(client, session, workspace, publish_checkout):
    booking_type_id = str(create_booking_type(session, workspace).id)
    body = {
        "name": "Five",
        "bookingTypeId": booking_type_id,
        "sessionCount": 5,
        "priceMinor": 60000,
    }
    package_id = client.post("/packages", json=body).json()["id"]
    publish_checkout(offer={"kind": "package", "packageId": package_id})

    submit_order(client)

    payment = session.scalars(select(Payment)).one()
    assert (payment.purpose, payment.amount_minor) == ("package", 60000)


@pytest.mark.parametrize(("accepts_coupons", "expected_minor"), [(True, 2450), (False, 4900)])
def test_coupon_applies_only_if_accepted(
    client, session, publish_checkout, accepts_coupons, expected_minor
):
    create_half_price_coupon(client)
    publish_checkout(acceptsCoupons=accepts_coupons)

    submit_order(client, couponCode="half")

    assert session.scalars(select(Payment.amount_minor)).one() == expected_minor


@pytest.mark.parametrize("inputs", [{"couponCode": "UNKNOWN"}, {"email": "ann@"}, {"name": " "}])
def test_refused_input_is_marked_on_the_page(client, publish_checkout, inputs):
    publish_checkout()

    assert submit_order(client, **inputs).text.count('aria-invalid="true"') == 1


def test_disconnected_payments_show_the_page_again(client, publish_checkout, replace_providers):
    publish_checkout()
    replace_providers(payment_gateway=None)

    assert 'value="Ann Lee"' in submit_order(client).text


def test_order_carries_the_tags_and_the_next_step(client, session, publish_checkout):
    publish_checkout(tags=["buyer"])

    submit_order(client)

    order = session.scalars(select(Order)).one()
    assert (order.tag_names, order.next_url) == (["buyer"], "http://testserver/p/guide/thanks")
