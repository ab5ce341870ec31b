from fastapi import APIRouter

from larkline.auth.schemas import SignInStart, TokenPair
from larkline.auth.tokens import issue_tokens
from larkline.auth.users import get_or_create_user
from larkline.runtime.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/dev")


@router.post("/sessions")
def create_dev_session(body: SignInStart, session: DatabaseSession, now: Now) -> TokenPair:
    """Sign in without a code, for browser tests that are not about signing in."""
    return issue_tokens(session, get_or_create_user(session, body.email, now).id, now)
