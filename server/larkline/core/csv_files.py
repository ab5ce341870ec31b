"""CSV files that are safe to open in a spreadsheet."""

import re
from collections.abc import Iterable, Sequence
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any

from defusedcsv import csv
from fastapi.responses import FileResponse
from starlette.background import BackgroundTask

FORMULA_ESCAPE = re.compile(r"'[-+=@|%]")
LIST_ITEM = re.compile(r'"(?P<quoted>(?:[^"]|"")*)"(?=\s*(?:[,;|]|$))|(?P<bare>[^\s,;|][^,;|\n]*)')

# A response class with this media type would make OpenAPI describe the route's errors as CSV too.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"text/csv": {"schema": {"type": "string"}}}}
}


def build_csv_response(file_name: str, rows: Iterable[Sequence[object]]) -> FileResponse:
    """Write rows to a temporary file, so that the transaction ends before the download starts."""
    # Excel needs the byte order mark to read UTF-8.
    with NamedTemporaryFile("w", encoding="utf-8-sig", newline="", delete=False) as file:
        path = Path(file.name)
        try:
            csv.writer(file).writerows(rows)
        except Exception:
            path.unlink()
            raise
    return FileResponse(
        path, media_type="text/csv", filename=file_name, background=BackgroundTask(path.unlink)
    )


def unescape_cell(cell: str) -> str:
    """Reverse the escaping that build_csv_response applies to a cell that starts like a formula."""
    return cell[1:].replace("\\|", "|") if FORMULA_ESCAPE.match(cell) else cell


def join_list_cell(items: Iterable[str]) -> str:
    """Return items as one cell. An item that contains a separator is quoted, as in CSV."""
    return ", ".join(_quote_item(item) if re.search(r'[",;|]', item) else item for item in items)


def split_list_cell(cell: str) -> list[str]:
    """Reverse join_list_cell. Semicolons, vertical bars and line breaks also separate items."""
    return [bare.strip() or quoted.replace('""', '"') for quoted, bare in LIST_ITEM.findall(cell)]


def _quote_item(item: str) -> str:
    return '"' + item.replace('"', '""') + '"'
