from datetime import datetime

from sqlalchemy.orm import Session

from larkline.models.workspaces import Workspace


def seed_courses(session: Session, workspace: Workspace, now: datetime) -> None:
    pass
