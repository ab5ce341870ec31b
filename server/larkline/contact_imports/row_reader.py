from collections.abc import Callable, Mapping, Sequence
from typing import NamedTuple, TypeVar
from uuid import UUID

from larkline.contact_imports.cells import MAX_TEXT_LENGTH, clean_cell
from larkline.contact_imports.targets import ImportTarget
from larkline.models.contact_imports import ImportIssueCode

ValueT = TypeVar("ValueT")
# A UUID is the id of a custom field.
Destination = ImportTarget | UUID


class RowIssue(NamedTuple):
    code: ImportIssueCode
    value: str


class RowReader:
    """Reads the cells of one row by destination, and collects the issues that it meets."""

    def __init__(self, cells: list[str], destination_by_index: Mapping[int, Destination]) -> None:
        self.issues: list[RowIssue] = []
        self._cells_by_destination: dict[Destination, list[str]] = {}
        for index, destination in destination_by_index.items():
            if index < len(cells) and (cell := clean_cell(cells[index])):
                self._cells_by_destination.setdefault(destination, []).append(cell)

    def get_cells(self, destination: Destination) -> Sequence[str]:
        """Return the cells of destination that are not blank."""
        return self._cells_by_destination.get(destination, ())

    def has_any(self, destinations: frozenset[Destination]) -> bool:
        return not destinations.isdisjoint(self._cells_by_destination)

    def read_value(
        self,
        destination: Destination,
        parse_cell: Callable[[str], ValueT | None],
        issue_code: ImportIssueCode,
    ) -> ValueT | None:
        """Return the first value that parse_cell accepts, with an issue for each cell before it."""
        for cell in self.get_cells(destination):
            value = parse_cell(cell)
            if value is not None:
                return value
            self.add_issue(issue_code, cell)
        return None

    def read_line(self, destination: Destination) -> str:
        cells = self.get_cells(destination)
        return self.truncate_text(" ".join(cells[0].split()), MAX_TEXT_LENGTH) if cells else ""

    def truncate_text(self, text: str, max_length: int) -> str:
        if len(text) > max_length:
            self.add_issue(ImportIssueCode.TEXT_TRUNCATED, text)
        return text[:max_length]

    def add_issue(self, code: ImportIssueCode, cell: str) -> None:
        self.issues.append(RowIssue(code, cell[:MAX_TEXT_LENGTH]))
