"""Per-step figures. A lead belongs to the step on which the contact first converted."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Subquery, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from larkline.core.schemas import ApiModel
from larkline.core.time_zones import get_day_start
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.funnels import DailyPageVisits, Funnel, FunnelConversion, FunnelPage
from larkline.models.payments import Payment


class FunnelFigures(ApiModel):
    visit_count: int
    lead_count: int
    booking_count: int
    revenue_minor: int


class FunnelStatistics(ApiModel):
    total: FunnelFigures
    figures_by_page_id: dict[UUID, FunnelFigures]


def compute_statistics(session: Session, funnel: Funnel, start_day: date) -> FunnelStatistics:
    """Count what happened on or after start_day, a date in the workspace's time zone."""
    start_at = get_day_start(start_day, funnel.workspace.time_zone)
    page_ids = [page.id for page in funnel.pages]
    conversions = _select_conversions(funnel.workspace_id, page_ids)
    contact_count = func.count(conversions.c.contact_id.distinct())

    visit_counts = _aggregate_by_page(
        session,
        select(DailyPageVisits.page_id, func.sum(DailyPageVisits.visit_count)).where(
            DailyPageVisits.page_id.in_(page_ids), DailyPageVisits.day >= start_day
        ),
    )
    lead_counts = _aggregate_by_page(
        session,
        select(conversions.c.page_id, contact_count).where(conversions.c.created_at >= start_at),
    )
    bookings = select(
        Appointment.id, Appointment.contact_id, Appointment.booked_at, literal(1)
    ).where(
        Appointment.workspace_id == funnel.workspace_id,
        Appointment.status != AppointmentStatus.CANCELLED,
        Appointment.booked_at >= start_at,
    )
    payments = select(
        Payment.id,
        Payment.contact_id,
        Payment.succeeded_at,
        Payment.amount_minor - Payment.refunded_minor,
    ).where(Payment.workspace_id == funnel.workspace_id, Payment.succeeded_at >= start_at)
    booking_counts = _aggregate_by_page(session, _select_attributed_sum(conversions, bookings))
    revenues = _aggregate_by_page(session, _select_attributed_sum(conversions, payments))
    total = FunnelFigures(
        visit_count=sum(visit_counts.values()),
        # A contact who converts on two steps is one lead of the funnel.
        lead_count=session.scalars(
            select(contact_count).where(conversions.c.created_at >= start_at)
        ).one(),
        booking_count=sum(booking_counts.values()),
        revenue_minor=sum(revenues.values()),
    )
    figures_by_page_id = {
        page_id: FunnelFigures(
            visit_count=visit_counts.get(page_id, 0),
            lead_count=lead_counts.get(page_id, 0),
            booking_count=booking_counts.get(page_id, 0),
            revenue_minor=revenues.get(page_id, 0),
        )
        for page_id in page_ids
    }
    return FunnelStatistics(total=total, figures_by_page_id=figures_by_page_id)


def select_visit_count(start_day: date = date.min) -> Select[int]:
    """Select the visits of the Funnel row of the enclosing statement."""
    return (
        select(func.coalesce(func.sum(DailyPageVisits.visit_count), 0))
        .join(FunnelPage)
        .where(FunnelPage.funnel_id == Funnel.id, DailyPageVisits.day >= start_day)
        .correlate(Funnel)
    )


def _select_conversions(workspace_id: UUID, page_ids: Sequence[UUID]) -> Subquery:
    submissions = select(
        FunnelConversion.page_id, FunnelConversion.contact_id, FunnelConversion.created_at
    ).where(FunnelConversion.page_id.in_(page_ids))
    bookings = select(
        Appointment.referrer_page_id, Appointment.contact_id, Appointment.created_at
    ).where(Appointment.workspace_id == workspace_id, Appointment.referrer_page_id.in_(page_ids))
    return union_all(submissions, bookings).subquery()


def _select_attributed_sum(
    conversions: Subquery, outcomes: Select[UUID, Any, datetime | None, int]
) -> Select[Any, int]:
    """Sum each outcome under the page of its contact's first conversion, if that came before it.

    outcomes selects an id, a contact id, a time and an amount.
    """
    outcome_id, contact_id, occurred_at, amount = outcomes.subquery().columns
    attributed = (
        select(conversions.c.page_id, amount.label("amount"))
        .where(conversions.c.contact_id == contact_id, conversions.c.created_at <= occurred_at)
        .ext(distinct_on(outcome_id))
        .order_by(outcome_id, conversions.c.created_at)
        .subquery()
    )
    return select(attributed.c.page_id, func.sum(attributed.c.amount))


def _aggregate_by_page(session: Session, statement: Select[Any, int]) -> dict[UUID, int]:
    """statement selects a page id and an aggregate."""
    rows = session.execute(statement.group_by(statement.selected_columns[0]))
    return {page_id: int(value) for page_id, value in rows}
