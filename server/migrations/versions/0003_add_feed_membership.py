"""Give each user an appointment feed of their own"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    table = "appointment_feeds"
    op.add_column(table, sa.Column("membership_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(None, table, "memberships", ["membership_id"], ["id"], ondelete="CASCADE")
    op.create_unique_constraint(None, table, ["membership_id"])
    op.drop_constraint(op.f("uq_appointment_feeds_workspace_id"), table)
    op.create_index(None, table, ["workspace_id"])
