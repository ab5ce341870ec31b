import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.databases import (
    migrate_database,
)
from larkline.campaigns.outcomes import count_outcomes
from larkline.core.database import create_database_engine
from larkline.models.base import Base
from larkline.models.campaigns import Campaign
from larkline.models.row_counts import RowCountDelta

# Three tagged contacts that received a campaign, of which one is deleted.
REVISION_0002_ROWS = """
INSERT INTO workspaces (
    id, name, time_zone, currency, country, created_at, postal_address, brand_color, brand_font_pair
)
VALUES (gen_random_uuid(), 'Studio', 'UTC', 'USD', 'US', now(), '', '#0F766E', 'warm');

INSERT INTO contacts (
    id, workspace_id, first_name, email, stage, source, email_opt_out, sms_opt_out, custom_values,
    search_text, created_at, updated_at, stage_changed_at, last_activity_at, deleted_at
)
SELECT gen_random_uuid(), id, 'Ann', number || '@example.com', 'new', 'Podcast', false, false, '{}',
    ' ann', now(), now(), now(), now(), CASE number WHEN 1 THEN now() END
FROM workspaces, generate_series(1, 3) AS number;

INSERT INTO tags (id, workspace_id, name, normalized_name)
SELECT gen_random_uuid(), id, 'vip', 'vip' FROM workspaces;

INSERT INTO contact_tags (contact_id, tag_id) SELECT contacts.id, tags.id FROM contacts, tags;

INSERT INTO campaigns (
    id, workspace_id, name, channel, status, is_for_all_contacts, subject, body, link_urls,
    created_at, updated_at
)
SELECT gen_random_uuid(), id, 'News', 'email', 'sent', true, '', '', '{}', now(), now()
FROM workspaces;

INSERT INTO messages (
    id, workspace_id, contact_id, channel, direction, status, address, body, headers, priority,
    attempt_count, sent_at
)
SELECT gen_random_uuid(), workspace_id, id, 'email', 'out', 'sent', email, '', '{}', 1, 1, now()
FROM contacts;

INSERT INTO campaign_recipients (campaign_id, contact_id, message_id)
SELECT campaigns.id, contact_id, messages.id FROM campaigns, messages;
"""


@pytest.fixture
def upgraded_session(empty_database_url):
    """A session on a database that held REVISION_0002_ROWS before its later migrations."""
    migrate_database(empty_database_url, "0002")
    engine = create_database_engine(empty_database_url)
    with engine.connect() as connection:
        connection.exec_driver_sql(REVISION_0002_ROWS)
        connection.commit()
        migrate_database(empty_database_url)
        yield Session(connection)
    engine.dispose()


def test_migrated_schema_matches_the_models(session):
    assert compare_metadata(MigrationContext.configure(session.connection()), Base.metadata) == []


@pytest.mark.parametrize("table_name", ["contacts", "contact_tags"])
def test_upgrade_counts_the_live_contacts(upgraded_session, table_name):
    deltas = upgraded_session.scalars(select(RowCountDelta.delta).filter_by(table_name=table_name))

    assert deltas.all() == [2]


def test_upgrade_keeps_the_sent_count_of_a_campaign(upgraded_session):
    campaign_id = upgraded_session.scalar(select(Campaign.id))

    assert count_outcomes(upgraded_session, [campaign_id])[campaign_id].sent_count == 3
