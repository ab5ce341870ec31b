from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import FR, relativedelta
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from larkline.campaigns.lifecycle import start_campaign
from larkline.campaigns.queueing import queue_next_batch
from larkline.contacts.opt_outs import add_opt_out
from larkline.messaging.leases import fail_message
from larkline.models.campaigns import Campaign, CampaignRecipient, CampaignStatus
from larkline.models.contacts import Contact, OptOutCause
from larkline.models.messaging import Channel, Message, MessageStatus
from larkline.models.segments import Segment
from larkline.models.workspaces import Workspace

PRICING_EMAIL = (
    "<h2>Three signs that it’s time</h2><p>Hi {first_name|there},</p><br>"
    "<p>Most coaches wait a year too long to raise their rates. Here is what I look for:</p>"
    "<ul><li>Your calendar is full three weeks out</li><li>Nobody has said no lately</li>"
    "<li>You sigh before a session</li></ul><br>"
    '<p>If two sound familiar, <a href="https://example.com/workbook">get the workbook</a> and '
    "find your <b>floor price</b> tonight.</p><br><p>Warmly,</p><p>Maya</p>"
)
RETREAT_EMAIL = (
    "<p>Hi {first_name|there},</p><br><p>I’m taking <b>eight clients</b> to the coast for three "
    "days of planning, and you’re hearing about it first.</p><br><p>Shall I save you a room?</p>"
)
DOORS_OPEN_TEXT = (
    "Hi {first_name|there}, doors to the spring group open Friday at 9. There are 12 seats, and "
    "my readers pick first. Reply with any questions. Text STOP to unsubscribe at any time."
)


def seed_campaigns(session: Session, workspace: Workspace, now: datetime) -> None:
    segments = session.scalars(select(Segment).filter_by(workspace_id=workspace.id))
    segment_ids = {segment.name: segment.id for segment in segments}
    next_friday = now.astimezone(ZoneInfo(workspace.time_zone)) + relativedelta(
        days=1, weekday=FR, hour=9, minute=0, second=0, microsecond=0
    )
    sent = Campaign(
        name="Time to raise your rates?",
        channel=Channel.EMAIL,
        is_for_all_contacts=True,
        subject="{first_name|Friend}, is it time to raise your rates?",
        body=PRICING_EMAIL,
        created_at=now - timedelta(days=5),
    )
    scheduled = Campaign(
        name="Doors open Friday",
        channel=Channel.SMS,
        status=CampaignStatus.SCHEDULED,
        segment_id=segment_ids["Newsletter readers"],
        body=DOORS_OPEN_TEXT,
        scheduled_at=next_friday,
        created_at=now - timedelta(days=1),
    )
    draft = Campaign(
        name="Coast retreat invitation",
        channel=Channel.EMAIL,
        segment_id=segment_ids["VIP clients"],
        subject="Three days by the sea",
        body=RETREAT_EMAIL,
        created_at=now - timedelta(hours=3),
    )
    for campaign in (sent, scheduled, draft):
        campaign.workspace = workspace
        campaign.updated_at = campaign.created_at
        session.add(campaign)
    session.flush()
    _seed_report(session, sent, sent.created_at)


def _seed_report(session: Session, campaign: Campaign, sent_at: datetime) -> None:
    start_campaign(session, campaign, sent_at)
    session.execute(
        delete(CampaignRecipient).where(
            CampaignRecipient.campaign_id == campaign.id,
            CampaignRecipient.contact.has(Contact.created_at > sent_at),
        )
    )
    queue_next_batch(session, campaign, sent_at)
    campaign.status = CampaignStatus.SENT
    campaign.finished_at = sent_at
    # The oldest contacts are generated ones, so no featured contact fails or unsubscribes.
    rows = session.execute(
        select(CampaignRecipient, Message)
        .join(CampaignRecipient.message)
        .join(CampaignRecipient.contact)
        .where(CampaignRecipient.campaign_id == campaign.id)
        .order_by(Contact.created_at)
    ).all()
    failed_rows, delivered_rows = rows[:2], rows[2:]
    read_at = sent_at + timedelta(hours=2)
    for _, message in failed_rows:
        fail_message(session, message, "provider_refused", sent_at)
    for _, message in delivered_rows:
        message.status = MessageStatus.DELIVERED
    for recipient, _ in delivered_rows[2::5]:
        recipient.clicked_at = read_at
    for recipient, message in delivered_rows[:1]:
        recipient.unsubscribed_at = read_at
        add_opt_out(
            session,
            campaign.workspace_id,
            "email",
            message.address,
            OptOutCause.UNSUBSCRIBED,
            read_at,
        )
