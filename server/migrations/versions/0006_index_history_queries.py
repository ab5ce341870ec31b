"""Index the lists and counts that grow with a workspace's history"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.drop_index(op.f("ix_conversations_unread"))
    op.drop_index(op.f("ix_form_entries_form_id_created_at_id"))
    op.drop_index(op.f("ix_funnel_conversions_page_id"))
    op.drop_index(op.f("ix_run_log_entries_automation_id_step_id"))

    op.create_index(None, "automation_runs", ["workspace_id", "started_at", "id"])
    op.create_index(None, "automation_runs", ["automation_id", "status"])
    op.create_index(None, "conversations", ["workspace_id", "channel", "last_at", "id"])
    op.create_index(None, "enrollments", ["workspace_id", "granted_at", "id"])
    op.create_index(None, "form_entries", ["form_id", "created_at", "id", "contact_id"])
    op.create_index(None, "funnel_conversions", ["page_id", "created_at", "contact_id"])
    for column_name in ("skip_reason", "clicked_at", "unsubscribed_at"):
        op.create_index(
            f"ix_campaign_recipients_{column_name}",
            "campaign_recipients",
            ["campaign_id", "contact_id"],
            postgresql_where=sa.text(f"{column_name} IS NOT NULL"),
        )
    for column_name in ("ig_id", "fb_id"):
        op.create_index(
            None,
            "contacts",
            ["workspace_id", column_name],
            postgresql_where=sa.text(f"{column_name} IS NOT NULL"),
        )
    op.create_index(
        "ix_contacts_ig_handle",
        "contacts",
        ["workspace_id", sa.text("lower(ltrim(ig_handle, '@'))")],
        postgresql_where=sa.text("ig_handle IS NOT NULL"),
    )
    op.create_index(
        "ix_conversations_unread",
        "conversations",
        ["workspace_id", "last_at", "id", "contact_id"],
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        None,
        "enrollments",
        ["course_id", "contact_id"],
        postgresql_where=sa.text("revoked_at IS NULL"),
    )
    op.create_index(
        "ix_messages_undelivered",
        "messages",
        ["status", "id", "error_code"],
        postgresql_where=sa.text("status IN ('failed', 'skipped')"),
    )
    op.create_index(
        "ix_refunds_failed",
        "refunds",
        ["payment_id"],
        postgresql_where=sa.text("status = 'failed'"),
    )
