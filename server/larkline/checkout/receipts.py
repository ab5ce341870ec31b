from datetime import datetime

from sqlalchemy.orm import Session

from larkline.branding.brand import build_brand
from larkline.core.money import format_minor_amount
from larkline.core.templates import render_email
from larkline.core.time_zones import get_local_date
from larkline.messaging.outbox import queue_email
from larkline.models.payments import Payment, Refund
from larkline.models.workspaces import Workspace
from larkline.runtime.context import get_settings


def queue_receipt(session: Session, payment: Payment, now: datetime) -> None:
    amounts = {}
    if payment.coupon_code:
        amounts["Price"] = payment.amount_minor + payment.discount_minor
        amounts[f"Coupon {payment.coupon_code}"] = -payment.discount_minor
    amounts["Total paid"] = payment.amount_minor
    _queue_statement(
        session, payment, "Your receipt", "Thank you. Your payment went through.", amounts, now
    )


def queue_refund_receipt(session: Session, payment: Payment, refund: Refund, now: datetime) -> None:
    amounts = {"Paid": payment.amount_minor, "Refunded": refund.amount_minor}
    introduction = "The money is on its way back. Banks can take up to 10 days to show it."
    _queue_statement(session, payment, "Your refund", introduction, amounts, now)


def _queue_statement(
    session: Session,
    payment: Payment,
    heading: str,
    introduction: str,
    amounts: dict[str, int],
    now: datetime,
) -> None:
    contact = payment.contact
    if contact is None or contact.email is None:
        return
    workspace = session.get_one(Workspace, payment.workspace_id)
    today = get_local_date(now, workspace.time_zone)
    date_text = f"{today:%B} {today.day}, {today.year}"
    amount_texts = {
        label: format_minor_amount(amount, payment.currency) for label, amount in amounts.items()
    }
    lines = {
        "For": payment.description,
        "Date": date_text,
        "Receipt number": payment.receipt_number,
        **amount_texts,
    }
    queue_email(
        session,
        workspace.id,
        now,
        contact_id=contact.id,
        recipient=contact.email,
        subject=f"{heading} from {workspace.name}",
        text_body="\n".join(
            [introduction, "", *(f"{label}: {text}" for label, text in lines.items())]
        ),
        html_body=render_email(
            "checkout/receipt_email.html",
            brand=build_brand(get_settings(session), workspace),
            heading=heading,
            introduction=introduction,
            payment=payment,
            date_text=date_text,
            amount_texts=amount_texts,
        ),
    )
