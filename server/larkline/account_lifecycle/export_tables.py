"""Derives the exported rows and columns from the metadata, so that a new table is included."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Table, select

from larkline.models.auth import User
from larkline.models.base import Base
from larkline.models.workspaces import Membership, Workspace

SECRET_COLUMN_NAME = re.compile(r"hash|encrypted|credential|password|secret|token")
# A checkout URL can hold the gateway's client secret, and a return URL holds a signed token.
OMITTED_COLUMN_NAMES = {
    "workspace_id",
    "search_text",
    "is_contact_live",
    "checkout_url",
    "return_url",
}
OMITTED_TABLE_NAMES = {"workspace_exports", "pending_social_messages"}


def build_export_queries(workspace_id: UUID) -> dict[str, Executable]:
    """Return a query by table name, for each table that holds data of the workspace."""
    queries: dict[str, Executable] = {
        User.__tablename__: select(User.id, User.email, User.display_name)
        .join(Membership)
        .where(Membership.workspace_id == workspace_id, Membership.accepted_at.is_not(None))
    }
    for table in Base.metadata.tables.values():
        condition = _match_workspace(table, workspace_id)
        if condition is not None and _is_exported_table(table):
            columns = [column for column in table.columns if _is_exported_column(column.name)]
            queries[table.name] = select(*columns).where(condition)
    return queries


def _is_exported_table(table: Table) -> bool:
    has_secret_key = any(SECRET_COLUMN_NAME.search(column.name) for column in table.primary_key)
    return not has_secret_key and table.name not in OMITTED_TABLE_NAMES


def _is_exported_column(name: str) -> bool:
    return not SECRET_COLUMN_NAME.search(name) and name not in OMITTED_COLUMN_NAMES


def _match_workspace(table: Table, workspace_id: UUID) -> ColumnElement[bool] | None:
    """Match the workspace's rows, directly or through a parent. None if table has no tenant."""
    if table.name == Workspace.__tablename__:
        return table.c.id == workspace_id
    if "workspace_id" in table.c:
        return table.c.workspace_id == workspace_id
    for foreign_key in table.foreign_keys:
        if foreign_key.parent.nullable:
            continue
        parent_condition = _match_workspace(foreign_key.column.table, workspace_id)
        if parent_condition is not None:
            return foreign_key.parent.in_(select(foreign_key.column).where(parent_condition))
    return None
