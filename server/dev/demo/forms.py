from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.contacts import get_demo_contact
from larkline.forms.answers import Answers
from larkline.forms.submissions import submit_form
from larkline.models.forms import Form
from larkline.models.workspaces import Workspace

NAME_AND_EMAIL_FIELDS: list[dict[str, Any]] = [
    {
        "key": "first_name",
        "label": "First name",
        "type": "text",
        "required": True,
        "contact_field": "first_name",
    },
    {"key": "email", "label": "Email", "type": "email", "required": True, "contact_field": "email"},
]
FIELDS_BY_FORM_NAME: dict[str, list[dict[str, Any]]] = {
    "Strategy session intake": [
        {
            "key": "goal",
            "label": "What would make this hour a win?",
            "type": "long_text",
            "required": True,
        },
        {
            "key": "list_size",
            "label": "How big is your email list?",
            "type": "choice",
            "options": ["Under 1,000", "1,000 to 5,000", "Over 5,000"],
        },
    ],
    "Discovery call intake": [
        {
            "key": "business",
            "label": "What do you do, and who for?",
            "type": "long_text",
            "required": True,
        },
        {
            "key": "referrer",
            "label": "How did you hear about me?",
            "type": "choice",
            "options": ["Podcast", "Instagram", "Webinar", "A friend"],
        },
    ],
    "Pricing guide signup": NAME_AND_EMAIL_FIELDS,
    "Mastermind application": [
        *NAME_AND_EMAIL_FIELDS,
        {"key": "phone", "label": "Phone", "type": "phone", "contact_field": "phone"},
        {
            "key": "goal",
            "label": "Where do you want to be in six months?",
            "type": "long_text",
            "required": True,
        },
        {
            "key": "commitment",
            "label": "I can join two live calls a month",
            "type": "checkbox",
            "required": True,
        },
    ],
}
# form_name, first_name, source, age_hours, answers other than first name and email
ENTRIES: list[tuple[str, str, str, int, Answers]] = [
    ("Pricing guide signup", "Sofia", "Free pricing guide", 47, {}),
    ("Pricing guide signup", "Tom", "Free pricing guide", 70, {}),
    ("Pricing guide signup", "Priya", "Free pricing guide", 125, {}),
    (
        "Mastermind application",
        "Daniel",
        "Spring mastermind",
        98,
        {
            "goal": "Out of one-to-one work, with a group program that fills itself.",
            "commitment": True,
        },
    ),
    (
        "Mastermind application",
        "Amara",
        "Spring mastermind",
        790,
        {"goal": "Two launches a year and Fridays off.", "commitment": True},
    ),
    (
        "Mastermind application",
        "Grace",
        "Spring mastermind",
        1300,
        {"goal": "A waitlist, and my first hire.", "commitment": True},
    ),
]


def seed_forms(session: Session, workspace: Workspace, now: datetime) -> None:
    for index, (name, fields) in enumerate(FIELDS_BY_FORM_NAME.items()):
        created_at = now - timedelta(days=150 + index)
        session.add(
            Form(workspace_id=workspace.id, name=name, fields=fields, created_at=created_at)
        )
    for form_name, first_name, source, age_hours, answers in ENTRIES:
        contact = get_demo_contact(session, workspace, first_name)
        submit_form(
            session,
            get_demo_form(session, workspace, form_name),
            contact,
            {"first_name": first_name, "email": contact.email or "", **answers},
            now - timedelta(hours=age_hours),
            source=source,
        )


def get_demo_form(session: Session, workspace: Workspace, name: str) -> Form:
    return session.scalars(
        select(Form).where(Form.workspace_id == workspace.id, Form.name == name)
    ).one()
