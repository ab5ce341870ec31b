from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from larkline.channels.connections import set_send_error
from larkline.models.channels import ChannelConnection
from larkline.models.messaging import Channel
from larkline.providers.errors import ChannelError
from larkline.providers.receipts import DeliveryResult
from larkline.runtime.context import Runtime


def record_channel_health(
    runtime: Runtime, workspace_id: UUID, channel: Channel, results: Sequence[DeliveryResult]
) -> None:
    """Show a ChannelError among results in the channel's settings, or clear an earlier one."""
    if not results:
        return
    error_code = next((result.code for result in results if isinstance(result, ChannelError)), None)
    with runtime.session_factory.begin() as session:
        connection = session.scalar(
            select(ChannelConnection)
            .filter_by(workspace_id=workspace_id, channel=channel)
            .with_for_update()
        )
        if connection is not None:
            set_send_error(connection, error_code, runtime.providers.clock.get_time())
