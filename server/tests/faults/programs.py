"""Programs that a fault test starts on loopback, and can kill and start again."""

import os
import shutil
import signal
import subprocess
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.loopback_programs import (
    STARTUP_TIMEOUT_SECONDS,
    TIMEOUT_SECONDS,
    is_port_open,
    wait_until,
)


class RestartableProgram:
    def __init__(self, command, *, is_ready, kill_signal=signal.SIGKILL, **options):
        self._command = command
        self._is_ready = is_ready
        self._kill_signal = kill_signal
        self._options = options

    def start_process(self):
        # In a process group of its own, so that a kill also reaches a worker's pool processes.
        self._process = subprocess.Popen(self._command, process_group=0, **self._options)

    def wait_until_ready(self):
        wait_until(lambda: self._process.poll() or self._is_ready(), STARTUP_TIMEOUT_SECONDS)
        assert self._process.returncode is None, f"command={self._command} exited"

    def kill_process(self):
        if self._process.poll() is None:
            os.killpg(self._process.pid, self._kill_signal)
            self._process.wait(TIMEOUT_SECONDS)

    def restart_process(self):
        self.kill_process()
        self.start_process()
        self.wait_until_ready()


@contextmanager
def run_programs(*programs):
    """Start programs concurrently, and kill them after the block."""
    with ExitStack() as exit_stack:
        for program in programs:
            program.start_process()
            exit_stack.callback(program.kill_process)
        for program in programs:
            program.wait_until_ready()
        yield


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
        with run_programs(program):
            yield program


def run_redis(port, directory):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return run_programs(
        RestartableProgram(command, is_ready=lambda: is_port_open(port), cwd=directory)
    )
