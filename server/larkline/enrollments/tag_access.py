"""Keeps the enrollments with source `tag` consistent with contact_tags."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.enrollments.access import grant_course, revoke_course
from larkline.models.courses import Course, EnrollmentSource
from larkline.models.tags import ContactTag, Tag


def list_tag_courses(session: Session, tag_ids: Collection[UUID]) -> Sequence[Course]:
    """Return the courses that one of tag_ids grants."""
    return session.scalars(
        select(Course).where(Course.access_tag_id.in_(tag_ids)).order_by(Course.id)
    ).all()


def grant_tag_courses(
    session: Session, tag: Tag, contact_ids: Collection[UUID], now: datetime
) -> None:
    for course in list_tag_courses(session, [tag.id]):
        grant_course(session, course, contact_ids, EnrollmentSource.TAG, now)


def revoke_tag_courses(
    session: Session, tag: Tag, contact_ids: Collection[UUID], now: datetime
) -> None:
    for course in list_tag_courses(session, [tag.id]):
        revoke_course(session, course, contact_ids, EnrollmentSource.TAG, now)


def set_access_tag(session: Session, course: Course, tag: Tag | None, now: datetime) -> None:
    """Grant course to the contacts with tag, and revoke it from those with only the former tag."""
    if course.access_tag == tag:
        return
    former_ids = _list_tagged_contact_ids(session, course.access_tag)
    tagged_ids = _list_tagged_contact_ids(session, tag)
    course.access_tag = tag
    revoke_course(session, course, former_ids - tagged_ids, EnrollmentSource.TAG, now)
    grant_course(session, course, tagged_ids, EnrollmentSource.TAG, now)


def _list_tagged_contact_ids(session: Session, tag: Tag | None) -> set[UUID]:
    if tag is None:
        return set()
    # This conflicts with the foreign key lock of a transaction that is assigning tag, so that
    # one of the two sees the other's write.
    session.execute(select(Tag.id).where(Tag.id == tag.id).with_for_update())
    return set(session.scalars(select(ContactTag.contact_id).where(ContactTag.tag_id == tag.id)))
