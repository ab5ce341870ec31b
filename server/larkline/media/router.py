from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse

from larkline.core.errors import NotFoundError
from larkline.core.schemas import ApiModel
from larkline.core.settings import Settings
from larkline.core.signed_ids import verify_signed_id
from larkline.media.storage import (
    build_media_url,
    build_signed_media_url,
    get_media_path,
    get_signing_purpose,
)
from larkline.media.uploads import MAX_FILE_BYTE_COUNT, store_media
from larkline.models.media import Media
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace

INLINE_TYPE_PREFIXES = ("image/", "video/", "audio/")

router = APIRouter(tags=["media"])


class MediaResponse(ApiModel):
    id: UUID
    url: str
    file_name: str
    content_type: str
    byte_count: int
    width: int | None
    height: int | None


@router.post("/media", status_code=201, max_body_size=MAX_FILE_BYTE_COUNT)
def upload_media(
    file: UploadFile,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
    is_private: Annotated[bool, Query(alias="isPrivate")] = False,
) -> MediaResponse:
    media = store_media(
        session,
        workspace.id,
        file.file,
        now,
        file_name=file.filename or "file",
        is_private=is_private,
    )
    settings = runtime.settings
    return MediaResponse(
        id=media.id,
        url=build_signed_media_url(settings, media.id, now)
        if is_private
        else build_media_url(settings, media.id),
        file_name=media.file_name,
        content_type=media.content_type,
        byte_count=media.byte_count,
        width=media.width,
        height=media.height,
    )


@router.get("/media/{media_id}", include_in_schema=False)
def download_media(
    media_id: UUID, session: DatabaseSession, runtime: CurrentRuntime
) -> FileResponse:
    media = session.get(Media, media_id)
    if media is None or media.is_private:
        raise NotFoundError(f"Media id={media_id} does not exist")
    return build_file_response(runtime.settings, media, "public, max-age=31536000, immutable")


@router.get("/private-media/{token}", include_in_schema=False)
def download_private_media(
    token: str, expires: int, session: DatabaseSession, runtime: CurrentRuntime, now: Now
) -> FileResponse:
    media_id = verify_signed_id(runtime.settings, get_signing_purpose(expires), token)
    media = session.get(Media, media_id)
    if media is None or expires <= now.timestamp():
        raise NotFoundError(f"URL of Media id={media_id} has expired")
    return build_file_response(runtime.settings, media, "private")


def build_file_response(settings: Settings, media: Media, cache_control: str) -> FileResponse:
    is_inline = media.content_type.startswith(INLINE_TYPE_PREFIXES)
    return FileResponse(
        get_media_path(settings, media.workspace_id, media.id),
        media_type=media.content_type,
        filename=media.file_name,
        content_disposition_type="inline" if is_inline else "attachment",
        headers={"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"},
    )
