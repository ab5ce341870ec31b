"""The stored form of a rule set. It remembers tag ids, so that its rules follow a renamed tag."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.models.segments import Segment
from larkline.models.tags import Tag
from larkline.segments.rules import RuleField, RuleSet, SegmentRule
from larkline.segments.values import parse_texts
from larkline.tags.names import get_or_create_tags, normalize_tag_name
from larkline.workspaces.scoping import get_workspace_record


class StoredRuleSet(RuleSet):
    # Keyed by the normalized name that each tag had when the rules were saved.
    tag_ids: dict[str, UUID]


def dump_rule_set(session: Session, workspace_id: UUID, rule_set: RuleSet) -> dict[str, Any]:
    """Return the JSON to store for rule_set, which compile_rules must have accepted."""
    tag_rules = [rule for rule in rule_set.rules if rule.field == RuleField.TAG]
    names = [name for rule in tag_rules for name in parse_texts(rule.value)]
    tags = get_or_create_tags(session, workspace_id, names)
    tag_ids = {tag.normalized_name: tag.id for tag in tags}
    stored = StoredRuleSet(match=rule_set.match, rules=rule_set.rules, tag_ids=tag_ids)
    return stored.model_dump(mode="json")


def load_rule_sets(session: Session, documents: Sequence[dict[str, Any]]) -> list[RuleSet]:
    """Return the rule set of each output of dump_rule_set, with current tag names."""
    stored_sets = [StoredRuleSet.model_validate(document) for document in documents]
    tag_ids = {tag_id for stored in stored_sets for tag_id in stored.tag_ids.values()}
    tags = session.scalars(select(Tag).where(Tag.id.in_(tag_ids)))
    names_by_tag_id = {tag.id: tag.name for tag in tags}
    return [_apply_tag_names(stored, names_by_tag_id) for stored in stored_sets]


def load_segment_rule_set(session: Session, workspace_id: UUID, segment_id: UUID) -> RuleSet:
    segment = get_workspace_record(session, Segment, workspace_id, segment_id)
    return load_rule_sets(session, [segment.rule_set])[0]


def _apply_tag_names(stored: StoredRuleSet, names_by_tag_id: dict[UUID, str]) -> RuleSet:
    def get_current_name(saved_name: str) -> str:
        # A deleted tag keeps its saved name.
        return names_by_tag_id.get(stored.tag_ids[normalize_tag_name(saved_name)], saved_name)

    def rename_tags(rule: SegmentRule) -> SegmentRule:
        names = [get_current_name(name) for name in parse_texts(rule.value)]
        return rule.model_copy(
            update={"value": names if isinstance(rule.value, list) else names[0]}
        )

    rules = [rename_tags(rule) if rule.field == RuleField.TAG else rule for rule in stored.rules]
    return RuleSet(match=stored.match, rules=rules)
