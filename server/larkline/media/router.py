from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Query, Request, UploadFile
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from larkline.auth.dependencies import CurrentUserId
from larkline.core.errors import NotFoundError
from larkline.core.schemas import ApiModel
from larkline.core.settings import Settings
from larkline.core.signed_ids import verify_expiring_id
from larkline.media.storage import (
    SIGNING_PURPOSE,
    build_media_url,
    build_signed_media_url,
    get_media_path,
)
from larkline.media.uploads import MAX_FILE_BYTE_COUNT, build_media, write_upload
from larkline.models.media import Media
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now, run_in_transaction
from larkline.workspaces.dependencies import WorkspaceIdHeader
from larkline.workspaces.memberships import get_membership
from larkline.workspaces.upload_route import UploadRoute

INLINE_TYPE_PREFIXES = ("image/", "video/", "audio/")

upload_router = APIRouter(route_class=UploadRoute)
router = APIRouter(tags=["media"])
router.include_router(upload_router)


class MediaResponse(ApiModel):
    id: UUID
    url: str
    file_name: str
    content_type: str
    byte_count: int
    width: int | None
    height: int | None


@upload_router.post("/media", status_code=201, max_body_size=MAX_FILE_BYTE_COUNT)
async def upload_media(
    file: UploadFile,
    request: Request,
    user_id: CurrentUserId,
    workspace_id: WorkspaceIdHeader,
    runtime: CurrentRuntime,
    now: Now,
    is_private: Annotated[bool, Query(alias="isPrivate")] = False,
) -> MediaResponse:
    settings = runtime.settings
    # React Native percent-encodes the name of an uploaded file.
    file_name = unquote(file.filename or "file")
    media = build_media(workspace_id, file.file, now, file_name=file_name, is_private=is_private)

    def insert_media(session: Session) -> None:
        # The user can be removed from the workspace during a long upload.
        get_membership(session, workspace_id, user_id)
        session.add(media)

    async with write_upload(settings, media, file):
        await run_in_transaction(request, insert_media)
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
    media_id = verify_expiring_id(runtime.settings, SIGNING_PURPOSE, token, expires, now)
    media = session.get(Media, media_id)
    if media is None:
        raise NotFoundError(f"Media id={media_id} does not exist")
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
