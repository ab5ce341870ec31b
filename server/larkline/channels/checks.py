from collections.abc import Callable
from datetime import datetime

from larkline.channels.connections import set_receive_error, set_send_error
from larkline.channels.credentials import decrypt_mail_account, decrypt_social_account
from larkline.channels.gateways import (
    require_sms_gateway,
    require_social_gateway,
    require_telephony_gateway,
)
from larkline.models.channels import ChannelConnection
from larkline.models.messaging import Channel
from larkline.providers.errors import DeliveryError
from larkline.runtime.context import Runtime


def check_connection(runtime: Runtime, connection: ChannelConnection, now: datetime) -> None:
    """Log in to the providers of connection, without sending anything, and store the outcome."""
    providers = runtime.providers
    receive_error = None
    if connection.channel == Channel.EMAIL:
        mailbox = decrypt_mail_account(runtime.settings, connection)
        send_error = _get_error_code(lambda: providers.email_sender.check_login(mailbox.smtp))
        receive_error = _get_error_code(
            lambda: providers.mailbox_reader.fetch_end_position(mailbox.imap)
        )
    elif connection.channel == Channel.SMS:
        send_error = _get_error_code(require_sms_gateway(providers).check_login)
    elif connection.channel == Channel.CALL:
        telephony = require_telephony_gateway(providers)
        send_error = _get_error_code(lambda: telephony.check_login(connection.account_id, now))
    else:
        account = decrypt_social_account(runtime.settings, connection)
        gateway = require_social_gateway(providers)
        send_error = _get_error_code(lambda: gateway.subscribe_to_messages(account))
    set_send_error(connection, send_error, now)
    set_receive_error(connection, receive_error, now)


def _get_error_code(call_provider: Callable[[], object]) -> str | None:
    try:
        call_provider()
    except DeliveryError as error:
        return error.code
    return None
