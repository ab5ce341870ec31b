from contextlib import closing

import aiosmtplib

from larkline.integrations.smtp_pool import SmtpPool
from larkline.providers.errors import ChannelError
from larkline.providers.receipts import Receipt
from tests.factories.messaging import build_outgoing_email
from tests.smtp_server import run_smtp_server

CONNECTION_COUNT = 3
GROUP_COUNT = 4


def send_groups(accepted_connection_count):
    """Return the results of GROUP_COUNT groups, and the number of connection attempts."""
    attempt_count = 0

    async def open_client():
        nonlocal attempt_count
        attempt_count += 1
        if attempt_count > accepted_connection_count:
            raise ChannelError("smtp_login_failed", "AUTH reply code=535", is_transient=False)
        client = aiosmtplib.SMTP(hostname="127.0.0.1", port=server.port)
        await client.connect()
        return client

    pool = SmtpPool(open_client, "mail@example.com", CONNECTION_COUNT)
    results = []
    with run_smtp_server() as server, closing(pool):
        for _ in range(GROUP_COUNT):
            results += pool.send_emails([build_outgoing_email()] * CONNECTION_COUNT)
    return results, attempt_count


def test_connections_are_reused_between_groups():
    _, attempt_count = send_groups(accepted_connection_count=100)

    assert attempt_count == CONNECTION_COUNT


def test_refused_connections_are_not_attempted_again():
    _, attempt_count = send_groups(accepted_connection_count=0)

    assert attempt_count == CONNECTION_COUNT


def test_every_email_fails_when_every_connection_is_refused():
    results, _ = send_groups(accepted_connection_count=0)

    assert {result.code for result in results} == {"smtp_login_failed"}


def test_one_accepted_connection_sends_every_email():
    results, _ = send_groups(accepted_connection_count=1)

    assert {type(result) for result in results} == {Receipt}
