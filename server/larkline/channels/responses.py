from larkline.channels.credentials import decrypt_mail_account
from larkline.channels.gateways import is_channel_available
from larkline.channels.schemas import ChannelResponse, ChannelStatus, MailboxSettings
from larkline.models.channels import ChannelConnection
from larkline.models.messaging import Channel
from larkline.providers.email import MailAccount
from larkline.runtime.context import Runtime


def build_channel_response(
    runtime: Runtime, channel: Channel, connection: ChannelConnection | None
) -> ChannelResponse:
    if not is_channel_available(runtime.providers, channel):
        return ChannelResponse(channel=channel, status=ChannelStatus.UNAVAILABLE)
    if connection is None:
        return ChannelResponse(channel=channel, status=ChannelStatus.NOT_CONNECTED)
    error_code = connection.send_error_code or connection.receive_error_code
    response = ChannelResponse(
        channel=channel,
        status=ChannelStatus.ERROR if error_code else ChannelStatus.CONNECTED,
        account_name=connection.account_name,
        connected_at=connection.connected_at,
        last_error_code=error_code,
        last_error_at=connection.last_error_at if error_code else None,
    )
    if channel == Channel.EMAIL:
        response.mailbox = _build_mailbox_settings(
            decrypt_mail_account(runtime.settings, connection)
        )
    return response


def _build_mailbox_settings(account: MailAccount) -> MailboxSettings:
    return MailboxSettings(
        address=account.address,
        username=account.smtp.username,
        smtp_host=account.smtp.host,
        smtp_port=account.smtp.port,
        smtp_security=account.smtp.security,
        imap_host=account.imap.host,
        imap_port=account.imap.port,
        imap_security=account.imap.security,
    )
