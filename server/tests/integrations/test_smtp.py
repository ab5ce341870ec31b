import email
import email.policy

import pytest

from larkline.integrations.address_guard import AddressGuard, AddressGuardSettings
from larkline.integrations.smtp import SmtpEmailSender, SmtpSettings
from larkline.providers.email import MailServer
from larkline.providers.errors import DeliveryError
from larkline.providers.receipts import Receipt
from tests.factories.messaging import build_outgoing_email
from tests.smtp_server import run_smtp_server


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


def create_sender(port):
    settings = SmtpSettings(
        host="127.0.0.1", port=port, security="none", sender_address="mail@example.com"
    )
    return SmtpEmailSender(
        settings, AddressGuard(AddressGuardSettings(), lambda hostname: ["127.0.0.1"])
    )


def send_email(smtp_server, **overrides):
    """Return the bytes that the server received."""
    create_sender(smtp_server.port).send_email(build_outgoing_email(**overrides))
    return smtp_server.handler.contents[0]


def send_through_pool(smtp_server, emails):
    with create_sender(smtp_server.port).open_pool(None, len(emails)) as pool:
        return pool.send_emails(emails)


def parse_email(content):
    return email.message_from_bytes(content, policy=email.policy.default)


def test_non_ascii_body_arrives_unchanged(smtp_server):
    content = send_email(smtp_server, text_body="Grüße, Zoë")

    assert parse_email(content).get_content().strip() == "Grüße, Zoë"


def test_line_break_in_subject_adds_no_header(smtp_server):
    content = send_email(smtp_server, subject="Hello\r\nBcc: other@example.com")

    assert parse_email(content)["Bcc"] is None


def test_line_break_in_sender_name_adds_no_header(smtp_server):
    content = send_email(smtp_server, sender_name="Maya\r\nBcc: other@example.com")

    assert parse_email(content)["Bcc"] is None


def test_line_break_in_a_custom_header_adds_no_header(smtp_server):
    content = send_email(smtp_server, headers={"In-Reply-To": "<1>\r\nBcc: other@example.com"})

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


def test_non_ascii_headers_arrive_unchanged(smtp_server):
    subject = "Grüße aus München 🌅 " * 8 + "Zoë"

    message = parse_email(send_email(smtp_server, subject=subject, sender_name="Zoë, Coach"))

    assert (message["Subject"], message["From"].addresses[0].display_name) == (
        subject,
        "Zoë, Coach",
    )


def test_calendar_invitation_keeps_its_method(smtp_server):
    invitation = {"method": "CANCEL", "content": "BEGIN:VCALENDAR"}

    [attachment] = parse_email(
        send_email(smtp_server, html_body="<p>Hi</p>", calendar_invitation=invitation)
    ).iter_attachments()

    assert (attachment.get_param("method"), attachment.get_content()) == (
        "CANCEL",
        "BEGIN:VCALENDAR",
    )


def test_refused_recipient_does_not_stop_the_batch(smtp_server):
    recipients = ["ann@example.com", "unknown@example.com", "bea@example.com"]

    results = send_through_pool(
        smtp_server, [build_outgoing_email(recipient=recipient) for recipient in recipients]
    )

    assert [type(result) for result in results] == [Receipt, DeliveryError, Receipt]


def test_batch_sends_each_email_once(smtp_server):
    subjects = [f"Email {index:02d}" for index in range(35)]

    send_through_pool(smtp_server, [build_outgoing_email(subject=subject) for subject in subjects])

    assert (
        sorted(parse_email(content)["Subject"] for content in smtp_server.handler.contents)
        == subjects
    )


def test_workspace_host_with_a_private_address_is_refused(smtp_server):
    server = MailServer(
        host="mail.example.com",
        port=smtp_server.port,
        security="starttls",
        username="a",
        password="b",
    )

    with pytest.raises(DeliveryError) as raised:
        create_sender(smtp_server.port).check_login(server)

    assert raised.value.code == "mail_host_not_allowed"
