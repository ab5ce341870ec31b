"""Finds the contacts that may be the same person as one that is being entered or merged."""

from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from larkline.contacts.summary import ContactSummary
from larkline.core.addresses import normalize_email, normalize_phone_number
from larkline.core.schemas import ApiModel, ShortText
from larkline.core.search_text import build_search_text
from larkline.models.contacts import Contact
from larkline.models.workspaces import Workspace

MatchedField = Literal["email", "phone", "name"]

MAX_MATCH_COUNT_PER_FIELD = 3


class DuplicateSearch(ApiModel):
    """Values as typed. One that is incomplete matches nothing."""

    first_name: ShortText | None = None
    last_name: ShortText | None = None
    email: ShortText | None = None
    phone: ShortText | None = None
    excluded_id: UUID | None = None


class DuplicateMatch(ApiModel):
    contact: ContactSummary
    matched_field: MatchedField


def find_duplicates(
    session: Session, workspace: Workspace, search: DuplicateSearch
) -> list[DuplicateMatch]:
    """Return each matching contact once, with the most conclusive field that it matches."""
    matches: dict[UUID, DuplicateMatch] = {}
    for field, condition in _build_conditions(search, workspace.country).items():
        contacts = session.scalars(
            select(Contact)
            .where(
                Contact.workspace_id == workspace.id,
                Contact.deleted_at.is_(None),
                Contact.id.is_distinct_from(search.excluded_id),
                condition,
            )
            .limit(MAX_MATCH_COUNT_PER_FIELD)
        )
        for contact in contacts:
            matches.setdefault(contact.id, DuplicateMatch(contact=contact, matched_field=field))
    return list(matches.values())


def _build_conditions(
    search: DuplicateSearch, country: str
) -> dict[MatchedField, ColumnElement[bool]]:
    conditions: dict[MatchedField, ColumnElement[bool]] = {}
    if email := normalize_email(search.email or ""):
        conditions["email"] = Contact.email == email
    if phone := normalize_phone_number(search.phone or "", country):
        conditions["phone"] = Contact.phone == phone
    if search.first_name and search.last_name:
        name_prefix = f"{build_search_text(search.first_name, search.last_name)} "
        conditions["name"] = Contact.search_text.startswith(name_prefix, autoescape=True)
    return conditions
