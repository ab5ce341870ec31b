"""Canonical forms of email addresses and phone numbers."""

from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError


def normalize_email(text: str) -> str | None:
    """Return text as a trimmed lower-case address, or None if it is not an address."""
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        return None


def normalize_phone_number(text: str, country: str) -> str | None:
    """Return text in E.164 form, or None. A national number is parsed as one of country."""
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None
    possibility = phonenumbers.is_possible_number_with_reason(number)
    if possibility != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone_number(e164_number: str) -> str:
    """Return e164_number in international form, such as "+1 202-555-0143"."""
    try:
        number = phonenumbers.parse(e164_number)
    except phonenumbers.NumberParseException:
        # A caller ID can have a country code that does not exist.
        return e164_number
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def _require_email(text: str) -> str:
    email = normalize_email(text)
    if email is None:
        raise PydanticCustomError("invalid_email", "value is not an email address")
    return email


EmailAddress = Annotated[str, StringConstraints(max_length=320), AfterValidator(_require_email)]
