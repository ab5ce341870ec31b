from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, func, select

# A worker needs a higher concurrency than this, so that other jobs run during a campaign.
MARKETING_SLOT_COUNT = 2


@contextmanager
def try_acquire_marketing_slot(engine: Engine) -> Iterator[bool]:
    """Yield whether the caller may send marketing messages.

    Nothing waits for a slot, and PostgreSQL releases the slot of a killed worker.
    """
    with engine.begin() as connection:
        keys = (
            func.hashtextextended(f"marketing_slot:{index}", 0)
            for index in range(MARKETING_SLOT_COUNT)
        )
        yield any(connection.scalar(select(func.pg_try_advisory_xact_lock(key))) for key in keys)
