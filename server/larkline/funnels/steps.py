from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError
from larkline.funnels.addresses import allocate_shared_prefix, build_unique_slug
from larkline.funnels.page_content import PageContent, dump_content
from larkline.funnels.templates import TemplateForm, build_template_content, load_template
from larkline.models.availability import BookingType
from larkline.models.forms import Form
from larkline.models.funnels import Funnel, FunnelPage, FunnelStatus

BLANK_PAGE_TITLE = "New page"


def insert_funnel(
    session: Session, workspace_id: UUID, funnel_id: UUID, name: str, now: datetime
) -> Funnel:
    funnel = Funnel(
        id=funnel_id,
        workspace_id=workspace_id,
        name=name,
        path_prefix=allocate_shared_prefix(session, name),
        created_at=now,
    )
    session.add(funnel)
    session.flush()
    return funnel


def instantiate_template(
    session: Session, workspace_id: UUID, template_id: str | None, now: datetime
) -> PageContent:
    """Return the content of a new page, and create the form it needs. None gives a blank page."""
    if template_id is None:
        return PageContent(title=BLANK_PAGE_TITLE)
    template = load_template(template_id)
    form_id = _insert_form(session, workspace_id, template.form, now) if template.form else None
    cheapest_booking_type_id = session.scalar(
        select(BookingType.id)
        .filter_by(workspace_id=workspace_id, archived_at=None)
        .order_by(BookingType.price_minor, BookingType.created_at)
        .limit(1)
    )
    return build_template_content(
        template, now, form_id=form_id, booking_type_id=cheapest_booking_type_id
    )


def insert_step(
    funnel: Funnel, page_id: UUID, content: PageContent, index: int, now: datetime
) -> FunnelPage:
    used_slugs = {page.draft_content["slug"] for page in funnel.pages}
    slug = build_unique_slug(content.slug or content.title, used_slugs)
    page = FunnelPage(
        id=page_id,
        workspace_id=funnel.workspace_id,
        funnel_id=funnel.id,
        draft_content=dump_content(content) | {"slug": slug},
        updated_at=now,
    )
    funnel.pages.insert(index, page)
    _renumber_steps(funnel)
    return page


def reorder_steps(funnel: Funnel, page_ids: list[UUID]) -> None:
    if sorted(page_ids) != sorted(page.id for page in funnel.pages):
        raise ConflictError("steps_changed", f"pageIds are not the pages of funnel_id={funnel.id}")
    funnel.pages.sort(key=lambda page: page_ids.index(page.id))
    _renumber_steps(funnel)


def delete_step(funnel: Funnel, page: FunnelPage) -> None:
    if len(funnel.pages) == 1:
        raise ConflictError("last_step", f"page_id={page.id} is the only page of its funnel")
    funnel.pages.remove(page)
    _renumber_steps(funnel)
    has_published_page = any(other.published_at for other in funnel.pages)
    if funnel.status == FunnelStatus.PUBLISHED and not has_published_page:
        funnel.status = FunnelStatus.DRAFT


def _renumber_steps(funnel: Funnel) -> None:
    for index, page in enumerate(funnel.pages):
        page.order = index


def _insert_form(
    session: Session, workspace_id: UUID, definition: TemplateForm, now: datetime
) -> UUID:
    form = Form(workspace_id=workspace_id, created_at=now, **definition.model_dump(mode="json"))
    session.add(form)
    session.flush()
    return form.id
