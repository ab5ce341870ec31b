from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.automation_runs import seed_failed_run, seed_run
from dev.demo.contacts import FIRST_NAMES, get_demo_contact
from dev.demo.forms import get_demo_form
from larkline.automations.editing import insert_automation
from larkline.automations.schemas import AutomationCreate
from larkline.automations.stopping import CancellationReason, cancel_runs
from larkline.models.automations import Automation, AutomationRun
from larkline.models.contacts import Contact
from larkline.models.workspaces import Workspace

WAIT_ONE_DAY = {"type": "wait", "config": {"durationMin": 24 * 60}}


def _build_email_step(subject: str, text: str) -> dict[str, Any]:
    body = f"<p>Hi {{first_name|there}},</p><br><p>{text}</p><br><p>Maya</p>"
    return {"type": "send_email", "config": {"subject": subject, "body": body}}


WELCOME_STEPS = [
    _build_email_step(
        "Your guide is here",
        "Start with the script on page four, and reply to tell me how it goes.",
    ),
    WAIT_ONE_DAY,
    {
        "type": "branch",
        "config": {
            "condition": {"rules": [{"field": "hasBooked", "op": "is"}]},
            "yesSteps": [{"type": "move_stage", "config": {"stage": "qualified"}}],
            "noSteps": [
                {"type": "send_text", "config": {"body": "Any questions about the guide?"}}
            ],
        },
    },
]
NO_SHOW_AUTOMATION = {
    "name": "Win back a no-show",
    "enabled": True,
    "trigger": {"type": "appointment_no_show"},
    "steps": [
        {"type": "send_text", "config": {"body": "Sorry we missed each other, {first_name}!"}},
        WAIT_ONE_DAY,
        _build_email_step("Shall we find a new time?", "Reply with a day that suits you."),
    ],
}
TESTIMONIAL_AUTOMATION = {
    "name": "Ask for a testimonial",
    "trigger": {"type": "appointment_completed"},
    "steps": [
        WAIT_ONE_DAY,
        _build_email_step("How was our session?", "Would you share a line or two about it?"),
    ],
}


def seed_automations(session: Session, workspace: Workspace, now: datetime) -> None:
    def insert_demo_automation(body: dict[str, Any], age_days: int) -> Automation:
        created_at = now - timedelta(days=age_days)
        return insert_automation(
            session, workspace, AutomationCreate.model_validate(body), created_at
        )

    insert_demo_automation(TESTIMONIAL_AUTOMATION, 220)
    no_show = insert_demo_automation(NO_SHOW_AUTOMATION, 215)
    contact = get_demo_contact(session, workspace, "Jonas")
    seed_run(session, workspace, no_show, contact, now - timedelta(days=3), now)
    form = get_demo_form(session, workspace, "Pricing guide signup")
    welcome_body = {
        "name": "Welcome new leads",
        "enabled": True,
        "trigger": {"type": "form_submitted", "filter": {"formId": form.id}},
        "steps": WELCOME_STEPS,
        "exitCondition": {"rules": [{"field": "stage", "op": "is", "value": ["customer"]}]},
    }
    _seed_welcome_runs(session, workspace, insert_demo_automation(welcome_body, 210), now)


def _seed_welcome_runs(
    session: Session, workspace: Workspace, automation: Automation, now: datetime
) -> None:
    earlier_leads = select(Contact).where(
        Contact.workspace_id == workspace.id,
        Contact.source == "Free pricing guide",
        Contact.first_name.in_(FIRST_NAMES),
        Contact.created_at < now - timedelta(days=1),
    )
    for contact in session.scalars(earlier_leads).all():
        seed_run(session, workspace, automation, contact, contact.created_at, now)
    sofia, tom, noor, priya = (
        get_demo_contact(session, workspace, name) for name in ("Sofia", "Tom", "Noor", "Priya")
    )
    seed_run(session, workspace, automation, sofia, now - timedelta(hours=2), now)
    seed_run(session, workspace, automation, tom, now - timedelta(hours=6), now)
    seed_failed_run(session, workspace, automation, priya, now - timedelta(hours=9))
    stopped_run = seed_run(session, workspace, automation, noor, now - timedelta(hours=11), now)
    cancel_runs(
        session,
        workspace.id,
        AutomationRun.id == stopped_run.id,
        CancellationReason.STOPPED_BY_USER,
        now - timedelta(hours=8),
    )
