from sqlalchemy import Text, func, literal, select, update
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError, InvalidInputError
from larkline.core.locks import acquire_advisory_lock
from larkline.models.contacts import Contact
from larkline.models.custom_fields import CustomField, CustomFieldType


def save_custom_field(session: Session, field: CustomField, name: str, options: list[str]) -> None:
    """Store field with name and options. Contacts keep a value whose option is removed."""
    _require_unused_name(session, field, name)
    field.name = name
    field.options = _validate_options(options) if field.type == CustomFieldType.CHOICE else []
    session.add(field)


def remove_custom_field(session: Session, field: CustomField) -> None:
    """Delete field and its value on every contact."""
    key = str(field.id)
    session.execute(
        update(Contact)
        .where(Contact.workspace_id == field.workspace_id, Contact.custom_values.has_key(key))
        .values(custom_values=Contact.custom_values.op("-")(literal(key, Text)))
        .execution_options(synchronize_session=False)
    )
    session.delete(field)


def _require_unused_name(session: Session, field: CustomField, name: str) -> None:
    acquire_advisory_lock(session, f"custom_fields:{field.workspace_id}")
    other_field_id = session.scalar(
        select(CustomField.id).where(
            CustomField.workspace_id == field.workspace_id,
            func.lower(CustomField.name) == func.lower(name),
            CustomField.id != field.id,
        )
    )
    if other_field_id is not None:
        raise ConflictError(
            "custom_field_name_taken",
            f"name is used by CustomField id={other_field_id}",
            {"name": "custom_field_name_taken"},
        )


def _validate_options(options: list[str]) -> list[str]:
    if not options or len({option.casefold() for option in options}) < len(options):
        raise InvalidInputError(
            "invalid_custom_field_options",
            "options of type=choice must be non-empty and distinct, ignoring case",
            {"options": "invalid_custom_field_options"},
        )
    return options
