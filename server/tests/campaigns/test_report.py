import re

import pytest

from dev.fake_mail import REFUSED_PASSWORD
from dev.fake_sms import REFUSED_RECIPIENT
from larkline.campaigns.tasks import advance_started_campaigns
from larkline.inbox.inbound_texts import receive_text
from larkline.messaging.leases import (
    LEASE_DURATION,
    fail_expired_leases,
)
from larkline.models.messaging import Channel, MessagePriority
from tests.clock import NOW
from tests.factories.campaigns import (
    create_started_campaign,
    fetch_campaign,
    fetch_outcome_counts,
    run_campaign_jobs,
)
from tests.factories.contacts import create_contact
from tests.factories.messaging import connect_mailbox, lease_next_batch

LINK_BODY = '<p><a href="https://example.com/offer?a=1&amp;b=2">Offer</a></p>'


@pytest.fixture
def sent_campaign(session, workspace, contact, runtime):
    campaign = create_started_campaign(session, workspace, body=LINK_BODY)
    run_campaign_jobs(runtime)
    return campaign


@pytest.fixture
def tracked_url(sent_campaign, outbox):
    return re.search(r'href="([^"]+/campaign-links/[^"]+)"', outbox.list_items()[0].html_body)[1]


def test_tracked_link_redirects_to_stored_url(anonymous_client, tracked_url):
    response = anonymous_client.get(tracked_url, follow_redirects=False)

    assert response.headers["location"] == "https://example.com/offer?a=1&b=2"


@pytest.mark.parametrize("link_index", [-1, 1])
def test_unknown_link_index_is_not_found(anonymous_client, tracked_url, link_index):
    url = tracked_url.replace("/0/", f"/{link_index}/")

    assert anonymous_client.get(url, follow_redirects=False).status_code == 404


def test_tracked_link_outlives_its_contact(anonymous_client, session, contact, tracked_url):
    session.delete(contact)
    session.commit()

    assert anonymous_client.get(tracked_url, follow_redirects=False).status_code == 302


@pytest.mark.parametrize(("methods", "expected"), [(["GET", "GET"], 1), (["HEAD"], 0)])
def test_clicked_count_counts_recipients(
    client, anonymous_client, sent_campaign, tracked_url, methods, expected
):
    for method in methods:
        anonymous_client.request(method, tracked_url, follow_redirects=False)

    assert fetch_campaign(client, sent_campaign)["clickedCount"] == expected


def test_unsubscribe_is_counted(client, anonymous_client, sent_campaign, outbox):
    anonymous_client.post(outbox.list_items()[0].headers["List-Unsubscribe"].strip("<>"))

    assert fetch_campaign(client, sent_campaign)["unsubscribedCount"] == 1


def test_stop_is_counted_for_latest_text_campaign(
    client, session, workspace, contact, runtime, clock
):
    campaigns = []
    for _ in range(2):
        campaigns.append(create_started_campaign(session, workspace, channel=Channel.SMS))
        run_campaign_jobs(runtime)
        clock.advance_time(days=1)

    receive_text(
        session,
        workspace.id,
        provider_id="1",
        sender=contact.phone,
        body="STOP",
        sent_at=clock.time,
    )
    session.commit()

    assert [fetch_campaign(client, item)["unsubscribedCount"] for item in campaigns] == [0, 1]


@pytest.mark.parametrize(
    ("outcome", "expected"), [("failed", "provider_refused"), ("skipped", "no_address")]
)
def test_recipient_list_has_reason(client, session, workspace, runtime, outcome, expected):
    create_contact(session, workspace, phone=None)
    create_contact(session, workspace, phone=REFUSED_RECIPIENT)
    campaign = create_started_campaign(session, workspace, channel=Channel.SMS)
    run_campaign_jobs(runtime)

    page = client.get(f"/campaigns/{campaign.id}/recipients", params={"outcome": outcome}).json()

    assert [item["errorCode"] for item in page["items"]] == [expected]


def test_retry_sends_failed_message(client, session, workspace, contact, runtime):
    connect_mailbox(session, workspace, REFUSED_PASSWORD)
    campaign = create_started_campaign(session, workspace)
    run_campaign_jobs(runtime)
    connect_mailbox(session, workspace)

    client.post(f"/campaigns/{campaign.id}/retry").raise_for_status()
    run_campaign_jobs(runtime)

    assert fetch_outcome_counts(client, campaign) == {"sent": 1}


def test_retry_does_not_resend_sent_message(client, sent_campaign, runtime, outbox):
    client.post(f"/campaigns/{sent_campaign.id}/retry").raise_for_status()
    run_campaign_jobs(runtime)

    assert len(outbox.list_items()) == 1


@pytest.fixture
def unconfirmed_campaign(session, workspace, contact, runtime):
    """A worker was killed while it sent the campaign's only message."""
    campaign = create_started_campaign(session, workspace)
    advance_started_campaigns(runtime)
    lease_next_batch(session, MessagePriority.MARKETING)
    fail_expired_leases(session, NOW + LEASE_DURATION)
    session.commit()
    advance_started_campaigns(runtime)
    return campaign


def test_unconfirmed_message_is_counted_apart_from_retryable_ones(client, unconfirmed_campaign):
    report = fetch_campaign(client, unconfirmed_campaign)

    assert (report["unconfirmedCount"], report["retryableCount"]) == (1, 0)


def test_retry_excludes_unconfirmed_message(client, unconfirmed_campaign, runtime):
    client.post(f"/campaigns/{unconfirmed_campaign.id}/retry").raise_for_status()
    run_campaign_jobs(runtime)

    assert fetch_outcome_counts(client, unconfirmed_campaign) == {"failed": 1}


def test_unconfirmed_message_is_resent_on_request(client, unconfirmed_campaign, runtime):
    client.post(f"/campaigns/{unconfirmed_campaign.id}/resend-unconfirmed").raise_for_status()
    run_campaign_jobs(runtime)

    assert fetch_outcome_counts(client, unconfirmed_campaign) == {"sent": 1}


def test_merged_recipients_are_counted_once(client, session, workspace, contact, runtime):
    duplicate = create_contact(session, workspace)
    campaign = create_started_campaign(session, workspace)
    run_campaign_jobs(runtime)

    client.post(
        "/contact-merges", json={"sourceId": str(duplicate.id), "targetId": str(contact.id)}
    )

    assert client.get(f"/campaigns/{campaign.id}").json()["sentCount"] == 1
