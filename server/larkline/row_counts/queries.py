"""Reads the counts in RowCountDelta, at a cost that does not depend on the counted rows."""

from collections import Counter
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from larkline.models.base import Base
from larkline.models.row_counts import RowCountDelta

ROW_COUNT = func.sum(RowCountDelta.delta).label("row_count")


def select_row_counts(
    model: type[Base], owner_ids: Collection[UUID], *label_names: str
) -> Select[*tuple[Any, ...]]:
    """Select owner_id, each of label_names, and row_count, for each count above zero."""
    labels = [RowCountDelta.labels[name].label(name) for name in label_names]
    return (
        select(RowCountDelta.owner_id, *labels, ROW_COUNT)
        .where(
            RowCountDelta.table_name == model.__tablename__, RowCountDelta.owner_id.in_(owner_ids)
        )
        .group_by(RowCountDelta.owner_id, *labels)
        .having(ROW_COUNT > 0)
    )


def load_row_counts(
    session: Session, model: type[Base], owner_ids: Collection[UUID]
) -> Counter[UUID]:
    rows = session.execute(select_row_counts(model, owner_ids))
    return Counter({row.owner_id: row.row_count for row in rows})
