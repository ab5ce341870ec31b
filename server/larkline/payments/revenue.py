"""Revenue is captured amounts minus refunds, each counted on the day on which it succeeded."""

from collections import Counter
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, func, literal, select
from sqlalchemy.orm import Session

from larkline.core.time_zones import get_day_start
from larkline.models.payments import Payment, Refund
from larkline.models.workspaces import Workspace


def compute_daily_revenue(
    session: Session, workspace: Workspace, first_day: date, last_day: date
) -> dict[date, int]:
    """Return the revenue of every local day in [first_day, last_day], in order."""
    captured = sum_by_day(session, Payment, workspace, first_day, last_day)
    refunded = sum_by_day(session, Refund, workspace, first_day, last_day)
    days = (first_day + timedelta(days=index) for index in range((last_day - first_day).days + 1))
    return {day: captured[day] - refunded[day] for day in days}


def compute_total_paid(session: Session, contact_id: UUID) -> int:
    """Return what contact_id has paid, net of refunds."""
    total_minor = session.scalar(
        select(func.sum(Payment.amount_minor - Payment.refunded_minor)).where(
            Payment.contact_id == contact_id, Payment.succeeded_at.is_not(None)
        )
    )
    return int(total_minor or 0)


def sum_by_day(
    session: Session,
    model: type[Payment] | type[Refund],
    workspace: Workspace,
    first_day: date,
    last_day: date,
) -> Counter[date]:
    """Return the succeeded amounts of model by local day in [first_day, last_day]."""
    days = [first_day + timedelta(days=index) for index in range((last_day - first_day).days + 2)]
    day_starts = [get_day_start(day, workspace.time_zone) for day in days]
    # PostgreSQL may not know every zone name that Python accepts, so it gets instants.
    day_number = func.width_bucket(
        model.succeeded_at, literal(day_starts, ARRAY(DateTime(timezone=True)))
    ).label("day_number")
    rows = session.execute(
        select(day_number, func.sum(model.amount_minor))
        .where(
            model.workspace_id == workspace.id,
            model.succeeded_at >= day_starts[0],
            model.succeeded_at < day_starts[-1],
        )
        .group_by(day_number)
    )
    return Counter({days[number - 1]: int(total_minor) for number, total_minor in rows})
