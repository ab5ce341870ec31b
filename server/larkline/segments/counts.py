from sqlalchemy import func, select
from sqlalchemy.orm import Session

from larkline.models.contacts import Contact
from larkline.segments.comparisons import Condition


def count_matching_contacts(session: Session, condition: Condition) -> int:
    return session.scalars(select(func.count()).select_from(Contact).where(condition)).one()
