"""What a user checks before sending: the audience, the problems, a preview and a test message."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from larkline.campaigns.audience import count_audience, find_example_recipient
from larkline.campaigns.content import build_campaign_parts, get_merge_values, personalize_message
from larkline.campaigns.lifecycle import list_problems
from larkline.campaigns.records import PathCampaign
from larkline.campaigns.schemas import (
    CampaignAudience,
    CampaignChannel,
    CampaignPreview,
    CampaignProblem,
    CampaignReview,
    CampaignTestRequest,
)
from larkline.contacts.opt_outs import find_opt_out
from larkline.core.addresses import normalize_phone_number
from larkline.core.errors import ConflictError, InvalidInputError
from larkline.core.invalidation import Topic
from larkline.messaging.outbox import queue_message
from larkline.models.messaging import Channel, Message, MessagePriority
from larkline.models.workspaces import Membership
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import enforce_rate_limit
from larkline.workspaces.dependencies import CurrentMembership, CurrentWorkspace

TEST_MESSAGE_RATE = "30 per hour"
TEST_BLOCKING_PROBLEMS = {
    CampaignProblem.MESSAGE_INCOMPLETE,
    CampaignProblem.SENDING_NUMBER_MISSING,
}
REVIEW_TOPICS = (Topic.CAMPAIGNS, Topic.CONTACTS, Topic.WORKSPACE)

router = APIRouter()


@router.get("/campaign-audience", tags=[Topic.CONTACTS])
def get_campaign_audience(
    channel: CampaignChannel,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
    segment_id: Annotated[UUID | None, Query(alias="segmentId")] = None,
) -> CampaignAudience:
    """Count a segment, or all contacts without segmentId."""
    return count_audience(session, workspace, Channel(channel), segment_id, now)


@router.get("/campaigns/{campaign_id}/review", tags=[*REVIEW_TOPICS])
def review_campaign(campaign: PathCampaign, session: DatabaseSession, now: Now) -> CampaignReview:
    return CampaignReview(problems=list_problems(session, campaign, now))


@router.get("/campaigns/{campaign_id}/preview", tags=[*REVIEW_TOPICS])
def preview_campaign(campaign: PathCampaign, session: DatabaseSession, now: Now) -> CampaignPreview:
    contact = find_example_recipient(session, campaign, now)
    shared_parts = build_campaign_parts(get_settings(session), campaign)
    parts = personalize_message(shared_parts, get_merge_values(campaign.workspace, contact))
    return CampaignPreview(recipient_name=contact.display_name if contact else None, **vars(parts))


@router.post("/campaigns/{campaign_id}/test", status_code=204, tags=[Topic.CAMPAIGNS])
def send_campaign_test(
    body: CampaignTestRequest,
    campaign: PathCampaign,
    membership: CurrentMembership,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    now: Now,
) -> None:
    """Send the preview to the caller. It is not counted, and its links are not tracked."""
    for problem in list_problems(session, campaign, now):
        if problem in TEST_BLOCKING_PROBLEMS:
            raise ConflictError(problem, f"campaign_id={campaign.id} has {problem}")
    address = _get_test_address(campaign.channel, membership, body.phone)
    if find_opt_out(session, campaign.workspace_id, address):
        raise ConflictError("test_address_opted_out", "the test address has an opt-out")
    enforce_rate_limit(runtime, TEST_MESSAGE_RATE, "campaign_test", str(campaign.workspace_id))
    preview = preview_campaign(campaign, session, now)
    message = Message(
        workspace_id=campaign.workspace_id,
        channel=campaign.channel,
        address=address,
        subject=preview.subject and f"[Test] {preview.subject}",
        body=preview.body,
        html_body=preview.html_body,
        priority=MessagePriority.MARKETING.value,
    )
    queue_message(session, message, now)


def _get_test_address(channel: Channel, membership: Membership, phone: str) -> str:
    if channel == Channel.EMAIL:
        return membership.user.email
    number = normalize_phone_number(phone, membership.workspace.country)
    if number is None:
        raise InvalidInputError(
            "invalid_phone", "phone is not a possible number", {"phone": "invalid_phone"}
        )
    return number
