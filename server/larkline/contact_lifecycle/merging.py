"""A merge keeps the target contact, moves the source's history to it and deletes the source."""

from datetime import datetime
from typing import Any, get_args

from sqlalchemy import Column, update
from sqlalchemy.orm import Session

from larkline.automations.stopping import cancel_duplicate_runs
from larkline.campaigns.merging import delete_duplicate_recipients
from larkline.contacts.opt_outs import OptOutChannel, add_opt_out, find_opt_out, get_opt_out_address
from larkline.contacts.records import update_derived_columns
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.enrollments.merging import merge_enrollments
from larkline.events.recording import record_events
from larkline.messaging.conversations import merge_conversations
from larkline.models.base import Base
from larkline.models.contacts import Contact, Stage
from larkline.models.events import EventType
from larkline.tags.assignments import transfer_tags

FILLABLE_COLUMN_NAMES = [
    "first_name",
    "last_name",
    "email",
    "phone",
    "ig_handle",
    "ig_id",
    "fb_id",
    "source",
    "follow_up_on",
]


def build_merged_values(source: Contact, target: Contact) -> dict[str, Any]:
    """Return the column values of target with its blanks filled. Stage `new` counts as blank."""
    stage_owner = source if target.stage == Stage.NEW else target
    return {
        **{name: getattr(target, name) or getattr(source, name) for name in FILLABLE_COLUMN_NAMES},
        "custom_values": source.custom_values | target.custom_values,
        "stage": stage_owner.stage,
        "stage_changed_at": stage_owner.stage_changed_at,
        "created_at": min(source.created_at, target.created_at),
    }


def merge_into_contact(session: Session, source: Contact, target: Contact, now: datetime) -> None:
    """Merge source into target. The caller holds the row locks of both."""
    merged_values = build_merged_values(source, target)
    cancel_duplicate_runs(session, source, target, now)
    _move_history(session, source, target)
    session.delete(source)
    # The unique email index requires the deletion of source before target takes its email.
    session.flush()
    for name, value in merged_values.items():
        setattr(target, name, value)
    target.updated_at = now
    update_derived_columns(session, target)
    _copy_opt_outs(session, source, target, now)
    data = {"name": source.display_name, "email": source.email, "phone": source.phone}
    record_events(
        session, target.workspace_id, [target.id], EventType.CONTACT_MERGED, now, data=data
    )
    invalidate_topics(session, target.workspace_id, *Topic)


def list_contact_reference_columns() -> list[Column[Any]]:
    """Return every foreign key column that refers to contacts.id."""
    return [
        foreign_key.parent
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Contact.__table__
    ]


def _move_history(session: Session, source: Contact, target: Contact) -> None:
    # A table with a unique key on its contact column must be emptied of source's rows here.
    transfer_tags(session, source.id, target.id)
    merge_enrollments(session, source.id, target.id)
    merge_conversations(session, source, target)
    delete_duplicate_recipients(session, source.id, target.id)
    for column in list_contact_reference_columns():
        session.execute(update(column.table).where(column == source.id).values({column: target.id}))


def _copy_opt_outs(session: Session, source: Contact, target: Contact, now: datetime) -> None:
    """The two are one person, so an opt-out of source's address extends to target's."""
    for channel in get_args(OptOutChannel):
        opt_out = find_opt_out(session, source.workspace_id, get_opt_out_address(source, channel))
        address = get_opt_out_address(target, channel)
        if opt_out is not None and address is not None:
            add_opt_out(session, target.workspace_id, channel, address, opt_out.cause, now)
