from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, true
from sqlalchemy.orm import Mapped, mapped_column

from larkline.models.base import Base


class RowCountDelta(Base):
    """A change in the number of rows that one owner has in one table.

    Triggers append a row per statement, and a count is the sum of its deltas. Writers only append,
    so they never wait for one another. Migration 0004 lists the tables and the rows that count.
    """

    __tablename__ = "row_count_deltas"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    table_name: Mapped[str]
    # Not a foreign key: the deltas of a deleted owner sum to zero, and compaction deletes them.
    owner_id: Mapped[UUID] = mapped_column(index=True)
    # The values by which the table is counted, such as {"stage": "new", "source": "Podcast"}.
    labels: Mapped[dict[str, Any]]
    delta: Mapped[int]


class CountedContactRow:
    """A row of a contact that is left out of RowCountDelta while the contact is deleted."""

    is_contact_live: Mapped[bool] = mapped_column(server_default=true())
