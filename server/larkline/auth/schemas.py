from uuid import UUID

from larkline.core.addresses import EmailAddress
from larkline.core.schemas import ApiModel, Name, ShortText


class SignInStart(ApiModel):
    email: EmailAddress


class SignInVerification(ApiModel):
    email: EmailAddress
    code: ShortText


class RefreshRequest(ApiModel):
    refresh_token: ShortText


class TokenPair(ApiModel):
    session_token: str
    refresh_token: str
    user_id: UUID


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str


class UserUpdate(ApiModel):
    display_name: Name
