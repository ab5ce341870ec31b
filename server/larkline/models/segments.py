from datetime import datetime
from typing import Any

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord


class Segment(WorkspaceRecord):
    __tablename__ = "segments"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)
    invalidation_topic = Topic.CONTACTS

    name: Mapped[str]
    # The output of segments.storage.dump_rule_set.
    rule_set: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
