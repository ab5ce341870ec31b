from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.core.schemas import ShortText
from larkline.enrollments.tag_access import list_tag_courses, set_access_tag
from larkline.models.tags import Tag
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.tags.names import get_or_create_tags, normalize_tag_name, set_tag_name
from larkline.tags.schemas import TagInput, TagResponse
from larkline.tags.serialization import serialize_tags
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

router = APIRouter(prefix="/tags", tags=[Topic.CONTACTS])


@router.get("")
def list_tags(
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    search: ShortText = "",
    cursor: str | None = None,
) -> Page[TagResponse]:
    statement = select(Tag).where(
        Tag.workspace_id == workspace.id,
        Tag.normalized_name.contains(normalize_tag_name(search), autoescape=True),
    )
    tags, next_cursor = fetch_page(session, statement, [Tag.normalized_name], cursor)
    return Page(items=serialize_tags(session, tags), next_cursor=next_cursor)


@router.post("", status_code=201)
def create_tag(
    body: TagInput, workspace: CurrentWorkspace, session: DatabaseSession
) -> TagResponse:
    """Create a tag, or return the one that already has the name."""
    tags = get_or_create_tags(session, workspace.id, [body.name])
    return serialize_tags(session, tags)[0]


@router.patch("/{tag_id}")
def rename_tag(
    tag_id: UUID, body: TagInput, workspace: CurrentWorkspace, session: DatabaseSession
) -> TagResponse:
    tag = get_workspace_record(session, Tag, workspace.id, tag_id)
    set_tag_name(session, tag, body.name)
    return serialize_tags(session, [tag])[0]


@router.delete("/{tag_id}", status_code=204)
def delete_tag(
    tag_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> None:
    """Delete a tag, remove it from every contact and revoke the access that it granted."""
    tag = get_workspace_record(session, Tag, workspace.id, tag_id)
    for course in list_tag_courses(session, [tag.id]):
        set_access_tag(session, course, None, now)
    session.delete(tag)
