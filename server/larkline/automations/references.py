"""The forms, booking types, courses and lessons that a definition names by id."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from larkline.automations.definition import AutomationDefinition
from larkline.automations.flow import flatten_steps
from larkline.automations.steps import CourseStep
from larkline.automations.triggers import AppointmentTrigger, FormTrigger, LessonTrigger, Trigger
from larkline.models.availability import BookingType
from larkline.models.base import WorkspaceRecord
from larkline.models.courses import Course, Lesson
from larkline.models.forms import Form

Reference = tuple[type[WorkspaceRecord], UUID]


def list_trigger_references(trigger: Trigger) -> list[Reference]:
    id_by_model: dict[type[WorkspaceRecord], UUID | None] = {}
    match trigger:
        case FormTrigger():
            id_by_model = {Form: trigger.filter.form_id}
        case AppointmentTrigger():
            id_by_model = {BookingType: trigger.filter.booking_type_id}
        case LessonTrigger():
            id_by_model = {Course: trigger.filter.course_id, Lesson: trigger.filter.lesson_id}
    return [(model, record_id) for model, record_id in id_by_model.items() if record_id]


def list_references(definition: AutomationDefinition) -> list[Reference]:
    references = list_trigger_references(definition.trigger)
    for step in flatten_steps(definition.steps):
        if isinstance(step, CourseStep) and step.config.course_id:
            references.append((Course, step.config.course_id))
    return references


def load_record_names(
    session: Session, workspace_id: UUID, definitions: Iterable[AutomationDefinition]
) -> dict[UUID, str]:
    """Return the name of each record that definitions refer to, unless it has been deleted."""
    record_ids = {record_id for item in definitions for _, record_id in list_references(item)}
    records = union_all(
        select(Form.id, Form.workspace_id, Form.name).where(Form.deleted_at.is_(None)),
        select(BookingType.id, BookingType.workspace_id, BookingType.name),
        select(Course.id, Course.workspace_id, Course.title),
        select(Lesson.id, Lesson.workspace_id, Lesson.title),
    ).subquery()
    rows = session.execute(
        select(records).where(records.c.workspace_id == workspace_id, records.c.id.in_(record_ids))
    )
    return {row.id: row.name for row in rows}
