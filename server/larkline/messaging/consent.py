"""The recheck of each recipient just before a message is sent."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.cryptography import hash_secret
from larkline.models.contacts import Contact, OptOut
from larkline.models.messaging import Channel, Message, MessagePriority
from larkline.providers.errors import DeliveryError
from larkline.runtime.context import get_settings


class SkippedRecipientError(DeliveryError):
    """The recipient must not get marketing. The message becomes `skipped`, not `failed`."""

    def __init__(self, code: str) -> None:
        super().__init__(code, f"recipient is skipped with code={code}", is_transient=False)


def find_consent_errors(
    session: Session, workspace_id: UUID, messages: Sequence[Message]
) -> dict[UUID, DeliveryError]:
    """Return the reason for each of messages that must not be sent, by message id."""
    opted_out_addresses = _find_opted_out_addresses(session, workspace_id, messages)
    contact_ids = [message.contact_id for message in messages]
    deleted_contact_ids = set(
        session.scalars(
            select(Contact.id).where(Contact.id.in_(contact_ids), Contact.deleted_at.is_not(None))
        )
    )
    errors: dict[UUID, DeliveryError] = {}
    for message in messages:
        is_marketing = message.priority == MessagePriority.MARKETING
        is_opted_out = message.address in opted_out_addresses
        if is_marketing and is_opted_out:
            errors[message.id] = SkippedRecipientError("opted_out")
        elif is_marketing and message.contact_id in deleted_contact_ids:
            errors[message.id] = SkippedRecipientError("recipient_deleted")
        elif is_opted_out and message.channel == Channel.SMS:
            errors[message.id] = DeliveryError(
                "opted_out", "recipient has an SMS opt-out", is_transient=False
            )
    return errors


def _find_opted_out_addresses(
    session: Session, workspace_id: UUID, messages: Sequence[Message]
) -> set[str]:
    settings = get_settings(session)
    address_by_hash = {
        hash_secret(settings, message.address): message.address for message in messages
    }
    hashes = session.scalars(
        select(OptOut.address_hash).where(
            OptOut.workspace_id == workspace_id, OptOut.address_hash.in_(address_by_hash)
        )
    )
    return {address_by_hash[address_hash] for address_hash in hashes}
