from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.domains.verification import verify_domain
from larkline.models.domains import Domain
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

LEASE_DURATION = timedelta(minutes=5)


def verify_due_domains(runtime: Runtime) -> None:
    """Claim and commit before each lookup, so that no lock is held during a DNS call."""
    while True:
        now = runtime.providers.clock.get_time()
        with runtime.session_factory.begin() as session:
            domain_id = _claim_due_domain(session, now)
        if domain_id is None:
            return
        with runtime.session_factory.begin() as session:
            if domain := session.get(Domain, domain_id):
                verify_domain(session, runtime, domain, now)


def _claim_due_domain(session: Session, now: datetime) -> UUID | None:
    domain = session.scalar(
        select(Domain)
        .where(Domain.next_check_at <= now)
        .order_by(Domain.next_check_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if domain is None:
        return None
    domain.next_check_at = now + LEASE_DURATION
    return domain.id


PERIODIC_JOBS = [PeriodicJob(verify_due_domains, interval_seconds=60)]
