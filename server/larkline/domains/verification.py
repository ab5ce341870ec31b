from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.locks import acquire_advisory_lock
from larkline.domains.dns_records import DnsRecord, build_ownership_record, build_routing_record
from larkline.models.domains import Domain, DomainFailureReason, DomainStatus
from larkline.providers.dns import DnsResolver, DnsUnavailableError
from larkline.runtime.context import Runtime

# A new domain stays pending for this long while its records are missing.
PROPAGATION_PERIOD = timedelta(hours=48)
MISSING_RECORD_REASONS = {DomainFailureReason.TXT_MISSING, DomainFailureReason.CNAME_MISSING}
CHECK_INTERVAL_BY_STATUS = {
    DomainStatus.PENDING: timedelta(minutes=5),
    DomainStatus.FAILED: timedelta(hours=1),
    DomainStatus.VERIFIED: timedelta(hours=12),
}


def verify_domain(session: Session, runtime: Runtime, domain: Domain, now: datetime) -> None:
    """Look up the DNS records of domain and store the result. The caller must hold no lock."""
    reason = _find_dns_failure(runtime, domain)
    acquire_advisory_lock(session, f"domain:{domain.hostname}")
    if reason is None and find_verified_domain(session, domain.hostname) not in (None, domain):
        reason = DomainFailureReason.HOSTNAME_TAKEN
    domain.status = _choose_status(domain, reason, now)
    domain.failure_reason = reason
    domain.checked_at = now
    domain.next_check_at = now + CHECK_INTERVAL_BY_STATUS[domain.status]


def find_verified_domain(session: Session, hostname: str) -> Domain | None:
    return session.scalar(
        select(Domain).where(Domain.hostname == hostname, Domain.status == DomainStatus.VERIFIED)
    )


def _choose_status(
    domain: Domain, reason: DomainFailureReason | None, now: datetime
) -> DomainStatus:
    if reason is None:
        return DomainStatus.VERIFIED
    if reason == DomainFailureReason.DNS_UNAVAILABLE:
        return domain.status
    is_propagating = (
        domain.status != DomainStatus.VERIFIED
        and reason in MISSING_RECORD_REASONS
        and now < domain.created_at + PROPAGATION_PERIOD
    )
    return DomainStatus.PENDING if is_propagating else DomainStatus.FAILED


def _find_dns_failure(runtime: Runtime, domain: Domain) -> DomainFailureReason | None:
    resolver = runtime.providers.dns_resolver
    ownership_record = build_ownership_record(runtime.settings, domain)
    routing_record = build_routing_record(runtime.settings, domain)
    try:
        return _check_ownership(resolver, ownership_record) or _check_routing(
            resolver, routing_record
        )
    except DnsUnavailableError:
        return DomainFailureReason.DNS_UNAVAILABLE


def _check_ownership(resolver: DnsResolver, expected: DnsRecord) -> DomainFailureReason | None:
    values = resolver.resolve_records(expected.name, "TXT")
    if not values:
        return DomainFailureReason.TXT_MISSING
    return None if expected.value in values else DomainFailureReason.TXT_MISMATCH


def _check_routing(resolver: DnsResolver, expected: DnsRecord) -> DomainFailureReason | None:
    targets = resolver.resolve_records(expected.name, "CNAME")
    if expected.value in targets:
        return None
    # An apex cannot have a CNAME. Its ALIAS record is answered with the target's addresses.
    addresses = set(resolver.resolve_records(expected.name, "A"))
    if addresses and addresses <= set(resolver.resolve_records(expected.value, "A")):
        return None
    if targets or addresses:
        return DomainFailureReason.CNAME_MISMATCH
    return DomainFailureReason.CNAME_MISSING
