from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from larkline.contacts.summary import ContactSummary
from larkline.core.money import MinorAmount
from larkline.core.schemas import ApiModel
from larkline.models.payments import PaymentPurpose, PaymentStatus, RefundStatus


class RefundResponse(ApiModel):
    id: UUID
    amount_minor: int
    status: RefundStatus
    created_at: datetime
    succeeded_at: datetime | None


class PaymentResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    contact_id: UUID | None
    purpose: PaymentPurpose
    description: str
    amount_minor: int
    refunded_minor: int
    refundable_minor: int
    currency: str
    status: PaymentStatus
    is_paid_elsewhere: bool
    coupon_code: str | None
    discount_minor: int
    provider_ref: str | None
    created_at: datetime
    succeeded_at: datetime | None
    refunds: list[RefundResponse]


class PaymentWithContact(PaymentResponse):
    contact: ContactSummary | None
    receipt_number: str


class PaymentDetail(PaymentWithContact):
    appointment_id: UUID | None


class PaymentFilter(StrEnum):
    PAID = "paid"
    UNPAID = "unpaid"
    REFUNDED = "refunded"
    REFUND_FAILED = "refund_failed"


class PaymentListQuery(ApiModel):
    contact_id: UUID | None = None
    filter: PaymentFilter | None = None
    cursor: str | None = None


class RefundCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    amount_minor: Annotated[MinorAmount, Field(gt=0)]


class PaymentSummary(ApiModel):
    """Amounts cover the last 30 local days. failed_refund_count has no time limit."""

    revenue_minor: int
    refunded_minor: int
    failed_refund_count: int
