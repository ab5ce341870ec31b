"""Adds hostile text to every stored value that a user can write freely."""

import re

from sqlalchemy import ARRAY, Text, bindparam, select, true, update
from sqlalchemy.dialects.postgresql import JSONB

from larkline.core.rich_text import sanitize_rich_text
from larkline.models.auth import User
from tests.api_contract.workspace_rows import build_workspace_conditions

FORMULA = "=1+1 "
MARKUP = "<x-injected>"
TEMPLATE_SYNTAX, TEMPLATE_RESULT = "{{271828*3}}px", "815484px"
LINE_BREAK = "\r\nX-INJECTED:1"

# Seeded free text has a space or is a capitalized word. A code, an address or a URL is neither.
FREE_TEXT_PATTERN = re.compile(r".* |[A-Z][^\W\d_A-Z]+[.?!]?$")


def inject_text(connection, workspace_id):
    conditions = build_workspace_conditions(workspace_id) | {User.__table__: true()}
    for table, condition in conditions.items():
        rows = connection.execute(select(table).where(condition)).mappings().all()
        for column in table.c:
            if isinstance(column.type, Text | JSONB | ARRAY) and not column.primary_key:
                _inject_into_column(connection, column, rows)


def _inject_into_column(connection, column, rows):
    keys = {f"key_{key.name}": key for key in column.table.primary_key}
    changes = [
        {column.name: value} | {name: row[key] for name, key in keys.items()}
        for row in rows
        if (value := _inject_into_value(row[column])) != row[column]
    ]
    if changes:
        conditions = [key == bindparam(name) for name, key in keys.items()]
        connection.execute(update(column.table).where(*conditions), changes)


def _inject_into_value(value):
    match value:
        case dict():
            return {key: _inject_into_value(item) for key, item in value.items()}
        case list():
            return [_inject_into_value(item) for item in value]
        case str() if value.startswith("<") and "</" in value:
            # Rich text, which the API stores only in this form.
            return sanitize_rich_text(value + MARKUP + TEMPLATE_SYNTAX + LINE_BREAK)
        case str() if FREE_TEXT_PATTERN.match(value):
            return FORMULA + value + MARKUP + TEMPLATE_SYNTAX + LINE_BREAK
    return value
