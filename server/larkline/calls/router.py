from fastapi import APIRouter

from larkline.auth.dependencies import CurrentUserId
from larkline.calls.records import get_or_create_caller, record_call
from larkline.calls.schemas import CallCredentials, CallerLookup, CallReport
from larkline.channels.connections import find_connection
from larkline.channels.gateways import require_telephony_gateway
from larkline.contacts.summary import ContactSummary
from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic
from larkline.models.messaging import Channel, MessageDirection
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(prefix="/calls", tags=[Topic.INBOX])


@router.post("/credentials")
def create_call_credentials(
    workspace: CurrentWorkspace, session: DatabaseSession, runtime: CurrentRuntime, now: Now
) -> CallCredentials:
    gateway = require_telephony_gateway(runtime.providers)
    connection = find_connection(session, workspace.id, Channel.CALL)
    if connection is None:
        raise ConflictError("channel_not_connected", "channel=call is not connected")
    return CallCredentials.model_validate(gateway.create_credentials(connection.account_id, now))


@router.put("/caller")
def identify_caller(
    body: CallerLookup, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> ContactSummary:
    """Return the contact that has `phone`. An unknown caller becomes a contact."""
    return ContactSummary.model_validate(
        get_or_create_caller(session, workspace.id, body.phone, now)
    )


@router.put("", status_code=204)
def report_call(
    body: CallReport,
    workspace: CurrentWorkspace,
    user_id: CurrentUserId,
    session: DatabaseSession,
    now: Now,
) -> None:
    """Record a call that ended on the user's device. Idempotent on `callId`."""
    call = record_call(session, workspace.id, body, now)
    if body.direction == MessageDirection.OUT or body.duration_sec > 0:
        call.author_id = call.author_id or user_id
