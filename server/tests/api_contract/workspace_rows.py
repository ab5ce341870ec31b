from sqlalchemy import func, literal, literal_column, or_, select, union_all

from larkline.models.base import Base


def build_workspace_conditions(workspace_id):
    """Return, by table, the condition that matches the rows of workspace_id."""
    conditions = {}
    for table in Base.metadata.sorted_tables:
        parent_conditions = [
            key.parent.in_(select(key.column).where(conditions[key.column.table]))
            for key in table.foreign_keys
            if key.column.table in conditions
        ]
        if table.name == "workspaces":
            conditions[table] = table.c.id == workspace_id
        elif "workspace_id" in table.c:
            conditions[table] = table.c.workspace_id == workspace_id
        elif parent_conditions:
            conditions[table] = or_(*parent_conditions)
    return conditions


def build_checksum_query(workspace_id):
    """Return a query for a checksum per table of every row that belongs to workspace_id."""
    conditions = build_workspace_conditions(workspace_id)
    return union_all(
        *(
            select(
                literal(table.name), func.sum(func.hashtext(literal_column(f"{table.name}::text")))
            )
            .select_from(table)
            .where(condition)
            for table, condition in conditions.items()
        )
    )
