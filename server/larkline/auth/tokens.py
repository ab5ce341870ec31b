from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session

from larkline.auth.schemas import TokenPair
from larkline.core.cryptography import derive_key, generate_token, hash_secret
from larkline.core.errors import UnauthorizedError
from larkline.core.settings import Settings
from larkline.models.auth import RefreshToken
from larkline.runtime.context import get_settings

SESSION_TOKEN_LIFETIME = timedelta(minutes=30)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
SIGNING_PURPOSE = "session_token"
SIGNING_ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    expires_at: datetime


def issue_tokens(session: Session, user_id: UUID, now: datetime) -> TokenPair:
    settings = get_settings(session)
    refresh_token = generate_token()
    session.add(
        RefreshToken(
            token_hash=hash_secret(settings, refresh_token),
            user_id=user_id,
            expires_at=now + REFRESH_TOKEN_LIFETIME,
        )
    )
    session_token = encode_session_token(settings, user_id, now + SESSION_TOKEN_LIFETIME)
    return TokenPair(session_token=session_token, refresh_token=refresh_token, user_id=user_id)


def rotate_tokens(session: Session, refresh_token: str, now: datetime) -> TokenPair:
    """Exchange refresh_token, which is valid once, for a new pair."""
    revoked = revoke_refresh_token(session, refresh_token)
    if revoked is None or revoked.expires_at <= now:
        raise UnauthorizedError("session_expired", "refresh_token is unknown, used or expired")
    return issue_tokens(session, revoked.user_id, now)


def revoke_refresh_token(session: Session, refresh_token: str) -> RefreshToken | None:
    token_hash = hash_secret(get_settings(session), refresh_token)
    return session.scalar(
        delete(RefreshToken).where(RefreshToken.token_hash == token_hash).returning(RefreshToken)
    )


def encode_session_token(settings: Settings, user_id: UUID, expires_at: datetime) -> str:
    claims = {"sub": str(user_id), "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(settings), SIGNING_ALGORITHM)


def decode_session_token(settings: Settings, token: str, now: datetime) -> SessionClaims:
    try:
        # PyJWT reads the system time, so "exp" is compared with the Clock provider below.
        claims = jwt.decode(
            token,
            _load_signing_key(settings),
            [SIGNING_ALGORITHM],
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session_expired", "session token is invalid") from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    if expires_at <= now:
        raise UnauthorizedError("session_expired", f"session token expired at {expires_at}")
    return SessionClaims(UUID(claims["sub"]), expires_at)


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(derive_key(settings, SIGNING_PURPOSE), SIGNING_ALGORITHM)
