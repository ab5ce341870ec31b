import os
import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import datetime
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
import filetype
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from larkline.core.errors import ContentTooLargeError, InvalidInputError
from larkline.core.settings import Settings
from larkline.media.images import write_web_image
from larkline.media.storage import get_media_path
from larkline.models.media import Media
from larkline.runtime.context import get_settings

MAX_IMAGE_BYTE_COUNT = 25 * 1024**2
MAX_FILE_BYTE_COUNT = 1024**3
CHUNK_BYTE_COUNT = 1024**2


def build_media(
    workspace_id: UUID, source: BinaryIO, now: datetime, *, file_name: str, is_private: bool
) -> Media:
    """Return an unsaved row with the type that source's content has, whatever file_name says."""
    byte_count = source.seek(0, os.SEEK_END)
    source.seek(0)
    if byte_count == 0:
        raise InvalidInputError("file_empty", "file has byte_count=0")
    media = Media(
        id=uuid4(),
        workspace_id=workspace_id,
        file_name=file_name,
        content_type=filetype.guess_mime(source) or "application/octet-stream",
        byte_count=byte_count,
        is_private=is_private,
        created_at=now,
    )
    if _is_image(media) and byte_count > MAX_IMAGE_BYTE_COUNT:
        message = f"image byte_count={byte_count} exceeds {MAX_IMAGE_BYTE_COUNT}"
        raise ContentTooLargeError("image_too_large", message)
    return media


def store_media(
    session: Session,
    workspace_id: UUID,
    source: BinaryIO,
    now: datetime,
    *,
    file_name: str,
    is_private: bool,
) -> Media:
    """Store a small file, such as an attachment, within the caller's transaction."""
    media = build_media(workspace_id, source, now, file_name=file_name, is_private=is_private)
    path = get_media_path(get_settings(session), workspace_id, media.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    if _is_image(media):
        _write_image(media, source, path)
    else:
        with path.open("wb") as destination:
            shutil.copyfileobj(source, destination)
    session.add(media)
    session.flush()
    return media


@asynccontextmanager
async def write_upload(settings: Settings, media: Media, upload: UploadFile) -> AsyncIterator[None]:
    """Write the file of media outside any transaction, and delete it if the block raises."""
    path = get_media_path(settings, media.workspace_id, media.id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        if _is_image(media):
            await run_in_threadpool(_write_image, media, upload.file, path)
        else:
            async with aiofiles.open(path, "wb") as destination:
                while chunk := await upload.read(CHUNK_BYTE_COUNT):
                    await destination.write(chunk)
        yield
    except Exception:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)
        raise


def _is_image(media: Media) -> bool:
    return media.content_type.startswith("image/")


def _write_image(media: Media, source: BinaryIO, path: Path) -> None:
    media.width, media.height = write_web_image(source, path)
    media.content_type = "image/webp"
    media.byte_count = path.stat().st_size
