"""The contacts that a campaign would reach, and those that it would skip."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import Subquery, case, false, func, insert, literal, select
from sqlalchemy.orm import Session

from larkline.campaigns.schemas import CampaignAudience
from larkline.models.campaigns import Campaign, CampaignRecipient, SkipReason
from larkline.models.contacts import Contact
from larkline.models.messaging import Channel
from larkline.models.workspaces import Workspace
from larkline.segments.comparisons import Condition
from larkline.segments.compiler import compile_rules, match_live_contacts
from larkline.segments.storage import load_segment_rule_set

ADDRESS_AND_OPT_OUT_COLUMNS = {
    Channel.EMAIL: (Contact.email, Contact.email_opt_out),
    Channel.SMS: (Contact.phone, Contact.sms_opt_out),
}


def count_audience(
    session: Session, workspace: Workspace, channel: Channel, segment_id: UUID | None, now: datetime
) -> CampaignAudience:
    """Count the contacts of segment_id, or all contacts if it is None."""
    audience = _select_audience(channel, _match_segment(session, workspace, segment_id, now))
    rows = session.execute(select(audience.c.skip_reason, func.count()).group_by("skip_reason"))
    counts = Counter(dict(rows.all()))
    return CampaignAudience(
        recipient_count=counts[None],
        opted_out_count=counts[SkipReason.OPTED_OUT],
        no_address_count=counts[SkipReason.NO_ADDRESS],
        duplicate_address_count=counts[SkipReason.DUPLICATE_ADDRESS],
    )


def find_example_recipient(session: Session, campaign: Campaign, now: datetime) -> Contact | None:
    """Return the most recently active contact that campaign would reach."""
    if not campaign.has_audience:
        return None
    address, is_opted_out = ADDRESS_AND_OPT_OUT_COLUMNS[campaign.channel]
    is_in_segment = _match_segment(session, campaign.workspace, campaign.segment_id, now)
    return session.scalar(
        select(Contact)
        .where(is_in_segment, address.is_not(None), ~is_opted_out)
        .order_by(Contact.last_activity_at.desc(), Contact.id.desc())
        .limit(1)
    )


def insert_recipients(session: Session, campaign: Campaign, now: datetime) -> None:
    is_in_segment = _match_segment(session, campaign.workspace, campaign.segment_id, now)
    audience = _select_audience(campaign.channel, is_in_segment)
    rows = select(literal(campaign.id), audience).order_by(audience.c.id)
    session.execute(
        insert(CampaignRecipient).from_select(["campaign_id", "contact_id", "skip_reason"], rows)
    )


def _match_segment(
    session: Session, workspace: Workspace, segment_id: UUID | None, now: datetime
) -> Condition:
    if segment_id is None:
        return match_live_contacts(workspace.id)
    rule_set = load_segment_rule_set(session, workspace.id, segment_id)
    return compile_rules(session, workspace, rule_set, now)


def _select_audience(channel: Channel, condition: Condition) -> Subquery:
    address, is_opted_out = ADDRESS_AND_OPT_OUT_COLUMNS[channel]
    # Contacts can share a phone number, but not an email. The oldest of them gets the text. The
    # collation makes PostgreSQL sort, which is faster than fetching every row through the index.
    phone_rank = func.row_number().over(
        partition_by=Contact.phone.collate("C"), order_by=Contact.created_at
    )
    skip_reason = case(
        (address.is_(None), SkipReason.NO_ADDRESS.value),
        (is_opted_out, SkipReason.OPTED_OUT.value),
        (phone_rank > 1 if channel == Channel.SMS else false(), SkipReason.DUPLICATE_ADDRESS.value),
    )
    return select(Contact.id, skip_reason.label("skip_reason")).where(condition).subquery()
