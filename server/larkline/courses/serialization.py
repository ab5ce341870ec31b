from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from larkline.courses.lesson_schemas import LessonRecord, LessonResponse
from larkline.courses.links import build_course_url, build_cover_url, build_portal_url
from larkline.courses.schemas import CourseResponse, EnrollmentFields, EnrollmentResponse
from larkline.enrollments.progress import (
    compute_progress_percent,
    count_published_lessons,
    load_completed_lesson_ids,
)
from larkline.media.storage import build_signed_media_url
from larkline.models.courses import Course, Enrollment, Lesson
from larkline.row_counts.queries import load_row_counts
from larkline.runtime.context import get_settings


def serialize_courses(session: Session, courses: Sequence[Course]) -> list[CourseResponse]:
    settings = get_settings(session)
    course_ids = [course.id for course in courses]
    lesson_counts = count_published_lessons(session, course_ids)
    member_counts = load_row_counts(session, Enrollment, course_ids)
    return [
        CourseResponse(
            id=course.id,
            workspace_id=course.workspace_id,
            title=course.title,
            description=course.description,
            cover_media_id=course.cover_media_id,
            cover_url=build_cover_url(settings, course),
            access=course.access,
            price_minor=course.price_minor,
            access_tag=course.access_tag.name if course.access_tag else None,
            is_published=course.is_published,
            lesson_count=lesson_counts[course.id],
            member_count=member_counts[course.id],
            url=build_course_url(settings, course.id),
            portal_url=build_portal_url(settings, course.workspace_id),
            created_at=course.created_at,
        )
        for course in courses
    ]


def serialize_lesson(session: Session, lesson: Lesson, now: datetime) -> LessonResponse:
    settings = get_settings(session)
    return LessonResponse(
        **dict(LessonRecord.model_validate(lesson)),
        module=lesson.module.title,
        order=lesson.position,
        file_url=build_signed_media_url(settings, lesson.file.id, now) if lesson.file else None,
    )


def serialize_enrollments(
    session: Session, enrollments: Sequence[Enrollment]
) -> list[EnrollmentResponse]:
    lesson_counts = count_published_lessons(session, {item.course_id for item in enrollments})
    completed_ids = load_completed_lesson_ids(session, [item.id for item in enrollments])
    return [
        EnrollmentResponse(
            **dict(EnrollmentFields.model_validate(item)),
            completed_lesson_ids=completed_ids[item.id],
            lesson_count=lesson_counts[item.course_id],
            progress_percent=compute_progress_percent(
                len(completed_ids[item.id]), lesson_counts[item.course_id]
            ),
        )
        for item in enrollments
    ]
