"""The wording of a marketing email or text, and its rendering for one contact."""

import html
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from larkline.branding.brand import build_brand
from larkline.core.merge_fields import list_unknown_merge_fields, substitute_merge_fields
from larkline.core.rich_text import RichText, convert_to_plain_text
from larkline.core.schemas import ApiModel, Name
from larkline.core.settings import Settings
from larkline.core.templates import render_email
from larkline.inbox.restrictions import MAX_BODY_LENGTHS
from larkline.models.campaigns import Campaign
from larkline.models.contacts import Contact
from larkline.models.messaging import Channel
from larkline.models.workspaces import Workspace


class MergeField(StrEnum):
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    EMAIL = "email"
    BUSINESS = "business"


def has_unknown_merge_field(text: str) -> bool:
    return bool(list_unknown_merge_fields(text, set(MergeField)))


def _validate_wording(text: str) -> str:
    if not text:
        raise PydanticCustomError("string_too_short", "text is empty")
    if has_unknown_merge_field(text):
        raise PydanticCustomError("unknown_merge_field", "text has an unknown merge field")
    return text


TextBody = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_BODY_LENGTHS[Channel.SMS])
]


class EmailContent(ApiModel):
    subject: Annotated[Name, AfterValidator(_validate_wording)]
    body: Annotated[RichText, AfterValidator(_validate_wording)]


class TextMessageContent(ApiModel):
    body: Annotated[TextBody, AfterValidator(_validate_wording)]


@dataclass(frozen=True)
class MessageParts:
    """The columns of Message that hold its content."""

    channel: Channel
    body: str
    subject: str | None = None
    html_body: str | None = None


def build_message_parts(
    settings: Settings, workspace: Workspace, content: EmailContent | TextMessageContent
) -> MessageParts:
    """Return the parts that every recipient shares, with their merge fields in place."""
    if isinstance(content, TextMessageContent):
        return MessageParts(Channel.SMS, content.body)
    return _build_email_parts(settings, workspace, content.subject, content.body)


def build_campaign_parts(settings: Settings, campaign: Campaign) -> MessageParts:
    """As build_message_parts, for a campaign, whose wording may be an unfinished draft."""
    if campaign.channel == Channel.SMS:
        return MessageParts(Channel.SMS, campaign.body)
    return _build_email_parts(settings, campaign.workspace, campaign.subject, campaign.body)


def _build_email_parts(
    settings: Settings, workspace: Workspace, subject: str, sanitized_html: str
) -> MessageParts:
    html_body = render_email_layout(settings, workspace, sanitized_html)
    return MessageParts(Channel.EMAIL, convert_to_plain_text(sanitized_html), subject, html_body)


def render_email_layout(settings: Settings, workspace: Workspace, sanitized_html: str) -> str:
    brand = build_brand(settings, workspace)
    return render_email("campaigns/email.html", brand=brand, sanitized_html=sanitized_html)


def get_merge_values(workspace: Workspace, contact: Contact | None) -> dict[str, str | None]:
    return {
        MergeField.FIRST_NAME: contact.first_name if contact else None,
        MergeField.LAST_NAME: contact.last_name if contact else None,
        MergeField.EMAIL: contact.email if contact else None,
        MergeField.BUSINESS: workspace.name,
    }


def personalize_message(parts: MessageParts, values: Mapping[str, str | None]) -> MessageParts:
    escaped_values = {name: html.escape(value or "") for name, value in values.items()}
    return MessageParts(
        parts.channel,
        substitute_merge_fields(parts.body, values),
        parts.subject and " ".join(substitute_merge_fields(parts.subject, values).split()),
        parts.html_body and substitute_merge_fields(parts.html_body, escaped_values),
    )
