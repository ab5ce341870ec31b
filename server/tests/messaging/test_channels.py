import pytest
from sqlalchemy import select

from dev.fake_mail import REFUSED_PASSWORD
from dev.fake_social import EXPIRED_TOKEN
from larkline.channels.credentials import decrypt_social_account
from larkline.channels.token_refresh import refresh_instagram_tokens
from larkline.models.channels import ChannelConnection
from larkline.models.workspaces import Role
from tests.factories.messaging import (
    MAILBOX_ADDRESS,
    SENDING_NUMBER,
    connect_mailbox,
    connect_number,
    connect_social_account,
)
from tests.factories.workspaces import build_auth_headers, create_member, create_workspace

MAILBOX = {
    "address": MAILBOX_ADDRESS,
    "username": MAILBOX_ADDRESS,
    "password": "app-password",
    "smtpHost": "smtp.example.com",
    "smtpPort": 587,
    "smtpSecurity": "starttls",
    "imapHost": "imap.example.com",
    "imapPort": 993,
    "imapSecurity": "tls",
}


def test_connecting_a_mailbox_sets_sender_email(client, session, workspace):
    client.put("/channels/email", json=MAILBOX)

    session.refresh(workspace)
    assert workspace.sender_email == MAILBOX_ADDRESS


def test_password_is_not_returned(client):
    client.put("/channels/email", json=MAILBOX).raise_for_status()

    assert "app-password" not in client.get("/channels").text


def test_password_is_stored_encrypted(client, session):
    client.put("/channels/email", json=MAILBOX)

    assert "app-password" not in session.scalar(select(ChannelConnection.encrypted_credentials))


def test_refused_login_is_reported_on_the_password_field(client):
    response = client.put("/channels/email", json=MAILBOX | {"password": REFUSED_PASSWORD})

    assert response.json()["fields"] == {"password": "smtp_login_failed"}


@pytest.mark.parametrize(
    "change", [{"smtpHost": "a..b"}, {"imapPort": 0}, {"smtpSecurity": "none"}]
)
def test_invalid_mailbox_setting_is_refused(client, change):
    assert (
        client.put("/channels/email", json=MAILBOX | change).json()["fields"].keys()
        == change.keys()
    )


def test_team_member_cannot_connect_a_channel(client, session, workspace):
    headers = build_auth_headers(session, create_member(session, workspace, Role.TEAM), workspace)

    assert (
        client.put("/channels/email", json=MAILBOX, headers=headers).json()["code"] == "owner_only"
    )


def test_connecting_a_number_sets_sending_number(client, session, workspace):
    client.put("/channels/sms", json={"number": SENDING_NUMBER})

    session.refresh(workspace)
    assert workspace.sending_number == SENDING_NUMBER


def test_number_of_another_workspace_is_refused(client, session):
    connect_number(session, create_workspace(session))

    assert (
        client.put("/channels/sms", json={"number": SENDING_NUMBER}).json()["code"]
        == "channel_account_in_use"
    )


def test_number_of_another_workspace_is_not_offered(client, session):
    connect_number(session, create_workspace(session))

    assert SENDING_NUMBER not in client.get("/channels/sms/numbers").json()["items"]


def test_number_that_the_gateway_lacks_is_refused(client):
    assert (
        client.put("/channels/sms", json={"number": "+442079460958"}).json()["code"]
        == "number_not_offered"
    )


def test_disconnecting_clears_sending_number(client, session, workspace):
    connect_number(session, workspace)

    client.delete("/channels/sms")

    session.refresh(workspace)
    assert workspace.sending_number is None


def test_channel_without_a_provider_is_unavailable(client, replace_providers):
    replace_providers(sms_gateway=None)

    assert client.get("/channels/sms").json()["status"] == "unavailable"


def test_instagram_account_is_named_by_its_handle(client):
    assert (
        client.put("/channels/social/ig", json={"accessToken": "token"}).json()["accountName"]
        == "@northlightcoaching"
    )


def test_check_reports_an_expired_token(client, session, workspace):
    connect_social_account(session, workspace, "fb", EXPIRED_TOKEN)

    channel = client.post("/channels/fb/check").json()

    assert (channel["status"], channel["lastErrorCode"]) == ("error", "access_token_expired")


def test_successful_check_clears_the_error(client, session, workspace):
    connect_mailbox(session, workspace).receive_error_code = "imap_unreachable"
    session.commit()

    assert client.post("/channels/email/check").json()["status"] == "connected"


def test_instagram_token_is_refreshed_after_two_days(runtime, session, workspace, clock):
    connection = connect_social_account(session, workspace, "ig", "old-token")
    clock.advance_time(days=2)

    refresh_instagram_tokens(runtime)

    session.refresh(connection)
    assert decrypt_social_account(runtime.settings, connection).access_token != "old-token"
