from fastapi import APIRouter

from larkline.core.errors import InvalidInputError
from larkline.core.invalidation import Topic
from larkline.core.pagination import PAGE_SIZE, Page
from larkline.core.schemas import ApiModel
from larkline.funnels.templates import PageTemplate, TemplateCategory, load_template, load_templates
from larkline.funnels.themes import THEMES, PageTheme, build_brand_theme
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(tags=[Topic.WORKSPACE])


class PageTemplateSummary(ApiModel):
    id: str
    category: TemplateCategory
    name: str
    audience: str
    thumbnail_url: str


@router.get("/templates")
def list_templates(
    category: TemplateCategory | None = None, cursor: str | None = None
) -> Page[PageTemplateSummary]:
    """cursor is the id of the first template to return."""
    templates = load_templates()
    ids = [template.id for template in templates.values() if category in (None, template.category)]
    if cursor is not None and cursor not in ids:
        raise InvalidInputError("invalid_cursor", "cursor was not issued by this list")
    remaining_ids = ids[ids.index(cursor) :] if cursor else ids
    return Page(
        items=[
            PageTemplateSummary.model_validate(templates[key]) for key in remaining_ids[:PAGE_SIZE]
        ],
        next_cursor=remaining_ids[PAGE_SIZE] if len(remaining_ids) > PAGE_SIZE else None,
    )


@router.get("/templates/{template_id}")
def get_template(template_id: str) -> PageTemplate:
    return load_template(template_id)


@router.get("/page-themes")
def list_page_themes(workspace: CurrentWorkspace) -> list[PageTheme]:
    return [build_brand_theme(workspace), *THEMES.values()]
