from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from larkline.core.schemas import ApiModel
from larkline.domains.dns_records import DnsRecord
from larkline.models.domains import DomainFailureReason, DomainStatus


class DomainCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    hostname: str = Field(max_length=2000, description="A hostname, or a URL that contains it.")


class DomainSummary(ApiModel):
    id: UUID
    workspace_id: UUID
    hostname: str
    status: DomainStatus
    failure_reason: DomainFailureReason | None
    checked_at: datetime | None


class DomainResponse(DomainSummary):
    dns_records: list[DnsRecord]
