"""Matches unprocessed events against triggers, with a fixed number of statements per automation."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Uuid,
    and_,
    any_,
    cast,
    func,
    literal,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from larkline.automations.batch_queries import build_batch_limit, match_batch_ids
from larkline.automations.definition import AutomationDefinition
from larkline.automations.run_log import StepResult, log_result
from larkline.automations.starting import start_runs
from larkline.automations.storage import load_definitions
from larkline.automations.triggers import LessonTrigger, TagTrigger, Trigger
from larkline.core.id_arrays import match_ids
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.automations import Automation, AutomationRun, RunOutcome
from larkline.models.contacts import Contact
from larkline.models.events import Event
from larkline.tags.names import find_tags

BATCH_SIZE = 2000


def match_event_batch(session: Session, now: datetime) -> int:
    """Start the runs that the next batch of events triggers, and return the number of events."""
    event_ids_by_key = _claim_events(session, now)
    if not event_ids_by_key:
        return 0
    trigger_key = tuple_(Automation.workspace_id, Automation.definition["trigger"]["type"].astext)
    automations = session.scalars(
        select(Automation)
        .where(Automation.enabled, trigger_key.in_(event_ids_by_key))
        .order_by(Automation.id)
        # A request that disables an automation and stops its runs waits for these starts.
        .with_for_update(read=True)
    ).all()
    definitions = load_definitions(session, [automation.definition for automation in automations])
    for automation, definition in zip(automations, definitions, strict=True):
        event_ids = event_ids_by_key[automation.workspace_id, definition.trigger.type]
        _start_triggered_runs(session, automation, definition, event_ids, now)
    return sum(map(len, event_ids_by_key.values()))


def _claim_events(session: Session, now: datetime) -> dict[tuple[UUID, str], list[int]]:
    """Mark a batch of events processed, and return their ids by workspace id and event type."""
    claimed = (
        select(Event.id)
        .where(Event.processed_at.is_(None))
        .order_by(Event.id)
        .limit(build_batch_limit(BATCH_SIZE))
        .with_for_update(skip_locked=True)
    )
    rows = session.execute(
        update(Event)
        # With IN, PostgreSQL may scan every event to join it to the batch.
        .where(Event.id == any_(func.array(claimed.scalar_subquery())))
        .values(processed_at=now)
        .returning(Event.workspace_id, Event.type, Event.id)
        .execution_options(synchronize_session=False)
    )
    event_ids_by_key: dict[tuple[UUID, str], list[int]] = defaultdict(list)
    for workspace_id, event_type, event_id in rows:
        event_ids_by_key[workspace_id, event_type.value].append(event_id)
    return event_ids_by_key


def _start_triggered_runs(
    session: Session,
    automation: Automation,
    definition: AutomationDefinition,
    event_ids: list[int],
    now: datetime,
) -> None:
    is_match = and_(
        match_batch_ids(Event.id, event_ids),
        Event.occurred_at >= automation.enabled_at,
        _compile_filter(session, automation.workspace_id, definition.trigger),
    )
    is_loop = literal(automation.id) == any_(Event.automation_ids)
    contact_deleted_at = select(Contact.deleted_at).where(Contact.id == Event.contact_id)
    candidates = select(
        Event.contact_id,
        Event.automation_ids.label("causing_automation_ids"),
        cast(Event.data["import_id"].astext, Uuid).label("import_id"),
    ).where(is_match, ~is_loop, contact_deleted_at.scalar_subquery().is_(None))
    start_runs(session, automation, definition, candidates, now)
    if looping_ids := session.scalars(select(Event.contact_id).where(is_match, is_loop)).all():
        _log_refused_loops(session, automation, looping_ids, now)


def _compile_filter(session: Session, workspace_id: UUID, trigger: Trigger) -> ColumnElement[bool]:
    if isinstance(trigger, TagTrigger) and trigger.filter.tag:
        tags = find_tags(session, workspace_id, [trigger.filter.tag])
        return Event.subject_id.in_([tag.id for tag in tags])
    if isinstance(trigger, LessonTrigger) and trigger.filter.lesson_id:
        return Event.subject_id == trigger.filter.lesson_id
    # Every other filter key is also a key of Event.data.
    return Event.data.contains(trigger.filter.model_dump(mode="json", exclude_none=True))


def _log_refused_loops(
    session: Session, automation: Automation, contact_ids: Sequence[UUID], now: datetime
) -> None:
    """Log each refusal on the contact's latest run, which began the causal chain."""
    run_ids = session.scalars(
        select(AutomationRun.id)
        .ext(distinct_on(AutomationRun.contact_id))
        .where(
            AutomationRun.automation_id == automation.id,
            match_ids(AutomationRun.contact_id, contact_ids),
        )
        .order_by(AutomationRun.contact_id, AutomationRun.started_at.desc())
    ).all()
    log_result(session, run_ids, StepResult(RunOutcome.LOOP_REFUSED), now)
    invalidate_topics(session, automation.workspace_id, Topic.AUTOMATIONS)
