"""Conversion of input to the JSON values that Contact.custom_values stores."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.errors import InvalidInputError
from larkline.models.custom_fields import CustomField, CustomFieldType

CustomValue = str | int | float

MAX_TEXT_LENGTH = 2000
# JavaScript numbers represent every integer up to this magnitude exactly.
MAX_NUMBER_MAGNITUDE = 10**15


def load_custom_fields(session: Session, workspace_id: UUID) -> list[CustomField]:
    return list(
        session.scalars(
            select(CustomField)
            .where(CustomField.workspace_id == workspace_id)
            .order_by(CustomField.created_at, CustomField.id)
        )
    )


def parse_custom_value(field: CustomField, raw_value: CustomValue) -> CustomValue | None:
    """Return raw_value in the stored form of field.type, or None if it is blank or invalid.

    A number has a decimal point and no grouping. A date is ISO 8601. A choice ignores case.
    """
    text = str(raw_value).strip()
    match field.type:
        case CustomFieldType.TEXT:
            return text if 0 < len(text) <= MAX_TEXT_LENGTH else None
        case CustomFieldType.NUMBER:
            return _parse_number(text)
        case CustomFieldType.DATE:
            return _parse_date(text)
        case CustomFieldType.CHOICE:
            return {option.casefold(): option for option in field.options}.get(text.casefold())


def validate_custom_values(
    session: Session, workspace_id: UUID, raw_values: Mapping[UUID, CustomValue | None]
) -> dict[str, CustomValue | None]:
    """Return the stored form of each of raw_values, and None for each blank one.

    An id that names no field is ignored: an edit queued offline can outlive its field.
    """
    values: dict[str, CustomValue | None] = {}
    for field in load_custom_fields(session, workspace_id):
        if field.id in raw_values:
            values[str(field.id)] = _validate_custom_value(field, raw_values[field.id])
    return values


def _validate_custom_value(field: CustomField, raw_value: CustomValue | None) -> CustomValue | None:
    if raw_value is None or not str(raw_value).strip():
        return None
    value = parse_custom_value(field, raw_value)
    if value is None:
        raise InvalidInputError(
            "invalid_custom_value",
            f"customValues.{field.id} is not a valid value of type={field.type}",
            {f"customValues.{field.id}": "invalid_custom_value"},
        )
    return value


def _parse_number(text: str) -> int | float | None:
    try:
        number = float(text)
    except ValueError:
        return None
    # The comparison is also false for NaN.
    if not abs(number) <= MAX_NUMBER_MAGNITUDE:
        return None
    return int(number) if number.is_integer() else number


def _parse_date(text: str) -> str | None:
    try:
        return date.fromisoformat(text).isoformat()
    except ValueError:
        return None
