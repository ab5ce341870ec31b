"""What templates/public_site reads to render one page."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from urllib.parse import urljoin
from uuid import UUID

from larkline.core.links import normalize_asset_url, normalize_link_url
from larkline.core.video_players import find_player_url
from larkline.funnels.block_props import ButtonProps
from larkline.funnels.blocks import Block, ConversionBlock, VideoBlock
from larkline.funnels.page_content import PageContent
from larkline.funnels.resources import BlockResources
from larkline.funnels.themes import PageTheme
from larkline.public_site.booking_calendar import CalendarDay


@dataclass(frozen=True)
class NavigationLink:
    label: str
    href: str
    is_current: bool


@dataclass(frozen=True)
class SiteNavigation:
    home_href: str
    links: list[NavigationLink]
    footer_text: str


@dataclass(frozen=True)
class BookingLink:
    href: str
    calendar: list[CalendarDay]


@dataclass(frozen=True)
class Submission:
    """The outcome of a visitor's post to the block with block_id."""

    block_id: str
    values: Mapping[str, str | bool] = field(default_factory=dict)
    # Maps an input name, or "" for the whole form, to the text that the visitor reads.
    errors: Mapping[str, str] = field(default_factory=dict)
    is_accepted: bool = False


@dataclass(frozen=True, kw_only=True)
class PageView:
    content: PageContent
    theme: PageTheme
    resources: BlockResources
    currency: str
    now: datetime
    # A preview's forms and internal links are inactive.
    is_preview: bool
    url: str
    site_name: str = ""
    logo_url: str | None = None
    navigation: SiteNavigation | None = None
    next_step_href: str | None = None
    hrefs_by_page_id: Mapping[UUID | None, str] = field(default_factory=dict)
    booking_links: Mapping[UUID | None, BookingLink] = field(default_factory=dict)
    submission: Submission | None = None

    def find_first_block(self, block_type: str) -> Block | None:
        return next((block for block in self.content.blocks if block.type == block_type), None)

    def list_player_urls(self) -> list[str]:
        videos = (block for block in self.content.blocks if isinstance(block, VideoBlock))
        return [url for video in videos if (url := find_player_url(video.props.url))]

    def get_submission(self, block: Block) -> Submission:
        if self.submission and self.submission.block_id == block.id:
            return self.submission
        return Submission(block.id)

    def find_share_image_url(self) -> str | None:
        image_url = normalize_asset_url(self.content.share_image_url) or self.logo_url
        return urljoin(self.url, image_url) if image_url else None

    def find_button_href(self, props: ButtonProps) -> str | None:
        match props.action:
            case "url":
                return normalize_link_url(props.url)
            case "next_step":
                return self.next_step_href
            case "page":
                return self.hrefs_by_page_id.get(props.page_id)
            case "scroll":
                blocks = self.content.blocks
                targets = (block for block in blocks if isinstance(block, ConversionBlock))
                return next((f"#block-{block.id}" for block in targets), None)

    def split_remaining_time(self, ends_at: datetime | None) -> dict[str, int]:
        """Return the countdown's values by unit label."""
        remaining = max((ends_at or self.now) - self.now, timedelta())
        minutes, seconds = divmod(remaining.seconds, 60)
        hours, minutes = divmod(minutes, 60)
        return {"days": remaining.days, "hours": hours, "min": minutes, "sec": seconds}
