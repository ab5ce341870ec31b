"""Descriptions of a set of contacts. Their conditions select only a workspace's live contacts."""

from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator
from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from larkline.core.schemas import ApiModel, Name, ShortText
from larkline.models.contacts import Contact, Stage
from larkline.models.workspaces import Workspace
from larkline.segments.comparisons import Condition
from larkline.segments.compiler import compile_rules, match_live_contacts
from larkline.segments.rules import MAX_VALUE_COUNT, RuleField, RuleOperator, RuleSet, SegmentRule
from larkline.segments.search import match_search
from larkline.segments.storage import load_segment_rule_set

MAX_SELECTED_ID_COUNT = 10_000


class ContactFilterQuery(ApiModel):
    """The criteria that fit in a query string. A contact must meet all that are given."""

    search: ShortText = ""
    tags: list[Name] = Field(
        default=[], max_length=MAX_VALUE_COUNT, description="Tag names, of which any may match."
    )
    stages: list[Stage] = Field(default=[], max_length=len(Stage))
    segment_id: UUID | None = None
    follow_up_due: bool = False

    @property
    def is_empty(self) -> bool:
        return not self.model_dump(exclude_defaults=True)


class ContactFilter(ContactFilterQuery):
    # Ignoring a misspelled criterion would widen a bulk change to every contact.
    model_config = ConfigDict(extra="forbid")

    rules: RuleSet | None = None


class ContactSelection(ApiModel):
    """Either the contacts in `ids`, or those that match `filter` apart from `excludedIds`."""

    ids: list[UUID] | None = Field(default=None, max_length=MAX_SELECTED_ID_COUNT)
    filter: ContactFilter | None = None
    excluded_ids: list[UUID] = Field(default=[], max_length=MAX_SELECTED_ID_COUNT)

    @model_validator(mode="after")
    def require_ids_or_filter(self) -> Self:
        if (self.ids is None) == (self.filter is None):
            raise ValueError("exactly one of ids and filter is required")
        return self


def compile_filter(
    session: Session, workspace: Workspace, contact_filter: ContactFilterQuery, now: datetime
) -> Condition:
    rule_sets = [_convert_criteria_to_rules(contact_filter)]
    if contact_filter.segment_id is not None:
        rule_sets.append(load_segment_rule_set(session, workspace.id, contact_filter.segment_id))
    if isinstance(contact_filter, ContactFilter) and contact_filter.rules is not None:
        rule_sets.append(contact_filter.rules)
    conditions = [compile_rules(session, workspace, rule_set, now) for rule_set in rule_sets]
    return and_(*conditions, match_search(contact_filter.search))


def compile_selection(
    session: Session, workspace: Workspace, selection: ContactSelection, now: datetime
) -> Condition:
    """An id of a deleted contact or of another workspace's contact selects nothing."""
    if selection.filter is None:
        condition = and_(match_live_contacts(workspace.id), Contact.id.in_(selection.ids or []))
    else:
        condition = compile_filter(session, workspace, selection.filter, now)
    return and_(condition, Contact.id.not_in(selection.excluded_ids))


def list_selected_ids(
    session: Session, workspace: Workspace, selection: ContactSelection, now: datetime
) -> list[UUID]:
    condition = compile_selection(session, workspace, selection, now)
    return list(session.scalars(select(Contact.id).where(condition).order_by(Contact.id)))


def _convert_criteria_to_rules(contact_filter: ContactFilterQuery) -> RuleSet:
    rules = []
    if contact_filter.tags:
        rules.append(
            SegmentRule(field=RuleField.TAG, op=RuleOperator.IS, value=contact_filter.tags)
        )
    if contact_filter.stages:
        stages = [stage.value for stage in contact_filter.stages]
        rules.append(SegmentRule(field=RuleField.STAGE, op=RuleOperator.IS, value=stages))
    if contact_filter.follow_up_due:
        rules.append(SegmentRule(field=RuleField.FOLLOW_UP_DUE, op=RuleOperator.IS))
    return RuleSet(rules=rules)
