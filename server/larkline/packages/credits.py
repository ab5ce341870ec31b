from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError
from larkline.core.schemas import ApiModel
from larkline.models.packages import PackagePurchase
from larkline.workspaces.scoping import get_workspace_record


class PackageBalance(ApiModel):
    remaining_count: int
    session_count: int


def consume_credit(
    session: Session, workspace_id: UUID, purchase_id: UUID, booking_type_id: UUID
) -> None:
    """Take one credit of purchase_id for an appointment of booking_type_id."""
    purchase = get_workspace_record(
        session, PackagePurchase, workspace_id, purchase_id, for_update=True
    )
    if purchase.booking_type_id != booking_type_id:
        raise ConflictError(
            "package_not_applicable",
            f"purchase_id={purchase_id} does not cover booking_type_id={booking_type_id}",
        )
    if purchase.remaining_count == 0:
        raise ConflictError("package_exhausted", f"purchase_id={purchase_id} has no credit left")
    purchase.used_count += 1


def return_credit(session: Session, workspace_id: UUID, purchase_id: UUID) -> None:
    """Undo one consume_credit."""
    purchase = get_workspace_record(
        session, PackagePurchase, workspace_id, purchase_id, for_update=True
    )
    purchase.used_count -= 1


def list_usable_purchases(session: Session, contact_id: UUID) -> list[PackagePurchase]:
    """Return the purchases of contact_id that have credit left, oldest first."""
    purchases = session.scalars(
        select(PackagePurchase)
        .where(PackagePurchase.contact_id == contact_id)
        .order_by(PackagePurchase.created_at)
    )
    return [purchase for purchase in purchases if purchase.remaining_count > 0]


def get_package_balance(session: Session, contact_id: UUID) -> PackageBalance | None:
    """Return the totals of the usable purchases of contact_id, or None if there are none."""
    purchases = list_usable_purchases(session, contact_id)
    if not purchases:
        return None
    return PackageBalance(
        remaining_count=sum(purchase.remaining_count for purchase in purchases),
        session_count=sum(purchase.session_count for purchase in purchases),
    )
