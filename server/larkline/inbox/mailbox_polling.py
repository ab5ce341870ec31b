from datetime import datetime, timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from larkline.channels.connections import set_receive_error
from larkline.channels.credentials import decrypt_mail_account
from larkline.inbox.email_parsing import Bounce, parse_email
from larkline.inbox.inbound_emails import receive_bounce, receive_email
from larkline.models.channels import ChannelConnection
from larkline.providers.errors import ChannelError
from larkline.providers.mailbox import MailboxPosition
from larkline.runtime.context import Runtime

POLL_INTERVAL = timedelta(seconds=30)
# Also the lease of a claimed mailbox. Frequent failed logins would lock the account.
RETRY_INTERVAL = timedelta(minutes=5)

logger = structlog.get_logger()


def poll_mailboxes(runtime: Runtime) -> None:
    """Read the mailboxes that are due at the start of the call."""
    started_at = runtime.providers.clock.get_time()
    while connection := _claim_mailbox(runtime, started_at):
        _poll_mailbox(runtime, connection)


def _claim_mailbox(runtime: Runtime, due_at: datetime) -> ChannelConnection | None:
    with runtime.session_factory.begin() as session:
        connection = session.scalar(
            select(ChannelConnection)
            .where(ChannelConnection.next_poll_at <= due_at)
            .order_by(ChannelConnection.next_poll_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if connection is not None:
            _schedule_poll(session, connection, runtime.providers.clock.get_time() + RETRY_INTERVAL)
        return connection


def _poll_mailbox(runtime: Runtime, claimed: ChannelConnection) -> None:
    server = decrypt_mail_account(runtime.settings, claimed).imap
    position = MailboxPosition(uid_validity=claimed.uid_validity, last_uid=claimed.last_uid)
    try:
        contents, position = runtime.providers.mailbox_reader.fetch_emails(server, position)
        error_code = None
    except ChannelError as error:
        contents, error_code = [], error.code
    for content in contents:
        _import_email(runtime, claimed, content)
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        connection = session.get(ChannelConnection, claimed.id, with_for_update=True)
        # The owner can disconnect or replace the mailbox during the read.
        if connection is None or connection.encrypted_credentials != claimed.encrypted_credentials:
            return
        connection.uid_validity, connection.last_uid = position.uid_validity, position.last_uid
        set_receive_error(connection, error_code, now)
        if error_code is None:
            _schedule_poll(session, connection, now if contents else now + POLL_INTERVAL)


def _import_email(runtime: Runtime, connection: ChannelConnection, content: bytes) -> None:
    try:
        email = parse_email(content)
    except Exception as error:
        # The email package raises many types for malformed input. One such email must not
        # block those after it.
        logger.warning("email_not_parsed", error_type=type(error).__name__)
        return
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        if isinstance(email, Bounce):
            receive_bounce(session, connection.workspace_id, email, now)
        elif email is not None and email.sender_address != connection.account_id:
            receive_email(session, connection.workspace_id, email, now)


def _schedule_poll(session: Session, connection: ChannelConnection, poll_at: datetime) -> None:
    # An ORM write would make every open app refetch its workspace on each poll.
    session.execute(
        update(ChannelConnection).filter_by(id=connection.id).values(next_poll_at=poll_at)
    )
