"""A webhook must answer in 5 seconds, so a job downloads the profile and the attachments."""

from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from larkline.channels.connections import find_connection_by_account
from larkline.channels.credentials import decrypt_social_account
from larkline.channels.gateways import require_social_gateway
from larkline.inbox.inbound_social import SocialMessage, receive_social_message
from larkline.messaging.recording import ReceivedFile
from larkline.models.channels import PendingSocialMessage
from larkline.providers.errors import DeliveryError
from larkline.providers.social import SocialProfile
from larkline.runtime.context import Runtime

LEASE_DURATION = timedelta(minutes=5)


def queue_social_message(
    session: Session, account_id: str, message: SocialMessage, now: datetime
) -> None:
    connection = find_connection_by_account(session, message.channel, account_id)
    if connection is not None:
        payload = message.model_dump(mode="json")
        session.add(
            PendingSocialMessage(connection_id=connection.id, payload=payload, next_attempt_at=now)
        )


def import_social_messages(runtime: Runtime) -> None:
    while pending := _claim_pending_message(runtime):
        _import_message(runtime, pending)


def _claim_pending_message(runtime: Runtime) -> PendingSocialMessage | None:
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        pending = session.scalar(
            select(PendingSocialMessage)
            .where(PendingSocialMessage.next_attempt_at <= now)
            .order_by(PendingSocialMessage.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if pending is not None:
            pending.next_attempt_at = now + LEASE_DURATION
        return pending


def _import_message(runtime: Runtime, pending: PendingSocialMessage) -> None:
    """The text is recorded even if the sender's profile is private or an attachment has expired."""
    gateway = require_social_gateway(runtime.providers)
    account = decrypt_social_account(runtime.settings, pending.connection)
    message = SocialMessage.model_validate(pending.payload)
    profile = SocialProfile(id=message.scoped_id)
    with suppress(DeliveryError):
        profile = gateway.fetch_contact_profile(account, message.scoped_id)
    files = []
    for url in message.attachment_urls:
        with suppress(DeliveryError):
            files.append(ReceivedFile("Attachment", gateway.download_attachment(url)))
    with runtime.session_factory.begin() as session:
        receive_social_message(session, pending.connection.workspace_id, message, profile, files)
        session.execute(delete(PendingSocialMessage).filter_by(id=pending.id))
