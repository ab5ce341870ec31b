from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from larkline.checkout.orders import Buyer, Offer, place_order
from larkline.models.contacts import Contact
from larkline.models.messaging import Message
from larkline.models.packages import PackagePurchase
from larkline.models.payments import Payment, PaymentStatus
from larkline.tags.assignments import TAG_NAMES
from tests.clock import NOW
from tests.factories.payments import create_coupon, create_package, post_package_order


@pytest.fixture
def package(session, workspace):
    return create_package(session, workspace)


def finish_checkout(client, redirect, status):
    """Press a button on the fake checkout page, and return the page that the buyer lands on."""
    return client.post(redirect.headers["Location"], data={"status": status})


def test_paid_order_grants_package(anonymous_client, session, package):
    page = finish_checkout(
        anonymous_client, post_package_order(anonymous_client, package), "succeeded"
    )

    assert "Book your sessions" in page.text
    assert session.scalars(select(PackagePurchase)).one().remaining_count == 6


def test_declined_order_grants_nothing(anonymous_client, session, package):
    page = finish_checkout(
        anonymous_client, post_package_order(anonymous_client, package), "failed"
    )

    assert "Try again" in page.text
    assert session.scalar(select(PackagePurchase)) is None


def test_retry_after_decline_pays_the_same_payment(anonymous_client, session, package):
    page = finish_checkout(
        anonymous_client, post_package_order(anonymous_client, package), "failed"
    )

    finish_checkout(
        anonymous_client, anonymous_client.post(page.url, follow_redirects=False), "succeeded"
    )

    assert session.scalars(select(Payment.status)).all() == [PaymentStatus.SUCCEEDED]


def test_expired_order_cannot_be_retried(anonymous_client, clock, package):
    page = finish_checkout(
        anonymous_client, post_package_order(anonymous_client, package), "failed"
    )
    clock.advance_time(minutes=30)

    assert "This checkout has expired" in anonymous_client.post(page.url).text


def test_order_keeps_session_count_when_package_is_edited(anonymous_client, session, package):
    redirect = post_package_order(anonymous_client, package)
    package.session_count = 2
    session.commit()

    finish_checkout(anonymous_client, redirect, "succeeded")

    assert session.scalar(select(PackagePurchase.session_count)) == 6


def test_receipt_itemizes_coupon(anonymous_client, session, workspace, package):
    create_coupon(session, workspace, percent_off=20)

    finish_checkout(
        anonymous_client,
        post_package_order(anonymous_client, package, coupon_code=" save "),
        "succeeded",
    )

    receipt = session.scalar(select(Message.body).where(Message.subject.startswith("Your receipt")))
    assert "Price: $900\nCoupon SAVE: -$180\nTotal paid: $720" in receipt


def test_price_in_request_is_ignored(anonymous_client, session, package):
    post_package_order(anonymous_client, package, price_minor="1")

    assert session.scalar(select(Payment.amount_minor)) == 90_000


def test_full_discount_needs_no_payment(anonymous_client, session, workspace, package):
    create_coupon(session, workspace, percent_off=100)

    post_package_order(anonymous_client, package, coupon_code="SAVE")

    assert session.scalars(select(PackagePurchase.payment_id)).all() == [None]


def test_invalid_email_keeps_escaped_input(anonymous_client, package):
    page = post_package_order(anonymous_client, package, name="<Ann>", email="ann@")

    assert page.status_code == 422
    assert 'value="&lt;Ann&gt;"' in page.text


def test_order_without_gateway_writes_nothing(
    anonymous_client, session, replace_providers, package
):
    replace_providers(payment_gateway=None)

    page = post_package_order(anonymous_client, package)

    assert "Online payment isn’t available" in page.text
    assert session.scalar(select(Contact)) is None


def test_archived_package_cannot_be_bought(anonymous_client, session, workspace):
    package = create_package(session, workspace, archived_at=NOW)

    assert "no longer on sale" in post_package_order(anonymous_client, package).text


@pytest.mark.parametrize(("status", "expected_tags"), [("succeeded", ["buyer"]), ("failed", [])])
def test_buyer_is_tagged_only_after_payment(
    anonymous_client, runtime, session, workspace, status, expected_tags
):
    offer = Offer(name="Workshop", price_minor=4900, offer_url="/offer", tag_names=["buyer"])
    buyer = Buyer(name="Ann", email="ann@example.com")
    url = place_order(
        session, runtime.providers.payment_gateway, workspace, offer, buyer, "192.0.2.1", NOW
    )
    session.commit()

    anonymous_client.post(url, data={"status": status})

    assert session.scalar(select(TAG_NAMES).select_from(Contact)) == expected_tags


def test_concurrent_orders_for_last_coupon_use_have_one_winner(
    anonymous_client, session, workspace, package
):
    create_coupon(session, workspace, use_limit=1)

    def post_order(index):
        return post_package_order(
            anonymous_client, package, email=f"{index}@example.com", coupon_code="SAVE"
        ).status_code

    with ThreadPoolExecutor(8) as executor:
        status_codes = Counter(executor.map(post_order, range(8)))

    assert status_codes == {303: 1, 422: 7}
    assert session.scalars(select(Payment.amount_minor)).all() == [72_000]


def test_buyer_who_holds_last_coupon_use_returns_to_own_order(
    anonymous_client, session, workspace, package
):
    create_coupon(session, workspace, use_limit=1)
    post_package_order(anonymous_client, package, coupon_code="save")

    response = post_package_order(anonymous_client, package, coupon_code="save")

    assert response.headers["Location"] == session.scalars(select(Payment.return_url)).one()


def test_open_order_is_not_shown_to_another_network_address(
    app, anonymous_client, session, workspace, package
):
    create_coupon(session, workspace, use_limit=1)
    post_package_order(anonymous_client, package, coupon_code="save")

    other_client = TestClient(app, client=("192.0.2.1", 1))

    assert post_package_order(other_client, package, coupon_code="save").status_code == 422
