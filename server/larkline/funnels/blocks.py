from enum import StrEnum
from typing import Annotated, Literal
from uuid import uuid4

from pydantic import Field, StringConstraints

from larkline.funnels import block_props
from larkline.funnels.block_props import ContentModel

BlockId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class BlockBackground(StrEnum):
    PAGE = "page"
    CARD = "card"
    TINT = "tint"
    ACCENT = "accent"
    INVERSE = "inverse"


class BlockStyle(ContentModel):
    background: BlockBackground = Field(
        default=BlockBackground.PAGE,
        description="Adjacent blocks with the same background form one section.",
    )
    alignment: Literal["left", "center", "right"] = "left"
    spacing: Literal["compact", "normal", "roomy"] = Field(
        default="normal", description="The space above the block."
    )
    column: Literal["main", "left", "right"] = Field(
        default="main",
        description="On a wide screen, left and right put the block beside its section's others.",
    )


class BaseBlock(ContentModel):
    id: BlockId = Field(default_factory=lambda: str(uuid4()))
    order: int = Field(
        default=0, ge=0, lt=2**31, description="The index in its list. Ignored in a request."
    )
    style: BlockStyle = Field(default_factory=BlockStyle)


class HeadingBlock(BaseBlock):
    type: Literal["heading"]
    props: block_props.HeadingProps


class TextBlock(BaseBlock):
    type: Literal["text"]
    props: block_props.TextProps


class ImageBlock(BaseBlock):
    type: Literal["image"]
    props: block_props.ImageProps


class VideoBlock(BaseBlock):
    type: Literal["video"]
    props: block_props.VideoProps


class ButtonBlock(BaseBlock):
    type: Literal["button"]
    props: block_props.ButtonProps


class FormBlock(BaseBlock):
    type: Literal["form"]
    props: block_props.FormProps


class CountdownBlock(BaseBlock):
    type: Literal["countdown"]
    props: block_props.CountdownProps


class CheckoutBlock(BaseBlock):
    type: Literal["checkout"]
    props: block_props.CheckoutProps


class BookingBlock(BaseBlock):
    type: Literal["booking"]
    props: block_props.BookingProps


class FeaturesBlock(BaseBlock):
    type: Literal["features"]
    props: block_props.FeaturesProps


class TestimonialBlock(BaseBlock):
    type: Literal["testimonial"]
    props: block_props.TestimonialProps


class FaqBlock(BaseBlock):
    type: Literal["faq"]
    props: block_props.FaqProps


class DividerBlock(BaseBlock):
    type: Literal["divider"]
    props: block_props.DividerProps


Block = Annotated[
    HeadingBlock
    | TextBlock
    | ImageBlock
    | VideoBlock
    | ButtonBlock
    | FormBlock
    | CountdownBlock
    | CheckoutBlock
    | BookingBlock
    | FeaturesBlock
    | TestimonialBlock
    | FaqBlock
    | DividerBlock,
    Field(discriminator="type"),
]
# The blocks through which a visitor becomes a lead.
ConversionBlock = FormBlock | CheckoutBlock | BookingBlock
