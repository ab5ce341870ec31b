from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.base import Base, WorkspaceRecord
from larkline.models.contacts import Contact
from larkline.models.messaging import Channel, Message
from larkline.models.segments import Segment
from larkline.models.workspaces import Workspace


class CampaignStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    SENDING = "sending"
    SENT = "sent"
    CANCELLED = "cancelled"


class SkipReason(StrEnum):
    OPTED_OUT = "opted_out"
    NO_ADDRESS = "no_address"
    DUPLICATE_ADDRESS = "duplicate_address"
    RECIPIENT_DELETED = "recipient_deleted"
    CAMPAIGN_CANCELLED = "campaign_cancelled"


class Campaign(WorkspaceRecord):
    __tablename__ = "campaigns"
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "scheduled_at", postgresql_where=text("status = 'scheduled'")),
        Index(None, "started_at", postgresql_where=text("finished_at IS NULL")),
    )
    invalidation_topic = Topic.CAMPAIGNS

    name: Mapped[str]
    channel: Mapped[Channel]
    status: Mapped[CampaignStatus] = mapped_column(default=CampaignStatus.DRAFT)
    segment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("segments.id", ondelete="SET NULL"), index=True
    )
    # Separate from a null segment_id, so that deleting a segment never widens an audience.
    is_for_all_contacts: Mapped[bool] = mapped_column(default=False)
    subject: Mapped[str] = mapped_column(default="")
    # Sanitized rich text for an email, and plain text for a text message.
    body: Mapped[str] = mapped_column(default="")
    # The only destinations of click tracking. They are set when the campaign starts.
    link_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # The reason why a scheduled campaign returned to draft instead of starting.
    start_error_code: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    scheduled_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    # Null while a recipient has no outcome, which can outlast a cancellation.
    finished_at: Mapped[datetime | None]

    workspace: Mapped[Workspace] = relationship()
    segment: Mapped[Segment | None] = relationship()

    @property
    def has_audience(self) -> bool:
        return self.is_for_all_contacts or self.segment_id is not None


class CampaignRecipient(Base):
    """A contact in the audience of a started campaign. It gets a message or a skip_reason."""

    __tablename__ = "campaign_recipients"
    __table_args__ = (
        Index(
            "ix_campaign_recipients_unprocessed",
            "campaign_id",
            "contact_id",
            postgresql_where=text("message_id IS NULL AND skip_reason IS NULL"),
        ),
        Index(None, "message_id", unique=True, postgresql_where=text("message_id IS NOT NULL")),
        *(
            Index(
                f"ix_campaign_recipients_{column_name}",
                "campaign_id",
                "contact_id",
                postgresql_where=text(f"{column_name} IS NOT NULL"),
            )
            for column_name in ("skip_reason", "clicked_at", "unsubscribed_at")
        ),
    )

    campaign_id: Mapped[UUID] = mapped_column(
        ForeignKey("campaigns.id", ondelete="CASCADE"), primary_key=True
    )
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))
    skip_reason: Mapped[SkipReason | None]
    clicked_at: Mapped[datetime | None]
    unsubscribed_at: Mapped[datetime | None]

    contact: Mapped[Contact] = relationship()
    message: Mapped[Message | None] = relationship()
