from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.models.auth import User


def get_or_create_user(session: Session, email: str, now: datetime) -> User:
    session.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email)).one()
