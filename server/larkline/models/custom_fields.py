from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord


class CustomFieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    CHOICE = "choice"


class CustomField(WorkspaceRecord):
    __tablename__ = "custom_fields"
    __table_args__ = (
        Index("uq_custom_fields_name", "workspace_id", text("lower(name)"), unique=True),
    )
    invalidation_topic = Topic.CONTACTS

    name: Mapped[str]
    type: Mapped[CustomFieldType]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime]
