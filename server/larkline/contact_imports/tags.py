"""The writers of an import's contact_tags rows."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from larkline.contact_imports.bulk_sql import build_bulk_insert
from larkline.contact_imports.course_access import grant_imported_courses
from larkline.contact_imports.matching import MatchedRow
from larkline.contact_imports.schemas import ImportOptions
from larkline.models.contact_imports import ContactImport
from larkline.models.events import Event, EventType
from larkline.models.tags import ContactTag, Tag
from larkline.tags.names import get_or_create_tags, normalize_tag_name


def write_tags(
    session: Session, contact_import: ContactImport, matched_rows: Sequence[MatchedRow]
) -> None:
    """Add the tags of matched_rows. Events are recorded only if the import starts automations."""
    names = dict.fromkeys(name for row, _ in matched_rows for name in row.tag_names)
    tags = get_or_create_tags(session, contact_import.workspace_id, names)
    id_by_normalized_name = {tag.normalized_name: tag.id for tag in tags}
    id_by_name = {name: id_by_normalized_name[normalize_tag_name(name)] for name in names}
    assignments = [
        {"contact_id": contact.id, "tag_id": id_by_name[name]}
        for row, contact in matched_rows
        for name in row.tag_names
    ]
    statement = build_bulk_insert(
        ContactTag, ["contact_id", "tag_id"], assignments, import_id=contact_import.id
    ).on_conflict_do_nothing()
    if ImportOptions.model_validate(contact_import.options).starts_automations:
        added = session.execute(statement.returning(ContactTag.contact_id, ContactTag.tag_id)).all()
        _record_tag_events(session, contact_import, tags, added)
    else:
        session.execute(statement)
    grant_imported_courses(session, contact_import, assignments)


def remove_imported_tags(session: Session, contact_import: ContactImport) -> None:
    workspace_tag_ids = select(Tag.id).where(Tag.workspace_id == contact_import.workspace_id)
    session.execute(
        delete(ContactTag)
        .where(ContactTag.tag_id.in_(workspace_tag_ids), ContactTag.import_id == contact_import.id)
        .execution_options(synchronize_session=False)
    )


def _record_tag_events(
    session: Session,
    contact_import: ContactImport,
    tags: list[Tag],
    added: Sequence[tuple[UUID, UUID]],
) -> None:
    data_by_tag_id = {tag.id: {"name": tag.name, "import_id": contact_import.id} for tag in tags}
    events = [
        {"contact_id": contact_id, "subject_id": tag_id, "data": data_by_tag_id[tag_id]}
        for contact_id, tag_id in added
    ]
    session.execute(
        build_bulk_insert(
            Event,
            ["contact_id", "subject_id", "data"],
            events,
            workspace_id=contact_import.workspace_id,
            type=EventType.TAG_ADDED,
            occurred_at=contact_import.started_at,
        )
    )
