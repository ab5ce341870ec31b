"""The demo workspace's contacts: nine that every feature refers to, and a generated list."""

import itertools
import random
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contacts.records import insert_contact
from larkline.core.search_text import normalize_search_text
from larkline.models.contacts import Contact, Stage
from larkline.models.workspaces import Workspace
from larkline.tags.assignments import add_tags
from larkline.tags.names import get_or_create_tags

# first_name, last_name, stage, source, age_days, tags
FEATURED_CONTACTS = [
    ("Amara", "Lindqvist", Stage.CUSTOMER, "Instagram", 41, ["vip", "mastermind", "webinar"]),
    ("Daniel", "Reyes", Stage.QUALIFIED, "Webinar", 12, ["webinar"]),
    ("Priya", "Raman", Stage.CONTACTED, "Instagram", 6, []),
    ("Sofia", "Marchetti", Stage.NEW, "Free pricing guide", 2, ["free guide"]),
    ("Tom", "Whitfield", Stage.NEW, "Podcast", 3, ["podcast"]),
    ("Jonas", "Okafor", Stage.CONTACTED, "Webinar", 14, ["webinar"]),
    ("Lena", "Chen", Stage.CUSTOMER, "Referral", 95, ["vip"]),
    ("Noor", "Bakker", Stage.CONTACTED, "Podcast", 19, ["podcast"]),
    ("Grace", "Adeyemi", Stage.CUSTOMER, "Referral", 130, ["mastermind"]),
]
FIRST_NAMES = [
    "Zoë",
    "Hannah",
    "Marcus",
    "Inés",
    "Keiko",
    "Oliver",
    "Tess",
    "Ravi",
    "Chloé",
    "Nadia",
    "Ben",
    "Imani",
]
LAST_NAMES = [
    "Müller",
    "Brooks",
    "Tanaka",
    "Oyelaran",
    "Novak",
    "Haddad",
    "Price",
    "Castillo",
    "Berg",
    "Sullivan",
]
TAGS_BY_SOURCE = {
    "Webinar": ["webinar"],
    "Free pricing guide": ["free guide", "newsletter"],
    "Podcast": ["podcast"],
    "Instagram": ["newsletter"],
    "Referral": [],
}
STAGE_WEIGHTS = [8, 5, 3, 4, 1]


def seed_contacts(session: Session, workspace: Workspace, now: datetime) -> None:
    _seed_generated_contacts(session, workspace, now)
    for index, (first_name, last_name, stage, source, age_days, tags) in enumerate(
        FEATURED_CONTACTS
    ):
        contact = Contact(
            workspace_id=workspace.id,
            first_name=first_name,
            last_name=last_name,
            email=f"{first_name.lower()}@example.com",
            phone=f"+1202555014{index + 1}",
            stage=stage,
            source=source,
        )
        _insert_tagged_contact(session, contact, tags, now - timedelta(days=age_days))


def get_demo_contact(session: Session, workspace: Workspace, first_name: str) -> Contact:
    """Return the one of FEATURED_CONTACTS that has first_name."""
    email = f"{first_name.lower()}@example.com"
    return session.scalars(
        select(Contact).where(Contact.workspace_id == workspace.id, Contact.email == email)
    ).one()


def _seed_generated_contacts(session: Session, workspace: Workspace, now: datetime) -> None:
    generator = random.Random(1)
    for index, (first_name, last_name) in enumerate(itertools.product(FIRST_NAMES, LAST_NAMES)):
        source = generator.choice(list(TAGS_BY_SOURCE))
        age = timedelta(days=200 * generator.random() ** 2.2, hours=5)
        contact = Contact(
            workspace_id=workspace.id,
            first_name=first_name,
            last_name=last_name,
            email=normalize_search_text(f"{first_name}.{last_name}@example.com"),
            phone=f"+141555501{index // 2:02d}" if index % 2 else None,
            stage=Stage.NEW if age.days < 4 else generator.choices(list(Stage), STAGE_WEIGHTS)[0],
            source=source,
        )
        _insert_tagged_contact(session, contact, TAGS_BY_SOURCE[source], now - age)


def _insert_tagged_contact(
    session: Session, contact: Contact, tag_names: list[str], created_at: datetime
) -> None:
    insert_contact(session, contact, created_at)
    add_tags(
        session,
        [contact.id],
        get_or_create_tags(session, contact.workspace_id, tag_names),
        created_at,
    )
