"""The properties of each block type.

A draft is saved while it is being typed, so these limit only types and sizes. problems.py checks
the values at publishing.
"""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints

from larkline.core.money import MinorAmount
from larkline.core.schemas import ApiModel, BoundedInstant

Line = Annotated[str, StringConstraints(max_length=200)]
Paragraphs = Annotated[str, StringConstraints(max_length=5000)]
UrlText = Annotated[str, StringConstraints(max_length=2000)]
TagNames = Annotated[list[Line], Field(max_length=200)]
TextColor = Literal["text", "accent", "muted"]

MAX_ITEM_COUNT = 30


class ContentModel(ApiModel):
    """Refuses unknown keys, so that a misspelled key in a template file is an error."""

    model_config = ConfigDict(extra="forbid", json_schema_serialization_defaults_required=True)


class HeadingProps(ContentModel):
    text: Line = Field(default="", description="Words between asterisks take the accent color.")
    eyebrow: Line = ""
    size: Literal["small", "medium", "large", "huge"] = "medium"
    color: TextColor = "text"


class TextProps(ContentModel):
    text: Paragraphs = Field(default="", description="Words between asterisks are bold.")
    size: Literal["small", "medium", "large"] = "medium"
    color: TextColor = "muted"
    layout: Literal["plain", "callout", "badge"] = "plain"


class ImageProps(ContentModel):
    url: UrlText = ""
    alt: Line = ""
    shape: Literal["rounded", "sharp", "arch", "circle", "banner"] = "rounded"
    ratio: Literal["panorama", "wide", "landscape", "square", "portrait"] = "landscape"
    size: Literal["small", "medium", "large"] = "large"


class VideoProps(ContentModel):
    url: UrlText = ""
    poster_url: UrlText = ""
    caption: Line = ""


class ButtonProps(ContentModel):
    label: Line = ""
    action: Literal["next_step", "scroll", "page", "url"] = Field(
        default="next_step", description="scroll goes to the first form, checkout or booking block."
    )
    url: UrlText = ""
    page_id: UUID | None = None
    layout: Literal["solid", "outline", "row"] = "solid"
    note: Line = ""


class FormProps(ContentModel):
    form_id: UUID | None = None
    title: Line = ""
    button_label: Line = ""
    note: Line = ""
    success_message: Line = Field(default="", description="Shown when there is no next step.")
    tags: TagNames = Field(default=[])
    layout: Literal["plain", "card"] = "plain"


class CountdownProps(ContentModel):
    ends_at: BoundedInstant | None = None
    label: Line = ""
    expired_text: Line = ""
    layout: Literal["tiles", "plain"] = "tiles"


class NamedOffer(ContentModel):
    kind: Literal["product"]
    name: Line = ""
    price_minor: MinorAmount = 0


class PackageOffer(ContentModel):
    kind: Literal["package"]
    package_id: UUID | None = None


class CourseOffer(ContentModel):
    kind: Literal["course"]
    course_id: UUID | None = None


class CheckoutProps(ContentModel):
    offer: NamedOffer | PackageOffer | CourseOffer = Field(discriminator="kind")
    description: Paragraphs = ""
    button_label: Line = ""
    note: Line = ""
    accepts_coupons: bool = True
    tags: TagNames = Field(default=[])


class BookingProps(ContentModel):
    booking_type_id: UUID | None = None
    button_label: Line = ""
    note: Line = ""
    layout: Literal["calendar", "card"] = "calendar"


class FeatureItem(ContentModel):
    title: Line = ""
    text: Paragraphs = ""


class FeaturesProps(ContentModel):
    items: list[FeatureItem] = Field(default=[], max_length=MAX_ITEM_COUNT)
    layout: Literal["checks", "pills", "cards", "numbered", "timeline", "rows", "stats"] = "checks"


class TestimonialProps(ContentModel):
    quote: Paragraphs = ""
    name: Line = ""
    role: Line = ""
    photo_url: UrlText = ""
    has_stars: bool = False
    layout: Literal["card", "quote", "bar"] = "card"
    is_sample: bool = Field(default=False, description="A sample cannot be published.")


class FaqItem(ContentModel):
    question: Line = ""
    answer: Paragraphs = ""


class FaqProps(ContentModel):
    items: list[FaqItem] = Field(default=[], max_length=MAX_ITEM_COUNT)
    layout: Literal["rows", "cards", "open"] = "rows"


class DividerProps(ContentModel):
    layout: Literal["line", "bar", "dots", "space"] = "line"
