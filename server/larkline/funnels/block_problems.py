from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from larkline.core.links import normalize_asset_url, normalize_link_url
from larkline.funnels import blocks
from larkline.funnels.block_props import ButtonProps, FormProps
from larkline.funnels.resources import BlockResources, find_identifying_field


class BlockProblemCode(StrEnum):
    TEXT_MISSING = auto()
    IMAGE_MISSING = auto()
    VIDEO_MISSING = auto()
    BUTTON_LABEL_MISSING = auto()
    BUTTON_URL_INVALID = auto()
    BUTTON_TARGET_MISSING = auto()
    FORM_MISSING = auto()
    FORM_WITHOUT_ADDRESS = auto()
    COUNTDOWN_END_MISSING = auto()
    PRODUCT_INCOMPLETE = auto()
    PAYMENT_ACCOUNT_MISSING = auto()
    BOOKING_TYPE_MISSING = auto()
    SAMPLE_TESTIMONIAL = auto()


@dataclass(frozen=True, kw_only=True)
class BlockContext:
    """The state of the page and its funnel once publishing has succeeded."""

    blocks: Sequence[blocks.Block]
    resources: BlockResources
    live_page_ids: set[UUID]
    has_next_step: bool
    accepts_payments: bool


def find_block_problem(block: blocks.Block, context: BlockContext) -> BlockProblemCode | None:
    if isinstance(block, blocks.ConversionBlock) and not block.props.button_label.strip():
        return BlockProblemCode.BUTTON_LABEL_MISSING
    if not all(text.strip() for text in _list_required_texts(block)):
        return BlockProblemCode.TEXT_MISSING
    match block:
        case blocks.ImageBlock() if not normalize_asset_url(block.props.url):
            return BlockProblemCode.IMAGE_MISSING
        case blocks.VideoBlock() if not normalize_asset_url(block.props.url):
            return BlockProblemCode.VIDEO_MISSING
        case blocks.CountdownBlock() if block.props.ends_at is None:
            return BlockProblemCode.COUNTDOWN_END_MISSING
        case blocks.TestimonialBlock() if block.props.is_sample:
            return BlockProblemCode.SAMPLE_TESTIMONIAL
        case blocks.BookingBlock():
            is_available = block.props.booking_type_id in context.resources.booking_types
            return None if is_available else BlockProblemCode.BOOKING_TYPE_MISSING
        case blocks.ButtonBlock():
            return _find_button_problem(block.props, context)
        case blocks.FormBlock():
            return _find_form_problem(block.props, context)
        case blocks.CheckoutBlock():
            return _find_checkout_problem(block, context)
    return None


def _list_required_texts(block: blocks.Block) -> list[str]:
    match block:
        case blocks.HeadingBlock() | blocks.TextBlock():
            return [block.props.text]
        case blocks.TestimonialBlock():
            return [block.props.quote]
        case blocks.FeaturesBlock():
            return [item.title for item in block.props.items]
        case blocks.FaqBlock():
            return [text for item in block.props.items for text in (item.question, item.answer)]
    return []


def _find_button_problem(props: ButtonProps, context: BlockContext) -> BlockProblemCode | None:
    if not props.label.strip():
        return BlockProblemCode.BUTTON_LABEL_MISSING
    match props.action:
        case "url":
            return None if normalize_link_url(props.url) else BlockProblemCode.BUTTON_URL_INVALID
        case "next_step":
            has_target = context.has_next_step
        case "page":
            has_target = props.page_id in context.live_page_ids
        case "scroll":
            has_target = any(isinstance(block, blocks.ConversionBlock) for block in context.blocks)
    return None if has_target else BlockProblemCode.BUTTON_TARGET_MISSING


def _find_form_problem(props: FormProps, context: BlockContext) -> BlockProblemCode | None:
    fields = context.resources.fields_by_form_id.get(props.form_id)
    if fields is None:
        return BlockProblemCode.FORM_MISSING
    return None if find_identifying_field(fields) else BlockProblemCode.FORM_WITHOUT_ADDRESS


def _find_checkout_problem(
    block: blocks.CheckoutBlock, context: BlockContext
) -> BlockProblemCode | None:
    product = context.resources.find_product(block)
    if product is None or not product.name.strip() or product.price_minor == 0:
        return BlockProblemCode.PRODUCT_INCOMPLETE
    return None if context.accepts_payments else BlockProblemCode.PAYMENT_ACCOUNT_MISSING
