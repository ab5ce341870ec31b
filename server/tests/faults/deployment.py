"""The production API and worker, on a PostgreSQL and a Redis server of their own."""

import sys
import time
from contextlib import contextmanager

from sqlalchemy import delete

from dev.databases import migrate_database
from dev.production_worker import SERVER_DIRECTORY, build_worker_variables
from dev.providers import create_dev_runtime
from dev.settings import DevSettings
from larkline.job_schedule import create_celery_app
from larkline.models.workspaces import Workspace
from tests.faults.database_locks import CREATE_MESSAGE_TRIGGER
from tests.faults.gateway_server import WEBHOOK_SECRET, run_gateway_server
from tests.faults.mail_handler import StallingHandler
from tests.faults.programs import RestartableProgram, run_postgresql, run_programs, run_redis
from tests.loopback_programs import build_api_command, find_free_port, is_port_open, wait_until
from tests.smtp_server import run_smtp_server

PROVIDER_TIMEOUT_SECONDS = 3
SMTP_CONNECTION_COUNT = 3
# One pool process for each job that a test pauses, and some to spare.
WORKER_CONCURRENCY = 8
JOB_INTERVAL_SECONDS = 0.1
JOB_TIMEOUT_SECONDS = 90


class ServerInstance:
    """One API process and one worker. PostgreSQL lists their connections under name."""

    def __init__(self, name, port, variables, directory):
        self.name = name
        self.url = f"http://127.0.0.1:{port}"
        self.worker_pid_path = directory / f"worker-{port}.pid"
        options = {"env": variables | {"PGAPPNAME": name}, "cwd": SERVER_DIRECTORY}
        self.api = RestartableProgram(
            build_api_command(port),
            is_ready=lambda: is_port_open(port),
            **options,
        )
        worker_flags = [f"--concurrency={WORKER_CONCURRENCY}", f"--pidfile={self.worker_pid_path}"]
        self.worker = RestartableProgram(
            [sys.executable, "-m", "celery", "--app=larkline.worker", "worker", *worker_flags],
            is_ready=self.worker_pid_path.exists,
            **options,
        )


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
        self.execute_statement(CREATE_MESSAGE_TRIGGER)
        self._celery_app = exit_stack.enter_context(create_celery_app(self.runtime))

        self._directory = directory
        self._variables = _build_variables(settings, smtp_server, self.gateway)
        self.first_instance = ServerInstance("first", api_port, self._variables, directory)
        exit_stack.enter_context(run_programs(self.first_instance.api, self.first_instance.worker))

    @contextmanager
    def run_second_instance(self):
        instance = ServerInstance("second", find_free_port(), self._variables, self._directory)
        with run_programs(instance.api, instance.worker):
            yield instance

    def kill_api(self):
        self.first_instance.api.restart_process()

    def kill_worker(self):
        self.first_instance.worker_pid_path.unlink()
        self.first_instance.worker.restart_process()

    def restart_postgresql(self):
        self._postgresql.restart_process()

    def flush_redis(self):
        self.runtime.redis.flushdb()

    def exceed_provider_timeouts(self):
        """Wait until each call whose reply is withheld has timed out."""
        time.sleep(PROVIDER_TIMEOUT_SECONDS + 0.5)

    def stall_smtp_before_content(self):
        self.mail.stall_command("RCPT")

    def stall_smtp_after_content(self):
        self.mail.stall_command("DATA")

    def reset_state(self):
        self.mail.stall_command(None)
        self.execute_statement(delete(Workspace))

    def start_jobs(self, job_names):
        for name in job_names:
            self._celery_app.send_task(name)
        time.sleep(JOB_INTERVAL_SECONDS)

    def run_jobs_until(self, condition, *jobs):
        """Start jobs repeatedly, as Celery beat does, until condition returns true."""

        def start_jobs_and_check():
            self.start_jobs(job.__name__ for job in jobs)
            return condition()

        wait_until(start_jobs_and_check, JOB_TIMEOUT_SECONDS)

    def execute_statement(self, statement):
        with self.runtime.engine.begin() as connection:
            connection.execute(statement)

    def fetch_values(self, statement):
        """Use a new transaction, because a restart of PostgreSQL ends every open one."""
        with self.runtime.engine.connect() as connection:
            return connection.scalars(statement).all()


def _build_variables(settings, smtp_server, gateway):
    return build_worker_variables(settings, smtp_server.port) | {
        "HYPERSWITCH_URL": f"http://127.0.0.1:{gateway.server_port}",
        "HYPERSWITCH_MERCHANT_ID": "merchant",
        "HYPERSWITCH_API_KEY": "api-key",
        "HYPERSWITCH_WEBHOOK_SECRET": WEBHOOK_SECRET,
        "HYPERSWITCH_TIMEOUT_SECONDS": str(PROVIDER_TIMEOUT_SECONDS),
        "SMTP_MAX_CONNECTION_COUNT": str(SMTP_CONNECTION_COUNT),
        "SMTP_TIMEOUT_SECONDS": str(PROVIDER_TIMEOUT_SECONDS),
        "no_proxy": "127.0.0.1",
    }
