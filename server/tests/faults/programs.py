"""Programs that a fault test starts on loopback, and can kill and start again."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.loopback_programs import TIMEOUT_SECONDS, is_port_open, wait_until

STARTUP_TIMEOUT_SECONDS = 120


class RestartableProgram:
    def __init__(self, command, *, is_ready=lambda: True, kill_signal=signal.SIGKILL, **options):
        self._command = command
        self._is_ready = is_ready
        self._kill_signal = kill_signal
        self._options = options

    @contextmanager
    def run_process(self):
        try:
            self._start_process()
            yield self
        finally:
            self._kill_process()

    def restart_process(self):
        self._kill_process()
        self._start_process()

    def _start_process(self):
        self._process = subprocess.Popen(self._command, **self._options)
        wait_until(lambda: self._process.poll() or self._is_ready(), STARTUP_TIMEOUT_SECONDS)
        assert self._process.returncode is None, f"command={self._command} exited"

    def _kill_process(self):
        self._process.send_signal(self._kill_signal)
        self._process.wait(TIMEOUT_SECONDS)


@contextmanager
def run_postgresql(port):
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    with TemporaryDirectory() as directory:
        options = {"cwd": directory}
        if os.geteuid() == 0:
            # PostgreSQL does not run as root.
            shutil.chown(directory, "postgres")
            options["user"] = "postgres"
        initdb_flags = [
            "--pgdata=data",
            "--username=larkline",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        ]
        subprocess.run([binary_directory / "initdb", *initdb_flags], check=True, **options)
        # A killed process loses nothing that it wrote, so fsync would only cost time.
        flags = [
            "--listen_addresses=127.0.0.1",
            f"--port={port}",
            "--unix_socket_directories=",
            "--fsync=off",
        ]
        readiness_command = [
            binary_directory / "pg_isready",
            "--quiet",
            "--host=127.0.0.1",
            f"--port={port}",
        ]
        program = RestartableProgram(
            [binary_directory / "postgres", "-D", "data", *flags],
            is_ready=lambda: subprocess.run(readiness_command).returncode == 0,
            # An immediate shutdown, after which the server recovers as it does from a crash.
            kill_signal=signal.SIGQUIT,
            **options,
        )
        with program.run_process():
            yield program


def run_redis(port, directory):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return RestartableProgram(
        command, is_ready=lambda: is_port_open(port), cwd=directory
    ).run_process()
