"""Cache invalidations for open apps, collected in a transaction and published after its commit."""

import json
from enum import StrEnum
from uuid import UUID

import structlog
from redis import Redis, RedisError
from sqlalchemy import event
from sqlalchemy.orm import Session, UOWTransaction, sessionmaker

from larkline.core.settings import Settings

logger = structlog.get_logger()

SESSION_INFO_KEY = "invalidated_topics"


class Topic(StrEnum):
    """A kind of workspace data. A GET route lists the topics that it reads as its OpenAPI tags."""

    AUTOMATIONS = "automations"
    BOOKINGS = "bookings"
    CAMPAIGNS = "campaigns"
    CONTACTS = "contacts"
    COURSES = "courses"
    FORMS = "forms"
    FUNNELS = "funnels"
    IMPORTS = "imports"
    INBOX = "inbox"
    PAYMENTS = "payments"
    TIMELINE = "timeline"
    WORKSPACE = "workspace"


def get_invalidation_channel(settings: Settings, workspace_id: UUID) -> str:
    return f"{settings.redis_key_prefix}:invalidations:{workspace_id}"


def invalidate_topics(session: Session, workspace_id: UUID, *topics: Topic) -> None:
    """Mark topics as changed. Only bulk statements need this: ORM writes are tracked."""
    session.info.setdefault(SESSION_INFO_KEY, {}).setdefault(workspace_id, set()).update(topics)


def register_invalidation_listeners(
    session_factory: sessionmaker[Session], redis: Redis, settings: Settings
) -> None:
    @event.listens_for(session_factory, "after_flush")
    def collect_topics(session: Session, flush_context: UOWTransaction) -> None:
        for record in (*session.new, *session.dirty, *session.deleted):
            if record.invalidation_topic is not None:
                invalidate_topics(session, record.workspace_id, record.invalidation_topic)

    @event.listens_for(session_factory, "after_commit")
    def publish_topics(session: Session) -> None:
        if session.in_nested_transaction():
            return
        for workspace_id, topics in session.info.pop(SESSION_INFO_KEY, {}).items():
            payload = json.dumps({"topics": sorted(topics)})
            try:
                redis.publish(get_invalidation_channel(settings, workspace_id), payload)
            except RedisError:
                # The write is committed. Apps refetch everything when their WebSocket reconnects.
                logger.warning("invalidation_not_published", workspace_id=str(workspace_id))
