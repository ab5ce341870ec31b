"""The production API and worker, on a PostgreSQL and a Redis server of their own."""

import sys
import time
from contextlib import contextmanager
from datetime import UTC, datetime

from sqlalchemy import text, update

from dev.databases import migrate_database
from dev.production_worker import SERVER_DIRECTORY, build_worker_variables
from dev.providers import create_dev_runtime
from dev.settings import DevSettings
from larkline.job_schedule import create_celery_app
from tests.faults.gateway_server import WEBHOOK_SECRET, run_gateway_server
from tests.faults.mail_handler import StallingHandler
from tests.faults.programs import RestartableProgram, run_postgresql, run_redis
from tests.loopback_programs import is_port_open, wait_until
from tests.smtp_server import find_free_port, run_smtp_server

PROVIDER_TIMEOUT_SECONDS = 2


class Deployment:
    def __init__(self, exit_stack, directory):
        database_port = find_free_port()
        self._postgresql = exit_stack.enter_context(run_postgresql(database_port))
        redis_port = find_free_port()
        exit_stack.enter_context(run_redis(redis_port, directory))
        self.gateway = exit_stack.enter_context(run_gateway_server())
        self.mail = StallingHandler()
        smtp_server = exit_stack.enter_context(run_smtp_server(self.mail))

        api_port = find_free_port()
        settings = DevSettings(
            database_url=f"postgresql://larkline@127.0.0.1:{database_port}/postgres",
            redis_url=f"redis://127.0.0.1:{redis_port}",
            public_url=f"http://127.0.0.1:{api_port}",
            media_directory=directory,
        )
        migrate_database(settings.database_url)
        self.runtime = create_dev_runtime(settings)
        exit_stack.callback(self.runtime.engine.dispose)
        self._celery_app = exit_stack.enter_context(create_celery_app(self.runtime))

        options = {
            "env": _build_variables(settings, smtp_server, self.gateway),
            "cwd": SERVER_DIRECTORY,
        }
        self._worker_pid_path = directory / "worker.pid"
        self._worker = RestartableProgram(
            [
                sys.executable,
                "-m",
                "celery",
                "--app=larkline.worker",
                "worker",
                "--pool=solo",
                f"--pidfile={self._worker_pid_path}",
            ],
            is_ready=self._worker_pid_path.exists,
            **options,
        )
        self._api = RestartableProgram(
            [sys.executable, "-m", "uvicorn", "larkline.main:app", f"--port={api_port}"],
            is_ready=lambda: is_port_open(api_port),
            **options,
        )
        exit_stack.enter_context(self._worker.run_process())
        exit_stack.enter_context(self._api.run_process())

    def kill_api(self):
        self._api.restart_process()

    def kill_worker(self):
        self._worker_pid_path.unlink()
        self._worker.restart_process()

    def restart_postgresql(self):
        self._postgresql.restart_process()

    def flush_redis(self):
        self.runtime.redis.flushdb()

    def exceed_gateway_timeout(self):
        time.sleep(PROVIDER_TIMEOUT_SECONDS + 0.5)

    def start_job(self, job):
        self._celery_app.send_task(job.__name__)

    def expire_times(self, column):
        """Move each lease or retry time in column to the present, as if it had elapsed."""
        with self.runtime.engine.begin() as connection:
            statement = update(column.class_).where(column.is_not(None))
            connection.execute(statement.values({column: datetime.now(UTC)}))

    def fetch_values(self, statement):
        """Use a new transaction, because a restart of PostgreSQL ends every open one."""
        with self.runtime.engine.connect() as connection:
            return connection.scalars(statement).all()

    @contextmanager
    def hold_locks(self, statement):
        """Run statement without committing, so that a conflicting transaction stops halfway."""
        with self.runtime.engine.connect() as connection:
            connection.execute(statement)
            yield
            connection.invalidate()

    def wait_for_blocked_transaction(self):
        wait_until(lambda: self.fetch_values(text("SELECT pid FROM pg_locks WHERE NOT granted")))


def _build_variables(settings, smtp_server, gateway):
    return build_worker_variables(settings, smtp_server.port) | {
        "HYPERSWITCH_URL": f"http://127.0.0.1:{gateway.server_port}",
        "HYPERSWITCH_MERCHANT_ID": "merchant",
        "HYPERSWITCH_API_KEY": "api-key",
        "HYPERSWITCH_WEBHOOK_SECRET": WEBHOOK_SECRET,
        "HYPERSWITCH_TIMEOUT_SECONDS": str(PROVIDER_TIMEOUT_SECONDS),
        "SMTP_TIMEOUT_SECONDS": str(PROVIDER_TIMEOUT_SECONDS),
        "no_proxy": "127.0.0.1",
    }
