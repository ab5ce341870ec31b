from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.checkout.course_orders import grant_ordered_course
from larkline.models.contacts import Contact
from larkline.models.packages import Package
from larkline.models.payments import Order, Payment
from larkline.packages.purchases import grant_package, queue_purchase_link
from larkline.tags.assignments import add_tags
from larkline.tags.names import get_or_create_tags


def find_open_order(
    session: Session,
    workspace_id: UUID,
    name: str,
    visitor_hash: str,
    coupon_code: str,
    now: datetime,
) -> Order | None:
    """Return an order for name that the visitor placed with coupon_code and can still pay."""
    return session.scalar(
        select(Order)
        .join(Payment, Payment.id == Order.payment_id)
        .join(Contact, Contact.id == Order.contact_id)
        .where(
            Contact.workspace_id == workspace_id,
            Contact.deleted_at.is_(None),
            Order.name == name,
            Order.visitor_hash == visitor_hash,
            Payment.coupon_code == coupon_code.upper(),
            Payment.succeeded_at.is_(None),
            Payment.expires_at > now,
        )
    )


def fulfill_order(session: Session, order: Order, now: datetime) -> None:
    """Give the buyer the order's tags, course and package. The purchase takes the order's id."""
    order.visitor_hash = None
    tags = get_or_create_tags(session, order.workspace_id, order.tag_names)
    add_tags(session, [order.contact_id], tags, now)
    if order.course_id is not None:
        grant_ordered_course(session, order, now)
    if order.package_id is not None:
        purchase = grant_package(
            session,
            session.get_one(Package, order.package_id),
            now,
            contact_id=order.contact_id,
            payment_id=order.payment_id,
            session_count=order.session_count,
            purchase_id=order.id,
        )
        queue_purchase_link(session, purchase, now)
