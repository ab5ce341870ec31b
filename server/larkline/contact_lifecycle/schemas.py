from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import computed_field, model_validator

from larkline.contact_lifecycle.restoration import RETENTION_PERIOD
from larkline.contacts.filters import ContactSelection
from larkline.contacts.summary import ContactSummary
from larkline.core.schemas import ApiModel, BoundedInstant


class ContactDeletionCreate(ApiModel):
    selection: ContactSelection
    refund: bool = False


class ContactDeletionPreview(ApiModel):
    contact_count: int
    appointment_count: int
    automation_run_count: int
    refundable_minor: int


class ContactDeletionResponse(ApiModel):
    count: int
    deleted_at: datetime


class ContactRestorationCreate(ApiModel):
    """deletedAt names one deletion to undo. Null restores every deleted contact."""

    deleted_at: BoundedInstant | None


class DeletedContactResponse(ContactSummary):
    deleted_at: datetime

    @computed_field
    def purge_at(self) -> datetime:
        return self.deleted_at + RETENTION_PERIOD


class ContactMerge(ApiModel):
    """The target is kept, and the source is merged into it."""

    source_id: UUID
    target_id: UUID

    @model_validator(mode="after")
    def require_distinct_ids(self) -> Self:
        if self.source_id == self.target_id:
            raise ValueError("sourceId and targetId must differ")
        return self
