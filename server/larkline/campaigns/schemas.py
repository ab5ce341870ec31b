from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from larkline.contacts.summary import ContactSummary
from larkline.core.rich_text import UnsanitizedHtml
from larkline.core.schemas import ApiModel, BoundedInstant, Name, ShortText
from larkline.models.campaigns import CampaignStatus

CampaignChannel = Literal["email", "sms"]


class CampaignProblem(StrEnum):
    """What stops a campaign from starting. Each value is also an error code."""

    MESSAGE_INCOMPLETE = "message_incomplete"
    UNKNOWN_MERGE_FIELD = "unknown_merge_field"
    AUDIENCE_MISSING = "audience_missing"
    POSTAL_ADDRESS_MISSING = "postal_address_missing"
    SENDING_NUMBER_MISSING = "sending_number_missing"
    NO_RECIPIENTS = "no_recipients"


class RecipientOutcome(StrEnum):
    """Every recipient has exactly one of the first four."""

    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    SKIPPED = "skipped"
    CLICKED = "clicked"
    UNSUBSCRIBED = "unsubscribed"


class CampaignUpdate(ApiModel):
    name: Name
    segment_id: UUID | None = None
    is_for_all_contacts: bool = False
    subject: ShortText = ""
    # Rich text for an email, and plain text for a text message.
    body: UnsanitizedHtml = ""
    scheduled_at: BoundedInstant | None = None


class CampaignCreate(CampaignUpdate):
    id: UUID = Field(default_factory=uuid4)
    name: Name = "Untitled campaign"
    channel: CampaignChannel


class CampaignTestRequest(ApiModel):
    # For a text campaign. A test email goes to the signed-in user.
    phone: ShortText = ""


class CampaignCounts(ApiModel):
    pending_count: int
    sent_count: int
    failed_count: int
    skipped_count: int
    clicked_count: int
    unsubscribed_count: int
    # The part of failed_count that a retry sends again.
    retryable_count: int
    # The part of failed_count that may have arrived.
    unconfirmed_count: int


class CampaignFields(ApiModel):
    id: UUID
    workspace_id: UUID
    name: str
    channel: CampaignChannel
    status: CampaignStatus
    segment_id: UUID | None
    is_for_all_contacts: bool
    subject: str
    body: str
    start_error_code: str | None
    updated_at: datetime
    scheduled_at: datetime | None
    started_at: datetime | None


class CampaignResponse(CampaignFields, CampaignCounts):
    segment_name: str | None
    is_overdue: bool


class CampaignAudience(ApiModel):
    recipient_count: int
    opted_out_count: int
    no_address_count: int
    duplicate_address_count: int


class CampaignReview(ApiModel):
    problems: list[CampaignProblem]


class CampaignPreview(ApiModel):
    # Null when the audience has no recipient, so that merge fields show their fallbacks.
    recipient_name: str | None
    subject: str | None
    body: str
    html_body: str | None


class CampaignRecipientResponse(ApiModel):
    id: UUID
    contact: ContactSummary
    # The reason why the recipient was skipped or its message failed.
    error_code: str | None
