"""Booking types and packages are archived instead of deleted, because bookings refer to them."""

from datetime import datetime

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped

from larkline.core.schemas import ApiModel


class ArchiveUpdate(ApiModel):
    is_archived: bool

    def get_archived_at(self, now: datetime) -> datetime | None:
        return now if self.is_archived else None


def build_archive_filter(
    archived_at: Mapped[datetime | None], is_archived: bool
) -> ColumnElement[bool]:
    return archived_at.is_not(None) if is_archived else archived_at.is_(None)
