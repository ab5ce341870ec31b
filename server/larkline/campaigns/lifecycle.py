"""The status changes of a campaign up to its start."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from larkline.campaigns.audience import find_example_recipient, insert_recipients
from larkline.campaigns.click_tracking import list_link_urls
from larkline.campaigns.content import has_unknown_merge_field
from larkline.campaigns.schemas import CampaignProblem
from larkline.core.errors import ConflictError, InvalidInputError
from larkline.models.campaigns import Campaign, CampaignStatus
from larkline.models.messaging import Channel

# After a longer outage the wording may be out of date, so an owner must confirm the start.
MAX_START_DELAY = timedelta(hours=1)


def list_problems(session: Session, campaign: Campaign, now: datetime) -> list[CampaignProblem]:
    workspace = campaign.workspace
    is_email = campaign.channel == Channel.EMAIL
    texts = [campaign.subject, campaign.body] if is_email else [campaign.body]
    # A segment that is empty now can fill before a later start.
    needs_recipient = campaign.has_audience and (campaign.scheduled_at or now) <= now
    checks = {
        CampaignProblem.MESSAGE_INCOMPLETE: not all(texts),
        CampaignProblem.UNKNOWN_MERGE_FIELD: any(map(has_unknown_merge_field, texts)),
        CampaignProblem.AUDIENCE_MISSING: not campaign.has_audience,
        CampaignProblem.POSTAL_ADDRESS_MISSING: is_email and not workspace.postal_address,
        CampaignProblem.SENDING_NUMBER_MISSING: not is_email and not workspace.sending_number,
        CampaignProblem.NO_RECIPIENTS: (
            needs_recipient and find_example_recipient(session, campaign, now) is None
        ),
    }
    return [problem for problem, is_present in checks.items() if is_present]


def is_overdue(campaign: Campaign, now: datetime) -> bool:
    is_scheduled = campaign.status == CampaignStatus.SCHEDULED
    return is_scheduled and (campaign.scheduled_at or now) < now - MAX_START_DELAY


def schedule_draft(session: Session, campaign: Campaign, now: datetime) -> None:
    if campaign.scheduled_at is None or campaign.scheduled_at <= now:
        raise InvalidInputError(
            "send_time_past",
            f"scheduled_at={campaign.scheduled_at} is not in the future",
            {"scheduledAt": "send_time_past"},
        )
    _require_no_problems(session, campaign, now)
    campaign.status = CampaignStatus.SCHEDULED
    campaign.start_error_code = None


def start_campaign(session: Session, campaign: Campaign, now: datetime) -> None:
    """Resolve the audience. The worker then queues the messages."""
    _require_no_problems(session, campaign, now)
    insert_recipients(session, campaign, now)
    if campaign.channel == Channel.EMAIL:
        campaign.link_urls = list_link_urls(campaign.body)
    campaign.status = CampaignStatus.SENDING
    campaign.start_error_code = None
    campaign.started_at = now


def _require_no_problems(session: Session, campaign: Campaign, now: datetime) -> None:
    if problems := list_problems(session, campaign, now):
        raise ConflictError(
            problems[0].value, f"campaign_id={campaign.id} has {', '.join(problems)}"
        )
