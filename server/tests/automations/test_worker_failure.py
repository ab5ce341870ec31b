"""Two Celery workers share a bulk start. One is killed mid-step, and Redis loses their keys."""

import os
import signal
import sys
from datetime import UTC, datetime

from sqlalchemy import func, select, text

from dev.production_worker import SERVER_DIRECTORY
from larkline.automations.run_batches import BATCH_SIZE
from larkline.job_schedule import create_celery_app
from larkline.models.automations import RunLogEntry
from larkline.models.contacts import Contact
from tests.factories.automations import ADD_TAG, SEND_EMAIL, create_automation, get_automation
from tests.factories.contact_imports import import_file
from tests.loopback_programs import run_program, wait_until

CONTACT_COUNT = BATCH_SIZE + 100
COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_dev_worker(settings):
    command = [sys.executable, "-m", "celery", "--app=dev.worker", "worker", "--pool=solo"]
    variables = {
        "DATABASE_URL": settings.database_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
    }
    return run_program(command, signal.SIGKILL, env=os.environ | variables, cwd=SERVER_DIRECTORY)


def count_blocked_connections(runtime):
    with runtime.engine.connect() as connection:
        return connection.scalar(COUNT_BLOCKED_CONNECTIONS)


def send_jobs_until(celery_app, condition):
    """Send the jobs that Celery beat would, until condition holds."""

    def send_jobs_and_check():
        celery_app.send_task("run_automations")
        celery_app.send_task("send_due_messages")
        return condition()

    wait_until(send_jobs_and_check)


def test_killed_worker_and_lost_redis_keys_repeat_no_step_and_lose_no_run(
    client, session, runtime, clock, dev_store, outbox
):
    clock.time = datetime.now(UTC)
    emails = [f"contact{index}@example.com" for index in range(CONTACT_COUNT)]
    import_file(client, "\n".join(["Email", *emails]))
    automation = create_automation(client, SEND_EMAIL, ADD_TAG)
    client.post(
        "/automation-runs", json={"automationId": automation["id"], "selection": {"filter": {}}}
    )
    celery_app = create_celery_app(runtime)
    # These locks hold each worker inside its batch, at the foreign key check of its messages.
    session.execute(select(Contact.id).with_for_update())
    with run_dev_worker(runtime.settings) as killed_worker, run_dev_worker(runtime.settings):
        for _ in range(2):
            celery_app.send_task("run_automations")
        wait_until(lambda: count_blocked_connections(runtime) == 2)

        killed_worker.kill()
        dev_store.delete_all_keys()
        session.rollback()
        send_jobs_until(
            celery_app,
            lambda: get_automation(client, automation)["runCounts"]["done"] == CONTACT_COUNT,
        )

    assert sorted(item.to for item in outbox.list_items()) == sorted(emails)
    assert session.scalar(select(func.count(RunLogEntry.id))) == 2 * CONTACT_COUNT
