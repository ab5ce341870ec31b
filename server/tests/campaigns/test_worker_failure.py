"""Two production Celery workers send a campaign to a loopback SMTP server, and one is killed."""

import asyncio
import signal
import sys
import threading
from datetime import UTC, datetime
from email import message_from_bytes

from sqlalchemy import insert, select

from dev.production_worker import SERVER_DIRECTORY, build_worker_variables
from larkline.job_schedule import create_celery_app
from larkline.messaging.leases import BATCH_SIZES, LEASE_DURATION
from larkline.messaging.tasks import fail_interrupted_messages
from larkline.models.contacts import Contact
from larkline.models.messaging import Message, MessagePriority
from tests.clock import NOW
from tests.factories.campaigns import (
    create_started_campaign,
    fetch_outcome_counts,
    run_campaign_jobs,
)
from tests.loopback_programs import TIMEOUT_SECONDS, run_program, wait_until
from tests.smtp_server import RecordingHandler, run_smtp_server

BATCH_SIZE = BATCH_SIZES[MessagePriority.MARKETING]
RECIPIENT_COUNT = 3 * BATCH_SIZE
CONNECTION_COUNT = 16


class BlockingHandler(RecordingHandler):
    """Records each email at once, and delays its reply until is_released is set."""

    def __init__(self):
        super().__init__()
        self.is_released = threading.Event()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        reply = await super().handle_DATA(server, session, envelope)
        await asyncio.to_thread(self.is_released.wait, TIMEOUT_SECONDS)
        return reply


def insert_contacts(session, workspace):
    timestamps = dict.fromkeys(
        ["created_at", "updated_at", "stage_changed_at", "last_activity_at"], NOW
    )
    session.execute(
        insert(Contact).values(workspace_id=workspace.id, search_text="", **timestamps),
        [{"email": f"contact{index}@example.com"} for index in range(RECIPIENT_COUNT)],
    )


def run_worker(settings, smtp_server):
    command = [sys.executable, "-m", "celery", "--app=larkline.worker", "worker", "--pool=solo"]
    variables = build_worker_variables(settings, smtp_server.port) | {
        "SMTP_MAX_CONNECTION_COUNT": str(CONNECTION_COUNT)
    }
    return run_program(command, signal.SIGKILL, env=variables, cwd=SERVER_DIRECTORY)


def test_killed_worker_causes_no_duplicate_or_missing_recipient(
    client, session, workspace, runtime, clock, outbox
):
    insert_contacts(session, workspace)
    campaign = create_started_campaign(session, workspace)
    celery_app = create_celery_app(runtime)
    handler = BlockingHandler()
    with (
        run_smtp_server(handler) as smtp_server,
        run_worker(runtime.settings, smtp_server) as killed_worker,
        run_worker(runtime.settings, smtp_server),
    ):
        celery_app.send_task("advance_started_campaigns")
        wait_until(lambda: session.scalar(select(Message.id).limit(1)))
        for _ in range(2):
            celery_app.send_task("send_due_messages")
        # Both workers are now inside the first group of a batch.
        wait_until(lambda: len(handler.contents) == 2 * CONNECTION_COUNT)

        killed_worker.kill()
        handler.is_released.set()
        wait_until(lambda: fetch_outcome_counts(client, campaign)["pending"] == BATCH_SIZE)
    clock.time = datetime.now(UTC) + LEASE_DURATION
    fail_interrupted_messages(runtime)
    run_campaign_jobs(runtime)

    addresses = [message_from_bytes(content)["To"] for content in handler.contents]
    addresses += [item.to for item in outbox.list_items()]
    assert len(addresses) == len(set(addresses)) == RECIPIENT_COUNT
    assert fetch_outcome_counts(client, campaign) == {
        "sent": RECIPIENT_COUNT - CONNECTION_COUNT,
        "failed": CONNECTION_COUNT,
    }
