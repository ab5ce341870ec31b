from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from larkline.auth.tokens import decode_session_token
from larkline.core.errors import UnauthorizedError
from larkline.models.auth import User
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now

bearer_scheme = HTTPBearer(auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def authenticate_user(
    credentials: BearerCredentials, runtime: CurrentRuntime, now: Now
) -> UUID:
    if credentials is None:
        raise UnauthorizedError("session_expired", "Authorization header has no bearer token")
    return decode_session_token(runtime.settings, credentials.credentials, now).user_id


CurrentUserId = Annotated[UUID, Depends(authenticate_user)]


def load_current_user(user_id: CurrentUserId, session: DatabaseSession) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise UnauthorizedError("session_expired", f"user_id={user_id} does not exist")
    return user


CurrentUser = Annotated[User, Depends(load_current_user)]
