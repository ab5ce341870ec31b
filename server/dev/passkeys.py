from fastapi import Request

from larkline.passkeys.relying_party import AppIdentity, RelyingParty, build_relying_party
from larkline.runtime.dependencies import CurrentRuntime


async def get_preview_relying_party(
    request: Request, runtime: CurrentRuntime, identity: AppIdentity
) -> RelyingParty:
    """Accept passkeys from the browser preview, whose origin differs from PUBLIC_URL."""
    return build_relying_party(request.headers.get("Origin", runtime.settings.public_url), identity)
