"""Loads template_library/<category>/<id>.json."""

import functools
import itertools
import json
from datetime import datetime, timedelta
from enum import StrEnum
from pathlib import Path
from typing import Self
from uuid import UUID

from pydantic import model_validator

from larkline.core.errors import NotFoundError
from larkline.core.schemas import Name
from larkline.forms.fields import FormField
from larkline.funnels.block_props import ContentModel
from larkline.funnels.blocks import BookingBlock, CountdownBlock, FormBlock, TestimonialBlock
from larkline.funnels.page_content import PageContent

LIBRARY_DIRECTORY = Path(__file__).with_name("template_library")
FEATURED_TEMPLATE_IDS = ("pricing-guide", "masterclass", "brand-studio")
DEFAULT_COUNTDOWN_DURATION = timedelta(days=7)


class TemplateCategory(StrEnum):
    FREE_GUIDE = "free-guide"
    WEBINAR = "webinar"
    SALES_PAGE = "sales-page"
    BOOK_A_CALL = "book-a-call"
    COURSE = "course"
    CHALLENGE = "challenge"
    WAITLIST = "waitlist"
    EVENT = "event"
    CHECKOUT = "checkout"
    THANK_YOU = "thank-you"
    LINK_IN_BIO = "link-in-bio"
    HOME_PAGE = "home-page"


class TemplateForm(ContentModel):
    name: Name
    fields: list[FormField]


class PageTemplate(PageContent):
    id: str
    category: TemplateCategory
    thumbnail_url: str
    name: Name
    # The kind of business that the copy is written for.
    audience: Name
    form: TemplateForm | None = None

    @model_validator(mode="after")
    def check_form(self) -> Self:
        if any(isinstance(block, FormBlock) for block in self.blocks) != (self.form is not None):
            raise ValueError("form must be set if and only if blocks contains a form block")
        return self

    @model_validator(mode="after")
    def mark_sample_testimonials(self) -> Self:
        for block in self.blocks:
            if isinstance(block, TestimonialBlock):
                block.props.is_sample = True
        return self


@functools.cache
def load_templates() -> dict[str, PageTemplate]:
    """Return the templates by id. After the featured ones, the categories alternate."""
    paths_by_category = [
        sorted((LIBRARY_DIRECTORY / category).glob("*.json")) for category in TemplateCategory
    ]
    paths = itertools.chain.from_iterable(itertools.zip_longest(*paths_by_category))
    templates = {path.stem: _read_template(path) for path in paths if path is not None}
    return {key: templates[key] for key in (*FEATURED_TEMPLATE_IDS, *templates)}


def load_template(template_id: str) -> PageTemplate:
    template = load_templates().get(template_id)
    if template is None:
        raise NotFoundError(f"Template id={template_id} does not exist")
    return template


def build_template_content(
    template: PageTemplate, now: datetime, *, form_id: UUID | None, booking_type_id: UUID | None
) -> PageContent:
    """Return a copy of the template's page whose blocks refer to the given records."""
    content = PageContent(**template.model_dump(include=set(PageContent.model_fields)))
    for block in content.blocks:
        match block:
            case FormBlock():
                block.props.form_id = form_id
            case BookingBlock():
                block.props.booking_type_id = booking_type_id
            case CountdownBlock():
                current_hour = now.replace(minute=0, second=0, microsecond=0)
                block.props.ends_at = current_hour + DEFAULT_COUNTDOWN_DURATION
    return content


def _read_template(path: Path) -> PageTemplate:
    return PageTemplate(
        **json.loads(path.read_bytes()),
        id=path.stem,
        category=TemplateCategory(path.parent.name),
        thumbnail_url=f"/static/thumbnails/{path.stem}.webp",
    )
