from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from larkline.models.segments import Segment
from larkline.models.workspaces import Workspace
from larkline.segments.rules import RuleSet
from larkline.segments.storage import dump_rule_set


def seed_segments(session: Session, workspace: Workspace, now: datetime) -> None:
    launch_date = (now - timedelta(days=90)).date()
    rule_sets_by_name = {
        "Warm leads": {
            "rules": [
                {"field": "tag", "op": "is", "value": ["webinar"]},
                {"field": "stage", "op": "is_not", "value": ["customer", "lost"]},
                {"field": "createdAt", "op": "after", "value": launch_date.isoformat()},
            ]
        },
        "VIP clients": {
            "match": "any",
            "rules": [
                {"field": "tag", "op": "is", "value": ["vip", "mastermind"]},
                {"field": "hasPaid", "op": "is"},
            ],
        },
        "Newsletter readers": {
            "rules": [
                {"field": "tag", "op": "is", "value": ["newsletter"]},
                {"field": "emailOptOut", "op": "is_not"},
            ]
        },
        "Gone quiet": {
            "rules": [
                {"field": "lastActivityAt", "op": "not_in_last_days", "value": 60},
                {"field": "hasBooked", "op": "is_not"},
            ]
        },
    }
    for index, (name, rule_set) in enumerate(rule_sets_by_name.items()):
        session.add(
            Segment(
                workspace_id=workspace.id,
                name=name,
                rule_set=dump_rule_set(session, workspace.id, RuleSet.model_validate(rule_set)),
                created_at=now - timedelta(days=30 - index),
            )
        )
