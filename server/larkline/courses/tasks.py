from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, contains_eager

from larkline.courses.invitations import queue_invitation
from larkline.models.contacts import Contact
from larkline.models.courses import (
    Course,
    CourseInvitation,
    Enrollment,
    EnrollmentSource,
    MemberSession,
)
from larkline.models.messaging import MessagePriority
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

INVITATION_BATCH_SIZE = 100
BULK_SOURCES = {EnrollmentSource.TAG, EnrollmentSource.AUTOMATION}


def queue_due_invitations(runtime: Runtime) -> None:
    """Queue one batch. The invitations of a draft course stay due until it is published."""
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        enrollments = session.scalars(
            select(Enrollment)
            .join(Course)
            .join(Contact, Contact.id == Enrollment.contact_id)
            .options(contains_eager(Enrollment.course), contains_eager(Enrollment.contact))
            .where(Enrollment.invitation_due_at <= now, Course.is_published)
            # Newest first, so that a buyer does not wait for an earlier bulk grant.
            .order_by(Enrollment.invitation_due_at.desc())
            .limit(INVITATION_BATCH_SIZE)
            .with_for_update(of=Enrollment, skip_locked=True)
        ).all()
        for enrollment in enrollments:
            _invite_member(session, enrollment, now)


def delete_expired_member_tokens(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        session.execute(delete(CourseInvitation).where(CourseInvitation.expires_at <= now))
        session.execute(delete(MemberSession).where(MemberSession.expires_at <= now))


def _invite_member(session: Session, enrollment: Enrollment, now: datetime) -> None:
    """An invitation from a bulk source respects opt-outs and is sent after reminders."""
    enrollment.invitation_due_at = None
    contact = enrollment.contact
    is_bulk = BULK_SOURCES.issuperset(enrollment.sources)
    if contact.email is None or contact.deleted_at or (is_bulk and contact.email_opt_out):
        return
    priority = MessagePriority.MARKETING if is_bulk else MessagePriority.TRANSACTIONAL
    queue_invitation(session, enrollment, contact.email, now, priority)


PERIODIC_JOBS = [
    PeriodicJob(queue_due_invitations, interval_seconds=2),
    PeriodicJob(delete_expired_member_tokens, interval_seconds=3600),
]
