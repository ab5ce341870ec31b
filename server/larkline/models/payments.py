from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class PaymentPurpose(StrEnum):
    BOOKING = "booking"
    PACKAGE = "package"
    COURSE = "course"
    CHECKOUT = "checkout"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Payment(WorkspaceRecord):
    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "succeeded_at"),
    )
    invalidation_topic = Topic.PAYMENTS

    # Null after the contact is purged. The payment stays, so that revenue does not change.
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    purpose: Mapped[PaymentPurpose]
    description: Mapped[str]
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    # The sum of the succeeded refunds.
    refunded_minor: Mapped[int] = mapped_column(BigInteger, default=0)
    currency: Mapped[str]
    status: Mapped[PaymentStatus]
    provider_ref: Mapped[str | None]
    created_at: Mapped[datetime]
    succeeded_at: Mapped[datetime | None]


class Refund(WorkspaceRecord):
    __tablename__ = "refunds"
    __table_args__ = (Index(None, "workspace_id", "succeeded_at"),)
    invalidation_topic = Topic.PAYMENTS

    payment_id: Mapped[UUID] = mapped_column(
        ForeignKey("payments.id", ondelete="CASCADE"), index=True
    )
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[RefundStatus]
    created_at: Mapped[datetime]
    succeeded_at: Mapped[datetime | None]
