"""One process of larkline.main, with its real providers and a memory cap."""

import resource
import signal
import sys

import httpx
import pytest

from dev.production_worker import SERVER_DIRECTORY, build_worker_variables
from tests.factories.calls import SIP_DOMAIN, SIP_SECRET
from tests.loopback_programs import (
    STARTUP_TIMEOUT_SECONDS,
    TIMEOUT_SECONDS,
    build_api_command,
    find_free_port,
    is_port_open,
    run_program,
    wait_until,
)
from tests.smtp_server import run_smtp_server

MAX_MEMORY_BYTE_COUNT = 400 * 1024**2


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="session")
def environment(settings, shared_runtime, smtp_server):
    return build_worker_variables(settings, smtp_server.port) | {
        "HELP_TRAINING_URL": "https://example.com/academy",
        # Without these, the call webhooks refuse a request before they read it.
        "SIP_WEBSOCKET_URL": f"wss://{SIP_DOMAIN}",
        "SIP_DOMAIN": SIP_DOMAIN,
        "SIP_NUMBERS": "[]",
        "SIP_ICE_URLS": "[]",
        **dict.fromkeys(["SIP_SECRET", "SIP_TURN_SECRET", "SIP_WEBHOOK_SECRET"], SIP_SECRET),
    }


@pytest.fixture(scope="session")
def server_url(environment):
    port = find_free_port()
    with run_program(
        build_api_command(port), signal.SIGTERM, env=environment, cwd=SERVER_DIRECTORY
    ) as process:
        if sys.platform == "linux":
            resource.prlimit(process.pid, resource.RLIMIT_DATA, (MAX_MEMORY_BYTE_COUNT,) * 2)
        wait_until(lambda: is_port_open(port), STARTUP_TIMEOUT_SECONDS)
        yield f"http://127.0.0.1:{port}"


@pytest.fixture
def production_client(server_url, runtime):
    """Depends on `runtime`, which deletes the rows that the process writes."""
    with httpx.Client(base_url=server_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield client
