from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from larkline.models.counts import TagCountDelta
from larkline.models.tags import Tag
from larkline.tags.schemas import TagResponse


def serialize_tags(session: Session, tags: Sequence[Tag]) -> list[TagResponse]:
    """Return tags with their counts of live contacts, in one query."""
    rows = session.execute(
        select(TagCountDelta.tag_id, func.sum(TagCountDelta.delta))
        .where(TagCountDelta.tag_id.in_([tag.id for tag in tags]))
        .group_by(TagCountDelta.tag_id)
    )
    counts = dict(rows.all())
    return [
        TagResponse(id=tag.id, name=tag.name, contact_count=counts.get(tag.id, 0)) for tag in tags
    ]
