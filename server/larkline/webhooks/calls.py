"""The PBX's webhooks for call records and voicemail."""

from collections.abc import Callable, Coroutine
from typing import Any, Literal
from uuid import UUID

import filetype
from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute
from pydantic import Base64Bytes
from sqlalchemy.orm import Session

from larkline.calls.records import record_call, record_voicemail
from larkline.calls.schemas import CallReport, E164Number
from larkline.channels.connections import find_connection_by_account
from larkline.core.errors import InvalidInputError, NotFoundError, UnauthorizedError
from larkline.models.messaging import Channel, MessageDirection
from larkline.runtime.dependencies import DatabaseSession, Now, get_runtime

MAX_VOICEMAIL_BODY_BYTE_COUNT = 16 * 1024**2


class PbxCallRecord(CallReport):
    business_number: E164Number


class PbxVoicemail(PbxCallRecord):
    direction: Literal[MessageDirection.IN] = MessageDirection.IN
    audio: Base64Bytes


class SignedRoute(APIRoute):
    """Checks the signature before FastAPI parses the body, which can take 25 times its size."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_signed_request(request: Request) -> Response:
            await _require_signature(request)
            return await handle_request(request)

        return handle_signed_request


async def _require_signature(request: Request) -> None:
    gateway = (await get_runtime(request)).providers.telephony_gateway
    signature = request.headers.get("X-Larkline-Signature", "")
    if gateway is None or not gateway.is_signature_valid(await request.body(), signature):
        raise UnauthorizedError("invalid_signature", "X-Larkline-Signature does not match the body")


router = APIRouter(prefix="/webhooks/calls", route_class=SignedRoute)


@router.post("/records", status_code=204)
def receive_call_record(body: PbxCallRecord, session: DatabaseSession, now: Now) -> None:
    record_call(session, _get_workspace_id(session, body.business_number), body, now)


@router.post("/voicemails", status_code=204, max_body_size=MAX_VOICEMAIL_BODY_BYTE_COUNT)
def receive_voicemail(body: PbxVoicemail, session: DatabaseSession, now: Now) -> None:
    if not filetype.is_audio(body.audio):
        raise InvalidInputError("invalid_audio", "audio is not in a known audio format")
    workspace_id = _get_workspace_id(session, body.business_number)
    record_voicemail(session, workspace_id, body, body.audio, now)


def _get_workspace_id(session: Session, business_number: str) -> UUID:
    connection = find_connection_by_account(session, Channel.CALL, business_number)
    if connection is None:
        raise NotFoundError(f"business_number={business_number} is not connected")
    return connection.workspace_id
