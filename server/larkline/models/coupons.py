from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord


class Coupon(WorkspaceRecord):
    __tablename__ = "coupons"
    __table_args__ = (
        UniqueConstraint("workspace_id", "code"),
        CheckConstraint("num_nonnulls(percent_off, amount_off_minor) = 1", name="one_discount"),
        Index(None, "workspace_id", "created_at", "id"),
    )
    invalidation_topic = Topic.PAYMENTS

    # Upper case.
    code: Mapped[str]
    percent_off: Mapped[int | None]
    amount_off_minor: Mapped[int | None] = mapped_column(BigInteger)
    # The last valid day in the workspace time zone.
    expires_on: Mapped[date | None]
    use_limit: Mapped[int | None]
    created_at: Mapped[datetime]


class CouponRedemption(WorkspaceRecord):
    __tablename__ = "coupon_redemptions"
    invalidation_topic = Topic.PAYMENTS

    coupon_id: Mapped[UUID] = mapped_column(
        ForeignKey("coupons.id", ondelete="CASCADE"), index=True
    )
    # Null when the coupon covers the whole price.
    payment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payments.id", ondelete="CASCADE"), unique=True
    )
    created_at: Mapped[datetime]
