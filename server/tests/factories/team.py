from fastapi.testclient import TestClient

from larkline.auth.users import get_or_create_user
from larkline.models.workspaces import Membership, Role
from larkline.workspaces.memberships import get_membership
from tests.clock import NOW
from tests.factories.workspaces import build_auth_headers, create_member

INVITED_EMAIL = "rowan@example.com"


def create_team_invitation(session, workspace, role=Role.TEAM):
    user = get_or_create_user(session, INVITED_EMAIL, NOW)
    invitation = Membership(
        workspace=workspace, user=user, role=role, invited_at=NOW, inviter_name="Maya Ellison"
    )
    session.add(invitation)
    session.commit()
    return invitation


def create_membership(session, workspace, role=Role.TEAM):
    return get_membership(session, workspace.id, create_member(session, workspace, role).id)


def create_user_client(app, session, membership):
    """Return a client signed in as the user of membership."""
    return TestClient(
        app, headers=build_auth_headers(session, membership.user, membership.workspace)
    )
