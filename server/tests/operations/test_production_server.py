"""Runs larkline.main as a process, with its real providers."""

import re
import subprocess
from email import message_from_bytes

import pytest

from dev.production_worker import SERVER_DIRECTORY
from tests.loopback_programs import (
    TIMEOUT_SECONDS,
    build_api_command,
    find_free_port,
)

pytestmark = pytest.mark.xdist_group("production_server")


def sign_in_by_email(client, smtp_server, email):
    client.post("/auth/start", json={"email": email}).raise_for_status()
    subject = message_from_bytes(smtp_server.handler.contents[-1])["Subject"]
    code = re.search(r"\d{6}", subject)[0]
    tokens = client.post("/auth/verify", json={"email": email, "code": code}).json()
    client.headers["Authorization"] = f"Bearer {tokens['sessionToken']}"


def test_code_sent_by_smtp_signs_in(production_client, smtp_server):
    sign_in_by_email(production_client, smtp_server, "coach@example.com")

    assert production_client.get("/me").json()["email"] == "coach@example.com"


def test_help_links_come_from_the_environment(production_client, smtp_server, environment):
    sign_in_by_email(production_client, smtp_server, "coach@example.com")

    response = production_client.get("/help-links")

    assert response.json() == {"liveChatUrl": None, "trainingUrl": environment["HELP_TRAINING_URL"]}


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
        build_api_command(find_free_port()),
        env=incomplete_environment,
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert "secret_key\n  Field required" in result.stderr
