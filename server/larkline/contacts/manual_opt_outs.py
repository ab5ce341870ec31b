from datetime import datetime

from sqlalchemy.orm import Session

from larkline.contacts.opt_outs import (
    OptOutChannel,
    add_opt_out,
    find_opt_out,
    get_opt_out_address,
    remove_opt_out,
)
from larkline.core.errors import ConflictError
from larkline.models.contacts import Contact, OptOutCause


def opt_out_contact(
    session: Session, contact: Contact, channel: OptOutChannel, now: datetime
) -> None:
    address = _require_address(contact, channel)
    add_opt_out(session, contact.workspace_id, channel, address, OptOutCause.MANUAL, now)


def opt_in_contact(
    session: Session, contact: Contact, channel: OptOutChannel, now: datetime
) -> None:
    """Remove the opt-out, unless it came from a STOP reply, which only a START reply reverses."""
    address = _require_address(contact, channel)
    opt_out = find_opt_out(session, contact.workspace_id, address)
    if opt_out is not None and opt_out.cause == OptOutCause.STOP_KEYWORD:
        raise ConflictError(
            "opt_out_irreversible", f"An opt-out with cause={opt_out.cause} cannot be removed"
        )
    remove_opt_out(session, contact.workspace_id, channel, address, now)


def _require_address(contact: Contact, channel: OptOutChannel) -> str:
    address = get_opt_out_address(contact, channel)
    if address is None:
        raise ConflictError(
            "opt_out_address_missing",
            f"Contact id={contact.id} has no address for channel={channel}",
        )
    return address
