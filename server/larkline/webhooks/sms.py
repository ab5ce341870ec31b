"""Kannel's callbacks. It expects status 200 with an empty body, and treats 204 as a failure."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from pydantic import BaseModel, Field

from larkline.channels.connections import find_connection_by_account
from larkline.core.addresses import normalize_phone_number
from larkline.core.errors import UnauthorizedError
from larkline.inbox.inbound_texts import receive_text
from larkline.messaging.delivery_reports import apply_delivery_report
from larkline.models.messaging import Channel
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now

DELIVERED_STATUS = 1
# Delivered, undelivered and rejected. The others say that the text is still on its way.
FINAL_STATUSES = {DELIVERED_STATUS, 2, 16}
UCS2_CODING = 2
UNKNOWN_COUNTRY = "ZZ"

KannelInteger = Annotated[int, Field(gt=-(2**32), lt=2**32)]

router = APIRouter(prefix="/webhooks/sms")


class InboundTextQuery(BaseModel):
    id: str = Field(min_length=1, max_length=100)
    sender: str = Field(max_length=40)
    recipient: str = Field(max_length=40)
    body: str = Field("", max_length=40_000, pattern=r"^([0-9A-Fa-f]{2})*$")
    coding: KannelInteger = 0
    time: int = Field(ge=0, lt=2**32)


def require_inbound_token(runtime: CurrentRuntime, token: str = "") -> None:
    gateway = runtime.providers.sms_gateway
    if gateway is None or not gateway.is_inbound_token_valid(token):
        raise UnauthorizedError("invalid_signature", "token is not KANNEL_INBOUND_TOKEN")


@router.get("/inbound", dependencies=[Depends(require_inbound_token)])
def handle_inbound_text(
    query: Annotated[InboundTextQuery, Query()], session: DatabaseSession, now: Now
) -> Response:
    sender = _parse_international_number(query.sender)
    recipient = _parse_international_number(query.recipient)
    connection = find_connection_by_account(session, Channel.SMS, recipient or "")
    # A short code or an alphanumeric sender cannot be a contact.
    if connection is not None and sender is not None:
        encoding = "utf-16-be" if query.coding == UCS2_CODING else "utf-8"
        receive_text(
            session,
            connection.workspace_id,
            provider_id=query.id,
            sender=sender,
            body=bytes.fromhex(query.body).decode(encoding, "replace").replace("\0", ""),
            sent_at=min(datetime.fromtimestamp(query.time, UTC), now),
        )
    return Response()


@router.get("/reports/{token}/{submission_id}")
def handle_delivery_report(
    token: str,
    submission_id: KannelInteger,
    status: KannelInteger,
    session: DatabaseSession,
    now: Now,
) -> Response:
    if status in FINAL_STATUSES:
        apply_delivery_report(
            session, token, submission_id, now, is_delivered=status == DELIVERED_STATUS
        )
    return Response()


def _parse_international_number(text: str) -> str | None:
    """Carriers send a number with its country code, and with or without the plus sign."""
    return normalize_phone_number(f"+{text.lstrip('+ 0')}", UNKNOWN_COUNTRY)
