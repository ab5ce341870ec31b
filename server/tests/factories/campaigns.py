from larkline.campaigns.lifecycle import start_campaign
from larkline.campaigns.tasks import advance_started_campaigns, start_due_campaigns
from larkline.messaging.tasks import send_due_messages
from larkline.models.campaigns import Campaign
from larkline.models.messaging import Channel
from tests.clock import NOW


def create_campaign(session, workspace, **overrides):
    defaults = {
        "name": "Spring group",
        "channel": Channel.EMAIL,
        "is_for_all_contacts": "segment_id" not in overrides,
        "subject": "Doors open",
        "body": "Hello",
        "created_at": NOW,
        "updated_at": NOW,
    }
    campaign = Campaign(workspace_id=workspace.id, **defaults | overrides)
    session.add(campaign)
    session.commit()
    return campaign


def create_started_campaign(session, workspace, **overrides):
    campaign = create_campaign(session, workspace, **overrides)
    start_campaign(session, campaign, NOW)
    session.commit()
    return campaign


def run_campaign_jobs(runtime):
    start_due_campaigns(runtime)
    advance_started_campaigns(runtime)
    send_due_messages(runtime)
    advance_started_campaigns(runtime)


def fetch_campaign(client, campaign):
    return client.get(f"/campaigns/{campaign.id}").raise_for_status().json()


def fetch_outcome_counts(client, campaign):
    """Return the nonzero counts among pending, sent, failed and skipped."""
    body = fetch_campaign(client, campaign)
    counts = {name: body[f"{name}Count"] for name in ("pending", "sent", "failed", "skipped")}
    return {name: count for name, count in counts.items() if count}
