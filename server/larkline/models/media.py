from datetime import datetime

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from larkline.models.base import WorkspaceRecord


class Media(WorkspaceRecord):
    __tablename__ = "media"
    __table_args__ = (Index(None, "workspace_id"),)

    file_name: Mapped[str]
    content_type: Mapped[str]
    byte_count: Mapped[int] = mapped_column(BigInteger)
    width: Mapped[int | None]
    height: Mapped[int | None]
    # A private file is served only through a signed URL that expires.
    is_private: Mapped[bool]
    created_at: Mapped[datetime]
