from collections.abc import Mapping

from pydantic import ValidationError
from sqlalchemy.orm import Session

from larkline.checkout.orders import ORDER_ERROR_TEXTS, Buyer, Offer, place_order
from larkline.contacts.matching import find_matching_contact
from larkline.core.errors import AppError, NotFoundError
from larkline.forms.answers import VISITOR_TEXT_BY_ERROR_CODE
from larkline.funnels.addresses import build_funnel_origin
from larkline.funnels.blocks import CheckoutBlock
from larkline.funnels.resources import load_block_resources
from larkline.models.courses import Course
from larkline.models.packages import Package
from larkline.public_site.page_view import Submission
from larkline.public_site.submissions import SubmissionRefusedError, record_conversion
from larkline.public_site.visits import Visit
from larkline.runtime.context import Runtime, get_settings

ERROR_TEXT_BY_INPUT_NAME = {
    "name": "Please enter your name.",
    "email": VISITOR_TEXT_BY_ERROR_CODE["invalid_email"],
    "couponCode": "Please check this code.",
}


def submit_checkout_block(
    session: Session,
    runtime: Runtime,
    visit: Visit,
    block: CheckoutBlock,
    form_data: Mapping[str, object],
    client_address: str,
) -> str:
    """Return the URL at which the visitor pays."""
    workspace, gateway = visit.funnel.workspace, runtime.providers.payment_gateway
    offer = _build_offer(session, visit, block)
    values = {name: str(form_data.get(name, "")) for name in ERROR_TEXT_BY_INPUT_NAME}
    if not block.props.accepts_coupons:
        del values["couponCode"]
    try:
        buyer = Buyer.model_validate(values)
    except ValidationError as error:
        input_names = [str(detail["loc"][0]) for detail in error.errors()]
        errors = {name: ERROR_TEXT_BY_INPUT_NAME[name] for name in input_names}
        raise SubmissionRefusedError(Submission(block.id, values, errors)) from error
    try:
        url = place_order(session, gateway, workspace, offer, buyer, client_address, visit.now)
    except AppError as error:
        errors = dict.fromkeys(error.fields or [""], ORDER_ERROR_TEXTS[error.code])
        raise SubmissionRefusedError(Submission(block.id, values, errors)) from error
    if contact := find_matching_contact(session, workspace.id, buyer.email, None):
        record_conversion(session, visit, contact)
    return url


def _build_offer(session: Session, visit: Visit, block: CheckoutBlock) -> Offer:
    product = load_block_resources(session, visit.funnel.workspace_id, [block]).find_product(block)
    if product is None:
        raise NotFoundError(f"The product of block_id={block.id} is not on sale")
    origin = build_funnel_origin(get_settings(session), visit.funnel)
    next_step = visit.find_next_step()
    return Offer(
        name=product.name,
        price_minor=product.price_minor or 0,
        package=product if isinstance(product, Package) else None,
        course=product if isinstance(product, Course) else None,
        tag_names=block.props.tags,
        offer_url=origin + visit.build_href(visit.step),
        next_url=origin + visit.build_href(next_step) if next_step else None,
    )
