import base64
from collections.abc import Callable, Sequence
from functools import cache
from typing import Any, Generic, TypeVar

import pydantic_core
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from larkline.core.errors import InvalidInputError
from larkline.core.schemas import ApiModel

PAGE_SIZE = 50

ItemT = TypeVar("ItemT")
SortKey = InstrumentedAttribute[Any] | ColumnElement[Any]

_get_type_adapter: Callable[[type], TypeAdapter[object]] = cache(TypeAdapter)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    session: Session,
    statement: Select[ItemT],
    sort_keys: Sequence[SortKey],
    cursor: str | None,
    *,
    descending: bool = False,
    page_size: int = PAGE_SIZE,
) -> tuple[list[ItemT], str | None]:
    """Return the rows of statement that follow cursor, and the cursor of the next page.

    sort_keys must be non-null and unique in combination.
    """
    page_statement = select_page(statement, sort_keys, cursor, descending, page_size)
    rows = session.execute(page_statement.add_columns(*sort_keys)).all()
    next_cursor = _encode_cursor(rows[page_size - 1][1:]) if len(rows) > page_size else None
    return [row[0] for row in rows[:page_size]], next_cursor


def select_page(
    statement: Select[ItemT],
    sort_keys: Sequence[SortKey],
    cursor: str | None,
    descending: bool,
    page_size: int,
) -> Select[ItemT]:
    """Limit statement to the page after cursor, plus one row that shows whether another follows."""
    if cursor is not None:
        key, boundary = tuple_(*sort_keys), _decode_cursor(cursor, sort_keys)
        statement = statement.where(key < boundary if descending else key > boundary)
    order = [key.desc() if descending else key.asc() for key in sort_keys]
    return statement.order_by(*order).limit(page_size + 1)


def _encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(pydantic_core.to_json(values)).decode()


def _decode_cursor(cursor: str, sort_keys: Sequence[SortKey]) -> tuple[object, ...]:
    try:
        values = pydantic_core.from_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            _get_type_adapter(key.type.python_type).validate_python(value)
            for key, value in zip(sort_keys, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidInputError("invalid_cursor", "cursor was not issued by this list") from error
