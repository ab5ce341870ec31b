"""Saves the account of each channel. The caller has verified its credentials."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.channels.connections import PHONE_CHANNELS, save_connection
from larkline.channels.credentials import encrypt_account
from larkline.models.channels import ChannelConnection
from larkline.models.messaging import Channel
from larkline.models.workspaces import Workspace
from larkline.providers.email import MailAccount
from larkline.providers.mailbox import MailboxPosition
from larkline.providers.social import SocialAccount
from larkline.runtime.context import get_settings

# An Instagram token lasts 60 days, and can be refreshed once it is a day old.
TOKEN_REFRESH_INTERVAL = timedelta(days=2)


def save_mail_account(
    session: Session,
    workspace: Workspace,
    account: MailAccount,
    end_position: MailboxPosition,
    now: datetime,
) -> ChannelConnection:
    is_same_address = workspace.sender_email == account.address
    connection = save_connection(
        session,
        workspace,
        Channel.EMAIL,
        now,
        account_id=account.address,
        account_name=account.address,
    )
    connection.encrypted_credentials = encrypt_account(get_settings(session), account)
    connection.next_poll_at = now
    # A reconnected mailbox keeps its position, so mail that arrived meanwhile is still read.
    if not is_same_address or connection.uid_validity != end_position.uid_validity:
        connection.uid_validity = end_position.uid_validity
        connection.last_uid = end_position.last_uid
    return connection


def save_social_account(
    session: Session, workspace: Workspace, account: SocialAccount, account_name: str, now: datetime
) -> ChannelConnection:
    channel = Channel(account.network)
    connection = save_connection(
        session, workspace, channel, now, account_id=account.account_id, account_name=account_name
    )
    connection.encrypted_credentials = encrypt_account(get_settings(session), account)
    if channel == Channel.INSTAGRAM:
        connection.token_refresh_at = now + TOKEN_REFRESH_INTERVAL
    return connection


def save_phone_number(
    session: Session, workspace: Workspace, channel: Channel, number: str, now: datetime
) -> ChannelConnection:
    return save_connection(session, workspace, channel, now, account_id=number, account_name=number)


def list_unassigned_numbers(
    session: Session, workspace: Workspace, channel: Channel, numbers: list[str]
) -> list[str]:
    """Return the numbers that workspace can connect to channel, its other channel's one first."""
    connections = session.scalars(
        select(ChannelConnection).where(ChannelConnection.channel.in_(PHONE_CHANNELS))
    ).all()
    assigned = {connection.account_id for connection in connections}
    shareable = {item.account_id for item in connections if item.workspace_id == workspace.id}
    shareable -= {item.account_id for item in connections if item.channel == channel}
    return [
        *shareable.intersection(numbers),
        *(number for number in numbers if number not in assigned),
    ]
