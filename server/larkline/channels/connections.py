"""The ChannelConnection rows, and the Workspace columns that mirror them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError
from larkline.core.locks import acquire_advisory_lock
from larkline.models.channels import ChannelConnection
from larkline.models.messaging import Channel
from larkline.models.workspaces import Workspace

# A number belongs to one workspace on both, so a client who calls a texting number reaches it.
PHONE_CHANNELS = (Channel.SMS, Channel.CALL)


def find_connection(
    session: Session, workspace_id: UUID, channel: Channel
) -> ChannelConnection | None:
    return session.scalar(
        select(ChannelConnection).filter_by(workspace_id=workspace_id, channel=channel)
    )


def find_connection_by_account(
    session: Session, channel: Channel, account_id: str
) -> ChannelConnection | None:
    return session.scalar(
        select(ChannelConnection).filter_by(channel=channel, account_id=account_id)
    )


def is_channel_connected(session: Session, workspace: Workspace, channel: Channel) -> bool:
    if channel == Channel.EMAIL:
        return workspace.sender_email is not None
    if channel == Channel.SMS:
        return workspace.sending_number is not None
    return find_connection(session, workspace.id, channel) is not None


def save_connection(
    session: Session,
    workspace: Workspace,
    channel: Channel,
    now: datetime,
    *,
    account_id: str,
    account_name: str,
) -> ChannelConnection:
    """Create or replace the connection of channel, with no error."""
    acquire_advisory_lock(session, "channel_connections")
    if channel != Channel.EMAIL:
        _require_unassigned_account(session, workspace, channel, account_id)
    connection = find_connection(session, workspace.id, channel) or ChannelConnection(
        workspace_id=workspace.id, channel=channel
    )
    connection.account_id = account_id
    connection.account_name = account_name
    connection.connected_at = now
    connection.send_error_code = connection.receive_error_code = None
    session.add(connection)
    _set_workspace_address(workspace, channel, account_id)
    return connection


def delete_connection(session: Session, workspace: Workspace, channel: Channel) -> None:
    connection = find_connection(session, workspace.id, channel)
    if connection is not None:
        session.delete(connection)
    _set_workspace_address(workspace, channel, None)


def set_send_error(connection: ChannelConnection, error_code: str | None, now: datetime) -> None:
    connection.send_error_code = error_code
    if error_code is not None:
        connection.last_error_at = now


def set_receive_error(connection: ChannelConnection, error_code: str | None, now: datetime) -> None:
    connection.receive_error_code = error_code
    if error_code is not None:
        connection.last_error_at = now


def _require_unassigned_account(
    session: Session, workspace: Workspace, channel: Channel, account_id: str
) -> None:
    for related_channel in PHONE_CHANNELS if channel in PHONE_CHANNELS else [channel]:
        existing = find_connection_by_account(session, related_channel, account_id)
        if existing is not None and existing.workspace_id != workspace.id:
            message = f"account_id={account_id} is connected to another workspace"
            raise ConflictError("channel_account_in_use", message)


def _set_workspace_address(workspace: Workspace, channel: Channel, address: str | None) -> None:
    if channel == Channel.EMAIL:
        workspace.sender_email = address
    elif channel == Channel.SMS:
        workspace.sending_number = address
