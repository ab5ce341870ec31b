from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from larkline.contacts.summary import ContactSummary
from larkline.core.schemas import ApiModel, LongText, Name, ShortText
from larkline.models.messaging import Channel, MessageDirection, MessageStatus

MessageBody = Annotated[LongText, StringConstraints(min_length=1)]


class InboxFilter(StrEnum):
    OPEN = "open"
    UNREAD = "unread"
    MINE = "mine"
    DONE = "done"


class SendRestriction(StrEnum):
    """Why a reply cannot be sent. Each value is also the error code of the refused request."""

    CHANNEL_NOT_CONNECTED = "channel_not_connected"
    MISSING_ADDRESS = "missing_address"
    OPTED_OUT = "opted_out"
    REPLY_WINDOW_CLOSED = "reply_window_closed"


class ConversationOpen(ApiModel):
    contact_id: UUID
    channel: Channel


class ConversationUpdate(ApiModel):
    """An absent field is unchanged. assignee_id=null unassigns."""

    is_unread: bool | None = None
    is_done: bool | None = None
    assignee_id: UUID | None = None


class Assignee(ApiModel):
    # The id of the Membership.
    id: UUID
    name: str


class MessageCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    body: MessageBody
    # Email only. A blank subject continues the latest email thread.
    subject: ShortText = ""


class MessageAttachment(ApiModel):
    id: UUID
    url: str
    file_name: str
    content_type: str
    width: int | None
    height: int | None


class MessageResponse(ApiModel):
    id: UUID
    conversation_id: UUID | None
    channel: Channel
    direction: MessageDirection
    status: MessageStatus
    error_code: str | None
    is_retryable: bool
    subject: str | None
    body: str
    author_name: str | None
    duration_sec: int | None
    attachments: list[MessageAttachment]
    media_url: str | None = Field(description="The URL of the first attachment.")
    provider_id: str | None
    sent_at: datetime


class ConversationResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    contact_id: UUID
    contact: ContactSummary
    channel: Channel
    last_at: datetime | None
    unread: int
    is_done: bool
    assignee: Assignee | None


class ConversationListItem(ConversationResponse):
    # Its body is cut to the length of a preview.
    last_message: MessageResponse | None


class ConversationDetail(ConversationResponse):
    send_restriction: SendRestriction | None
    # The subject that an email gets when MessageCreate.subject is blank.
    reply_subject: str | None


class SavedReplyUpdate(ApiModel):
    title: Name
    body: MessageBody


class SavedReplyCreate(SavedReplyUpdate):
    id: UUID = Field(default_factory=uuid4)


class SavedReplyResponse(ApiModel):
    id: UUID
    title: str
    body: str
