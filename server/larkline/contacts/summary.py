from uuid import UUID

from larkline.core.schemas import ApiModel


class ContactSummary(ApiModel):
    """A contact as other resources embed it."""

    id: UUID
    display_name: str
    first_name: str
    email: str | None
    phone: str | None
