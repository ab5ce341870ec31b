"""Hands claimed messages to the providers of their channels."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from uuid import UUID

from larkline.channels.connections import find_connection
from larkline.channels.credentials import decrypt_social_account
from larkline.messaging.channel_health import record_channel_health
from larkline.messaging.consent import find_consent_errors
from larkline.messaging.delivery_reports import build_report_url
from larkline.messaging.email_delivery import deliver_emails
from larkline.models.messaging import Channel, Message
from larkline.models.workspaces import Workspace
from larkline.providers.errors import ChannelError, DeliveryError
from larkline.providers.receipts import DeliveryResult, Receipt
from larkline.providers.sms import OutgoingText
from larkline.runtime.context import Runtime


def deliver_messages(runtime: Runtime, messages: Sequence[Message]) -> dict[UUID, DeliveryResult]:
    """Return the result of each message by its id."""
    groups: dict[tuple[UUID, Channel], list[Message]] = defaultdict(list)
    for message in messages:
        groups[message.workspace_id, message.channel].append(message)
    results: dict[UUID, DeliveryResult] = {}
    for (workspace_id, channel), group in groups.items():
        with runtime.session_factory() as session:
            workspace = session.get(Workspace, workspace_id)
            results |= find_consent_errors(session, workspace_id, group)
        allowed = [message for message in group if message.id not in results]
        # A deleted workspace takes its messages with it.
        if allowed and workspace is not None:
            group_results = _deliver_group(runtime, workspace, channel, allowed)
            results |= zip((message.id for message in allowed), group_results, strict=True)
    return results


def _deliver_group(
    runtime: Runtime, workspace: Workspace, channel: Channel, messages: Sequence[Message]
) -> list[DeliveryResult]:
    if channel == Channel.EMAIL:
        return deliver_emails(runtime, workspace, messages)
    send = _send_text if channel == Channel.SMS else _send_social_message
    results = _send_in_order(messages, lambda message: send(runtime, workspace, message))
    record_channel_health(runtime, workspace.id, channel, results)
    return results


def _send_in_order(
    messages: Sequence[Message], send: Callable[[Message], Receipt]
) -> list[DeliveryResult]:
    """Stop when the provider is down, because one timeout per message would outlast the lease."""
    results: list[DeliveryResult] = []
    for message in messages:
        try:
            results.append(send(message))
        except ChannelError as error:
            return results + [error] * (len(messages) - len(results))
        except DeliveryError as error:
            results.append(error)
            if error.code == "delivery_unknown":
                outage = ChannelError("provider_unreachable", str(error), is_transient=True)
                return results + [outage] * (len(messages) - len(results))
    return results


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
