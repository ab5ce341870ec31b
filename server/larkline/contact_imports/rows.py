"""Converting the rows of a file to contact values."""

import itertools
from dataclasses import dataclass
from datetime import date, datetime
from functools import partial
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from larkline.contact_imports import cells, statuses
from larkline.contact_imports.columns import parse_columns
from larkline.contact_imports.contact_values import ContactValues, Identifier
from larkline.contact_imports.dates import parse_instant
from larkline.contact_imports.files import SourceRow
from larkline.contact_imports.row_reader import Destination, RowIssue, RowReader
from larkline.contact_imports.schemas import ImportLayout, ImportOptions
from larkline.contact_imports.targets import ImportTarget, get_header_rank
from larkline.custom_fields.values import CustomValue, load_custom_fields, parse_custom_value
from larkline.models.contact_imports import ContactImport, ImportIssueCode
from larkline.models.contacts import Stage
from larkline.models.custom_fields import CustomField, CustomFieldType
from larkline.models.workspaces import Workspace

MAX_NOTE_LENGTH = 20_000


@dataclass(slots=True, kw_only=True)
class ParsedRow:
    source: SourceRow
    contact: ContactValues
    # Empty for a rejected row.
    identifiers: list[Identifier]
    tag_names: list[str]
    note: str
    stage_value: str
    has_email_opt_out: bool
    has_sms_opt_out: bool
    issues: list[RowIssue]


class RowParser:
    """Parses rows with the columns and options of one import. Only creating it uses session."""

    def __init__(self, session: Session, contact_import: ContactImport) -> None:
        workspace = session.get_one(Workspace, contact_import.workspace_id)
        self.layout = ImportLayout.model_validate(contact_import.layout)
        self._options = ImportOptions.model_validate(contact_import.options)
        self._import_time = contact_import.started_at or contact_import.created_at
        self._zone = ZoneInfo(workspace.time_zone)
        self._parse_phone = partial(cells.parse_phone, country=workspace.country)
        columns = parse_columns(contact_import)
        ranked_columns = sorted(
            enumerate(columns), key=lambda item: get_header_rank(item[1].header)
        )
        self._destination_by_index = {
            index: destination
            for index, column in ranked_columns
            if (destination := column.target or column.custom_field_id)
        }
        self._proven_date_orders = {
            destination: columns[index].date_order
            for index, destination in self._destination_by_index.items()
            if columns[index].date_order
        }
        self._custom_fields = load_custom_fields(session, workspace.id)
        # Consecutive ids from a random start fill adjacent index pages, which inserts faster.
        self._contact_ids = itertools.count(uuid4().int)

    def parse_row(self, source: SourceRow) -> ParsedRow:
        row = RowReader(source.cells, self._destination_by_index)
        stage_value = row.read_line(ImportTarget.STAGE)
        contact = self._read_contact(row, stage_value)
        contact.update_search_text()
        extra_cells = source.cells[len(self.layout.headers) :]
        if extra_cells and (extra_text := cells.clean_cell(" ".join(extra_cells))):
            row.add_issue(ImportIssueCode.EXTRA_CELLS, extra_text)
        tag_cells = row.get_cells(ImportTarget.TAGS)
        tag_names = [name for cell in tag_cells for name in cells.parse_tag_names(cell)]
        return ParsedRow(
            source=source,
            contact=contact,
            identifiers=contact.list_identifiers(),
            tag_names=tag_names + self._options.tags,
            note=row.truncate_text("\n\n".join(row.get_cells(ImportTarget.NOTE)), MAX_NOTE_LENGTH),
            stage_value=stage_value,
            has_email_opt_out=self._options.is_everyone_unsubscribed
            or statuses.has_email_opt_out(row),
            has_sms_opt_out=statuses.has_sms_opt_out(row),
            issues=row.issues,
        )

    def _read_contact(self, row: RowReader, stage_value: str) -> ContactValues:
        first_name, last_name = _read_names(row)
        stage = self._options.stage_by_value.get(stage_value) or statuses.find_stage(stage_value)
        created_at = self._read_instant(row, ImportTarget.CREATED_AT) or self._import_time
        return ContactValues(
            id=UUID(int=next(self._contact_ids)),
            first_name=first_name,
            last_name=last_name or None,
            email=row.read_value(
                ImportTarget.EMAIL, cells.parse_email, ImportIssueCode.INVALID_EMAIL
            ),
            phone=row.read_value(
                ImportTarget.PHONE, self._parse_phone, ImportIssueCode.INVALID_PHONE
            ),
            ig_handle=_read_social_id(row, ImportTarget.IG_HANDLE),
            ig_id=_read_social_id(row, ImportTarget.IG_ID),
            fb_id=_read_social_id(row, ImportTarget.FB_ID),
            stage=stage or Stage.NEW,
            source=row.read_line(ImportTarget.SOURCE),
            follow_up_on=self._read_date(row, ImportTarget.FOLLOW_UP_ON),
            custom_values={
                str(field.id): value
                for field in self._custom_fields
                if (value := self._read_custom_value(row, field)) is not None
            },
            created_at=min(created_at, self._import_time),
        )

    def _read_instant(self, row: RowReader, destination: Destination) -> datetime | None:
        date_order = self._proven_date_orders.get(destination, self._options.date_order)
        return row.read_value(
            destination,
            lambda cell: parse_instant(cell, date_order, self._zone),
            ImportIssueCode.INVALID_DATE,
        )

    def _read_date(self, row: RowReader, destination: Destination) -> date | None:
        instant = self._read_instant(row, destination)
        return instant.date() if instant else None

    def _read_custom_value(self, row: RowReader, field: CustomField) -> CustomValue | None:
        if field.type == CustomFieldType.DATE:
            day = self._read_date(row, field.id)
            return day.isoformat() if day else None
        parse_cell = partial(self._parse_custom_cell, field)
        return row.read_value(field.id, parse_cell, ImportIssueCode.INVALID_CUSTOM_VALUE)

    def _parse_custom_cell(self, field: CustomField, cell: str) -> CustomValue | None:
        if field.type == CustomFieldType.NUMBER:
            # Spreadsheets separate with semicolons in the regions that use a decimal comma.
            cell = cells.normalize_number(cell, prefers_decimal_comma=self.layout.delimiter == ";")
        return parse_custom_value(field, cell)


def _read_names(row: RowReader) -> tuple[str, str]:
    first_name, last_name = cells.split_full_name(row.read_line(ImportTarget.FULL_NAME))
    return (
        row.read_line(ImportTarget.FIRST_NAME) or first_name,
        row.read_line(ImportTarget.LAST_NAME) or last_name,
    )


def _read_social_id(row: RowReader, target: ImportTarget) -> str | None:
    return row.read_value(target, cells.parse_social_id, ImportIssueCode.INVALID_SOCIAL_ID)
