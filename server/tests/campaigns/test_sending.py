import pytest

from dev.fake_sms import REFUSED_RECIPIENT
from larkline.campaigns.queueing import queue_next_batch
from larkline.campaigns.tasks import advance_started_campaigns
from larkline.contact_lifecycle.merging import merge_into_contact
from larkline.contacts.opt_outs import add_opt_out
from larkline.messaging.leases import (
    record_refusal,
)
from larkline.messaging.tasks import send_due_messages
from larkline.models.contacts import OptOutCause
from larkline.models.messaging import Channel, MessagePriority
from larkline.providers.errors import DeliveryError
from tests.clock import NOW
from tests.factories.campaigns import (
    create_campaign,
    create_started_campaign,
    fetch_campaign,
    fetch_outcome_counts,
    run_campaign_jobs,
)
from tests.factories.contacts import create_contact
from tests.factories.messaging import create_queued_email, lease_next_batch
from tests.factories.segments import build_rule, post_segment


def test_send_reaches_only_segment(client, session, workspace, contact, runtime, outbox):
    member = create_contact(session, workspace, tags=["vip"])
    segment = post_segment(client, build_rule("tag", "is", "vip")).json()
    campaign = create_campaign(session, workspace, segment_id=segment["id"])

    client.post(f"/campaigns/{campaign.id}/send")
    run_campaign_jobs(runtime)

    assert [item.to for item in outbox.list_items()] == [member.email]


def test_campaign_is_sent_after_last_message(client, session, workspace, contact, runtime):
    campaign = create_started_campaign(session, workspace)

    run_campaign_jobs(runtime)

    assert fetch_campaign(client, campaign)["status"] == "sent"


def test_second_send_is_rejected(client, session, workspace, contact):
    campaign = create_started_campaign(session, workspace)

    assert client.post(f"/campaigns/{campaign.id}/send").status_code == 409


def test_contact_added_after_start_gets_nothing(session, workspace, contact, runtime, outbox):
    create_started_campaign(session, workspace)
    create_contact(session, workspace)

    run_campaign_jobs(runtime)

    assert [item.to for item in outbox.list_items()] == [contact.email]


@pytest.mark.parametrize("is_queued", [False, True])
def test_opt_out_after_start_is_skipped(client, session, workspace, contact, runtime, is_queued):
    campaign = create_started_campaign(session, workspace)
    if is_queued:
        advance_started_campaigns(runtime)
    add_opt_out(session, workspace.id, "email", contact.email, OptOutCause.MANUAL, NOW)
    session.commit()

    run_campaign_jobs(runtime)

    assert fetch_outcome_counts(client, campaign) == {"skipped": 1}


def test_skipped_is_counted_apart_from_failed(client, session, workspace, contact, runtime):
    create_contact(session, workspace, phone=None)
    create_contact(session, workspace, phone=REFUSED_RECIPIENT)
    campaign = create_started_campaign(session, workspace, channel=Channel.SMS)

    run_campaign_jobs(runtime)

    assert fetch_outcome_counts(client, campaign) == {"sent": 1, "failed": 1, "skipped": 1}


def test_shared_phone_number_gets_one_text(session, workspace, contact, runtime, outbox):
    create_contact(session, workspace, phone=contact.phone)
    create_started_campaign(session, workspace, channel=Channel.SMS)

    run_campaign_jobs(runtime)

    assert len(outbox.list_items()) == 1


def test_restart_after_two_of_five_sends_one_message_each(session, workspace, runtime, outbox):
    contacts = [create_contact(session, workspace) for _ in range(5)]
    campaign = create_started_campaign(session, workspace)
    queue_next_batch(session, campaign, NOW, batch_size=2)
    session.commit()
    send_due_messages(runtime)

    run_campaign_jobs(runtime)

    assert sorted(item.to for item in outbox.list_items()) == sorted(
        contact.email for contact in contacts
    )


def test_reminder_is_sent_before_queued_campaign(session, workspace, contact, runtime, outbox):
    create_started_campaign(session, workspace)
    advance_started_campaigns(runtime)
    create_queued_email(session, workspace, subject="Reminder")

    send_due_messages(runtime)

    assert [item.subject for item in reversed(outbox.list_items())] == ["Reminder", "Doors open"]


def test_cancel_mid_send_skips_remaining_recipients(client, session, workspace, runtime):
    for _ in range(3):
        create_contact(session, workspace)
    campaign = create_started_campaign(session, workspace)
    queue_next_batch(session, campaign, NOW, batch_size=1)
    session.commit()
    send_due_messages(runtime)
    queue_next_batch(session, campaign, NOW, batch_size=1)
    session.commit()

    client.post(f"/campaigns/{campaign.id}/cancel")
    run_campaign_jobs(runtime)

    assert fetch_outcome_counts(client, campaign) == {"sent": 1, "skipped": 2}


def test_message_in_flight_at_cancel_is_not_retried(client, session, workspace, contact, runtime):
    campaign = create_started_campaign(session, workspace)
    advance_started_campaigns(runtime)
    [message] = lease_next_batch(session, MessagePriority.MARKETING)
    session.commit()
    client.post(f"/campaigns/{campaign.id}/cancel")
    record_refusal(
        session, message, DeliveryError("provider_refused", "451", is_transient=True), NOW
    )
    session.commit()

    run_campaign_jobs(runtime)

    assert fetch_outcome_counts(client, campaign) == {"skipped": 1}


def test_campaign_message_is_on_timeline(client, session, workspace, contact, runtime):
    create_started_campaign(session, workspace)

    run_campaign_jobs(runtime)

    event = client.get(f"/contacts/{contact.id}/timeline").json()["items"][0]
    assert event["message"]["subject"] == "Doors open"


def test_campaign_creates_no_conversation(client, session, workspace, contact, runtime):
    create_started_campaign(session, workspace)

    run_campaign_jobs(runtime)

    assert client.get("/conversations").json()["items"] == []


def test_contacts_merged_mid_send_get_one_message(session, workspace, contact, runtime, outbox):
    duplicate = create_contact(session, workspace)
    campaign = create_started_campaign(session, workspace)
    queue_next_batch(session, campaign, NOW, batch_size=1)
    merge_into_contact(session, duplicate, contact, NOW)
    session.commit()

    run_campaign_jobs(runtime)

    assert len(outbox.list_items()) == 1
