from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.contacts.matching import find_matching_contact, lock_contact_address
from larkline.contacts.schemas import ContactInput
from larkline.core.addresses import normalize_phone_number
from larkline.core.errors import ConflictError, InvalidInputError
from larkline.custom_fields.values import CustomValue, validate_custom_values
from larkline.models.contacts import Contact
from larkline.models.workspaces import Workspace


def build_column_values(
    session: Session,
    workspace: Workspace,
    body: ContactInput,
    stored_custom_values: dict[str, CustomValue],
) -> dict[str, Any]:
    """Return the stored form of each ContactInput field that the request set."""
    values = body.model_dump(include=set(ContactInput.model_fields), exclude_unset=True)
    if body.phone is not None:
        values["phone"] = _validate_phone_number(body.phone, workspace.country)
    if body.ig_handle is not None:
        values["ig_handle"] = body.ig_handle.lstrip("@") or None
    if "custom_values" in values:
        changes = validate_custom_values(session, workspace.id, body.custom_values)
        merged_values = {**stored_custom_values, **changes}
        values["custom_values"] = {
            field_id: value for field_id, value in merged_values.items() if value is not None
        }
    return values


def require_identifier(contact: Contact) -> None:
    if not any((contact.email, contact.phone, contact.ig_handle, contact.ig_id, contact.fb_id)):
        raise InvalidInputError(
            "identifier_required",
            "One of email, phone, igHandle and fbId is required",
            {"email": "identifier_required"},
        )


def reserve_email(session: Session, workspace_id: UUID, email: str | None) -> None:
    """Lock email until commit, and raise ConflictError if a live contact has it."""
    if email is None:
        return
    lock_contact_address(session, workspace_id, email)
    owner = find_matching_contact(session, workspace_id, email, phone=None)
    if owner is not None:
        raise ConflictError(
            "duplicate_email",
            f"email belongs to Contact id={owner.id}",
            {"email": "duplicate_email"},
        )


def _validate_phone_number(text: str, country: str) -> str:
    phone = normalize_phone_number(text, country)
    if phone is None:
        raise InvalidInputError(
            "invalid_phone",
            f"phone is not a possible number for country={country}",
            {"phone": "invalid_phone"},
        )
    return phone
