import pytest

from larkline.integrations.smtp import SmtpEmailSender, SmtpSettings
from larkline.providers.email import MailAccount
from tests.factories.messaging import build_outgoing_email
from tests.mail_servers import build_mail_server, create_loopback_guard, run_submission_server

pytestmark = [pytest.mark.integration, pytest.mark.usefixtures("trusted_certificate")]


@pytest.fixture
def smtp_server(certificate_path):
    with run_submission_server(certificate_path) as server:
        yield server


def send_email(smtp_server, **server_overrides):
    settings = SmtpSettings(
        host="127.0.0.1", port=smtp_server.port, sender_address="operator@example.com"
    )
    server = build_mail_server(smtp_server.port, **server_overrides)
    account = MailAccount(address="maya@example.com", smtp=server, imap=server)
    with SmtpEmailSender(settings, create_loopback_guard()).open_pool(account, 1) as pool:
        return pool.send_emails([build_outgoing_email()])[0]


def test_email_is_sent_from_the_workspace_address(smtp_server):
    send_email(smtp_server)

    assert b"From: Northlight <maya@example.com>" in smtp_server.handler.contents[0]


def test_receipt_holds_the_message_id(smtp_server):
    receipt = send_email(smtp_server)

    assert f"Message-ID: {receipt.provider_id}".encode() in smtp_server.handler.contents[0]


def test_wrong_password_is_a_failed_login(smtp_server):
    assert send_email(smtp_server, password="wrong").code == "smtp_login_failed"


def test_certificate_of_another_host_is_refused(smtp_server):
    assert send_email(smtp_server, host="other.example.com").code == "certificate_invalid"
