from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, insert, select, tuple_
from sqlalchemy.orm import Session

from larkline.contacts.filters import ContactFilterQuery, compile_filter
from larkline.models.contacts import Contact, Stage
from larkline.models.counts import ContactCountDelta, CountDelta
from larkline.models.workspaces import Workspace
from larkline.segments.counts import count_matching_contacts

MAX_SOURCE_COUNT = 100
STORED_COUNT = func.sum(ContactCountDelta.delta)


def count_filtered_contacts(
    session: Session, workspace: Workspace, query: ContactFilterQuery, now: datetime
) -> int:
    if query.is_empty:
        return sum(load_stage_counts(session, workspace, query, now).values())
    return count_matching_contacts(session, compile_filter(session, workspace, query, now))


def load_stage_counts(
    session: Session, workspace: Workspace, query: ContactFilterQuery, now: datetime
) -> dict[Stage, int]:
    if query.is_empty:
        statement = select(ContactCountDelta.stage, STORED_COUNT).where(
            ContactCountDelta.workspace_id == workspace.id
        )
    else:
        condition = compile_filter(session, workspace, query, now)
        statement = select(Contact.stage, func.count()).where(condition)
    return dict.fromkeys(Stage, 0) | dict(session.execute(statement.group_by("stage")).all())


def list_common_sources(session: Session, workspace_id: UUID) -> list[str]:
    return list(
        session.scalars(
            select(ContactCountDelta.source)
            .where(ContactCountDelta.workspace_id == workspace_id, ContactCountDelta.source != "")
            .group_by(ContactCountDelta.source)
            .having(STORED_COUNT > 0)
            .order_by(STORED_COUNT.desc(), ContactCountDelta.source)
            .limit(MAX_SOURCE_COUNT)
        )
    )


def merge_count_deltas(session: Session, model: type[CountDelta]) -> None:
    """Replace the deltas of each count that has several with their sum."""
    keys = [column for column in model.__table__.columns if column.name not in ("id", "delta")]
    repeated_keys = select(*keys).group_by(*keys).having(func.count() > 1)
    deleted = delete(model).where(tuple_(*keys).in_(repeated_keys)).returning(*keys, model.delta)
    *deleted_keys, deleted_delta = deleted.cte().columns
    total = func.sum(deleted_delta)
    totals = select(*deleted_keys, total).group_by(*deleted_keys).having(total != 0)
    session.execute(insert(model).from_select([*keys, model.delta], totals))
