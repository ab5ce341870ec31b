from datetime import datetime

from sqlalchemy.orm import Session

from larkline.contacts.summary import ContactSummary
from larkline.core.settings import Settings
from larkline.inbox.replies import build_reply_subject, find_parent_email
from larkline.inbox.restrictions import find_send_restriction
from larkline.inbox.retrying import is_retryable
from larkline.inbox.schemas import (
    Assignee,
    ConversationDetail,
    ConversationListItem,
    ConversationResponse,
    MessageAttachment,
    MessageResponse,
)
from larkline.media.storage import build_signed_media_url
from larkline.models.auth import User
from larkline.models.messaging import Channel, Conversation, Message
from larkline.models.workspaces import Membership, Workspace

PREVIEW_LENGTH = 140


def build_assignee(membership: Membership) -> Assignee:
    return Assignee(id=membership.id, name=_get_user_name(membership.user))


def build_message_response(settings: Settings, message: Message, now: datetime) -> MessageResponse:
    # URLs that stay the same for an hour let the app cache images between refetches.
    signed_at = now.replace(minute=0, second=0, microsecond=0)
    attachments = [
        MessageAttachment(
            id=media.id,
            url=build_signed_media_url(settings, media.id, signed_at),
            file_name=media.file_name,
            content_type=media.content_type,
            width=media.width,
            height=media.height,
        )
        for media in message.attachments
    ]
    return MessageResponse(
        id=message.id,
        conversation_id=message.conversation_id,
        channel=message.channel,
        direction=message.direction,
        status=message.status,
        error_code=message.error_code,
        is_retryable=is_retryable(message),
        subject=message.subject,
        body=message.body,
        author_name=_get_user_name(message.author) if message.author else None,
        duration_sec=message.duration_sec,
        attachments=attachments,
        media_url=attachments[0].url if attachments else None,
        provider_id=message.provider_id,
        sent_at=message.sent_at,
    )


def build_list_item(
    settings: Settings, conversation: Conversation, last_message: Message | None, now: datetime
) -> ConversationListItem:
    preview = None
    if last_message is not None:
        preview = build_message_response(settings, last_message, now)
        preview.body = " ".join(preview.body.split())[:PREVIEW_LENGTH]
    return ConversationListItem(
        **dict(_build_conversation_response(conversation)), last_message=preview
    )


def build_conversation_detail(
    session: Session, workspace: Workspace, conversation: Conversation, now: datetime
) -> ConversationDetail:
    reply_subject = None
    if conversation.channel == Channel.EMAIL:
        reply_subject = build_reply_subject(workspace, find_parent_email(session, conversation))
    return ConversationDetail(
        **dict(_build_conversation_response(conversation)),
        send_restriction=find_send_restriction(session, workspace, conversation, now),
        reply_subject=reply_subject,
    )


def _build_conversation_response(conversation: Conversation) -> ConversationResponse:
    return ConversationResponse(
        id=conversation.id,
        workspace_id=conversation.workspace_id,
        contact_id=conversation.contact_id,
        contact=ContactSummary.model_validate(conversation.contact),
        channel=conversation.channel,
        last_at=conversation.last_at,
        unread=conversation.unread_count,
        is_done=conversation.is_done,
        assignee=build_assignee(conversation.assignee) if conversation.assignee else None,
    )


def _get_user_name(user: User) -> str:
    return user.display_name or user.email
