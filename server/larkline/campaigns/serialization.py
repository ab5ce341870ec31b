from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from larkline.campaigns.lifecycle import is_overdue
from larkline.campaigns.outcomes import count_outcomes
from larkline.campaigns.schemas import CampaignFields, CampaignResponse
from larkline.models.campaigns import Campaign


def serialize_campaigns(
    session: Session, campaigns: Sequence[Campaign], now: datetime
) -> list[CampaignResponse]:
    counts_by_id = count_outcomes(session, [campaign.id for campaign in campaigns])
    return [
        CampaignResponse(
            **dict(CampaignFields.model_validate(campaign)),
            **dict(counts_by_id[campaign.id]),
            segment_name=campaign.segment.name if campaign.segment else None,
            is_overdue=is_overdue(campaign, now),
        )
        for campaign in campaigns
    ]


def serialize_campaign(session: Session, campaign: Campaign, now: datetime) -> CampaignResponse:
    return serialize_campaigns(session, [campaign], now)[0]
