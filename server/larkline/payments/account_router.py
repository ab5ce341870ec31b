from typing import Annotated

from fastapi import APIRouter
from pydantic import StringConstraints

from larkline.core.errors import InvalidInputError, ServiceUnavailableError
from larkline.core.invalidation import Topic
from larkline.core.schemas import ApiModel
from larkline.payments.dependencies import ConfiguredGateway
from larkline.providers.payments import GatewayError
from larkline.runtime.dependencies import CurrentRuntime
from larkline.workspaces.dependencies import CurrentWorkspace, OwnedWorkspace

router = APIRouter(tags=[Topic.WORKSPACE])


class PaymentAccountResponse(ApiModel):
    is_gateway_configured: bool
    account_id: str | None


class PaymentAccountWrite(ApiModel):
    account_id: Annotated[
        str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9_-]{1,64}$")
    ]


@router.get("/payment-account")
def get_payment_account(
    workspace: CurrentWorkspace, runtime: CurrentRuntime
) -> PaymentAccountResponse:
    return PaymentAccountResponse(
        is_gateway_configured=runtime.providers.payment_gateway is not None,
        account_id=workspace.payment_account_id,
    )


@router.put("/payment-account")
def connect_payment_account(
    body: PaymentAccountWrite, workspace: OwnedWorkspace, gateway: ConfiguredGateway
) -> PaymentAccountResponse:
    try:
        has_account = gateway.has_account(body.account_id)
    except GatewayError as error:
        raise ServiceUnavailableError("gateway_unavailable", str(error)) from error
    if not has_account:
        raise InvalidInputError(
            "payment_account_not_found",
            f"account_id={body.account_id} does not exist at the gateway",
            {"accountId": "payment_account_not_found"},
        )
    workspace.payment_account_id = body.account_id
    return PaymentAccountResponse(is_gateway_configured=True, account_id=body.account_id)


@router.delete("/payment-account", status_code=204)
def disconnect_payment_account(workspace: OwnedWorkspace) -> None:
    """Stop new checkouts. Open checkouts still settle, and past payments can be refunded."""
    workspace.payment_account_id = None
