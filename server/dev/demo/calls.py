from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from dev.demo.contacts import get_demo_contact
from larkline.calls.records import record_call
from larkline.calls.schemas import CallReport
from larkline.channels.accounts import save_phone_number
from larkline.models.messaging import Channel, MessageDirection
from larkline.models.workspaces import Workspace


def seed_calls(session: Session, workspace: Workspace, now: datetime) -> None:
    save_phone_number(session, workspace, Channel.CALL, "+12025550100", now - timedelta(days=30))
    contact = get_demo_contact(session, workspace, "Daniel")
    report = CallReport(
        call_id="demo-incoming-call",
        direction=MessageDirection.IN,
        phone=contact.phone or "",
        started_at=now - timedelta(days=6),
        duration_sec=318,
    )
    record_call(session, workspace.id, report, now)
