"""Single-use challenges. A synced passkey's sign count stays 0, so only they stop a replay."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session
from webauthn.helpers import generate_challenge

from larkline.core.errors import InvalidInputError
from larkline.models.passkeys import PasskeyChallenge

CHALLENGE_LIFETIME_MS = 300_000


def issue_challenge(session: Session, user_id: UUID | None, now: datetime) -> PasskeyChallenge:
    session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
    challenge = PasskeyChallenge(
        user_id=user_id,
        value=generate_challenge(),
        expires_at=now + timedelta(milliseconds=CHALLENGE_LIFETIME_MS),
    )
    session.add(challenge)
    session.flush()
    return challenge


def consume_challenge(
    session: Session, challenge_id: UUID, user_id: UUID | None, now: datetime
) -> bytes:
    value = session.scalar(
        delete(PasskeyChallenge)
        .filter_by(id=challenge_id, user_id=user_id)
        .where(PasskeyChallenge.expires_at > now)
        .returning(PasskeyChallenge.value)
    )
    if value is None:
        raise InvalidInputError(
            "passkey_challenge_expired", f"challenge_id={challenge_id} is unknown, used or expired"
        )
    return value
