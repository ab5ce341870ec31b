"""Reading a custom field's value from free text: a form answer or an imported cell."""

import math
from datetime import date

from larkline.models.custom_fields import CustomField, CustomFieldType


def parse_custom_value(field: CustomField, text: str) -> str | float | None:
    """Return text as Contact.custom_values stores it, or None if it does not fit field."""
    try:
        match field.type:
            case CustomFieldType.TEXT:
                return text
            case CustomFieldType.NUMBER:
                number = float(text)
                return number if math.isfinite(number) else None
            case CustomFieldType.DATE:
                return date.fromisoformat(text).isoformat()
            case CustomFieldType.CHOICE:
                return {option.casefold(): option for option in field.options}.get(text.casefold())
    except ValueError:
        return None
