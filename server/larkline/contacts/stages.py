from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from larkline.core.id_arrays import match_ids
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.events.recording import record_events
from larkline.models.contacts import Contact, Stage
from larkline.models.events import EventType


def change_stage(
    session: Session, workspace_id: UUID, contact_ids: Collection[UUID], stage: Stage, now: datetime
) -> None:
    """Move contact_ids to stage. A contact that is already in stage gets no event."""
    moved_ids = session.scalars(
        update(Contact)
        .where(
            Contact.workspace_id == workspace_id,
            match_ids(Contact.id, contact_ids),
            Contact.stage != stage,
        )
        # With last_activity_at set here, record_events does not write each row a second time.
        .values(
            stage=stage,
            stage_changed_at=now,
            last_activity_at=func.greatest(Contact.last_activity_at, now),
        )
        .returning(Contact.id)
    ).all()
    record_events(
        session, workspace_id, moved_ids, EventType.STAGE_CHANGED, now, data={"stage": stage}
    )
    invalidate_topics(session, workspace_id, Topic.CONTACTS)
