from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from larkline.core.schemas import ApiModel, BoundedInstant, Name, ShortText
from larkline.domains.schemas import DomainSummary
from larkline.funnels.blocks import Block
from larkline.funnels.page_content import PageContent
from larkline.funnels.statistics import FunnelFigures
from larkline.models.funnels import FunnelStatus

MAX_REORDERED_STEP_COUNT = 5000


class StepCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    template_id: ShortText | None = Field(default=None, description="Null gives a blank page.")


class FunnelCreate(StepCreate):
    name: Name | None = Field(default=None, description="Defaults to the template's name.")


class StepDuplicate(ApiModel):
    id: UUID = Field(default_factory=uuid4)


class StepOrder(ApiModel):
    page_ids: list[UUID] = Field(max_length=MAX_REORDERED_STEP_COUNT)


class FunnelUpdate(ApiModel):
    name: Name
    domain_id: UUID | None
    path_prefix: ShortText
    has_navigation: bool
    footer_text: ShortText


class FunnelFields(FunnelUpdate):
    id: UUID
    workspace_id: UUID
    status: FunnelStatus
    domain: DomainSummary | None


class FunnelSummary(FunnelFields):
    url: str
    theme_id: str = Field(description="The theme of the first step.")
    step_count: int
    visits: int
    has_unpublished_changes: bool


class FunnelStep(ApiModel):
    id: UUID
    funnel_id: UUID
    order: int
    title: str
    slug: str
    theme_id: str
    published_url: str | None = Field(description="Null unless visitors can open the page.")
    published_at: datetime | None
    has_unpublished_changes: bool
    updated_at: datetime


class FunnelResponse(FunnelSummary):
    steps: list[FunnelStep]


class FunnelPageResponse(FunnelStep):
    content: PageContent
    blocks: list[Block] = Field(description="The same as content.blocks.")
    published_blocks: list[Block] | None


class PageDraftUpdate(ApiModel):
    content: PageContent
    updated_at: BoundedInstant


class PageDraftResult(ApiModel):
    record: FunnelPageResponse
    conflict: bool


class TopFunnel(ApiModel):
    id: UUID
    name: str
    status: FunnelStatus
    figures: FunnelFigures


class FunnelOverview(ApiModel):
    live_count: int
    top_funnel: TopFunnel | None
