from fastapi import APIRouter

from larkline.bookings.serialization import serialize_summaries
from larkline.core.invalidation import Topic
from larkline.core.time_zones import get_local_date
from larkline.dashboard.figures import (
    compute_recent_revenue,
    count_new_leads,
    count_records,
    get_due_follow_ups,
    get_setup_progress,
    list_day_appointments,
    list_upcoming_appointments,
)
from larkline.dashboard.marketing import MarketingSummary, build_marketing_summary
from larkline.dashboard.schemas import DashboardResponse
from larkline.messaging.conversations import count_unread_conversations
from larkline.models.payments import Payment
from larkline.payments.filters import HAS_RETRYABLE_REFUND
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(tags=[Topic.FUNNELS, Topic.PAYMENTS])


@router.get("/dashboard", tags=[Topic.BOOKINGS, Topic.CONTACTS, Topic.INBOX, Topic.WORKSPACE])
def get_dashboard(
    workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> DashboardResponse:
    today = get_local_date(now, workspace.time_zone)
    today_appointments = list_day_appointments(session, workspace, today, now)
    upcoming_appointments = list_upcoming_appointments(session, workspace, today)
    summaries = serialize_summaries(session, today_appointments + upcoming_appointments)
    return DashboardResponse(
        setup=get_setup_progress(session, workspace),
        new_lead_count=count_new_leads(session, workspace, today),
        unread_conversation_count=count_unread_conversations(session, workspace.id),
        failed_refund_count=count_records(session, workspace, Payment, HAS_RETRYABLE_REFUND),
        today_appointments=summaries[: len(today_appointments)],
        upcoming_appointments=summaries[len(today_appointments) :],
        revenue=compute_recent_revenue(session, workspace, today),
        follow_ups=get_due_follow_ups(session, workspace, today),
    )


@router.get(
    "/marketing-summary", tags=[Topic.AUTOMATIONS, Topic.CAMPAIGNS, Topic.COURSES, Topic.FORMS]
)
def get_marketing_summary(
    workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> MarketingSummary:
    return build_marketing_summary(session, workspace, get_local_date(now, workspace.time_zone))
