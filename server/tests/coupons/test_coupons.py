import pytest
from hypothesis import given, strategies
from sqlalchemy import select

from larkline.coupons.quotes import compute_discount, quote_price
from larkline.coupons.redemptions import redeem_coupon
from larkline.models.coupons import Coupon
from larkline.payments.checkouts import close_checkout
from larkline.providers.payments import GatewayStatus
from tests.clock import NOW
from tests.factories.payments import create_coupon, create_pending_payment, post_payment_webhook
from tests.factories.workspaces import create_workspace

prices = strategies.integers(0, 10**12)


def fetch_quote(client, workspace, code="save"):
    parameters = {"code": code, "priceMinor": 15_000}
    return client.get(f"/public/workspaces/{workspace.id}/coupon-quote", params=parameters).json()


@pytest.fixture
def payment_with_last_use(session, runtime, workspace):
    create_coupon(session, workspace, use_limit=1)
    payment = create_pending_payment(session, runtime.providers.payment_gateway, workspace)
    redeem_coupon(session, quote_price(session, workspace, 2500, "SAVE", NOW), payment, NOW)
    session.commit()
    return payment


@given(prices, strategies.integers(1, 100))
def test_percent_discount_is_within_half_a_minor_unit(price_minor, percent_off):
    discount_minor = compute_discount(Coupon(percent_off=percent_off), price_minor)

    assert abs(discount_minor * 100 - price_minor * percent_off) <= 50


@given(prices, strategies.integers(1, 10**12))
def test_fixed_discount_never_exceeds_price(price_minor, amount_off_minor):
    assert (
        0 <= compute_discount(Coupon(amount_off_minor=amount_off_minor), price_minor) <= price_minor
    )


def test_quote_subtracts_fixed_amount(anonymous_client, session, workspace):
    create_coupon(session, workspace, amount_off_minor=2550)

    assert fetch_quote(anonymous_client, workspace)["totalText"] == "$124.50"


@pytest.mark.parametrize(
    ("elapsed_hours", "expected"), [(14, None), (15, "That code has expired.")]
)
def test_coupon_expires_at_local_midnight(
    anonymous_client, session, workspace, clock, elapsed_hours, expected
):
    create_coupon(session, workspace, expires_on=NOW.date())
    clock.advance_time(hours=elapsed_hours)

    assert fetch_quote(anonymous_client, workspace)["errorText"] == expected


def test_coupon_of_another_workspace_does_not_apply(anonymous_client, session, workspace):
    create_coupon(session, create_workspace(session))

    assert fetch_quote(anonymous_client, workspace)["totalMinor"] == 15_000


@pytest.mark.usefixtures("payment_with_last_use")
@pytest.mark.parametrize(
    ("elapsed_minutes", "expected"), [(14, "That code has been used up."), (15, None)]
)
def test_unpaid_checkout_holds_use_until_it_expires(
    anonymous_client, workspace, clock, elapsed_minutes, expected
):
    clock.advance_time(minutes=elapsed_minutes)

    assert fetch_quote(anonymous_client, workspace)["errorText"] == expected


def test_closed_checkout_releases_use(anonymous_client, session, workspace, payment_with_last_use):
    close_checkout(session, payment_with_last_use, NOW)
    session.commit()

    assert fetch_quote(anonymous_client, workspace)["errorText"] is None


def test_paid_checkout_keeps_use(client, clock, payment_with_last_use):
    post_payment_webhook(client, payment_with_last_use.provider_ref, GatewayStatus.SUCCEEDED)
    clock.advance_time(days=1)

    assert client.get("/coupons").json()["items"][0]["status"] == "exhausted"


def test_code_is_unique_ignoring_case(client, session, workspace):
    create_coupon(session, workspace, code="SAVE")

    response = client.post("/coupons", json={"code": "save", "percentOff": 10})

    assert response.json()["fields"] == {"code": "coupon_code_taken"}


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"percentOff": 101},
        {"percentOff": 10, "amountOffMinor": 100},
        {"amountOffMinor": 0},
        {"code": "A B", "percentOff": 10},
    ],
)
def test_invalid_coupon_is_refused(client, fields):
    assert client.post("/coupons", json={"code": "SAVE"} | fields).status_code == 422


def test_update_changes_kind_of_discount(client, session, workspace):
    coupon = create_coupon(session, workspace, percent_off=20)

    client.put(f"/coupons/{coupon.id}", json={"code": "SAVE", "amountOffMinor": 1000})

    assert fetch_quote(client, workspace)["totalMinor"] == 14_000


def test_payment_keeps_code_of_deleted_coupon(client, session, payment_with_last_use):
    client.delete(f"/coupons/{session.scalar(select(Coupon.id))}")

    assert client.get(f"/payments/{payment_with_last_use.id}").json()["couponCode"] == "SAVE"
