"""The purchase flow for anything that is not an appointment."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from larkline.checkout.order_records import find_open_order, fulfill_order
from larkline.contacts.matching import match_or_create_contact
from larkline.core.addresses import EmailAddress
from larkline.core.cryptography import hash_secret
from larkline.core.errors import ConflictError
from larkline.core.schemas import ApiModel, Name, ShortText
from larkline.core.settings import Settings
from larkline.core.signed_ids import sign_id
from larkline.coupons.quotes import COUPON_ERROR_TEXTS, quote_price
from larkline.coupons.redemptions import redeem_coupon
from larkline.models.courses import Course
from larkline.models.packages import Package
from larkline.models.payments import Order, PaymentPurpose
from larkline.models.workspaces import Workspace
from larkline.payments.checkouts import (
    CHECKOUT_ERROR_TEXTS,
    create_checkout,
    record_pending_payment,
)
from larkline.providers.payments import PaymentGateway
from larkline.runtime.context import get_settings

CHECKOUT_LIFETIME = timedelta(minutes=30)
TOKEN_PURPOSE = "order"

# What a buyer reads on a public page for each error code of place_order.
ORDER_ERROR_TEXTS = {
    **COUPON_ERROR_TEXTS,
    **CHECKOUT_ERROR_TEXTS,
    "package_not_on_sale": "This package is no longer on sale.",
    "course_not_on_sale": "This course is open to invited members only.",
}


@dataclass(frozen=True, kw_only=True)
class Offer:
    name: str
    price_minor: int
    # The page on which the buyer can start again after the checkout expires.
    offer_url: str
    package: Package | None = None
    course: Course | None = None
    tag_names: Sequence[str] = ()
    next_url: str | None = None

    @property
    def purpose(self) -> PaymentPurpose:
        if self.package is not None:
            return PaymentPurpose.PACKAGE
        return PaymentPurpose.COURSE if self.course else PaymentPurpose.CHECKOUT


class Buyer(ApiModel):
    name: Name
    email: EmailAddress
    coupon_code: ShortText = ""


def place_order(
    session: Session,
    gateway: PaymentGateway | None,
    workspace: Workspace,
    offer: Offer,
    buyer: Buyer,
    client_address: str,
    now: datetime,
) -> str:
    """Return the URL to send buyer to: the checkout, or the status page if nothing is owed.

    This calls gateway, so the caller must hold no lock. An AppError leaves nothing written.
    """
    if offer.package is not None and not offer.package.is_on_sale:
        raise ConflictError("package_not_on_sale", f"package_id={offer.package.id} is archived")
    if offer.course is not None and not offer.course.is_on_sale:
        raise ConflictError("course_not_on_sale", f"course_id={offer.course.id} is not on sale")
    visitor_hash = hash_secret(get_settings(session), f"{buyer.email} {client_address}")
    try:
        quote = quote_price(session, workspace, offer.price_minor, buyer.coupon_code, now)
    except ConflictError:
        # The last use of the coupon may be held by a checkout that this buyer left.
        if open_order := find_open_order(
            session, workspace.id, offer.name, visitor_hash, buyer.coupon_code, now
        ):
            return build_order_url(get_settings(session), open_order.id)
        raise
    order = _build_order(workspace, offer, now)
    status_url = build_order_url(get_settings(session), order.id)
    checkout = None
    if quote.total_minor > 0:
        checkout = create_checkout(
            gateway,
            workspace,
            now,
            amount_minor=quote.total_minor,
            description=offer.name,
            return_url=status_url,
            expires_at=now + CHECKOUT_LIFETIME,
        )
    with session.begin_nested():
        order.contact_id = _match_buyer(session, workspace, offer, buyer, now)
        if checkout is not None:
            order.visitor_hash = visitor_hash if buyer.coupon_code else None
            order.payment = record_pending_payment(
                session,
                workspace,
                checkout,
                now,
                contact_id=order.contact_id,
                purpose=offer.purpose,
            )
        session.add(order)
        redeem_coupon(session, quote, order.payment, now)
    if checkout is not None:
        return checkout.url
    fulfill_order(session, order, now)
    return status_url


def build_order_url(settings: Settings, order_id: UUID) -> str:
    return f"{settings.public_url}/checkout/orders/{sign_id(settings, TOKEN_PURPOSE, order_id)}"


def _build_order(workspace: Workspace, offer: Offer, now: datetime) -> Order:
    return Order(
        id=uuid4(),
        workspace_id=workspace.id,
        name=offer.name,
        package_id=offer.package.id if offer.package else None,
        session_count=offer.package.session_count if offer.package else None,
        course_id=offer.course.id if offer.course else None,
        tag_names=list(offer.tag_names),
        offer_url=offer.offer_url,
        next_url=offer.next_url,
        created_at=now,
    )


def _match_buyer(
    session: Session, workspace: Workspace, offer: Offer, buyer: Buyer, now: datetime
) -> UUID:
    first_name, _, last_name = buyer.name.partition(" ")
    return match_or_create_contact(
        session,
        workspace.id,
        now,
        source=offer.name,
        email=buyer.email,
        first_name=first_name,
        last_name=last_name.strip() or None,
    ).id
