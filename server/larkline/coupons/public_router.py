from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from larkline.core.errors import AppError
from larkline.core.money import MinorAmount, format_minor_amount
from larkline.core.schemas import ApiModel, ShortText
from larkline.coupons.quotes import COUPON_ERROR_TEXTS, Quote, quote_price
from larkline.models.workspaces import Workspace
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress, enforce_rate_limit
from larkline.workspaces.scoping import get_public_record

router = APIRouter()


class CouponQuoteQuery(ApiModel):
    code: ShortText
    price_minor: MinorAmount


class CouponQuoteResponse(ApiModel):
    total_minor: int
    total_text: str
    discount_text: str
    # Why the code does not apply, in the buyer's words.
    error_text: str | None


@router.get("/public/workspaces/{workspace_id}/coupon-quote")
def get_coupon_quote(
    workspace_id: UUID,
    query: Annotated[CouponQuoteQuery, Query()],
    session: DatabaseSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
    now: Now,
) -> CouponQuoteResponse:
    """Preview a discount for display. A purchase computes its own price."""
    enforce_rate_limit(runtime, "20 per minute", "coupon_quote", str(workspace_id), client_address)
    workspace = get_public_record(session, Workspace, workspace_id)
    error_text = None
    try:
        quote = quote_price(session, workspace, query.price_minor, query.code, now)
    except AppError as error:
        quote = Quote(query.price_minor)
        error_text = COUPON_ERROR_TEXTS[error.code]
    return CouponQuoteResponse(
        total_minor=quote.total_minor,
        total_text=format_minor_amount(quote.total_minor, workspace.currency),
        discount_text=format_minor_amount(quote.discount_minor, workspace.currency),
        error_text=error_text,
    )
