from typing import Annotated

from fastapi import Depends

from larkline.core.errors import ConflictError
from larkline.providers.payments import PaymentGateway
from larkline.runtime.dependencies import CurrentRuntime


async def get_configured_gateway(runtime: CurrentRuntime) -> PaymentGateway:
    if runtime.providers.payment_gateway is None:
        raise ConflictError("gateway_not_configured", "The server has no payment gateway")
    return runtime.providers.payment_gateway


ConfiguredGateway = Annotated[PaymentGateway, Depends(get_configured_gateway)]
