from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError, InvalidInputError
from larkline.core.time_zones import get_local_date
from larkline.models.coupons import Coupon, CouponRedemption
from larkline.models.payments import Payment
from larkline.models.workspaces import Workspace

# What a buyer reads on a public page for each error code.
COUPON_ERROR_TEXTS = {
    "coupon_not_found": "We don’t recognize that code. Check the spelling.",
    "coupon_expired": "That code has expired.",
    "coupon_exhausted": "That code has been used up.",
}


@dataclass(frozen=True)
class Quote:
    price_minor: int
    coupon: Coupon | None = None
    discount_minor: int = 0

    @property
    def total_minor(self) -> int:
        return self.price_minor - self.discount_minor


def quote_price(
    session: Session, workspace: Workspace, price_minor: int, coupon_code: str | None, now: datetime
) -> Quote:
    """Apply coupon_code, which may be blank, to price_minor. Nothing is locked or written."""
    code = (coupon_code or "").strip().upper()
    if not code or price_minor == 0:
        return Quote(price_minor)
    coupon = find_coupon(session, workspace.id, code)
    if coupon is None:
        raise InvalidInputError(
            "coupon_not_found", f"code={code} does not exist", {"couponCode": "coupon_not_found"}
        )
    if is_expired(coupon, workspace, now):
        raise InvalidInputError(
            "coupon_expired",
            f"code={code} has expires_on={coupon.expires_on}",
            {"couponCode": "coupon_expired"},
        )
    require_remaining_use(session, coupon, now)
    return Quote(price_minor, coupon, compute_discount(coupon, price_minor))


def find_coupon(session: Session, workspace_id: UUID, code: str) -> Coupon | None:
    return session.scalar(
        select(Coupon).where(Coupon.workspace_id == workspace_id, Coupon.code == code)
    )


def compute_discount(coupon: Coupon, price_minor: int) -> int:
    """Return a discount of at most price_minor. A percentage is rounded half up."""
    if coupon.percent_off is not None:
        return (price_minor * coupon.percent_off + 50) // 100
    return min(coupon.amount_off_minor or 0, price_minor)


def is_expired(coupon: Coupon, workspace: Workspace, now: datetime) -> bool:
    today = get_local_date(now, workspace.time_zone)
    return coupon.expires_on is not None and coupon.expires_on < today


def require_remaining_use(session: Session, coupon: Coupon, now: datetime) -> None:
    if coupon.use_limit is None:
        return
    if count_uses(session, [coupon.id], now)[coupon.id] >= coupon.use_limit:
        raise ConflictError(
            "coupon_exhausted",
            f"code={coupon.code} reached use_limit={coupon.use_limit}",
            {"couponCode": "coupon_exhausted"},
        )


def count_uses(session: Session, coupon_ids: Collection[UUID], now: datetime) -> Counter[UUID]:
    """Count redemptions by coupon id. One with an unpaid checkout counts until that expires."""
    rows = session.execute(
        select(CouponRedemption.coupon_id, func.count())
        .outerjoin(Payment)
        .where(
            CouponRedemption.coupon_id.in_(coupon_ids),
            or_(Payment.id.is_(None), Payment.succeeded_at.is_not(None), Payment.expires_at > now),
        )
        .group_by(CouponRedemption.coupon_id)
    )
    return Counter(dict(rows.all()))
