from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord


class DomainStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    FAILED = "failed"


class DomainFailureReason(StrEnum):
    TXT_MISSING = "txt_missing"
    TXT_MISMATCH = "txt_mismatch"
    CNAME_MISSING = "cname_missing"
    CNAME_MISMATCH = "cname_mismatch"
    HOSTNAME_TAKEN = "hostname_taken"
    DNS_UNAVAILABLE = "dns_unavailable"


class Domain(WorkspaceRecord):
    __tablename__ = "domains"
    __table_args__ = (
        UniqueConstraint("workspace_id", "hostname"),
        Index(None, "hostname", unique=True, postgresql_where=text("status = 'verified'")),
    )
    invalidation_topic = Topic.FUNNELS

    # Lower-case ASCII: an internationalized name is stored in its IDNA form.
    hostname: Mapped[str]
    status: Mapped[DomainStatus] = mapped_column(default=DomainStatus.PENDING)
    # The result of the last check. A verified domain can have DNS_UNAVAILABLE.
    failure_reason: Mapped[DomainFailureReason | None]
    created_at: Mapped[datetime]
    checked_at: Mapped[datetime | None]
    next_check_at: Mapped[datetime] = mapped_column(index=True)
