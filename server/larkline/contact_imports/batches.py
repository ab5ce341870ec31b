from collections.abc import Iterator
from itertools import islice
from pathlib import Path

from larkline.contact_imports.files import read_data_rows
from larkline.contact_imports.rows import ParsedRow, RowParser

BATCH_SIZE = 5_000


def parse_batches(
    path: Path, parser: RowParser, *, start_index: int = 0, stop_index: int | None = None
) -> Iterator[list[ParsedRow]]:
    """Yield the data rows in [start_index, stop_index), BATCH_SIZE at a time."""
    source_rows = islice(read_data_rows(path, parser.layout), start_index, stop_index)
    while rows := [parser.parse_row(row) for row in islice(source_rows, BATCH_SIZE)]:
        yield rows
