from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.branding.brand import build_brand
from larkline.core.templates import render_email
from larkline.messaging.outbox import queue_email
from larkline.models.packages import Package, PackagePurchase
from larkline.models.workspaces import Workspace
from larkline.packages.links import build_purchase_url
from larkline.runtime.context import get_settings


def grant_package(
    session: Session,
    package: Package,
    now: datetime,
    *,
    contact_id: UUID,
    payment_id: UUID | None,
    session_count: int | None = None,
    purchase_id: UUID | None = None,
) -> PackagePurchase:
    purchase = PackagePurchase(
        id=purchase_id or uuid4(),
        workspace_id=package.workspace_id,
        package_id=package.id,
        contact_id=contact_id,
        payment_id=payment_id,
        name=package.name,
        booking_type_id=package.booking_type_id,
        session_count=session_count or package.session_count,
        created_at=now,
    )
    session.add(purchase)
    session.flush()
    return purchase


def revoke_refunded_purchase(session: Session, payment_id: UUID, now: datetime) -> None:
    """Void the unused credits that payment_id bought, if any. Booked appointments stay."""
    purchase = session.scalar(
        select(PackagePurchase).where(PackagePurchase.payment_id == payment_id)
    )
    if purchase is not None:
        purchase.revoked_at = now


def queue_purchase_link(session: Session, purchase: PackagePurchase, now: datetime) -> None:
    """Email the private booking link to the contact, if it has an address."""
    if purchase.contact.email is None:
        return
    settings = get_settings(session)
    url = build_purchase_url(settings, purchase.id)
    brand = build_brand(settings, session.get_one(Workspace, purchase.workspace_id))
    queue_email(
        session,
        purchase.workspace_id,
        now,
        contact_id=purchase.contact_id,
        recipient=purchase.contact.email,
        subject="Your sessions are ready to book",
        text_body=f"{purchase.name} is yours. Book your sessions at this private link:\n{url}",
        html_body=render_email("packages/link_email.html", brand=brand, purchase=purchase, url=url),
    )
