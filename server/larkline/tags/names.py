from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError
from larkline.models.tags import Tag

# Built once, because each tag rule runs one, and building it costs more than running it.
SELECT_TAGS = (
    select(Tag)
    .where(
        Tag.workspace_id == bindparam("workspace_id"), Tag.normalized_name.in_(bindparam("names"))
    )
    .order_by(Tag.normalized_name)
)
SELECT_TAG_IDS = SELECT_TAGS.with_only_columns(Tag.id)


def normalize_tag_name(name: str) -> str:
    """Return the form in which tag names are compared."""
    return _collapse_whitespace(name).casefold()


def find_tags(session: Session, workspace_id: UUID, names: Iterable[str]) -> list[Tag]:
    return list(session.scalars(SELECT_TAGS, _build_parameters(workspace_id, names)))


def find_tag_ids(session: Session, workspace_id: UUID, names: Iterable[str]) -> list[UUID]:
    return list(session.scalars(SELECT_TAG_IDS, _build_parameters(workspace_id, names)))


def get_or_create_tags(session: Session, workspace_id: UUID, names: Iterable[str]) -> list[Tag]:
    """Return one tag per distinct name. A new tag keeps the first spelling in names."""
    spellings = [_collapse_whitespace(name) for name in names if name.strip()]
    if not spellings:
        return []
    rows = [
        {"workspace_id": workspace_id, "name": name, "normalized_name": normalize_tag_name(name)}
        for name in sorted(spellings, key=normalize_tag_name)
    ]
    session.execute(insert(Tag).on_conflict_do_nothing(), rows)
    return find_tags(session, workspace_id, spellings)


def set_tag_name(session: Session, tag: Tag, name: str) -> None:
    """Rename tag. Contacts and segment rules refer to it by id, so they follow."""
    tag.name = _collapse_whitespace(name)
    tag.normalized_name = normalize_tag_name(name)
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError(
            "tag_name_taken", "name is used by another tag", {"name": "tag_name_taken"}
        ) from error


def _build_parameters(workspace_id: UUID, names: Iterable[str]) -> dict[str, object]:
    return {"workspace_id": workspace_id, "names": [normalize_tag_name(name) for name in names]}


def _collapse_whitespace(name: str) -> str:
    return " ".join(name.split())
