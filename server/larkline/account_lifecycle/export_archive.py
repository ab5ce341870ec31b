import json
import re
from collections.abc import Callable
from io import TextIOWrapper
from pathlib import Path
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

import structlog
from defusedcsv import csv
from sqlalchemy import Executable, select
from sqlalchemy.orm import Session

from larkline.account_lifecycle.export_tables import build_export_queries
from larkline.core.settings import Settings
from larkline.media.storage import get_media_path, get_workspace_directory
from larkline.models.account_lifecycle import WorkspaceExport
from larkline.models.media import Media
from larkline.runtime.context import get_settings

logger = structlog.get_logger()

BATCH_ROW_COUNT = 1000
# At four bytes a character, the name fits a file system's 255 bytes.
MAX_FILE_NAME_LENGTH = 50
UNSAFE_FILE_NAME_CHARACTERS = re.compile(r"[^\w.-]+")


def get_archive_path(settings: Settings, export: WorkspaceExport) -> Path:
    return get_workspace_directory(settings, export.workspace_id) / f"export-{export.id}.zip"


def write_archive(
    session: Session, workspace_id: UUID, path: Path, report_progress: Callable[[int], None]
) -> None:
    """Write one CSV file per table and every media file. report_progress gets a percentage."""
    queries = build_export_queries(workspace_id)
    media_rows = session.scalars(select(Media).where(Media.workspace_id == workspace_id)).all()
    entry_count = len(queries) + len(media_rows)
    path.parent.mkdir(parents=True, exist_ok=True)
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        for table_name, query in queries.items():
            _write_table(archive, session, table_name, query)
            report_progress(100 * len(archive.filelist) // entry_count)
        for media in media_rows:
            _write_media(archive, get_settings(session), media)
            report_progress(100 * len(archive.filelist) // entry_count)


def _write_table(archive: ZipFile, session: Session, table_name: str, query: Executable) -> None:
    rows = session.execute(query, execution_options={"yield_per": BATCH_ROW_COUNT})
    entry = archive.open(f"{table_name}.csv", "w", force_zip64=True)
    # Excel needs the byte order mark to read UTF-8.
    with TextIOWrapper(entry, encoding="utf-8-sig", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(rows.keys())
        for row in rows:
            writer.writerow([_format_cell(value) for value in row])


def _format_cell(value: object) -> object:
    if isinstance(value, dict | list):
        return json.dumps(value, ensure_ascii=False, default=str)
    return value


def _write_media(archive: ZipFile, settings: Settings, media: Media) -> None:
    file_name = UNSAFE_FILE_NAME_CHARACTERS.sub("_", media.file_name)[-MAX_FILE_NAME_LENGTH:]
    path = get_media_path(settings, media.workspace_id, media.id)
    try:
        archive.write(path, f"media/{media.id}-{file_name}", ZIP_STORED)
    except FileNotFoundError:
        # The file can be deleted after the snapshot of its row was taken.
        logger.warning("export_media_missing", media_id=str(media.id))
