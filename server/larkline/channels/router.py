from fastapi import APIRouter, Depends

from larkline.channels.accounts import (
    list_unassigned_numbers,
    save_mail_account,
    save_phone_number,
    save_social_account,
)
from larkline.channels.checks import check_connection
from larkline.channels.connections import delete_connection, find_connection
from larkline.channels.credentials import report_refusal_on_field
from larkline.channels.gateways import (
    require_sms_gateway,
    require_social_gateway,
    require_telephony_gateway,
)
from larkline.channels.responses import build_channel_response
from larkline.channels.schemas import (
    ChannelList,
    ChannelResponse,
    MailboxConnect,
    SendingNumberConnect,
    SendingNumberList,
    SocialAccountConnect,
)
from larkline.core.errors import ConflictError, InvalidInputError
from larkline.core.invalidation import Topic
from larkline.models.messaging import Channel
from larkline.providers.email import MailAccount, MailServer
from larkline.providers.social import SocialAccount, SocialNetwork
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import enforce_rate_limit
from larkline.workspaces.dependencies import CurrentWorkspace, OwnedWorkspace

OFFERED_NUMBER_COUNT = 6
LOGIN_ATTEMPT_RATE = "30 per 10 minutes"

router = APIRouter(prefix="/channels", tags=[Topic.WORKSPACE])


def limit_login_attempts(workspace: OwnedWorkspace, runtime: CurrentRuntime) -> None:
    enforce_rate_limit(runtime, LOGIN_ATTEMPT_RATE, "channel_login", str(workspace.id))


@router.get("")
def list_channels(
    workspace: CurrentWorkspace, session: DatabaseSession, runtime: CurrentRuntime
) -> ChannelList:
    return ChannelList(
        items=[
            build_channel_response(
                runtime, channel, find_connection(session, workspace.id, channel)
            )
            for channel in Channel
        ]
    )


@router.get("/{channel}")
def get_channel(
    channel: Channel, workspace: OwnedWorkspace, session: DatabaseSession, runtime: CurrentRuntime
) -> ChannelResponse:
    return build_channel_response(runtime, channel, find_connection(session, workspace.id, channel))


@router.put("/email", dependencies=[Depends(limit_login_attempts)])
def connect_mailbox(
    body: MailboxConnect,
    workspace: OwnedWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> ChannelResponse:
    login = {"username": body.username, "password": body.password}
    account = MailAccount(
        address=body.address,
        smtp=MailServer(
            host=body.smtp_host, port=body.smtp_port, security=body.smtp_security, **login
        ),
        imap=MailServer(
            host=body.imap_host, port=body.imap_port, security=body.imap_security, **login
        ),
    )
    with report_refusal_on_field("smtpHost"):
        runtime.providers.email_sender.check_login(account.smtp)
    with report_refusal_on_field("imapHost"):
        end_position = runtime.providers.mailbox_reader.fetch_end_position(account.imap)
    connection = save_mail_account(session, workspace, account, end_position, now)
    return build_channel_response(runtime, Channel.EMAIL, connection)


@router.get("/sms/numbers")
def list_sending_numbers(
    workspace: OwnedWorkspace, session: DatabaseSession, runtime: CurrentRuntime
) -> SendingNumberList:
    routed_numbers = require_sms_gateway(runtime.providers).list_numbers()
    numbers = list_unassigned_numbers(session, workspace, Channel.SMS, routed_numbers)
    return SendingNumberList(items=numbers[:OFFERED_NUMBER_COUNT])


@router.put("/sms")
def connect_sending_number(
    body: SendingNumberConnect,
    workspace: OwnedWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> ChannelResponse:
    _require_routed_number(body.number, require_sms_gateway(runtime.providers).list_numbers())
    connection = save_phone_number(session, workspace, Channel.SMS, body.number, now)
    return build_channel_response(runtime, Channel.SMS, connection)


@router.get("/call/numbers")
def list_calling_numbers(
    workspace: OwnedWorkspace, session: DatabaseSession, runtime: CurrentRuntime
) -> SendingNumberList:
    routed_numbers = require_telephony_gateway(runtime.providers).list_numbers()
    numbers = list_unassigned_numbers(session, workspace, Channel.CALL, routed_numbers)
    return SendingNumberList(items=numbers[:OFFERED_NUMBER_COUNT])


@router.put("/call", dependencies=[Depends(limit_login_attempts)])
def connect_calling_number(
    body: SendingNumberConnect,
    workspace: OwnedWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> ChannelResponse:
    gateway = require_telephony_gateway(runtime.providers)
    _require_routed_number(body.number, gateway.list_numbers())
    with report_refusal_on_field("number"):
        gateway.check_login(body.number, now)
    connection = save_phone_number(session, workspace, Channel.CALL, body.number, now)
    return build_channel_response(runtime, Channel.CALL, connection)


@router.put("/social/{network}", dependencies=[Depends(limit_login_attempts)])
def connect_social_account(
    network: SocialNetwork,
    body: SocialAccountConnect,
    workspace: OwnedWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> ChannelResponse:
    gateway = require_social_gateway(runtime.providers)
    with report_refusal_on_field("accessToken"):
        profile = gateway.fetch_account_profile(network, body.access_token)
        account = SocialAccount(
            network=network, account_id=profile.id, access_token=body.access_token
        )
        gateway.subscribe_to_messages(account)
    account_name = f"@{profile.handle}" if profile.handle else profile.name
    connection = save_social_account(session, workspace, account, account_name, now)
    return build_channel_response(runtime, connection.channel, connection)


@router.post("/{channel}/check", dependencies=[Depends(limit_login_attempts)])
def check_channel(
    channel: Channel,
    workspace: OwnedWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> ChannelResponse:
    connection = find_connection(session, workspace.id, channel)
    if connection is None:
        raise ConflictError("channel_not_connected", f"channel={channel} is not connected")
    check_connection(runtime, connection, now)
    return build_channel_response(runtime, channel, connection)


@router.delete("/{channel}", status_code=204)
def disconnect_channel(
    channel: Channel, workspace: OwnedWorkspace, session: DatabaseSession
) -> None:
    delete_connection(session, workspace, channel)


def _require_routed_number(number: str, routed_numbers: list[str]) -> None:
    if number not in routed_numbers:
        raise InvalidInputError("number_not_offered", f"number={number} is not in routed_numbers")
