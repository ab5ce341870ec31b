"""Storing an uploaded file as delimited text, and reading its rows."""

import csv
import shutil
import subprocess
import sys
from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO, NamedTuple

import filetype

from larkline.contact_imports import workbook_converter
from larkline.contact_imports.cells import clean_cell
from larkline.contact_imports.schemas import ImportEncoding, ImportLayout
from larkline.core.errors import ContentTooLargeError, InvalidInputError
from larkline.core.settings import Settings
from larkline.media.storage import get_workspace_directory
from larkline.models.contact_imports import ContactImport

MAX_FILE_BYTE_COUNT = 100 * 1024**2
CONVERSION_TIMEOUT_SECONDS = 120
# An XLSX file is a ZIP archive, and is reported as one when its entries are in an unusual order.
WORKBOOK_EXTENSIONS = {"xlsx", "xls", "ods", "zip"}


class SourceRow(NamedTuple):
    # Counted as a spreadsheet does: from 1, with blank rows, and a multi-line cell as one row.
    number: int
    cells: list[str]


def get_import_path(settings: Settings, contact_import: ContactImport) -> Path:
    directory = get_workspace_directory(settings, contact_import.workspace_id)
    return directory / "imports" / str(contact_import.id)


def store_upload(source: BinaryIO, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as destination:
        shutil.copyfileobj(source, destination)
    if path.stat().st_size > MAX_FILE_BYTE_COUNT:
        raise ContentTooLargeError("import_too_large", f"file exceeds {MAX_FILE_BYTE_COUNT} bytes")
    if filetype.guess_extension(path) in WORKBOOK_EXTENSIONS:
        _run_workbook_converter(path)


def read_lines(path: Path, encoding: ImportEncoding) -> Iterator[str]:
    codec = "utf_8_sig" if encoding == ImportEncoding.UTF_8 else encoding.value
    with path.open(encoding=codec, errors="replace") as file:
        try:
            yield from file
        except UnicodeError as error:
            message = f"file is not in encoding={encoding}"
            raise InvalidInputError("import_wrong_encoding", message) from error


def read_data_rows(path: Path, layout: ImportLayout) -> Iterator[SourceRow]:
    """Yield the rows below the header, apart from blank ones and repetitions of the header."""
    # Without strict, an unclosed quote would silently join the following rows into one cell.
    reader = csv.reader(
        read_lines(path, layout.encoding),
        delimiter=layout.delimiter,
        skipinitialspace=True,
        strict=True,
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            is_data = row_number > layout.header_row_number and cells != layout.headers
            if is_data and any(map(clean_cell, cells)):
                yield SourceRow(row_number, cells)
    except csv.Error as error:
        raise InvalidInputError(
            "import_malformed",
            f"row_number={row_number + 1} is not valid CSV: {error}",
            {f"rows.{row_number + 1}": "import_malformed"},
        ) from error


def _run_workbook_converter(path: Path) -> None:
    # -P keeps this package's modules from shadowing those of the standard library.
    command = [sys.executable, "-P", workbook_converter.__file__, str(path)]
    try:
        subprocess.run(command, check=True, capture_output=True, timeout=CONVERSION_TIMEOUT_SECONDS)
    except subprocess.SubprocessError as error:
        raise InvalidInputError(
            "import_workbook_unreadable", "file is not a readable workbook"
        ) from error
