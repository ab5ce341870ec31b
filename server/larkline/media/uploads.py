import os
import shutil
from datetime import datetime
from typing import BinaryIO
from uuid import UUID, uuid4

import filetype
from sqlalchemy.orm import Session

from larkline.core.errors import ContentTooLargeError, InvalidInputError
from larkline.media.images import write_web_image
from larkline.media.storage import get_media_path
from larkline.models.media import Media
from larkline.runtime.context import get_settings

MAX_IMAGE_BYTE_COUNT = 25 * 1024**2
MAX_FILE_BYTE_COUNT = 1024**3


def store_media(
    session: Session,
    workspace_id: UUID,
    source: BinaryIO,
    now: datetime,
    *,
    file_name: str,
    is_private: bool,
) -> Media:
    """Store source under the type that its content has, whatever file_name says."""
    byte_count = source.seek(0, os.SEEK_END)
    source.seek(0)
    if byte_count == 0:
        raise InvalidInputError("file_empty", "file has byte_count=0")
    media = Media(
        id=uuid4(),
        workspace_id=workspace_id,
        file_name=file_name,
        content_type=filetype.guess_mime(source) or "application/octet-stream",
        is_private=is_private,
        created_at=now,
    )
    path = get_media_path(get_settings(session), workspace_id, media.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    if not media.content_type.startswith("image/"):
        with path.open("wb") as destination:
            shutil.copyfileobj(source, destination)
    elif byte_count > MAX_IMAGE_BYTE_COUNT:
        message = f"image byte_count={byte_count} exceeds {MAX_IMAGE_BYTE_COUNT}"
        raise ContentTooLargeError("image_too_large", message)
    else:
        media.width, media.height = write_web_image(source, path)
        media.content_type = "image/webp"
    media.byte_count = path.stat().st_size
    session.add(media)
    session.flush()
    return media
