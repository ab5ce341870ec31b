from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy.orm import Session

from larkline.campaigns.schemas import CampaignUpdate
from larkline.core.errors import ConflictError
from larkline.core.rich_text import sanitize_rich_text
from larkline.inbox.restrictions import require_body_length
from larkline.models.campaigns import Campaign, CampaignStatus
from larkline.models.messaging import Channel
from larkline.models.segments import Segment
from larkline.runtime.dependencies import DatabaseSession
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record


def load_campaign(
    campaign_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> Campaign:
    return get_workspace_record(session, Campaign, workspace.id, campaign_id)


def lock_campaign(
    campaign_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> Campaign:
    return get_workspace_record(session, Campaign, workspace.id, campaign_id, for_update=True)


PathCampaign = Annotated[Campaign, Depends(load_campaign)]
LockedCampaign = Annotated[Campaign, Depends(lock_campaign)]


def require_status(campaign: Campaign, *allowed_statuses: CampaignStatus) -> None:
    if campaign.status not in allowed_statuses:
        message = f"campaign_id={campaign.id} has status={campaign.status}"
        raise ConflictError("campaign_status_changed", message)


def save_draft(session: Session, campaign: Campaign, draft: CampaignUpdate, now: datetime) -> None:
    require_body_length(campaign.channel, draft.body)
    is_email = campaign.channel == Channel.EMAIL
    campaign.segment = (
        get_workspace_record(session, Segment, campaign.workspace_id, draft.segment_id)
        if draft.segment_id
        else None
    )
    campaign.is_for_all_contacts = draft.is_for_all_contacts and draft.segment_id is None
    campaign.name = draft.name
    campaign.subject = draft.subject if is_email else ""
    campaign.body = sanitize_rich_text(draft.body) if is_email else draft.body.strip()
    campaign.scheduled_at = draft.scheduled_at
    campaign.updated_at = now
    session.add(campaign)
    session.flush()
