from sqlalchemy import delete, func, insert, select, tuple_

from larkline.models.row_counts import RowCountDelta
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

KEY_COLUMNS = [RowCountDelta.table_name, RowCountDelta.owner_id, RowCountDelta.labels]


def compact_row_counts(runtime: Runtime) -> None:
    """Replace the deltas of each count that has several with their sum."""
    repeated_keys = select(*KEY_COLUMNS).group_by(*KEY_COLUMNS).having(func.count() > 1)
    deleted_rows = (
        delete(RowCountDelta)
        .where(tuple_(*KEY_COLUMNS).in_(repeated_keys))
        .returning(*KEY_COLUMNS, RowCountDelta.delta)
        .cte()
    )
    *keys, delta = deleted_rows.columns
    sums = select(*keys, func.sum(delta)).group_by(*keys).having(func.sum(delta) != 0)
    with runtime.session_factory.begin() as session:
        session.execute(
            insert(RowCountDelta).from_select([*KEY_COLUMNS, RowCountDelta.delta], sums)
        )


PERIODIC_JOBS = [PeriodicJob(compact_row_counts, interval_seconds=60)]
