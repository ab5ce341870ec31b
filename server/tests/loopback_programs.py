"""Starts real programs for the integration tests."""

import socket
import subprocess
import sys
import time
from contextlib import contextmanager

TIMEOUT_SECONDS = 30
STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result, timeout_seconds=TIMEOUT_SECONDS):
    """Return the first truthy result of get_result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result after {timeout_seconds} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def build_api_command(port):
    return [sys.executable, "-m", "uvicorn", "larkline.main:app", f"--port={port}"]


@contextmanager
def run_program(command, stop_signal, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield process
        finally:
            process.send_signal(stop_signal)
