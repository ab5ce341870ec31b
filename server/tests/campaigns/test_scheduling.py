from datetime import timedelta

import pytest

from larkline.models.campaigns import CampaignStatus
from tests.clock import NOW
from tests.factories.campaigns import (
    create_campaign,
    fetch_campaign,
    fetch_outcome_counts,
    run_campaign_jobs,
)
from tests.factories.contacts import create_contact
from tests.factories.segments import build_rule, post_segment
from tests.factories.team import create_membership, create_user_client

SEND_TIME = NOW + timedelta(days=1)


def create_scheduled_campaign(session, workspace, scheduled_at=SEND_TIME, **overrides):
    return create_campaign(
        session, workspace, status=CampaignStatus.SCHEDULED, scheduled_at=scheduled_at, **overrides
    )


@pytest.fixture
def team_client(app, session, workspace):
    return create_user_client(app, session, create_membership(session, workspace))


def test_schedule_accepts_empty_audience(client, session, workspace):
    campaign = create_campaign(session, workspace, scheduled_at=SEND_TIME)

    assert client.post(f"/campaigns/{campaign.id}/schedule").json()["status"] == "scheduled"


def test_schedule_rejects_past_time(client, session, workspace):
    campaign = create_campaign(session, workspace, scheduled_at=NOW - timedelta(minutes=1))

    assert client.post(f"/campaigns/{campaign.id}/schedule").json()["code"] == "send_time_past"


@pytest.mark.parametrize(
    ("delay_minutes", "expected"), [(-1, "scheduled"), (0, "sent"), (60, "sent"), (61, "scheduled")]
)
def test_campaign_starts_only_within_hour_of_send_time(
    client, session, workspace, contact, runtime, clock, delay_minutes, expected
):
    campaign = create_scheduled_campaign(session, workspace)
    clock.advance_time(days=1, minutes=delay_minutes)

    run_campaign_jobs(runtime)

    assert fetch_campaign(client, campaign)["status"] == expected


def test_campaign_is_overdue_after_an_hour(client, session, workspace, clock):
    campaign = create_scheduled_campaign(session, workspace)

    clock.advance_time(days=1, minutes=61)

    assert fetch_campaign(client, campaign)["isOverdue"]


def test_overdue_campaign_is_sent_after_confirmation(client, session, workspace, contact, runtime):
    campaign = create_scheduled_campaign(session, workspace, NOW - timedelta(hours=2))

    client.post(f"/campaigns/{campaign.id}/send")
    run_campaign_jobs(runtime)

    assert fetch_outcome_counts(client, campaign) == {"sent": 1}


def test_team_member_cannot_confirm_overdue_campaign(team_client, session, workspace, contact):
    campaign = create_scheduled_campaign(session, workspace, NOW - timedelta(hours=2))

    assert team_client.post(f"/campaigns/{campaign.id}/send").json()["code"] == "owner_only"


def test_team_member_can_send_campaign_early(team_client, session, workspace, contact):
    campaign = create_scheduled_campaign(session, workspace)

    assert team_client.post(f"/campaigns/{campaign.id}/send").json()["status"] == "sending"


def test_audience_is_resolved_at_start(session, workspace, runtime, clock, outbox):
    create_scheduled_campaign(session, workspace)
    contact = create_contact(session, workspace)
    clock.advance_time(days=1)

    run_campaign_jobs(runtime)

    assert [item.to for item in outbox.list_items()] == [contact.email]


@pytest.mark.parametrize("action", ["cancel", "unschedule"])
def test_stopped_campaign_does_not_start(
    client, session, workspace, contact, runtime, clock, outbox, action
):
    campaign = create_scheduled_campaign(session, workspace)
    client.post(f"/campaigns/{campaign.id}/{action}")
    clock.advance_time(days=1)

    run_campaign_jobs(runtime)

    assert outbox.list_items() == []


def test_problem_at_start_returns_campaign_to_draft(client, session, workspace, contact, runtime):
    workspace.postal_address = ""
    campaign = create_scheduled_campaign(session, workspace, NOW)

    run_campaign_jobs(runtime)

    body = fetch_campaign(client, campaign)
    assert (body["status"], body["startErrorCode"]) == ("draft", "postal_address_missing")


def test_segment_of_scheduled_campaign_cannot_be_deleted(client, session, workspace):
    segment = post_segment(client, build_rule("tag", "is", "vip")).json()
    create_scheduled_campaign(session, workspace, segment_id=segment["id"])

    assert client.delete(f"/segments/{segment['id']}").status_code == 409


def test_deleted_segment_leaves_draft_without_audience(client, session, workspace, contact):
    segment = post_segment(client, build_rule("tag", "is", "vip")).json()
    campaign = create_campaign(session, workspace, segment_id=segment["id"])

    client.delete(f"/segments/{segment['id']}")

    assert client.post(f"/campaigns/{campaign.id}/send").json()["code"] == "audience_missing"


def test_scheduled_list_is_soonest_first(client, session, workspace):
    create_scheduled_campaign(session, workspace, SEND_TIME + timedelta(days=1), name="Later")
    create_scheduled_campaign(session, workspace, name="Sooner")
    create_campaign(session, workspace, name="Draft")

    page = client.get("/campaigns", params={"status": "scheduled"}).json()

    assert [item["name"] for item in page["items"]] == ["Sooner", "Later"]
