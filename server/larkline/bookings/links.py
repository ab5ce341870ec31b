"""The private link with which a client pays for, reschedules or cancels an appointment."""

from uuid import UUID

from sqlalchemy.orm import Session

from larkline.core.settings import Settings
from larkline.core.signed_ids import sign_id, verify_signed_id
from larkline.models.bookings import Appointment
from larkline.runtime.context import get_settings
from larkline.workspaces.scoping import get_public_record

TOKEN_PURPOSE = "appointment"


def build_manage_url(settings: Settings, appointment_id: UUID) -> str:
    return f"{settings.public_url}/booking/{sign_id(settings, TOKEN_PURPOSE, appointment_id)}"


def get_appointment_by_token(session: Session, token: str) -> Appointment:
    appointment_id = verify_signed_id(get_settings(session), TOKEN_PURPOSE, token)
    return get_public_record(session, Appointment, appointment_id)
