from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from larkline.auth.tokens import encode_session_token
from larkline.models.auth import User
from larkline.models.workspaces import Membership, Role, Workspace
from larkline.runtime.context import get_settings
from tests.clock import NOW


def create_workspace(session, **overrides):
    defaults = {
        "name": "Northlight Coaching",
        "time_zone": "America/New_York",
        "currency": "USD",
        "country": "US",
        "payment_account_id": "test_account",
        "created_at": NOW,
    }
    workspace = Workspace(**defaults | overrides)
    create_member(session, workspace, Role.OWNER)
    return workspace


def create_member(session, workspace, role):
    user = User(
        email=f"{role}-{uuid4().hex[:8]}@example.com", display_name="Maya Ellison", created_at=NOW
    )
    session.add(
        Membership(workspace=workspace, user=user, role=role, invited_at=NOW, accepted_at=NOW)
    )
    session.commit()
    return user


def get_owner(session, workspace):
    return session.scalar(
        select(User)
        .join(Membership)
        .where(Membership.workspace_id == workspace.id, Membership.role == Role.OWNER)
    )


def create_session_token(session, user):
    """Return a token that stays valid however far a test advances the clock."""
    return encode_session_token(get_settings(session), user.id, NOW + timedelta(days=3650))


def build_auth_headers(session, user, workspace):
    return {
        "Authorization": f"Bearer {create_session_token(session, user)}",
        "X-Workspace-Id": str(workspace.id),
    }
