from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from larkline.core.addresses import EmailAddress
from larkline.core.schemas import ApiModel
from larkline.models.workspaces import Role


class MembershipStatus(StrEnum):
    PENDING = "pending"
    EXPIRED = "expired"
    ACCEPTED = "accepted"


class TeamInvitationCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    email: EmailAddress
    role: Role = Role.TEAM


class MembershipUpdate(ApiModel):
    role: Role


class MembershipResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    user_id: UUID | None = Field(description="Null until the invitation is accepted.")
    email: str
    display_name: str
    role: Role
    status: MembershipStatus
    is_current_user: bool
    invited_at: datetime
    accepted_at: datetime | None


class TeamInvitation(ApiModel):
    """A membership as the invited user sees it."""

    id: UUID
    workspace_id: UUID
    workspace_name: str
    inviter_name: str
    email: str
    role: Role
    status: MembershipStatus
