from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from larkline.contacts.summary import ContactSummary
from larkline.core.money import MinorAmount
from larkline.core.schemas import ApiModel, LongText, Name

MAX_SESSION_COUNT = 500


class PackageFields(ApiModel):
    name: Name
    description: LongText = ""
    booking_type_id: UUID
    session_count: int = Field(ge=1, le=MAX_SESSION_COUNT)
    price_minor: MinorAmount = Field(gt=0)


class PackageCreate(PackageFields):
    id: UUID = Field(default_factory=uuid4)


class PackageResponse(PackageFields):
    id: UUID
    archived_at: datetime | None
    booking_type_name: str
    is_on_sale: bool
    url: str


class PackagePurchaseQuery(ApiModel):
    contact_id: UUID | None = None
    package_id: UUID | None = None
    cursor: str | None = None


class PackagePurchaseCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    package_id: UUID
    contact_id: UUID
    # True records the package's price as a payment. False is a gift.
    is_paid_elsewhere: bool = False


class PackagePurchaseUpdate(ApiModel):
    is_revoked: bool


class PackagePurchaseFields(ApiModel):
    id: UUID
    package_id: UUID
    booking_type_id: UUID
    payment_id: UUID | None
    contact: ContactSummary
    name: str
    session_count: int
    remaining_count: int
    created_at: datetime
    revoked_at: datetime | None


class PackagePurchaseResponse(PackagePurchaseFields):
    url: str
