from uuid import UUID

from fastapi import APIRouter

from larkline.core.invalidation import Topic
from larkline.courses.lesson_schemas import (
    CourseModuleCreate,
    CourseModuleFields,
    CourseOutline,
    OutlineOrder,
)
from larkline.courses.outline import apply_order, get_next_position, load_outline
from larkline.models.courses import Course, CourseModule
from larkline.runtime.dependencies import DatabaseSession
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(tags=[Topic.COURSES])


@router.get("/courses/{course_id}/outline")
def get_course_outline(
    course_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> CourseOutline:
    course = get_workspace_record(session, Course, workspace.id, course_id)
    return CourseOutline(modules=load_outline(session, course.id))


@router.put("/courses/{course_id}/outline")
def reorder_course_outline(
    course_id: UUID, body: OutlineOrder, workspace: CurrentWorkspace, session: DatabaseSession
) -> CourseOutline:
    course = get_workspace_record(session, Course, workspace.id, course_id, for_update=True)
    apply_order(session, course.id, body.modules)
    return CourseOutline(modules=load_outline(session, course.id))


@router.post("/course-modules", status_code=201)
def create_course_module(
    body: CourseModuleCreate, workspace: CurrentWorkspace, session: DatabaseSession
) -> CourseOutline:
    course = get_workspace_record(session, Course, workspace.id, body.course_id)
    if find_repeated_create(session, CourseModule, workspace.id, body.id) is None:
        position = get_next_position(
            session, CourseModule.position, CourseModule.course_id == course.id
        )
        session.add(CourseModule(**dict(body), workspace_id=workspace.id, position=position))
    return CourseOutline(modules=load_outline(session, course.id))


@router.put("/course-modules/{module_id}")
def rename_course_module(
    module_id: UUID, body: CourseModuleFields, workspace: CurrentWorkspace, session: DatabaseSession
) -> CourseOutline:
    module = get_workspace_record(session, CourseModule, workspace.id, module_id)
    module.title = body.title
    return CourseOutline(modules=load_outline(session, module.course_id))


@router.delete("/course-modules/{module_id}", status_code=204)
def delete_course_module(
    module_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> None:
    """Delete a module with its lessons."""
    session.delete(get_workspace_record(session, CourseModule, workspace.id, module_id))
