"""A script that replaces the workbook at the path in its argument with a UTF-8 CSV file.

calamine allocates a sheet's whole rectangle, so one stray cell in a far corner of a small file can
exhaust memory and abort the process. That is why this runs in its own, with a limit.
"""

import csv
import resource
import sys
from contextlib import suppress
from pathlib import Path

from python_calamine import CalamineSheet, CalamineWorkbook, SheetVisibleEnum

MAX_MEMORY_BYTE_COUNT = 2 * 1024**3
SAMPLE_ROW_COUNT = 100


def convert_workbook(path: Path) -> None:
    with path.open("rb") as source:
        workbook = CalamineWorkbook.from_filelike(source)
    sheets = (
        workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
        for metadata in workbook.sheets_metadata
        if metadata.visible == SheetVisibleEnum.Visible
    )
    sheet = max(sheets, key=_rank_sheet)
    with path.open("w", encoding="utf-8-sig", newline="") as destination:
        if sheet.height > 0:
            csv.writer(destination).writerows(map(_format_cell, row) for row in sheet.iter_rows())


def _rank_sheet(sheet: CalamineSheet) -> tuple[bool, int]:
    """The contact list is taken to be the longest sheet that has email addresses."""
    rows = sheet.to_python(nrows=SAMPLE_ROW_COUNT)
    return any("@" in str(cell) for row in rows for cell in row), sheet.height


def _format_cell(cell: object) -> object:
    return int(cell) if isinstance(cell, float) and cell.is_integer() else cell


if __name__ == "__main__":
    # macOS refuses this limit.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTE_COUNT, MAX_MEMORY_BYTE_COUNT))
    convert_workbook(Path(sys.argv[1]))
