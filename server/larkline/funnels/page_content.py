from typing import Any

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from larkline.funnels.block_props import ContentModel, Line, UrlText
from larkline.funnels.blocks import Block
from larkline.funnels.themes import BRAND_THEME_ID, THEMES
from larkline.models.funnels import FunnelPage
from larkline.models.workspaces import FontPair

MAX_BLOCK_COUNT = 200


class PageContent(ContentModel):
    """Everything that the editor changes and that publishing snapshots."""

    title: Line = ""
    slug: Line = ""
    description: str = Field(default="", max_length=300)
    share_image_url: UrlText = ""
    navigation_label: Line = Field(default="", description="Replaces the title in the menu.")
    is_in_navigation: bool = True
    theme_id: str = BRAND_THEME_ID
    font_pair: FontPair | None = Field(default=None, description="Null uses the theme's pair.")
    blocks: list[Block] = Field(default=[], max_length=MAX_BLOCK_COUNT)

    @field_validator("theme_id")
    @classmethod
    def check_theme_id(cls, theme_id: str) -> str:
        if theme_id != BRAND_THEME_ID and theme_id not in THEMES:
            raise PydanticCustomError("unknown_theme", "value is not the id of a page theme")
        return theme_id

    @field_validator("blocks")
    @classmethod
    def check_block_ids(cls, blocks: list[Block]) -> list[Block]:
        if len({block.id for block in blocks}) < len(blocks):
            raise PydanticCustomError("duplicate_block_id", "block ids must be distinct")
        return blocks

    @field_validator("blocks")
    @classmethod
    def assign_block_order(cls, blocks: list[Block]) -> list[Block]:
        for index, block in enumerate(blocks):
            block.order = index
        return blocks


def dump_content(content: PageContent) -> dict[str, Any]:
    """Return the stored form of content, in which only the list index orders the blocks."""
    return content.model_dump(mode="json", exclude={"blocks": {"__all__": {"order"}}})


def parse_draft(page: FunnelPage) -> PageContent:
    return PageContent.model_validate(page.draft_content)


def parse_published_content(page: FunnelPage) -> PageContent | None:
    return PageContent.model_validate(page.published_content) if page.published_content else None
