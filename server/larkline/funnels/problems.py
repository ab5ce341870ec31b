"""The rules that a draft must satisfy before it is published."""

from collections.abc import Collection, Sequence
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.core.schemas import ApiModel
from larkline.funnels.addresses import SLUG_PATTERN
from larkline.funnels.block_problems import BlockContext, BlockProblemCode, find_block_problem
from larkline.funnels.blocks import Block
from larkline.funnels.page_content import PageContent, parse_draft
from larkline.funnels.resources import load_block_resources
from larkline.models.domains import DomainStatus
from larkline.models.funnels import Funnel, FunnelPage
from larkline.payments.checkouts import can_take_payments
from larkline.providers import Providers


class PageProblemCode(StrEnum):
    DOMAIN_UNVERIFIED = auto()
    TITLE_MISSING = auto()
    SLUG_INVALID = auto()
    SLUG_TAKEN = auto()
    PATH_RESERVED = auto()
    PAGE_EMPTY = auto()


class PublishProblem(ApiModel):
    code: PageProblemCode | BlockProblemCode
    # "domain", "title", "slug", "blocks" or "blocks.<index>".
    field: str
    page_id: UUID | None = None
    block: Block | None = None


def list_problems(
    session: Session,
    providers: Providers,
    funnel: Funnel,
    pages: Sequence[FunnelPage],
    reserved_segments: Collection[str],
) -> list[PublishProblem]:
    """Return every reason why the drafts of pages cannot be published together."""
    problems = []
    if funnel.domain and funnel.domain.status != DomainStatus.VERIFIED:
        problems.append(PublishProblem(code=PageProblemCode.DOMAIN_UNVERIFIED, field="domain"))
    live_pages = [page for page in funnel.pages if page.published_at or page in pages]
    for page in pages:
        content = parse_draft(page)
        other_slugs = _list_other_slugs(funnel, page, pages)
        code_by_field = {
            "title": None if content.title.strip() else PageProblemCode.TITLE_MISSING,
            "slug": _find_slug_problem(funnel, content, other_slugs, reserved_segments),
            "blocks": None if content.blocks else PageProblemCode.PAGE_EMPTY,
        }
        problems += [
            PublishProblem(code=code, field=field, page_id=page.id)
            for field, code in code_by_field.items()
            if code
        ]
        context = BlockContext(
            blocks=content.blocks,
            resources=load_block_resources(session, funnel.workspace_id, content.blocks),
            live_page_ids={live_page.id for live_page in live_pages},
            has_next_step=page is not live_pages[-1],
            accepts_payments=can_take_payments(providers.payment_gateway, funnel.workspace),
        )
        problems += _list_block_problems(page, context)
    return problems


def _list_block_problems(page: FunnelPage, context: BlockContext) -> list[PublishProblem]:
    return [
        PublishProblem(code=code, field=f"blocks.{index}", page_id=page.id, block=block)
        for index, block in enumerate(context.blocks)
        if (code := find_block_problem(block, context))
    ]


def _list_other_slugs(
    funnel: Funnel, page: FunnelPage, replaced_pages: Sequence[FunnelPage]
) -> set[str]:
    """Return the draft slugs of the other pages, and the live slugs that will stay in use."""
    other_pages = [other for other in funnel.pages if other is not page]
    return {other.draft_content["slug"] for other in other_pages} | {
        other.published_content["slug"]
        for other in other_pages
        if other.published_content and other not in replaced_pages
    }


def _find_slug_problem(
    funnel: Funnel, content: PageContent, other_slugs: set[str], reserved_segments: Collection[str]
) -> PageProblemCode | None:
    if not SLUG_PATTERN.fullmatch(content.slug):
        return PageProblemCode.SLUG_INVALID
    if content.slug in other_slugs:
        return PageProblemCode.SLUG_TAKEN
    if funnel.path_prefix == "" and content.slug in reserved_segments:
        return PageProblemCode.PATH_RESERVED
    return None
