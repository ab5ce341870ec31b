"""Time that is unavailable for a reason other than an appointment."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, union_all
from sqlalchemy.orm import Session

from larkline.availability.intervals import Interval
from larkline.core.schemas import ApiModel
from larkline.models.availability import ExternalCalendar, ExternalEvent, TimeOff


class BusySource(StrEnum):
    TIME_OFF = "time_off"
    EXTERNAL_CALENDAR = "external_calendar"


class BusyTime(ApiModel):
    id: UUID
    source: BusySource
    # The label of the time off, or the name of the external calendar.
    label: str
    start_at: datetime
    end_at: datetime


def list_busy_times(
    session: Session, workspace_id: UUID, range_start: datetime, range_end: datetime
) -> list[BusyTime]:
    """Return the time off and external events that overlap [range_start, range_end)."""
    window = Interval(range_start, range_end)
    statement_by_source = {
        BusySource.TIME_OFF: select(
            TimeOff.id, TimeOff.label, TimeOff.start_at, TimeOff.end_at
        ).where(_build_overlap_filter(TimeOff, workspace_id, window)),
        BusySource.EXTERNAL_CALENDAR: select(
            ExternalEvent.id, ExternalCalendar.name, ExternalEvent.start_at, ExternalEvent.end_at
        )
        .join_from(ExternalEvent, ExternalCalendar)
        .where(_build_overlap_filter(ExternalEvent, workspace_id, window)),
    }
    busy_times = [
        BusyTime(id=record_id, source=source, label=label, start_at=start_at, end_at=end_at)
        for source, statement in statement_by_source.items()
        for record_id, label, start_at, end_at in session.execute(statement)
    ]
    return sorted(busy_times, key=lambda busy_time: busy_time.start_at)


def list_busy_intervals(session: Session, workspace_id: UUID, window: Interval) -> list[Interval]:
    """Return the intervals of list_busy_times, unordered, in one query."""
    statements = [
        select(model.start_at, model.end_at).where(
            _build_overlap_filter(model, workspace_id, window)
        )
        for model in (TimeOff, ExternalEvent)
    ]
    return [Interval(*row) for row in session.execute(union_all(*statements)).all()]


def _build_overlap_filter(
    model: type[TimeOff | ExternalEvent], workspace_id: UUID, window: Interval
) -> ColumnElement[bool]:
    return and_(
        model.workspace_id == workspace_id,
        model.start_at < window.end_at,
        model.end_at > window.start_at,
    )
