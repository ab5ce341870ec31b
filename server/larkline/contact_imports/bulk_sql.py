"""SQL over thousands of values, sent as one parameter.

Rows are sent as JSON, which Pydantic encodes without a Python call per value.
"""

from collections.abc import Iterable, Sequence
from contextlib import AbstractContextManager
from typing import Any

import psycopg
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    TableValuedAlias,
    Text,
    any_,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from larkline.contact_imports.contact_values import ContactValues
from larkline.core.json_rows import build_json_table
from larkline.models.base import Base
from larkline.models.contacts import Contact

# With its schema, a dataclass is encoded three times as fast as by to_json.
CONTACTS_ADAPTER = TypeAdapter(list[ContactValues])


def open_pipeline(session: Session) -> AbstractContextManager[psycopg.Pipeline]:
    """Inside the context, a statement is sent without waiting. Leaving it waits for the results."""
    connection = session.connection().connection.driver_connection
    assert isinstance(connection, psycopg.Connection)
    return connection.pipeline()


def match_any_text(column: ColumnElement[Any], values: Iterable[str]) -> ColumnElement[bool]:
    """Compare with a constant array, which PostgreSQL hashes. No value has a line break.

    Statistics are stale during an import, so a subquery can be planned as a quadratic loop.
    """
    return column == any_(func.string_to_array(literal("\n".join(values), Text), "\n"))


def build_row_source(
    model: type[Base], column_names: Sequence[str], rows: Sequence[Any]
) -> TableValuedAlias:
    """Return rows as a table with the column types of model."""
    encoded_rows = (
        CONTACTS_ADAPTER.dump_json(list(rows), exclude_none=True)
        if model is Contact
        else to_json(rows)
    )
    return build_json_table(model.__tablename__, column_names, encoded_rows)


def build_bulk_insert(
    model: type[Base], column_names: Sequence[str], rows: Sequence[Any], **shared_values: object
) -> Insert:
    """Return an INSERT of rows. Each of shared_values is a constant or a SQL expression."""
    source = build_row_source(model, column_names, rows)
    shared_columns = [
        cast(value, model.__table__.columns[name].type).label(name)
        for name, value in shared_values.items()
    ]
    return insert(model).from_select(
        [*column_names, *shared_values], select(source, *shared_columns)
    )
