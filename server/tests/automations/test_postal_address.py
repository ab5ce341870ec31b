import pytest

from tests.factories.automations import (
    SEND_EMAIL,
    WAIT_ONE_DAY,
    get_only_run,
    list_outcomes,
    run_steps,
    run_worker,
)
from tests.factories.workspaces import create_workspace


@pytest.fixture
def workspace(session):
    return create_workspace(session, postal_address="")


def test_run_reaches_its_wait_without_a_postal_address(client, contact):
    automation = run_steps(client, contact, WAIT_ONE_DAY, SEND_EMAIL)

    assert get_only_run(client, automation)["status"] == "waiting"


def test_email_step_fails_without_a_postal_address(client, contact):
    automation = run_steps(client, contact, SEND_EMAIL)

    assert list_outcomes(client, automation) == [("failed", "postal_address_missing")]


def test_retry_sends_the_email_with_the_added_postal_address(
    client, session, workspace, contact, clock, outbox
):
    run_steps(client, contact, SEND_EMAIL)
    workspace.postal_address = "214 Harbor St"
    session.commit()
    clock.advance_time(minutes=1)

    run_worker(client)

    [email] = outbox.list_items()
    assert "214 Harbor St" in email.html_body
