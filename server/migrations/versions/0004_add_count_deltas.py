"""Keep the counts of contacts by stage, source and tag"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

# Each HAVING EXISTS skips the rows that are deleted in cascade with their workspace or tag.
CREATE_TRIGGERS = """
CREATE FUNCTION count_changed_contacts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO contact_count_deltas (workspace_id, stage, source, delta)
    SELECT workspace_id, stage, source, CASE TG_OP WHEN 'INSERT' THEN count(*) ELSE -count(*) END
    FROM changed_rows WHERE deleted_at IS NULL
    GROUP BY workspace_id, stage, source
    HAVING EXISTS (SELECT FROM workspaces WHERE workspaces.id = workspace_id);
    RETURN NULL;
END $$;

CREATE FUNCTION count_updated_contacts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO contact_count_deltas (workspace_id, stage, source, delta)
    SELECT workspace_id, stage, source, sum(delta)
    FROM (
        SELECT workspace_id, stage, source, 1 AS delta FROM new_rows WHERE deleted_at IS NULL
        UNION ALL
        SELECT workspace_id, stage, source, -1 FROM old_rows WHERE deleted_at IS NULL
    ) AS changes
    GROUP BY workspace_id, stage, source
    HAVING sum(delta) <> 0;
    RETURN NULL;
END $$;

CREATE FUNCTION count_changed_contact_tags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO tag_count_deltas (tag_id, delta)
    SELECT tag_id, CASE TG_OP WHEN 'INSERT' THEN count(*) ELSE -count(*) END
    FROM changed_rows WHERE is_counted
    GROUP BY tag_id
    HAVING EXISTS (SELECT FROM tags WHERE tags.id = tag_id);
    RETURN NULL;
END $$;

CREATE FUNCTION count_updated_contact_tags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO tag_count_deltas (tag_id, delta)
    SELECT tag_id, sum(delta)
    FROM (
        SELECT tag_id, 1 AS delta FROM new_rows WHERE is_counted
        UNION ALL
        SELECT tag_id, -1 FROM old_rows WHERE is_counted
    ) AS changes
    GROUP BY tag_id
    HAVING sum(delta) <> 0;
    RETURN NULL;
END $$;

CREATE TRIGGER count_inserts AFTER INSERT ON contacts REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION count_changed_contacts();
CREATE TRIGGER count_deletes AFTER DELETE ON contacts REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION count_changed_contacts();
CREATE TRIGGER count_updates AFTER UPDATE ON contacts
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION count_updated_contacts();
CREATE TRIGGER count_inserts AFTER INSERT ON contact_tags REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION count_changed_contact_tags();
CREATE TRIGGER count_deletes AFTER DELETE ON contact_tags REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION count_changed_contact_tags();
CREATE TRIGGER count_updates AFTER UPDATE ON contact_tags
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION count_updated_contact_tags();
"""
COUNT_EXISTING_ROWS = """
INSERT INTO contact_count_deltas (workspace_id, stage, source, delta)
SELECT workspace_id, stage, source, count(*) FROM contacts WHERE deleted_at IS NULL
GROUP BY workspace_id, stage, source;

UPDATE contact_tags SET is_counted = false
WHERE contact_id IN (SELECT id FROM contacts WHERE deleted_at IS NOT NULL);

INSERT INTO tag_count_deltas (tag_id, delta)
SELECT tag_id, count(*) FROM contact_tags WHERE is_counted GROUP BY tag_id;
"""


def upgrade() -> None:
    # A write between the counting and the triggers' creation would be missed.
    op.execute("LOCK contacts, contact_tags")
    op.add_column(
        "contact_tags",
        sa.Column("is_counted", sa.Boolean(), nullable=False, server_default=sa.true()),
    )
    op.create_table(
        "contact_count_deltas",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("workspace_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("stage", sa.String(40), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "tag_count_deltas",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("tag_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["tag_id"], ["tags.id"], ondelete="CASCADE"),
    )
    op.execute(COUNT_EXISTING_ROWS)
    op.execute(CREATE_TRIGGERS)
