from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import contains_eager, selectinload

from larkline.campaigns.outcomes import match_outcome
from larkline.campaigns.records import LockedCampaign, PathCampaign, require_status, save_draft
from larkline.campaigns.schemas import (
    CampaignCreate,
    CampaignRecipientResponse,
    CampaignResponse,
    CampaignUpdate,
    RecipientOutcome,
)
from larkline.campaigns.serialization import serialize_campaign, serialize_campaigns
from larkline.contacts.summary import ContactSummary
from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.models.campaigns import Campaign, CampaignRecipient, CampaignStatus
from larkline.models.messaging import Channel, Message
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create

router = APIRouter(prefix="/campaigns", tags=[Topic.CAMPAIGNS, Topic.INBOX])


@router.get("")
def list_campaigns(
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
    status: CampaignStatus | None = None,
    cursor: str | None = None,
) -> Page[CampaignResponse]:
    """List the newest first, or for status=scheduled the soonest first."""
    statement = select(Campaign).where(Campaign.workspace_id == workspace.id)
    if status is not None:
        statement = statement.where(Campaign.status == status)
    is_scheduled = status == CampaignStatus.SCHEDULED
    campaigns, next_cursor = fetch_page(
        session,
        statement.options(selectinload(Campaign.segment)),
        [Campaign.scheduled_at if is_scheduled else Campaign.created_at, Campaign.id],
        cursor,
        descending=not is_scheduled,
    )
    return Page(items=serialize_campaigns(session, campaigns, now), next_cursor=next_cursor)


@router.post("", status_code=201)
def create_campaign(
    body: CampaignCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CampaignResponse:
    campaign = find_repeated_create(session, Campaign, workspace.id, body.id)
    if campaign is None:
        campaign = Campaign(
            id=body.id, workspace_id=workspace.id, channel=Channel(body.channel), created_at=now
        )
        save_draft(session, campaign, body, now)
    return serialize_campaign(session, campaign, now)


@router.get("/{campaign_id}")
def get_campaign(campaign: PathCampaign, session: DatabaseSession, now: Now) -> CampaignResponse:
    return serialize_campaign(session, campaign, now)


@router.put("/{campaign_id}")
def update_campaign(
    body: CampaignUpdate, campaign: LockedCampaign, session: DatabaseSession, now: Now
) -> CampaignResponse:
    require_status(campaign, CampaignStatus.DRAFT)
    save_draft(session, campaign, body, now)
    return serialize_campaign(session, campaign, now)


@router.delete("/{campaign_id}", status_code=204)
def delete_campaign(campaign: LockedCampaign, session: DatabaseSession) -> None:
    """A started campaign is kept, because the links in its emails redirect through it."""
    if campaign.started_at is not None:
        raise ConflictError("campaign_status_changed", f"campaign_id={campaign.id} has started")
    session.delete(campaign)


@router.get("/{campaign_id}/recipients")
def list_campaign_recipients(
    campaign: PathCampaign,
    session: DatabaseSession,
    outcome: RecipientOutcome,
    cursor: str | None = None,
) -> Page[CampaignRecipientResponse]:
    statement = (
        select(CampaignRecipient)
        .outerjoin(CampaignRecipient.message)
        .where(match_outcome(campaign.id, outcome))
        .options(
            contains_eager(CampaignRecipient.message).load_only(Message.error_code),
            selectinload(CampaignRecipient.contact),
        )
    )
    recipients, next_cursor = fetch_page(session, statement, [CampaignRecipient.contact_id], cursor)
    items = [
        CampaignRecipientResponse(
            id=recipient.contact_id,
            contact=ContactSummary.model_validate(recipient.contact),
            error_code=recipient.message.error_code if recipient.message else recipient.skip_reason,
        )
        for recipient in recipients
    ]
    return Page(items=items, next_cursor=next_cursor)
