from datetime import datetime

from sqlalchemy.orm import Session

from larkline.automations.definition import AutomationDefinition
from larkline.automations.problems import AutomationProblem, AutomationProblemCode, list_problems
from larkline.automations.references import Reference, list_references, load_record_names
from larkline.automations.schemas import AutomationCreate
from larkline.automations.storage import dump_definition, load_definition
from larkline.core.errors import InvalidInputError
from larkline.models.automations import Automation, AutomationVersion
from larkline.models.workspaces import Workspace
from larkline.segments.compiler import compile_rules
from larkline.workspaces.scoping import get_workspace_record


def insert_automation(
    session: Session, workspace: Workspace, body: AutomationCreate, now: datetime
) -> Automation:
    _validate_definition(session, workspace, body, set(list_references(body)), now)
    automation = Automation(
        id=body.id,
        workspace_id=workspace.id,
        name=body.name,
        definition=dump_definition(session, workspace.id, body),
        created_at=now,
    )
    session.add(automation)
    session.flush()
    set_enabled(session, automation, body.enabled, now)
    return automation


def replace_definition(
    session: Session,
    workspace: Workspace,
    automation: Automation,
    definition: AutomationDefinition,
    now: datetime,
) -> None:
    """Save definition as a new version. A record that was deleted earlier does not block this."""
    previous = load_definition(session, automation)
    new_references = set(list_references(definition)) - set(list_references(previous))
    _validate_definition(session, workspace, definition, new_references, now)
    if automation.enabled:
        live_record_ids = load_record_names(session, workspace.id, [previous, definition])
        known_problems = list_problems(previous, live_record_ids)
        problems = list_problems(definition, live_record_ids)
        _reject_problems(
            "automation_incomplete", [item for item in problems if item not in known_problems]
        )
    session.add(
        AutomationVersion(
            automation_id=automation.id,
            version=automation.version,
            definition=automation.definition,
        )
    )
    automation.definition = dump_definition(session, workspace.id, definition)
    automation.version += 1


def set_enabled(session: Session, automation: Automation, enabled: bool, now: datetime) -> None:
    if enabled and not automation.enabled:
        require_complete_definition(session, automation)
        automation.enabled_at = now
    automation.enabled = enabled


def require_complete_definition(session: Session, automation: Automation) -> None:
    definition = load_definition(session, automation)
    live_record_ids = load_record_names(session, automation.workspace_id, [definition])
    _reject_problems("automation_incomplete", list_problems(definition, live_record_ids))


def _validate_definition(
    session: Session,
    workspace: Workspace,
    definition: AutomationDefinition,
    new_references: set[Reference],
    now: datetime,
) -> None:
    for model, record_id in new_references:
        get_workspace_record(session, model, workspace.id, record_id)
    for rule_set in definition.list_rule_sets():
        compile_rules(session, workspace, rule_set, now)
    problems = list_problems(definition, live_record_ids=[])
    loops = [problem for problem in problems if problem.code == AutomationProblemCode.LOOP]
    _reject_problems("automation_loop", loops)


def _reject_problems(error_code: str, problems: list[AutomationProblem]) -> None:
    if problems:
        details = "; ".join(f"code={item.code} stepId={item.step_id}" for item in problems)
        raise InvalidInputError(error_code, f"automation has problems: {details}")
