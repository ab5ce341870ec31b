from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from larkline.core.errors import InvalidInputError
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.courses.schemas import (
    CourseCreate,
    CourseFields,
    CoursePublicationUpdate,
    CourseResponse,
)
from larkline.courses.serialization import serialize_courses
from larkline.enrollments.tag_access import set_access_tag
from larkline.models.courses import Course, CourseAccess
from larkline.models.media import Media
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.tags.names import get_or_create_tags
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(prefix="/courses", tags=[Topic.COURSES, Topic.CONTACTS])


@router.get("")
def list_courses(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[CourseResponse]:
    statement = (
        select(Course)
        .where(Course.workspace_id == workspace.id)
        .options(joinedload(Course.access_tag))
    )
    courses, next_cursor = fetch_page(
        session, statement, [Course.created_at, Course.id], cursor, descending=True
    )
    return Page(items=serialize_courses(session, courses), next_cursor=next_cursor)


@router.post("", status_code=201)
def create_course(
    body: CourseCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CourseResponse:
    """Create a draft. Its members are invited when it is published."""
    course = find_repeated_create(session, Course, workspace.id, body.id)
    if course is None:
        course = Course(id=body.id, workspace_id=workspace.id, created_at=now)
        _save_fields(session, course, body, now)
    return serialize_courses(session, [course])[0]


@router.get("/{course_id}")
def get_course(
    course_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> CourseResponse:
    course = get_workspace_record(session, Course, workspace.id, course_id)
    return serialize_courses(session, [course])[0]


@router.put("/{course_id}")
def update_course(
    course_id: UUID,
    body: CourseFields,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> CourseResponse:
    course = get_workspace_record(session, Course, workspace.id, course_id)
    _save_fields(session, course, body, now)
    return serialize_courses(session, [course])[0]


@router.put("/{course_id}/published")
def set_course_published(
    course_id: UUID,
    body: CoursePublicationUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
) -> CourseResponse:
    course = get_workspace_record(session, Course, workspace.id, course_id)
    course.is_published = body.is_published
    return serialize_courses(session, [course])[0]


@router.delete("/{course_id}", status_code=204)
def delete_course(course_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession) -> None:
    """Delete a course with its lessons, enrollments and progress. Payments stay."""
    session.delete(get_workspace_record(session, Course, workspace.id, course_id))


def _save_fields(session: Session, course: Course, fields: CourseFields, now: datetime) -> None:
    _validate_fields(session, course.workspace_id, fields)
    course.title = fields.title
    course.description = fields.description
    course.cover_media_id = fields.cover_media_id
    course.access = fields.access
    course.price_minor = fields.price_minor if fields.access == CourseAccess.PAID else None
    session.add(course)
    tag = None
    if fields.access == CourseAccess.TAG and fields.access_tag:
        tag = get_or_create_tags(session, course.workspace_id, [fields.access_tag])[0]
    set_access_tag(session, course, tag, now)


def _validate_fields(session: Session, workspace_id: UUID, fields: CourseFields) -> None:
    if fields.access == CourseAccess.PAID and not fields.price_minor:
        code = "course_price_required"
        raise InvalidInputError(code, "access=paid needs price_minor > 0", {"priceMinor": code})
    if fields.access == CourseAccess.TAG and not fields.access_tag:
        code = "course_tag_required"
        raise InvalidInputError(code, "access=tag needs access_tag", {"accessTag": code})
    if fields.cover_media_id is not None:
        cover = get_workspace_record(session, Media, workspace_id, fields.cover_media_id)
        if cover.is_private or not cover.content_type.startswith("image/"):
            code = "image_unreadable"
            message = f"cover_media_id={cover.id} is not a public image"
            raise InvalidInputError(code, message, {"coverMediaId": code})
