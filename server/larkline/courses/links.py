from uuid import UUID

from larkline.core.settings import Settings
from larkline.media.storage import build_media_url
from larkline.models.courses import Course


def build_cover_url(settings: Settings, course: Course) -> str | None:
    return build_media_url(settings, course.cover_media_id) if course.cover_media_id else None


def build_course_url(settings: Settings, course_id: UUID) -> str:
    return f"{settings.public_url}/courses/{course_id}/join"


def build_portal_path(workspace_id: UUID) -> str:
    return f"/learn/{workspace_id}"


def build_portal_url(settings: Settings, workspace_id: UUID) -> str:
    return f"{settings.public_url}{build_portal_path(workspace_id)}"


def build_invitation_path(workspace_id: UUID, token: str) -> str:
    return f"/portal/invitations/{workspace_id}/{token}"
