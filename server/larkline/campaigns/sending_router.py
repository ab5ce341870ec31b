from fastapi import APIRouter

from larkline.campaigns.lifecycle import is_overdue, schedule_draft, start_campaign
from larkline.campaigns.outcomes import IS_RETRYABLE, IS_UNCONFIRMED, resend_messages
from larkline.campaigns.queueing import skip_unsent_recipients
from larkline.campaigns.records import LockedCampaign, require_status
from larkline.campaigns.schemas import CampaignResponse
from larkline.campaigns.serialization import serialize_campaign
from larkline.core.invalidation import Topic
from larkline.models.campaigns import CampaignStatus
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentMembership, require_owner

router = APIRouter(prefix="/campaigns/{campaign_id}", tags=[Topic.CAMPAIGNS])


@router.post("/send")
def send_campaign(
    campaign: LockedCampaign, membership: CurrentMembership, session: DatabaseSession, now: Now
) -> CampaignResponse:
    """Start now. Only an owner can confirm a campaign that is overdue."""
    require_status(campaign, CampaignStatus.DRAFT, CampaignStatus.SCHEDULED)
    if is_overdue(campaign, now):
        require_owner(membership)
    campaign.scheduled_at = None
    start_campaign(session, campaign, now)
    return serialize_campaign(session, campaign, now)


@router.post("/schedule")
def schedule_campaign(
    campaign: LockedCampaign, session: DatabaseSession, now: Now
) -> CampaignResponse:
    """Start at the draft's scheduledAt."""
    require_status(campaign, CampaignStatus.DRAFT)
    schedule_draft(session, campaign, now)
    return serialize_campaign(session, campaign, now)


@router.post("/unschedule")
def unschedule_campaign(
    campaign: LockedCampaign, session: DatabaseSession, now: Now
) -> CampaignResponse:
    require_status(campaign, CampaignStatus.SCHEDULED)
    campaign.status = CampaignStatus.DRAFT
    return serialize_campaign(session, campaign, now)


@router.post("/cancel")
def cancel_campaign(
    campaign: LockedCampaign, session: DatabaseSession, now: Now
) -> CampaignResponse:
    require_status(campaign, CampaignStatus.SCHEDULED, CampaignStatus.SENDING)
    campaign.status = CampaignStatus.CANCELLED
    skip_unsent_recipients(session, campaign)
    return serialize_campaign(session, campaign, now)


@router.post("/retry")
def retry_campaign(
    campaign: LockedCampaign, session: DatabaseSession, now: Now
) -> CampaignResponse:
    """Send the messages of retryableCount again. None of them has arrived."""
    require_status(campaign, CampaignStatus.SENT)
    resend_messages(session, campaign, IS_RETRYABLE, now)
    return serialize_campaign(session, campaign, now)


@router.post("/resend-unconfirmed")
def resend_unconfirmed_messages(
    campaign: LockedCampaign, session: DatabaseSession, now: Now
) -> CampaignResponse:
    """Send the messages of unconfirmedCount again. A recipient may get one twice."""
    require_status(campaign, CampaignStatus.SENT)
    resend_messages(session, campaign, IS_UNCONFIRMED, now)
    return serialize_campaign(session, campaign, now)
