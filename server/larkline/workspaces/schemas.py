from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from larkline.core.money import CURRENCY_EXPONENTS
from larkline.core.schemas import ApiModel, Name, ShortText
from larkline.core.time_zones import TimeZoneName
from larkline.models.workspaces import Role
from larkline.workspaces.regions import COUNTRY_CODES


def _require_currency(code: str) -> str:
    if code not in CURRENCY_EXPONENTS:
        raise PydanticCustomError("invalid_currency", "value is not an ISO 4217 code")
    return code


def _require_country(code: str) -> str:
    if code not in COUNTRY_CODES:
        raise PydanticCustomError("invalid_country", "value is not an ISO 3166-1 alpha-2 code")
    return code


CurrencyCode = Annotated[str, AfterValidator(_require_currency)]
CountryCode = Annotated[str, AfterValidator(_require_country)]


class WorkspaceCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    time_zone: TimeZoneName
    currency: CurrencyCode
    country: CountryCode


class WorkspaceUpdate(ApiModel):
    name: Name
    time_zone: TimeZoneName
    currency: CurrencyCode
    country: CountryCode
    postal_address: ShortText


class WorkspaceFields(ApiModel):
    id: UUID
    name: str
    time_zone: str
    currency: str
    country: str
    postal_address: str
    payment_account_id: str | None
    sending_number: str | None
    sender_email: str | None
    created_at: datetime


class WorkspaceResponse(WorkspaceFields):
    role: Role
    currency_exponent: int
