from uuid import UUID

from sqlalchemy import and_, select

from larkline.campaigns.lifecycle import MAX_START_DELAY, start_campaign
from larkline.campaigns.queueing import advance_campaign
from larkline.core.errors import AppError
from larkline.models.campaigns import Campaign, CampaignStatus
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

IS_IN_PROGRESS = and_(Campaign.started_at.is_not(None), Campaign.finished_at.is_(None))


def start_due_campaigns(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        campaigns = session.scalars(
            select(Campaign)
            .where(
                Campaign.status == CampaignStatus.SCHEDULED,
                Campaign.scheduled_at.between(now - MAX_START_DELAY, now),
            )
            .with_for_update(skip_locked=True)
        ).all()
        for campaign in campaigns:
            try:
                start_campaign(session, campaign, now)
            except AppError as error:
                campaign.status = CampaignStatus.DRAFT
                campaign.start_error_code = error.code


def advance_started_campaigns(runtime: Runtime) -> None:
    """Queue one batch of each campaign in turn, until each is finished or has a full backlog."""
    with runtime.session_factory() as session:
        campaign_ids = session.scalars(select(Campaign.id).where(IS_IN_PROGRESS)).all()
    while campaign_ids:
        campaign_ids = [
            campaign_id
            for campaign_id in campaign_ids
            if _try_advance_campaign(runtime, campaign_id)
        ]


def _try_advance_campaign(runtime: Runtime, campaign_id: UUID) -> bool:
    with runtime.session_factory.begin() as session:
        campaign = session.scalar(
            select(Campaign)
            .where(Campaign.id == campaign_id, IS_IN_PROGRESS)
            .with_for_update(skip_locked=True)
        )
        now = runtime.providers.clock.get_time()
        return campaign is not None and advance_campaign(session, campaign, now)


PERIODIC_JOBS = [
    PeriodicJob(start_due_campaigns, interval_seconds=5),
    PeriodicJob(advance_started_campaigns, interval_seconds=1),
]
