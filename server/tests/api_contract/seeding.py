"""Seeds a copy of the demo workspace, and a caller of each kind."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from sqlalchemy import delete, select, update

from dev.demo.seed import seed_demo_workspace
from dev.demo.workspace import DEMO_OWNER_EMAIL
from larkline.messaging.tasks import send_due_messages
from larkline.models.auth import User
from larkline.models.channels import ChannelConnection
from larkline.models.domains import Domain
from larkline.models.funnels import Funnel
from larkline.models.passkeys import Passkey
from larkline.models.workspaces import Membership, Role
from larkline.portal.sessions import issue_member_session
from tests.api_contract.example_records import create_example_records
from tests.api_contract.linked_records import create_linked_records
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.workspaces import build_auth_headers, create_member, create_workspace

GLOBALLY_UNIQUE_COLUMNS = [
    User.email,
    ChannelConnection.account_id,
    Domain.hostname,
    Funnel.path_prefix,
]


@dataclass(frozen=True)
class SeededWorkspace:
    id: UUID
    owner_id: UUID
    headers_by_caller: dict
    values_by_name: dict


def seed_workspace(app):
    runtime = app.state.runtime
    with runtime.session_factory.begin() as session:
        # Frees the values that an earlier copy holds.
        for column in GLOBALLY_UNIQUE_COLUMNS:
            session.execute(update(column.class_).values({column: "other-" + column}))
    seed_demo_workspace(runtime)
    with runtime.session_factory() as session:
        membership = session.scalar(
            select(Membership).join(User).where(User.email == DEMO_OWNER_EMAIL)
        )
        owner, workspace = membership.user, membership.workspace
        member = create_contact(
            session, workspace, email="member@example.com", phone="+12025550143"
        )
        headers_by_caller = _create_callers(session, workspace, owner, member)
        _create_user_records(session, owner)
        client = TestClient(app, headers=headers_by_caller["owner"])
        create_example_records(client, session, workspace, member)
        values_by_name = create_linked_records(client, session, workspace, member)
    send_due_messages(runtime)
    return SeededWorkspace(workspace.id, owner.id, headers_by_caller, values_by_name)


def _create_callers(session, workspace, owner, member):
    users = {name: create_member(session, workspace, Role.TEAM) for name in ("team", "removed")}
    session.execute(delete(Membership).filter_by(user_id=users["removed"].id))
    member_token = issue_member_session(session, member, member.email, NOW).token
    workspace_header = {"X-Workspace-Id": str(workspace.id)}
    return {
        "public": workspace_header,
        "browser": {"Cookie": f"member_session={member_token}"},
        "portal": workspace_header | {"Authorization": f"Bearer {member_token}"},
        **{
            name: build_auth_headers(session, user, workspace)
            for name, user in (users | {"owner": owner, "user": owner}).items()
        },
    }


def _create_user_records(session, owner):
    """Give owner a second workspace, two invitations and two passkeys."""
    for accepted_at in (NOW, None, None):
        workspace = create_workspace(session)
        session.add(
            Membership(
                workspace=workspace,
                user=owner,
                role=Role.TEAM,
                invited_at=NOW,
                accepted_at=accepted_at,
                inviter_name="Maya Ellison",
            )
        )
    for name in ("Phone", "Tablet"):
        key = {"credential_id": uuid4().bytes, "public_key": b"key", "sign_count": 0}
        session.add(Passkey(user_id=owner.id, name=name, created_at=NOW, **key))
    session.commit()
