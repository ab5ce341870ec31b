"""Merges the reports of one call, from the PBX and from each device, into one Message."""

import io
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.calls.schemas import CallReport
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.core.locks import acquire_advisory_lock
from larkline.media.uploads import store_media
from larkline.messaging.recording import get_or_create_phone_contact, record_message
from larkline.models.contacts import Contact
from larkline.models.messaging import (
    Channel,
    Conversation,
    Message,
    MessageDirection,
    MessageStatus,
)
from larkline.workspaces.scoping import get_workspace_record


def get_or_create_caller(
    session: Session, workspace_id: UUID, phone: str, now: datetime
) -> Contact:
    _lock_calls(session, workspace_id)
    return get_or_create_phone_contact(session, workspace_id, phone, now, source="Phone call")


def record_call(session: Session, workspace_id: UUID, report: CallReport, now: datetime) -> Message:
    """Keep the longest duration_sec reported for call_id, unless the call has a voicemail."""
    call = _get_or_create_call(session, workspace_id, report, now)
    if call.attachments or report.duration_sec <= (call.duration_sec or 0):
        return call
    if _is_missed(call):
        conversation = _lock_conversation(session, call)
        conversation.unread_count = max(conversation.unread_count - 1, 0)
    call.duration_sec = report.duration_sec
    invalidate_topics(session, workspace_id, Topic.TIMELINE)
    return call


def record_voicemail(
    session: Session, workspace_id: UUID, report: CallReport, audio: bytes, now: datetime
) -> None:
    """Attach audio to the call, once. report.duration_sec is the length of audio."""
    unanswered_report = report.model_copy(update={"duration_sec": 0})
    call = _get_or_create_call(session, workspace_id, unanswered_report, now)
    if call.attachments:
        return
    conversation = _lock_conversation(session, call)
    is_counted_as_unread = _is_missed(call) and conversation.unread_count > 0
    if not is_counted_as_unread:
        conversation.unread_count += 1
    conversation.is_done = False
    source = io.BytesIO(audio)
    call.attachments = [
        store_media(session, workspace_id, source, now, file_name="voicemail", is_private=True)
    ]
    call.duration_sec = report.duration_sec
    invalidate_topics(session, workspace_id, Topic.TIMELINE)


def _get_or_create_call(
    session: Session, workspace_id: UUID, report: CallReport, now: datetime
) -> Message:
    _lock_calls(session, workspace_id)
    call = session.scalar(
        select(Message).filter_by(
            workspace_id=workspace_id, channel=Channel.CALL, provider_id=report.call_id
        )
    )
    if call is not None:
        return call
    if report.contact_id is None:
        contact = get_or_create_caller(session, workspace_id, report.phone, now)
    else:
        contact = get_workspace_record(session, Contact, workspace_id, report.contact_id)
    is_inbound = report.direction == MessageDirection.IN
    call = Message(
        channel=Channel.CALL,
        direction=report.direction,
        status=MessageStatus.RECEIVED if is_inbound else MessageStatus.DELIVERED,
        address=report.phone,
        body="",
        provider_id=report.call_id,
        duration_sec=report.duration_sec,
        sent_at=min(report.started_at, now),
    )
    return record_message(session, contact, call, is_unread=_is_missed(call))


def _is_missed(call: Message) -> bool:
    return call.direction == MessageDirection.IN and not call.duration_sec


def _lock_calls(session: Session, workspace_id: UUID) -> None:
    """Every device of the workspace rings, so reports of one call arrive at the same time."""
    acquire_advisory_lock(session, f"calls:{workspace_id}")


def _lock_conversation(session: Session, call: Message) -> Conversation:
    return session.get_one(Conversation, call.conversation_id, with_for_update=True)
