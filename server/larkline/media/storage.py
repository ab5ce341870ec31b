from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from larkline.core.settings import Settings
from larkline.core.signed_ids import sign_expiring_id

SIGNED_URL_LIFETIME = timedelta(hours=2)
SIGNING_PURPOSE = "media"


def get_workspace_directory(settings: Settings, workspace_id: UUID) -> Path:
    """Return the directory that holds every file of the workspace."""
    return settings.media_directory / str(workspace_id)


def get_media_path(settings: Settings, workspace_id: UUID, media_id: UUID) -> Path:
    return get_workspace_directory(settings, workspace_id) / str(media_id)


def build_media_url(settings: Settings, media_id: UUID) -> str:
    return f"{settings.public_url}/media/{media_id}"


def build_signed_media_url(settings: Settings, media_id: UUID, now: datetime) -> str:
    """Return a URL that serves a private file for SIGNED_URL_LIFETIME."""
    expires = int((now + SIGNED_URL_LIFETIME).timestamp())
    token = sign_expiring_id(settings, SIGNING_PURPOSE, media_id, expires)
    return f"{settings.public_url}/private-media/{token}?expires={expires}"
