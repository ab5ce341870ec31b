"""Simulates a message or call, through the functions that the webhooks and jobs call."""

from datetime import datetime
from email.utils import make_msgid
from typing import Literal
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy.orm import Session

from dev.sample_files import draw_sample_image, synthesize_voicemail
from larkline.calls.records import record_call, record_voicemail
from larkline.calls.schemas import CallReport
from larkline.core.addresses import normalize_email, normalize_phone_number
from larkline.core.errors import InvalidInputError, NotFoundError
from larkline.core.schemas import ApiModel, LongText, Name, ShortText
from larkline.inbox.email_parsing import IncomingEmail
from larkline.inbox.inbound_emails import receive_email
from larkline.inbox.inbound_social import SocialMessage, receive_social_message
from larkline.inbox.inbound_texts import receive_text
from larkline.messaging.recording import (
    ReceivedFile,
)
from larkline.models.messaging import Channel, MessageDirection
from larkline.models.workspaces import Workspace
from larkline.providers.social import SocialProfile
from larkline.runtime.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/dev")


class SimulatedMessage(ApiModel):
    workspace_id: UUID
    # "call" is a missed call.
    channel: Literal["email", "sms", "ig", "fb", "call", "voicemail"]
    # An email address, a phone number, or any text as an Instagram or Facebook id.
    sender: Name = Field(alias="from")
    body: LongText = ""
    name: ShortText = ""
    subject: ShortText = ""
    has_image: bool = False
    duration_sec: int = Field(default=12, ge=1, le=300)


@router.post("/inbound")
def simulate_inbound(body: SimulatedMessage, session: DatabaseSession, now: Now) -> None:
    workspace = session.get(Workspace, body.workspace_id)
    if workspace is None:
        raise NotFoundError(f"Workspace id={body.workspace_id} does not exist")
    if body.channel == "email":
        _simulate_email(session, body, now)
    elif body.channel in ("ig", "fb"):
        _simulate_social_message(session, body, now)
    elif (phone := normalize_phone_number(body.sender, workspace.country)) is None:
        raise InvalidInputError("invalid_phone", f"from={body.sender} is not a phone number")
    elif body.channel == "sms":
        receive_text(
            session,
            workspace.id,
            provider_id=uuid4().hex,
            sender=phone,
            body=body.body,
            sent_at=now,
        )
    else:
        _simulate_call(session, body, phone, now)


def _simulate_email(session: Session, body: SimulatedMessage, now: datetime) -> None:
    address = normalize_email(body.sender)
    if address is None:
        raise InvalidInputError("invalid_email", f"from={body.sender} is not an email address")
    email = IncomingEmail(
        message_id=make_msgid(domain="example.com"),
        sender_address=address,
        sender_name=body.name,
        subject=body.subject,
        body=body.body,
        files=_list_files(body),
    )
    receive_email(session, body.workspace_id, email, now)


def _simulate_social_message(session: Session, body: SimulatedMessage, now: datetime) -> None:
    message = SocialMessage(
        channel=Channel(body.channel),
        provider_id=uuid4().hex,
        scoped_id=body.sender,
        text=body.body,
        sent_at=now,
    )
    handle = body.sender if body.channel == "ig" else None
    profile = SocialProfile(id=body.sender, name=body.name, handle=handle)
    receive_social_message(session, body.workspace_id, message, profile, _list_files(body))


def _simulate_call(session: Session, body: SimulatedMessage, phone: str, now: datetime) -> None:
    is_voicemail = body.channel == "voicemail"
    report = CallReport(
        call_id=uuid4().hex,
        direction=MessageDirection.IN,
        phone=phone,
        started_at=now,
        duration_sec=body.duration_sec if is_voicemail else 0,
    )
    if is_voicemail:
        audio = synthesize_voicemail(body.duration_sec)
        record_voicemail(session, body.workspace_id, report, audio, now)
    else:
        record_call(session, body.workspace_id, report, now)


def _list_files(body: SimulatedMessage) -> list[ReceivedFile]:
    return [ReceivedFile("sunrise.png", draw_sample_image())] if body.has_image else []
