from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from larkline.core.schemas import ApiModel, Name
from larkline.segments.rules import RuleMatch, RuleSet, SegmentRule


class SegmentUpdate(RuleSet):
    name: Name


class SegmentCreate(SegmentUpdate):
    id: UUID = Field(default_factory=uuid4)
    name: Name = "Untitled segment"


class SegmentResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    name: str
    match: RuleMatch
    rules: list[SegmentRule]
    created_at: datetime
