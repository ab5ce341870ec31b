"""Runs larkline.main as a process, with its real providers."""

import re
import signal
import subprocess
import sys
from email import message_from_bytes
from pathlib import Path

import httpx
import pytest

from tests.loopback_programs import TIMEOUT_SECONDS, is_port_open, run_program, wait_until
from tests.smtp_server import find_free_port, run_smtp_server

SERVER_DIRECTORY = Path(__file__).parents[2]
TRAINING_URL = "https://example.com/academy"

pytestmark = pytest.mark.xdist_group("production_server")


def build_command(port):
    return [sys.executable, "-m", "uvicorn", "larkline.main:app", "--port", str(port)]


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def environment(settings, shared_runtime, smtp_server):
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER_ADDRESS": "hello@example.com",
        "HELP_TRAINING_URL": TRAINING_URL,
    }


@pytest.fixture(scope="module")
def server_url(environment):
    port = find_free_port()
    with run_program(build_command(port), signal.SIGTERM, env=environment, cwd=SERVER_DIRECTORY):
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"


@pytest.fixture
def production_client(server_url, runtime):
    """Depends on `runtime`, which deletes the rows that the process writes."""
    with httpx.Client(base_url=server_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


def sign_in_by_email(client, smtp_server, email):
    client.post("/auth/start", json={"email": email}).raise_for_status()
    subject = message_from_bytes(smtp_server.handler.contents[-1])["Subject"]
    code = re.search(r"\d{6}", subject)[0]
    tokens = client.post("/auth/verify", json={"email": email, "code": code}).json()
    client.headers["Authorization"] = f"Bearer {tokens['sessionToken']}"


def test_code_sent_by_smtp_signs_in(production_client, smtp_server):
    sign_in_by_email(production_client, smtp_server, "coach@example.com")

    assert production_client.get("/me").json()["email"] == "coach@example.com"


def test_help_links_come_from_the_environment(production_client, smtp_server):
    sign_in_by_email(production_client, smtp_server, "coach@example.com")

    response = production_client.get("/help-links")

    assert response.json() == {"liveChatUrl": None, "trainingUrl": TRAINING_URL}


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/dev"), ("GET", "/dev/outbox"), ("POST", "/dev/sessions"), ("POST", "/dev/clock")],
)
def test_dev_route_is_not_found(production_client, method, path):
    assert production_client.request(method, path).status_code == 404


def test_server_refuses_to_start_without_its_secret_key(environment):
    incomplete_environment = {
        name: value for name, value in environment.items() if name != "SECRET_KEY"
    }

    result = subprocess.run(
        build_command(find_free_port()),
        env=incomplete_environment,
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert "secret_key\n  Field required" in result.stderr
