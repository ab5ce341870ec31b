"""The Graph API's webhook for Instagram and Facebook."""

import re
from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Request
from fastapi.responses import PlainTextResponse
from pydantic import BaseModel, Field

from larkline.core.errors import UnauthorizedError
from larkline.core.schemas import BoundedInstant
from larkline.inbox.inbound_social import SocialMessage
from larkline.inbox.pending_social import queue_social_message
from larkline.models.messaging import Channel
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now

CHANNEL_BY_OBJECT = {"page": Channel.FACEBOOK, "instagram": Channel.INSTAGRAM}
# The URL of any other type, such as a shared link, is chosen by the sender.
HOSTED_ATTACHMENT_TYPES = {"audio", "file", "image", "video"}
# PostgreSQL stores neither a NUL nor half of a surrogate pair.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")

Identifier = Annotated[str, Field(max_length=1000, pattern=r"^[ -~]*$")]

router = APIRouter(prefix="/webhooks/social")


class Participant(BaseModel):
    id: Identifier


class AttachmentPayload(BaseModel):
    url: str | None = Field(default=None, max_length=10_000)


class Attachment(BaseModel):
    type: Identifier
    payload: AttachmentPayload | None = None


class MessageContent(BaseModel):
    mid: Identifier
    text: str = ""
    attachments: list[Attachment] = []
    is_echo: bool = False
    is_deleted: bool = False


class MessagingEvent(BaseModel):
    sender: Participant
    recipient: Participant
    timestamp: BoundedInstant
    # Absent from read receipts and reactions.
    message: MessageContent | None = None


class Entry(BaseModel):
    id: Identifier
    messaging: list[MessagingEvent] = []


class Notification(BaseModel):
    object: Identifier
    entry: list[Entry]


async def require_signature(
    request: Request,
    runtime: CurrentRuntime,
    signature: Annotated[str, Header(alias="X-Hub-Signature-256")] = "",
) -> None:
    gateway = runtime.providers.social_gateway
    if gateway is None or not gateway.is_signature_valid(await request.body(), signature):
        raise UnauthorizedError("invalid_signature", "X-Hub-Signature-256 does not match the body")


@router.get("")
def verify_social_webhook(
    token: Annotated[str, Query(alias="hub.verify_token")],
    challenge: Annotated[str, Query(alias="hub.challenge")],
    runtime: CurrentRuntime,
) -> PlainTextResponse:
    gateway = runtime.providers.social_gateway
    if gateway is None or not gateway.is_verify_token_valid(token):
        raise UnauthorizedError("invalid_signature", "hub.verify_token is not GRAPH_VERIFY_TOKEN")
    return PlainTextResponse(challenge)


@router.post("", dependencies=[Depends(require_signature)])
def handle_social_webhook(body: Notification, session: DatabaseSession, now: Now) -> None:
    channel = CHANNEL_BY_OBJECT.get(body.object)
    if channel is None:
        return
    for entry in body.entry:
        for event in entry.messaging:
            if message := _convert_event(channel, event, now):
                queue_social_message(session, entry.id, message, now)


def _convert_event(channel: Channel, event: MessagingEvent, now: datetime) -> SocialMessage | None:
    content = event.message
    if content is None or content.is_deleted:
        return None
    return SocialMessage(
        channel=channel,
        provider_id=content.mid,
        scoped_id=event.recipient.id if content.is_echo else event.sender.id,
        text=UNSTORABLE_CHARACTER.sub("", content.text),
        attachment_urls=[
            item.payload.url
            for item in content.attachments
            if item.type in HOSTED_ATTACHMENT_TYPES and item.payload and item.payload.url
        ],
        is_echo=content.is_echo,
        sent_at=min(event.timestamp, now),
    )
