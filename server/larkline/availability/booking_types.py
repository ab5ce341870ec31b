from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.errors import NotFoundError
from larkline.core.settings import Settings
from larkline.models.availability import BookingType
from larkline.models.workspaces import Workspace


def build_booking_url(settings: Settings, booking_type_id: UUID) -> str:
    return f"{settings.public_url}/book/{booking_type_id}"


def build_booking_index_url(settings: Settings, workspace_id: UUID) -> str:
    """Return the URL of the page that lists every booking type of the workspace."""
    return f"{settings.public_url}/book/with/{workspace_id}"


def get_public_booking_type(
    session: Session, booking_type_id: UUID
) -> tuple[Workspace, BookingType]:
    """Return the type that a public link names. An archived type is not found."""
    row = session.execute(
        select(Workspace, BookingType)
        .join_from(BookingType, Workspace)
        .where(BookingType.id == booking_type_id, BookingType.archived_at.is_(None))
    ).first()
    if row is None:
        raise NotFoundError(f"BookingType id={booking_type_id} does not exist or is archived")
    workspace, booking_type = row
    return workspace, booking_type
