"""Queues a marketing email or text for a batch of contacts, in two statements."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import func, insert, literal, select
from sqlalchemy.orm import Session

from larkline.campaigns.click_tracking import MESSAGE_ID_FIELD
from larkline.campaigns.content import MessageParts, get_merge_values, personalize_message
from larkline.core.id_arrays import build_id_array
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.core.json_rows import build_json_table
from larkline.inbox.restrictions import get_contact_address
from larkline.models.campaigns import SkipReason
from larkline.models.contacts import Contact
from larkline.models.events import Event, EventType
from larkline.models.messaging import (
    Channel,
    Message,
    MessageDirection,
    MessagePriority,
    MessageStatus,
)
from larkline.models.workspaces import Workspace


def queue_marketing_messages(
    session: Session,
    workspace: Workspace,
    contacts: Sequence[Contact],
    shared_parts: MessageParts,
    now: datetime,
    campaign_id: UUID | None = None,
) -> dict[UUID, UUID | SkipReason]:
    """Return, by contact id, the id of its message or the reason why it gets none."""
    results: dict[UUID, UUID | SkipReason] = {}
    rows = []
    for contact in contacts:
        if skip_reason := _find_skip_reason(contact, shared_parts.channel):
            results[contact.id] = skip_reason
        else:
            results[contact.id] = message_id = uuid4()
            rows.append(_build_message_row(workspace, contact, message_id, shared_parts, now))
    if rows:
        _insert_messages(session, [row | {"campaign_id": campaign_id} for row in rows])
        _insert_timeline_events(session, workspace.id, rows, now)
    return results


def _find_skip_reason(contact: Contact, channel: Channel) -> SkipReason | None:
    if contact.deleted_at is not None:
        return SkipReason.RECIPIENT_DELETED
    if not get_contact_address(contact, channel):
        return SkipReason.NO_ADDRESS
    is_opted_out = contact.email_opt_out if channel == Channel.EMAIL else contact.sms_opt_out
    return SkipReason.OPTED_OUT if is_opted_out else None


def _build_message_row(
    workspace: Workspace,
    contact: Contact,
    message_id: UUID,
    shared_parts: MessageParts,
    now: datetime,
) -> dict[str, Any]:
    values = get_merge_values(workspace, contact) | {MESSAGE_ID_FIELD: message_id.hex}
    return {
        "id": message_id,
        "workspace_id": workspace.id,
        "contact_id": contact.id,
        "address": get_contact_address(contact, shared_parts.channel),
        "direction": MessageDirection.OUT,
        "status": MessageStatus.QUEUED,
        "priority": MessagePriority.MARKETING.value,
        "sent_at": now,
        "next_attempt_at": now,
        **vars(personalize_message(shared_parts, values)),
    }


def _insert_messages(session: Session, rows: list[dict[str, Any]]) -> None:
    """One statement with one parameter, because executemany runs the count trigger per row."""
    column_names = list(rows[0])
    source = build_json_table(Message.__tablename__, column_names, to_json(rows))
    session.execute(insert(Message).from_select(column_names, select(source)))


def _insert_timeline_events(
    session: Session, workspace_id: UUID, message_rows: list[dict[str, Any]], now: datetime
) -> None:
    """Unlike record_events, this does not make a whole audience recently active."""
    contact_ids = build_id_array(row["contact_id"] for row in message_rows)
    message_ids = build_id_array(row["id"] for row in message_rows)
    events = select(
        func.unnest(contact_ids).label("contact_id"),
        func.unnest(message_ids).label("subject_id"),
        literal(workspace_id).label("workspace_id"),
        literal(EventType.MESSAGE.value).label("type"),
        literal(now).label("occurred_at"),
        literal(now).label("processed_at"),
    )
    session.execute(insert(Event).from_select(events.selected_columns.keys(), events))
    invalidate_topics(session, workspace_id, Topic.TIMELINE)
