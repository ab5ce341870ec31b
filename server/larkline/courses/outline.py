from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session, joinedload

from larkline.core.errors import ConflictError
from larkline.courses.lesson_schemas import LessonFormat, LessonSummary, ModuleOrder, ModuleOutline
from larkline.models.courses import CourseModule, Lesson


def load_outline(session: Session, course_id: UUID) -> list[ModuleOutline]:
    lessons = _list_lessons(session, course_id)
    return [
        ModuleOutline(
            id=module.id,
            title=module.title,
            lessons=[_summarize_lesson(item) for item in lessons if item.module_id == module.id],
        )
        for module in _list_modules(session, course_id)
    ]


def load_published_outline(session: Session, course_id: UUID) -> list[ModuleOutline]:
    """Return the outline without draft lessons, and without the modules that are then empty."""
    modules = load_outline(session, course_id)
    for module in modules:
        module.lessons = [lesson for lesson in module.lessons if lesson.is_published]
    return [module for module in modules if module.lessons]


def list_lesson_ids(modules: Sequence[ModuleOutline]) -> list[UUID]:
    return [lesson.id for module in modules for lesson in module.lessons]


def apply_order(session: Session, course_id: UUID, orders: Sequence[ModuleOrder]) -> None:
    """orders must list every module and lesson of course_id exactly once."""
    modules = {module.id: module for module in _list_modules(session, course_id)}
    lessons = {lesson.id: lesson for lesson in _list_lessons(session, course_id)}
    module_ids = [order.id for order in orders]
    lesson_ids = [lesson_id for order in orders for lesson_id in order.lesson_ids]
    if sorted(module_ids) != sorted(modules) or sorted(lesson_ids) != sorted(lessons):
        raise ConflictError("outline_changed", f"modules does not match course_id={course_id}")
    for module_position, order in enumerate(orders):
        modules[order.id].position = module_position
        for lesson_position, lesson_id in enumerate(order.lesson_ids):
            lessons[lesson_id].module_id = order.id
            lessons[lesson_id].position = lesson_position


def get_next_position(
    session: Session, column: InstrumentedAttribute[int], is_sibling: ColumnElement[bool]
) -> int:
    return session.scalars(select(func.coalesce(func.max(column) + 1, 0)).where(is_sibling)).one()


def _list_modules(session: Session, course_id: UUID) -> Sequence[CourseModule]:
    return session.scalars(
        select(CourseModule)
        .filter_by(course_id=course_id)
        .order_by(CourseModule.position, CourseModule.id)
    ).all()


def _list_lessons(session: Session, course_id: UUID) -> Sequence[Lesson]:
    return session.scalars(
        select(Lesson)
        .filter_by(course_id=course_id)
        .options(joinedload(Lesson.file))
        .order_by(Lesson.position, Lesson.id)
    ).all()


def _summarize_lesson(lesson: Lesson) -> LessonSummary:
    return LessonSummary(
        id=lesson.id,
        title=lesson.title,
        format=_get_format(lesson),
        duration_min=lesson.duration_min,
        is_published=lesson.is_published,
    )


def _get_format(lesson: Lesson) -> LessonFormat:
    if lesson.video_media_id or lesson.video_url:
        return LessonFormat.VIDEO
    if lesson.file is None:
        return LessonFormat.READING
    return LessonFormat.PDF if lesson.file.content_type == "application/pdf" else LessonFormat.FILE
