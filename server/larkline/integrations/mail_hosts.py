"""What the SMTP and IMAP adapters share."""

import ssl
from typing import Literal

from larkline.integrations.address_guard import ForbiddenAddressError
from larkline.providers.errors import ChannelError

TIMEOUT_SECONDS = 20


def convert_connection_error(error: Exception, protocol: Literal["smtp", "imap"]) -> ChannelError:
    message = f"{protocol} connection failed with {type(error).__name__}"
    if isinstance(error, ForbiddenAddressError):
        return ChannelError("mail_host_not_allowed", message, is_transient=False)
    if isinstance(error.__cause__ or error, ssl.SSLCertVerificationError):
        return ChannelError("certificate_invalid", message, is_transient=False)
    return ChannelError(f"{protocol}_unreachable", message, is_transient=True)
