"""The stored form of a definition. It remembers tag ids, so that it follows a renamed tag."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select, tuple_, union_all
from sqlalchemy.orm import Session

from larkline.automations.definition import AutomationDefinition
from larkline.automations.flow import Flow, flatten_steps
from larkline.automations.steps import TagConfig, TagStep
from larkline.automations.triggers import TagTrigger, TagTriggerFilter
from larkline.models.automations import Automation, AutomationVersion
from larkline.models.tags import Tag
from larkline.segments.rules import RuleField, SegmentRule
from larkline.segments.values import parse_texts
from larkline.tags.names import get_or_create_tags, normalize_tag_name

# An automation id and a version number.
VersionKey = tuple[UUID, int]


class StoredDefinition(AutomationDefinition):
    # Keyed by the normalized name that each tag had when the definition was saved.
    tag_ids: dict[str, UUID]


def dump_definition(
    session: Session, workspace_id: UUID, definition: AutomationDefinition
) -> dict[str, Any]:
    """Return the JSON to store for definition, whose rules compile_rules must have accepted."""
    names = [part.tag for part in _list_tag_parts(definition) if part.tag]
    names += [name for rule in _list_tag_rules(definition) for name in parse_texts(rule.value)]
    tags = get_or_create_tags(session, workspace_id, names)
    tag_ids = {tag.normalized_name: tag.id for tag in tags}
    return StoredDefinition(**dict(definition) | {"tag_ids": tag_ids}).model_dump(mode="json")


def load_definitions(
    session: Session, documents: Sequence[dict[str, Any]]
) -> Sequence[AutomationDefinition]:
    """Return the definition of each output of dump_definition, with current tag names."""
    definitions = [StoredDefinition.model_validate(document) for document in documents]
    tag_ids = {tag_id for definition in definitions for tag_id in definition.tag_ids.values()}
    tags = session.scalars(select(Tag).where(Tag.id.in_(tag_ids)))
    names_by_tag_id = {tag.id: tag.name for tag in tags}
    for definition in definitions:
        _update_tag_names(definition, names_by_tag_id)
    return definitions


def load_definition(session: Session, automation: Automation) -> AutomationDefinition:
    return load_definitions(session, [automation.definition])[0]


def load_flows(session: Session, keys: Collection[VersionKey]) -> dict[VersionKey, Flow]:
    """Return the flow of each current or superseded version in keys."""
    current = select(Automation.id, Automation.version, Automation.definition).where(
        tuple_(Automation.id, Automation.version).in_(keys)
    )
    superseded = select(
        AutomationVersion.automation_id, AutomationVersion.version, AutomationVersion.definition
    ).where(tuple_(AutomationVersion.automation_id, AutomationVersion.version).in_(keys))
    rows = session.execute(union_all(current, superseded)).all()
    definitions = load_definitions(session, [row.definition for row in rows])
    return {
        (row.id, row.version): Flow(definition.steps)
        for row, definition in zip(rows, definitions, strict=True)
    }


def _update_tag_names(definition: StoredDefinition, names_by_tag_id: dict[UUID, str]) -> None:
    def get_current_name(saved_name: str) -> str:
        return names_by_tag_id.get(definition.tag_ids[normalize_tag_name(saved_name)], saved_name)

    for part in _list_tag_parts(definition):
        part.tag = part.tag and get_current_name(part.tag)
    for rule in _list_tag_rules(definition):
        names = [get_current_name(name) for name in parse_texts(rule.value)]
        rule.value = names if isinstance(rule.value, list) else names[0]


def _list_tag_parts(definition: AutomationDefinition) -> Sequence[TagConfig | TagTriggerFilter]:
    configs = [step.config for step in flatten_steps(definition.steps) if isinstance(step, TagStep)]
    if isinstance(definition.trigger, TagTrigger):
        return [definition.trigger.filter, *configs]
    return configs


def _list_tag_rules(definition: AutomationDefinition) -> list[SegmentRule]:
    rules = [rule for rule_set in definition.list_rule_sets() for rule in rule_set.rules]
    return [rule for rule in rules if rule.field == RuleField.TAG]
