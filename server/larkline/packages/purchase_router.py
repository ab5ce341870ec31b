from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from larkline.contacts.records import get_live_contact
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.models.contacts import Contact
from larkline.models.packages import Package, PackagePurchase
from larkline.models.payments import PaymentPurpose
from larkline.packages.links import build_purchase_url
from larkline.packages.purchases import grant_package, queue_purchase_link
from larkline.packages.schemas import (
    PackagePurchaseCreate,
    PackagePurchaseFields,
    PackagePurchaseQuery,
    PackagePurchaseResponse,
    PackagePurchaseUpdate,
)
from larkline.payments.records import record_external_payment
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(prefix="/package-purchases", tags=[Topic.PAYMENTS, Topic.CONTACTS])


@router.get("")
def list_package_purchases(
    query: Annotated[PackagePurchaseQuery, Query()],
    workspace: CurrentWorkspace,
    session: DatabaseSession,
) -> Page[PackagePurchaseResponse]:
    statement = (
        select(PackagePurchase)
        .join(Contact)
        .where(PackagePurchase.workspace_id == workspace.id, Contact.deleted_at.is_(None))
        .options(contains_eager(PackagePurchase.contact))
    )
    if query.contact_id is not None:
        statement = statement.where(PackagePurchase.contact_id == query.contact_id)
    if query.package_id is not None:
        statement = statement.where(PackagePurchase.package_id == query.package_id)
    purchases, next_cursor = fetch_page(
        session,
        statement,
        [PackagePurchase.created_at, PackagePurchase.id],
        query.cursor,
        descending=True,
    )
    return Page(
        items=[_serialize_purchase(session, item) for item in purchases], next_cursor=next_cursor
    )


@router.post("", status_code=201)
def create_package_purchase(
    body: PackagePurchaseCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> PackagePurchaseResponse:
    """Give a package to a contact, or record one that was paid elsewhere, and email its link."""
    contact = get_live_contact(session, workspace.id, body.contact_id, for_update=True)
    if repeated := find_repeated_create(session, PackagePurchase, workspace.id, body.id):
        return _serialize_purchase(session, repeated)
    package = get_workspace_record(session, Package, workspace.id, body.package_id)
    payment_id = None
    if body.is_paid_elsewhere:
        payment_id = record_external_payment(
            session,
            workspace,
            now,
            contact_id=contact.id,
            purpose=PaymentPurpose.PACKAGE,
            description=package.name,
            amount_minor=package.price_minor,
        ).id
    purchase = grant_package(
        session, package, now, contact_id=contact.id, payment_id=payment_id, purchase_id=body.id
    )
    queue_purchase_link(session, purchase, now)
    return _serialize_purchase(session, purchase)


@router.patch("/{purchase_id}")
def update_package_purchase(
    purchase_id: UUID,
    body: PackagePurchaseUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> PackagePurchaseResponse:
    """Void or restore the unused credits. No money moves."""
    purchase = get_workspace_record(session, PackagePurchase, workspace.id, purchase_id)
    purchase.revoked_at = now if body.is_revoked else None
    return _serialize_purchase(session, purchase)


def _serialize_purchase(session: Session, purchase: PackagePurchase) -> PackagePurchaseResponse:
    return PackagePurchaseResponse(
        **dict(PackagePurchaseFields.model_validate(purchase)),
        url=build_purchase_url(get_settings(session), purchase.id),
    )
