"""Opt-outs belong to an address, so they apply to every contact that has or later gets it."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.core.cryptography import hash_secret
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.events.recording import record_events
from larkline.models.contacts import Contact, OptOut, OptOutCause
from larkline.models.events import EventType
from larkline.runtime.context import get_settings

OptOutChannel = Literal["email", "sms"]


def get_opt_out_address(contact: Contact, channel: OptOutChannel) -> str | None:
    return contact.email if channel == "email" else contact.phone


def find_opt_out(session: Session, workspace_id: UUID, address: str | None) -> OptOut | None:
    if address is None:
        return None
    return session.get(OptOut, (workspace_id, hash_secret(get_settings(session), address)))


def add_opt_out(
    session: Session,
    workspace_id: UUID,
    channel: OptOutChannel,
    address: str,
    cause: OptOutCause,
    now: datetime,
) -> None:
    address_hash = hash_secret(get_settings(session), address)
    session.execute(
        insert(OptOut)
        .values(workspace_id=workspace_id, address_hash=address_hash, cause=cause, created_at=now)
        .on_conflict_do_nothing()
    )
    contact_ids = _set_contact_flags(session, workspace_id, channel, address, is_opted_out=True)
    data = {"channel": channel, "cause": cause}
    record_events(session, workspace_id, contact_ids, EventType.OPTED_OUT, now, data=data)


def remove_opt_out(
    session: Session, workspace_id: UUID, channel: OptOutChannel, address: str, now: datetime
) -> None:
    opt_out = find_opt_out(session, workspace_id, address)
    if opt_out is not None:
        session.delete(opt_out)
    contact_ids = _set_contact_flags(session, workspace_id, channel, address, is_opted_out=False)
    record_events(
        session, workspace_id, contact_ids, EventType.OPTED_IN, now, data={"channel": channel}
    )


def _set_contact_flags(
    session: Session,
    workspace_id: UUID,
    channel: OptOutChannel,
    address: str,
    *,
    is_opted_out: bool,
) -> list[UUID]:
    """Return the ids of the contacts whose flag changed."""
    address_column = Contact.email if channel == "email" else Contact.phone
    flag_column = Contact.email_opt_out if channel == "email" else Contact.sms_opt_out
    invalidate_topics(session, workspace_id, Topic.CONTACTS)
    return list(
        session.scalars(
            update(Contact)
            .where(
                Contact.workspace_id == workspace_id,
                address_column == address,
                flag_column != is_opted_out,
            )
            .values({flag_column: is_opted_out})
            .returning(Contact.id)
        )
    )
