from datetime import datetime
from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from larkline.contacts.filters import ContactFilterQuery, compile_filter
from larkline.models.contacts import Contact, Stage
from larkline.models.workspaces import Workspace
from larkline.row_counts.queries import ROW_COUNT, select_row_counts
from larkline.segments.counts import count_matching_contacts

MAX_SOURCE_COUNT = 100


def count_filtered_contacts(
    session: Session, workspace: Workspace, query: ContactFilterQuery, now: datetime
) -> int:
    if query.is_empty:
        return sum(load_stage_counts(session, workspace, query, now).values())
    return count_matching_contacts(session, compile_filter(session, workspace, query, now))


def load_stage_counts(
    session: Session, workspace: Workspace, query: ContactFilterQuery, now: datetime
) -> dict[str, int]:
    if query.is_empty:
        statement = select_row_counts(Contact, [workspace.id], "stage")
    else:
        statement = (
            select(Contact.stage, func.count().label("row_count"))
            .where(compile_filter(session, workspace, query, now))
            .group_by(Contact.stage)
        )
    return dict.fromkeys(Stage, 0) | {
        row.stage: row.row_count for row in session.execute(statement)
    }


def list_common_sources(session: Session, workspace_id: UUID) -> list[str]:
    counts = select_row_counts(Contact, [workspace_id], "source")
    source = counts.selected_columns.source
    rows = session.execute(
        counts.where(source != literal("", JSONB))
        .order_by(ROW_COUNT.desc(), source)
        .limit(MAX_SOURCE_COUNT)
    )
    return [row.source for row in rows]
