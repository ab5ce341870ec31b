"""Rejected rows and warnings."""

from collections.abc import Iterator, Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from larkline.contact_imports.bulk_sql import build_bulk_insert
from larkline.contact_imports.cells import clean_cell
from larkline.contact_imports.columns import parse_columns
from larkline.contact_imports.row_reader import RowIssue
from larkline.contact_imports.rows import ParsedRow
from larkline.contact_imports.schemas import ImportColumn, ImportIssueResponse
from larkline.models.contact_imports import ContactImport, ContactImportIssue, ImportIssueCode

REASON_BY_CODE = {
    ImportIssueCode.MISSING_IDENTIFIER: "No email, phone or social account",
    ImportIssueCode.INVALID_EMAIL: "The email address isn’t valid",
    ImportIssueCode.INVALID_PHONE: "The phone number isn’t valid",
    ImportIssueCode.INVALID_SOCIAL_ID: "The social account isn’t valid",
    ImportIssueCode.INVALID_DATE: "The date isn’t clear",
    ImportIssueCode.INVALID_CUSTOM_VALUE: "The value doesn’t fit its custom field",
    ImportIssueCode.TEXT_TRUNCATED: "Long text was shortened",
    ImportIssueCode.EXTRA_CELLS: "More values than columns",
}
IDENTIFIER_CODES = {
    ImportIssueCode.INVALID_EMAIL,
    ImportIssueCode.INVALID_PHONE,
    ImportIssueCode.INVALID_SOCIAL_ID,
}
EXPORT_BATCH_SIZE = 5_000


def write_issues(
    session: Session, contact_import: ContactImport, rows: Sequence[ParsedRow]
) -> None:
    columns = parse_columns(contact_import)
    issues = [
        {
            "row_number": row.source.number,
            "code": issue.code,
            "value": issue.value,
            "is_rejected": not row.identifiers,
            "cells": [] if row.identifiers else _list_mapped_cells(row, columns),
        }
        for row in rows
        for issue in (row.issues if row.identifiers else [_get_rejection_cause(row)])
    ]
    if issues:
        session.execute(
            build_bulk_insert(
                ContactImportIssue, list(issues[0]), issues, import_id=contact_import.id
            )
        )


def select_issues(contact_import: ContactImport) -> Select[ContactImportIssue]:
    return select(ContactImportIssue).where(ContactImportIssue.import_id == contact_import.id)


def serialize_issue(issue: ContactImportIssue) -> ImportIssueResponse:
    return ImportIssueResponse(
        id=issue.id,
        row_number=issue.row_number,
        code=issue.code,
        reason=REASON_BY_CODE[issue.code],
        value=issue.value,
        is_rejected=issue.is_rejected,
    )


def generate_rejected_rows(
    session: Session, contact_import: ContactImport
) -> Iterator[list[object]]:
    """Yield a header row, then each rejected row, so that it can be corrected and imported."""
    headers = [column.header for column in parse_columns(contact_import) if column.is_mapped]
    yield ["Row", "Reason", *headers]
    statement = (
        select_issues(contact_import)
        .where(ContactImportIssue.is_rejected)
        .order_by(ContactImportIssue.id)
        .execution_options(yield_per=EXPORT_BATCH_SIZE)
    )
    for issue in session.scalars(statement):
        yield [issue.row_number, REASON_BY_CODE[issue.code], *issue.cells]


def _get_rejection_cause(row: ParsedRow) -> RowIssue:
    for issue in row.issues:
        if issue.code in IDENTIFIER_CODES:
            return issue
    full_name = f"{row.contact.first_name} {row.contact.last_name or ''}".strip()
    return RowIssue(ImportIssueCode.MISSING_IDENTIFIER, full_name)


def _list_mapped_cells(row: ParsedRow, columns: list[ImportColumn]) -> list[str]:
    column_cells = zip(columns, row.source.cells, strict=False)
    return [clean_cell(cell) for column, cell in column_cells if column.is_mapped]
