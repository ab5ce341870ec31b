"""Proposing what to import each column as."""

import re
from collections import Counter
from collections.abc import Sequence

from larkline.contact_imports.cells import MAX_TEXT_LENGTH, clean_cell, parse_email, parse_phone
from larkline.contact_imports.dates import find_ambiguous_date, infer_date_order
from larkline.contact_imports.files import SourceRow
from larkline.contact_imports.schemas import ImportColumn
from larkline.contact_imports.statuses import find_stage
from larkline.contact_imports.targets import ImportTarget, find_target, normalize_label
from larkline.models.contact_imports import ContactImport
from larkline.models.custom_fields import CustomField

ADDRESS_SAMPLE_COUNT = 20
# Bare digits are not taken for a phone number, because ids and amounts look the same.
FORMATTED_PHONE = re.compile(r"[+(][\d ().-]+|\d{3,5}[ .-]\d{3,4}[ .-]?\d{3,4}")


def parse_columns(contact_import: ContactImport) -> list[ImportColumn]:
    return [ImportColumn.model_validate(column) for column in contact_import.columns]


def propose_columns(
    headers: Sequence[str],
    sample_rows: Sequence[SourceRow],
    custom_fields: Sequence[CustomField],
    country: str,
) -> list[ImportColumn]:
    field_ids_by_name = {field.name.casefold(): field.id for field in custom_fields}
    named_targets = {find_target(header) for header in headers}
    columns: list[ImportColumn] = []
    for index, header in enumerate(headers):
        values = _list_values(sample_rows, index)
        column = _describe_column(header, values)
        target = _find_named_target(header, values)
        field_id = field_ids_by_name.get(header.casefold())
        # In Larkline's own export, custom fields follow Facebook ID, whatever they are called.
        follows_built_in_columns = any(earlier.target == ImportTarget.FB_ID for earlier in columns)
        if field_id and (target in (None, ImportTarget.NOTE) or follows_built_in_columns):
            column.custom_field_id = field_id
        elif target:
            column.target = target
        elif (address_target := _infer_address_target(values, country)) not in named_targets:
            column.target = address_target
            named_targets.add(address_target)
        columns.append(column)
    return columns


def find_address_target(cell: str, country: str) -> ImportTarget | None:
    if "@" in cell and parse_email(cell):
        return ImportTarget.EMAIL
    if FORMATTED_PHONE.fullmatch(cell) and parse_phone(cell, country):
        return ImportTarget.PHONE
    return None


def _list_values(rows: Sequence[SourceRow], index: int) -> list[str]:
    cells = (clean_cell(row.cells[index]) for row in rows if index < len(row.cells))
    return [cell[:MAX_TEXT_LENGTH] for cell in cells if cell]


def _describe_column(header: str, values: list[str]) -> ImportColumn:
    date_order = infer_date_order(values)
    ambiguous_dates = filter(None, map(find_ambiguous_date, values))
    return ImportColumn(
        header=header,
        sample=values[0] if values else "",
        date_order=date_order,
        ambiguous_date=None if date_order else next(ambiguous_dates, None),
    )


def _find_named_target(header: str, values: list[str]) -> ImportTarget | None:
    # "Status" is a subscription state in a mailing list and a lead stage in a CRM.
    if normalize_label(header) == "status" and any(map(find_stage, values)):
        return ImportTarget.STAGE
    return find_target(header)


def _infer_address_target(values: list[str], country: str) -> ImportTarget | None:
    targets = Counter(
        find_address_target(value, country) for value in values[:ADDRESS_SAMPLE_COUNT]
    )
    return targets.most_common(1)[0][0] if targets else None
