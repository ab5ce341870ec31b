from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from larkline.branding.brand import build_brand
from larkline.core.cryptography import generate_token, hash_secret
from larkline.core.templates import render_email
from larkline.courses.links import build_cover_url, build_invitation_path, build_portal_url
from larkline.messaging.outbox import queue_email
from larkline.models.courses import CourseInvitation, Enrollment
from larkline.models.messaging import MessagePriority
from larkline.models.workspaces import Workspace
from larkline.runtime.context import get_settings

INVITATION_LIFETIME_DAYS = 7


def queue_invitation(
    session: Session,
    enrollment: Enrollment,
    recipient: str,
    now: datetime,
    priority: MessagePriority = MessagePriority.TRANSACTIONAL,
) -> None:
    """Email a new link to recipient. Earlier links stay valid until they expire."""
    settings, course, token = get_settings(session), enrollment.course, generate_token()
    session.add(
        CourseInvitation(
            token_hash=hash_secret(settings, token),
            course_id=course.id,
            contact_id=enrollment.contact_id,
            email=recipient,
            expires_at=now + timedelta(days=INVITATION_LIFETIME_DAYS),
        )
    )
    enrollment.invitation_due_at = None
    enrollment.invited_at = now
    brand = build_brand(settings, session.get_one(Workspace, course.workspace_id))
    url = settings.public_url + build_invitation_path(course.workspace_id, token)
    portal_url = build_portal_url(settings, course.workspace_id)
    validity_note = f"This private link works once, for {INVITATION_LIFETIME_DAYS} days."
    queue_email(
        session,
        course.workspace_id,
        now,
        contact_id=enrollment.contact_id,
        recipient=recipient,
        subject=f"Your course is ready: {' '.join(course.title.split())}",
        text_body=(
            f"{brand.name} has given you access to {course.title}. Start here:\n{url}\n\n"
            f"{validity_note} After that, sign in with your email address:\n{portal_url}"
        ),
        html_body=render_email(
            "courses/invitation_email.html",
            brand=brand,
            course=course,
            cover_url=build_cover_url(settings, course),
            url=url,
            portal_url=portal_url,
            validity_note=validity_note,
        ),
        priority=priority,
    )


def find_valid_invitation(session: Session, token: str, now: datetime) -> CourseInvitation | None:
    """The row is locked, so that only one of two concurrent requests can consume it."""
    token_hash = hash_secret(get_settings(session), token)
    invitation = session.get(CourseInvitation, token_hash, with_for_update=True)
    return invitation if invitation is not None and invitation.is_valid(now) else None
