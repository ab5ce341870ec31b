from collections.abc import Sequence

from sqlalchemy.orm import Session

from larkline.models.tags import ContactTag, Tag
from larkline.row_counts.queries import load_row_counts
from larkline.tags.schemas import TagResponse


def serialize_tags(session: Session, tags: Sequence[Tag]) -> list[TagResponse]:
    """Return tags with their counts of live contacts, in one query."""
    counts = load_row_counts(session, ContactTag, [tag.id for tag in tags])
    return [TagResponse(id=tag.id, name=tag.name, contact_count=counts[tag.id]) for tag in tags]
