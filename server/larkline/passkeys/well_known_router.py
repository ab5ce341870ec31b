"""The files by which iOS and Android let the app use this domain's passkeys and links."""

from fastapi import APIRouter

from larkline.core.errors import NotFoundError
from larkline.passkeys.relying_party import AppIdentity

# app.config.js lists the same paths for Android.
APP_LINK_PATHS = ["/invitation/*", "/portal/invitations/*"]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
def get_apple_association(identity: AppIdentity) -> dict[str, object]:
    if not identity.apple_team_id:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    app_ids = [f"{identity.apple_team_id}.{identity.app_id}"]
    components = [{"/": path} for path in APP_LINK_PATHS]
    return {
        "webcredentials": {"apps": app_ids},
        "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
    }


@router.get("/assetlinks.json")
def list_android_asset_links(identity: AppIdentity) -> list[dict[str, object]]:
    if not identity.android_certificate_fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": identity.app_id,
                "sha256_cert_fingerprints": identity.android_certificate_fingerprints,
            },
        }
    ]
