from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import RedirectResponse
from sqlalchemy import update

from larkline.core.errors import NotFoundError
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.campaigns import Campaign, CampaignRecipient
from larkline.runtime.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/campaign-links", include_in_schema=False)


@router.api_route("/{campaign_id}/{link_index}/{message_id}", methods=["GET", "HEAD"])
def follow_campaign_link(
    campaign_id: UUID,
    link_index: int,
    message_id: UUID,
    request: Request,
    session: DatabaseSession,
    now: Now,
) -> RedirectResponse:
    """Redirect even if the recipient has been purged. HEAD, which scanners send, is no click."""
    campaign = session.get(Campaign, campaign_id)
    if campaign is None or not 0 <= link_index < len(campaign.link_urls):
        raise NotFoundError(f"campaign_id={campaign_id} has no link_index={link_index}")
    if request.method == "GET":
        session.execute(
            update(CampaignRecipient)
            .filter_by(campaign_id=campaign_id, message_id=message_id, clicked_at=None)
            .values(clicked_at=now)
        )
        invalidate_topics(session, campaign.workspace_id, Topic.CAMPAIGNS)
    return RedirectResponse(campaign.link_urls[link_index], 302)
