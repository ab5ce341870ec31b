import dataclasses
from uuid import uuid4

import pytest

from larkline.integrations.imap import MAX_EMAIL_BYTE_COUNT, ImapMailboxReader
from larkline.providers.errors import ChannelError
from tests.mail_servers import append_email, build_mail_server, create_loopback_guard, run_dovecot

pytestmark = [pytest.mark.integration, pytest.mark.usefixtures("trusted_certificate")]

OLD_EMAIL = b"Subject: Old\r\n\r\nHi\r\n"
NEW_EMAIL = b"Subject: New\r\n\r\nHi\r\n"

reader = ImapMailboxReader(create_loopback_guard())


@pytest.fixture(scope="module")
def ports(certificate_path):
    with run_dovecot(certificate_path) as port_by_security:
        yield port_by_security


@pytest.fixture
def server(ports):
    """A mailbox of its own that holds OLD_EMAIL."""
    server = build_mail_server(ports["starttls"], username=uuid4().hex)
    append_email(server, OLD_EMAIL)
    return server


def test_only_emails_after_the_position_are_fetched(server):
    position = reader.fetch_end_position(server)
    append_email(server, NEW_EMAIL)

    assert reader.fetch_emails(server, position) == (
        [NEW_EMAIL],
        dataclasses.replace(position, last_uid=2),
    )


def test_nothing_is_fetched_when_no_email_is_new(server):
    position = reader.fetch_end_position(server)

    assert reader.fetch_emails(server, position) == ([], position)


def test_changed_uid_validity_resumes_at_the_end(server):
    end_position = reader.fetch_end_position(server)
    stale_position = dataclasses.replace(end_position, uid_validity=1, last_uid=0)

    assert reader.fetch_emails(server, stale_position) == ([], end_position)


def test_implicit_tls_reads_the_mailbox(server, ports):
    tls_server = dataclasses.replace(server, port=ports["tls"], security="tls")

    assert reader.fetch_end_position(tls_server).last_uid == 1


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        ({"password": "wrong"}, "imap_login_failed"),
        ({"host": "other.example.com"}, "certificate_invalid"),
    ],
)
def test_failed_connection_names_its_cause(server, change, expected_code):
    with pytest.raises(ChannelError) as raised:
        reader.fetch_end_position(dataclasses.replace(server, **change))

    assert raised.value.code == expected_code


def test_oversized_email_is_truncated(server):
    position = reader.fetch_end_position(server)
    append_email(server, NEW_EMAIL + b"a" * MAX_EMAIL_BYTE_COUNT)

    [content], _ = reader.fetch_emails(server, position)

    assert len(content) == MAX_EMAIL_BYTE_COUNT
