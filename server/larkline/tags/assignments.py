"""The only writers of contact_tags, so that every change has its consequences."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.core.id_arrays import build_id_array
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.enrollments.tag_access import grant_tag_courses, revoke_tag_courses
from larkline.events.recording import record_events
from larkline.models.contacts import Contact
from larkline.models.events import EventType
from larkline.models.tags import ContactTag, Tag
from larkline.row_counts.contact_locks import select_contact_liveness

# A column for a query on Contact: the sorted names of each contact's tags.
TAG_NAMES = func.array(
    select(Tag.name)
    .join(ContactTag)
    .where(ContactTag.contact_id == Contact.id)
    .order_by(Tag.normalized_name)
    .scalar_subquery(),
    type_=ARRAY(Text, dimensions=1),
).label("tags")


def add_tags(
    session: Session, contact_ids: Collection[UUID], tags: Iterable[Tag], now: datetime
) -> None:
    """Add tags to contact_ids. A contact that already has a tag gets no event for it."""
    for tag in tags:
        rows = select_contact_liveness(contact_ids).add_columns(literal(tag.id))
        tagged_ids = session.scalars(
            insert(ContactTag)
            .from_select(["contact_id", "is_contact_live", "tag_id"], rows)
            .on_conflict_do_nothing()
            .returning(ContactTag.contact_id)
        ).all()
        _record_change(session, tag, tagged_ids, EventType.TAG_ADDED, now)
        grant_tag_courses(session, tag, tagged_ids, now)


def remove_tags(
    session: Session, contact_ids: Collection[UUID], tags: Iterable[Tag], now: datetime
) -> None:
    id_array = build_id_array(contact_ids)
    for tag in tags:
        untagged_ids = session.scalars(
            delete(ContactTag)
            .where(ContactTag.tag_id == tag.id, ContactTag.contact_id == any_(id_array))
            .returning(ContactTag.contact_id)
        ).all()
        _record_change(session, tag, untagged_ids, EventType.TAG_REMOVED, now)
        revoke_tag_courses(session, tag, untagged_ids, now)


def transfer_tags(session: Session, source_contact_id: UUID, target_contact_id: UUID) -> None:
    """Move the tags of a merged contact. Its own tag events move with it, so none is recorded."""
    is_source_row = ContactTag.contact_id == source_contact_id
    rows = select(literal(target_contact_id), ContactTag.tag_id).where(is_source_row)
    session.execute(
        insert(ContactTag).from_select(["contact_id", "tag_id"], rows).on_conflict_do_nothing()
    )
    session.execute(delete(ContactTag).where(is_source_row))


def _record_change(
    session: Session, tag: Tag, contact_ids: Collection[UUID], event_type: EventType, now: datetime
) -> None:
    record_events(
        session,
        tag.workspace_id,
        contact_ids,
        event_type,
        now,
        subject_id=tag.id,
        data={"name": tag.name},
    )
    invalidate_topics(session, tag.workspace_id, Topic.CONTACTS)
