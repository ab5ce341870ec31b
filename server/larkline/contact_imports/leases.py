"""A worker holds a lease on an import while it works, so that a killed worker is replaced."""

from datetime import timedelta

from sqlalchemy import ColumnElement, or_, select

from larkline.models.contact_imports import ContactImport
from larkline.runtime.context import Runtime

LEASE_DURATION = timedelta(seconds=45)


def claim_import(runtime: Runtime, *conditions: ColumnElement[bool]) -> ContactImport | None:
    """Lease the oldest import that meets conditions, and return it detached from its session."""
    now = runtime.providers.clock.get_time()
    is_unleased = or_(
        ContactImport.lease_expires_at.is_(None), ContactImport.lease_expires_at <= now
    )
    with runtime.session_factory.begin() as session:
        contact_import = session.scalar(
            select(ContactImport)
            .where(is_unleased, *conditions)
            .order_by(ContactImport.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if contact_import is not None:
            contact_import.attempt_count += 1
            contact_import.lease_expires_at = now + LEASE_DURATION
        return contact_import


def reset_lease(contact_import: ContactImport) -> None:
    contact_import.attempt_count = 0
    contact_import.lease_expires_at = None
