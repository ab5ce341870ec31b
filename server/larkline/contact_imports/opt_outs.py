"""The batch form of contacts.opt_outs. An import adds opt-outs and never removes one."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from larkline.contact_imports.bulk_sql import build_bulk_insert, match_any_text
from larkline.contact_imports.matching import MatchedRow
from larkline.contact_imports.rows import ParsedRow
from larkline.core.cryptography import hash_secret
from larkline.core.settings import Settings
from larkline.models.contact_imports import ContactImport
from larkline.models.contacts import Contact, OptOut, OptOutCause
from larkline.runtime.context import get_settings


def hash_addresses(settings: Settings, rows: Sequence[ParsedRow]) -> dict[str, str]:
    """Return each email and phone of rows by its OptOut.address_hash."""
    return {
        hash_secret(settings, address): address
        for row in rows
        for address in (row.contact.email, row.contact.phone)
        if address
    }


def apply_opt_outs(
    session: Session,
    contact_import: ContactImport,
    matched_rows: Sequence[MatchedRow],
    address_by_hash: Mapping[str, str],
) -> None:
    """Store the opt-outs of matched_rows, and flag their contacts for those and earlier ones."""
    addresses = _load_opted_out_addresses(session, contact_import.workspace_id, address_by_hash)
    addresses |= _write_opt_outs(session, contact_import, matched_rows)
    for _, contact in matched_rows:
        contact.email_opt_out |= contact.email in addresses
        contact.sms_opt_out |= contact.phone in addresses


def _write_opt_outs(
    session: Session, contact_import: ContactImport, matched_rows: Sequence[MatchedRow]
) -> set[str]:
    """Store the opt-outs that rows state, and return their addresses.

    A row's opt-out covers its own address and the one that its contact already had.
    """
    emails: set[str] = set()
    phones: set[str] = set()
    for row, contact in matched_rows:
        if row.has_email_opt_out and contact.email:
            emails.add(contact.email)
        if row.has_sms_opt_out:
            phones.update(filter(None, (row.contact.phone, contact.phone)))
    _add_opt_outs(session, contact_import, emails, "email", "email_opt_out")
    _add_opt_outs(session, contact_import, phones, "phone", "sms_opt_out")
    return emails | phones


def _load_opted_out_addresses(
    session: Session, workspace_id: UUID, address_by_hash: Mapping[str, str]
) -> set[str]:
    address_hashes = session.scalars(
        select(OptOut.address_hash).where(
            OptOut.workspace_id == workspace_id,
            match_any_text(OptOut.address_hash.expression, address_by_hash),
        )
    )
    return {address_by_hash[address_hash] for address_hash in address_hashes}


def _add_opt_outs(
    session: Session,
    contact_import: ContactImport,
    addresses: set[str],
    address_column_name: str,
    flag_column_name: str,
) -> None:
    if not addresses:
        return
    settings = get_settings(session)
    session.execute(
        build_bulk_insert(
            OptOut,
            ["address_hash"],
            [{"address_hash": hash_secret(settings, address)} for address in addresses],
            workspace_id=contact_import.workspace_id,
            cause=OptOutCause.IMPORTED,
            created_at=contact_import.started_at,
        ).on_conflict_do_nothing()
    )
    columns = Contact.__table__.columns
    # One statement each, because live and deleted contacts have separate partial indexes.
    for deletion_condition in (Contact.deleted_at.is_(None), Contact.deleted_at.is_not(None)):
        session.execute(
            update(Contact)
            .where(
                Contact.workspace_id == contact_import.workspace_id,
                deletion_condition,
                match_any_text(columns[address_column_name], addresses),
                ~columns[flag_column_name],
            )
            .values({flag_column_name: True})
            .execution_options(synchronize_session=False)
        )
