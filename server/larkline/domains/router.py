from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from larkline.core.errors import ConflictError, InvalidInputError, NotFoundError
from larkline.core.invalidation import Topic
from larkline.core.locks import acquire_advisory_lock
from larkline.core.pagination import Page, fetch_page
from larkline.core.settings import Settings
from larkline.domains.dns_records import build_ownership_record, build_routing_record
from larkline.domains.hostnames import parse_custom_hostname
from larkline.domains.schemas import DomainCreate, DomainResponse, DomainSummary
from larkline.domains.verification import (
    CHECK_INTERVAL_BY_STATUS,
    find_verified_domain,
    verify_domain,
)
from larkline.models.domains import Domain, DomainStatus
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import enforce_rate_limit
from larkline.workspaces.dependencies import CurrentWorkspace, OwnedWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

CHECK_RATE = "30 per minute"

router = APIRouter(tags=[Topic.FUNNELS])


def serialize_domain(settings: Settings, domain: Domain) -> DomainResponse:
    records = [build_routing_record(settings, domain), build_ownership_record(settings, domain)]
    return DomainResponse(**dict(DomainSummary.model_validate(domain)), dns_records=records)


@router.get("/domains")
def list_domains(
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    cursor: str | None = None,
) -> Page[DomainResponse]:
    domains, next_cursor = fetch_page(
        session, select(Domain).filter_by(workspace_id=workspace.id), [Domain.hostname], cursor
    )
    items = [serialize_domain(runtime.settings, domain) for domain in domains]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/domains", status_code=201)
def create_domain(
    body: DomainCreate,
    workspace: OwnedWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> DomainResponse:
    hostname = parse_custom_hostname(runtime.settings, body.hostname)
    if hostname is None:
        message = "hostname is not a domain name, or is the server's own"
        raise InvalidInputError("invalid_hostname", message, {"hostname": "invalid_hostname"})
    acquire_advisory_lock(session, f"domain:{hostname}")
    if domain := find_repeated_create(session, Domain, workspace.id, body.id):
        return serialize_domain(runtime.settings, domain)
    if session.scalar(select(Domain.id).filter_by(workspace_id=workspace.id, hostname=hostname)):
        message = f"hostname={hostname} is already in the workspace"
        raise ConflictError("domain_exists", message, {"hostname": "domain_exists"})
    domain = Domain(
        id=body.id,
        workspace_id=workspace.id,
        hostname=hostname,
        created_at=now,
        next_check_at=now + CHECK_INTERVAL_BY_STATUS[DomainStatus.PENDING],
    )
    session.add(domain)
    session.flush()
    return serialize_domain(runtime.settings, domain)


@router.post("/domains/{domain_id}/check")
def check_domain(
    domain_id: UUID,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> DomainResponse:
    domain = get_workspace_record(session, Domain, workspace.id, domain_id)
    enforce_rate_limit(runtime, CHECK_RATE, "domain_check", str(workspace.id))
    verify_domain(session, runtime, domain, now)
    return serialize_domain(runtime.settings, domain)


@router.get("/public/domains/ask", include_in_schema=False)
def authorize_certificate(
    hostname: Annotated[str, Query(alias="domain", max_length=253)], session: DatabaseSession
) -> None:
    """Answer 200 if the TLS proxy may request a certificate for hostname."""
    if find_verified_domain(session, hostname.lower()) is None:
        raise NotFoundError(f"hostname={hostname} is not verified")
