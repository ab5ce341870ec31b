from datetime import timedelta

from dev.fake_payments import build_payment_webhook, sign_payment_webhook
from larkline.models.coupons import Coupon
from larkline.models.packages import Package
from larkline.models.payments import Payment, PaymentPurpose, PaymentStatus
from larkline.packages.purchases import grant_package
from larkline.payments.checkouts import create_checkout, record_pending_payment
from larkline.payments.records import generate_provider_ref
from tests.clock import NOW
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact

RETURN_URL = "http://testserver/thanks"


def create_payment(session, workspace, **overrides):
    """Insert a succeeded card payment of 20.00."""
    defaults = {
        "purpose": PaymentPurpose.CHECKOUT,
        "description": "Pricing workshop",
        "amount_minor": 2000,
        "currency": workspace.currency,
        "status": PaymentStatus.SUCCEEDED,
        "provider_ref": generate_provider_ref(),
        "created_at": NOW,
        "succeeded_at": NOW,
    }
    payment = Payment(workspace_id=workspace.id, **defaults | overrides)
    session.add(payment)
    session.commit()
    return payment


def create_pending_payment(session, gateway, workspace):
    """Open a checkout of 20.00 that expires after 15 minutes."""
    checkout = create_checkout(
        gateway,
        workspace,
        NOW,
        amount_minor=2000,
        description="Pricing workshop",
        return_url=RETURN_URL,
        expires_at=NOW + timedelta(minutes=15),
    )
    contact = create_contact(session, workspace)
    payment = record_pending_payment(
        session, workspace, checkout, NOW, contact_id=contact.id, purpose=PaymentPurpose.CHECKOUT
    )
    session.commit()
    return payment


def create_coupon(session, workspace, **overrides):
    defaults = {"code": "SAVE", "created_at": NOW}
    if "amount_off_minor" not in overrides:
        defaults["percent_off"] = 20
    coupon = Coupon(workspace_id=workspace.id, **defaults | overrides)
    session.add(coupon)
    session.commit()
    return coupon


def create_package(session, workspace, *, booking_type=None, **overrides):
    defaults = {
        "name": "Six-session package",
        "session_count": 6,
        "price_minor": 90_000,
        "created_at": NOW,
    }
    booking_type = booking_type or create_booking_type(session, workspace, price_minor=15_000)
    package = Package(workspace_id=workspace.id, booking_type=booking_type, **defaults | overrides)
    session.add(package)
    session.commit()
    return package


def create_purchase(session, package, contact, *, used_count=0, payment_id=None):
    purchase = grant_package(session, package, NOW, contact_id=contact.id, payment_id=payment_id)
    purchase.used_count = used_count
    session.commit()
    return purchase


def post_webhook(client, body):
    return client.post(
        "/webhooks/payments",
        content=body,
        headers={"X-Webhook-Signature-512": sign_payment_webhook(body)},
    )


def post_payment_webhook(client, payment_ref, status):
    return post_webhook(client, build_payment_webhook(payment_ref, status))


def post_refund(client, payment, amount_minor, **fields):
    return client.post(
        f"/payments/{payment.id}/refunds", json={"amountMinor": amount_minor} | fields
    )


def post_package_order(client, package, **fields):
    form = {"name": "Ann Lee", "email": "ann@example.com"} | fields
    return client.post(f"/packages/{package.id}/buy", data=form, follow_redirects=False)
