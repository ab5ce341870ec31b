import re
from datetime import date, timedelta
from decimal import Decimal

from hypothesis import given, strategies

from larkline.checkout.tasks import submit_pending_refunds
from larkline.core.money import CURRENCY_EXPONENTS, format_minor_amount
from larkline.models.payments import PaymentStatus
from larkline.payments.revenue import compute_daily_revenue, compute_total_paid
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.payments import create_payment, post_refund

TODAY = date(2027, 1, 11)
TOMORROW = date(2027, 1, 12)


def test_five_payments_of_20_with_one_refunded_are_80(client, runtime, session, workspace):
    payments = [create_payment(session, workspace, amount_minor=2000) for _ in range(5)]
    post_refund(client, payments[0], 2000)
    submit_pending_refunds(runtime)

    assert client.get("/payments/summary").json()["revenueMinor"] == 8000


def test_refund_counts_on_its_own_day(client, runtime, clock, session, workspace):
    payment = create_payment(session, workspace, amount_minor=2000)
    clock.advance_time(days=1)
    post_refund(client, payment, 500)
    submit_pending_refunds(runtime)

    assert compute_daily_revenue(session, workspace, TODAY, TOMORROW) == {
        TODAY: 2000,
        TOMORROW: -500,
    }


def test_days_use_workspace_time_zone(session, workspace):
    late_evening = NOW + timedelta(hours=14)
    create_payment(session, workspace, amount_minor=2000, succeeded_at=late_evening)

    assert compute_daily_revenue(session, workspace, TODAY, TOMORROW) == {TODAY: 2000, TOMORROW: 0}


def test_unpaid_payment_is_not_revenue(session, workspace):
    create_payment(session, workspace, status=PaymentStatus.PENDING, succeeded_at=None)

    assert compute_daily_revenue(session, workspace, TODAY, TODAY) == {TODAY: 0}


def test_total_paid_is_net_of_refunds(session, workspace):
    contact = create_contact(session, workspace)
    create_payment(session, workspace, contact_id=contact.id, amount_minor=2000, refunded_minor=500)

    assert compute_total_paid(session, contact.id) == 1500


@given(strategies.integers(0, 10**12), strategies.sampled_from(["USD", "JPY", "KWD", "ISK"]))
def test_formatted_amount_loses_no_minor_unit(amount_minor, currency):
    digits = re.sub(r"[^\d.]", "", format_minor_amount(amount_minor, currency))

    assert Decimal(digits).scaleb(CURRENCY_EXPONENTS[currency]) == amount_minor
