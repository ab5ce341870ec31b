from datetime import datetime

from sqlalchemy import select, true
from sqlalchemy.orm import Session

from larkline.contacts.filters import ContactFilterQuery, compile_filter
from larkline.models.contacts import Contact
from larkline.models.tags import ContactTag
from larkline.models.workspaces import Workspace
from larkline.row_counts.queries import load_row_counts
from larkline.segments.comparisons import Condition
from larkline.tags.names import find_tag_ids

# Below this share, reading every tagged contact is faster than passing the others.
MIN_HASHED_SHARE = 0.002
MAX_HASHED_ID_COUNT = 30_000


def compile_page_filter(
    session: Session, workspace: Workspace, query: ContactFilterQuery, now: datetime
) -> Condition:
    """Return the equivalent of compile_filter that is fastest for one sorted page.

    PostgreSQL looks up the tags of each contact that it passes, which is 5,000 lookups for a page
    of a tag that 1% have. IS TRUE makes it test a hash table of the tagged ids instead.
    """
    if not query.tags:
        return compile_filter(session, workspace, query, now)
    tag_ids = find_tag_ids(session, workspace.id, query.tags)
    tagged_count = load_row_counts(session, ContactTag, tag_ids).total()
    contact_count = load_row_counts(session, Contact, [workspace.id]).total()
    if not MIN_HASHED_SHARE * contact_count <= tagged_count <= MAX_HASHED_ID_COUNT:
        return compile_filter(session, workspace, query, now)
    tagged_ids = select(ContactTag.contact_id).where(ContactTag.tag_id.in_(tag_ids))
    other_criteria = compile_filter(session, workspace, query.model_copy(update={"tags": []}), now)
    return other_criteria & Contact.id.in_(tagged_ids).is_(true())
