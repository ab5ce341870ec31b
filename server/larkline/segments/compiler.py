"""The only translation of rules to SQL.

To add a rule field, add it to RuleField and to a column table or _compile_predicate below.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Date, Exists, and_, cast, false, or_, true
from sqlalchemy.orm import Session

from larkline.core.errors import InvalidInputError
from larkline.core.time_zones import get_local_date
from larkline.models.contacts import Contact, Stage
from larkline.models.custom_fields import CustomField, CustomFieldType
from larkline.models.workspaces import Workspace
from larkline.segments.comparisons import (
    Condition,
    LocalCalendar,
    compare_date,
    compare_number,
    compare_text,
)
from larkline.segments.predicates import (
    match_any_tag,
    match_booking,
    match_completed_course,
    match_completed_lesson,
    match_enrollment,
    match_form_entry,
    match_payment,
)
from larkline.segments.rules import (
    POSITIVE_OPERATORS_BY_NEGATION,
    RuleField,
    RuleMatch,
    RuleOperator,
    RuleSet,
    SegmentRule,
)
from larkline.segments.search import match_search
from larkline.segments.values import parse_text, parse_texts

TEXT_COLUMNS = {
    RuleField.SOURCE: Contact.source,
    RuleField.FIRST_NAME: Contact.first_name,
    RuleField.LAST_NAME: Contact.last_name,
    RuleField.EMAIL: Contact.email,
    RuleField.PHONE: Contact.phone,
}
DATE_COLUMNS = {
    RuleField.CREATED_AT: Contact.created_at,
    RuleField.LAST_ACTIVITY_AT: Contact.last_activity_at,
    RuleField.STAGE_CHANGED_AT: Contact.stage_changed_at,
    RuleField.FOLLOW_UP_ON: Contact.follow_up_on,
}


def compile_rules(
    session: Session, workspace: Workspace, rule_set: RuleSet, now: datetime
) -> Condition:
    """Return the condition on Contact that selects workspace's live contacts in rule_set."""
    calendar = LocalCalendar(workspace.time_zone, get_local_date(now, workspace.time_zone))
    conditions = []
    for index, rule in enumerate(rule_set.rules):
        try:
            conditions.append(_compile_rule(session, workspace.id, rule, calendar))
        except ValueError as error:
            raise InvalidInputError(
                "invalid_rule",
                f"rules[{index}] with field={rule.field} op={rule.op}: {error}",
                {f"rules.{index}": "invalid_rule"},
            ) from error
    combine = and_ if rule_set.match == RuleMatch.ALL else or_
    return and_(match_live_contacts(workspace.id), combine(*conditions) if conditions else true())


def match_live_contacts(workspace_id: UUID) -> Condition:
    return and_(Contact.workspace_id == workspace_id, Contact.deleted_at.is_(None))


def _compile_rule(
    session: Session, workspace_id: UUID, rule: SegmentRule, calendar: LocalCalendar
) -> Condition:
    if rule.op in POSITIVE_OPERATORS_BY_NEGATION:
        positive_rule = rule.model_copy(update={"op": POSITIVE_OPERATORS_BY_NEGATION[rule.op]})
        return _negate_condition(_compile_rule(session, workspace_id, positive_rule, calendar))
    if rule.field in TEXT_COLUMNS:
        return compare_text(TEXT_COLUMNS[rule.field], rule.op, rule.value)
    if rule.field in DATE_COLUMNS:
        return compare_date(DATE_COLUMNS[rule.field].expression, rule.op, rule.value, calendar)
    if rule.field == RuleField.CUSTOM_FIELD:
        return _compile_custom_field_rule(session, workspace_id, rule, calendar)
    if rule.field == RuleField.SEARCH:
        return _compile_search_rule(rule)
    if rule.op != RuleOperator.IS:
        raise ValueError("op must be is or is_not")
    return _compile_predicate(session, workspace_id, rule, calendar)


def _negate_condition(condition: Condition) -> Condition:
    # NOT would drop the contacts whose column is NULL. EXISTS is never NULL, and PostgreSQL
    # plans an anti-join only for NOT EXISTS.
    return ~condition if isinstance(condition, Exists) else condition.is_not(true())


def _compile_predicate(
    session: Session, workspace_id: UUID, rule: SegmentRule, calendar: LocalCalendar
) -> Condition:
    match rule.field, rule.value:
        case RuleField.TAG, names:
            return match_any_tag(session, workspace_id, parse_texts(names))
        case RuleField.STAGE, stages:
            return Contact.stage.in_([Stage(text) for text in parse_texts(stages)])
        case RuleField.HAS_BOOKED, booking_type_ids:
            return match_booking(booking_type_ids)
        case RuleField.SUBMITTED_FORM, form_ids:
            return match_form_entry(form_ids)
        case RuleField.ENROLLED_IN_COURSE, course_ids:
            return match_enrollment(course_ids)
        case RuleField.COMPLETED_LESSON, course_ids:
            return match_completed_lesson(course_ids)
        case RuleField.COMPLETED_COURSE, course_ids:
            return match_completed_course(course_ids)
        case RuleField.HAS_PAID, None:
            return match_payment()
        case RuleField.FOLLOW_UP_DUE, None:
            return Contact.follow_up_on <= calendar.today
        case RuleField.EMAIL_OPT_OUT, None:
            return Contact.email_opt_out.expression
        case RuleField.SMS_OPT_OUT, None:
            return Contact.sms_opt_out.expression
    raise ValueError("value must be null")


def _compile_search_rule(rule: SegmentRule) -> Condition:
    if rule.op != RuleOperator.CONTAINS:
        raise ValueError("op must be contains or not_contains")
    return match_search(parse_text(rule.value))


def _compile_custom_field_rule(
    session: Session, workspace_id: UUID, rule: SegmentRule, calendar: LocalCalendar
) -> Condition:
    if rule.custom_field_id is None:
        raise ValueError("customFieldId is required")
    custom_field = session.get(CustomField, rule.custom_field_id)
    if custom_field is None or custom_field.workspace_id != workspace_id:
        # A saved rule outlives its custom field, for which no contact then has a value.
        return false()
    stored_value = Contact.custom_values[str(custom_field.id)]
    match custom_field.type:
        case CustomFieldType.NUMBER:
            return compare_number(stored_value.as_float(), rule.op, rule.value)
        case CustomFieldType.DATE:
            return compare_date(cast(stored_value.as_string(), Date), rule.op, rule.value, calendar)
        case CustomFieldType.TEXT | CustomFieldType.CHOICE:
            return compare_text(stored_value.as_string(), rule.op, rule.value)
