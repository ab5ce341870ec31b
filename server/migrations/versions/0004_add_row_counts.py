"""Keep the row counts that lists show"""

from dataclasses import dataclass, field

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


@dataclass(frozen=True)
class CountedTable:
    name: str
    owner_column: str
    # An SQL expression by label name.
    labels: dict[str, str] = field(default_factory=dict)
    condition: str = "true"


COUNTED_TABLES = [
    CountedTable(
        "contacts", "workspace_id", {"stage": "stage", "source": "source"}, "deleted_at IS NULL"
    ),
    CountedTable("contact_tags", "tag_id", condition="is_contact_live"),
    CountedTable("form_entries", "form_id", condition="is_contact_live"),
    CountedTable("enrollments", "course_id", condition="is_contact_live AND revoked_at IS NULL"),
    CountedTable("automation_runs", "automation_id", {"status": "status", "step_id": "step_id"}),
    CountedTable("run_log_entries", "automation_id", {"step_id": "step_id"}, "outcome = 'sent'"),
    CountedTable(
        "messages",
        "campaign_id",
        {"status": "status", "error_code": "error_code"},
        "campaign_id IS NOT NULL",
    ),
    CountedTable(
        "campaign_recipients",
        "campaign_id",
        {
            "is_unprocessed": "message_id IS NULL AND skip_reason IS NULL",
            "is_skipped": "skip_reason IS NOT NULL",
            "has_clicked": "clicked_at IS NOT NULL",
            "has_unsubscribed": "unsubscribed_at IS NOT NULL",
        },
    ),
]
SIGN_BY_TRANSITION = {"old": -1, "new": 1}
TRANSITIONS_BY_EVENT = {"insert": ["new"], "update": ["old", "new"], "delete": ["old"]}


def upgrade() -> None:
    op.create_table(
        "row_count_deltas",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("labels", JSONB(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
    )
    for table_name in ("contact_tags", "form_entries", "enrollments"):
        op.add_column(
            table_name,
            sa.Column("is_contact_live", sa.Boolean(), nullable=False, server_default=sa.true()),
        )
        op.execute(f"""
            UPDATE {table_name} SET is_contact_live = false
            WHERE contact_id IN (SELECT id FROM contacts WHERE deleted_at IS NOT NULL)
        """)
    op.add_column("messages", sa.Column("campaign_id", sa.Uuid(), nullable=True))
    op.execute("""
        UPDATE messages SET campaign_id = campaign_recipients.campaign_id
        FROM campaign_recipients WHERE message_id = messages.id
    """)
    for table in COUNTED_TABLES:
        # Creating a trigger blocks writes until the commit, so no row is missed or counted twice.
        for event in TRANSITIONS_BY_EVENT:
            create_trigger(table, event)
        op.execute(build_delta_insert(table, {table.name: 1}))


def create_trigger(table: CountedTable, event: str) -> None:
    function_name = f"count_{table.name}_after_{event}"
    transitions = TRANSITIONS_BY_EVENT[event]
    sign_by_relation = {f"{name}_rows": SIGN_BY_TRANSITION[name] for name in transitions}
    op.execute(f"""
        CREATE FUNCTION {function_name}() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            {build_delta_insert(table, sign_by_relation)};
            RETURN NULL;
        END $$
    """)
    op.execute(f"""
        CREATE TRIGGER {function_name} AFTER {event} ON {table.name}
        REFERENCING {" ".join(f"{name} TABLE AS {name}_rows" for name in transitions)}
        FOR EACH STATEMENT EXECUTE FUNCTION {function_name}()
    """)


def build_delta_insert(table: CountedTable, sign_by_relation: dict[str, int]) -> str:
    """Return the SQL that adds or subtracts the counted rows of each relation."""
    keys = ", ".join([table.owner_column, *table.labels])
    labels = ", ".join(f"'{name}', {name}" for name in table.labels)
    values = ", ".join(
        [table.owner_column, *(f"{sql} AS {name}" for name, sql in table.labels.items())]
    )
    signed_rows = " UNION ALL ".join(
        f"SELECT {values}, {sign} AS sign FROM {relation} WHERE {table.condition}"
        for relation, sign in sign_by_relation.items()
    )
    return f"""
        INSERT INTO row_count_deltas (table_name, owner_id, labels, delta)
        SELECT '{table.name}', {table.owner_column}, jsonb_build_object({labels}), sum(sign)
        FROM ({signed_rows}) AS signed_rows
        GROUP BY {keys}
        HAVING sum(sign) <> 0
    """
