"""Finding the table in a file: its encoding, delimiter and header row."""

import csv
import re
from itertools import islice
from pathlib import Path

import charset_normalizer

from larkline.contact_imports.cells import MAX_TEXT_LENGTH, clean_cell
from larkline.contact_imports.columns import find_address_target
from larkline.contact_imports.files import read_lines
from larkline.contact_imports.schemas import MAX_COLUMN_COUNT, ImportEncoding, ImportLayout
from larkline.contact_imports.targets import IDENTIFIER_TARGETS, find_target
from larkline.core.errors import InvalidInputError

DELIMITERS = ",;\t|"
DETECTED_ENCODINGS = [ImportEncoding.UTF_8, ImportEncoding.UTF_16, ImportEncoding.WESTERN]
SAMPLE_LINE_COUNT = 100
# Below csv.field_size_limit, so that no delimiter makes the sample unreadable.
MAX_SAMPLE_LENGTH = 100_000
# JSON, RTF, HTML, XML, PDF and vCard files can contain addresses between commas.
OTHER_TEXT_FORMAT = re.compile(r'\s*(\{|\[\s*[\[{"]|<[?!a-z]|%PDF|BEGIN:)', re.I)

Rows = list[list[str]]


def detect_encoding(path: Path) -> ImportEncoding:
    match = charset_normalizer.from_path(
        path, cp_isolation=list(DETECTED_ENCODINGS), threshold=1
    ).best()
    if match is None:
        raise InvalidInputError("import_not_tabular", "file is neither text nor a workbook")
    return ImportEncoding(match.encoding)


def detect_layout(path: Path, encoding: ImportEncoding, country: str) -> ImportLayout:
    """The delimiter is the one under which the most headers or addresses are recognized."""
    sample = "".join(islice(read_lines(path, encoding), SAMPLE_LINE_COUNT))[:MAX_SAMPLE_LENGTH]
    if not sample.strip():
        raise InvalidInputError("file_empty", "file has no content")
    if OTHER_TEXT_FORMAT.match(sample):
        raise InvalidInputError("import_not_tabular", "file is text in a format other than CSV")
    rows_by_delimiter = {delimiter: _split_sample(sample, delimiter) for delimiter in DELIMITERS}
    delimiter = max(
        DELIMITERS, key=lambda candidate: _score_rows(rows_by_delimiter[candidate], country)
    )
    rows = rows_by_delimiter[delimiter]
    header_row_number, headers = _find_known_header(rows) or _find_unknown_header(rows, country)
    if len(headers) > MAX_COLUMN_COUNT:
        message = f"column_count={len(headers)} exceeds {MAX_COLUMN_COUNT}"
        raise InvalidInputError("import_too_many_columns", message)
    return ImportLayout(
        encoding=encoding, delimiter=delimiter, header_row_number=header_row_number, headers=headers
    )


def _split_sample(sample: str, delimiter: str) -> Rows:
    reader = csv.reader(sample.split("\n"), delimiter=delimiter, skipinitialspace=True)
    return [[clean_cell(cell)[:MAX_TEXT_LENGTH] for cell in row] for row in reader]


def _score_rows(rows: Rows, country: str) -> tuple[int, int]:
    first_data_index = _find_first_address_index(rows, country)
    column_count = 0 if first_data_index is None else len(rows[first_data_index])
    return max(map(_count_known_headers, rows)), column_count


def _count_known_headers(row: list[str]) -> int:
    """Return 0 for a row that names no identifier, such as the title "Notes:"."""
    targets = {find_target(cell) for cell in row} - {None}
    return len(targets) if targets & IDENTIFIER_TARGETS else 0


def _find_known_header(rows: Rows) -> tuple[int, list[str]] | None:
    header = max(rows, key=_count_known_headers)
    return (rows.index(header) + 1, header) if _count_known_headers(header) else None


def _find_unknown_header(rows: Rows, country: str) -> tuple[int, list[str]]:
    """Return the fullest row above the first address, or blank headers if none is full enough."""
    first_data_index = _find_first_address_index(rows, country)
    if first_data_index is None:
        raise InvalidInputError("import_not_tabular", "file has no email or phone column")
    first_data_row = rows[first_data_index]
    header = max(rows[: first_data_index + 1], key=lambda row: sum(map(bool, row)))
    if header is first_data_row:
        return 0, [""] * max(map(len, rows))
    return rows.index(header) + 1, header


def _find_first_address_index(rows: Rows, country: str) -> int | None:
    for index, row in enumerate(rows):
        if any(find_address_target(cell, country) for cell in row):
            return index
    return None
