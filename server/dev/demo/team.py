from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from larkline.models.auth import User
from larkline.models.workspaces import Membership, Role, Workspace


def seed_team(session: Session, workspace: Workspace, now: datetime) -> None:
    assistant = User(
        email="jules@example.com", display_name="Jules Navarro", created_at=now - timedelta(days=96)
    )
    invitee = User(email="rowan@example.com", created_at=now - timedelta(days=2))
    for user, accepted_at in [(assistant, assistant.created_at), (invitee, None)]:
        session.add(
            Membership(
                workspace=workspace,
                user=user,
                role=Role.TEAM,
                inviter_name="Maya Ellison",
                invited_at=user.created_at,
                accepted_at=accepted_at,
            )
        )
