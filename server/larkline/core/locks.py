from sqlalchemy import func, select
from sqlalchemy.orm import Session


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Block until this transaction holds the lock called name. Commit or rollback releases it."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
