from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.availability import BookingType
from larkline.models.base import WorkspaceRecord
from larkline.models.contacts import Contact


class Package(WorkspaceRecord):
    """An offer of session_count appointments of one booking type at one price."""

    __tablename__ = "packages"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)
    invalidation_topic = Topic.PAYMENTS

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    booking_type_id: Mapped[UUID] = mapped_column(
        ForeignKey("booking_types.id", ondelete="CASCADE"), index=True
    )
    session_count: Mapped[int]
    price_minor: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    archived_at: Mapped[datetime | None]

    booking_type: Mapped[BookingType] = relationship(lazy="selectin")

    @property
    def is_on_sale(self) -> bool:
        return self.archived_at is None and self.booking_type.archived_at is None


class PackagePurchase(WorkspaceRecord):
    """A contact's balance of credits. One credit pays for one appointment."""

    __tablename__ = "package_purchases"
    __table_args__ = (CheckConstraint("used_count BETWEEN 0 AND session_count", name="used_count"),)
    invalidation_topic = Topic.PAYMENTS

    package_id: Mapped[UUID] = mapped_column(
        ForeignKey("packages.id", ondelete="CASCADE"), index=True
    )
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    # Null for a gift, and when a coupon covered the whole price.
    payment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payments.id", ondelete="SET NULL"), unique=True
    )
    used_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    # Copied from the package, so that editing it does not change what was bought.
    name: Mapped[str]
    booking_type_id: Mapped[UUID] = mapped_column(
        ForeignKey("booking_types.id", ondelete="CASCADE"), index=True
    )
    session_count: Mapped[int]

    contact: Mapped[Contact] = relationship(viewonly=True)

    @property
    def remaining_count(self) -> int:
        return 0 if self.revoked_at else self.session_count - self.used_count
