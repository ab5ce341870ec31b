"""SQL that takes any number of ids as one parameter. `in_` is limited to 65,535 parameters."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, literal


def build_id_array(ids: Iterable[UUID]) -> ColumnElement[Sequence[UUID]]:
    return literal(list(ids), ARRAY(Uuid))


def match_ids(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    return column == any_(build_id_array(ids))
