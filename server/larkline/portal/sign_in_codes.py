"""Members' sign-in codes. They are stored apart from the code of a user with the same email."""

from datetime import datetime

from sqlalchemy.orm import Session

from larkline.auth.code_email import enforce_code_rate_limits, send_code_email
from larkline.auth.codes import consume_code, issue_code
from larkline.branding.brand import Brand
from larkline.core.errors import UnauthorizedError
from larkline.runtime.context import Runtime


def send_member_code(
    session: Session,
    runtime: Runtime,
    email: str,
    client_address: str,
    now: datetime,
    brand: Brand | None = None,
) -> None:
    """Any email gets a code, so that the response does not reveal who is a member.

    brand is None in the app, where the member chooses a workspace after entering the code.
    """
    enforce_code_rate_limits(runtime, email, client_address)
    code = issue_code(session, _build_code_key(email), now)
    sender = runtime.providers.email_sender
    if brand is None:
        send_code_email(sender, email, code)
    else:
        send_code_email(sender, email, code, brand.name, "portal/code_email.html", brand=brand)


def consume_member_code(
    session: Session, email: str, code: str, now: datetime
) -> UnauthorizedError | None:
    return consume_code(session, _build_code_key(email), code, now)


def _build_code_key(email: str) -> str:
    return f"member:{email}"
