"""SMS delivery reports. They are unsigned and arrive in any order, possibly more than once."""

from datetime import datetime

from sqlalchemy.orm import Session

from larkline.core.settings import Settings
from larkline.core.signed_ids import sign_id, verify_signed_id
from larkline.messaging.leases import fail_message
from larkline.models.messaging import Message, MessageStatus
from larkline.runtime.context import get_settings

SIGNING_PURPOSE = "delivery_report"


def build_report_url(settings: Settings, message: Message) -> str:
    token = sign_id(settings, SIGNING_PURPOSE, message.id)
    return f"{settings.public_url}/webhooks/sms/reports/{token}/{_get_submission_id(message)}"


def apply_delivery_report(
    session: Session, token: str, submission_id: int, now: datetime, *, is_delivered: bool
) -> None:
    message_id = verify_signed_id(get_settings(session), SIGNING_PURPOSE, token)
    message = session.get(Message, message_id, with_for_update=True)
    if message is None or _get_submission_id(message) != submission_id:
        return
    if is_delivered:
        message.status = MessageStatus.DELIVERED
        message.error_code = None
    elif message.status != MessageStatus.DELIVERED:
        fail_message(session, message, "undelivered", now)


def _get_submission_id(message: Message) -> int:
    """A manual retry changes sent_at, so a late report of the earlier submission is ignored."""
    return int(message.sent_at.timestamp())
