from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from larkline.core.addresses import EmailAddress
from larkline.core.schemas import ApiModel, Name
from larkline.models.messaging import Channel

HOSTNAME_PATTERN = r"^([A-Za-z0-9-]{1,63}\.)*[A-Za-z0-9-]{1,63}$"

MailHost = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=253, pattern=HOSTNAME_PATTERN)
]
Port = Annotated[int, Field(ge=1, le=65535)]
# A workspace's password never travels unencrypted.
MailEncryption = Literal["starttls", "tls"]


def _require_ascii(address: str) -> str:
    if not address.isascii():
        raise PydanticCustomError("invalid_email", "sender address has non-ASCII characters")
    return address


class ChannelStatus(StrEnum):
    UNAVAILABLE = "unavailable"
    NOT_CONNECTED = "not_connected"
    CONNECTED = "connected"
    ERROR = "error"


class MailboxSettings(ApiModel):
    address: Annotated[EmailAddress, AfterValidator(_require_ascii)]
    username: Name
    smtp_host: MailHost
    smtp_port: Port
    smtp_security: MailEncryption
    imap_host: MailHost
    imap_port: Port
    imap_security: MailEncryption


class MailboxConnect(MailboxSettings):
    password: str = Field(min_length=1, max_length=500, repr=False)


class SendingNumberConnect(ApiModel):
    number: Name


class SocialAccountConnect(ApiModel):
    access_token: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=2000, pattern=r"^[!-~]+$")
    ] = Field(repr=False)


class ChannelResponse(ApiModel):
    channel: Channel
    status: ChannelStatus
    account_name: str | None = None
    connected_at: datetime | None = None
    last_error_code: str | None = None
    last_error_at: datetime | None = None
    mailbox: MailboxSettings | None = None


class ChannelList(ApiModel):
    items: list[ChannelResponse]


class SendingNumberList(ApiModel):
    items: list[str]
