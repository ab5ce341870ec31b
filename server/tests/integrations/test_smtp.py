import email
import email.policy

import pytest

from larkline.integrations.smtp import SmtpEmailSender, SmtpSettings
from larkline.providers.email import OutgoingEmail
from larkline.providers.errors import DeliveryError
from tests.smtp_server import run_smtp_server


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


def send_email(smtp_server, **overrides):
    """Return the bytes that the server received."""
    settings = SmtpSettings(
        host="127.0.0.1", port=smtp_server.port, security="none", sender_address="mail@example.com"
    )
    defaults = {
        "recipient": "ann@example.com",
        "sender_name": "Northlight",
        "subject": "Hello",
        "text_body": "Hi",
    }
    SmtpEmailSender(settings).send_email(OutgoingEmail(**defaults | overrides))
    return smtp_server.handler.contents[0]


def parse_email(content):
    return email.message_from_bytes(content, policy=email.policy.default)


def test_non_ascii_body_arrives_unchanged(smtp_server):
    content = send_email(smtp_server, text_body="Grüße, Zoë")

    assert parse_email(content).get_content().strip() == "Grüße, Zoë"


def test_line_break_in_subject_adds_no_header(smtp_server):
    content = send_email(smtp_server, subject="Hello\r\nBcc: other@example.com")

    assert parse_email(content)["Bcc"] is None


def test_long_list_unsubscribe_header_is_not_encoded(smtp_server):
    value = f"<https://example.com/unsubscribe/{'a' * 100}>"

    content = send_email(smtp_server, headers={"List-Unsubscribe": value})

    assert f"List-Unsubscribe: {value}".encode() in content


def test_unknown_recipient_is_an_invalid_address(smtp_server):
    with pytest.raises(DeliveryError) as raised:
        send_email(smtp_server, recipient="unknown@example.com")

    assert (raised.value.code, raised.value.is_transient) == ("invalid_address", False)


def test_4xx_reply_is_transient(smtp_server):
    with pytest.raises(DeliveryError) as raised:
        send_email(smtp_server, recipient="greylisted@example.com")

    assert raised.value.is_transient
