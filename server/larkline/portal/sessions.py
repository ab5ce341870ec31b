"""Member sessions. A token is opaque, so no workspace route can decode it."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from larkline.core.cryptography import generate_token, hash_secret
from larkline.core.errors import UnauthorizedError
from larkline.models.contacts import Contact
from larkline.models.courses import CourseInvitation, Enrollment, MemberSession
from larkline.models.workspaces import Workspace
from larkline.portal.schemas import PortalSession
from larkline.runtime.context import get_settings

SESSION_LIFETIME = timedelta(days=90)


def list_member_contacts(session: Session, email: str) -> Sequence[Contact]:
    """Return the enrolled contact with email of each workspace."""
    return session.scalars(
        select(Contact)
        .join(Workspace, Workspace.id == Contact.workspace_id)
        .where(
            Contact.email == email,
            Contact.deleted_at.is_(None),
            exists().where(Enrollment.contact_id == Contact.id),
        )
        .order_by(Workspace.name)
    ).all()


def issue_member_session(
    session: Session, contact: Contact, verified_email: str, now: datetime
) -> PortalSession:
    token = generate_token()
    session.add(
        MemberSession(
            token_hash=hash_secret(get_settings(session), token),
            contact_id=contact.id,
            email=verified_email,
            expires_at=now + SESSION_LIFETIME,
        )
    )
    workspace = session.get_one(Workspace, contact.workspace_id)
    return PortalSession(
        token=token, contact_id=contact.id, email=verified_email, workspace_name=workspace.name
    )


def consume_invitation(
    session: Session, invitation: CourseInvitation, now: datetime
) -> PortalSession:
    portal_session = issue_member_session(session, invitation.contact, invitation.email, now)
    session.delete(invitation)
    return portal_session


def find_member_session(session: Session, token: str, now: datetime) -> MemberSession | None:
    member_session = session.get(MemberSession, hash_secret(get_settings(session), token))
    return member_session if member_session is not None and member_session.is_valid(now) else None


def get_member_session(session: Session, token: str, now: datetime) -> MemberSession:
    member_session = find_member_session(session, token, now)
    if member_session is None:
        raise UnauthorizedError("session_expired", "member token is unknown or expired")
    return member_session
