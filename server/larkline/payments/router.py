from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.core.time_zones import get_local_date
from larkline.models.bookings import Appointment
from larkline.models.payments import Payment, Refund
from larkline.payments import account_router
from larkline.payments.filters import FILTER_CONDITIONS, HAS_RETRYABLE_REFUND
from larkline.payments.refunds import request_refund, retry_failed_refund
from larkline.payments.revenue import sum_by_day
from larkline.payments.schemas import (
    PaymentDetail,
    PaymentListQuery,
    PaymentSummary,
    PaymentWithContact,
    RefundCreate,
    RefundResponse,
)
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

SUMMARY_DAY_COUNT = 30

router = APIRouter(tags=[Topic.PAYMENTS])
router.include_router(account_router.router)


@router.get("/payments", tags=[Topic.CONTACTS])
def list_payments(
    query: Annotated[PaymentListQuery, Query()],
    workspace: CurrentWorkspace,
    session: DatabaseSession,
) -> Page[PaymentWithContact]:
    statement = (
        select(Payment)
        .where(Payment.workspace_id == workspace.id)
        .options(selectinload(Payment.contact))
    )
    if query.contact_id is not None:
        statement = statement.where(Payment.contact_id == query.contact_id)
    if query.filter is not None:
        statement = statement.where(FILTER_CONDITIONS[query.filter])
    payments, next_cursor = fetch_page(
        session, statement, [Payment.created_at, Payment.id], query.cursor, descending=True
    )
    items = [PaymentWithContact.model_validate(payment) for payment in payments]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/payments/summary")
def get_payment_summary(
    workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> PaymentSummary:
    today = get_local_date(now, workspace.time_zone)
    first_day = today - timedelta(days=SUMMARY_DAY_COUNT - 1)
    captured_minor = sum_by_day(session, Payment, workspace, first_day, today).total()
    refunded_minor = sum_by_day(session, Refund, workspace, first_day, today).total()
    failed_refund_count = session.scalars(
        select(func.count(Payment.id)).where(
            Payment.workspace_id == workspace.id, HAS_RETRYABLE_REFUND
        )
    ).one()
    return PaymentSummary(
        revenue_minor=captured_minor - refunded_minor,
        refunded_minor=refunded_minor,
        failed_refund_count=failed_refund_count,
    )


@router.get("/payments/{payment_id}", tags=[Topic.CONTACTS])
def get_payment(
    payment_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> PaymentDetail:
    payment = get_workspace_record(session, Payment, workspace.id, payment_id)
    return PaymentDetail(
        **dict(PaymentWithContact.model_validate(payment)),
        appointment_id=session.scalar(select(Appointment.id).filter_by(payment_id=payment.id)),
    )


@router.post("/payments/{payment_id}/refunds", status_code=201)
def create_refund(
    payment_id: UUID,
    body: RefundCreate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> RefundResponse:
    payment = get_workspace_record(session, Payment, workspace.id, payment_id, for_update=True)
    refund = find_repeated_create(session, Refund, workspace.id, body.id)
    if refund is None:
        refund = request_refund(session, payment, body.amount_minor, now, refund_id=body.id)
    return RefundResponse.model_validate(refund)


@router.post("/refunds/{refund_id}/retry")
def retry_refund(
    refund_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> RefundResponse:
    refund = get_workspace_record(session, Refund, workspace.id, refund_id)
    retry_failed_refund(session, session.get_one(Payment, refund.payment_id), refund, now)
    return RefundResponse.model_validate(refund)
