from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.models.auth import User
from larkline.models.workspaces import FontPair, Membership, Role, Workspace

DEMO_OWNER_EMAIL = "maya@example.com"


def seed_workspace(session: Session, now: datetime) -> Workspace:
    created_at = now - timedelta(days=240)
    workspace = Workspace(
        name="Northlight Coaching",
        time_zone="America/New_York",
        currency="USD",
        country="US",
        postal_address="214 Harbor Street, Portland, ME 04101",
        payment_account_id="demo_account",
        sending_number="+12025550100",
        brand_color="#9A3F1E",
        brand_font_pair=FontPair.WARM,
        created_at=created_at,
    )
    owner = User(email=DEMO_OWNER_EMAIL, display_name="Maya Ellison", created_at=created_at)
    session.add(
        Membership(
            workspace=workspace,
            user=owner,
            role=Role.OWNER,
            invited_at=created_at,
            accepted_at=created_at,
        )
    )
    session.flush()
    return workspace


def get_demo_owner(session: Session) -> User:
    return session.scalars(select(User).filter_by(email=DEMO_OWNER_EMAIL)).one()
