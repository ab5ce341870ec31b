from collections.abc import Sequence
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from larkline.contact_lifecycle.restoration import RETENTION_PERIOD
from larkline.media.storage import get_media_path
from larkline.models.contacts import Contact
from larkline.models.media import Media
from larkline.models.messaging import Message, message_attachments
from larkline.runtime.context import get_settings

PURGE_BATCH_SIZE = 500


def claim_expired_contact_ids(session: Session, now: datetime) -> Sequence[UUID]:
    return session.scalars(
        select(Contact.id)
        .where(Contact.deleted_at <= now - RETENTION_PERIOD)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()


def purge_contacts(session: Session, contact_ids: Sequence[UUID]) -> None:
    """Delete contact_ids permanently. Foreign keys delete their history and anonymize payments."""
    for path in _delete_attachment_rows(session, contact_ids):
        # missing_ok: a transaction that failed after this point is repeated.
        path.unlink(missing_ok=True)
    session.execute(delete(Contact).where(Contact.id.in_(contact_ids)))


def _delete_attachment_rows(session: Session, contact_ids: Sequence[UUID]) -> list[Path]:
    """Delete the private media that only messages of contact_ids use, and return their paths."""
    attachments = select(message_attachments.c.media_id).join(Message)
    is_used_by_others = attachments.where(
        message_attachments.c.media_id == Media.id, Message.contact_id.not_in(contact_ids)
    ).exists()
    rows = session.execute(
        delete(Media)
        .where(
            Media.is_private,
            Media.id.in_(attachments.where(Message.contact_id.in_(contact_ids))),
            ~is_used_by_others,
        )
        .returning(Media.workspace_id, Media.id)
    )
    return [get_media_path(get_settings(session), row.workspace_id, row.id) for row in rows]
