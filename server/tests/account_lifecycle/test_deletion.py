from sqlalchemy import func, select

from dev.demo.seed import seed_demo_workspace
from larkline.account_lifecycle.deletion import purge_workspace
from larkline.account_lifecycle.tasks import remove_deleted_workspace_files
from larkline.media.storage import get_workspace_directory
from larkline.models.base import Base
from larkline.models.payments import Refund, RefundStatus
from larkline.models.workspaces import Role, Workspace
from larkline.row_counts.tasks import compact_row_counts
from tests.clock import NOW
from tests.factories.payments import create_payment
from tests.factories.team import create_membership, create_user_client
from tests.factories.workspaces import create_workspace


def delete_workspace(client, confirmation="Northlight Coaching"):
    return client.post("/workspace/deletion", json={"confirmation": confirmation})


def delete_account(client):
    return client.post("/me/deletion", json={"confirmation": client.get("/me").json()["email"]})


def list_workspace_ids(session):
    return session.scalars(select(Workspace.id)).all()


def test_workspace_deletion_keeps_other_workspaces(client, session):
    other_workspace = create_workspace(session)

    delete_workspace(client)

    assert list_workspace_ids(session) == [other_workspace.id]


def test_workspace_deletion_needs_its_name(client):
    assert delete_workspace(client, "Northlight").json()["code"] == "confirmation_mismatch"


def test_confirmation_ignores_case_and_spacing(client):
    assert delete_workspace(client, "northlight  coaching ").status_code == 204


def test_workspace_deletion_removes_its_files(client, runtime, workspace, media):
    delete_workspace(client)

    remove_deleted_workspace_files(runtime)

    assert not get_workspace_directory(runtime.settings, workspace.id).exists()


def test_pending_refund_blocks_workspace_deletion(client, session, workspace):
    payment = create_payment(session, workspace)
    session.add(
        Refund(
            workspace_id=workspace.id,
            payment_id=payment.id,
            amount_minor=100,
            status=RefundStatus.PENDING,
            created_at=NOW,
        )
    )
    session.commit()

    assert delete_workspace(client).json()["code"] == "refunds_unfinished"


def test_purging_the_demo_workspace_empties_every_tenant_table(runtime, session):
    seed_demo_workspace(runtime)

    purge_workspace(session, *list_workspace_ids(session))
    session.commit()
    compact_row_counts(runtime)

    nonempty_table_names = {
        table.name
        for table in Base.metadata.tables.values()
        if session.scalar(select(func.count()).select_from(table))
    }
    assert nonempty_table_names == {"users", "deleted_workspaces"}


def test_workspace_preview_counts_the_other_users(client, session, workspace):
    create_membership(session, workspace)

    assert client.get("/workspace/deletion").json()["otherUserCount"] == 1


def test_account_deletion_ends_the_session(client):
    delete_account(client)

    assert client.get("/me").status_code == 401


def test_account_deletion_needs_the_email(client):
    response = client.post("/me/deletion", json={"confirmation": "delete"})

    assert response.json()["code"] == "confirmation_mismatch"


def test_account_deletion_deletes_a_workspace_with_no_other_user(client, session):
    delete_account(client)

    assert list_workspace_ids(session) == []


def test_account_deletion_leaves_the_workspace_to_another_owner(app, client, session, workspace):
    other_owner = create_membership(session, workspace, Role.OWNER)

    delete_account(client)

    response = create_user_client(app, session, other_owner).get("/workspace/memberships")
    assert [item["id"] for item in response.json()["items"]] == [str(other_owner.id)]


def test_last_owner_of_a_team_cannot_delete_the_account(client, session, workspace):
    create_membership(session, workspace)

    assert delete_account(client).json()["code"] == "last_owner"


def test_account_preview_marks_a_workspace_that_needs_an_owner(client, session, workspace):
    create_membership(session, workspace)

    assert client.get("/me/deletion").json()["workspaces"][0]["effect"] == "needs_owner"


def test_no_foreign_key_blocks_deleting_a_user():
    delete_rules = {
        foreign_key.ondelete
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in {"users", "memberships"}
    }

    assert delete_rules == {"CASCADE", "SET NULL"}
