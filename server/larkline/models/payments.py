from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.base import Base, WorkspaceRecord
from larkline.models.contacts import Contact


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
    """An amount that a contact owes or has paid. It keeps its id across card attempts."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "succeeded_at"),
        Index(None, "next_sync_at", postgresql_where=text("status = 'pending'")),
        CheckConstraint("refunded_minor BETWEEN 0 AND amount_minor", name="refunded_minor"),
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
    coupon_code: Mapped[str | None]
    discount_minor: Mapped[int] = mapped_column(BigInteger, default=0)
    # The current PaymentAttempt. Null, like the checkout columns, for a payment made elsewhere.
    provider_ref: Mapped[str | None]
    checkout_url: Mapped[str | None]
    return_url: Mapped[str | None]
    # Until then the buyer can pay, or try again after a declined card.
    expires_at: Mapped[datetime | None]
    next_sync_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    succeeded_at: Mapped[datetime | None]

    contact: Mapped[Contact | None] = relationship(viewonly=True)
    refunds: Mapped[list["Refund"]] = relationship(
        lazy="selectin", order_by="Refund.created_at", passive_deletes="all"
    )

    @property
    def receipt_number(self) -> str:
        return f"{self.id.hex[:4]}-{self.id.hex[4:8]}".upper()

    @property
    def is_paid_elsewhere(self) -> bool:
        return self.provider_ref is None

    @property
    def refundable_minor(self) -> int:
        """The captured amount that no succeeded or pending refund covers."""
        if self.succeeded_at is None:
            return 0
        pending_minor = sum(
            refund.amount_minor for refund in self.refunds if refund.status == RefundStatus.PENDING
        )
        return self.amount_minor - self.refunded_minor - pending_minor

    def is_payable(self, now: datetime) -> bool:
        return self.succeeded_at is None and self.expires_at is not None and now < self.expires_at


class PaymentAttempt(Base):
    """One checkout at the gateway. Replaced attempts are kept because they can succeed late."""

    __tablename__ = "payment_attempts"

    provider_ref: Mapped[str] = mapped_column(primary_key=True)
    payment_id: Mapped[UUID] = mapped_column(
        ForeignKey("payments.id", ondelete="CASCADE"), index=True
    )


class Refund(WorkspaceRecord):
    __tablename__ = "refunds"
    __table_args__ = (
        Index("ix_refunds_failed", "payment_id", postgresql_where=text("status = 'failed'")),
        Index(None, "workspace_id", "succeeded_at"),
        Index(None, "next_sync_at", postgresql_where=text("status = 'pending'")),
    )
    invalidation_topic = Topic.PAYMENTS

    payment_id: Mapped[UUID] = mapped_column(
        ForeignKey("payments.id", ondelete="CASCADE"), index=True
    )
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[RefundStatus]
    # Null when the payment was made elsewhere.
    provider_ref: Mapped[str | None] = mapped_column(unique=True)
    next_sync_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    succeeded_at: Mapped[datetime | None]


class PaymentWebhookEvent(Base):
    """A webhook that has been applied."""

    __tablename__ = "payment_webhook_events"

    event_id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime]


class Order(WorkspaceRecord):
    """A purchase of anything but an appointment, with what the buyer gets once it is paid."""

    __tablename__ = "orders"

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    # Null when a coupon covers the whole price.
    payment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payments.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str]
    package_id: Mapped[UUID | None] = mapped_column(ForeignKey("packages.id", ondelete="CASCADE"))
    # Copied from the package, so that editing it does not change an open checkout.
    session_count: Mapped[int | None]
    course_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("courses.id", ondelete="SET NULL"), index=True
    )
    tag_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    offer_url: Mapped[str]
    next_url: Mapped[str | None]
    # The keyed hash of the buyer's email and network address, while an unpaid order has a coupon.
    visitor_hash: Mapped[str | None]
    created_at: Mapped[datetime]

    payment: Mapped[Payment | None] = relationship()
