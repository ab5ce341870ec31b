"""The checks that the API, the web portal and signed lesson URLs share."""

from uuid import UUID

from sqlalchemy.orm import Session

from larkline.core.errors import ForbiddenError, NotFoundError
from larkline.enrollments.access import find_enrollment
from larkline.models.courses import Enrollment, Lesson


def get_active_enrollment(session: Session, contact_id: UUID, course_id: UUID) -> Enrollment:
    enrollment = find_enrollment(session, course_id, contact_id)
    if enrollment is None or enrollment.contact.deleted_at is not None:
        raise NotFoundError(f"contact_id={contact_id} is not enrolled in course_id={course_id}")
    if not enrollment.has_access:
        message = f"enrollment_id={enrollment.id} is revoked or its course is a draft"
        raise ForbiddenError("course_access_ended", message)
    return enrollment


def get_accessible_lesson(
    session: Session, contact_id: UUID, lesson_id: UUID
) -> tuple[Lesson, Enrollment]:
    lesson = session.get(Lesson, lesson_id)
    if lesson is None or not lesson.is_published:
        raise NotFoundError(f"Lesson id={lesson_id} does not exist")
    return lesson, get_active_enrollment(session, contact_id, lesson.course_id)
