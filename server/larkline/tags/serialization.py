from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.orm import Session

from larkline.models.contacts import Contact
from larkline.models.counts import TagCountDelta
from larkline.models.tags import ContactTag, Tag
from larkline.tags.schemas import TagResponse


def serialize_tags(session: Session, workspace_id: UUID, tags: Sequence[Tag]) -> list[TagResponse]:
    """Return tags with their counts of live contacts, in one query."""
    stored_deltas = select(TagCountDelta.tag_id, TagCountDelta.delta).where(
        TagCountDelta.tag_id.in_([tag.id for tag in tags])
    )
    deleted_contact_deltas = (
        select(ContactTag.tag_id, literal(-1))
        .join(Contact)
        .where(Contact.workspace_id == workspace_id, Contact.deleted_at.is_not(None))
    )
    tag_id, delta = union_all(stored_deltas, deleted_contact_deltas).subquery().columns
    counts = dict(session.execute(select(tag_id, func.sum(delta)).group_by(tag_id)).all())
    return [
        TagResponse(id=tag.id, name=tag.name, contact_count=counts.get(tag.id, 0)) for tag in tags
    ]
