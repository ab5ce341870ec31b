"""Hands reserved messages to the providers of their channels."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from larkline.channels.connections import find_connection
from larkline.channels.credentials import decrypt_social_account
from larkline.messaging.channel_health import record_channel_health
from larkline.messaging.delivery_reports import build_report_url
from larkline.messaging.email_delivery import deliver_emails
from larkline.messaging.submission import submit_in_groups
from larkline.models.messaging import Channel, Message
from larkline.models.workspaces import Workspace
from larkline.providers.errors import (
    DELIVERY_UNKNOWN_CODE,
    ChannelError,
    DeliveryError,
)
from larkline.providers.receipts import DeliveryResult, Receipt
from larkline.providers.sms import OutgoingText
from larkline.runtime.context import Runtime


def deliver_messages(runtime: Runtime, reserved: Sequence[Message]) -> None:
    messages_by_sender: dict[tuple[UUID, Channel], list[Message]] = defaultdict(list)
    for message in reserved:
        messages_by_sender[message.workspace_id, message.channel].append(message)
    for (workspace_id, channel), messages in messages_by_sender.items():
        with runtime.session_factory() as session:
            workspace = session.get(Workspace, workspace_id)
        # The messages of a deleted workspace are deleted too.
        if workspace is None:
            continue
        if channel == Channel.EMAIL:
            deliver_emails(runtime, workspace, messages)
        else:
            _deliver_sequentially(runtime, workspace, channel, messages)


def _deliver_sequentially(
    runtime: Runtime, workspace: Workspace, channel: Channel, messages: Sequence[Message]
) -> None:
    results: list[DeliveryResult] = []

    def send_group(group: Sequence[Message]) -> list[DeliveryResult]:
        [message] = group
        outage = _detect_outage(results[-1]) if results else None
        result = outage or _try_send_message(runtime, workspace, message)
        results.append(result)
        return [result]

    submit_in_groups(runtime, messages, 1, send_group)
    record_channel_health(runtime, workspace.id, channel, results)


def _detect_outage(previous_result: DeliveryResult) -> ChannelError | None:
    """A provider that is down gets no more calls, because each would wait for a timeout."""
    if isinstance(previous_result, ChannelError):
        return previous_result
    if isinstance(previous_result, DeliveryError) and previous_result.code == DELIVERY_UNKNOWN_CODE:
        return ChannelError("provider_unreachable", str(previous_result), is_transient=True)
    return None


def _try_send_message(runtime: Runtime, workspace: Workspace, message: Message) -> DeliveryResult:
    send_message = _send_text if message.channel == Channel.SMS else _send_social_message
    try:
        return send_message(runtime, workspace, message)
    except DeliveryError as error:
        return error


def _send_text(runtime: Runtime, workspace: Workspace, message: Message) -> Receipt:
    gateway = runtime.providers.sms_gateway
    if gateway is None or workspace.sending_number is None:
        raise _build_not_connected_error(message)
    return gateway.send_text(
        OutgoingText(
            sender=workspace.sending_number,
            recipient=message.address,
            body=message.body,
            report_url=build_report_url(runtime.settings, message),
        )
    )


def _send_social_message(runtime: Runtime, workspace: Workspace, message: Message) -> Receipt:
    gateway = runtime.providers.social_gateway
    with runtime.session_factory() as session:
        connection = find_connection(session, workspace.id, message.channel)
    if gateway is None or connection is None:
        raise _build_not_connected_error(message)
    account = decrypt_social_account(runtime.settings, connection)
    return gateway.send_message(account, message.address, message.body)


def _build_not_connected_error(message: Message) -> ChannelError:
    return ChannelError(
        "channel_not_connected", f"channel={message.channel} is not connected", is_transient=False
    )
