"""Single-use six-digit codes that prove control of an email address."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.core.cryptography import hash_secret
from larkline.core.errors import UnauthorizedError
from larkline.models.auth import SignInCode
from larkline.runtime.context import get_settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def issue_code(session: Session, email: str, now: datetime) -> str:
    """Return a new code for email. It replaces any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_secret(get_settings(session), code),
        "failed_attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return code


def consume_code(
    session: Session, email: str, code: str, now: datetime
) -> UnauthorizedError | None:
    """Consume the code of email, or return the reason for the refusal.

    The error is returned because raising it would roll back failed_attempt_count.
    """
    record = session.get(SignInCode, email, with_for_update=True)
    if record is None or record.expires_at <= now:
        return UnauthorizedError("code_expired", "email has no unexpired code")
    if record.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        return UnauthorizedError("code_locked", f"failed_attempt_count reached {MAX_ATTEMPT_COUNT}")
    if not hmac.compare_digest(record.code_hash, hash_secret(get_settings(session), code)):
        record.failed_attempt_count += 1
        return UnauthorizedError("code_incorrect", "code does not match")
    session.delete(record)
    return None
