from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from dev.demo.availability import get_demo_booking_type
from dev.demo.contacts import get_demo_contact
from larkline.coupons.quotes import quote_price
from larkline.coupons.redemptions import redeem_coupon
from larkline.models.coupons import Coupon
from larkline.models.events import EventType
from larkline.models.packages import Package
from larkline.models.payments import PaymentPurpose, Refund, RefundStatus
from larkline.models.workspaces import Workspace
from larkline.packages.purchases import grant_package
from larkline.payments.records import (
    generate_provider_ref,
    record_external_payment,
    record_payment_event,
)

# name, booking_type_name, session_count, price_minor, description
PACKAGES = [
    ("A year of planning", "Planning intensive", 4, 132_000, "One studio day every quarter."),
    (
        "Launch sprint",
        "Strategy session",
        3,
        39_000,
        "Three focused hours to shape your offer, set its price and plan the launch.",
    ),
    (
        "Six-session package",
        "Strategy session",
        6,
        90_000,
        "Three months of steady support, with a clear next step after every session.",
    ),
]
# first_name, package_name, age_days, used_count, coupon_code
PURCHASES = [
    ("Amara", "Six-session package", 27, 3, ""),
    ("Lena", "Six-session package", 80, 6, "WELCOME20"),
    ("Grace", "Six-session package", 52, 5, ""),
    ("Lena", "Launch sprint", 5, 1, "FRIEND50"),
]


def seed_payments(session: Session, workspace: Workspace, now: datetime) -> None:
    _seed_coupons(session, workspace, now)
    packages = _seed_packages(session, workspace)
    for first_name, package_name, age_days, used_count, coupon_code in PURCHASES:
        package, paid_at = packages[package_name], now - timedelta(days=age_days, hours=3)
        contact = get_demo_contact(session, workspace, first_name)
        quote = quote_price(session, workspace, package.price_minor, coupon_code, paid_at)
        payment = record_external_payment(
            session,
            workspace,
            paid_at,
            contact_id=contact.id,
            purpose=PaymentPurpose.PACKAGE,
            description=package.name,
            amount_minor=quote.total_minor,
        )
        payment.provider_ref = generate_provider_ref()
        redeem_coupon(session, quote, payment, paid_at)
        purchase = grant_package(
            session, package, paid_at, contact_id=contact.id, payment_id=payment.id
        )
        purchase.used_count = used_count
    _seed_refund(session, workspace, "Grace", RefundStatus.SUCCEEDED, now - timedelta(days=2))
    _seed_refund(session, workspace, "Lena", RefundStatus.FAILED, now - timedelta(days=1))


def _seed_coupons(session: Session, workspace: Workspace, now: datetime) -> None:
    today = now.date()
    coupons = [
        Coupon(code="RETREAT15", percent_off=15, expires_on=today - timedelta(days=38)),
        Coupon(
            code="FRIEND50",
            amount_off_minor=5000,
            use_limit=10,
            expires_on=today + timedelta(days=45),
        ),
        Coupon(code="WELCOME20", percent_off=20),
    ]
    for index, coupon in enumerate(coupons):
        coupon.workspace_id = workspace.id
        coupon.created_at = workspace.created_at + timedelta(days=index)
    session.add_all(coupons)


def _seed_packages(session: Session, workspace: Workspace) -> dict[str, Package]:
    packages = {
        name: Package(
            workspace_id=workspace.id,
            name=name,
            description=description,
            booking_type_id=get_demo_booking_type(session, workspace, type_name).id,
            session_count=session_count,
            price_minor=price_minor,
            created_at=workspace.created_at + timedelta(days=index),
        )
        for index, (name, type_name, session_count, price_minor, description) in enumerate(PACKAGES)
    }
    session.add_all(packages.values())
    return packages


def _seed_refund(
    session: Session,
    workspace: Workspace,
    first_name: str,
    status: RefundStatus,
    refunded_at: datetime,
) -> None:
    payment = record_external_payment(
        session,
        workspace,
        refunded_at - timedelta(days=1),
        contact_id=get_demo_contact(session, workspace, first_name).id,
        purpose=PaymentPurpose.CHECKOUT,
        description="Pricing workshop",
        amount_minor=12_000,
    )
    payment.provider_ref = generate_provider_ref()
    refund = Refund(
        workspace_id=workspace.id,
        amount_minor=4000,
        status=status,
        provider_ref=generate_provider_ref(),
        created_at=refunded_at,
    )
    payment.refunds.append(refund)
    if status == RefundStatus.SUCCEEDED:
        refund.succeeded_at = refunded_at
        payment.refunded_minor = refund.amount_minor
        record_payment_event(
            session, payment, EventType.PAYMENT_REFUNDED, refund.amount_minor, refunded_at
        )
