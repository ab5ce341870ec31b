import asyncio
import socket
import ssl
from collections.abc import Callable
from contextlib import suppress

import aiosmtplib

from larkline.integrations.address_guard import ForbiddenAddressError
from larkline.integrations.mail_hosts import convert_connection_error
from larkline.providers.email import MailServer, is_invalid_recipient_status
from larkline.providers.errors import (
    DELIVERY_UNKNOWN_CODE,
    INVALID_ADDRESS_CODE,
    ChannelError,
    DeliveryError,
)

SMTP_ERRORS = (aiosmtplib.SMTPException, OSError)


async def open_connection(
    server: MailServer,
    resolve_host: Callable[[str], str],
    tls_context: ssl.SSLContext,
    timeout_seconds: int,
) -> aiosmtplib.SMTP:
    """Connect to the address from resolve_host, verify the certificate for server.host, log in."""

    def create_socket() -> socket.socket:
        return socket.create_connection((resolve_host(server.host), server.port), timeout_seconds)

    try:
        client = aiosmtplib.SMTP(
            sock=await asyncio.to_thread(create_socket),
            hostname=server.host,
            username=server.username,
            password=server.password,
            use_tls=server.security == "tls",
            start_tls=server.security == "starttls",
            tls_context=tls_context,
            timeout=timeout_seconds,
        )
        await client.connect()
    except aiosmtplib.SMTPAuthenticationError as error:
        message = f"AUTH reply code={error.code}"
        raise ChannelError("smtp_login_failed", message, is_transient=error.code < 500) from error
    except (*SMTP_ERRORS, ForbiddenAddressError) as error:
        raise convert_connection_error(error, "smtp") from error
    return client


async def close_connection(client: aiosmtplib.SMTP) -> None:
    with suppress(*SMTP_ERRORS):
        await client.quit()
    client.close()


async def submit_email(
    client: aiosmtplib.SMTP, sender: str, recipient: str, content: bytes
) -> None:
    """Run one mail transaction, or raise DeliveryError."""
    has_started_data = False
    try:
        await client.mail(sender, options=[] if recipient.isascii() else ["SMTPUTF8"])
        await client.rcpt(recipient, encoding="utf-8")
        has_started_data = True
        await client.data(content)
    except aiosmtplib.SMTPResponseException as error:
        raise _convert_reply(error) from error
    except SMTP_ERRORS as error:
        if has_started_data:
            # The server may have accepted the email, so a retry could deliver it twice.
            raise DeliveryError(
                DELIVERY_UNKNOWN_CODE, "no reply to DATA", is_transient=False
            ) from error
        raise convert_connection_error(error, "smtp") from error


def _convert_reply(error: aiosmtplib.SMTPResponseException) -> DeliveryError:
    is_refused_recipient = isinstance(error, aiosmtplib.SMTPRecipientRefused)
    is_invalid_address = is_refused_recipient and is_invalid_recipient_status(error.message)
    code = INVALID_ADDRESS_CODE if is_invalid_address else "provider_refused"
    return DeliveryError(code, f"SMTP reply code={error.code}", is_transient=error.code < 500)
