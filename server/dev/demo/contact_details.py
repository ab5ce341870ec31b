from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from dev.demo.contacts import get_demo_contact
from dev.demo.workspace import get_demo_owner
from larkline.contacts.notes import insert_note
from larkline.contacts.opt_outs import add_opt_out
from larkline.contacts.records import insert_contact
from larkline.core.time_zones import get_local_date
from larkline.events.recording import record_events
from larkline.models.contacts import Contact, OptOutCause
from larkline.models.custom_fields import CustomField, CustomFieldType
from larkline.models.events import EventType
from larkline.models.notes import Note
from larkline.models.workspaces import Workspace

# name, type, options
CUSTOM_FIELDS: list[tuple[str, CustomFieldType, list[str]]] = [
    ("Main goal", CustomFieldType.TEXT, []),
    ("Program", CustomFieldType.CHOICE, ["One to one", "Mastermind", "Self-paced"]),
    ("Years in business", CustomFieldType.NUMBER, []),
    ("Birthday", CustomFieldType.DATE, []),
]
# Values in the order of CUSTOM_FIELDS.
CUSTOM_VALUES: dict[str, list[str | int]] = {
    "Amara": ["Fill my spring group program", "Mastermind", 4, "1988-04-17"],
    "Daniel": ["Go full time by summer", "One to one"],
    "Lena": ["Raise my rates without losing clients", "One to one", 7],
    "Grace": ["Hire a first assistant", "Mastermind", 2],
}
# first_name, age_days, body
NOTES = [
    ("Amara", 20, "Wants 12 people in her spring group. Nervous about pricing, so start there."),
    ("Daniel", 4, "Leaves his agency job in March. Asked about paying in two parts."),
    ("Priya", 3, "Loved the pricing reel. Prefers texts, and is free after 4 PM."),
    ("Lena", 9, "Raised her rate to $220 and kept every client. Ask for a testimonial."),
]
FOLLOW_UP_OFFSET_DAYS = {"Priya": 0, "Tom": -1, "Noor": 4}
DAYS_IN_STAGE = {"Amara": 30, "Daniel": 5, "Priya": 3, "Jonas": 4, "Lena": 80, "Noor": 9}
# first_name, last_name, days since deletion
DELETED_CONTACTS = [("Felix", "Moreau", 2), ("Harriet", "Stone", 27)]


def seed_contact_details(session: Session, workspace: Workspace, now: datetime) -> None:
    _seed_custom_fields(session, workspace, now)
    _seed_notes(session, workspace, now)
    _seed_lead_progress(session, workspace, now)
    _seed_duplicate_and_deleted_contacts(session, workspace, now)
    unsubscribed_at = now - timedelta(days=11)
    add_opt_out(
        session,
        workspace.id,
        "email",
        "noor@example.com",
        OptOutCause.UNSUBSCRIBED,
        unsubscribed_at,
    )


def _seed_custom_fields(session: Session, workspace: Workspace, now: datetime) -> None:
    fields = [
        CustomField(
            workspace_id=workspace.id,
            name=name,
            type=field_type,
            options=options,
            created_at=now - timedelta(days=100 - index),
        )
        for index, (name, field_type, options) in enumerate(CUSTOM_FIELDS)
    ]
    session.add_all(fields)
    session.flush()
    for first_name, values in CUSTOM_VALUES.items():
        get_demo_contact(session, workspace, first_name).custom_values = {
            str(field.id): value for field, value in zip(fields, values, strict=False)
        }


def _seed_notes(session: Session, workspace: Workspace, now: datetime) -> None:
    author = get_demo_owner(session)
    for first_name, age_days, body in NOTES:
        contact = get_demo_contact(session, workspace, first_name)
        note = Note(workspace_id=workspace.id, contact_id=contact.id, author=author, body=body)
        insert_note(session, note, now - timedelta(days=age_days))


def _seed_lead_progress(session: Session, workspace: Workspace, now: datetime) -> None:
    today = get_local_date(now, workspace.time_zone)
    for first_name, offset_days in FOLLOW_UP_OFFSET_DAYS.items():
        contact = get_demo_contact(session, workspace, first_name)
        contact.follow_up_on = today + timedelta(days=offset_days)
    for first_name, day_count in DAYS_IN_STAGE.items():
        contact = get_demo_contact(session, workspace, first_name)
        contact.stage_changed_at = now - timedelta(days=day_count)
        record_events(
            session,
            workspace.id,
            [contact.id],
            EventType.STAGE_CHANGED,
            contact.stage_changed_at,
            data={"stage": contact.stage},
        )


def _seed_duplicate_and_deleted_contacts(
    session: Session, workspace: Workspace, now: datetime
) -> None:
    created_at = now - timedelta(days=60)
    duplicate = Contact(
        workspace_id=workspace.id,
        first_name="G.",
        last_name="Adeyemi",
        email="studio@example.com",
        phone=get_demo_contact(session, workspace, "Grace").phone,
        source="Webinar",
    )
    insert_contact(session, duplicate, created_at)
    for first_name, last_name, age_days in DELETED_CONTACTS:
        contact = Contact(
            workspace_id=workspace.id,
            first_name=first_name,
            last_name=last_name,
            email=f"{first_name.lower()}@example.com",
            deleted_at=now - timedelta(days=age_days),
        )
        insert_contact(session, contact, created_at)
