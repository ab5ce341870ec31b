"""The form of templates/checkout/offer.html."""

from dataclasses import dataclass, field
from datetime import datetime

from pydantic import BaseModel, ValidationError
from sqlalchemy.orm import Session

from larkline.checkout.orders import ORDER_ERROR_TEXTS, Buyer, Offer, place_order
from larkline.core.errors import AppError
from larkline.coupons.quotes import COUPON_ERROR_TEXTS
from larkline.models.workspaces import Workspace
from larkline.runtime.context import Runtime
from larkline.runtime.rate_limits import enforce_rate_limit

FIELD_ERROR_TEXTS = {
    "name": "Enter your name.",
    "email": "Enter an email address, such as name@example.com.",
    "coupon_code": COUPON_ERROR_TEXTS["coupon_not_found"],
}


class BuyerForm(BaseModel):
    """What the buyer typed. It is shown again if it is not a valid Buyer."""

    name: str = ""
    email: str = ""
    coupon_code: str = ""


@dataclass(frozen=True)
class BuyerFormResult:
    redirect_url: str | None = None
    # Maps a field name, or "form", to the text that the buyer reads.
    errors: dict[str, str] = field(default_factory=dict)


def submit_buyer_form(
    session: Session,
    runtime: Runtime,
    workspace: Workspace,
    offer: Offer,
    form: BuyerForm,
    client_address: str,
    now: datetime,
) -> BuyerFormResult:
    enforce_rate_limit(runtime, "20 per hour", "order", str(workspace.id), client_address)
    try:
        buyer = Buyer.model_validate(form)
        url = place_order(
            session, runtime.providers.payment_gateway, workspace, offer, buyer, client_address, now
        )
    except ValidationError as error:
        field_names = [str(detail["loc"][0]) for detail in error.errors()]
        return BuyerFormResult(errors={name: FIELD_ERROR_TEXTS[name] for name in field_names})
    except AppError as error:
        field_name = "coupon_code" if error.code in COUPON_ERROR_TEXTS else "form"
        return BuyerFormResult(errors={field_name: ORDER_ERROR_TEXTS[error.code]})
    return BuyerFormResult(redirect_url=url)
