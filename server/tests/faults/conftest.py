from contextlib import ExitStack

import httpx
import pytest
from sqlalchemy import delete, select

from larkline.messaging.tasks import send_due_messages
from larkline.models.messaging import Message
from larkline.models.workspaces import Workspace
from tests.factories.workspaces import build_auth_headers, get_owner
from tests.faults.deployment import Deployment
from tests.loopback_programs import TIMEOUT_SECONDS, wait_until


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack, tmp_path_factory.mktemp("deployment"))


@pytest.fixture
def runtime(deployment):
    """Points the `session` and `workspace` fixtures at the deployment's database."""
    yield deployment.runtime
    with deployment.runtime.engine.begin() as connection:
        connection.execute(delete(Workspace))
    deployment.gateway.objects_by_path.clear()
    deployment.mail.contents.clear()


@pytest.fixture
def client(runtime, workspace):
    with runtime.session_factory() as session:
        headers = build_auth_headers(session, get_owner(session, workspace), workspace)
    with httpx.Client(
        base_url=runtime.settings.public_url,
        headers=headers,
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client


@pytest.fixture
def empty_outbox(deployment):
    def send_queued_messages():
        deployment.start_job(send_due_messages)
        wait_until(lambda: "queued" not in deployment.fetch_values(select(Message.status)))

    return send_queued_messages
