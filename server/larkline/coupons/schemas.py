from datetime import date
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

from larkline.core.money import MinorAmount
from larkline.core.schemas import ApiModel, BoundedDate

CouponCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z0-9_-]{2,40}$")
]


class CouponStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    EXHAUSTED = "exhausted"


class CouponWrite(ApiModel):
    code: CouponCode
    percent_off: int | None = Field(None, ge=1, le=100)
    amount_off_minor: Annotated[MinorAmount, Field(gt=0)] | None = None
    expires_on: BoundedDate | None = None
    use_limit: int | None = Field(None, ge=1, le=1_000_000)

    @model_validator(mode="after")
    def require_one_discount(self) -> Self:
        if (self.percent_off is None) == (self.amount_off_minor is None):
            raise ValueError("exactly one of percentOff and amountOffMinor must be set")
        return self


class CouponCreate(CouponWrite):
    id: UUID = Field(default_factory=uuid4)


class CouponFields(ApiModel):
    id: UUID
    code: str
    percent_off: int | None
    amount_off_minor: int | None
    expires_on: date | None
    use_limit: int | None


class CouponResponse(CouponFields):
    use_count: int
    status: CouponStatus
