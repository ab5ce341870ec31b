"""The rules that select contacts for filters, segments, campaigns and automation branches."""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, FiniteFloat

from larkline.core.schemas import ApiModel, Name

MAX_RULE_COUNT = 50
MAX_VALUE_COUNT = 100


class RuleMatch(StrEnum):
    ALL = "all"
    ANY = "any"


class RuleField(StrEnum):
    TAG = "tag"
    STAGE = "stage"
    SOURCE = "source"
    FIRST_NAME = "firstName"
    LAST_NAME = "lastName"
    EMAIL = "email"
    PHONE = "phone"
    SEARCH = "search"
    CREATED_AT = "createdAt"
    LAST_ACTIVITY_AT = "lastActivityAt"
    STAGE_CHANGED_AT = "stageChangedAt"
    FOLLOW_UP_ON = "followUpOn"
    FOLLOW_UP_DUE = "followUpDue"
    EMAIL_OPT_OUT = "emailOptOut"
    SMS_OPT_OUT = "smsOptOut"
    HAS_BOOKED = "hasBooked"
    HAS_PAID = "hasPaid"
    SUBMITTED_FORM = "submittedForm"
    ENROLLED_IN_COURSE = "enrolledInCourse"
    COMPLETED_LESSON = "completedLesson"
    COMPLETED_COURSE = "completedCourse"
    CUSTOM_FIELD = "customField"


class RuleOperator(StrEnum):
    IS = "is"
    IS_NOT = "is_not"
    CONTAINS = "contains"
    NOT_CONTAINS = "not_contains"
    BEFORE = "before"
    NOT_BEFORE = "not_before"
    AFTER = "after"
    NOT_AFTER = "not_after"
    IN_LAST_DAYS = "in_last_days"
    NOT_IN_LAST_DAYS = "not_in_last_days"
    LESS_THAN = "less_than"
    NOT_LESS_THAN = "not_less_than"
    GREATER_THAN = "greater_than"
    NOT_GREATER_THAN = "not_greater_than"
    IS_SET = "is_set"
    IS_NOT_SET = "is_not_set"


POSITIVE_OPERATORS_BY_NEGATION = {
    RuleOperator.IS_NOT: RuleOperator.IS,
    RuleOperator.NOT_CONTAINS: RuleOperator.CONTAINS,
    RuleOperator.NOT_BEFORE: RuleOperator.BEFORE,
    RuleOperator.NOT_AFTER: RuleOperator.AFTER,
    RuleOperator.NOT_IN_LAST_DAYS: RuleOperator.IN_LAST_DAYS,
    RuleOperator.NOT_LESS_THAN: RuleOperator.LESS_THAN,
    RuleOperator.NOT_GREATER_THAN: RuleOperator.GREATER_THAN,
    RuleOperator.IS_NOT_SET: RuleOperator.IS_SET,
}

RuleValue = Name | FiniteFloat | Annotated[list[Name], Field(max_length=MAX_VALUE_COUNT)] | None


class SegmentRule(ApiModel):
    field: RuleField
    op: RuleOperator
    value: RuleValue = Field(
        default=None,
        description=(
            "Text, a number, an ISO date, a day count, or a list of which any item may match. "
            "Tags are given by name. hasBooked and submittedForm take booking type ids and "
            "form ids, and enrolledInCourse, completedLesson and completedCourse take course ids. "
            "Without a value they match any. "
            "search takes the text of a contact search, with contains or not_contains."
        ),
    )
    custom_field_id: UUID | None = None


class RuleSet(ApiModel):
    """A rule set without rules matches every contact."""

    match: RuleMatch = RuleMatch.ALL
    rules: list[SegmentRule] = Field(max_length=MAX_RULE_COUNT)
