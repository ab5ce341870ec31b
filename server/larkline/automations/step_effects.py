"""What each step does to a batch of contacts. Real runs and test runs share this module."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.automations.message_steps import queue_step_messages
from larkline.automations.run_log import StepResult
from larkline.automations.steps import (
    BranchStep,
    CourseStep,
    EmailStep,
    StageStep,
    Step,
    TagStep,
    TextMessageStep,
    WaitStep,
)
from larkline.contacts.stages import change_stage
from larkline.core.id_arrays import match_ids
from larkline.enrollments.access import grant_course
from larkline.models.automations import RunOutcome
from larkline.models.contacts import Contact
from larkline.models.courses import Course, EnrollmentSource
from larkline.models.workspaces import Workspace
from larkline.segments.compiler import compile_rules
from larkline.segments.rules import RuleSet
from larkline.tags.assignments import add_tags, remove_tags
from larkline.tags.names import find_tags, get_or_create_tags


class StepError(Exception):
    """An expected failure of a step. The app maps `code` to user text."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def perform_step(
    session: Session, workspace: Workspace, step: Step, contact_ids: list[UUID], now: datetime
) -> dict[UUID, StepResult]:
    """Return the result of step for each of contact_ids, or raise StepError for all of them."""
    result = StepResult(RunOutcome.COMPLETED)
    match step:
        case EmailStep() | TextMessageStep():
            return queue_step_messages(session, workspace, step.config, contact_ids, now)
        case BranchStep():
            return _evaluate_branch(session, workspace, step, contact_ids, now)
        case WaitStep():
            resume_at = now + timedelta(minutes=step.config.duration_min)
            result = StepResult(RunOutcome.WAITING, resume_at=resume_at)
        case TagStep():
            _change_tag(session, workspace, step, contact_ids, now)
        case StageStep():
            change_stage(session, workspace.id, contact_ids, step.config.stage, now)
        case CourseStep():
            course = _get_course(session, step.config.course_id)
            grant_course(session, course, contact_ids, EnrollmentSource.AUTOMATION, now)
    return dict.fromkeys(contact_ids, result)


def find_matching_ids(
    session: Session,
    workspace: Workspace,
    rule_set: RuleSet | None,
    contact_ids: list[UUID],
    now: datetime,
) -> set[UUID]:
    if rule_set is None:
        return set()
    # As a column, the condition cannot lead PostgreSQL to scan the whole workspace for a batch.
    is_match = compile_rules(session, workspace, rule_set, now)
    rows = session.execute(select(Contact.id, is_match).where(match_ids(Contact.id, contact_ids)))
    return {contact_id for contact_id, matches in rows if matches}


def _evaluate_branch(
    session: Session, workspace: Workspace, step: BranchStep, contact_ids: list[UUID], now: datetime
) -> dict[UUID, StepResult]:
    matching_ids = find_matching_ids(session, workspace, step.config.condition, contact_ids, now)
    results = dict.fromkeys(contact_ids, StepResult(RunOutcome.NOT_MATCHED))
    return results | dict.fromkeys(matching_ids, StepResult(RunOutcome.MATCHED))


def _change_tag(
    session: Session, workspace: Workspace, step: TagStep, contact_ids: list[UUID], now: datetime
) -> None:
    names = [step.config.tag] if step.config.tag else []
    if step.type == "add_tag":
        add_tags(session, contact_ids, get_or_create_tags(session, workspace.id, names), now)
    else:
        remove_tags(session, contact_ids, find_tags(session, workspace.id, names), now)


def _get_course(session: Session, course_id: UUID | None) -> Course:
    course = session.get(Course, course_id)
    if course is None:
        raise StepError("course_deleted", f"Course id={course_id} does not exist")
    return course
