import pytest
from sqlalchemy import insert, select

from larkline.contact_imports.batches import BATCH_SIZE
from larkline.contact_imports.tasks import run_started_imports
from larkline.models.contact_imports import ContactImport
from larkline.models.contacts import Contact
from tests.clock import NOW
from tests.factories.contact_imports import create_draft, get_counts, get_import, start_import
from tests.faults.deployment import Deployment
from tests.loopback_programs import wait_until

pytestmark = pytest.mark.integration

EMAILS = [f"contact{index}@example.com" for index in range(BATCH_SIZE + 1)]


def build_contact_insert(workspace, email):
    timestamps = dict.fromkeys(
        ["created_at", "updated_at", "stage_changed_at", "last_activity_at"], NOW
    )
    return insert(Contact).values(
        workspace_id=workspace.id, email=email, search_text="", **timestamps
    )


@pytest.mark.parametrize(
    "inject_fault", [Deployment.kill_worker, Deployment.flush_redis, Deployment.restart_postgresql]
)
def test_fault_in_the_second_batch_imports_each_row_once(
    deployment, client, workspace, inject_fault
):
    draft = create_draft(client, "\n".join(["Email", *EMAILS]))
    start_import(client, draft).raise_for_status()

    with deployment.hold_locks(build_contact_insert(workspace, EMAILS[-1])):
        deployment.start_job(run_started_imports)
        deployment.wait_for_blocked_transaction()
        assert get_counts(get_import(client, draft)) == (BATCH_SIZE, 0, 0)
        inject_fault(deployment)
    deployment.expire_times(ContactImport.lease_expires_at)
    deployment.start_job(run_started_imports)
    wait_until(lambda: get_import(client, draft)["status"] == "completed")

    assert get_counts(get_import(client, draft)) == (len(EMAILS), 0, 0)
    assert sorted(deployment.fetch_values(select(Contact.email))) == sorted(EMAILS)
