from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import Session

from larkline.availability.slots import build_blocking_filter
from larkline.core.time_zones import get_day_start
from larkline.dashboard.schemas import DailyRevenue, DueFollowUps, RecentRevenue, SetupProgress
from larkline.models.availability import BookingType
from larkline.models.base import WorkspaceRecord
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.contacts import Contact
from larkline.models.funnels import Funnel
from larkline.models.workspaces import Workspace
from larkline.payments.revenue import compute_daily_revenue

REVENUE_DAY_COUNT = 30
FOLLOW_UP_NAME_COUNT = 2
UPCOMING_APPOINTMENT_COUNT = 3
IS_LIVE_CONTACT = Contact.deleted_at.is_(None)


def count_records(
    session: Session,
    workspace: Workspace,
    model: type[WorkspaceRecord],
    *conditions: ColumnElement[bool],
) -> int:
    return session.scalars(
        select(func.count())
        .select_from(model)
        .where(model.workspace_id == workspace.id, *conditions)
    ).one()


def get_setup_progress(session: Session, workspace: Workspace) -> SetupProgress:
    has_contacts, has_funnel, has_booking_type = session.execute(
        select(
            exists().where(Contact.workspace_id == workspace.id, IS_LIVE_CONTACT),
            exists().where(Funnel.workspace_id == workspace.id),
            exists().where(BookingType.workspace_id == workspace.id),
        )
    ).one()
    return SetupProgress(
        has_contacts=has_contacts,
        has_funnel=has_funnel,
        has_booking_type=has_booking_type,
        has_payment_account=workspace.payment_account_id is not None,
    )


def count_new_leads(session: Session, workspace: Workspace, today: date) -> int:
    """Count the contacts added since Monday, apart from imported ones."""
    week_start = get_day_start(today - timedelta(days=today.weekday()), workspace.time_zone)
    return count_records(
        session,
        workspace,
        Contact,
        IS_LIVE_CONTACT,
        Contact.created_at >= week_start,
        Contact.import_id.is_(None),
    )


def list_day_appointments(
    session: Session, workspace: Workspace, day: date, now: datetime
) -> list[Appointment]:
    return list(
        session.scalars(
            select(Appointment)
            .where(
                build_blocking_filter(workspace.id, now),
                Appointment.start_at >= get_day_start(day, workspace.time_zone),
                Appointment.start_at < get_day_start(day + timedelta(days=1), workspace.time_zone),
            )
            .order_by(Appointment.start_at)
        )
    )


def list_upcoming_appointments(
    session: Session, workspace: Workspace, today: date
) -> list[Appointment]:
    """Return the first UPCOMING_APPOINTMENT_COUNT booked appointments after `today`."""
    tomorrow_start = get_day_start(today + timedelta(days=1), workspace.time_zone)
    return list(
        session.scalars(
            select(Appointment)
            .where(
                Appointment.workspace_id == workspace.id,
                Appointment.status == AppointmentStatus.BOOKED,
                Appointment.start_at >= tomorrow_start,
            )
            .order_by(Appointment.start_at)
            .limit(UPCOMING_APPOINTMENT_COUNT)
        )
    )


def compute_recent_revenue(session: Session, workspace: Workspace, today: date) -> RecentRevenue:
    """Return the last REVENUE_DAY_COUNT days, and the total of as many days before them."""
    first_day = today - timedelta(days=2 * REVENUE_DAY_COUNT - 1)
    days = [
        DailyRevenue(day=day, amount_minor=amount_minor)
        for day, amount_minor in compute_daily_revenue(session, workspace, first_day, today).items()
    ]
    previous_days, recent_days = days[:REVENUE_DAY_COUNT], days[REVENUE_DAY_COUNT:]
    return RecentRevenue(
        total_minor=sum(day.amount_minor for day in recent_days),
        previous_total_minor=sum(day.amount_minor for day in previous_days),
        days=recent_days,
    )


def get_due_follow_ups(session: Session, workspace: Workspace, today: date) -> DueFollowUps:
    is_due = IS_LIVE_CONTACT & (Contact.follow_up_on <= today)
    oldest_contacts = session.scalars(
        select(Contact)
        .where(Contact.workspace_id == workspace.id, is_due)
        .order_by(Contact.follow_up_on, Contact.id)
        .limit(FOLLOW_UP_NAME_COUNT)
    )
    return DueFollowUps(
        oldest_names=[contact.display_name for contact in oldest_contacts],
        count=count_records(session, workspace, Contact, is_due),
    )
