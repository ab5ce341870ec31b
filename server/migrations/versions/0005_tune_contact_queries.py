"""Index the lead board's order, and sample more of search_text"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        None,
        "contacts",
        ["workspace_id", "stage", "last_activity_at", "id"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(op.f("ix_contacts_workspace_id_stage"))
    # The trigram index is the faster plan below about 0.1% of the contacts, and the activity index
    # above it. The default of 100 samples cannot tell the planner which side a term is on.
    op.execute("ALTER TABLE contacts ALTER search_text SET STATISTICS 1500")
