"""Record which visitor placed an open order"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("orders", sa.Column("visitor_hash", sa.Text(), nullable=True))
