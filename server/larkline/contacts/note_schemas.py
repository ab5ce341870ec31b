from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from larkline.core.schemas import ApiModel, BoundedInstant, LongText


class NoteUpdate(ApiModel):
    body: LongText = Field(min_length=1)


class NoteCreate(NoteUpdate):
    id: UUID = Field(default_factory=uuid4)
    created_at: BoundedInstant | None = None


class NoteResponse(ApiModel):
    id: UUID
    contact_id: UUID
    body: str
    author_name: str | None
    created_at: datetime
    edited_at: datetime | None
