"""Expressions that keep the cost of a batch independent of the size of its table.

PostgreSQL plans a literal batch of 1,000 ids as a scan of any table of up to about 100,000 rows,
which makes a bulk start quadratic. It assumes that the result of a subquery is small.
"""

from collections.abc import Collection
from typing import TypeVar

from sqlalchemy import ARRAY, ColumnElement, any_, cast, literal, select
from sqlalchemy.orm import InstrumentedAttribute

IdT = TypeVar("IdT")


def match_batch_ids(
    primary_key: InstrumentedAttribute[IdT], ids: Collection[IdT]
) -> ColumnElement[bool]:
    """Match ids through the index of primary_key."""
    array_type = ARRAY(primary_key.type)
    id_array = select(literal(list(ids), array_type)).scalar_subquery()
    return primary_key == any_(cast(id_array, array_type))


def build_batch_limit(batch_size: int) -> ColumnElement[int]:
    """Return a LIMIT under which PostgreSQL reads an index in order and sorts no backlog."""
    return select(literal(batch_size)).scalar_subquery()
