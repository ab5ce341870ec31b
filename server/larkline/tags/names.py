from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.models.tags import Tag


def normalize_tag_name(name: str) -> str:
    """Return the form in which tag names are compared."""
    return " ".join(name.split()).casefold()


def find_tags(session: Session, workspace_id: UUID, names: Iterable[str]) -> list[Tag]:
    normalized_names = [normalize_tag_name(name) for name in names]
    return list(
        session.scalars(
            select(Tag)
            .where(Tag.workspace_id == workspace_id, Tag.normalized_name.in_(normalized_names))
            .order_by(Tag.normalized_name)
        )
    )


def get_or_create_tags(session: Session, workspace_id: UUID, names: Iterable[str]) -> list[Tag]:
    """Return one tag per distinct name. A new tag keeps the first spelling in names."""
    spellings = [" ".join(name.split()) for name in names if name.strip()]
    if not spellings:
        return []
    rows = [
        {"workspace_id": workspace_id, "name": name, "normalized_name": normalize_tag_name(name)}
        for name in sorted(spellings, key=normalize_tag_name)
    ]
    session.execute(insert(Tag).on_conflict_do_nothing(), rows)
    return find_tags(session, workspace_id, spellings)
