from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from larkline.contacts.live_references import match_live_contact_id
from larkline.core.schemas import ApiModel
from larkline.dashboard.figures import compute_recent_revenue, count_records
from larkline.models.automations import Automation
from larkline.models.campaigns import Campaign, CampaignStatus
from larkline.models.courses import Course, Enrollment
from larkline.models.forms import Form
from larkline.models.funnels import Funnel, FunnelStatus
from larkline.models.workspaces import Workspace


class MarketingSummary(ApiModel):
    live_funnel_count: int
    scheduled_campaign_count: int
    enabled_automation_count: int
    member_count: int
    form_count: int
    revenue_minor: int


def build_marketing_summary(
    session: Session, workspace: Workspace, today: date
) -> MarketingSummary:
    return MarketingSummary(
        live_funnel_count=count_records(
            session, workspace, Funnel, Funnel.status == FunnelStatus.PUBLISHED
        ),
        scheduled_campaign_count=count_records(
            session, workspace, Campaign, Campaign.status == CampaignStatus.SCHEDULED
        ),
        enabled_automation_count=count_records(
            session, workspace, Automation, Automation.enabled.is_(True)
        ),
        member_count=count_members(session, workspace),
        form_count=count_records(session, workspace, Form, Form.deleted_at.is_(None)),
        revenue_minor=compute_recent_revenue(session, workspace, today).total_minor,
    )


def count_members(session: Session, workspace: Workspace) -> int:
    """Count the contacts that are enrolled in at least one course."""
    member_ids = (
        select(Enrollment.contact_id)
        .join(Enrollment.course)
        .where(
            Course.workspace_id == workspace.id,
            Enrollment.revoked_at.is_(None),
            match_live_contact_id(Enrollment.contact_id, workspace.id),
        )
        .distinct()
    )
    return session.scalars(select(func.count()).select_from(member_ids.subquery())).one()
