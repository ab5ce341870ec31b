from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from larkline.core.schemas import ApiModel, BoundedInstant
from larkline.models.messaging import MessageDirection
from larkline.providers.telephony import IceServer

MAX_DURATION_SECONDS = 24 * 60 * 60

E164Number = Annotated[str, StringConstraints(pattern=r"^\+[1-9][0-9]{6,14}$")]


class CallCredentials(ApiModel):
    websocket_url: str
    uri: str
    username: str
    password: str
    ice_servers: list[IceServer]


class CallerLookup(ApiModel):
    phone: E164Number


class CallReport(ApiModel):
    # The SIP Call-ID, which the app and the PBX both see.
    call_id: Annotated[str, StringConstraints(max_length=255, pattern=r"^[!-~]+$")]
    direction: MessageDirection
    # The other party's number.
    phone: E164Number
    # The contact that the user called, who may share phone with another or have a different one.
    contact_id: UUID | None = None
    started_at: BoundedInstant
    duration_sec: int = Field(ge=0, le=MAX_DURATION_SECONDS)
