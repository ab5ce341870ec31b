"""The course access that follows from an import's tags."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contact_imports.schemas import ImportOptions
from larkline.enrollments.access import grant_course, revoke_course
from larkline.enrollments.tag_access import list_tag_courses
from larkline.models.contact_imports import ContactImport
from larkline.models.courses import Course, CourseAccess, EnrollmentSource
from larkline.models.tags import ContactTag


def grant_imported_courses(
    session: Session, contact_import: ContactImport, assignments: Sequence[Mapping[str, UUID]]
) -> None:
    """Enroll the contacts of assignments. Only an import that starts automations invites them."""
    assert contact_import.started_at is not None
    options = ImportOptions.model_validate(contact_import.options)
    for course in list_tag_courses(session, {row["tag_id"] for row in assignments}):
        grant_course(
            session,
            course,
            {row["contact_id"] for row in assignments if row["tag_id"] == course.access_tag_id},
            EnrollmentSource.TAG,
            contact_import.started_at,
            sends_invitation=options.starts_automations,
            import_id=contact_import.id,
        )


def revoke_imported_courses(session: Session, contact_import: ContactImport, now: datetime) -> None:
    """Revoke what the tags of contact_import grant. Call it before they are removed."""
    courses = session.scalars(
        select(Course).filter_by(workspace_id=contact_import.workspace_id, access=CourseAccess.TAG)
    ).all()
    for course in courses:
        contact_ids = session.scalars(
            select(ContactTag.contact_id).filter_by(
                tag_id=course.access_tag_id, import_id=contact_import.id
            )
        ).all()
        revoke_course(
            session, course, contact_ids, EnrollmentSource.TAG, now, import_id=contact_import.id
        )
