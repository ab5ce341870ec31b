"""Locking payments and recording what happens to them."""

import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.contacts.stages import change_stage
from larkline.events.recording import record_events
from larkline.models.contacts import Stage
from larkline.models.events import EventType
from larkline.models.payments import Payment, PaymentPurpose, PaymentStatus
from larkline.models.workspaces import Workspace
from larkline.workspaces.scoping import get_workspace_record


def generate_provider_ref() -> str:
    return secrets.token_hex(15)


def lock_payment(session: Session, payment: Payment) -> None:
    """Lock the row of payment, and reload it with its refunds."""
    get_workspace_record(session, Payment, payment.workspace_id, payment.id, for_update=True)


def record_external_payment(
    session: Session,
    workspace: Workspace,
    now: datetime,
    *,
    contact_id: UUID,
    purpose: PaymentPurpose,
    description: str,
    amount_minor: int,
) -> Payment:
    """Record a payment made elsewhere, such as cash. It counts as revenue and has no receipt."""
    payment = Payment(
        workspace_id=workspace.id,
        contact_id=contact_id,
        purpose=purpose,
        description=description,
        amount_minor=amount_minor,
        currency=workspace.currency,
        status=PaymentStatus.PENDING,
        created_at=now,
    )
    session.add(payment)
    mark_payment_succeeded(session, payment, now)
    return payment


def mark_payment_succeeded(session: Session, payment: Payment, now: datetime) -> None:
    payment.status = PaymentStatus.SUCCEEDED
    payment.succeeded_at = now
    session.flush()
    record_payment_event(session, payment, EventType.PAYMENT_SUCCEEDED, payment.amount_minor, now)
    if payment.contact_id is not None:
        change_stage(session, payment.workspace_id, [payment.contact_id], Stage.CUSTOMER, now)


def record_payment_event(
    session: Session, payment: Payment, event_type: EventType, amount_minor: int, now: datetime
) -> None:
    if payment.contact_id is None:
        return
    data = {"name": payment.description, "amount_minor": amount_minor, "purpose": payment.purpose}
    record_events(
        session,
        payment.workspace_id,
        [payment.contact_id],
        event_type,
        now,
        subject_id=payment.id,
        data=data,
    )
