from datetime import datetime

from sqlalchemy.orm import Session

from larkline.coupons.quotes import Quote, require_remaining_use
from larkline.models.coupons import Coupon, CouponRedemption
from larkline.models.payments import Payment
from larkline.workspaces.scoping import get_workspace_record


def redeem_coupon(session: Session, quote: Quote, payment: Payment | None, now: datetime) -> None:
    """Take one use of quote.coupon, if any. payment is None when quote.total_minor is 0."""
    if quote.coupon is None:
        return
    coupon = get_workspace_record(
        session, Coupon, quote.coupon.workspace_id, quote.coupon.id, for_update=True
    )
    require_remaining_use(session, coupon, now)
    redemption = CouponRedemption(
        workspace_id=coupon.workspace_id, coupon_id=coupon.id, created_at=now
    )
    if payment is not None:
        redemption.payment_id = payment.id
        payment.coupon_code = coupon.code
        payment.discount_minor = quote.discount_minor
    session.add(redemption)
