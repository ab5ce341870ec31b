from typing import Annotated

from fastapi import Depends

from larkline.auth.dependencies import BearerCredentials
from larkline.models.courses import MemberSession
from larkline.portal.sessions import get_member_session
from larkline.runtime.dependencies import DatabaseSession, Now


def authenticate_member(
    credentials: BearerCredentials, session: DatabaseSession, now: Now
) -> MemberSession:
    return get_member_session(session, credentials.credentials if credentials else "", now)


CurrentMember = Annotated[MemberSession, Depends(authenticate_member)]
