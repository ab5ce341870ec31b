from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from larkline.models.contacts import Contact
from larkline.models.tags import ContactTag, Tag
from larkline.tags.schemas import TagResponse


def serialize_tags(session: Session, workspace_id: UUID, tags: Sequence[Tag]) -> list[TagResponse]:
    """Return tags with their counts of live contacts, in one query."""
    # Deleted contacts are few, so an anti-join is cheaper than a join to the live ones.
    is_deleted = exists().where(
        Contact.id == ContactTag.contact_id,
        Contact.workspace_id == workspace_id,
        Contact.deleted_at.is_not(None),
    )
    rows = session.execute(
        select(ContactTag.tag_id, func.count())
        .where(ContactTag.tag_id.in_([tag.id for tag in tags]), ~is_deleted)
        .group_by(ContactTag.tag_id)
    )
    counts = dict(rows.all())
    return [
        TagResponse(id=tag.id, name=tag.name, contact_count=counts.get(tag.id, 0)) for tag in tags
    ]
