from datetime import date

from sqlalchemy.orm import Session

from larkline.core.schemas import ApiModel
from larkline.dashboard.figures import compute_recent_revenue, count_records
from larkline.models.forms import Form
from larkline.models.funnels import Funnel, FunnelStatus
from larkline.models.workspaces import Workspace


class MarketingSummary(ApiModel):
    live_funnel_count: int
    form_count: int
    revenue_minor: int


def build_marketing_summary(
    session: Session, workspace: Workspace, today: date
) -> MarketingSummary:
    return MarketingSummary(
        live_funnel_count=count_records(
            session, workspace, Funnel, Funnel.status == FunnelStatus.PUBLISHED
        ),
        form_count=count_records(session, workspace, Form, Form.deleted_at.is_(None)),
        revenue_minor=compute_recent_revenue(session, workspace, today).total_minor,
    )
